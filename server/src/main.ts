import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { readConfig } from './config';
import { openDatabase } from './db/open';
import { createSmtpMailer } from './mailer';

/** Longer than any phone waits for a reply. */
const SHUTDOWN_DEADLINE_MS = 20_000;

async function main(): Promise<void> {
  const { databaseUrl, poolSize, smtp, host, port, ...options } = readConfig(process.env);
  const mailer = smtp && createSmtpMailer(smtp);
  const database = await openDatabase(databaseUrl, poolSize);
  const app = await buildApp({ ...options, database, mailer });

  closeWithGrace({ delay: SHUTDOWN_DEADLINE_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'stopping');
    else app.log.info({ signal }, 'stopping');
    await app.close();
  });
  await app.listen({ host, port });
  if (!mailer) app.log.warn('SMTP_URL is not set, so only the admin command gives reset codes');
}

main().catch((error: Error) => {
  console.error(`The Kadebook server did not start. ${error.message}`);
  process.exit(1);
});
