import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreRow } from '@/components/restore/restore-row';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';

/** The part of More where records leave the phone, and come back. */
export function TransferSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('exporting.yourRecords')}>
      <RowCard>
        <LinkRow
          glyph="share"
          tone="blue"
          title={t('exporting.title')}
          caption={t('exporting.summary')}
          onPress={() => router.navigate('/export')}
        />
        <LinkRow
          glyph="download"
          tone="green"
          title={t('importing.title')}
          caption={t('importing.summary')}
          onPress={() => router.navigate('/import')}
        />
        <RestoreRow />
      </RowCard>
    </Section>
  );
}
