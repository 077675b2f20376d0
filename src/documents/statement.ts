import { SCHEMES } from '@/constants/theme';
import type { Day, Language } from '@/contract/records';
import type { StatementRecords } from '@/db/repos/statements';
import { netChange, type Ledger, type Movement } from '@/lib/ledger';
import { orderLabel } from '@/lib/order-number';
import { isAllTime } from '@/lib/periods';

import { balanceLine, closing, sumLine } from './closing';
import { buildCustomerDocument } from './customer-document';
import { html, type Content, type Markup } from './markup';
import type { Printable } from './page';
import { wordingFor, type Wording } from './wording';

const STATEMENT_CSS = `
  .entries { font-size: 19px }
  .entries .row { gap: 8px }
  .entries .row > .day { flex: none; width: 21% }
  .entries .what { flex: 1 }
  .entries .amount { min-width: 18% }
  .entries .received { color: ${SCHEMES.light.ink.green} }`;

function describe(movement: Movement, { t, format }: Wording): string {
  const number = orderLabel(movement);
  if (movement.kind === 'order') return t('orders.title', { number });
  return movement.kind === 'cancellation'
    ? t('statements.cancelled', { number, kept: format.money(movement.kept) })
    : t(`statements.${movement.kind}`, { number, method: t(`payments.${movement.method}`) });
}

function entryTable({ range, opening, entries }: Ledger, wording: Wording): Markup {
  const { t, format } = wording;
  // The period above the table gives the year, if there is only one.
  const oneYear = range.from.slice(0, 4) === range.to.slice(0, 4);
  const dateOf = (day: Day): string =>
    oneYear ? format.dateAs('dayThisYear', day) : format.day(day);
  const row = (day: Day | null, what: string, change: number | null, balance: number): Markup =>
    html`<div role="row" class="row">
      <span role="cell" class="day quiet">${day && dateOf(day)}</span>
      <span role="cell" class="what">${what}</span>
      <span role="cell" class="amount ${(change ?? 0) < 0 && 'received'}"
        >${change !== null && format.money(change)}</span
      >
      <span role="cell" class="amount">${format.money(balance)}</span>
    </div>`;
  return html`<div role="table" class="entries striped">
    <div role="row" class="row quiet">
      <b role="columnheader" class="day">${t('payments.date')}</b>
      <b role="columnheader" class="what">${t('statements.details')}</b>
      <b role="columnheader" class="amount">${t('payments.amount')}</b>
      <b role="columnheader" class="amount">${t('money.balance')}</b>
    </div>
    ${row(isAllTime(range) ? null : range.from, t('statements.opening'), null, opening)}
    ${entries.map((entry) => row(entry.day, describe(entry, wording), entry.change, entry.balance))}
  </div>`;
}

function sums(ledger: Ledger, { t, format }: Wording): Content {
  const totalOf = (kind: Movement['kind']): number =>
    netChange(ledger.entries.filter((entry) => entry.kind === kind));
  const refunded = totalOf('refund');
  const outcome = t(ledger.closing < 0 ? 'statements.credit' : 'statements.closing');
  return [
    sumLine(t('statements.opening'), format.money(ledger.opening)),
    sumLine(t('shell.orders'), format.money(totalOf('order') + totalOf('cancellation'))),
    sumLine(t('payments.title'), format.money(totalOf('payment'))),
    refunded > 0 && sumLine(t('statements.refunds'), format.money(refunded)),
    balanceLine(outcome, ledger.closing, format),
  ];
}

/** Like a receipt, it has none of the owner's notes. */
export function statementOf(records: StatementRecords, language: Language, today: Day): Printable {
  const { customer, business, range } = records;
  const wording = wordingFor(language, business);
  const { t, format } = wording;
  const title = t('statements.title');
  // A past period can close on a balance that has since been paid.
  const bankDetails = records.closing > 0 && customer.outstanding > 0 ? business.bankDetails : null;

  return buildCustomerDocument(wording, {
    title,
    fileName: `${title} - ${customer.name} - ${today}`,
    language,
    business,
    customer,
    facts: [
      [t('calendar.period'), isAllTime(range) ? t('calendar.allTime') : format.briefRange(range)],
      [t('payments.date'), format.day(today)],
    ],
    css: STATEMENT_CSS,
    content: [entryTable(records, wording), closing(sums(records, wording), bankDetails, wording)],
  });
}
