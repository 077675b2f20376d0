import type { SqlConnection } from '@/contract/device';

export async function atomically<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.query('begin immediate');
  try {
    const result = await work();
    await connection.query('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  }
}
