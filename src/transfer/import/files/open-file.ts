import type { PickedFile } from '@/contract/picked-file';
import type { OnProgress } from '@/lib/progress';

import { collectCsv } from './csv-sheet';
import { IMPORT_LIMITS, MEGABYTE, SheetCollector, SheetProblem, type Sheet } from './sheet';
import { collectWorkbook, WORKBOOK_PATH } from './xlsx-sheets';
import { FileProblem } from '../../file-problem';
import { unzipPieces } from '../../pieces';
import { isZip, listZip, type ZipEntry } from '../../zip-directory';
import { letScreenDraw } from '../pace';
import { tableOf, type Table } from '../table';

function checkSize(bytes: number, megabytes: number = IMPORT_LIMITS.megabytes): void {
  if (bytes > megabytes * MEGABYTE) throw new SheetProblem('tooLarge');
}

const nameOf = ({ path }: ZipEntry): string => path.split(/[/\\]/).pop() ?? path;

async function unzipWhole(file: PickedFile, entry: ZipEntry): Promise<Uint8Array> {
  checkSize(entry.size);
  const whole = new Uint8Array(entry.size);
  let filled = 0;
  await unzipPieces(file, entry, (bytes) => {
    whole.set(bytes, filled);
    filled += bytes.length;
    return letScreenDraw();
  });
  return whole;
}

/** A file is known by its contents, since chat apps and drives rename it. */
async function sheetsIn(file: PickedFile, onProgress?: OnProgress): Promise<Sheet[]> {
  checkSize(file.size);
  const collector = new SheetCollector();
  const entries = (await isZip(file)) ? await listZip(file) : null;

  if (!entries) {
    collectCsv(collector, file.name, await file.read(0, file.size));
  } else if (entries.some(({ path }) => path === WORKBOOK_PATH)) {
    await collectWorkbook(collector, file, entries, onProgress);
  } else {
    // A Mac adds a hidden twin of each file that it zips.
    const csvs = entries.filter((entry) => /^[^.].*\.csv$/i.test(nameOf(entry)));
    if (csvs.length === 0) throw new SheetProblem('notASheet');
    const unzipped = csvs.reduce((sum, { size }) => sum + size, 0);
    checkSize(unzipped, IMPORT_LIMITS.unzippedMegabytes);
    for (const [index, entry] of csvs.entries()) {
      collectCsv(collector, nameOf(entry), await unzipWhole(file, entry));
      onProgress?.((index + 1) / csvs.length);
    }
  }
  return collector.sheets;
}

const sameRows = (a: Table, b: Table): boolean =>
  a.rows.length === b.rows.length &&
  a.rows.every(({ cells }, index) => cells.join() === b.rows[index]?.cells.join());

/** The tables of a CSV file, a workbook or a zip of CSV files, after those that are `open` already. */
export async function openTables(
  file: PickedFile,
  open: readonly Table[] = [],
  onProgress?: OnProgress,
): Promise<Table[]> {
  const sheets = await sheetsIn(file, onProgress).catch((error: unknown) => {
    if (!(error instanceof FileProblem)) throw error;
    throw new SheetProblem(error.code === 'lockedZip' ? 'locked' : 'damaged');
  });
  const found = sheets.filter(({ rows }) => rows.length > 0).map(tableOf);
  const tables = [...open, ...found.filter((table) => !open.some((old) => sameRows(old, table)))];

  const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, 0);
  if (found.length === 0 || rowCount === 0) throw new SheetProblem('empty');
  if (rowCount > IMPORT_LIMITS.rows) throw new SheetProblem('tooManyRows');
  return tables;
}
