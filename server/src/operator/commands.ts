import { API_LIMITS } from '@/contract/api';

import type { Command } from './arguments';
import { changePlan, deleteAccount, findAccount, type StoredAccount } from '../accounts/accounts';
import { issueResetCode, RESET_CODE_MINUTES } from '../accounts/password-reset';
import type { Database } from '../db/database';

// Swedish writes a time as YYYY-MM-DD HH:MM:SS.
const inSriLanka = (time: Date): string =>
  `${time.toLocaleString('sv', { timeZone: 'Asia/Colombo' })} Sri Lanka time`;

function summarize(account: StoredAccount): string {
  const { cloudExpiresAt, lastStamp, storedBytes } = account;
  return [
    `Email:      ${account.email}`,
    `Id:         ${account.id}`,
    `Created:    ${inSriLanka(account.createdAt)}`,
    `Pro:        ${account.proUnlocked ? 'yes' : 'no'}`,
    `Cloud:      ${cloudExpiresAt ? `until ${inSriLanka(cloudExpiresAt)}` : 'no'}`,
    `Stored:     ${storedBytes.toLocaleString('en')} of ${API_LIMITS.accountBytes.toLocaleString('en')} bytes`,
    `Last push:  ${lastStamp ? inSriLanka(new Date(lastStamp / 1000)) : 'never'}`,
  ].join('\n');
}

/** Gives the text to print. */
export async function runCommand(database: Database, command: Command): Promise<string> {
  const { email } = command;
  function found<T>(result: T | undefined): T {
    if (result === undefined) throw new Error(`No account has the email ${email}`);
    return result;
  }

  switch (command.name) {
    case 'show':
      return summarize(found(await findAccount(database, email)));
    case 'change-plan':
      return summarize(found(await changePlan(database, email, command.plan)));
    case 'reset-code': {
      const code = found(await issueResetCode(database, email));
      return `${code} sets a new password once, within ${RESET_CODE_MINUTES} minutes.`;
    }
    case 'delete': {
      const account = found(await findAccount(database, email));
      await deleteAccount(database, account);
      return `Deleted ${email} (${account.id}) and all its rows.`;
    }
  }
}
