import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useScheme } from '@/hooks/use-scheme';

import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export interface Action {
  label: string;
  glyph?: Glyph;
  onPress(): void;
}

interface Props extends Action {
  /** `filled` is for a screen's one main action. */
  look?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  small?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why on it. */
  unavailable?: string;
  /** Its work is under way, so it ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  accessibilityHint?: string;
}

export function Button({
  label,
  glyph,
  look = 'filled',
  tone = 'brand',
  small,
  busy,
  unavailable,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const scheme = useScheme();
  const ink = unavailable ? 'muted' : look === 'filled' ? 'onFill' : tone;
  const words = unavailable ? `${label} · ${unavailable}` : label;
  const grounds = { filled: scheme.ink[tone], tinted: scheme.tint[tone], plain: undefined };
  const backgroundColor = unavailable ? scheme.tint.neutral : grounds[look];
  return (
    <Tappable
      {...rest}
      aria-label={words}
      aria-busy={busy}
      disabled={disabled || busy || !!unavailable}
      faded={!!disabled}
      eases={!small}
      style={[styles.button, small && styles.small, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={scheme.ink[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} ink={ink} size={small ? 16 : 20} />
      )}
      <Text variant={small ? 'label' : 'strong'} ink={ink} centered>
        {words}
      </Text>
    </Tappable>
  );
}

interface SquareProps extends Required<Action> {
  /** Without a tone it has no tint. */
  tone?: Tone;
}

export function SquareButton({ label, glyph, tone, onPress }: SquareProps): ReactNode {
  const { tint } = useScheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      repeats={glyph.startsWith('chevron')}
      style={[styles.square, tone && { backgroundColor: tint[tone] }]}
    >
      <Icon glyph={glyph} ink={tone ?? 'neutral'} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  small: { minHeight: SIZE.target, paddingHorizontal: SPACE.md, gap: SPACE.xs },
  square: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
