import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OtherWays } from '@/components/purchases/other-ways';
import { ProCard } from '@/components/purchases/plan-cards';
import { Banner } from '@/components/ui/banner';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useProblemText } from '@/hooks/use-shop';

export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const explain = useProblemText();
  return (
    <Screen>
      <Header title={t('trial.paywallTitle')} />
      <ScrollBody>
        <Text role="heading" variant="headline">
          {explain('trialEnded')}
        </Text>
        <ProCard />
        <Banner tone="green" glyph="shield-checkmark" message={t('trial.recordsStay')} />
        <OtherWays />
      </ScrollBody>
    </Screen>
  );
}
