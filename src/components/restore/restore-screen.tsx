import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BlankState } from '@/components/ui/blank-state';
import { Button } from '@/components/ui/button';
import { BehindProgress } from '@/components/ui/progress-screen';
import { Footer, Header, Screen, ScrollBody } from '@/components/ui/screen';
import { useShop } from '@/hooks/use-shop';
import type { RestoreOutcome } from '@/transfer/restore';

import { BackupReview } from './backup-review';
import { useRestore } from './use-restore';

function Restored({ leftDeleted }: RestoreOutcome): ReactNode {
  const { t } = useTranslation();
  // The router refuses the Dashboard until the restored profile has been read back.
  const hasShop = useShop().profile !== null;
  const goHome = { label: t('shell.goHome'), onPress: () => router.dismissTo('/') };
  return (
    <ScrollBody>
      <BlankState
        glyph="checkmark-done"
        tone="green"
        title={t('restore.done')}
        body={t('restore.doneBody')}
        action={hasShop ? goHome : undefined}
      />
      {leftDeleted > 0 && (
        <Banner tone="amber" message={t('restore.leftDeleted', { left: leftDeleted })} />
      )}
    </ScrollBody>
  );
}

/** It stands outside the shop's screens, so it stays open as a restore ends onboarding. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { survey, outcome, problem, progress, chooseFile, restore } = useRestore();
  return (
    <BehindProgress progress={progress}>
      <Screen>
        <Header title={t('restore.title')} />
        {outcome ? (
          <Restored {...outcome} />
        ) : survey ? (
          <BackupReview
            key={survey.madeAt}
            survey={survey}
            problem={problem}
            onChooseAnother={chooseFile}
            onRestore={(returning) => restore(survey, returning)}
          />
        ) : (
          <>
            <ScrollBody>
              <BlankState
                glyph="archive-outline"
                title={t('restore.invite')}
                body={t('restore.inviteBody')}
              />
            </ScrollBody>
            <Footer>
              {problem !== undefined && (
                <Banner tone="red" message={`${problem} ${t('restore.nothingChanged')}`} />
              )}
              <Button label={t('restore.choose')} glyph="folder-open" onPress={chooseFile} />
            </Footer>
          </>
        )}
      </Screen>
    </BehindProgress>
  );
}
