import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Card } from './card';
import { Money } from './money';
import { Text } from './text';

interface Props {
  label: string;
  amount: number;
  tone: Tone;
  children?: ReactNode;
}

/** The one large figure at the top of a detail screen. */
export function FigureCard({ label, amount, tone, children }: Props): ReactNode {
  return (
    <Card role="summary" aria-label={label}>
      <View accessible>
        <Text variant="label" ink="neutral">
          {label}
        </Text>
        <Money amount={amount} variant="figure" ink={tone} />
      </View>
      {children}
    </Card>
  );
}
