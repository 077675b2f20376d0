import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { useDiscardQuestion } from '@/components/ui/question';
import { readPastedOrder } from '@/db/repos/pasted-order';
import { useErrand } from '@/hooks/use-errand';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';
import { fillDraft, type Filling } from '@/lib/message/fill-draft';
import type { OrderDraft } from '@/lib/order-draft';
import { showNotice } from '@/stores/notice';

import { PasteSummary } from './paste-summary';

/** The drafts are JSON, because the form changes its values in place. */
interface Paste {
  filling: Filling;
  before: string;
  after: string;
}

export function PasteMessage({ onNewLines }: { onNewLines(): void }): ReactNode {
  const { t } = useTranslation();
  const { book, device } = useServices();
  const { today, format } = useShop();
  const { getValues, setValue } = useFormContext<OrderDraft>();
  const { mayDiscard, dialog } = useDiscardQuestion();
  const [last, setLast] = useState<Paste | null>(null);
  const { currency } = format;

  function put(changes: Partial<OrderDraft>): void {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as keyof OrderDraft, value, { shouldDirty: true });
    }
    if (changes.lines) onNewLines();
  }

  const { onPress } = useErrand(async () => {
    const message = await device.readClipboard();
    if (!message.trim()) return showNotice({ message: t('paste.nothingCopied') });
    const pasted = await book.read((db) => readPastedOrder(db, message, { today, currency }));
    const before = JSON.stringify(getValues());
    const filling = fillDraft(getValues(), pasted, currency);
    if (Object.keys(filling.changes).length === 0) {
      return showNotice({ message: t('paste.alreadyPasted') });
    }
    Keyboard.dismiss();
    put(filling.changes);
    setLast({ filling, before, after: JSON.stringify(getValues()) });
  });

  async function undo({ before, after }: Paste): Promise<void> {
    if (JSON.stringify(getValues()) !== after && !(await mayDiscard())) return;
    put(JSON.parse(before));
    setLast(null);
  }

  return (
    <>
      <Button label={t('paste.action')} glyph="clipboard-outline" look="tinted" onPress={onPress} />
      {last && <PasteSummary filling={last.filling} onUndo={() => void undo(last)} />}
      {dialog}
    </>
  );
}
