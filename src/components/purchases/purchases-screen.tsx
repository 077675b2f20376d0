import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInButtons } from '@/components/account/sign-in-buttons';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';
import { useEntitlement } from '@/stores/entitlement';

import { OtherWays } from './other-ways';
import { CloudPlanCard, ProCard } from './plan-cards';

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation();
  const { cloud, purchases } = useServices();
  const { cloudActive } = useEntitlement();
  const signedOut = useLive(queries.syncState).data?.userId === null;
  return (
    <Screen>
      <Header title={t('purchases.title')} />
      <ScrollBody>
        <ProCard />
        <CloudPlanCard>
          {cloud && purchases && cloudActive && signedOut && (
            <>
              <Text>{t('purchases.nowSignIn')}</Text>
              <SignInButtons />
            </>
          )}
        </CloudPlanCard>
        <OtherWays />
      </ScrollBody>
    </Screen>
  );
}
