import { parseArgs } from 'node:util';

import { startDevServer } from './server/start';
import { TEST_LOGINS, TEST_PASSWORD } from './server/test-logins';
import { readPort } from '../server/src/config';

async function main(): Promise<void> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const port = readPort(process.env);
  await startDevServer({ databaseName: 'kadebook_dev', port, lan });
  console.log(`Sync server: http://localhost:${port}${lan ? ', and on the local network' : ''}`);
  console.log(`Test logins: ${Object.keys(TEST_LOGINS).join(', ')} (password ${TEST_PASSWORD})`);
}

main().catch((error: Error) => {
  console.log(`The app runs without accounts and sync. ${error.message}`);
  // The app needs no server, so `npm run dev` has not failed.
  process.exit(0);
});
