import { useTranslation } from 'react-i18next';

import type { Status } from '@/contract/records';
import type { OrderSummary } from '@/db/repos/order-lists';
import { moveOrder } from '@/db/repos/orders';
import { orderLabel } from '@/lib/order-number';

import { useUndoable } from './use-undoable';

export function useStatusMove(): (order: OrderSummary, to: Status) => void {
  const { t } = useTranslation();
  const undoable = useUndoable();
  return (order, to) =>
    void undoable(
      t('status.moved', { number: orderLabel(order), status: t(`status.${to}`) }),
      (tx) => moveOrder(tx, order.id, order.status, to),
    );
}
