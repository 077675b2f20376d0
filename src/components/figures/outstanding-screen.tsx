import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { renderOrderRow } from '@/components/orders/order-row';
import { BlankState } from '@/components/ui/blank-state';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';

import { FigureList } from './figure-list';

export function OutstandingScreen(): ReactNode {
  const { t } = useTranslation();
  const tally = useLive(queries.orderTally, { owing: true }).data;
  return (
    <FigureList
      title={t('dashboard.outstanding')}
      figure={
        tally && {
          label: t('orders.count', { count: tally.count }),
          amount: tally.outstanding,
          tone: tally.count ? 'amber' : 'green',
        }
      }
      answer={useLivePages(queries.orders, { owing: true, oldestFirst: true })}
      renderRow={renderOrderRow}
      whenEmpty={
        <BlankState
          glyph="checkmark-done"
          tone="green"
          title={t('dashboard.nobodyOwes')}
          body={t('dashboard.nobodyOwesBody')}
        />
      }
    />
  );
}
