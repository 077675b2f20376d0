import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/contract/device';

import { atomically } from './atomically';
import { migrate } from './migrations';
import { BATCH_SIZE, type Db } from './sql';
import { applyChange, type Author, type Topic, type Tx } from './transaction';

type ChangeListener = (topics: ReadonlySet<Topic>) => void;

/**
 * A shop's database. Reads and writes take turns, so each sees whole writes only. Inside either,
 * use the handle that it gives you: calling the book again would wait for ever.
 */
export interface Book {
  read<T>(query: (db: Db) => Promise<T>): Promise<T>;
  /** All or nothing. Listeners hear what changed once it is on disk. */
  write<T>(change: (tx: Tx) => Promise<T>): Promise<T>;
  onChange(listener: ChangeListener): () => void;
}

/** Takes a write back, as a new write that is checked like any other. */
export type Reversal = (tx: Tx) => Promise<unknown>;

const PRAGMAS = [
  'journal_mode = wal',
  // A saved order must survive the battery dying.
  'synchronous = full',
  'temp_store = memory',
  // A limit in KiB. With less, a large import keeps evicting the index pages that it writes to.
  'cache_size = -64000',
  // Shrinks the WAL file to this many bytes whenever SQLite resets it.
  'journal_size_limit = 4194304',
];

/**
 * A bulk write leaves a full page cache, and a WAL file as large as its data. Phones kill the app
 * without closing the database, so SQLite would read that whole file again at each start.
 */
async function releaseWalAndCache(connection: SqlConnection): Promise<void> {
  await connection.query('pragma wal_checkpoint(truncate)');
  await connection.query('pragma shrink_memory');
}

export async function openBook(connection: SqlConnection, author: Author): Promise<Book> {
  for (const pragma of PRAGMAS) await connection.query(`pragma ${pragma}`);
  await migrate(connection);

  const db = drizzle(async (text, params, method) => {
    const rows = await connection.query(text, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const listeners = new Set<ChangeListener>();

  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  return {
    read: (query) => inTurn(() => query(db)),
    async write(change) {
      const { result, topics } = await inTurn(async () => {
        const outcome = await atomically(connection, () => applyChange(db, author, change));
        if (outcome.storedRecordCount >= BATCH_SIZE) {
          // The transaction is already committed, so a failure here must not fail the write.
          await releaseWalAndCache(connection).catch(console.warn);
        }
        return outcome;
      });
      if (topics.size) listeners.forEach((listener) => listener(topics));
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
