import { ROW_FORMAT, rowSchema, type SyncRow } from '@/contract/api';
import { LIMITS } from '@/contract/limits';
import { PROFILE_ID, RECORD_TYPES, type RecordType } from '@/contract/record-types';
import { RECORD_SHAPES, type Stored } from '@/contract/records';

import { ISO_CURRENCIES } from './currency';
import { lineAmount } from './totals';
import { dataOf } from './versions';

/** A record beside its type, so that checking one narrows the other. */
export type TypedRecord = { [T in RecordType]: { type: T; record: Stored<T> } }[RecordType];

export interface RowFault {
  reason: 'newerFormat' | 'unknownType' | 'badEnvelope' | 'badData';
  /** The dotted path of the first field at fault. */
  field?: string;
}

/** A stored record as it travels, to the server or in a backup. */
export function toRow<T extends RecordType>(type: T, record: Stored<T>): SyncRow {
  const { id, updatedAt, deviceId, seen, deleted } = record;
  const data = dataOf(type, record);
  return { type, id, format: ROW_FORMAT, updatedAt, deviceId, seen, deleted, data };
}

/** What a record's shape allows, but no phone writes and the screens could not show. */
function impossibleField({ type, record }: TypedRecord): string | undefined {
  if (type === 'orderLine' && lineAmount(record) > LIMITS.amount) return 'unitPrice';
  if (type !== 'profile') return undefined;
  if (record.id !== PROFILE_ID) return 'id';
  return ISO_CURRENCIES.some(({ code }) => code === record.currency) ? undefined : 'currency';
}

/** The record that a row holds, with its stamp, or why it cannot be read. */
export function fromRow(candidate: unknown): TypedRecord | RowFault {
  // Asked first, because a later format may have another envelope too.
  const claims: { format?: unknown; type?: unknown } = Object(candidate);
  if (typeof claims.format === 'number' && claims.format > ROW_FORMAT) {
    return { reason: 'newerFormat' };
  }
  if (typeof claims.type === 'string' && !RECORD_TYPES.some((type) => type === claims.type)) {
    return { reason: 'unknownType' };
  }

  const row = rowSchema.safeParse(candidate);
  if (!row.success) return { reason: 'badEnvelope', field: row.error.issues[0]?.path.join('.') };
  const { type, id, deleted, updatedAt, deviceId, seen, data } = row.data;
  const fields = RECORD_SHAPES[type].safeParse(data);
  if (!fields.success) return { reason: 'badData', field: fields.error.issues[0]?.path.join('.') };

  const record = Object.assign(fields.data, { id, deleted, updatedAt, deviceId, seen });
  const typed = { type, record } as TypedRecord;
  const field = impossibleField(typed);
  return field ? { reason: 'badData', field } : typed;
}
