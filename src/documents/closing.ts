import { SCHEMES } from '@/constants/theme';
import type { Formatter } from '@/i18n/formatter';

import { html, type Content, type Markup } from './markup';
import type { Wording } from './wording';

export const CLOSING_CSS = `
  .closing { display: flex; flex-flow: row-reverse wrap; align-items: flex-start; gap: 16px; margin-top: 16px }
  .sums { min-width: 57% }
  .sums .row { padding-block: 2px }
  .sums .balance { margin-top: 8px; padding-block: 10px; font-size: 28px; font-weight: 600 }
  .how-to-pay { flex: 220px; padding: 12px 16px; border: 1px solid ${SCHEMES.light.outline}; border-radius: 16px; font-size: 20px }`;

export const sumLine = (label: string, money: string, look = ''): Markup =>
  html`<p class="row ${look}"><span>${label}</span> <span class="amount">${money}</span></p>`;

/** It has no sign, so the label says who owes whom. */
export const balanceLine = (label: string, balance: number, format: Formatter): Markup =>
  sumLine(label, format.money(Math.abs(balance)), `balance ${balance > 0 ? 'amber' : 'green'}`);

/** A document's sums and how to pay, which stay together on one page. */
export function closing(sums: Content, bankDetails: string | null, { t }: Wording): Markup {
  const howToPay =
    bankDetails &&
    html`<div class="how-to-pay">
      <h3>${t('receipts.howToPay')}</h3>
      <p>${bankDetails}</p>
    </div>`;
  return html`<div class="closing whole">
    <div class="sums">${sums}</div>
    ${howToPay}
  </div>`;
}
