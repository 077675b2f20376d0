import type { PaymentMethod, Stage } from '@/contract/records';
import { STRINGS } from '@/i18n/strings';

import { wordKey } from '../headings';

export type Vocabulary<Meaning> = ReadonlyMap<string, Meaning>;

function vocabulary<Meaning extends string>(words: Record<Meaning, string>): Vocabulary<Meaning> {
  return new Map(
    (Object.entries(words) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(',').map((word) => [wordKey(word), meaning] as const),
    ),
  );
}

const { status, payments } = STRINGS;
const ours = (phrase: Record<string, string>): string => Object.values(phrase).join();

const YES = 'yes, y, true, ok, done, ✓, ✔, ✅, ඔව්, ஆம்';
const NO = 'no, n, false, not yet, නැත, නෑ, இல்லை';

export const FLAG_WORDS = vocabulary({
  yes: `${YES}, 1, active`,
  no: `${NO}, 0, inactive, draft, archived`,
});

export const STAGE_WORDS = vocabulary<Stage>({
  New: `${ours(status.New)}, ${NO}, pending, pending payment, on hold, open, unfulfilled,
    not delivered, wc-pending, wc-on-hold`,
  Processing: `${ours(status.Processing)}, in progress, preparing, ready, partial, wc-processing`,
  Delivered: `${ours(status.Delivered)}, ${YES}, completed, complete, fulfilled, shipped, sent,
    closed, collected, picked up, wc-completed, භාර දුන්නා, விநியோகிக்கப்பட்டது`,
  Cancelled: `${ours(status.Cancelled)}, canceled, cancel, refunded, failed, void, voided, restocked,
    wc-cancelled, wc-refunded, wc-failed, අවලංගු, ரத்து, இரத்து`,
});

export const SETTLEMENT_WORDS = vocabulary({
  paid: `${ours(status.Paid)}, ${YES}, fully paid, paid in full, full, settled, partially refunded,
    ගෙව්වා, செலுத்தப்பட்டது`,
  partial: `${ours(status.Partial)}, partially paid, part paid, advance paid, advance`,
  unpaid: `${ours(status.Unpaid)}, ${NO}, not paid, pending, pending payment, due, credit,
    authorized, voided, expired, ගෙවා නැත, செலுத்தப்படாதது`,
  refunded: 'refunded, wc-refunded',
  cancelled: ours(status.Cancelled),
});

export const METHOD_WORDS = vocabulary<PaymentMethod>({
  cash: `${ours(payments.cash)}, cod, cash on delivery, cash on delivery (cod)`,
  bank: `${ours(payments.bank)}, bank transfer, bank deposit, direct bank transfer, transfer, bacs`,
  card: `${ours(payments.card)}, credit card, debit card, visa, mastercard, stripe, shopify payments`,
  other: ours(payments.other),
});

const TOTAL = '(grand|sub|net)?totals?|sum|(මුළු|උප)?එකතුව|(துணை)?மொத்தம்'.normalize('NFKD');
export const IS_TOTAL = new RegExp(`^(${TOTAL})(rs|lkr)?$`);
export const MENTIONS_TOTAL = new RegExp('total|එකතුව|மொத்த'.normalize('NFKD'));
