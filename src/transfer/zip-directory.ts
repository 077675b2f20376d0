import { strFromU8 } from 'fflate';

import type { PickedFile } from '@/contract/picked-file';

import { FileProblem } from './file-problem';

// fflate reads a directory only from a zip that is wholly in memory. Its streaming reader looks
// for markers instead, and a large zip's packed data holds one by chance now and then.

export interface ZipEntry {
  path: string;
  encrypted: boolean;
  method: number;
  checksum: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

const ENTRY_MARK = 0x04034b50;
const LISTING_MARK = 0x02014b50;
const END_MARK = 0x06054b50;
const ENTRY_BYTES = 30;
const LISTING_BYTES = 46;
const END_BYTES = 22;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 1 << 20;

async function fieldsAt(file: PickedFile, offset: number, length: number) {
  if (offset + length > file.size) throw new FileProblem('damaged');
  const bytes = await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    short: (at: number): number => view.getUint16(at, true),
    long: (at: number): number => view.getUint32(at, true),
    text: (at: number, count: number): string => strFromU8(bytes.subarray(at, at + count), true),
  };
}

export async function isZip(file: PickedFile): Promise<boolean> {
  return file.size >= 4 && (await fieldsAt(file, 0, 4)).long(0) === ENTRY_MARK;
}

async function findDirectory(file: PickedFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(file.size, END_BYTES + LONGEST_COMMENT);
  const { long } = await fieldsAt(file, file.size - tailLength, tailLength);
  for (let at = tailLength - END_BYTES; at >= 0; at--) {
    if (long(at) === END_MARK) return { length: long(at + 12), offset: long(at + 16) };
  }
  throw new FileProblem('cutOff');
}

export async function listZip(file: PickedFile): Promise<ZipEntry[]> {
  const { offset, length } = await findDirectory(file);
  const isZip64 = offset === 0xffffffff;
  if (isZip64 || length > LARGEST_DIRECTORY) throw new FileProblem('lockedZip');

  const { short, long, text } = await fieldsAt(file, offset, length);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < length;) {
    if (at + LISTING_BYTES > length || long(at) !== LISTING_MARK) throw new FileProblem('damaged');
    entries.push({
      path: text(at + LISTING_BYTES, short(at + 28)),
      encrypted: (short(at + 8) & 1) === 1,
      method: short(at + 10),
      checksum: long(at + 16),
      packedSize: long(at + 20),
      size: long(at + 24),
      headerOffset: long(at + 42),
    });
    at += LISTING_BYTES + short(at + 28) + short(at + 30) + short(at + 32);
  }
  return entries;
}

export async function dataOffsetOf(file: PickedFile, { headerOffset }: ZipEntry): Promise<number> {
  const { short } = await fieldsAt(file, headerOffset, ENTRY_BYTES);
  return headerOffset + ENTRY_BYTES + short(26) + short(28);
}
