import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_LOOK } from '@/components/orders/order-look';
import { METHOD_GLYPH } from '@/components/payments/payment-row';
import { RowCard } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { CORNER, SPACE } from '@/constants/theme';
import type { Report } from '@/db/repos/reports';
import { useScheme } from '@/hooks/use-scheme';

import { openOrders, openPayments } from './links';

export function MethodsSection({ report: { range, revenue } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  // Cash is there even at zero, for whoever is counting the drawer.
  const used = revenue.parts.filter(({ kind, count }) => count > 0 || kind === 'cash');
  return (
    <Section title={t('reports.byMethod')}>
      <RowCard role="group" aria-label={t('reports.byMethod')}>
        {used.map(({ kind: method, count, amount }) => (
          <Row
            key={method}
            glyph={METHOD_GLYPH[method]}
            tone="green"
            title={t(`payments.${method}`)}
            caption={t('payments.count', { count })}
            figure={<Money amount={amount} />}
            onPress={() => openPayments(range, { method })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function StatusSection({ report: { range, orders } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { ink } = useScheme();
  return (
    <Section title={t('reports.byStatus')}>
      <RowCard role="group" aria-label={t('reports.byStatus')}>
        <Row
          title={t('dashboard.orderValue')}
          caption={t('orders.count', { count: orders.count })}
          figure={<Money amount={orders.amount} />}
          onPress={() => openOrders(range)}
        >
          {orders.parts
            .filter(({ count }) => count > 0)
            .map(({ kind, count }) => (
              <View
                key={kind}
                style={[
                  styles.share,
                  { flexGrow: count, backgroundColor: ink[STATUS_LOOK[kind].tone] },
                ]}
              />
            ))}
        </Row>
        {orders.parts.map(({ kind: status, count, amount }) => (
          <Row
            key={status}
            {...STATUS_LOOK[status]}
            title={t(`status.${status}`)}
            caption={t('orders.count', { count })}
            figure={<Money amount={amount} />}
            onPress={() => openOrders(range, { status })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  share: { flexBasis: SPACE.sm, height: SPACE.sm, marginTop: SPACE.xs, borderRadius: CORNER.round },
});
