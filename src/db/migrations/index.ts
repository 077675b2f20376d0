import type { SqlConnection } from '@/contract/device';

import { atomically } from '../atomically';
import { records } from './001-records';
import { customerDebts } from './002-customer-debts';

/** Append only: a phone's `user_version` says how many of these it has run. */
const MIGRATIONS: readonly string[][] = [records, customerDebts];

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
  const applied = Number((await connection.query('pragma user_version'))[0]?.[0]);
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError();
  if (applied === MIGRATIONS.length) return;

  await atomically(connection, async () => {
    for (const statement of MIGRATIONS.slice(applied).flat()) await connection.query(statement);
    await connection.query(`pragma user_version = ${MIGRATIONS.length}`);
  });
}
