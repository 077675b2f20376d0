import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestion } from '@/components/ui/question';
import type { Conflict, Rebased } from '@/db/rebase';
import { customerNamesIn } from '@/db/repos/replaced-edits';
import type { Db } from '@/db/sql';
import type { Tx } from '@/db/transaction';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';

import { differencesIn } from './differences';

interface CarefulSave<Entry> {
  /** Resolves to false when the owner chooses to go on editing. */
  save(editedEntry: Entry): Promise<void | false>;
  dialog: ReactNode;
}

/** Saves a form, asking first if another phone has changed the same thing since it was opened. */
export function useCarefulSave<Entry>(
  rebase: (db: Db, editedEntry: Entry) => Promise<Rebased<Entry>>,
  write: (tx: Tx, entry: Entry) => Promise<void>,
): CarefulSave<Entry> {
  const { t } = useTranslation();
  const { book } = useServices();
  const { format } = useShop();
  const { ask, dialog } = useQuestion();

  async function describeConflicts(db: Db, conflicts: readonly Conflict[]): Promise<string> {
    const lines: string[] = [];
    for (const conflict of conflicts) {
      const { type, ours, current } = conflict;
      const storedNames = await customerNamesIn(db, [ours, current]);
      const customerNames = { ...conflict.customerNames, ...storedNames };
      const differences = differencesIn({ ...conflict, customerNames }, { t, format });
      const prefix = type === 'orderLine' && 'name' in ours ? `${ours.name}, ` : '';
      lines.push(
        ...differences.map((difference) => prefix + t('sync.clash', { replace: difference })),
      );
    }
    return lines.join('\n');
  }

  /** Writes and returns null, or returns a description of conflicts other than `acceptedText`. */
  function trySave(editedEntry: Entry, acceptedText: string): Promise<string | null> {
    return book.write(async (tx) => {
      const { entry, conflicts } = await rebase(tx.db, editedEntry);
      const conflictText = await describeConflicts(tx.db, conflicts);
      if (conflictText && conflictText !== acceptedText) return conflictText;
      await write(tx, entry);
      return null;
    });
  }

  async function save(editedEntry: Entry): Promise<void | false> {
    const title = t('sync.clashTitle');
    const answers = { yes: t('sync.saveMine'), no: t('common.keepEditing') };
    let conflictText = await trySave(editedEntry, '');
    // Another pull can arrive while the dialog is open.
    while (conflictText) {
      const body = `${t('sync.clashBody')}\n\n${conflictText}`;
      if (!(await ask({ title, body, ...answers }))) return false;
      conflictText = await trySave(editedEntry, conflictText);
    }
  }

  return { save, dialog };
}
