import type { RecordType } from '@/contract/record-types';
import { RECORD_SHAPES, type RecordData, type Stamp, type Stored } from '@/contract/records';

/** An edit always outranks the version that it was made on, even if the clock has gone back. */
export function nextStamp(previous: Stamp | undefined, deviceId: string, time: number): Stamp {
  const updatedAt = Math.max(time, (previous?.updatedAt ?? 0) + 1);
  return { updatedAt, deviceId, seen: { ...previous?.seen, [deviceId]: updatedAt } };
}

/** A record's own fields, without its id, its stamp or anything local. */
export function dataOf<T extends RecordType>(type: T, record: RecordData<T>): RecordData<T> {
  const keys = Object.keys(RECORD_SHAPES[type].shape) as (keyof RecordData<T>)[];
  return Object.fromEntries(keys.map((key) => [key, record[key]])) as RecordData<T>;
}

export function sameContent<T extends RecordType>(type: T, a: Stored<T>, b: Stored<T>): boolean {
  return (
    a.deleted === b.deleted && JSON.stringify(dataOf(type, a)) === JSON.stringify(dataOf(type, b))
  );
}
