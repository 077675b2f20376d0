import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@/components/ui/chip';
import { ListTab } from '@/components/ui/list-tab';
import { PagedList } from '@/components/ui/paged-list';
import { NoMatches, SearchBox } from '@/components/ui/search-box';
import { Segments } from '@/components/ui/segments';
import { PAYMENT_STATUSES, STATUS_STEPS } from '@/contract/records';
import type { OrderListing } from '@/db/repos/order-lists';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { NoOrders } from './no-orders';
import { renderOrderRow } from './order-row';

const STATUS_OPTIONS = ['all', ...STATUS_STEPS] as const;

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  const [listing, setListing] = useState<OrderListing>({});
  const { search = '', status, paymentStatus, oldestFirst } = listing;
  const cancelled = status === 'Cancelled';
  const step = cancelled ? undefined : status;
  const count = useLive(queries.orderCount).data;
  const orders = useLivePages(queries.orders, listing);
  const change = (changes: OrderListing): void => setListing((now) => ({ ...now, ...changes }));
  const order = t(oldestFirst ? 'orders.oldestFirst' : 'orders.newestFirst');

  const controls = (
    <>
      <SearchBox
        value={search}
        placeholder={t('orders.searchHint')}
        onChange={(text) => change({ search: text })}
      />
      <Segments
        label={t('status.label')}
        options={STATUS_OPTIONS}
        nameOf={(option) => t(`status.${option}`)}
        value={step ?? 'all'}
        onChange={(option) => change({ status: option === 'all' ? undefined : option })}
      />
      <Strip>
        {PAYMENT_STATUSES.map((option) => (
          <Chip
            key={option}
            label={t(`status.${option}`)}
            chosen={option === paymentStatus}
            onPress={() =>
              change({ status: step, paymentStatus: option === paymentStatus ? undefined : option })
            }
          />
        ))}
        <Chip
          label={t('status.Cancelled')}
          chosen={cancelled}
          onPress={() =>
            change({ status: cancelled ? undefined : 'Cancelled', paymentStatus: undefined })
          }
        />
      </Strip>
    </>
  );

  return (
    <ListTab
      title={t('shell.orders')}
      subtitle={count ? `${t('orders.count', { count })} · ${order}` : ''}
      action={
        count === 0
          ? undefined
          : {
              label: t('orders.sort'),
              glyph: 'swap-vertical',
              onPress: () => change({ oldestFirst: !oldestFirst }),
            }
      }
      controls={count !== 0 && controls}
      add={{ label: t('orders.new'), onPress: openNewOrder }}
    >
      <PagedList
        answer={orders}
        renderRow={renderOrderRow}
        whenEmpty={
          count === 0 ? (
            <NoOrders />
          ) : (
            <NoMatches
              body={t('orders.noMatchBody')}
              onShowAll={() => setListing({ oldestFirst })}
            />
          )
        }
      />
    </ListTab>
  );
}
