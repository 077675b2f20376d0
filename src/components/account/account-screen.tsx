import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloudPlanText } from '@/components/purchases/plan-cards';
import { BlankState } from '@/components/ui/blank-state';
import { RowCard } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { LinkRow } from '@/components/ui/row';
import { Footer, Header, Screen, ScrollBody } from '@/components/ui/screen';
import type { SyncStanding } from '@/db/repos/sync-state';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useServices } from '@/hooks/use-services';

import { AccountActions } from './account-actions';
import { OBSTACLES, OtherAccountCard } from './other-account-card';
import { SignInButtons } from './sign-in-buttons';
import { SyncCard } from './sync-card';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { cloud } = useServices();
  return (
    <Loaded answer={useLive(queries.syncState)}>
      {(state) => (
        <Screen>
          <Header title={t('account.title')} />
          <ScrollBody>
            {!cloud ? (
              <BlankState
                glyph="cloud-offline-outline"
                title={t('account.noServer')}
                body={t('account.noServerBody')}
                action={{ label: t('sync.saveBackup'), onPress: () => router.navigate('/export') }}
              />
            ) : state.userId ? (
              <SignedIn state={state} />
            ) : (
              <BlankState glyph="cloud" title={t('account.pitch')} body={t('account.pitchBody')} />
            )}
          </ScrollBody>
          {cloud && !state.userId && (
            <Footer>
              <SignInButtons />
            </Footer>
          )}
        </Screen>
      )}
    </Loaded>
  );
}

function SignedIn({ state }: { state: SyncStanding }): ReactNode {
  const { t } = useTranslation();
  const planText = useCloudPlanText();
  const { email, lastError, setAsideCount } = state;
  const obstacle = OBSTACLES.find((code) => code === lastError);
  return (
    <>
      {obstacle ? (
        <OtherAccountCard email={email ?? ''} obstacle={obstacle} />
      ) : (
        <SyncCard state={state} />
      )}
      <RowCard>
        {setAsideCount > 0 && (
          <LinkRow
            glyph="alert-circle"
            tone="amber"
            title={t('sync.setAside')}
            caption={t('sync.setAsideCount', { count: setAsideCount })}
            onPress={() => router.navigate('/set-aside')}
          />
        )}
        <LinkRow
          glyph="cloud"
          tone="blue"
          title={t('purchases.cloud')}
          caption={planText ?? t('purchases.notActive')}
          onPress={() => router.navigate('/purchases')}
        />
      </RowCard>
      <AccountActions state={state} />
    </>
  );
}
