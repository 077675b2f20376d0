import { Inflate, ZipPassThrough } from 'fflate';

import type { PickedFile } from '@/contract/picked-file';

import { FileProblem } from './file-problem';
import { dataOffsetOf, type ZipEntry } from './zip-directory';

/** Takes the next bytes, and the share of the whole that has been read with them. */
export type PieceVisitor = (bytes: Uint8Array, share: number) => Promise<void>;

const PIECE_BYTES = 384 * 1024;
// Smaller, because packed bytes can unpack to a thousand times as many.
const PACKED_PIECE_BYTES = 48 * 1024;
const STORED = 0;
const DEFLATED = 8;

export async function readPieces(
  file: PickedFile,
  visit: PieceVisitor,
  { offset = 0, length = file.size, step = PIECE_BYTES } = {},
): Promise<void> {
  for (let done = 0; done < length; done += step) {
    const wanted = Math.min(step, length - done);
    await visit(await file.read(offset + done, wanted), (done + wanted) / length);
  }
}

function inflater(): (packed: Uint8Array, last: boolean) => Uint8Array[] {
  const unpacked: Uint8Array[] = [];
  const stream = new Inflate((bytes) => unpacked.push(bytes));
  return (packed, last) => {
    try {
      stream.push(packed, last);
    } catch {
      throw new FileProblem('damaged');
    }
    return unpacked.splice(0);
  };
}

/** Gives no more bytes than the entry declares, and ends by checking them against its checksum. */
export async function unzipPieces(
  file: PickedFile,
  entry: ZipEntry,
  visit: PieceVisitor,
): Promise<void> {
  if (entry.encrypted || ![STORED, DEFLATED].includes(entry.method)) {
    throw new FileProblem('lockedZip');
  }
  const offset = await dataOffsetOf(file, entry);
  if (offset + entry.packedSize > file.size) throw new FileProblem('damaged');
  const unpack = entry.method === DEFLATED ? inflater() : (bytes: Uint8Array) => [bytes];

  // fflate works out checksums only as it zips, so the bytes go through an entry that leads nowhere.
  const tally = new ZipPassThrough(entry.path);
  tally.ondata = () => undefined;
  const visitPacked: PieceVisitor = async (packed, share) => {
    for (const bytes of unpack(packed, share === 1)) {
      tally.push(bytes);
      if (tally.size > entry.size) throw new FileProblem('damaged');
      await visit(bytes, share);
    }
  };
  await readPieces(file, visitPacked, {
    offset,
    length: entry.packedSize,
    step: PACKED_PIECE_BYTES,
  });
  tally.push(new Uint8Array(), true);
  if (tally.crc >>> 0 !== entry.checksum) throw new FileProblem('damaged');
}
