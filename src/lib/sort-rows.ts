import { supersedes } from '@/contract/api';
import { RECORD_TYPES, type RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';

import { fromRow, type RowFault } from './envelope';

export type RecordGroup = { [T in RecordType]: { type: T; records: Stored<T>[] } }[RecordType];

export interface UnreadableRow extends RowFault {
  /** Its place in the batch. */
  index: number;
}

export interface SortedRows {
  /** Parents first, and no group is empty. */
  groups: RecordGroup[];
  unreadable: UnreadableRow[];
}

/** Reads a batch of rows into records by type. Of a repeated record, the latest version stays. */
export function sortRows(rows: readonly unknown[]): SortedRows {
  const latest = new Map<RecordType, Map<string, Stored<RecordType>>>();
  const unreadable: UnreadableRow[] = [];
  rows.forEach((row, index) => {
    const read = fromRow(row);
    if ('reason' in read) return void unreadable.push({ ...read, index });
    const ofType = latest.get(read.type) ?? new Map<string, Stored<RecordType>>();
    const rival = ofType.get(read.record.id);
    if (!rival || supersedes(read.record, rival)) ofType.set(read.record.id, read.record);
    latest.set(read.type, ofType);
  });

  const groups = RECORD_TYPES.flatMap((type) => {
    const ofType = latest.get(type);
    return ofType ? [{ type, records: [...ofType.values()] } as RecordGroup] : [];
  });
  return { groups, unreadable };
}
