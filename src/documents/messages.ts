import type { Language, Profile } from '@/contract/records';
import type { ReminderRecords } from '@/db/repos/debts';
import type { ReceiptRecords } from '@/db/repos/receipts';
import { dayOf } from '@/lib/days';
import { owedOn } from '@/lib/debts';
import { orderLabel } from '@/lib/order-number';

import { wordingFor } from './wording';

// Texts for a customer's chat, in their language. The owner's notes are in none of them.

export interface ChatMessage {
  phone: string | null;
  text: string;
}

type Paragraph = (string | false | null | undefined)[];

/** A reminder adds up any further orders on one line. */
const ORDERS_LISTED = 10;

const textOf = (...paragraphs: Paragraph[]): string =>
  paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

function phrasesFor(language: Language, business: Profile) {
  const { t, format } = wordingFor(language, business);
  return {
    t,
    format,
    sum: (label: string, amount: number): string => `${label}: ${format.money(amount)}`,
    howToPay: business.bankDetails && `${t('receipts.howToPay')}:\n${business.bankDetails}`,
  };
}

export function reminderOf(
  { customer, business, debts }: ReminderRecords,
  appLanguage: Language,
): ChatMessage {
  const { t, format, sum, howToPay } = phrasesFor(customer.language ?? appLanguage, business);
  const listed = debts.length > ORDERS_LISTED ? debts.slice(0, ORDERS_LISTED - 1) : debts;
  const others = debts.slice(listed.length);
  const eachOrder = listed.map((debt) => {
    const order = t('orders.title', { number: orderLabel(debt) });
    return sum(`${order} (${format.day(dayOf(debt.createdAt))})`, debt.balance);
  });
  const text = textOf(
    [
      t('messages.hello', { name: customer.name }),
      t('messages.reminder', { business: business.name }),
    ],
    [
      ...eachOrder,
      others.length > 0 &&
        sum(t('messages.moreOrders', { orders: format.count(others.length) }), owedOn(others)),
    ],
    [sum(t('messages.toPay'), owedOn(debts))],
    [howToPay ?? t('messages.replyToPay')],
    [t('messages.alreadyPaid')],
  );
  return { phone: customer.phone, text };
}

export function confirmationOf(
  { order, business, language }: ReceiptRecords,
  appLanguage: Language,
): ChatMessage {
  const { t, format, sum, howToPay } = phrasesFor(language ?? appLanguage, business);
  const { customer, discount, deliveryFee, quoted, paid, balance, dueDate } = order;
  const eachLine = order.lines.map(({ name, qty, unit, unitPrice, amount }) =>
    sum(`${name} (${format.quantity(qty, unit)} × ${format.money(unitPrice)})`, amount),
  );
  const text = textOf(
    [
      customer && t('messages.hello', { name: customer.name }),
      t('messages.confirmed', { business: business.name }),
    ],
    [
      t('orders.title', { number: orderLabel(order) }),
      ...eachLine,
      discount > 0 && sum(t('money.discount'), -discount),
      deliveryFee > 0 && sum(t('money.deliveryFee'), deliveryFee),
    ],
    [
      sum(t('money.total'), quoted),
      paid !== 0 && sum(t('money.paid'), paid),
      sum(t(balance < 0 ? 'orders.overpaid' : 'money.balance'), Math.abs(balance)),
    ],
    [
      dueDate && `${t('editor.dueDate')}: ${format.day(dueDate)}`,
      customer?.address && `${t('common.address')}: ${customer.address}`,
    ],
    [balance > 0 && howToPay],
  );
  return { phone: customer?.phone ?? null, text };
}
