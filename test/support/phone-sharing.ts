import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';

function cached(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/**
 * The native halves of printing and sharing, over expo-file-system's own in-memory mock.
 * A "PDF" holds the HTML that it was printed from, and a sheet stays open until it is closed.
 */
export function standInForSharing() {
  const sheets = [];
  printToFileAsync
    .mockReset()
    .mockImplementation(async ({ html }) => ({ uri: cached(`${randomUUID()}.pdf`, html) }));
  shareAsync
    .mockReset()
    .mockImplementation(
      (uri, options) =>
        new Promise((close) => sheets.push({ file: new File(uri), options, close })),
    );
  return { sheets, print: printToFileAsync, share: shareAsync };
}
