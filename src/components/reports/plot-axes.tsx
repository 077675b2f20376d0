import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';
import { spotsToLabel, type Plot } from '@/lib/plot';

// Labels are the kit's text and not SVG's, so that each script gets its own face. Their negative
// margins stack them at the axis's start, where they size it as absolute ones would not.

const LEVEL_HEIGHT = 24;
const LETTER_WIDTH = 7;
const LARGEST_TEXT = 1.3;
/** The card's padding, and most of the plot's own margin. */
const OVERHANG = SPACE.lg + SPACE.xs + 2;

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

interface DateProps extends Pick<Plot, 'spots'> {
  names: readonly string[];
  width: number;
}

export function DateAxis({ spots, names, width }: DateProps): ReactNode {
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const letters = Math.max(...names.map((name) => name.length));
  // Past two fifths of the axis a name takes two lines, so that there is room for two names.
  const room = Math.min(letters * LETTER_WIDTH * textScale + 2, width * 0.4);
  return (
    <View aria-hidden style={styles.dates}>
      {spotsToLabel(spots, room, OVERHANG).map((index) => (
        <View
          key={index}
          style={{ width: room, marginRight: -room, left: (spots[index]?.x ?? 0) - room / 2 }}
        >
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
  dates: { flexDirection: 'row', minHeight: SPACE.lg },
});
