import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold, so that the top of a screen need not wait for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
