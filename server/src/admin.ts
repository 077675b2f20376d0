import { readDatabaseUrl } from './config';
import { openDatabase } from './db/open';
import { readCommand } from './operator/arguments';
import { runCommand } from './operator/commands';

async function main(): Promise<void> {
  const command = readCommand(process.argv.slice(2));
  const database = await openDatabase(readDatabaseUrl(process.env));
  try {
    console.log(await runCommand(database, command));
  } finally {
    await database.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
