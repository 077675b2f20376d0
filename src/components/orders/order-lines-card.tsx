import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/ui/amount-line';
import { RowCard } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import type { Order } from '@/db/repos/order-detail';
import { useShop } from '@/hooks/use-shop';
import { waivedOn } from '@/lib/payment-rules';

export function OrderLinesCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { lines, subtotal, discount, deliveryFee, quoted, paid } = order;
  const waived = waivedOn(order);
  return (
    <RowCard>
      {lines.map(({ id, name, qty, unit, unitPrice, amount }) => (
        <Row
          key={id}
          title={name}
          caption={`${format.quantity(qty, unit)} × ${format.money(unitPrice)}`}
          figure={<Money amount={amount} variant="body" />}
        />
      ))}
      <View style={styles.totals}>
        {discount + deliveryFee > 0 && <AmountLine label={t('money.subtotal')} amount={subtotal} />}
        {discount > 0 && <AmountLine label={t('money.discount')} amount={-discount} />}
        {deliveryFee > 0 && <AmountLine label={t('money.deliveryFee')} amount={deliveryFee} />}
        <AmountLine label={t('money.total')} amount={quoted} strong />
        {paid > 0 && <AmountLine label={t('money.paid')} amount={paid} ink="green" />}
        {waived > 0 && <AmountLine label={t('status.Cancelled')} amount={waived} />}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({ totals: { padding: SPACE.lg, gap: SPACE.sm } });
