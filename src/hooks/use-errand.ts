import { useRef, useState } from 'react';

import { useProblemNotice } from './use-undoable';

/** A button's props for slow work: one run at a time, and a failure is shown as a notice. */
export function useErrand(work: () => Promise<unknown>): { busy: boolean; onPress(): void } {
  const report = useProblemNotice();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  function setRunning(value: boolean): void {
    running.current = value;
    setBusy(value);
  }
  return {
    busy,
    onPress() {
      if (running.current) return;
      setRunning(true);
      void work()
        .catch(report)
        .finally(() => setRunning(false));
    },
  };
}
