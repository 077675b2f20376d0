import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { TRIAL_ORDERS, trialOrdersLeft } from '@/lib/trial';
import { useEntitlement } from '@/stores/entitlement';

const RUNNING_LOW = 3;

export function TrialBanner(): ReactNode {
  const { t } = useTranslation();
  const { proUnlocked } = useEntitlement();
  const local = useLive(queries.localState).data;
  if (proUnlocked || !local) return null;

  const left = trialOrdersLeft(local.ordersCreatedCount);
  return (
    <Banner
      glyph="gift"
      tone={left > RUNNING_LOW ? 'brand' : 'amber'}
      message={`${t('trial.title')}: ${t('trial.left', { left, all: TRIAL_ORDERS })}`}
      action={{ label: t('trial.getPro'), onPress: () => router.navigate('/purchases') }}
    />
  );
}
