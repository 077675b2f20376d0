import type { RowVersion } from '@/contract/api';
import type { RecordType } from '@/contract/record-types';

import { RECORD_TABLES } from '../record-tables';
import { selectMany } from '../selection';
import { isOneOf, type Db } from '../sql';
import { isQueued } from './queued-rows';

interface HeldVersion extends RowVersion {
  deleted: boolean;
  queued: 0 | 1;
}

/** Which version of each of these records the phone holds, without reading their contents. */
export async function heldVersions(
  db: Db,
  type: RecordType,
  records: readonly { id: string }[],
): Promise<Map<string, HeldVersion>> {
  const table = RECORD_TABLES[type];
  const { id, updatedAt, deviceId, deleted } = table;
  const queued = isQueued(type);
  const ids = records.map((record) => record.id);
  const held = await selectMany(db, {
    columns: { id, updatedAt, deviceId, deleted, queued },
    from: table,
    where: isOneOf(id, ids),
  });
  return new Map(held.map((version) => [version.id, version]));
}
