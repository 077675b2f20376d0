import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';

const HELP = [
  'help.ordering',
  'help.paying',
  'help.figures',
  'help.mistakes',
  'help.safety',
  'help.twoPhones',
] as const;
const PRIVACY = [
  'privacy.onPhone',
  'privacy.account',
  'privacy.sharing',
  'privacy.access',
  'privacy.erasing',
] as const;

interface Props {
  page: 'help' | 'privacy';
  topics: typeof HELP | typeof PRIVACY;
}

function ReadingScreen({ page, topics }: Props): ReactNode {
  const { t } = useTranslation();
  const contact = useServices().supportContact;
  return (
    <Screen>
      <Header title={t(`${page}.title`)} />
      <ScrollBody>
        {topics.map((topic) => (
          <Card key={topic} style={layout.closeStack}>
            <Text role="heading" variant="heading">
              {t(topic)}
            </Text>
            <Text ink="neutral">{t(`${topic}Body`)}</Text>
          </Card>
        ))}
        {!!contact && (
          <Text selectable ink="neutral" centered>
            {t('help.contact', { contact })}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}

export const HelpScreen = (): ReactNode => <ReadingScreen page="help" topics={HELP} />;
export const PrivacyScreen = (): ReactNode => <ReadingScreen page="privacy" topics={PRIVACY} />;
