import { Parser } from 'saxen';

import type { PickedFile } from '@/contract/picked-file';
import type { OnProgress } from '@/lib/progress';

import { SheetProblem } from './sheet';
import { unzipPieces } from '../../pieces';
import type { ZipEntry } from '../../zip-directory';
import { letScreenDraw } from '../pace';

/** Tags and attributes are named without their prefixes, which differ from program to program. */
export interface XmlVisitor {
  open?(tag: string, attribute: (name: string) => string | undefined): void;
  /** `text` is what came since the last tag that opened. */
  close?(tag: string, text: string): void;
}

// The parser reads an unfinished tag again with each piece, so an endless one must be stopped.
const LONGEST_WITHOUT_A_TAG = 1_000_000;

// The parser would cut a character reference to 16 bits.
const withEmoji = (text: string): string =>
  text.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (reference, digits: string) => {
    const code = Number(`0${digits}`);
    return code > 0xffff ? String.fromCodePoint(code) : reference;
  });

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Walks a zipped XML file a piece at a time, so that it is never in memory as a whole. */
export async function walkXml(
  file: PickedFile,
  entry: ZipEntry,
  visitor: XmlVisitor,
  onProgress?: OnProgress,
): Promise<void> {
  const decoder = new TextDecoder();
  const parser = new Parser();
  let text = '';
  let bytesWithoutATag = 0;

  parser.on('openTag', (tag, attributes, decode) => {
    text = '';
    bytesWithoutATag = 0;
    visitor.open?.(localName(tag), (name) => {
      const all = attributes();
      const value = all[name] ?? Object.entries(all).find(([key]) => localName(key) === name)?.[1];
      return value && decode(withEmoji(value));
    });
  });
  parser.on('text', (more, decode) => (text += decode(withEmoji(more))));
  parser.on('cdata', (more) => (text += more));
  parser.on('closeTag', (tag) => visitor.close?.(localName(tag), text));
  parser.on('error', () => {
    throw new SheetProblem('damaged');
  });

  await unzipPieces(file, entry, async (bytes, share) => {
    bytesWithoutATag += bytes.length;
    parser.write(decoder.decode(bytes, { stream: true }));
    if (bytesWithoutATag > LONGEST_WITHOUT_A_TAG) throw new SheetProblem('damaged');
    onProgress?.(share);
    await letScreenDraw();
  });
  parser.end();
}
