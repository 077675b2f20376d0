import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { SyncHold } from '@/components/account/sync-hold';
import { AppLock } from '@/components/lock/app-lock';
import { NoticeBar } from '@/components/ui/notice-bar';
import { TapShield } from '@/components/ui/tap-shield';
import { queries } from '@/hooks/queries';
import { optionsFor } from '@/hooks/query-client';
import { useCurrentDay } from '@/hooks/use-current-day';
import { ServicesContext, useServices, useWiring } from '@/hooks/use-services';
import { ShopContext } from '@/hooks/use-shop';
import { formatterFor } from '@/i18n/formatter';
import { currencyOf, HOME_CURRENCY } from '@/lib/currency';
import { usePreferences } from '@/stores/preferences';

import { StartFailure } from './failure-pages';
import { Frame } from './frame';
import { launch, type Launched } from './launch';
import { useStackOptions } from './shop-stack';

export function AppRoot(): ReactNode {
  const wiring = useWiring();
  const [outcome, setOutcome] = useState<Launched | { error: unknown } | null>(null);
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    launch(wiring).then(setOutcome, (error: unknown) => setOutcome({ error }));
  }, [wiring, attempt]);

  if (!outcome) return null;
  return (
    <Frame>
      {'error' in outcome ? (
        <StartFailure error={outcome.error} retry={() => setAttempt(attempt + 1)} />
      ) : (
        <ServicesContext value={outcome.services}>
          <QueryClientProvider client={outcome.client}>
            <AppLock>
              <OpenShop />
            </AppLock>
          </QueryClientProvider>
        </ServicesContext>
      )}
    </Frame>
  );
}

function OpenShop(): ReactNode {
  const profile = useQuery(optionsFor(useServices().book, queries.profile)).data ?? null;
  const language = usePreferences((state) => state.language);
  const format = formatterFor(language, currencyOf(profile?.currency ?? HOME_CURRENCY));
  const today = useCurrentDay();
  return (
    <ShopContext value={{ profile, format, today }}>
      <SyncHold>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Protected guard={profile !== null}>
            <Stack.Screen name="(shop)" />
          </Stack.Protected>
          <Stack.Protected guard={profile === null}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </SyncHold>
      <NoticeBar />
      <TapShield />
    </ShopContext>
  );
}
