import Papa from 'papaparse';

import { HEADING_SEARCH_ROWS, IMPORT_LIMITS, SheetProblem, type SheetCollector } from './sheet';
import { knownHeadingCount } from '../headings';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_000;

/**
 * The one that brings out the most known headings or, failing that, splits the most rows. Papa's
 * own guess goes by even rows, which a title or decimal commas defeat.
 */
function separatorOf(text: string): string | undefined {
  const trials = SEPARATORS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    }).data.slice(0, HEADING_SEARCH_ROWS);
    const known = rows.map((cells) => knownHeadingCount(cells.slice(0, IMPORT_LIMITS.columns)));
    const split = rows.filter((cells) => cells.length > 1).length;
    return { delimiter, known: Math.max(0, ...known), split };
  });
  return trials.sort((a, b) => b.known - a.known || b.split - a.split)[0]?.delimiter;
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetProblem('notASheet');
  }
}

export function collectCsv(collector: SheetCollector, name: string, bytes: Uint8Array): void {
  // A file that was added to on another computer has two kinds of line ending.
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new SheetProblem('notASheet');

  const addRow = collector.start(name, true);
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }) {
      line += 1;
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length) throw new SheetProblem('openQuote', line);
      addRow(line, data);
    },
  });
}
