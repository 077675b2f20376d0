import type { RecordType } from '@/contract/record-types';
import { RECORD_SHAPES, type RecordData, type Stored } from '@/contract/records';
import { disagree } from '@/lib/conflicts';

import { stillThere } from './amend';
import { recordById } from './record-tables';
import type { Db } from './sql';

// A pull can change a record while its form is open. Saving then writes only what the owner
// changed in the form, on top of the record as it is now.

/** The form and a pull changed the same fields. The two versions differ in those fields only. */
export interface Conflict {
  type: RecordType;
  ours: Stored<RecordType>;
  current: Stored<RecordType>;
  /** By id, for a `customerId` that has no stored customer yet. */
  customerNames?: Record<string, string>;
}

export interface Rebased<Entry> {
  entry: Entry;
  conflicts: Conflict[];
}

/** A form's initial values. A record field added to `Entry` does not compile without its own. */
type Baseline<T extends RecordType, Entry> = { id: string; deleted?: boolean } & Pick<
  RecordData<T>,
  keyof Entry & keyof RecordData<T>
>;

type Fields = Record<string, unknown>;

/** A three-way merge of every field of `RECORD_SHAPES[type]` that `edited` has. */
export function rebaseFields<T extends RecordType, Entry extends Partial<RecordData<T>>>(
  type: T,
  opened: NoInfer<Baseline<T, Entry>>,
  edited: Entry,
  stored: Stored<T>,
): Rebased<Entry> {
  // Only a deletion made after the form opened is a conflict.
  const current = { ...stored, deleted: stored.deleted && !opened.deleted };
  const remoteChanges: Fields = {};
  const conflictingValues: Fields = {};
  for (const [field, editedValue] of Object.entries(edited)) {
    const [openedValue, currentValue] = [opened, current].map(
      (record) => (record as Fields)[field],
    );
    if (!(field in RECORD_SHAPES[type].shape) || currentValue === openedValue) continue;
    if (editedValue === openedValue) remoteChanges[field] = currentValue;
    else conflictingValues[field] = editedValue;
  }
  const ours = { ...current, ...conflictingValues, deleted: false };
  return {
    entry: { ...edited, ...remoteChanges },
    conflicts: disagree(type, ours, current) ? [{ type, ours, current }] : [],
  };
}

/** `opened` is the record that the form started from. A form for a new record has none. */
export async function rebaseEdit<T extends RecordType, Entry extends Partial<RecordData<T>>>(
  db: Db,
  type: T,
  opened: NoInfer<Baseline<T, Entry>> | undefined,
  edited: Entry,
): Promise<Rebased<Entry>> {
  if (!opened) return { entry: edited, conflicts: [] };
  return rebaseFields(type, opened, edited, stillThere(await recordById(db, type, opened.id)));
}
