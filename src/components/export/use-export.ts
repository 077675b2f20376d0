import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markMilestone } from '@/db/repos/milestones';
import { useLongJob, type JobProgress } from '@/hooks/use-long-job';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import type { DayRange } from '@/lib/periods';
import { showNotice } from '@/stores/notice';
import { writeExport, type ExportChoice } from '@/transfer/export';

interface Exporting {
  progress: JobProgress | null;
  share(choice: ExportChoice): void;
  /** After a backup was shared. The system does not report cancelling, so only the owner knows. */
  confirmSaved?(): void;
}

export function useExport(range: DayRange): Exporting {
  const { t } = useTranslation();
  const { book, device } = useServices();
  const { currency } = useShop().format;
  const { progress, run } = useLongJob();
  const [offeredAt, setOfferedAt] = useState<number | null>(null);

  async function writeAndShare(choice: ExportChoice, now: number): Promise<void> {
    const file = await run(t('exporting.working'), (onProgress) =>
      book.read((db) =>
        writeExport(db, device.files, choice, { range, currency, now }, onProgress),
      ),
    );
    if (!file) return;
    await file.share();
    if (choice === 'zip' || choice === 'backup') setOfferedAt(now);
  }

  function noteSaved(madeAt: number): void {
    setOfferedAt(null);
    // The file has left already; at worst the prompt to back up comes early.
    book.write((tx) => markMilestone(tx, 'backedUp', madeAt)).catch(console.warn);
  }

  function report(error: unknown): void {
    console.warn(error);
    showNotice({ message: t('exporting.failed'), isProblem: true });
  }

  return {
    progress,
    share: (choice) => void writeAndShare(choice, Date.now()).catch(report),
    confirmSaved: offeredAt === null ? undefined : () => noteSaved(offeredAt),
  };
}
