export const IMPORT_LIMITS = {
  megabytes: 20,
  unzippedMegabytes: 200,
  rows: 200_000,
  columns: 500,
  cells: 20_000_000,
  sheets: 100,
} as const;

export const MEGABYTE = 2 ** 20;

/** How many rows that hold anything are searched for the headings. */
export const HEADING_SEARCH_ROWS = 30;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

/** A CSV file or one tab of a workbook, without its blank rows. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** Its cells were cut from text, where a stray separator shifts them. */
  separated: boolean;
}

export type SheetProblemCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooWide'
  | 'notASheet'
  | 'empty'
  | 'openQuote'
  | 'damaged'
  | 'locked';

/** Why a whole file cannot be imported. The interface translates the code. */
export class SheetProblem extends Error {
  constructor(
    readonly code: SheetProblemCode,
    readonly line?: number,
  ) {
    super(code);
  }
}

/** Gathers a file's sheets, and stops the reading as soon as they pass a limit. */
export class SheetCollector {
  readonly sheets: Sheet[] = [];
  private rowsLeft: number = IMPORT_LIMITS.rows;
  private cellsLeft: number = IMPORT_LIMITS.cells;

  /** Gives the function that takes the new sheet's rows. */
  start(name: string, separated: boolean): (line: number, cells: string[]) => void {
    const rows: SheetRow[] = [];
    if (this.sheets.push({ name, rows, separated }) > IMPORT_LIMITS.sheets) {
      throw new SheetProblem('tooWide');
    }
    // Titles and headings do not count, and which they are is not known yet.
    this.rowsLeft += HEADING_SEARCH_ROWS;
    return (line, untrimmed) => {
      if (untrimmed.length > IMPORT_LIMITS.columns) throw new SheetProblem('tooWide');
      const cells = untrimmed.map((cell) => cell.trim());
      if (!cells.some(Boolean)) return;
      if (--this.rowsLeft < 0) throw new SheetProblem('tooManyRows');
      if ((this.cellsLeft -= cells.length) < 0) throw new SheetProblem('tooWide');
      rows.push({ line, cells });
    };
  }
}
