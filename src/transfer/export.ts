import { Zip, ZipDeflate } from 'fflate';

import type { Files, OutgoingFile } from '@/contract/device';
import type { Db } from '@/db/sql';
import { dayOf } from '@/lib/days';
import type { OnProgress } from '@/lib/progress';

import { backupPart } from './backup-writer';
import type { ExportPart, ExportScope, PartText } from './export-part';
import { SHEETS } from './sheets';

export const EXPORT_PARTS = { ...SHEETS, backup: backupPart };

export type PartName = keyof typeof EXPORT_PARTS;
/** The share sheet takes one file: a part alone, or all of them zipped. */
export type ExportChoice = PartName | 'zip';

/** Takes a part's bytes. The last call says that it is the last. */
type Sink = (bytes: Uint8Array, last: boolean) => void;

async function writeParts(
  db: Db,
  parts: readonly ExportPart[],
  scope: ExportScope,
  sinkFor: (fileName: string) => Sink,
  onProgress?: OnProgress,
): Promise<void> {
  const texts = new Map<string, PartText>();
  for (const part of parts) texts.set(part.fileName, await part.open(db, scope));
  const allRows = [...texts.values()].reduce((all, { rowCount }) => all + rowCount, 0);

  const encoder = new TextEncoder();
  let written = 0;
  for (const [fileName, { write }] of texts) {
    const sink = sinkFor(fileName);
    await write((text, rows) => {
      sink(encoder.encode(text), false);
      written += rows;
      if (rows) onProgress?.(written / allRows);
    });
    sink(new Uint8Array(), true);
  }
}

/** Call it in one read of the book, so that the files agree with each other. */
export async function writeExport(
  db: Db,
  files: Files,
  choice: ExportChoice,
  scope: ExportScope,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  if (choice !== 'zip') {
    const part = EXPORT_PARTS[choice];
    const file = files.create(part.fileName, part.mimeType);
    const append: Sink = (bytes, last) => void (last || file.append(bytes));
    await writeParts(db, [part], scope, () => append, onProgress);
    return file;
  }

  const file = files.create(`kadebook-${dayOf(scope.now)}.zip`, 'application/zip');
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.append(bytes);
  });
  const addEntry = (fileName: string): Sink => {
    // Higher levels take far longer on a phone, and save little more.
    const entry = new ZipDeflate(fileName, { level: 1 });
    zip.add(entry);
    return (bytes, last) => entry.push(bytes, last);
  };
  await writeParts(db, Object.values(EXPORT_PARTS), scope, addEntry, onProgress);
  zip.end();
  return file;
}
