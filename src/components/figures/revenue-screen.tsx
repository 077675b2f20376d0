import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/payments/payment-row';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { PAYMENT_METHODS } from '@/contract/records';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { orderLabel } from '@/lib/order-number';

import { FigureList } from './figure-list';

export function RevenueScreen(): ReactNode {
  const { t } = useTranslation();
  const { openOrder } = useScreenNavigation();
  const range = useLinkedRange();
  const linkedMethod = useLocalSearchParams().method;
  const method = PAYMENT_METHODS.find((known) => known === linkedMethod);
  const tally = useLive(queries.takingsTally, { ...range, method }).data;
  return (
    <FigureList
      title={method ? t(`payments.${method}`) : t('dashboard.revenue')}
      range={range}
      figure={
        tally && {
          label: t('payments.count', { count: tally.count }),
          amount: tally.revenue,
          tone: 'green',
        }
      }
      answer={useLivePages(queries.takings, { ...range, method })}
      renderRow={(taking) => (
        <PaymentRow
          payment={taking}
          title={taking.customerName ?? t('orders.unknownCustomer')}
          detail={`${t(`payments.${taking.method}`)} · #${orderLabel(taking)}`}
          onPress={() => openOrder(taking.orderId)}
        />
      )}
    />
  );
}
