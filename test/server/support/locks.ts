import { setTimeout as sleep } from 'node:timers/promises';

import type { ScratchDatabase } from './database';

export async function until(condition: () => unknown): Promise<void> {
  for (let looks = 0; looks < 3000; looks += 1) {
    if (await condition()) return;
    await sleep(10);
  }
  throw new Error(`Never came true: ${condition}`);
}

/** Stops whatever writes to the table, until the function that this gives is called. */
export function holdWritesTo(
  database: ScratchDatabase,
  table: string,
): Promise<() => Promise<void>> {
  return new Promise((held, failed) => {
    const transaction = database.transaction(async (tx) => {
      await tx.execute(`lock table ${table} in share mode`);
      await new Promise<void>((finish) =>
        held(() => {
          finish();
          return transaction;
        }),
      );
    });
    transaction.catch(failed);
  });
}

/** A push then stops with its rows written and not yet committed. */
export const holdPushes = (database: ScratchDatabase) => holdWritesTo(database, 'stamp_ranges');

export const untilWaiting = (database: ScratchDatabase, count: number) =>
  until(async () => {
    const waiting = await database.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return waiting.length === count;
  });
