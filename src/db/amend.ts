import { Refusal } from '@/contract/problems';
import type { RecordType } from '@/contract/record-types';
import type { Unstamped } from '@/contract/records';

import { recordById } from './record-tables';
import type { Tx } from './transaction';

export const UNDELETED = { deleted: false, knownPayments: [], knownEdits: {} };
export const UNCANCELLED = { cancelledAt: null, keptOnCancelling: 0 };

/** Refuses the write when the record that it is about has been deleted. */
export function stillThere<T>(record: T | null | undefined): T {
  if (!record) throw new Refusal('recordGone');
  return record;
}

/** Changes only the given fields, on the record as it is now. */
export async function amend<T extends RecordType>(
  tx: Tx,
  type: T,
  id: string,
  changes: Partial<Unstamped<T>>,
): Promise<void> {
  const current = stillThere(await recordById(tx.db, type, id));
  await tx.save(type, [{ ...current, ...changes }]);
}
