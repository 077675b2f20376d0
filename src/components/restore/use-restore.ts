import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReturnableType } from '@/db/repos/bring-back';
import { useLongJob, type JobProgress } from '@/hooks/use-long-job';
import { useServices } from '@/hooks/use-services';
import { BACKUP_LIMIT_GB } from '@/transfer/backup-format';
import { surveyBackup, type BackupSurvey } from '@/transfer/backup-survey';
import { FileProblem } from '@/transfer/file-problem';
import { mergeBackup, type RestoreOutcome } from '@/transfer/restore';

interface RestoreState {
  /** Once a file has been read and found sound. */
  survey?: BackupSurvey;
  outcome?: RestoreOutcome;
  problem?: string;
}

interface Restoring extends RestoreState {
  progress: JobProgress | null;
  chooseFile(): void;
  restore(survey: BackupSurvey, returning: readonly ReturnableType[]): void;
}

export function useRestore(): Restoring {
  const { t } = useTranslation();
  const { book, device } = useServices();
  const { progress, run } = useLongJob();
  const [state, setState] = useState<RestoreState>({});
  // The system's picker throws when it is opened twice.
  const choosing = useRef(false);

  function explain(error: unknown, otherwise: string): string {
    if (error instanceof FileProblem) {
      return t(`restore.${error.code}`, { replace: { ...error.details, limit: BACKUP_LIMIT_GB } });
    }
    console.warn(error);
    return otherwise;
  }

  async function pickAndSurvey(): Promise<void> {
    const file = await device.pickFile();
    if (!file) return;
    const survey = await run(t('restore.reading'), (onProgress) =>
      book.read((db) => surveyBackup(db, file, onProgress)),
    );
    setState({ survey });
  }

  async function merge(survey: BackupSurvey, returning: readonly ReturnableType[]): Promise<void> {
    const outcome = await run(t('restore.working'), (onProgress) =>
      book.write((tx) => mergeBackup(tx, survey, returning, onProgress)),
    );
    if (!outcome) return;
    device.haptics.success();
    setState({ outcome });
  }

  return {
    ...state,
    progress,
    chooseFile() {
      if (choosing.current) return;
      choosing.current = true;
      void pickAndSurvey()
        .catch((error: unknown) => setState({ problem: explain(error, t('restore.unreadable')) }))
        .finally(() => (choosing.current = false));
    },
    restore: (survey, returning) =>
      void merge(survey, returning).catch((error: unknown) =>
        setState({ survey, problem: explain(error, t('problems.writeFailed')) }),
      ),
  };
}
