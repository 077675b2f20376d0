import type { PullReply, PushReply, SyncRow } from '@/contract/api';
import type { Book } from '@/db/book';

export type SyncActivity =
  | { step: 'receiving' | 'sending'; rows: number }
  /** A large apply, during which the database is busy. */
  | { step: 'applying'; share: number };

/** What the steps of one sync work with. Its reads and writes fail once the account changes. */
export interface SyncRun extends Pick<Book, 'read' | 'write'> {
  userId: string;
  now(): number;
  pull(since: number | null): Promise<PullReply>;
  push(rows: readonly SyncRow[]): Promise<PushReply>;
  report(activity: SyncActivity): void;
}
