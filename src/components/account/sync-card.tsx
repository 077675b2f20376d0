import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { OnlineButton } from '@/components/ui/online-button';
import { Text } from '@/components/ui/text';
import { TileHeading } from '@/components/ui/tile-heading';
import type { SyncStanding } from '@/db/repos/sync-state';
import { queries } from '@/hooks/queries';
import { useLive } from '@/hooks/use-live';
import { useCloud } from '@/hooks/use-services';
import { useProblemText, useShop } from '@/hooks/use-shop';
import { useConnection } from '@/stores/connection';

const LOOKS = {
  syncing: { glyph: 'sync', tone: 'blue' },
  stopped: { glyph: 'cloud-offline', tone: 'amber' },
  notStarted: { glyph: 'cloud-outline', tone: 'neutral' },
  waiting: { glyph: 'cloud-upload', tone: 'blue' },
  upToDate: { glyph: 'cloud-done', tone: 'green' },
} as const;

function restingState({ joined, lastError, hasWaiting }: SyncStanding): keyof typeof LOOKS {
  if (!joined) return 'notStarted';
  if (lastError) return 'stopped';
  return hasWaiting ? 'waiting' : 'upToDate';
}

export function SyncCard({ state }: { state: SyncStanding }): ReactNode {
  const { t } = useTranslation();
  const { format, today } = useShop();
  const cloud = useCloud();
  const explain = useProblemText();
  const { activity } = useConnection();
  const pending = useLive(queries.pendingCount).data ?? 0;
  const shown = activity ? 'syncing' : restingState(state);
  const { email, lastSyncedAt, lastError } = state;
  const sent = activity?.step === 'sending' ? activity.rows : 0;
  const remedy =
    (lastError === 'unauthorized' && ({ label: t('account.signIn'), to: '/sign-in' } as const)) ||
    (lastError === 'plan_inactive' && ({ label: t('sync.seePlan'), to: '/purchases' } as const));

  return (
    <Card role="summary" aria-label={t('sync.title')}>
      <TileHeading {...LOOKS[shown]} title={t(`sync.${shown}`)} caption={email ?? ''} />
      <Divider />
      <Fact
        label={t('sync.lastSynced')}
        value={lastSyncedAt ? format.moment(lastSyncedAt, today) : t('sync.never')}
      />
      <Fact label={t('sync.pending')} value={format.count(Math.max(0, pending - sent))} />
      {lastError && <Banner tone="amber" message={explain(lastError)} />}
      {remedy && <Button label={remedy.label} onPress={() => router.navigate(remedy.to)} />}
      <OnlineButton
        label={t('sync.now')}
        glyph="sync"
        look={remedy ? 'tinted' : 'filled'}
        busy={activity !== null}
        onPress={cloud.syncNow}
      />
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={[layout.flow, layout.apart]}>
      <Text ink="neutral">{label}</Text>
      <Text variant="strong" style={layout.atEnd}>
        {value}
      </Text>
    </View>
  );
}
