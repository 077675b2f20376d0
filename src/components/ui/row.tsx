import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { SPACE, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { Icon, IconTile, type Glyph } from './icon';
import { layout } from './layout';
import { shieldSpotOf } from './tap-shield';
import { Text } from './text';

interface Props extends AccessibilityProps {
  glyph?: Glyph;
  tone?: Tone;
  title: string;
  caption?: string | null;
  /** At the end of the title's line, and of the caption's. */
  figure?: ReactNode;
  captionFigure?: ReactNode;
  endGlyph?: Glyph;
  /** Badges, under the caption. */
  children?: ReactNode;
  onPress?(): void;
}

export function Row({
  glyph,
  tone = 'brand',
  title,
  caption,
  figure,
  captionFigure,
  endGlyph,
  children,
  onPress,
  ...access
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {glyph && <IconTile glyph={glyph} tone={tone} />}
      <View style={endGlyph ? styles.upToGlyph : layout.fill}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={onPress && 3} style={layout.growOrWrap}>
            {title}
          </Text>
          {figure}
        </View>
        {(!!caption || !!captionFigure) && (
          <View style={styles.line}>
            <Text variant="caption" ink="muted" style={layout.growOrWrap}>
              {caption ?? ''}
            </Text>
            {captionFigure}
          </View>
        )}
        {children && <View style={styles.badges}>{children}</View>}
      </View>
      {endGlyph && <Icon glyph={endGlyph} ink={access['aria-checked'] ? 'brand' : 'muted'} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...access}
      onPress={(press) => {
        shieldSpotOf(press);
        onPress();
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A row that leads to another screen. */
export function LinkRow(props: Props): ReactNode {
  return <Row {...props} endGlyph="chevron-forward" />;
}

/** One of several rows of which exactly one is chosen. */
export function ChoiceRow({ chosen, ...props }: Props & { chosen: boolean }): ReactNode {
  const endGlyph = chosen ? 'checkmark-circle' : 'ellipse-outline';
  return <Row {...props} role="radio" aria-checked={chosen} endGlyph={endGlyph} />;
}

const useStyles = themed((scheme) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  upToGlyph: { flex: 1, marginEnd: -SPACE.sm },
  pressed: { backgroundColor: scheme.inset },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
}));
