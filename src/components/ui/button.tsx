import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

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
  style?: StyleProp<ViewStyle>;
  accessibilityHint?: string;
}

export function Button({
  label,
  glyph,
  look = 'filled',
  tone = 'brand',
  small,
  style,
  ...rest
}: Props): ReactNode {
  const scheme = useScheme();
  const ink = look === 'filled' ? 'onFill' : tone;
  const ground = { filled: scheme.ink[tone], tinted: scheme.tint[tone], plain: undefined }[look];
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[styles.button, small && styles.small, { backgroundColor: ground }, style]}
    >
      {glyph && <Icon glyph={glyph} ink={ink} size={small ? 16 : 20} />}
      <Text variant={small ? 'label' : 'strong'} ink={ink} centered>
        {label}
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
