import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';

export function SyncStoppedBanner(): ReactNode {
  const { t } = useTranslation();
  const state = useLive(queries.syncState).data;
  if (!state?.userId) return null;

  const { joined, lastError, hasWaiting, setAsideCount: count } = state;
  // An account that was made only to hold Pro was never meant to sync.
  const neverSubscribed = lastError === 'plan_inactive' && !joined;
  const stopped = lastError !== null && !neverSubscribed;
  const stoppedText = t(hasWaiting ? 'sync.stoppedWithChanges' : 'sync.stopped');
  if (!stopped && count === 0) return null;
  return (
    <Banner
      glyph="cloud-offline"
      tone="amber"
      message={stopped ? stoppedText : t('sync.setAsideCount', { count })}
      action={{ label: t('sync.see'), onPress: () => router.navigate('/account') }}
    />
  );
}
