import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/use-services';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { extraScreens } = useServices();
  return (
    <Section title="Kadebook" aside={t('help.version', { version: Constants.expoConfig?.version })}>
      <RowCard>
        <LinkRow
          glyph="help-buoy"
          tone="amber"
          title={t('help.title')}
          onPress={() => router.navigate('/help')}
        />
        <LinkRow
          glyph="shield-checkmark"
          tone="green"
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        {extraScreens?.map(({ name, title }) => (
          <LinkRow
            key={name}
            glyph="construct"
            tone="neutral"
            title={title}
            onPress={() => router.navigate(`/extras/${name}`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
