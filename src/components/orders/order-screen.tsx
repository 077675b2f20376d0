import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationRow } from '@/components/collecting/confirmation-row';
import { PaymentRow } from '@/components/payments/payment-row';
import { PaymentSheet, type PaymentTask } from '@/components/payments/payment-sheet';
import { ShareReceiptFooter } from '@/components/receipts/share-receipt-footer';
import { AfterFirstFrame } from '@/components/ui/after-first-frame';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { LinkRow } from '@/components/ui/row';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Order } from '@/db/repos/order-detail';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';
import { refundableOn } from '@/lib/payment-rules';
import { isOpen } from '@/lib/status';

import { MergeNotices } from './merge-notices';
import { OrderActions } from './order-actions';
import { OrderFigure } from './order-figure';
import { OrderLinesCard } from './order-lines-card';
import { StatusStepper } from './status-stepper';

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useLive(queries.order, id);
  // Kept out here, so that a pull which deletes the order does not take a half-typed payment too.
  const [sheet, setSheet] = useState<PaymentTask | null>(null);
  return (
    <>
      <Loaded answer={answer}>{(order) => <OrderPage order={order} onPayment={setSheet} />}</Loaded>
      {sheet && (
        <PaymentSheet
          {...sheet}
          order={answer.data ?? sheet.order}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

function OrderPage({
  order,
  onPayment,
}: {
  order: Order;
  onPayment(task: PaymentTask): void;
}): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { openCustomer } = useScreenNavigation();
  const { customer, status, balance, notes, payments } = order;
  const addPayment = {
    label: t('payments.add'),
    glyph: 'add',
    onPress: () => onPayment({ order }),
  } as const;
  const addRefund = {
    label: t('cancelling.addRefund'),
    onPress: () => onPayment({ order, refunding: true }),
  };
  const settled = balance === 0 && status !== 'Cancelled';
  const sideAction = refundableOn(order) > 0 ? addRefund : settled && addPayment;

  return (
    <Screen>
      <Header
        title={t('orders.title', { number: orderLabel(order) })}
        subtitle={format.day(dayOf(order.createdAt))}
        action={{
          label: t('common.edit'),
          glyph: 'create-outline',
          onPress: () => router.navigate(`/orders/${order.id}/edit`),
        }}
      />
      <ScrollBody>
        <MergeNotices order={order} />
        <OrderFigure order={order} />
        {customer && (
          <RowCard>
            <LinkRow
              glyph="person"
              tone="blue"
              title={customer.name}
              caption={[customer.phone, customer.address].filter(Boolean).join('\n')}
              onPress={() => openCustomer(customer.id)}
            />
            {isOpen(status) && <ConfirmationRow orderId={order.id} />}
          </RowCard>
        )}
        {status !== 'Cancelled' && <StatusStepper order={{ ...order, status }} />}
        <Section title={t('shell.items')}>
          <OrderLinesCard order={order} />
        </Section>
        {notes && (
          <Section title={t('common.notes')}>
            <Card>
              <Text selectable>{notes}</Text>
            </Card>
          </Section>
        )}
        {payments.length > 0 && (
          <Section
            title={t('payments.title')}
            aside={sideAction && <Button {...sideAction} look="plain" small />}
          >
            <RowCard>
              {payments.map((payment) => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  title={t(`payments.${payment.method}`)}
                  detail={payment.note}
                  onPress={() => onPayment({ order, payment })}
                />
              ))}
            </RowCard>
          </Section>
        )}
        <AfterFirstFrame>
          <OrderActions order={order} />
        </AfterFirstFrame>
      </ScrollBody>
      <ShareReceiptFooter orderId={order.id} mainAction={balance > 0 ? addPayment : undefined} />
    </Screen>
  );
}
