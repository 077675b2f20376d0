import type { RowVersion } from '@/contract/api';
import type { RecordType } from '@/contract/record-types';
import { RECORD_SHAPES, type RecordData, type Stamp, type Stored } from '@/contract/records';

/** Set by the app, never chosen by the owner. */
const BOOKKEEPING = [
  'createdAt',
  'itemId',
  'keptOnCancelling',
  'knownEdits',
  'knownPayments',
  'number',
  'orderId',
  'position',
  'statusChangedAt',
] as const;

export type OwnersField<T extends RecordType> = Exclude<
  keyof RecordData<T> & string,
  (typeof BOOKKEEPING)[number]
>;

/** Whether `later` was made by someone who had `earlier` in front of them. */
export function hasSeen(later: Stamp, earlier: RowVersion, thisPhone: string): boolean {
  const seenUpTo = later.seen[earlier.deviceId] ?? -1;
  // A stamp of ours beyond our own last edit is from a version that this phone has since given up.
  if (earlier.deviceId === thisPhone) return seenUpTo === earlier.updatedAt;
  return seenUpTo >= earlier.updatedAt;
}

export function listOwnerFields<T extends RecordType>(type: T): OwnersField<T>[] {
  return Object.keys(RECORD_SHAPES[type].shape).filter(
    (field) => !BOOKKEEPING.some((internalField) => internalField === field),
  ) as OwnersField<T>[];
}

export function differingFields<T extends RecordType>(
  type: T,
  a: RecordData<T>,
  b: RecordData<T>,
): OwnersField<T>[] {
  // The owner chooses whether to cancel, not the moment.
  const serializeField = (record: RecordData<T>, field: OwnersField<T>): string =>
    JSON.stringify(field === 'cancelledAt' ? record[field] !== null : record[field]);
  return listOwnerFields(type).filter(
    (field) => serializeField(a, field) !== serializeField(b, field),
  );
}

/** Two phones that both delivered an order, or both deleted it, have nothing to settle. */
export function disagree<T extends RecordType>(type: T, a: Stored<T>, b: Stored<T>): boolean {
  if (a.deleted || b.deleted) return a.deleted !== b.deleted;
  return differingFields(type, a, b).length > 0;
}
