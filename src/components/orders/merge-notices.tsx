import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { keepOnCancelled } from '@/db/repos/cancelling';
import type { OrderSummary } from '@/db/repos/order-lists';
import { useShop } from '@/hooks/use-shop';
import { useUndoable } from '@/hooks/use-undoable';
import { orderLabel } from '@/lib/order-number';

/** What joining two phones' work has done to an order. */
export function MergeNotices({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const undoable = useUndoable();
  const { id, flaw, paid, number, twin } = order;
  const kept = t('cancelling.youKeep', { amount: format.money(paid) });
  const keep = {
    label: t('cancelling.keepIt'),
    onPress: () => undoable(kept, (tx) => keepOnCancelled(tx, id, paid)),
  };
  return (
    <>
      {flaw && (
        <Banner
          tone="amber"
          message={t(`orders.${flaw}Body`)}
          action={flaw === 'paidThoughCancelled' ? keep : undefined}
        />
      )}
      {twin > 0 && (
        <Banner
          tone="blue"
          glyph="information-circle"
          message={t('orders.twinBody', { number, label: orderLabel(order) })}
        />
      )}
    </>
  );
}
