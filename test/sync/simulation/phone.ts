import { openBook } from '@/db/book';
import { createCloud } from '@/sync/cloud';

import { eraseShop } from '../../../dev/shops/erase';
import { memoryConnection } from '../../support/sqlite';

export const TABLES = {
  profile: 'profiles',
  customer: 'customers',
  item: 'items',
  order: 'orders',
  orderStatus: 'order_statuses',
  orderLine: 'order_lines',
  payment: 'payments',
};

// Compiling SQL is a third of a run's time, so disks are used again with their statements.
const wipedDisks = [];

const never = () => new Promise(() => undefined);

/** The real book and engine on a disk and a keychain that outlive the app. */
export async function createPhone({ newId, backend, clock }) {
  const disk = wipedDisks.pop() ?? { ...(await memoryConnection()), statements: new Map() };
  const { database, statements } = disk;
  const keychain = new Map();

  function select(sql, params = [], read = (statement) => statement.getAsObject()) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    const statement = statements.get(sql);
    const rows = [];
    statement.bind(params);
    while (statement.step()) rows.push(read(statement));
    return rows;
  }

  const phone = {
    deviceId: newId(),
    skew: 0,
    /** The app is killed at this many more touches of the disk or the keychain. */
    fuse: Infinity,
    select,
    rewriteSql: (sql) => sql,
    clock,
    read: (query, ...args) => phone.book.read((db) => query(db, ...args)),
    now: () => clock.time + phone.skew,

    async wipe() {
      await phone.cloud.signOut();
      await phone.book.write((tx) => eraseShop(tx).then(() => tx.setLocal({ clockOffset: 0 })));
      phone.app.dead = true;
      wipedDisks.push(disk);
    },

    async launch() {
      const app = { dead: false, inTransaction: false };
      const mortal =
        (work) =>
        async (...args) => {
          if (!app.dead && phone.fuse-- <= 0) app.dead = true;
          return app.dead ? never() : work(...args);
        };
      const query = mortal((sql, params) => {
        if (/^(begin|commit|rollback)/.test(sql)) app.inTransaction = sql.startsWith('begin');
        return select(phone.rewriteSql(sql), params, (statement) => statement.get());
      });

      if (phone.app?.inTransaction) database.run('rollback');
      Object.assign(phone, { app, fuse: Infinity, undo: null, form: null });
      phone.book = await openBook({ query }, { deviceId: phone.deviceId, now: phone.now, newId });
      phone.cloud = createCloud({
        book: phone.book,
        backend,
        now: phone.now,
        secrets: {
          get: mortal((key) => keychain.get(key) ?? null),
          set: mortal((key, value) => keychain.set(key, value)),
          remove: mortal((key) => keychain.delete(key)),
        },
        onAccount: () => undefined,
        onActivity: () => undefined,
      });
    },
  };
  await phone.launch();
  return phone;
}
