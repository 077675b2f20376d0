import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { phone } from '@/device';
import { A4 } from '@/documents/page';

import { standInForSharing } from '../support/phone-sharing';

jest.useFakeTimers();

const staleFile = new File(Paths.cache, 'Print', 'interrupted.pdf');
staleFile.create({ intermediates: true });

test('printing deletes the output files of an earlier process', async () => {
  standInForSharing();
  await phone.printer.toPdf('<p>Cake</p>', A4);
  expect(staleFile.exists).toBe(false);
});

test('a native print that never settles is rejected at the timeout', async () => {
  standInForSharing().print.mockReturnValue(new Promise(() => undefined));
  const rejection = expect(phone.printer.toPdf('<p>Cake</p>', A4)).rejects.toThrow('timed out');
  jest.runOnlyPendingTimers();
  await rejection;
});

test('a page is printed on A4 with one set of margins, and leaves no file behind', async () => {
  const { print } = standInForSharing();
  const pdf = await phone.printer.toPdf('<p>Cake</p>', A4);
  const expected = Platform.select({
    android: { html: '<p>Cake</p>', textZoom: 100 },
    ios: {
      html: '<p>Cake</p><style>@page { margin: 0 }</style>',
      margins: { top: 32, right: 32, bottom: 32, left: 32 },
    },
  });
  expect(print.mock.calls).toEqual([[{ width: 595, height: 842, ...expected }]]);
  expect(new TextDecoder().decode(pdf)).toBe(expected.html);
  expect(new File((await print.mock.results[0].value).uri).exists).toBe(false);
});
