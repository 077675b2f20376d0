import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { renderOrderRow } from '@/components/orders/order-row';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { BlankState } from '@/components/ui/blank-state';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { isAllTime } from '@/lib/periods';

import { FigureList } from './figure-list';

export function OutstandingScreen(): ReactNode {
  const { t } = useTranslation();
  const linked = useLinkedRange('allTime');
  const range = isAllTime(linked) ? undefined : linked;
  const tally = useLive(queries.orderTally, { owing: true, range }).data;
  return (
    <FigureList
      title={range ? t('reports.unpaid') : t('dashboard.outstanding')}
      range={range}
      figure={
        tally && {
          label: t('orders.count', { count: tally.count }),
          amount: tally.outstanding,
          tone: tally.count ? 'amber' : 'green',
        }
      }
      answer={useLivePages(queries.orders, { owing: true, oldestFirst: true, range })}
      renderRow={renderOrderRow}
      whenEmpty={
        range ? undefined : (
          <BlankState
            glyph="checkmark-done"
            tone="green"
            title={t('dashboard.nobodyOwes')}
            body={t('dashboard.nobodyOwesBody')}
          />
        )
      }
    />
  );
}
