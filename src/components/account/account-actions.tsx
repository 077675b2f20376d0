import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { OnlineButton } from '@/components/ui/online-button';
import { useQuestion } from '@/components/ui/question';
import type { SyncStanding } from '@/db/repos/sync-state';
import { useErrand } from '@/hooks/use-errand';
import { useCloud } from '@/hooks/use-services';
import { notePlan, useKnownPlans } from '@/stores/entitlement';
import { showNotice } from '@/stores/notice';

export function AccountActions({ state }: { state: SyncStanding }): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const { ask, dialog } = useQuestion();

  const signOut = useErrand(async () => {
    const question = { title: t('account.signOutTitle'), body: t('account.signOutBody') };
    const leavesWork = state.joined && state.hasWaiting;
    if (leavesWork && !(await ask({ ...question, yes: t('account.signOut') }))) return;
    await cloud.signOut();
    showNotice({ message: t('account.signedOut') });
  });

  const remove = useErrand(async () => {
    const sure = await ask({
      title: t('account.deleteTitle'),
      body: t('account.deleteBody', { email: state.email }),
      yes: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await cloud.deleteAccount();
    // This phone keeps Pro, but there is nothing left for a Cloud plan to sync with.
    notePlan('account', { ...useKnownPlans.getState().account, cloudExpiresAt: null });
    showNotice({ message: t('account.deleted') });
  });

  return (
    <View style={layout.closeStack}>
      <Button {...signOut} label={t('account.signOut')} glyph="log-out-outline" look="tinted" />
      <OnlineButton {...remove} label={t('account.delete')} look="plain" tone="red" />
      {dialog}
    </View>
  );
}
