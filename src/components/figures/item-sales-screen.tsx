import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinkedRange } from '@/components/periods/use-linked-range';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { fromLinkText } from '@/lib/link-text';
import { orderLabel } from '@/lib/order-number';

import { FigureList } from './figure-list';

export function ItemSalesScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { openOrder } = useScreenNavigation();
  const item = fromLinkText(String(useLocalSearchParams().item ?? ''));
  const filter = { range: useLinkedRange(), item };
  const sales = useLive(queries.itemSales, filter).data ?? undefined;
  return (
    <FigureList
      title={sales?.name ?? ''}
      range={filter.range}
      figure={
        sales && {
          label: t('reports.sold', { quantity: format.quantity(sales.qty, sales.unit) }),
          amount: sales.amount,
          tone: 'brand',
        }
      }
      answer={useLivePages(queries.soldLines, filter)}
      renderRow={(line) => (
        <Row
          title={line.customerName ?? t('orders.unknownCustomer')}
          caption={`#${orderLabel(line)} · ${format.nearDay(dayOf(line.createdAt), today)}`}
          figure={<Money amount={line.amount} />}
          captionFigure={
            <Text variant="caption" ink="muted">
              {`${format.quantity(line.qty, sales?.unit)} × ${format.money(line.unitPrice)}`}
            </Text>
          }
          onPress={() => openOrder(line.orderId)}
        />
      )}
    />
  );
}
