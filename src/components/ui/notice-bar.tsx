import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, DEPTH, SCHEMES, SIZE, SPACE } from '@/constants/theme';
import { SchemeContext, useScheme } from '@/hooks/use-scheme';
import { showNotice, useNotice } from '@/stores/notice';

import { Button } from './button';
import { Icon } from './icon';
import { layout } from './layout';
import { Rise } from './rise';
import { Text } from './text';

const SHOWN_FOR_MS = 5000;
// Clears the tab bar, or a screen's pinned action.
const LIFT = 80;

/** Floats the latest notice, with its Undo, in the opposite scheme so that it stands out. */
export function NoticeBar(): ReactNode {
  const { t } = useTranslation();
  const { notice, clearance } = useNotice();
  const { bottom } = useSafeAreaInsets();
  const overTabs = useSegments().some((segment) => segment === '(tabs)');
  const opposite = useScheme() === SCHEMES.dark ? SCHEMES.light : SCHEMES.dark;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => showNotice(null), SHOWN_FOR_MS * (notice.isProblem ? 2 : 1));
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const undo = (): void => {
    showNotice(null);
    notice.undo?.();
  };
  return (
    <SchemeContext value={opposite}>
      <View
        style={[
          layout.column,
          styles.dock,
          !notice.undo && styles.seeThrough,
          overTabs && styles.besideAddButton,
          { bottom: Math.max(bottom + LIFT, clearance + SPACE.sm) },
        ]}
      >
        <Rise role="status" style={[layout.flow, styles.bar, { backgroundColor: opposite.inset }]}>
          {notice.isProblem && <Icon glyph="alert-circle" ink="red" />}
          <Text variant="label" style={styles.message}>
            {notice.message}
          </Text>
          {notice.undo && (
            <Button
              label={t('common.undo')}
              look="plain"
              small
              onPress={undo}
              style={styles.undo}
            />
          )}
        </Rise>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', pointerEvents: 'box-none' },
  // With nothing on it to press, it must not block what is under it.
  seeThrough: { pointerEvents: 'none' },
  besideAddButton: { paddingEnd: SIZE.addButton + SPACE.xl },
  bar: {
    rowGap: 0,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.card,
    boxShadow: DEPTH.overlay,
  },
  message: { ...layout.growOrWrap, flexBasis: 120, paddingVertical: SPACE.lg },
  undo: { marginStart: 'auto', marginEnd: -SPACE.sm },
});
