import type { Device } from '@/contract/device';

import { pageHtml, type Printable } from './page';

/** Resolves when the share sheet closes, whether or not the owner sent the file. */
export async function shareAsPdf(
  { printer, files }: Pick<Device, 'printer' | 'files'>,
  printable: Printable,
): Promise<void> {
  const pdf = await printer.toPdf(pageHtml(printable), printable.paper);
  const file = files.create(`${printable.fileName}.pdf`, 'application/pdf');
  file.append(pdf);
  await file.share();
}
