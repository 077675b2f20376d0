import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer } from '@/hooks/use-live';

import { BlankState } from './blank-state';
import { PlaceholderRows } from './placeholder-rows';
import { Header, Screen, ScrollBody } from './screen';

export function LoadFailure({ retry }: { retry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      glyph="warning-outline"
      tone="amber"
      title={t('shell.loadFailed')}
      body={t('shell.loadFailedBody')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

export function MissingPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title="" />
      <ScrollBody>
        <BlankState
          glyph="help-circle-outline"
          title={t('shell.missing')}
          body={t('shell.missingBody')}
          action={{ label: t('shell.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}

interface Props<T> {
  answer: Answer<T | null>;
  children(data: T): ReactNode;
}

/** Shows a screen once its record is read, and a page of its own while loading, failed or gone. */
export function Loaded<T>({ answer: { data, failed, retry }, children }: Props<T>): ReactNode {
  if (data === null) return <MissingPage />;
  if (data !== undefined && !failed) return children(data);
  return (
    <Screen>
      <Header title="" />
      {failed ? (
        <ScrollBody>
          <LoadFailure retry={retry} />
        </ScrollBody>
      ) : (
        <PlaceholderRows />
      )}
    </Screen>
  );
}
