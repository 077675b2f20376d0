import type { ResetConfirmation } from '@/contract/api';
import { and, eq, gt } from 'drizzle-orm';

import { minutesFromNow, now } from '../db/clock';
import type { Database } from '../db/database';
import { accounts, resetCodes, tokens } from '../db/schema';
import type { Mail } from '../mailer';
import { Refusal } from '../refusal';
import { findAccount, lockAccount } from './accounts';
import { hashSecret, matchesSecret, newResetCode } from './secrets';
import { forgetAttempts, spendAttempt } from './throttle';

export const RESET_CODE_MINUTES = 30;

/** Replaces any earlier code. Gives nothing if the email has no account. */
export async function issueResetCode(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const code = newResetCode();
  const [account, codeHash] = await Promise.all([findAccount(database, email), hashSecret(code)]);
  const fresh = { codeHash, expiresAt: minutesFromNow(RESET_CODE_MINUTES) };

  return database.transaction(async (tx) => {
    if (!account || !(await lockAccount(tx, account.id))) return undefined;
    await tx
      .insert(resetCodes)
      .values({ accountId: account.id, ...fresh })
      .onConflictDoUpdate({ target: resetCodes.accountId, set: fresh });
    return code;
  });
}

/** The server does not know an owner's language, so the mail speaks all three. */
export function resetCodeMail(to: string, code: string): Mail {
  const minutes = RESET_CODE_MINUTES;
  const paragraphs = [
    code,
    `Enter this code in Kadebook within ${minutes} minutes to choose a new password. If you did not ask for it, ignore this message.`,
    `නව මුරපදයක් තෝරා ගැනීමට මිනිත්තු ${minutes}ක් ඇතුළත මෙම කේතය Kadebook හි ඇතුළත් කරන්න. ඔබ මෙය ඉල්ලුවේ නැත්නම්, මෙම පණිවිඩය නොසලකා හරින්න.`,
    `புதிய கடவுச்சொல்லைத் தேர்வுசெய்ய ${minutes} நிமிடங்களுக்குள் இந்தக் குறியீட்டை Kadebook இல் உள்ளிடவும். நீங்கள் இதைக் கோரவில்லை என்றால், இந்தச் செய்தியைப் புறக்கணிக்கவும்.`,
  ];
  return { to, subject: 'Your Kadebook password reset code', text: paragraphs.join('\n\n') };
}

/** Uses up the code, sets the password and ends every sign-in. */
export async function resetPassword(
  database: Database,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  await spendAttempt(database, 'resetCode', email);
  const [issued] = await database.run((db) =>
    db
      .select({ accountId: resetCodes.accountId, codeHash: resetCodes.codeHash })
      .from(resetCodes)
      .innerJoin(accounts, eq(accounts.id, resetCodes.accountId))
      .where(and(eq(accounts.email, email), gt(resetCodes.expiresAt, now))),
  );
  const matches = await matchesSecret(code, issued?.codeHash);
  if (!issued || !matches) throw new Refusal('invalid_code');

  const { accountId, codeHash } = issued;
  const passwordHash = await hashSecret(password);
  await database.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const { rowCount } = await tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.accountId, accountId), eq(resetCodes.codeHash, codeHash)));
    // Another request may have used the code while it was being checked.
    if (!rowCount) throw new Refusal('invalid_code');
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    await tx.delete(tokens).where(eq(tokens.accountId, accountId));
    await forgetAttempts(tx, email);
  });
}
