import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, DEPTH, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { SquareButton } from './button';
import { layout } from './layout';
import { Overlay } from './overlay';
import { Rise } from './rise';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** For a list that scrolls by itself: the sheet takes the screen's height, and no gutters. */
  tall?: boolean;
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A short task over the screen. It is open while it is rendered. */
export function Sheet({ title, subtitle, tall, footer, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { marginTop: top + SPACE.xl, paddingBottom: bottom + SPACE.md };
  return (
    <Overlay title={title} onDismiss={onClose} style={styles.dock}>
      <Rise style={[styles.sheet, clearance, tall && layout.fill]}>
        <View style={[layout.column, layout.line]}>
          <View style={layout.fill}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" ink="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          <SquareButton label={t('common.close')} glyph="close" tone="neutral" onPress={onClose} />
        </View>
        {tall ? children : <SheetScrollView>{children}</SheetScrollView>}
        {footer && <View style={[layout.column, layout.closeStack]}>{footer}</View>}
      </Rise>
    </Overlay>
  );
}

const useStyles = themed((scheme) => ({
  dock: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: SIZE.content,
    flexShrink: 1,
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: CORNER.hero,
    borderTopRightRadius: CORNER.hero,
    backgroundColor: scheme.card,
    boxShadow: DEPTH.overlay,
  },
}));
