import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/ui/amount-line';
import { RowCard } from '@/components/ui/card';
import { SPACE } from '@/constants/theme';
import type { Order } from '@/db/repos/order-detail';
import { waivedOn } from '@/lib/payment-rules';

import { LineRow } from './line-row';

// Later lines are below the fold, so they mount after the first frame.
const INITIAL_LINE_COUNT = 6;

export function OrderLinesCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { lines, subtotal, discount, deliveryFee, quoted, paid } = order;
  const mountedLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  const waived = waivedOn(order);
  return (
    <RowCard>
      {lines.slice(0, mountedLineCount).map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
      <View style={styles.totals}>
        {discount + deliveryFee > 0 && <AmountLine label={t('money.subtotal')} amount={subtotal} />}
        {discount > 0 && <AmountLine label={t('money.discount')} amount={-discount} />}
        {deliveryFee > 0 && <AmountLine label={t('money.deliveryFee')} amount={deliveryFee} />}
        <AmountLine label={t('money.total')} amount={quoted} strong />
        {paid !== 0 && <AmountLine label={t('money.paid')} amount={paid} ink="green" />}
        {waived > 0 && <AmountLine label={t('status.Cancelled')} amount={waived} />}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({ totals: { padding: SPACE.lg, gap: SPACE.sm } });
