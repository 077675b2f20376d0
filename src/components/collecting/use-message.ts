import { useTranslation } from 'react-i18next';

import type { Language } from '@/contract/records';
import { stillThere } from '@/db/amend';
import type { Db } from '@/db/sql';
import { handOver } from '@/documents/hand-over';
import type { ChatMessage } from '@/documents/messages';
import { useErrand } from '@/hooks/use-errand';
import { useServices } from '@/hooks/use-services';
import { showNotice } from '@/stores/notice';
import { usePreferences } from '@/stores/preferences';

/** An `onPress` that reads its records at the tap, so that a payment saved a moment ago counts. */
export function useMessage<Records>(
  read: (db: Db) => Promise<Records | null>,
  compose: (records: Records, appLanguage: Language) => ChatMessage,
): () => void {
  const { t } = useTranslation();
  const { book, device } = useServices();
  const appLanguage = usePreferences((state) => state.language);

  function report(error: unknown): void {
    console.warn(error);
    showNotice({ message: t('collecting.messageFailed'), isProblem: true });
  }

  return useErrand(async () => {
    const message = compose(stillThere(await book.read(read)), appLanguage);
    await handOver(device, message).catch(report);
  }).onPress;
}
