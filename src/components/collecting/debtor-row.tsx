import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { SPACE, type Tone } from '@/constants/theme';
import type { ListedDebtor } from '@/db/repos/debts';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { lengthOf } from '@/lib/periods';

import { RemindButton } from './remind-button';

interface Props {
  debtor: ListedDebtor;
  onCollect(debtor: ListedDebtor): void;
}

function toneOfAge(days: number): Tone {
  if (days >= 30) return 'red';
  return days >= 7 ? 'amber' : 'neutral';
}

export function DebtorRow({ debtor, onCollect }: Props): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { openCustomer } = useScreenNavigation();
  const name = debtor.name ?? t('orders.unknownCustomer');
  const since = dayOf(debtor.since);
  const age = lengthOf({ from: since, to: today }) - 1;
  const orders = t('orders.count', { count: debtor.debtCount });
  const button = { small: true, accessibilityHint: name };
  return (
    <>
      <Row
        glyph="person"
        tone="blue"
        title={name}
        caption={`${orders} · ${t('collecting.since', { day: format.day(since) })}`}
        figure={<Money amount={debtor.outstanding} ink="amber" />}
        onPress={() => openCustomer(debtor.id)}
      />
      <View style={[layout.flow, styles.foot]}>
        <Badge
          label={age > 0 ? t('collecting.age', { count: age }) : t('calendar.today')}
          tone={toneOfAge(age)}
        />
        <View style={[layout.flow, layout.atEnd, styles.buttons]}>
          <Button
            {...button}
            label={t('dashboard.collect')}
            look="plain"
            onPress={() => onCollect(debtor)}
          />
          {debtor.name !== null && <RemindButton {...button} customerId={debtor.id} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: {
    gap: SPACE.xs,
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  buttons: { gap: SPACE.xs, maxWidth: '100%', justifyContent: 'flex-end' },
});
