import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentRow } from '@/components/payments/payment-row';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { GenerateReceiptButton, ShareReceiptFooter } from '@/components/receipts/receipt-buttons';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { FigureCard } from '@/components/ui/figure-card';
import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { LinkRow } from '@/components/ui/row';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Payment } from '@/contract/records';
import type { Order } from '@/db/repos/order-detail';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';

import { OrderActions } from './order-actions';
import { OrderLinesCard } from './order-lines-card';
import { OrderBadges } from './order-row';
import { StatusStepper } from './status-stepper';

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded answer={useLive(queries.order, id)}>{(order) => <OrderPage order={order} />}</Loaded>
  );
}

function OrderPage({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const [sheet, setSheet] = useState<{ payment?: Payment } | null>(null);
  const { customer, balance, dueDate, flaw, notes, payments } = order;
  const addPayment = {
    label: t('payments.add'),
    onPress: () => setSheet({}),
  } as const;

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
        {flaw && <Banner tone="amber" message={t(`orders.${flaw}Body`)} />}
        <FigureCard
          label={t('money.balance')}
          amount={balance}
          tone={balance > 0 ? 'amber' : 'green'}
        >
          <View style={layout.flow}>
            <OrderBadges order={order} />
            {dueDate && (
              <Text variant="caption" ink="neutral">
                {t('orders.due', { day: format.nearDay(dueDate, today) })}
              </Text>
            )}
          </View>
        </FigureCard>
        {customer && (
          <RowCard>
            <LinkRow
              glyph="person"
              tone="blue"
              title={customer.name}
              caption={[customer.phone, customer.address].filter(Boolean).join('\n')}
              onPress={() => router.navigate(`/customers/${customer.id}`)}
            />
          </RowCard>
        )}
        <StatusStepper order={order} />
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
            aside={balance <= 0 && <Button {...addPayment} glyph="add" look="plain" small />}
          >
            <RowCard>
              {payments.map((payment) => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  title={t(`payments.${payment.method}`)}
                  detail={payment.note}
                  onPress={() => setSheet({ payment })}
                />
              ))}
            </RowCard>
          </Section>
        )}
        <GenerateReceiptButton orderId={order.id} />
        <OrderActions order={order} />
      </ScrollBody>
      <ShareReceiptFooter orderId={order.id} mainAction={balance > 0 ? addPayment : undefined} />
      {sheet && <PaymentSheet order={order} {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
