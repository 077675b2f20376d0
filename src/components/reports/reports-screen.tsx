import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoOrders } from '@/components/orders/no-orders';
import { PeriodPicker } from '@/components/periods/period-picker';
import { BlankState } from '@/components/ui/blank-state';
import { layout } from '@/components/ui/layout';
import { LoadFailure } from '@/components/ui/loaded';
import { PlaceholderRows } from '@/components/ui/placeholder-rows';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import type { Report } from '@/db/repos/reports';
import { queries } from '@/hooks/queries';
import { useLive, type Answer } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import type { Period } from '@/lib/periods';

import { MethodsSection, StatusSection } from './breakdowns';
import { TopCustomers, TopItems } from './rankings';
import { RevenueCard } from './revenue-card';
import { UnpaidSection } from './unpaid-section';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const [period, setPeriod] = useState<Period>({ name: 'month' });
  const answer = useLive(queries.report, period, today);
  return (
    <Screen>
      {/* The report's own dates: the last one stays in view while the next is read. */}
      <Header
        title={t('reports.title')}
        subtitle={answer.data ? format.range(answer.data.range) : ''}
      />
      <View style={[layout.column, styles.picker]}>
        <PeriodPicker value={period} onChange={setPeriod} />
      </View>
      <ReportBody {...answer} />
    </Screen>
  );
}

function ReportBody({ data: report, failed, retry }: Answer<Report>): ReactNode {
  // The revenue fills the screen, so it is painted without waiting for the lists under it.
  const below = useDeferredValue(report, null);
  if (failed) return <LoadFailure retry={retry} />;
  if (!report) return <PlaceholderRows />;
  if (!report.shopHasOrders) return <NoOrders />;
  return (
    <ScrollBody>
      <RevenueCard report={report} />
      {report.revenue.count > 0 && <MethodsSection report={report} />}
      {below && <OrderSections report={below} />}
      {below && <UnpaidSection report={below} />}
    </ScrollBody>
  );
}

function OrderSections({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  if (report.orders.count === 0) {
    return (
      <BlankState
        glyph="calendar-outline"
        title={t('reports.noOrders')}
        body={t('reports.noOrdersBody')}
      />
    );
  }
  return (
    <>
      <StatusSection report={report} />
      <TopCustomers report={report} />
      <TopItems report={report} />
    </>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: SPACE.md } });
