import { sql } from 'drizzle-orm';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createScratchDatabase, nameScratchDatabase } from './support/database';
import { startDatabaseLine } from './support/network';
import { ROOT, runNode } from './support/release';
import { administer } from '../../dev/server/databases';
import { connectDatabase, DatabaseUnavailable } from '../../server/src/db/database';
import journal from '../../server/src/db/migrations/meta/_journal.json';
import { openDatabase } from '../../server/src/db/open';

let database;
afterEach(async () => {
  await database?.drop();
  database = undefined;
});

test('servers that start together on an empty database migrate it once', async () => {
  database = await createScratchDatabase();
  const servers = await Promise.all(Array.from({ length: 6 }, () => openDatabase(database.url)));
  await Promise.all(servers.map((server) => server.close()));
  const applied = await database.query('select from drizzle.__drizzle_migrations');
  expect(applied).toHaveLength(journal.entries.length);
});

test('the migrations match the schema', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'kadebook-migrations-'));
  const source = path.join(ROOT, 'server/src/db');
  await cp(path.join(source, 'migrations'), path.join(folder, 'out'), { recursive: true });
  const kit = path.join(ROOT, 'node_modules/.bin/drizzle-kit');
  const options = ['--dialect=postgresql', `--schema=${source}/schema.ts`, '--out=out'];
  const generate = runNode(folder, [kit, 'generate', ...options], {});
  await generate.exitCode;
  await rm(folder, { recursive: true });
  expect(generate.output()).toContain('No schema changes');
});

test('a database that cannot hold Sinhala is refused', async () => {
  database = nameScratchDatabase();
  await administer(
    sql`create database ${sql.identifier(database.name)} template template0 encoding 'LATIN1' locale 'C'`,
  );
  await expect(openDatabase(database.url)).rejects.toThrow(
    "The database's encoding is LATIN1, not UTF8",
  );
});

test('a connection that goes silent is given up and replaced', async () => {
  database = await createScratchDatabase();
  const line = await startDatabaseLine(database.url);
  const onlyConnection = connectDatabase(line.url, 1);
  const ask = (deadlineMs) =>
    onlyConnection.transaction((tx) => tx.execute('select 1 as one'), deadlineMs);
  await ask();

  line.silence();
  await expect(ask(50)).rejects.toThrow(DatabaseUnavailable);
  expect((await ask()).rows).toEqual([{ one: 1 }]);
  await onlyConnection.close();
});
