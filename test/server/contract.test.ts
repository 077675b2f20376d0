import { describeAccounts } from './contract/accounts';
import { describeCurrency } from './contract/currency';
import { describeSync } from './contract/sync';
import { withServer } from './support/hooks';
import { createMemoryBackend } from '../support/backend/memory-backend';

describe.each([
  ['the in-memory backend', createMemoryBackend],
  ['the real server', withServer],
])('%s', (_name, provideBackend) => {
  const backend = provideBackend();
  describeAccounts(backend);
  describeSync(backend);
  describeCurrency(backend);
});
