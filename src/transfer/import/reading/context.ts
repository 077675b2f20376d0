import type { ProblemCode } from '@/contract/problems';
import type { Day } from '@/contract/records';
import type { Currency } from '@/lib/currency';

/** Why a row is left out, beside the rules that any record must keep. */
export type FaultCode =
  | 'blank'
  | 'badDate'
  | 'shifted'
  | 'aboveHeadings'
  | 'nothingRead'
  | 'otherCurrency'
  | 'withOrder'
  | 'noSuchOrder'
  | 'repeated'
  | 'twoPrices'
  | 'paidTooMuch'
  | 'partUnknown'
  | 'rowsDisagree'
  | 'lostLetters'
  | 'secondItem';

/** What the owner should know about a row that is not at fault. */
export type RemarkCode =
  | 'totalRow'
  | 'totalDiffers'
  | 'balanceDiffers'
  | 'paymentsDiffer'
  | 'changedSinceImport'
  | 'paidSinceImport'
  | 'cancelledSinceImport'
  | 'sameNumber'
  | 'lookalike'
  | 'similarCustomer'
  | 'priceOfLine'
  | 'totalKept'
  | 'yearAssumed'
  | 'priceKept'
  | 'dateFromAbove'
  | 'undated'
  | 'futureDate'
  | 'noCustomer'
  | 'badPhone'
  | 'unknownWord'
  | 'refundAsDiscount'
  | 'numberNotKept';

export interface Place {
  sheet: string;
  line: number;
}

export interface Finding extends Place {
  cause: FaultCode | RemarkCode | { rule: ProblemCode };
  /** The cell that it is about. */
  heading?: string;
  text?: string;
  /** The file's amount, and Kadebook's. */
  theirs?: number;
  ours?: number;
  /** The day that the cell was taken for. */
  day?: Day;
}

/** Orders that may still be open are asked about apart from old history. */
export const PROGRESS_TOPICS = ['delivered', 'settled', 'openDelivered', 'openSettled'] as const;

export type QuestionTopic =
  | (typeof PROGRESS_TOPICS)[number]
  | 'dayOrder'
  | 'comma'
  | 'repeats'
  | 'priceBasis'
  | 'whichTotal'
  | 'lookalikes';

/** Something that the file leaves open. One answer holds for every row that raises it. */
export interface ImportQuestion<Option extends string = string> {
  id: string;
  topic: QuestionTopic;
  options: readonly Option[];
  /** The first cell that raised it, and what each option makes of that cell. */
  example?: {
    sheet: string;
    heading: string;
    text: string;
    readings?: Partial<Record<Option, string>>;
  };
  /** For a question about whole orders, how many it decides. */
  orderCount?: number;
}

export type Answers = Readonly<Record<string, string>>;

export interface ImportSetting {
  currency: Currency;
  today: Day;
  /** What import itself writes into records, in the owner's language. */
  wording: { walkIn: string; wholeOrder: string; tax: string; oldNumber: string };
}

/** Thrown to give up on a row. It is no Error, because a stack for each bad row would be slow. */
export class RowFault {
  constructor(readonly finding: Finding) {}
}

/** Gathers what one reading of the tables has to tell or ask the owner. */
export class ReadingLog {
  readonly faults: Finding[] = [];
  readonly remarks: Finding[] = [];
  readonly questions = new Map<string, ImportQuestion>();

  constructor(private readonly answers: Answers) {}

  /** Until the owner answers, reading goes on with the first option, and nothing may be written. */
  ask<Option extends string>(question: ImportQuestion<Option>): Option {
    if (!this.questions.has(question.id)) this.questions.set(question.id, question);
    return (this.answers[question.id] ?? question.options[0]) as Option;
  }

  /** Reads what stands or falls together. If it falls, each of its rows is accounted for. */
  attempt(rows: readonly (Place & { shifted: boolean })[], read: () => void): void {
    const remarkCount = this.remarks.length;
    try {
      const broken = rows.find(({ shifted }) => shifted);
      if (broken) throw new RowFault({ sheet: broken.sheet, line: broken.line, cause: 'shifted' });
      read();
    } catch (thrown) {
      if (!(thrown instanceof RowFault)) throw thrown;
      const { finding } = thrown;
      this.remarks.length = remarkCount;
      for (const { sheet, line } of rows) {
        const atFault = sheet === finding.sheet && line === finding.line;
        this.faults.push(atFault ? finding : { sheet, line, cause: 'withOrder' });
      }
    }
  }
}
