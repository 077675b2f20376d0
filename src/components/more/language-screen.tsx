import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/row';
import { goBack, Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LANGUAGES, type Language } from '@/contract/records';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

function choose(language: Language): void {
  usePreferences.setState({ language });
  goBack();
}

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const current = usePreferences((state) => state.language);
  return (
    <Screen>
      <Header title={t('profile.language')} />
      <ScrollBody>
        <RowCard role="radiogroup" aria-label={t('profile.language')}>
          {LANGUAGES.map((language) => (
            <ChoiceRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              chosen={language === current}
              onPress={() => choose(language)}
            />
          ))}
        </RowCard>
        <Text variant="caption" ink="muted" centered>
          {t('profile.languageHint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
