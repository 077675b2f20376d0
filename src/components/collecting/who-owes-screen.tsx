import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { FigureCard } from '@/components/ui/figure-card';
import { PagedList } from '@/components/ui/paged-list';
import { Header, Screen } from '@/components/ui/screen';
import type { Debtor } from '@/db/repos/debts';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';

import { DebtorRow } from './debtor-row';
import { LumpSumSheet } from './lump-sum-sheet';

export function WhoOwesScreen(): ReactNode {
  const { t } = useTranslation();
  const debtors = useLivePages(queries.debtors, null);
  const { debtorCount, outstanding } = useLive(queries.standing).data ?? {};
  const [paying, setPaying] = useState<Debtor | null>(null);
  return (
    <Screen>
      <Header
        title={t('collecting.whoOwes')}
        subtitle={debtorCount === undefined ? '' : t('customers.count', { count: debtorCount })}
        action={{
          label: t('reports.unpaid'),
          glyph: 'receipt-outline',
          onPress: () => router.navigate('/figures/outstanding'),
        }}
      />
      <PagedList
        answer={debtors}
        lead={
          outstanding ? (
            <FigureCard label={t('dashboard.outstanding')} amount={outstanding} tone="amber" />
          ) : undefined
        }
        renderRow={(debtor) => <DebtorRow debtor={debtor} onCollect={setPaying} />}
        whenEmpty={
          <BlankState
            glyph="checkmark-done"
            tone="green"
            title={t('dashboard.nobodyOwes')}
            body={t('collecting.nobodyBody')}
          />
        }
      />
      {paying && <LumpSumSheet debtor={paying} onClose={() => setPaying(null)} />}
    </Screen>
  );
}
