import { FONT_FILES } from '@/constants/font-files';
import type { Printer } from '@/contract/printer';
import { Asset } from 'expo-asset';

import { FramedPage } from './page-view';
import { pictureToPdf } from './pdf';

function base64Of(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export const browserPrinter: Printer = {
  async readFont(face) {
    // The app fetched its fonts as it started, and that copy is there offline too.
    const reply = await fetch(Asset.fromModule(FONT_FILES[face]).uri, { cache: 'force-cache' });
    return base64Of(await reply.blob());
  },
  toPdf: pictureToPdf,
  PageView: FramedPage,
};
