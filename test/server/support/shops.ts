import { randomUUID } from 'node:crypto';

import { type PulledRow, type PullPage, ROW_FORMAT, type SyncRow } from '@/contract/api';
import type { Backend } from '@/contract/backend';

import type { BackendControls } from '../../support/backend/memory-backend';

export const PASSWORD = 'kiribath and lunu miris';
export const PHONE_A = 'aaaaaaaa-0000-4000-8000-000000000000';
export const PHONE_B = 'bbbbbbbb-0000-4000-8000-000000000000';
export const DAY_MS = 86_400_000;

export const newEmail = () => `${randomUUID()}@example.test`;

export const makeRow = (fields: Partial<SyncRow> = {}): SyncRow => ({
  type: 'payment',
  id: randomUUID(),
  format: ROW_FORMAT,
  updatedAt: 1_800_000_000_000,
  deviceId: PHONE_A,
  seen: { [PHONE_A]: 1_800_000_000_000 },
  deleted: false,
  data: { amount: 150_000, method: 'cash' },
  ...fields,
});

export const makeRows = (count: number, fields: Partial<SyncRow> = {}) =>
  Array.from({ length: count }, () => makeRow(fields));

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();

export async function signUp(backend: Backend) {
  const email = newEmail();
  const credentials = { email, password: PASSWORD };
  return { email, credentials, ...(await backend.register(credentials)) };
}

export async function subscribe(backend: Backend & Pick<BackendControls, 'setPlan'>) {
  const shop = await signUp(backend);
  await backend.setPlan(shop.email, { cloudExpiresAt: Date.now() + DAY_MS });
  return shop;
}

export async function pullPage(
  backend: Backend,
  token: string,
  since: number | null = null,
): Promise<PullPage> {
  const reply = await backend.pull(token, since);
  if ('reset' in reply) throw new Error('The backend answered reset');
  return reply;
}

export async function pullAll(backend: Backend, token: string, since: number | null = null) {
  const pages = [await pullPage(backend, token, since)];
  while (pages.at(-1).hasMore) {
    pages.push(await pullPage(backend, token, pages.at(-1).lastPulledAt));
  }
  const rows: PulledRow[] = pages.flatMap((page) => page.rows);
  return { rows, pages, lastPulledAt: pages.at(-1).lastPulledAt };
}

/** "ok", or the code that the call failed with. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** Makes the calls all at once, and counts their outcomes. */
export async function tally(times: number, call: (index: number) => Promise<unknown>) {
  const calls = Array.from({ length: times }, (_, index) => outcomeOf(call(index)));
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
