import { API_LIMITS, jsonBytes, rowSchema, type RejectedRow, type SyncRow } from './api';
import { PROFILE_ID } from './record-types';

export type SizedRow = { row: SyncRow; bytes: number };

export const isProfileRow = ({ type, id }: SyncRow): boolean =>
  type === 'profile' && id === PROFILE_ID;

/** Amounts carry no currency, so all versions of an account's profile must have the same one. */
export function hasMixedCurrencies(profiles: readonly SyncRow['data'][]): boolean {
  const currencies = profiles.map(({ currency }) => currency);
  return new Set(currencies.filter((currency) => typeof currency === 'string')).size > 1;
}

function findRowError(value: unknown, depth: number): RejectedRow['error'] | undefined {
  // Parsing has already rounded a larger number, so it could not be returned as it was sent.
  if (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER) return 'invalid_row';
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > API_LIMITS.dataDepth) return 'row_too_deep';
  for (const child of Object.values(value)) {
    const error = findRowError(child, depth + 1);
    if (error) return error;
  }
  return undefined;
}

/** The limits come first, because zod would list every issue in a huge row before refusing it. */
function checkRow(candidate: object): SizedRow | RejectedRow['error'] {
  const error = findRowError(candidate, 0);
  if (error) return error;
  const bytes = jsonBytes(candidate);
  if (bytes > API_LIMITS.rowBytes) return 'row_too_large';
  const row = rowSchema.safeParse(candidate).data;
  return row ? { row, bytes } : 'invalid_row';
}

const toStringOrNull = (value: unknown): string | null =>
  typeof value === 'string' ? value : null;

/** Splits a push into the rows that can be stored and the names of those that cannot. */
export function checkRows(candidates: readonly unknown[]): {
  accepted: SizedRow[];
  rejected: RejectedRow[];
} {
  const accepted: SizedRow[] = [];
  const rejected: RejectedRow[] = [];
  for (const candidate of candidates) {
    const fields: Record<string, unknown> = Object(candidate);
    const result = checkRow(fields);
    if (typeof result === 'string') {
      rejected.push({
        type: toStringOrNull(fields.type),
        id: toStringOrNull(fields.id),
        error: result,
      });
    } else {
      accepted.push(result);
    }
  }
  return { accepted, rejected };
}
