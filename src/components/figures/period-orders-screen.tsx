import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { renderOrderRow } from '@/components/orders/order-row';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { STATUS_STEPS } from '@/contract/records';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { FigureList } from './figure-list';

export function PeriodOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { openCustomer } = useScreenNavigation();
  const range = useLinkedRange();
  const link = useLocalSearchParams();
  const status = STATUS_STEPS.find((step) => step === link.status);
  const customerId = link.customer?.toString();
  const filter = { range, status, customerId, standing: true };
  const tally = useLive(queries.orderTally, filter).data;
  const orders = useLivePages(queries.orders, filter);
  const kind = status ? t(`status.${status}`) : t('dashboard.orderValue');
  return (
    <FigureList
      title={customerId ? (orders.data?.[0]?.customerName ?? '') : kind}
      action={
        customerId
          ? {
              label: t('reports.openCustomer'),
              glyph: 'person',
              onPress: () => openCustomer(customerId),
            }
          : undefined
      }
      range={range}
      figure={
        tally && {
          label: t('orders.count', { count: tally.count }),
          amount: tally.value,
          tone: 'brand',
        }
      }
      answer={orders}
      renderRow={renderOrderRow}
    />
  );
}
