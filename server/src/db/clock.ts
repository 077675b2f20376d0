import { type SQL, sql } from 'drizzle-orm';

// Every time comes from the database's clock, so that all copies of the server agree.

export const now = sql`now()`;

export const nowInMicroseconds =
  sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`.mapWith(Number);

export const minutesFromNow = (minutes: number): SQL =>
  sql`now() + make_interval(mins => ${minutes})`;
