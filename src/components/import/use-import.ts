import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/contract/problems';
import { useLongJob, type JobProgress } from '@/hooks/use-long-job';
import { useServices } from '@/hooks/use-services';
import { useProblemText, useShop } from '@/hooks/use-shop';
import { stageOf, type OnProgress } from '@/lib/progress';
import { currentEntitlement } from '@/stores/entitlement';
import { openTables } from '@/transfer/import/files/open-file';
import { IMPORT_LIMITS, SheetProblem } from '@/transfer/import/files/sheet';
import { previewImport, type ImportChoices, type ImportPreview } from '@/transfer/import/preview';
import { writeImport, type ImportOutcome } from '@/transfer/import/write';

interface ImportState {
  preview?: ImportPreview;
  outcome?: ImportOutcome;
  problem?: string;
}

export interface ImportActions {
  chooseFile(): void;
  /** Reads one more file together with those that are open. */
  addFile(): void;
  revise(changes: Partial<ImportChoices>): void;
  write(withOrders: boolean): void;
}

const OPENING_SHARE = 0.4;

export function useImport(): ImportState & {
  progress: JobProgress | null;
  actions: ImportActions;
} {
  const { t } = useTranslation();
  const { book, device } = useServices();
  const { format, today } = useShop();
  const explain = useProblemText();
  const { progress, run } = useLongJob();
  const [state, setState] = useState<ImportState>({});
  const { preview } = state;
  // The system's picker throws when it is opened twice.
  const choosing = useRef(false);

  const wording = {
    walkIn: t('importing.walkIn'),
    wholeOrder: t('importing.wholeOrder'),
    oldNumber: t('importing.oldNumber'),
    tax: t('importFields.tax'),
  };

  async function show(choices: ImportChoices, onProgress: OnProgress): Promise<void> {
    const setting = { currency: format.currency, today, wording };
    setState({ preview: await book.read((db) => previewImport(db, choices, setting, onProgress)) });
  }

  function reportUnread(error: unknown): void {
    if (error instanceof SheetProblem) {
      const replace = { ...IMPORT_LIMITS, line: error.line };
      return setState({ preview, problem: t(`importing.${error.code}`, { replace }) });
    }
    console.warn(error);
    setState({ preview, problem: t('restore.unreadable') });
  }

  async function pickAndShow({ tables: open, answers }: ImportChoices): Promise<void> {
    const file = await device.pickFile();
    if (!file) return;
    await run(t('importing.reading'), async (onProgress) => {
      const tables = await openTables(file, open, stageOf(onProgress, 0, OPENING_SHARE));
      await show({ tables, answers }, stageOf(onProgress, OPENING_SHARE, 1));
    });
  }

  function pick(beside: ImportChoices = { tables: [], answers: {} }): void {
    if (choosing.current) return;
    choosing.current = true;
    void pickAndShow(beside)
      .catch(reportUnread)
      .finally(() => (choosing.current = false));
  }

  async function write(withOrders: boolean): Promise<void> {
    if (!preview) return;
    const scope = { withOrders, proUnlocked: currentEntitlement().proUnlocked };
    const outcome = await run(t('importing.working'), (onProgress) =>
      book.write((tx) => writeImport(tx, preview, scope, onProgress)),
    );
    if (!outcome) return;
    device.haptics.success();
    setState({ preview, outcome });
  }

  const actions: ImportActions = {
    chooseFile: () => pick(),
    addFile: () => pick(preview),
    revise(changes) {
      if (!preview) return;
      const choices = { ...preview, ...changes };
      void run(t('importing.reading'), (onProgress) => show(choices, onProgress)).catch(
        reportUnread,
      );
    },
    write: (withOrders) =>
      void write(withOrders).catch((error: unknown) =>
        setState({ preview, problem: explain(problemOf(error).code) }),
      ),
  };
  return { ...state, progress, actions };
}
