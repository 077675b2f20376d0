import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '@/components/orders/order-row';
import { BlankState } from '@/components/ui/blank-state';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { PagedList } from '@/components/ui/paged-list';
import { Footer, Header, Screen } from '@/components/ui/screen';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { CustomerProfile } from './customer-profile';

export function CustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const history = useLivePages(queries.orders, { customerId: id });
  return (
    <Loaded answer={useLive(queries.customer, id)}>
      {(customer) => (
        <Screen>
          <Header
            title={customer.name}
            action={{
              label: t('common.edit'),
              glyph: 'create-outline',
              onPress: () => router.navigate(`/customers/${id}/edit`),
            }}
          />
          <PagedList
            answer={history}
            lead={<CustomerProfile customer={customer} />}
            renderRow={(order) => <OrderRow order={order} withoutName />}
            whenEmpty={
              <BlankState
                glyph="receipt-outline"
                title={t('orders.empty')}
                body={t('orders.emptyBody')}
              />
            }
          />
          <Footer>
            <Button
              label={t('customers.newOrder')}
              glyph="add"
              onPress={() => openNewOrder({ customer: id })}
            />
          </Footer>
        </Screen>
      )}
    </Loaded>
  );
}
