import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BlankState } from '@/components/ui/blank-state';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { useProblemText } from '@/hooks/use-shop';

export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const explain = useProblemText();
  return (
    <Screen>
      <Header title={t('trial.paywallTitle')} />
      <ScrollBody>
        <BlankState glyph="sparkles" title={explain('trialEnded')} body={t('trial.paywallBody')} />
        <Banner tone="green" glyph="shield-checkmark" message={t('trial.recordsStay')} />
      </ScrollBody>
    </Screen>
  );
}
