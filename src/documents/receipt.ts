import { PAYMENT_TONE } from '@/constants/payment-tone';
import { SCHEMES } from '@/constants/theme';
import type { Language, Profile } from '@/contract/records';
import type { Order } from '@/db/repos/order-detail';
import { dayOf } from '@/lib/days';
import { orderLabel } from '@/lib/order-number';
import { waivedOn } from '@/lib/payment-rules';

import { balanceLine, closing, sumLine } from './closing';
import { buildCustomerDocument } from './customer-document';
import { pill } from './frame';
import { html, type Content, type Markup } from './markup';
import type { Printable } from './page';
import { wordingFor, type Wording } from './wording';

const { outline } = SCHEMES.light;

const RECEIPT_CSS = `
  .rate { max-width: 32%; text-align: right }
  .lines .amount { min-width: 21% }
  .sums .total { font-size: 26px; font-weight: 600 }
  .payments { margin-top: 6px; padding-top: 8px; border-top: 1px solid ${outline} }`;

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
  const waived = waivedOn(order);
  const sum = (label: string, amount: number, look = ''): Markup =>
    sumLine(label, format.money(amount), look);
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
    waived > 0 && sum(t('status.Cancelled'), waived),
    balanceLine(t(balance < 0 ? 'orders.overpaid' : 'money.balance'), balance, format),
  ];
}

/** The notes on an order, its payments and its customer are the owner's own, and stay off it. */
export function receiptOf(order: Order, business: Profile, language: Language): Printable {
  const wording = wordingFor(language, business);
  const { t, format } = wording;
  const number = orderLabel(order);
  const { customer, dueDate, paymentStatus, balance } = order;
  const bankDetails = balance > 0 ? business.bankDetails : null;

  return buildCustomerDocument(wording, {
    title: t('receipts.title', { number }),
    fileName: t('receipts.fileName', { number, business: business.name }),
    language,
    business,
    customer,
    facts: [
      [t('payments.date'), format.day(dayOf(order.createdAt))],
      [t('editor.dueDate'), dueDate && format.day(dueDate)],
      [t('orders.paymentFilter'), pill(t(`status.${paymentStatus}`), PAYMENT_TONE[paymentStatus])],
    ],
    css: RECEIPT_CSS,
    content: [lineTable(order, wording), closing(sums(order, wording), bankDetails, wording)],
  });
}
