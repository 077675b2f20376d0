import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CORNER, MOTION, SIZE, SPACE, type Tone } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

import { Card } from './card';
import { IconTile, type Glyph } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  glyph: Glyph;
  tone: Tone;
  label: string;
  explanation: string;
  on: boolean;
  disabled?: boolean;
  onFlip(): void;
}

const KNOB = 22;

/** The system's own switch would move, and jump back, while a prompt decides whether it may. */
export function SwitchCard({
  glyph,
  tone,
  label,
  explanation,
  on,
  disabled,
  onFlip,
}: Props): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Card>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={on}
        disabled={disabled}
        onPress={onFlip}
        style={styles.line}
      >
        <IconTile glyph={glyph} tone={tone} />
        <Text variant="strong" style={layout.fill}>
          {label}
        </Text>
        <View style={[styles.track, on && styles.trackOn]}>
          <Animated.View
            style={[
              styles.knob,
              {
                transform: [{ translateX: on ? KNOB : 0 }],
                transitionProperty: 'transform',
                transitionDuration: still ? 0 : MOTION.press,
              },
            ]}
          />
        </View>
      </Tappable>
      <Text ink="neutral">{explanation}</Text>
    </Card>
  );
}

const useStyles = themed((scheme) => ({
  line: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 2 * (KNOB + SPACE.xs),
    padding: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: scheme.ink.muted,
  },
  trackOn: { backgroundColor: scheme.ink.brand },
  knob: { width: KNOB, height: KNOB, borderRadius: CORNER.round, backgroundColor: scheme.card },
}));
