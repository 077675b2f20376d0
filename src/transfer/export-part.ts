import type { Db } from '@/db/sql';
import type { Currency } from '@/lib/currency';
import type { DayRange } from '@/lib/periods';

export interface ExportScope {
  range: DayRange;
  currency: Currency;
  now: number;
}

/** A file's text, ready to be written piece by piece. */
export interface PartText {
  rowCount: number;
  write(emit: (text: string, rows: number) => void): Promise<void>;
}

/** One of the files that an export can hold. */
export interface ExportPart {
  fileName: string;
  mimeType: string;
  open(db: Db, scope: ExportScope): Promise<PartText>;
}
