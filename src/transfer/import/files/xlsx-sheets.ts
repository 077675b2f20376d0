import type { PickedFile } from '@/contract/picked-file';
import { stageOf, type OnProgress } from '@/lib/progress';

import { IMPORT_LIMITS, MEGABYTE, SheetProblem, type SheetCollector } from './sheet';
import {
  DAYS_FROM_1900_TO_1904,
  numberCellText,
  numberStyleOf,
  type NumberStyle,
} from './xlsx-numbers';
import { walkXml, type XmlVisitor } from './xml';
import type { ZipEntry } from '../../zip-directory';

export const WORKBOOK_PATH = 'xl/workbook.xml';

/** Resolves to whether the workbook has that part. */
type Walk = (path: string, visitor: XmlVisitor, onProgress?: OnProgress) => Promise<boolean>;
type CellText = (stored: string, type: string | undefined, style: number) => string;

async function readTabs(walk: Walk) {
  const paths = new Map<string | undefined, string>();
  await walk('xl/_rels/workbook.xml.rels', {
    open(_, attribute) {
      const target = attribute('Target') ?? '';
      paths.set(attribute('Id'), target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    },
  });
  const tabs: { name: string; path: string }[] = [];
  let dayOffset = 0;
  await walk(WORKBOOK_PATH, {
    open(tag, attribute) {
      if (tag === 'workbookPr' && /1|true/.test(attribute('date1904') ?? '')) {
        dayOffset = DAYS_FROM_1900_TO_1904;
      }
      if (tag !== 'sheet') return;
      tabs.push({ name: attribute('name') ?? '', path: paths.get(attribute('id')) ?? '' });
    },
  });
  return { tabs, dayOffset };
}

async function readSharedStrings(walk: Walk): Promise<string[]> {
  const strings: string[] = [];
  let runs = '';
  await walk('xl/sharedStrings.xml', {
    close(tag, text) {
      if (tag === 't') runs += text;
      if (tag !== 'si') return;
      strings.push(runs);
      runs = '';
    },
  });
  return strings;
}

async function readNumberStyles(walk: Walk): Promise<NumberStyle[]> {
  const codes = new Map<string, string | undefined>();
  const styles: NumberStyle[] = [];
  let inCellFormats = false;
  await walk('xl/styles.xml', {
    open(tag, attribute) {
      const id = attribute('numFmtId') ?? '';
      if (tag === 'numFmt') codes.set(id, attribute('formatCode'));
      inCellFormats ||= tag === 'cellXfs';
      if (tag === 'xf' && inCellFormats) styles.push(numberStyleOf(id, codes.get(id)));
    },
  });
  return styles;
}

function rowsVisitor(addRow: ReturnType<SheetCollector['start']>, textOf: CellText): XmlVisitor {
  let line = 0;
  let cells: string[] = [];
  let cell = { stored: '', formula: '', type: undefined as string | undefined, style: 0 };
  return {
    open(tag, attribute) {
      if (tag === 'row') {
        line = Number(attribute('r')) || line + 1;
        cells = [];
      }
      if (tag !== 'c') return;
      cell = { stored: '', formula: '', type: attribute('t'), style: Number(attribute('s') ?? 0) };
      const letters = /^[A-Z]{1,3}/.exec(attribute('r') ?? '')?.[0] ?? '';
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      while (cells.length < Math.min(column - 1, IMPORT_LIMITS.columns)) cells.push('');
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') cell.stored += text;
      else if (tag === 'f') cell.formula = `=${text}`;
      else if (tag === 'row') addRow(line, cells);
      else if (tag === 'c') {
        // A formula that was never worked out must not pass for an empty cell.
        const pending = cell.type === 'str' ? '' : cell.formula;
        const shown = cell.stored ? textOf(cell.stored, cell.type, cell.style) : pending;
        if (shown || cells.length < IMPORT_LIMITS.columns) cells.push(shown);
      }
    },
  };
}

const unescaped = (text: string): string =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export async function collectWorkbook(
  collector: SheetCollector,
  file: PickedFile,
  entries: readonly ZipEntry[],
  onProgress?: OnProgress,
): Promise<void> {
  let bytesLeft = IMPORT_LIMITS.unzippedMegabytes * MEGABYTE;
  const walk: Walk = async (path, visitor, onPartProgress) => {
    const entry = entries.find((other) => other.path.toLowerCase() === path.toLowerCase());
    if (!entry) return false;
    if ((bytesLeft -= entry.size) < 0) throw new SheetProblem('tooLarge');
    await walkXml(file, entry, visitor, onPartProgress);
    return true;
  };

  const { tabs, dayOffset } = await readTabs(walk);
  const strings = await readSharedStrings(walk);
  const styles = await readNumberStyles(walk);
  const textOf: CellText = (stored, type = 'n', style) => {
    if (type === 'n') return numberCellText(stored, styles[style] ?? 'plain', dayOffset);
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    const text = type === 's' ? strings[Number(stored)] : stored;
    if (text === undefined) throw new SheetProblem('damaged');
    return unescaped(text);
  };

  for (const [index, { name, path }] of tabs.entries()) {
    const stage = stageOf(onProgress, index / tabs.length, (index + 1) / tabs.length);
    const found = await walk(path, rowsVisitor(collector.start(name, false), textOf), stage);
    if (!found) throw new SheetProblem('damaged');
  }
}
