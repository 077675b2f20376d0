import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { Labelled } from '@/components/ui/field';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { inFewGroups, owedOn, type Portion } from '@/lib/debts';
import { orderLabel } from '@/lib/order-number';

/** Where a lump sum goes, and what it leaves. */
export function SpreadCard({ portions }: { portions: Portion[] }): ReactNode {
  const { t } = useTranslation();
  const label = t('collecting.spread');
  return (
    <Labelled label={label}>
      <RowCard role="group" aria-label={label}>
        {inFewGroups(portions).map((group, index) => (
          <GroupRow key={index} group={group} />
        ))}
      </RowCard>
    </Labelled>
  );
}

function GroupRow({ group }: { group: Portion[] }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const [first, last] = [group[0], group.at(-1)];
  if (!first || !last) return null;

  const paid = group.reduce((sum, { amount }) => sum + amount, 0);
  const left = owedOn(group) - paid;
  const names =
    first === last
      ? {
          title: t('orders.title', { number: orderLabel(first) }),
          caption: format.nearDay(dayOf(first.createdAt), today),
        }
      : {
          title: t('orders.count', { count: group.length }),
          caption: `#${orderLabel(first)} – #${orderLabel(last)}`,
        };
  return (
    <Row
      {...names}
      figure={<Money amount={paid} ink={paid > 0 ? 'text' : 'muted'} />}
      captionFigure={
        <Text variant="label" ink={left > 0 ? 'amber' : 'green'}>
          {left > 0 ? t('money.balanceOf', { amount: format.money(left) }) : t('status.Paid')}
        </Text>
      }
    />
  );
}
