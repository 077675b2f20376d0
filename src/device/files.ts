import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/contract/device';

import { storableName } from './file-name';

// A phone can keep one run of the app alive for weeks.
const KEPT_FILES = 10;

const recent: Directory[] = [];
let outbox: Directory | undefined;
let openSheet: Promise<void> | undefined;

/** Emptied once a run, not after each share: the other app may still be reading the file. */
function emptiedOutbox(): Directory {
  const folder = new Directory(Paths.cache, 'outbox');
  if (folder.exists) folder.delete();
  return folder;
}

function folderForNextFile(): Directory {
  outbox ??= emptiedOutbox();
  const folder = new Directory(outbox, randomUUID());
  recent.unshift(folder);
  for (const old of recent.splice(KEPT_FILES)) if (old.exists) old.delete();
  return folder;
}

export const phoneFiles: Files = {
  create(name, mimeType) {
    const file = new File(folderForNextFile(), storableName(name));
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
