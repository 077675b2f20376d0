import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { useQuestion } from '@/components/ui/question';
import { LinkRow } from '@/components/ui/row';
import type { Order } from '@/db/repos/order-detail';
import { removeOrder } from '@/db/repos/orders';
import { useCloseRecordScreens } from '@/hooks/use-close-record-screens';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { useUndoable } from '@/hooks/use-undoable';
import { orderLabel } from '@/lib/order-number';

import { CancelSheet } from './cancel-sheet';

export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  const { format } = useShop();
  const { ask, dialog } = useQuestion();
  const undoable = useUndoable();
  const closeRecordScreens = useCloseRecordScreens();
  const [cancelling, setCancelling] = useState(false);
  const number = orderLabel(order);
  const isActive = order.status !== 'Cancelled';

  async function deleteOrder(): Promise<void> {
    const customer = order.customerName ?? t('orders.unknownCustomer');
    const orderSummary = t('orders.deleteBody', { customer, total: format.money(order.quoted) });
    const revenueWarning = t('orders.deletePaymentsBody', { paid: format.money(order.paid) });
    const isConfirmed = await ask({
      title: t('orders.deleteTitle', { number }),
      body: order.paid > 0 ? `${orderSummary} ${revenueWarning}` : orderSummary,
      yes: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const message = t('orders.deleted', { number });
    const isDeleted = await undoable(message, (tx) => removeOrder(tx, order.id, order.paid));
    if (isDeleted) closeRecordScreens(order.id);
  }

  return (
    <>
      <RowCard>
        <LinkRow
          glyph="document-text"
          title={t('receipts.generate')}
          onPress={() => router.navigate(`/orders/${order.id}/receipt`)}
        />
        {isActive && (
          <LinkRow
            glyph="cube"
            tone="amber"
            title={t('labels.one')}
            onPress={() => router.navigate(`/orders/${order.id}/label`)}
          />
        )}
        <LinkRow
          glyph="repeat"
          tone="violet"
          title={t('orders.repeat')}
          onPress={() => openNewOrder({ repeat: order.id })}
        />
      </RowCard>
      <View style={layout.flow}>
        {isActive && (
          <Button
            label={t('cancelling.action')}
            glyph="close-circle-outline"
            look="plain"
            tone="neutral"
            style={layout.grow}
            onPress={() => setCancelling(true)}
          />
        )}
        <Button
          label={t('common.delete')}
          glyph="trash-outline"
          look="plain"
          tone="red"
          style={layout.grow}
          onPress={deleteOrder}
        />
        {dialog}
        {cancelling && <CancelSheet order={order} onClose={() => setCancelling(false)} />}
      </View>
    </>
  );
}
