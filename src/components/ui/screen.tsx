import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { SquareButton, type Action } from './button';
import { layout } from './layout';
import { Text } from './text';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The page: clear of the status bar, centred on a tablet. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Tabs have nothing to go back to. */
  isTab?: boolean;
  action?: Required<Action> & { tone?: Tone };
}

export function Header({ title, subtitle, isTab, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLong = title.length > 22;
  return (
    <View style={[styles.header, !isTab && styles.headerWithBack]}>
      {!isTab && <SquareButton label={t('common.back')} glyph="chevron-back" onPress={goBack} />}
      <View style={layout.fill}>
        {title !== '' && (
          <Text
            role="heading"
            variant={isLong ? 'headline' : 'title'}
            // It is large already and never scrolls away. Any larger, and a Tamil word breaks in two.
            maxFontSizeMultiplier={isLong ? 1.3 : 1.1}
            numberOfLines={3}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" ink="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {action && <SquareButton tone="brand" {...action} />}
    </View>
  );
}

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      // By default it captures the first tap while the keyboard is open, even in a descendant sheet.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.stack, styles.body]}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action, so that it never needs scrolling to. */
export function Footer({ children, onLayout }: ViewProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // On a tablet its ground reaches both edges, as the tab bar's does.
  const beside = Math.max(0, useWindowDimensions().width - SIZE.content) / 2;
  const reach = {
    marginHorizontal: -beside,
    paddingHorizontal: beside + SPACE.lg,
    paddingBottom: bottom + SPACE.md,
  };
  return (
    <View onLayout={onLayout} style={[styles.footer, reach]}>
      {children}
    </View>
  );
}

const useStyles = themed((scheme) => ({
  page: { flex: 1, backgroundColor: scheme.page },
  content: { flex: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  headerWithBack: { paddingStart: SPACE.xs },
  // Holds its line while a count is on its way.
  subtitle: { minHeight: 19 },
  body: { paddingBottom: SPACE.huge * 2 },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    backgroundColor: scheme.card,
    borderTopColor: scheme.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
