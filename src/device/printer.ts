import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';
import { Platform } from 'react-native';

import type { Paper, Printer } from '@/contract/printer';

import { clearCacheDirectoryOnce } from './cache';
import { PhonePageView } from './page-view';

const PRINT_TIMEOUT_MS = 60_000;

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

/** expo-print never settles its promise if the system terminates its web view's process. */
function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const phonePrinter: Printer = {
  async toPdf(html, paper) {
    // A failed or interrupted print leaves its output file behind.
    clearCacheDirectoryOnce('Print');
    const printed = new File((await printWithTimeout(printOptions(html, paper))).uri);
    const bytes = await printed.bytes();
    printed.delete();
    return bytes;
  },

  PageView: PhonePageView,
};
