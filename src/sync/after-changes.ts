import { RECORD_TYPES } from '@/contract/record-types';
import type { Book } from '@/db/book';
import { readSyncState } from '@/db/repos/sync-state';

// Long enough for a few taps in a row to travel together.
const PAUSE_MS = 3000;

/** Calls `sync` a few seconds after a change, unless the change was only a pull arriving. */
export function syncAfterChanges(book: Book, sync: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  book.onChange((topics) => {
    if (!RECORD_TYPES.some((type) => topics.has(type))) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      book.read(readSyncState).then(({ hasWaiting, setAsideCount }) => {
        if (hasWaiting || setAsideCount > 0) sync();
      }, console.warn);
    }, PAUSE_MS);
  });
}
