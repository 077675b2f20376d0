import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/contract/device';

import { clearCacheDirectoryOnce } from './cache';
import { storableName } from './file-name';

// A phone can keep one run of the app alive for weeks.
const KEPT_FILES = 10;

const recent: Directory[] = [];
let openSheet: Promise<void> | undefined;

/** A file is not deleted after its share, because the receiving app may still be reading it. */
function allocateDirectory(): Directory {
  clearCacheDirectoryOnce('outbox');
  const directory = new Directory(Paths.cache, 'outbox', randomUUID());
  recent.unshift(directory);
  for (const evicted of recent.splice(KEPT_FILES)) if (evicted.exists) evicted.delete();
  return directory;
}

export const phoneFiles: Files = {
  create(name, mimeType) {
    const file = new File(allocateDirectory(), storableName(name));
    file.create({ intermediates: true });
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      // iOS takes the type from the name's extension, and never reads the `UTI` option.
      // expo-sharing throws on a second call while its sheet is open.
      share: () =>
        (openSheet ??= shareAsync(file.uri, { mimeType, dialogTitle: file.name }).finally(() => {
          openSheet = undefined;
        })),
    };
  },
};
