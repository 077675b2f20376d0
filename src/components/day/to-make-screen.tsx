import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { LinkRow } from '@/components/ui/row';
import { Footer, Header, Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { toMakeText } from '@/documents/to-make-text';
import { queries } from '@/hooks/queries';
import { useErrand } from '@/hooks/use-errand';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { weekdayText } from '@/i18n/weekday';
import { toLinkText } from '@/lib/link-text';
import type { DayRange } from '@/lib/periods';
import type { Workload } from '@/lib/to-make';
import { showNotice } from '@/stores/notice';

import { openOverdue, useLinkedDay } from './links';
import { NothingToMake } from './nothing-to-make';
import { daysOfSpan, SpanPicker, type Span } from './span-picker';

export function ToMakeScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const [span, setSpan] = useState<Span>({
    from: useLinkedDay(),
    length: useLocalSearchParams().span === 'week' ? 'week' : 'day',
  });
  const range = daysOfSpan(span);
  const loads = useLive(queries.workloads, range);
  const overdue = useLive(queries.dueCounts, today).data?.overdue ?? 0;
  return (
    <Screen>
      <Header title={t('day.toMake')} />
      <SpanPicker value={span} onChange={setSpan} />
      <View style={styles.list}>
        <PagedList
          answer={{ ...loads, question: JSON.stringify(range), loadMore: () => undefined }}
          lead={
            overdue > 0 && range.from === today ? (
              <Banner
                tone="amber"
                message={t('day.overdueLeftOut', { count: overdue })}
                action={{ label: t('calendar.show'), onPress: openOverdue }}
              />
            ) : undefined
          }
          renderRow={(load) => <WorkloadRow load={load} range={range} />}
          groups={{
            of: (load) => load.day,
            renderHeading: (day) => (
              <Section title={day ? weekdayText(t, format, day, today) : t('day.altogether')} />
            ),
          }}
          whenEmpty={<NothingToMake />}
        />
      </View>
      {!loads.failed && !!loads.data?.length && <ShareFooter loads={loads.data} />}
    </Screen>
  );
}

function WorkloadRow({ load, range }: { load: Workload; range: DayRange }): ReactNode {
  const { t } = useTranslation();
  const { format } = useShop();
  const { day, ordersWithNotes } = load;
  const orders = t('orders.count', { count: load.orders });
  const noted = t('day.withNotes', { number: format.count(ordersWithNotes) });
  const params = { from: day ?? range.from, to: day ?? range.to, item: toLinkText(load.item) };
  return (
    <LinkRow
      title={load.name}
      caption={ordersWithNotes ? `${orders} · ${noted}` : orders}
      figure={
        <Text variant="strong" ink="brand">
          {format.quantity(load.qty, load.unit)}
        </Text>
      }
      onPress={() => router.navigate({ pathname: '/to-make/item', params })}
    />
  );
}

function ShareFooter({ loads }: { loads: Workload[] }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const { device } = useServices();
  const sharing = useErrand(() =>
    device
      .shareText(toMakeText(t, format, loads, today))
      .catch(() => showNotice({ message: t('day.shareFailed'), isProblem: true })),
  );
  return (
    <Footer>
      <Button {...sharing} label={t('day.shareList')} glyph="share-social-outline" />
    </Footer>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginTop: SPACE.sm } });
