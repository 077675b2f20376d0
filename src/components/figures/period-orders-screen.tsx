import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { renderOrderRow } from '@/components/orders/order-row';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { STATUS_STEPS } from '@/contract/records';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';

import { FigureList } from './figure-list';

export function PeriodOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const range = useLinkedRange();
  const linkedStatus = useLocalSearchParams().status;
  const status = STATUS_STEPS.find((step) => step === linkedStatus);
  const tally = useLive(queries.orderTally, { range, status }).data;
  return (
    <FigureList
      title={status ? t(`status.${status}`) : t('dashboard.orderValue')}
      range={range}
      figure={
        tally && {
          label: t('orders.count', { count: tally.count }),
          amount: tally.value,
          tone: 'brand',
        }
      }
      answer={useLivePages(queries.orders, { range, status })}
      renderRow={renderOrderRow}
    />
  );
}
