import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
  const { format, today } = useShop();
  const day = format.nearDay(payment.paidAt, today);
  const isRefund = payment.amount < 0;
  const tone = isRefund ? 'red' : 'green';
  return (
    <Row
      glyph={isRefund ? 'arrow-undo' : METHOD_GLYPH[payment.method]}
      tone={tone}
      title={title}
      caption={[isRefund && t('cancelling.refund'), day, detail].filter(Boolean).join(' · ')}
      figure={<Money amount={payment.amount} ink={tone} />}
      onPress={onPress}
    />
  );
}
