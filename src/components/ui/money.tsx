import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TextRole } from '@/constants/typography';
import { useShop } from '@/hooks/use-shop';

import { Text, type Ink } from './text';

interface Props {
  amount: number;
  variant?: TextRole;
  ink?: Ink;
  /** An amount that no longer counts. */
  struck?: boolean;
}

function fittingFigure(text: string): TextRole {
  if (text.length > 16 || text.replace(/\D/g, '').length > 9) return 'headline';
  return text.length > 11 ? 'title' : 'figure';
}

/** Never cut short: its neighbours give way, and a long headline figure steps down in size. */
export function Money({ amount, variant = 'strong', ink, struck }: Props): ReactNode {
  const text = useShop().format.money(amount);
  const role = variant === 'figure' ? fittingFigure(text) : variant;
  const largest = role === 'headline' ? 1.3 : 1.1;
  return (
    <Text
      variant={role}
      ink={struck ? 'muted' : ink}
      maxFontSizeMultiplier={variant === 'figure' ? largest : undefined}
      style={[styles.money, struck && styles.struck]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  money: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
