import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { Money } from '@/components/ui/money';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import type { ItemSales } from '@/db/repos/item-sales';
import { SHORTLIST, type CustomerSales, type Report } from '@/db/repos/reports';
import { useShop } from '@/hooks/use-shop';
import type { DayRange } from '@/lib/periods';

import { openFullList, openItemSales, openOrders } from './links';
import { ShowAll } from './show-all';

interface RowProps<Sales> {
  sales: Sales;
  range: DayRange;
}

export function CustomerSalesRow({ sales, range }: RowProps<CustomerSales>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      glyph="person"
      tone="blue"
      title={sales.name ?? t('orders.unknownCustomer')}
      caption={t('orders.count', { count: sales.count })}
      figure={<Money amount={sales.amount} />}
      onPress={() => openOrders(range, { customer: sales.id })}
    />
  );
}

export function ItemSalesRow({ sales, range }: RowProps<ItemSales>): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  return (
    <Row
      glyph="pricetag"
      tone="violet"
      title={sales.name}
      caption={t('reports.sold', { quantity: format.quantity(sales.qty, sales.unit) })}
      figure={<Money amount={sales.amount} />}
      onPress={() => openItemSales(range, sales.id)}
    />
  );
}

interface ShortlistProps {
  title: string;
  basis: string;
  onShowAll(): void;
  children: ReactNode[];
}

function Shortlist({ title, basis, onShowAll, children: rows }: ShortlistProps): ReactNode {
  return (
    <Section title={title} aside={basis}>
      <RowCard role="group" aria-label={title}>
        {rows.slice(0, SHORTLIST)}
        {rows.length > SHORTLIST && <ShowAll of={title} onPress={onShowAll} />}
      </RowCard>
    </Section>
  );
}

export function TopCustomers({ report: { range, customers } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <Shortlist
      title={t('reports.topCustomers')}
      basis={t('reports.byOrderValue')}
      onShowAll={() => openFullList('customers', range)}
    >
      {customers.map((sales) => (
        <CustomerSalesRow key={sales.id} sales={sales} range={range} />
      ))}
    </Shortlist>
  );
}

export function TopItems({ report: { range, items } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  return (
    <Shortlist
      title={t('reports.topItems')}
      basis={t('reports.beforeDiscounts')}
      onShowAll={() => openFullList('items', range)}
    >
      {items.map((sales) => (
        <ItemSalesRow key={sales.id} sales={sales} range={range} />
      ))}
    </Shortlist>
  );
}
