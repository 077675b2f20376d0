import type { ReactNode } from 'react';

import type { Glyph } from '@/components/ui/icon';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import type { Payment, PaymentMethod } from '@/contract/records';
import { useShop } from '@/hooks/use-shop';

export const METHOD_GLYPH: Record<PaymentMethod, Glyph> = {
  cash: 'cash',
  bank: 'business',
  card: 'card',
  other: 'wallet',
};

interface Props {
  payment: Pick<Payment, 'amount' | 'method' | 'paidAt'>;
  title: string;
  /** Follows the date in the caption. */
  detail: string | null;
  onPress(): void;
}

export function PaymentRow({ payment, title, detail, onPress }: Props): ReactNode {
  const { format, today } = useShop();
  const day = format.nearDay(payment.paidAt, today);
  return (
    <Row
      glyph={METHOD_GLYPH[payment.method]}
      tone="green"
      title={title}
      caption={detail ? `${day} · ${detail}` : day}
      figure={<Money amount={payment.amount} ink="green" />}
      onPress={onPress}
    />
  );
}
