import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';
import { useShop } from '@/hooks/use-shop';
import { labelsUnder, PLOT_MARGIN, type Plot } from '@/lib/plot';

// Labels are the kit's text and not SVG's, so that each script gets its own face. Their negative
// margins stack them at the axis's start, where they size it as absolute ones would not.

const LEVEL_HEIGHT = 24;
const LETTER_WIDTH = 7;
const LARGEST_TEXT = 1.3;
/** A date may reach under the amounts, and into the card's padding. */
const OVERHANG = { start: 36, end: 22 };

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="tab" ink="muted" centered maxFontSizeMultiplier={LARGEST_TEXT}>
      {children}
    </Text>
  );
}

export function AmountAxis({ levels, unit }: Pick<Plot, 'levels'> & { unit: number }): ReactNode {
  const { format } = useShop();
  return (
    <View aria-hidden>
      {levels.map(({ amount, y }) => (
        <View key={amount} style={[styles.level, { top: y - LEVEL_HEIGHT / 2 }]}>
          <AxisLabel>{`${amount < 0 ? '−' : ''}${format.count(Math.abs(amount) / unit)}`}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

export function DateAxis({
  spots,
  names,
}: Pick<Plot, 'spots'> & { names: readonly string[] }): ReactNode {
  const { ink } = useScheme();
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const letters = Math.max(...names.map((name) => name.length));
  const places = labelsUnder(spots, letters * LETTER_WIDTH * textScale + SPACE.xs, OVERHANG);
  return (
    <View aria-hidden style={styles.dates}>
      {places.map(({ index, left, width }) => (
        <View key={index} style={{ left, width, marginRight: -width }}>
          <View style={[styles.tick, { backgroundColor: ink.muted }]} />
          <AxisLabel>{names[index] ?? ''}</AxisLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  level: {
    height: LEVEL_HEIGHT,
    marginBottom: -LEVEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  dates: {
    flexDirection: 'row',
    minHeight: SPACE.xl,
    marginTop: -PLOT_MARGIN,
    pointerEvents: 'none',
  },
  tick: { alignSelf: 'center', width: 1, height: SPACE.xs, marginBottom: SPACE.xs },
});
