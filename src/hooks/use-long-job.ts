import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import type { OnProgress } from '@/lib/progress';

export interface JobProgress {
  title: string;
  /** From 0 to 1. */
  share: number;
}

interface LongJob {
  /** Null while there is nothing to show. */
  progress: JobProgress | null;
  /** Resolves to undefined, having done nothing, while another job runs. */
  run<T>(title: string, work: (onProgress: OnProgress) => Promise<T>): Promise<T | undefined>;
}

// A job quicker than this ends without the screen flashing.
const SHOWN_AFTER_MS = 80;
const stay = (): void => undefined;

/** Runs one job at a time for `BehindProgress`, and keeps the owner on the screen until it ends. */
export function useLongJob(): LongJob {
  const [shownTitle, setShownTitle] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const running = useRef(false);
  usePreventRemove(shownTitle !== null, stay);

  return {
    progress: shownTitle === null ? null : { title: shownTitle, share: percent / 100 },
    async run(title, work) {
      if (running.current) return undefined;
      running.current = true;
      setPercent(0);
      const showing = setTimeout(() => setShownTitle(title), SHOWN_AFTER_MS);
      return work((share) => setPercent(Math.floor(share * 100))).finally(() => {
        clearTimeout(showing);
        running.current = false;
        setShownTitle(null);
      });
    },
  };
}
