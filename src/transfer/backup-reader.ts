import type { PickedFile } from '@/contract/picked-file';
import type { RowFault } from '@/lib/envelope';
import type { OnProgress } from '@/lib/progress';

import {
  BACKUP_FILE_NAME,
  BACKUP_FORMAT,
  BACKUP_LIMIT_GB,
  backupHeadSchema,
  backupMarkSchema,
  type BackupHead,
} from './backup-format';
import { FileProblem, type FileProblemCode } from './file-problem';
import { JsonListReader } from './json-list';
import { readPieces, unzipPieces, type PieceVisitor } from './pieces';
import { isZip, listZip } from './zip-directory';

/** Takes a batch of rows, and says which of them it could not read. */
type RowsVisitor = (rows: unknown[]) => Promise<{ unreadable: readonly RowFault[] }>;

const OUR_MARK = /"app"\s*:\s*"kadebook"/;

function checkSize({ size }: { size: number }): void {
  if (size > BACKUP_LIMIT_GB * 2 ** 30) throw new FileProblem('tooLarge');
  if (size === 0) throw new FileProblem('cutOff');
}

/** A file is known by its contents, since chat apps and drives rename it. */
async function readBackupBytes(file: PickedFile, visit: PieceVisitor): Promise<void> {
  checkSize(file);
  if (!(await isZip(file))) return readPieces(file, visit);

  // Unzipping and zipping again on a computer puts the files in a folder.
  const [entry, another] = (await listZip(file)).filter(
    ({ path }) => path.split(/[/\\]/).pop() === BACKUP_FILE_NAME,
  );
  if (!entry) throw new FileProblem('notInZip');
  if (another) throw new FileProblem('severalInZip');
  checkSize(entry);
  return unzipPieces(file, entry, visit);
}

/**
 * Hands over the rows of `backup.json`, or of the zip that holds it, a batch at a time. A fault can
 * come to light after some batches, so act on them only in a write that the throw rolls back.
 */
export async function readBackupRows(
  file: PickedFile,
  visit: RowsVisitor,
  onProgress?: OnProgress,
): Promise<BackupHead> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const json = new JsonListReader('rows');
  let isOurs = false;
  let rowCount = 0;
  let members: unknown;

  const fault = (code: FileProblemCode): FileProblem => new FileProblem(isOurs ? code : 'foreign');

  function parse(bytes: Uint8Array): unknown[] {
    try {
      const text = decoder.decode(bytes, { stream: true });
      isOurs ||= OUR_MARK.test(text);
      const rows = json.push(text);
      members = json.members();
      return rows;
    } catch {
      throw fault('damaged');
    }
  }

  await readBackupBytes(file, async (bytes, share) => {
    const rows = parse(bytes);
    const format = backupMarkSchema.safeParse(members).data?.format ?? BACKUP_FORMAT;
    if (format > BACKUP_FORMAT) throw new FileProblem('newerFormat');

    const [unreadable] = (await visit(rows)).unreadable;
    if (unreadable) throw fault(unreadable.reason === 'newerFormat' ? 'newerFormat' : 'damaged');
    rowCount += rows.length;
    onProgress?.(share);
  });

  if (json.unfinished) throw fault('cutOff');
  const head = backupHeadSchema.safeParse(members).data;
  if (head?.rowCount !== rowCount) throw fault('damaged');
  return head;
}
