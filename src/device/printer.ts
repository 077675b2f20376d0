import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { Paper, Printer } from '@/contract/printer';

import { PhonePageView } from './page-view';

function printOptions(html: string, { width, height, margin }: Paper): FilePrintOptions {
  // Android would otherwise print at the owner's own text size.
  if (Platform.OS === 'android') return { html, width, height, textZoom: 100 };
  // Older WebKit ignores the page's margins, and newer WebKit would add them to these.
  return {
    html: `${html}<style>@page { margin: 0 }</style>`,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const phonePrinter: Printer = {
  async toPdf(html, paper) {
    const printed = new File((await printToFileAsync(printOptions(html, paper))).uri);
    const bytes = await printed.bytes();
    printed.delete();
    return bytes;
  },

  PageView: PhonePageView,
};
