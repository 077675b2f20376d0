import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/contract/device';

const FILE_NAME = 'kadebook.db';
const KEPT_STATEMENTS = 200;

/** Statements stay prepared, because each call to SQLite is a trip to another thread. */
export async function openPhoneDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE_NAME);
  const prepared = new Map<string, SQLiteStatement>();

  async function forget(sql: string): Promise<void> {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalising repeats the error of the statement's last run, which was already reported.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(sql: string): Promise<SQLiteStatement> {
    const [oldest] = prepared.keys();
    if (oldest && prepared.size >= KEPT_STATEMENTS) await forget(oldest);
    const statement = await database.prepareAsync(sql);
    prepared.set(sql, statement);
    return statement;
  }

  return {
    async query(sql, params = []) {
      const statement = prepared.get(sql) ?? (await prepare(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await forget(sql);
        throw error;
      }
    },
  };
}
