import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/payments/payment-row';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { orderLabel } from '@/lib/order-number';

import { FigureList } from './figure-list';

export function RevenueScreen(): ReactNode {
  const { t } = useTranslation();
  const range = useLinkedRange();
  const tally = useLive(queries.takingsTally, range).data;
  return (
    <FigureList
      title={t('dashboard.revenue')}
      range={range}
      figure={
        tally && {
          label: t('payments.count', { count: tally.count }),
          amount: tally.revenue,
          tone: 'green',
        }
      }
      answer={useLivePages(queries.takings, range)}
      renderRow={(taking) => (
        <PaymentRow
          payment={taking}
          title={taking.customerName ?? t('orders.unknownCustomer')}
          detail={`${t(`payments.${taking.method}`)} · #${orderLabel(taking)}`}
          onPress={() => router.navigate(`/orders/${taking.orderId}`)}
        />
      )}
    />
  );
}
