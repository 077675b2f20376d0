import type { TFunction } from 'i18next';

import { PAYMENT_TONE } from '@/constants/payment-tone';
import { SCHEMES } from '@/constants/theme';
import type { Language, Profile } from '@/contract/records';
import type { Order } from '@/db/repos/order-detail';
import { i18n } from '@/i18n';
import { formatterFor, type Formatter } from '@/i18n/formatter';
import { currencyOf } from '@/lib/currency';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';

import { FRAME_CSS, framed, pill, type Letterhead } from './frame';
import { html, type Content, type Markup } from './markup';
import { A4, type Printable } from './page';

interface Wording {
  t: TFunction;
  format: Formatter;
}

const { outline } = SCHEMES.light;

const RECEIPT_CSS = `
  .rate { max-width: 32%; text-align: right }
  .lines .amount { min-width: 21% }
  .closing { display: flex; flex-flow: row-reverse wrap; align-items: flex-start; gap: 16px; margin-top: 16px }
  .sums { min-width: 57% }
  .sums .row { padding-block: 2px }
  .sums .total { font-size: 26px; font-weight: 600 }
  .sums .balance { margin-top: 8px; padding-block: 10px; font-size: 28px; font-weight: 600 }
  .payments { margin-top: 6px; padding-top: 8px; border-top: 1px solid ${outline} }
  .how-to-pay { flex: 220px; padding: 12px 16px; border: 1px solid ${outline}; border-radius: 16px; font-size: 20px }`;

function lineTable({ lines }: Order, { t, format }: Wording): Markup {
  const rows = lines.map(
    ({ name, qty, unit, unitPrice, amount }) =>
      html`<div role="row" class="row">
        <span role="cell">${name}</span>
        <span role="cell" class="rate quiet"
          >${format.quantity(qty, unit)} × ${format.money(unitPrice)}</span
        >
        <span role="cell" class="amount">${format.money(amount)}</span>
      </div>`,
  );
  return html`<div role="table" class="lines striped">
    <div role="row" class="row quiet">
      <b role="columnheader">${t('editor.item')}</b>
      <b role="columnheader" class="rate">${t('receipts.rate')}</b>
      <b role="columnheader" class="amount">${t('payments.amount')}</b>
    </div>
    ${rows}
  </div>`;
}

function sums(order: Order, { t, format }: Wording): Content {
  const { subtotal, discount, deliveryFee, quoted, payments, paid, balance } = order;
  const sum = (label: string, amount: number, look = ''): Markup =>
    html`<p class="row ${look}">
      <span>${label}</span> <span class="amount">${format.money(amount)}</span>
    </p>`;
  const eachPayment = payments.map(({ paidAt, method, amount }) =>
    sum(
      `${format.day(paidAt)} · ${t(amount < 0 ? 'cancelling.refund' : `payments.${method}`)}`,
      amount,
      'quiet',
    ),
  );
  return [
    discount + deliveryFee > 0 && sum(t('money.subtotal'), subtotal),
    discount > 0 && sum(t('money.discount'), -discount),
    deliveryFee > 0 && sum(t('money.deliveryFee'), deliveryFee),
    sum(t('money.total'), quoted, 'total'),
    html`<div class="payments">${eachPayment} ${sum(t('money.paid'), paid)}</div>`,
    sum(
      t(balance < 0 ? 'orders.overpaid' : 'money.balance'),
      Math.abs(balance),
      `balance ${balance > 0 ? 'amber' : 'green'}`,
    ),
  ];
}

/** The notes on an order, its payments and its customer are the owner's own, and stay off it. */
export function receiptOf(order: Order, business: Profile, language: Language): Printable {
  const t = i18n.getFixedT(language);
  const format = formatterFor(language, currencyOf(business.currency));
  const number = orderLabel(order);
  const title = t('receipts.title', { number });
  const { customer, dueDate, paymentStatus, balance } = order;

  const letterhead: Letterhead = {
    business,
    title,
    customer,
    customerLabel: t('editor.customer'),
    facts: [
      [t('payments.date'), format.day(dayOf(order.createdAt))],
      [t('editor.dueDate'), dueDate && format.day(dueDate)],
      [t('orders.paymentFilter'), pill(t(`status.${paymentStatus}`), PAYMENT_TONE[paymentStatus])],
    ],
  };
  const howToPay =
    balance > 0 &&
    business.bankDetails &&
    html`<div class="how-to-pay">
      <h3>${t('receipts.howToPay')}</h3>
      <p>${business.bankDetails}</p>
    </div>`;
  const closing = html`<div class="closing whole">
    <div class="sums">${sums(order, { t, format })}</div>
    ${howToPay}
  </div>`;

  return {
    title,
    fileName: t('receipts.fileName', { number, business: business.name }),
    language,
    paper: A4,
    css: FRAME_CSS + RECEIPT_CSS,
    body: framed(letterhead, [lineTable(order, { t, format }), closing]),
  };
}
