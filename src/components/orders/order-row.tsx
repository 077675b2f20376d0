import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { PAYMENT_TONE } from '@/constants/payment-tone';
import type { OrderSummary } from '@/db/repos/order-lists';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';
import { isOpen, isOverdue } from '@/lib/status';

import { STATUS_LOOK } from './order-look';

export function OrderBadges({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  const { status, paymentStatus, flaw } = order;
  return (
    <>
      <Badge label={t(`status.${status}`)} tone={STATUS_LOOK[status].tone} />
      {status !== 'Cancelled' && (
        <Badge label={t(`status.${paymentStatus}`)} tone={PAYMENT_TONE[paymentStatus]} />
      )}
      {isOverdue(order, today) && <Badge label={t('status.overdue')} tone="red" />}
      {flaw && <Badge label={t(`orders.${flaw}`)} tone="red" />}
    </>
  );
}

interface Props {
  order: OrderSummary;
  withoutBadges?: boolean;
  /** In one customer's list, the number takes the place of the name. */
  withoutName?: boolean;
}

export function OrderRow({ order, withoutBadges, withoutName }: Props): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { openOrder } = useScreenNavigation();
  // While an order is open, when it is due matters more than when it was taken.
  const when =
    order.dueDate && isOpen(order.status)
      ? format.due(order.dueDate, today)
      : format.nearDay(dayOf(order.createdAt), today);
  const number = orderLabel(order);
  const name = order.customerName ?? t('orders.unknownCustomer');
  return (
    <Row
      {...STATUS_LOOK[order.status]}
      title={withoutName ? t('orders.title', { number }) : name}
      caption={withoutName ? when : `#${number} · ${when}`}
      figure={<Money amount={order.quoted} struck={order.status === 'Cancelled'} />}
      captionFigure={
        order.balance > 0 && (
          <Text variant="label" ink="amber">
            {t('money.balanceOf', { amount: format.money(order.balance) })}
          </Text>
        )
      }
      onPress={() => openOrder(order.id)}
    >
      {!withoutBadges && <OrderBadges order={order} />}
    </Row>
  );
}

export const renderOrderRow = (order: OrderSummary): ReactNode => <OrderRow order={order} />;
