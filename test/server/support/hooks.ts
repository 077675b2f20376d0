import { createScratchDatabase, type ScratchDatabase } from './database';
import { buildRelease, type Release } from './release';
import { startScratchServer } from './scratch-server';
import type { AppOptions } from '../../../server/src/app';

/** An object that is filled in before the file's first test, and cleared away after its last. */
function forAllTests<T extends object>(create: () => Promise<T>, destroy: (made: T) => unknown): T {
  const made = {} as T;
  beforeAll(async () => void Object.assign(made, await create()));
  afterAll(() => destroy(made));
  return made;
}

export const withDatabase = (): ScratchDatabase =>
  forAllTests(createScratchDatabase, (database) => database.drop());

export function withRelease(): Release {
  const release = forAllTests(buildRelease, (made) => made.remove());
  afterEach(() => release.stopAll());
  return release;
}

export const withServer = (options: Partial<AppOptions> = {}) =>
  forAllTests(
    () => startScratchServer(options),
    (server) => server.stop(),
  );
