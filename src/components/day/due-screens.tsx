import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow } from '@/components/dashboard/attention-row';
import { BlankState } from '@/components/ui/blank-state';
import { PagedList } from '@/components/ui/paged-list';
import { Header, Screen } from '@/components/ui/screen';
import type { OrderSummary } from '@/db/repos/order-lists';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { daysBefore } from '@/lib/due';
import { isOverdue } from '@/lib/status';

import { DayHeading, OverdueHeading } from './due-heading';

const renderRow = (order: OrderSummary): ReactNode => <AttentionRow order={order} />;

export function DueScreen(): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  const { today } = useShop();
  const orders = useLivePages(queries.schedule, today);
  const counts = useLive(queries.dueCounts, today).data;
  return (
    <Screen>
      <Header
        title={t('day.due')}
        action={{
          label: `${t('day.toMake')}: ${t('calendar.week')}`,
          glyph: 'clipboard-outline',
          onPress: () => router.navigate('/to-make?span=week'),
        }}
      />
      <PagedList
        answer={orders}
        renderRow={renderRow}
        groups={{
          of: (order) => (isOverdue(order, today) ? null : order.dueDate),
          renderHeading: (day) =>
            day ? (
              <DayHeading day={day} count={counts?.byDay[day]} />
            ) : (
              <OverdueHeading count={counts?.overdue} />
            ),
        }}
        whenEmpty={
          <BlankState
            glyph="calendar-outline"
            title={t('day.nothingDue')}
            body={t('day.nothingDueBody')}
            action={{ label: t('orders.create'), onPress: openNewOrder }}
          />
        }
      />
    </Screen>
  );
}

export function OverdueScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  const count = useLive(queries.dueCounts, today).data?.overdue;
  return (
    <Screen>
      <Header title={t('status.overdue')} subtitle={count ? t('orders.count', { count }) : ''} />
      <PagedList
        answer={useLivePages(queries.dueOrders, daysBefore(today))}
        renderRow={renderRow}
        whenEmpty={
          <BlankState
            glyph="checkmark-done"
            tone="green"
            title={t('day.nothingOverdue')}
            body={t('day.nothingOverdueBody')}
          />
        }
      />
    </Screen>
  );
}
