import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '@/contract/picked-file';

import { clearCacheDirectoryOnce } from './cache';

let lastCopy: File | undefined;

export const pickPhoneFile: FilePicker = async () => {
  clearCacheDirectoryOnce('DocumentPicker');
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
