import type { Paper } from '@/contract/printer';
import type { Language } from '@/contract/records';
import type { Dispatch, Parcel, ParcelChoice } from '@/db/repos/parcels';
import { i18n } from '@/i18n';
import { formatterFor } from '@/i18n/formatter';
import { currencyOf } from '@/lib/currency';
import { orderLabel } from '@/lib/order-number';

import type { Party } from './frame';
import { html, type Content, type Markup } from './markup';
import type { Printable } from './page';

const A6: Paper = { width: 298, height: 420, margin: 14 };

// Black lines and no fills, for thermal printers and photocopiers.
const LABEL_CSS = `
  article { display: flex; flex-direction: column; min-height: 500px; break-inside: avoid;
    border: 2px solid; border-radius: 12px; color: black; font-size: 14px; line-height: 1.4 }
  article + article { break-before: page }
  @media screen { article + article { margin-top: 24px } }
  article > * { padding: 0.7em 14px }
  article > * + * { border-top: 2px solid }
  h1, h2, b { font-weight: 600 }
  h1 { font-size: 1.5em }
  h2 { font-size: 0.9em; text-transform: uppercase }
  .recipient { flex-grow: 1 }
  .recipient p { font-size: 1.4em }
  .recipient b { font-size: 1.2em }
  .cash { text-align: center }
  .cash b { font-size: 1.4em }
  .cash .amount { font-size: 2.3em; white-space: nowrap }
  .crowded { font-size: 10px }`;

const LETTERS_TO_A_LINE = 26;
const ROOMY_LINES = 10;

/** Roughly how many lines a party's details take. */
const lineCount = (party: Party | null): number =>
  [party?.name, party?.address, party?.phone]
    .flatMap((text) => text?.split('\n') ?? [])
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / LETTERS_TO_A_LINE)), 0);

const detailsOf = (party: Party | null): Content =>
  party && [
    html`<p><b>${party.name}</b></p>`,
    [party.address, party.phone].map((text) => text && html`<p>${text}</p>`),
  ];

/** One label to a page. Nothing is ever cut off: a very long address runs on to another. */
export function labelsOf(
  { sender, parcels }: Dispatch,
  choice: ParcelChoice,
  language: Language,
): Printable {
  const t = i18n.getFixedT(language);
  const format = formatterFor(language, currencyOf(sender.currency));

  function labelOf({ recipient, balance, ...order }: Parcel): Markup {
    const cash =
      balance > 0
        ? html`<h2>${t('labels.cashToCollect')}</h2>
            <p><b class="amount">${format.money(balance)}</b></p>`
        : html`<p><b>${t('labels.nothingToCollect')}</b></p>`;
    const crowded = lineCount(recipient) + lineCount(sender) > ROOMY_LINES;
    return html`<article class="${crowded && 'crowded'}">
      <h1>${t('orders.title', { number: orderLabel(order) })}</h1>
      <div class="recipient">
        <h2>${t('labels.to')}</h2>
        ${detailsOf(recipient)}
      </div>
      <div class="cash">${cash}</div>
      <div>
        <h2>${t('labels.from')}</h2>
        ${detailsOf(sender)}
      </div>
    </article>`;
  }

  const title =
    'day' in choice
      ? `${t('labels.many')} ${choice.day}`
      : [t('labels.one'), ...parcels.map(orderLabel)].join(' ');
  return {
    title,
    fileName: `${title} - ${sender.name}`,
    language,
    paper: A6,
    css: LABEL_CSS,
    body: html`<main>${parcels.map(labelOf)}</main>`,
  };
}
