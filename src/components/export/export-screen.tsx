import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '@/components/periods/period-picker';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { BehindProgress } from '@/components/ui/progress-screen';
import { Row } from '@/components/ui/row';
import { Footer, Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useShop } from '@/hooks/use-shop';
import { dayOf } from '@/lib/days';
import { daysOf, type Period } from '@/lib/periods';
import { EXPORT_PARTS, type PartName } from '@/transfer/export';

import { useExport } from './use-export';

function useLastBackupText(): string | undefined {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const milestones = useLive(queries.milestones).data;
  if (!milestones) return undefined;
  return milestones.backedUp === undefined
    ? t('exporting.neverBackedUp')
    : t('exporting.lastBackup', { day: format.nearDay(dayOf(milestones.backedUp), today) });
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const [period, setPeriod] = useState<Period>({ name: 'month' });
  const range = daysOf(period, today);
  const { progress, share, confirmSaved } = useExport(range);
  const counts = useLive(queries.exportedRowCounts, range).data;

  const sharing = (part: PartName, holds: string | undefined) =>
    ({
      caption: [EXPORT_PARTS[part].fileName, holds].filter(Boolean).join(' · '),
      endGlyph: 'share-outline',
      onPress: () => share(part),
    }) as const;

  return (
    <BehindProgress progress={progress}>
      <Screen>
        <Header title={t('exporting.title')} />
        <ScrollBody>
          <Section title={t('exporting.backup')} aside={useLastBackupText()}>
            <RowCard>
              <Row
                glyph="shield-checkmark"
                title={t('exporting.fullBackup')}
                {...sharing('backup', t('exporting.backupHolds'))}
              />
            </RowCard>
          </Section>
          <Section title={t('exporting.sheets')} aside={format.range(range)}>
            <PeriodPicker value={period} onChange={setPeriod} />
            <RowCard>
              <Row
                glyph="receipt"
                tone="blue"
                title={t('shell.orders')}
                {...sharing('orders', counts && t('orders.count', { count: counts.orderCount }))}
              />
              <Row
                glyph="list"
                tone="blue"
                title={t('exporting.lines')}
                {...sharing('lines', t('exporting.linesHold'))}
              />
              <Row
                glyph="cash"
                tone="green"
                title={t('payments.title')}
                {...sharing(
                  'payments',
                  counts && t('payments.count', { count: counts.paymentCount }),
                )}
              />
              <Row
                glyph="people"
                tone="blue"
                title={t('shell.customers')}
                {...sharing('customers', t('exporting.wholeList'))}
              />
              <Row
                glyph="pricetags"
                tone="violet"
                title={t('shell.items')}
                {...sharing('items', t('exporting.wholeList'))}
              />
            </RowCard>
          </Section>
        </ScrollBody>
        <Footer>
          {confirmSaved && (
            <Banner
              tone="amber"
              glyph="help-circle"
              message={t('exporting.didItLeave')}
              action={{ label: t('exporting.itIsSaved'), onPress: confirmSaved }}
            />
          )}
          <Button label={t('exporting.zip')} glyph="share-outline" onPress={() => share('zip')} />
        </Footer>
      </Screen>
    </BehindProgress>
  );
}
