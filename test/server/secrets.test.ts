import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { hashSecret, matchesSecret } from '../../server/src/accounts/secrets';

test.each([
  ['new passwords', () => hashSecret('a password')],
  ['sign-ins', (stored) => matchesSecret('a password', stored)],
])('compression does not queue behind a rush of %s', async (_name, work) => {
  const stored = await hashSecret('a password');
  let finished = 0;
  const rush = Array.from({ length: 40 }, () => work(stored).then(() => (finished += 1)));
  await promisify(gzip)('a pulled page');
  const finishedFirst = finished;
  await Promise.all(rush);
  expect(finishedFirst).toBeLessThan(30);
});
