import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
    <View accessible style={styles.line}>
      <Text variant={variant} ink={strong ? 'text' : 'neutral'} style={layout.growOrWrap}>
        {label}
      </Text>
      <Money amount={amount} variant={variant} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.flow, justifyContent: 'flex-end', rowGap: 0 },
});
