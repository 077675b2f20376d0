import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/components/ui/blank-state';
import { LoadFailure } from '@/components/ui/loaded';
import { Header, Screen, ScrollBody } from '@/components/ui/screen';
import { NewerDatabaseError } from '@/db/migrations';

import { Frame } from './frame';

export function StartFailure({ error, retry }: { error: unknown; retry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title="" isTab />
      <ScrollBody>
        <BlankState
          glyph="warning-outline"
          tone="amber"
          title={t('shell.startFailed')}
          body={t(
            error instanceof NewerDatabaseError ? 'shell.newerDatabase' : 'shell.startFailedBody',
          )}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScrollBody>
    </Screen>
  );
}

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Frame>
      <Screen>
        <Header title="" isTab />
        <ScrollBody>
          <LoadFailure retry={() => void retry()} />
        </ScrollBody>
      </Screen>
    </Frame>
  );
}
