import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestion } from '@/components/ui/question';
import type { Rebased } from '@/db/rebase';
import { customerNamesIn } from '@/db/repos/replaced-edits';
import type { Db } from '@/db/sql';
import type { Tx } from '@/db/transaction';
import { useServices } from '@/hooks/use-services';
import { useShop } from '@/hooks/use-shop';

import { differencesIn } from './differences';

interface CarefulSave<Entry> {
  /** Resolves to false when the owner chooses to go on editing. */
  save(typed: Entry): Promise<void | false>;
  dialog: ReactNode;
}

/** Saves a form, asking first if another phone has changed the same thing since it was opened. */
export function useCarefulSave<Entry>(
  rebase: (db: Db, typed: Entry) => Promise<Rebased<Entry>>,
  write: (tx: Tx, entry: Entry) => Promise<void>,
): CarefulSave<Entry> {
  const { t } = useTranslation();
  const { book } = useServices();
  const { format } = useShop();
  const { ask, dialog } = useQuestion();

  /** Writes, or else gives the clashes in words. `accepted` are those the owner has already read. */
  async function attempt(tx: Tx, typed: Entry, accepted: string): Promise<string> {
    const { entry, clashes } = await rebase(tx.db, typed);
    const lines: string[] = [];
    for (const clash of clashes) {
      const customerNames = await customerNamesIn(tx.db, [clash.ours, clash.current]);
      const differences = differencesIn({ ...clash, customerNames }, { t, format });
      const line = clash.type === 'orderLine' && 'name' in clash.ours ? `${clash.ours.name}, ` : '';
      lines.push(...differences.map((each) => line + t('sync.clash', { replace: each })));
    }
    const told = lines.join('\n');
    if (told && told !== accepted) return told;
    await write(tx, entry);
    return '';
  }

  async function save(typed: Entry): Promise<void | false> {
    const title = t('sync.clashTitle');
    const answers = { yes: t('sync.saveMine'), no: t('common.keepEditing') };
    const tryWith = (accepted: string) => book.write((tx) => attempt(tx, typed, accepted));
    for (let told = await tryWith(''); told; told = await tryWith(told)) {
      const body = `${t('sync.clashBody')}\n\n${told}`;
      if (!(await ask({ title, body, ...answers }))) return false;
    }
  }

  return { save, dialog };
}
