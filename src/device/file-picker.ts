import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePicker } from '@/contract/picked-file';

let lastCopy: File | undefined;

/** The picker never removes its copies, and each may be a whole backup. */
function removeEarlierRunsCopies(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

export const pickPhoneFile: FilePicker = async () => {
  if (!lastCopy) removeEarlierRunsCopies();
  // Any type, because chat apps and drives relabel files. The copy can be read at any offset.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return null;

  if (lastCopy?.exists) lastCopy.delete();
  const copy = new File(asset.uri);
  lastCopy = copy;
  return {
    name: asset.name,
    size: copy.size,
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
};
