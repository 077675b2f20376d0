import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/ui/blank-state';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { SIZE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';
import { useServices } from '@/hooks/use-services';
import { useLockState } from '@/stores/lock';

import { askIfLocked } from './visits';

/**
 * Hides its children from eyes, fingers and screen readers, but keeps them mounted with whatever
 * was typed. A sheet or dialog is a window of its own, so each has its own veil.
 */
export function LockVeil({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const state = useLockState();
  const hidden = state !== 'open';
  return (
    <>
      <View aria-hidden={hidden} collapsable={false} style={[layout.fill, hidden && styles.hidden]}>
        {children}
      </View>
      {hidden && (
        <ScrollView
          style={[StyleSheet.absoluteFill, styles.page]}
          contentContainerStyle={styles.centre}
        >
          {state === 'locked' ? (
            <LockPage />
          ) : (
            <Icon glyph="lock-closed" ink="brand" size={SIZE.tile} />
          )}
        </ScrollView>
      )}
    </>
  );
}

function LockPage(): ReactNode {
  const { t } = useTranslation();
  const { screenLock } = useServices().device;
  return (
    <BlankState
      glyph="lock-closed"
      title={t('lock.locked')}
      body={t('lock.lockedBody')}
      action={{
        label: t('lock.unlock'),
        glyph: 'finger-print',
        onPress: () => askIfLocked(screenLock),
      }}
    />
  );
}

const useStyles = themed((scheme) => ({
  hidden: { opacity: 0, pointerEvents: 'none' },
  page: { backgroundColor: scheme.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
