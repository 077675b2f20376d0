import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FigureCard } from '@/components/ui/figure-card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { reopenOrder } from '@/db/repos/cancelling';
import type { Order } from '@/db/repos/order-detail';
import { useShop } from '@/hooks/use-shop';
import { useUndoable } from '@/hooks/use-undoable';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';

import { OrderBadges } from './order-row';

/** The balance or, as nothing is owed on a cancelled order, what was kept of its payments. */
export function OrderFigure({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const undoable = useUndoable();
  const { id, balance, paid, dueDate, cancelledAt } = order;
  const badges = (day: string | null): ReactNode => (
    <View style={layout.flow}>
      <OrderBadges order={order} />
      {day !== null && (
        <Text variant="caption" ink="neutral">
          {day}
        </Text>
      )}
    </View>
  );

  if (cancelledAt === null) {
    return (
      <FigureCard
        label={t('money.balance')}
        amount={balance}
        tone={balance > 0 ? 'amber' : 'green'}
      >
        {badges(dueDate && format.due(dueDate, today))}
      </FigureCard>
    );
  }
  const reopened = t('cancelling.reopened', { number: orderLabel(order) });
  return (
    <FigureCard label={t('cancelling.kept')} amount={paid} tone="neutral">
      {badges(format.nearDay(dayOf(cancelledAt), today))}
      <Button
        label={t('cancelling.reopen')}
        glyph="arrow-undo"
        look="tinted"
        onPress={() => undoable(reopened, (tx) => reopenOrder(tx, id))}
      />
    </FigureCard>
  );
}
