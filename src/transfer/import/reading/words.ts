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

const CASH = ours(payments.cash);
const BANK = `${ours(payments.bank)}, bank transfer, bank deposit, direct bank transfer, transfer, bacs`;
const CARD = `${ours(payments.card)}, credit card, debit card, visa, mastercard, stripe, shopify payments`;
const ON_DELIVERY = 'cod, cash on delivery, cash on delivery (cod)';
const AWAITING_PAYMENT = 'pending payment, on hold, wc-pending, wc-on-hold';
const paidBy = (methods: string): string =>
  methods.replace(/[^,]+/g, 'paid $&, paid by $&, $& paid');

export const UNPAID_WORDS = vocabulary({ onDelivery: ON_DELIVERY, awaited: AWAITING_PAYMENT });

/** What owners write for a fee, a discount or an advance of nothing. */
export const ZERO_WORDS = vocabulary({
  zero: `${NO}, free, free delivery, pickup, self pickup, collect, not paid, නොමිලේ, இலவசம்`,
});

export const FLAG_WORDS = vocabulary({
  yes: `${YES}, 1, active`,
  no: `${NO}, 0, inactive, draft, archived`,
});

export const STAGE_WORDS = vocabulary<Stage>({
  New: `${ours(status.New)}, ${NO}, ${AWAITING_PAYMENT}, pending, open, unfulfilled, not delivered`,
  Processing: `${ours(status.Processing)}, in progress, preparing, ready, partial, wc-processing`,
  Delivered: `${ours(status.Delivered)}, ${YES}, completed, complete, fulfilled, shipped, sent,
    dispatched, closed, collected, picked up, wc-completed, භාර දුන්නා, விநியோகிக்கப்பட்டது`,
  Cancelled: `${ours(status.Cancelled)}, canceled, cancel, refunded, failed, void, voided, restocked,
    returned, return, rejected, wc-cancelled, wc-refunded, wc-failed, අවලංගු, ரத்து, இரத்து`,
});

export const SETTLEMENT_WORDS = vocabulary({
  paid: `${ours(status.Paid)}, ${YES}, fully paid, paid in full, full, settled, partially refunded,
    ${paidBy([CASH, BANK, CARD].join())}, full paid, full payment, ගෙව්වා, செலுத்தப்பட்டது`,
  partial: `${ours(status.Partial)}, partially paid, part paid, advance paid, advance`,
  unpaid: `${ours(status.Unpaid)}, ${NO}, not paid, pending, pending payment, due, credit,
    authorized, voided, expired, ගෙවා නැත, செலுத்தப்படாதது`,
  refunded: 'refunded, wc-refunded',
  cancelled: ours(status.Cancelled),
});

export const METHOD_WORDS = vocabulary<PaymentMethod>({
  cash: `${CASH}, ${paidBy(CASH)}, ${ON_DELIVERY}`,
  bank: `${BANK}, ${paidBy(BANK)}`,
  card: `${CARD}, ${paidBy(CARD)}`,
  other: ours(payments.other),
});

const TOTAL = '(grand|sub|net)?totals?|sum|(මුළු|උප)?එකතුව|(துணை)?மொத்தம்'.normalize('NFKD');
export const IS_TOTAL = new RegExp(`^(${TOTAL})(rs|lkr)?$`);
export const MENTIONS_TOTAL = new RegExp('total|එකතුව|මුළු|மொத்த'.normalize('NFKD'));

/** As in "Cancelled by customer". */
export const STARTS_CANCELLED = /^(order )?(cancell?ed|returned|rejected)\b/i;
