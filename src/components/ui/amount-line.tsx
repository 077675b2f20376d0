import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from './layout';
import { Money } from './money';
import { Text, type Ink } from './text';

interface Props {
  label: string;
  amount: number;
  strong?: boolean;
  ink?: Ink;
}

export function AmountLine({ label, amount, strong, ink }: Props): ReactNode {
  const variant = strong ? 'strong' : 'body';
  return (
    <View accessible style={[layout.line, layout.apart]}>
      <Text variant={variant} ink={strong ? 'text' : 'neutral'}>
        {label}
      </Text>
      <Money amount={amount} variant={variant} ink={ink} />
    </View>
  );
}
