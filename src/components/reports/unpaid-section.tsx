import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_LOOK } from '@/components/orders/order-look';
import { RowCard } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { OrderTally } from '@/db/repos/order-lists';
import type { Report } from '@/db/repos/reports';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';
import type { DayRange } from '@/lib/periods';

import { openUnpaid } from './links';
import { ShowAll } from './show-all';

/** The period's orders with a balance. Debts from outside it are never left out of sight. */
export function UnpaidSection({ report: { range, unpaid } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { openOrder } = useScreenNavigation();
  const { oldest, ofPeriod, ofAllTime } = unpaid;
  return (
    <Section title={t('reports.unpaid')} aside={oldest.length > 1 && t('orders.oldestFirst')}>
      <RowCard role="group" aria-label={t('reports.unpaid')}>
        {ofAllTime.count === 0 ? (
          <Row glyph="checkmark-done" tone="green" title={t('dashboard.nobodyOwes')} />
        ) : (
          <OwedRow title={t('reports.owedForPeriod')} tally={ofPeriod} range={range} />
        )}
        {oldest.map((order) => (
          <Row
            key={order.id}
            {...STATUS_LOOK[order.status]}
            title={order.customerName ?? t('orders.unknownCustomer')}
            caption={`#${orderLabel(order)} · ${format.nearDay(dayOf(order.createdAt), today)}`}
            figure={<Money amount={order.balance} ink="amber" />}
            onPress={() => openOrder(order.id)}
          />
        ))}
        {ofPeriod.count > oldest.length && (
          <ShowAll of={t('reports.unpaid')} onPress={() => openUnpaid(range)} />
        )}
      </RowCard>
      {ofAllTime.count > ofPeriod.count && (
        <RowCard>
          <OwedRow title={t('dashboard.outstanding')} tally={ofAllTime} />
        </RowCard>
      )}
    </Section>
  );
}

function OwedRow({
  title,
  tally,
  range,
}: {
  title: string;
  tally: OrderTally;
  range?: DayRange;
}): ReactNode {
  const { t } = useTranslation();
  const orders = t('orders.count', { count: tally.count });
  return (
    <Row
      title={title}
      caption={range ? orders : `${orders} · ${t('calendar.allTime')}`}
      figure={<Money amount={tally.outstanding} ink={tally.count ? 'amber' : 'green'} />}
      onPress={tally.count ? () => openUnpaid(range) : undefined}
    />
  );
}
