import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/ui/loaded';
import { readOrder } from '@/db/repos/order-detail';
import { reviseOrder } from '@/db/repos/orders';
import { useSnapshot } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { draftToEdit } from '@/lib/order-draft';
import { orderLabel } from '@/lib/order-number';

import { OrderEditor } from './order-editor';

export function EditOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { book } = useServices();
  const { currency } = useShop().format;
  return (
    <Loaded answer={useSnapshot((db) => readOrder(db, id))}>
      {(order) => (
        <OrderEditor
          title={t('editor.editTitle', { number: orderLabel(order) })}
          initial={draftToEdit(order, currency)}
          paid={order.paid}
          onSave={(entry) => book.write((tx) => reviseOrder(tx, id, entry))}
        />
      )}
    </Loaded>
  );
}
