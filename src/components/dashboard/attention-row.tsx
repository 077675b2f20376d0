import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderBadges, OrderRow } from '@/components/orders/order-row';
import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { SPACE } from '@/constants/theme';
import type { OrderSummary } from '@/db/repos/order-lists';
import { useStatusMove } from '@/hooks/use-status-move';
import { orderLabel } from '@/lib/order-number';
import { nextStatus } from '@/lib/status';

interface Props {
  order: OrderSummary;
  /** A list of open orders has nothing to collect yet. */
  onCollect?(order: OrderSummary): void;
}

/** An order with the one thing to do about it: its next status or, once delivered, Collect. */
export function AttentionRow({ order, onCollect }: Props): ReactNode {
  const { t } = useTranslation();
  const move = useStatusMove();
  const next = nextStatus(order.status);
  const button = {
    look: 'tinted',
    small: true,
    style: layout.atEnd,
    accessibilityHint: t('orders.title', { number: orderLabel(order) }),
  } as const;
  return (
    <>
      <OrderRow order={order} withoutBadges />
      <View style={styles.foot}>
        <View style={styles.badges}>
          <OrderBadges order={order} />
        </View>
        {next ? (
          <Button {...button} label={t(`status.mark${next}`)} onPress={() => move(order, next)} />
        ) : (
          order.balance > 0 && (
            <Button
              {...button}
              label={t('dashboard.collect')}
              glyph="cash"
              onPress={() => onCollect?.(order)}
            />
          )
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  badges: { flexGrow: 1, flexBasis: 112, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
