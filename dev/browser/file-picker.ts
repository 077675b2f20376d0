import type { FilePicker } from '@/contract/picked-file';
import { getDocumentAsync } from 'expo-document-picker';

/** The picker itself works in a browser; only reading the file differs. */
export const pickBrowserFile: FilePicker = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
};
