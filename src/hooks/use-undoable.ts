import { problemOf } from '@/contract/problems';
import type { Reversal } from '@/db/book';
import type { Tx } from '@/db/transaction';
import { showNotice } from '@/stores/notice';

import { useServices } from './use-services';
import { useProblemText } from './use-shop';

export function useProblemNotice(): (error: unknown) => false {
  const explain = useProblemText();
  return (error) => {
    showNotice({ message: explain(problemOf(error).code), isProblem: true });
    return false;
  };
}

/** Shows a notice whose Undo writes `reversal`, and reports the error if that write fails. */
export function useUndoNotice(): (message: string, reversal: Reversal) => void {
  const { book } = useServices();
  const showProblem = useProblemNotice();
  return (message, reversal) =>
    showNotice({ message, undo: () => void book.write(reversal).catch(showProblem) });
}

type Undoable<Result> = (message: string, change: (tx: Tx) => Promise<Reversal>) => Promise<Result>;

/** Makes a change and offers Undo. A refusal is left to the caller, such as a form. */
export function useWriteWithUndo(): Undoable<true> {
  const { book } = useServices();
  const showUndoNotice = useUndoNotice();
  return async (message, change) => {
    showUndoNotice(message, await book.write(change));
    return true;
  };
}

/** Makes a change and offers Undo, or says why it was not made. Resolves to whether it was. */
export function useUndoable(): Undoable<boolean> {
  const writeWithUndo = useWriteWithUndo();
  const report = useProblemNotice();
  return (message, change) => writeWithUndo(message, change).catch(report);
}
