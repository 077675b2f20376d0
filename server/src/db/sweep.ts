import { lt } from 'drizzle-orm';

import { now } from './clock';
import { type Database, LONG_DEADLINE_MS } from './database';
import { attempts, resetCodes, tokens } from './schema';

/** Only frees space: whatever reads these tables checks the expiry itself. */
export async function sweepExpired(database: Database): Promise<void> {
  for (const table of [tokens, resetCodes, attempts]) {
    await database.run((db) => db.delete(table).where(lt(table.expiresAt, now)), LONG_DEADLINE_MS);
  }
}
