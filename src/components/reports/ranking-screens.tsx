import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureList } from '@/components/figures/figure-list';
import { useLinkedRange } from '@/components/periods/use-linked-range';
import { queries } from '@/hooks/queries';
import { useLivePages } from '@/hooks/use-live';

import { CustomerSalesRow, ItemSalesRow } from './rankings';

export function TopCustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const range = useLinkedRange();
  return (
    <FigureList
      title={t('reports.topCustomers')}
      range={range}
      answer={useLivePages(queries.topCustomers, range)}
      renderRow={(sales) => <CustomerSalesRow sales={sales} range={range} />}
    />
  );
}

export function TopItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const range = useLinkedRange();
  return (
    <FigureList
      title={t('reports.topItems')}
      range={range}
      answer={useLivePages(queries.topItems, { range })}
      renderRow={(sales) => <ItemSalesRow sales={sales} range={range} />}
    />
  );
}
