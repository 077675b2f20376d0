import { create } from 'zustand';

export interface Notice {
  message: string;
  isProblem?: boolean;
  undo?: () => void;
}

/** `clearance` is the height of a footer that a notice must not cover. */
export const useNotice = create<{ notice: Notice | null; clearance: number }>(() => ({
  notice: null,
  clearance: 0,
}));

export function showNotice(notice: Notice | null): void {
  useNotice.setState({ notice });
}
