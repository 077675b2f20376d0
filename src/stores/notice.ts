import { create } from 'zustand';

export interface Notice {
  message: string;
  isProblem?: boolean;
  undo?: () => void;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(notice: Notice | null): void {
  useNotice.setState({ notice });
}
