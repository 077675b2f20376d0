import { and, eq, sql } from 'drizzle-orm';

import { minutesFromNow } from '../db/clock';
import type { Connection, Database } from '../db/database';
import { attempts } from '../db/schema';
import { Refusal } from '../refusal';
import { fingerprint } from './secrets';

/** All but `address` are counted for each email, whether or not it has an account. */
const ATTEMPT_LIMITS = {
  password: { max: 10, minutes: 15 },
  resetCode: { max: 10, minutes: 60 },
  resetMail: { max: 5, minutes: 60 },
  refresh: { max: 300, minutes: 60 },
  // A mobile carrier puts thousands of phones behind one address.
  address: { max: 1000, minutes: 15 },
} as const;

type AttemptKind = keyof typeof ATTEMPT_LIMITS;

/** Call it before checking a guess, so that guesses sent together cannot outrun the count. */
export async function spendAttempt(
  database: Database,
  kind: AttemptKind,
  subject: string,
): Promise<void> {
  const { max, minutes } = ATTEMPT_LIMITS[kind];
  const expiresAt = minutesFromNow(minutes);
  const isCurrent = sql`${attempts.expiresAt} > now()`;
  const [spent] = await database.run((db) =>
    db
      .insert(attempts)
      .values({ subjectHash: fingerprint(subject), kind, count: 1, expiresAt })
      .onConflictDoUpdate({
        target: [attempts.subjectHash, attempts.kind],
        set: {
          count: sql`case when ${isCurrent} then ${attempts.count} + 1 else 1 end`,
          expiresAt: sql`case when ${isCurrent} then ${attempts.expiresAt} else ${expiresAt} end`,
        },
      })
      .returning({
        count: attempts.count,
        secondsLeft: sql`ceil(extract(epoch from ${attempts.expiresAt} - now()))`.mapWith(Number),
      }),
  );
  if (!spent || spent.count > max) throw new Refusal('too_many_requests', spent?.secondsLeft);
}

/** Forgets one kind of attempt, or without `kind` all of them. */
export async function forgetAttempts(
  db: Connection,
  subject: string,
  kind?: AttemptKind,
): Promise<void> {
  await db
    .delete(attempts)
    .where(and(eq(attempts.subjectHash, fingerprint(subject)), kind && eq(attempts.kind, kind)));
}
