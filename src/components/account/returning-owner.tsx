import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { LinkRow } from '@/components/ui/row';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';

import { SyncCard } from './sync-card';

// The two parts of onboarding that are for an owner whose shop is in an account.

export function HaveAccountRow(): ReactNode {
  const { t } = useTranslation();
  const signedIn = useLive(queries.syncState).data?.userId;
  return (
    <LinkRow
      glyph="cloud-download"
      tone="blue"
      title={t(signedIn ? 'account.useAnother' : 'account.haveOne')}
      caption={t('account.haveOneHint')}
      onPress={() => router.navigate('/sign-in')}
    />
  );
}

/** Says why the shop has not arrived, once the owner has signed in. */
export function ShopNotHereYet(): ReactNode {
  const { t } = useTranslation();
  const state = useLive(queries.syncState).data;
  if (!state?.userId) return null;
  if (!state.joined) return <SyncCard state={state} />;
  return (
    <Banner tone="blue" glyph="cloud" message={t('account.noShopYet', { email: state.email })} />
  );
}
