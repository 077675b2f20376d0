import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCarefulSave } from '@/components/replaced-edits/use-careful-save';
import { Loaded } from '@/components/ui/loaded';
import { rebaseOrderEdit } from '@/db/rebase-order';
import { readOrder, type Order } from '@/db/repos/order-detail';
import { reviseOrder } from '@/db/repos/orders';
import { useSnapshot } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { draftToEdit } from '@/lib/order-draft';
import type { OrderEntry } from '@/lib/order-entry';
import { orderLabel } from '@/lib/order-number';

import { OrderEditor } from './order-editor';

export function EditOrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const answer = useSnapshot((db) => readOrder(db, id));
  return <Loaded answer={answer}>{(order) => <EditOrder order={order} />}</Loaded>;
}

function EditOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useShop().format;
  const { save, dialog } = useCarefulSave<OrderEntry>(
    (db, typed) => rebaseOrderEdit(db, order, typed),
    (tx, entry) => reviseOrder(tx, order.id, entry),
  );
  return (
    <OrderEditor
      title={t('editor.editTitle', { number: orderLabel(order) })}
      initial={draftToEdit(order, currency)}
      paid={order.paid}
      onSave={save}
    >
      {dialog}
    </OrderEditor>
  );
}
