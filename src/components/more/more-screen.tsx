import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useShop } from '@/hooks/use-shop';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { TransferSection } from './transfer-section';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useShop();
  const language = usePreferences((state) => state.language);
  return (
    <Screen>
      <Header isTab title={t('shell.more')} subtitle={profile?.name} />
      <ScrollBody>
        <RowCard>
          <LinkRow
            glyph="stats-chart"
            tone="green"
            title={t('reports.title')}
            caption={t('reports.summary')}
            onPress={() => router.navigate('/reports')}
          />
        </RowCard>
        <Section title={t('profile.settings')}>
          <RowCard>
            <LinkRow
              glyph="storefront"
              title={t('profile.title')}
              caption={t('profile.summary')}
              onPress={() => router.navigate('/settings/profile')}
            />
            <LinkRow
              glyph="language"
              tone="violet"
              title={t('profile.language')}
              caption={LANGUAGE_NAMES[language]}
              onPress={() => router.navigate('/settings/language')}
            />
          </RowCard>
        </Section>
        <TransferSection />
        <AccountSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
