import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = useLive(queries.syncState).data?.email;
  return (
    <Section title={t('purchases.section')}>
      <RowCard>
        <LinkRow
          glyph="sparkles"
          title={t('purchases.title')}
          caption={t('purchases.summary')}
          onPress={() => router.navigate('/purchases')}
        />
        <LinkRow
          glyph="cloud"
          tone="blue"
          title={t('account.title')}
          caption={email ?? t('account.summary')}
          onPress={() => router.navigate('/account')}
        />
      </RowCard>
    </Section>
  );
}
