import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStoppedBanner } from '@/components/account/sync-stopped-banner';
import { DuePointer } from '@/components/day/due-pointer';
import { BackupPrompt } from '@/components/export/backup-prompt';
import { NoOrders } from '@/components/orders/no-orders';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { PeriodPicker, usePeriodName } from '@/components/periods/period-picker';
import { ReplacedEditsPointer } from '@/components/replaced-edits/replaced-edits-pointer';
import { TrialBanner } from '@/components/trial/trial-banner';
import { AddButton } from '@/components/ui/add-button';
import { BlankState } from '@/components/ui/blank-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/constants/theme';
import type { OrderSummary } from '@/db/repos/order-lists';
import { queries } from '@/hooks/queries';
import { useLive, useLivePages } from '@/hooks/use-live';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useShop } from '@/hooks/use-shop';
import { daysOf, type Period } from '@/lib/periods';

import { AttentionRow } from './attention-row';
import { StatusCounts } from './status-counts';
import { TakingsHero } from './takings-hero';

const PERIODS = ['today', 'week', 'month', 'custom'] as const;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { openNewOrder } = useScreenNavigation();
  const [collecting, setCollecting] = useState<OrderSummary | null>(null);
  const standing = useLive(queries.standing).data;
  const attention = useLivePages(queries.attention, null);
  return (
    <Screen>
      <PagedList
        answer={attention}
        lead={<Figures />}
        renderRow={(order) => <AttentionRow order={order} onCollect={setCollecting} />}
        whenEmpty={
          standing?.hasOrders ? (
            <BlankState
              glyph="checkmark-done"
              tone="green"
              title={t('dashboard.allDone')}
              body={t('dashboard.allDoneBody')}
            />
          ) : (
            <NoOrders />
          )
        }
      />
      <AddButton label={t('orders.new')} onPress={openNewOrder} />
      {collecting && <PaymentSheet order={collecting} onClose={() => setCollecting(null)} />}
    </Screen>
  );
}

function Figures(): ReactNode {
  const { t } = useTranslation();
  const { today } = useShop();
  const [period, setPeriod] = useState<Period>({ name: 'month' });
  const periodName = usePeriodName(period);
  const range = daysOf(period, today);
  const figures = useLive(queries.periodFigures, range).data;
  const standing = useLive(queries.standing).data;
  const replaced = useLive(queries.replacedEditCount).data ?? 0;
  if (!figures || !standing) return null;

  return (
    <View style={styles.figures}>
      <View style={styles.top}>
        <PeriodPicker options={PERIODS} value={period} onChange={setPeriod} />
        <TakingsHero
          range={range}
          periodName={periodName}
          figures={figures}
          outstanding={standing.outstanding}
        />
        {standing.hasOrders && <DuePointer />}
        <TrialBanner />
        <SyncStoppedBanner />
        <BackupPrompt />
      </View>
      {standing.hasOrders && (
        <Section title={t('dashboard.ordersTaken')} aside={periodName}>
          <StatusCounts range={range} counts={figures.statusCounts} />
        </Section>
      )}
      {standing.attentionCount + replaced > 0 && (
        <Section
          title={t('dashboard.attention')}
          aside={
            standing.attentionCount > 0 && t('orders.count', { count: standing.attentionCount })
          }
        >
          {replaced > 0 && <ReplacedEditsPointer count={replaced} />}
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: SPACE.md, gap: SPACE.lg },
  top: { gap: SPACE.md },
});
