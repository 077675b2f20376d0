import { HERO, SCHEMES, type Tone } from '@/constants/theme';
import type { Profile } from '@/contract/records';

import { html, type Content, type Markup } from './markup';

export type Party = Pick<Profile, 'name' | 'phone' | 'address'>;

export interface Letterhead {
  business: Profile;
  title: string;
  /** Null while an order's customer has not reached this phone. */
  customer: Party | null;
  customerLabel: string;
  /** One without a value is left out. */
  facts: [label: string, value: Content][];
}

// Paper is white, whatever the app's scheme.
const { ink, tint, inset, outline } = SCHEMES.light;

const toneRules = (Object.keys(tint) as Tone[])
  .map((tone) => `.${tone} { color: ${ink[tone]}; background: ${tint[tone]} }`)
  .join('');

// The type is large because most customers read the whole width of the sheet on a phone.
// Rows are blocks and not a table's, which WebKit would cut in two at the end of a page.
export const FRAME_CSS = `
  body { font-size: 22px; line-height: 1.45 }
  h1, h2, h3, b { font-weight: 600 }
  h1 { font-size: 36px; line-height: 1.35 }
  h2 { font-size: 28px }
  h3, .quiet { font-size: 20px; color: ${ink.neutral} }
  header { padding: 22px 28px; border-radius: 24px; color: ${ink.onHero}; background: ${HERO.gradient[0]} }
  footer { margin-top: 22px; padding: 14px 16px 0; border-top: 1px solid ${outline}; text-align: center }
  .parties { display: flex; gap: 24px; padding: 22px 16px 16px }
  .customer { flex: 1; padding-top: 8px }
  .facts { max-width: 58%; margin-left: auto; text-align: right }
  .fact { display: flex; justify-content: space-between; align-items: baseline; gap: 20px; margin-top: 2px }
  .pill { display: inline-block; padding: 1px 14px; border-radius: 18px; font-size: 20px }
  .whole, .row { break-inside: avoid }
  .row { display: flex; align-items: baseline; gap: 16px; padding: 8px 16px; border-radius: 12px }
  .row > :first-child { flex: 1 }
  .striped > :nth-child(even) { background: ${inset} }
  .amount { flex: none; text-align: right; white-space: nowrap }
  ${toneRules}`;

const lineOf = (text: string | null): Content => text && html`<p>${text}</p>`;

const factOf = ([label, value]: Letterhead['facts'][number]): Content =>
  value && html`<p class="fact"><span class="quiet">${label}</span> <span>${value}</span></p>`;

export const pill = (text: string, tone: Tone): Markup => html`<b class="pill ${tone}">${text}</b>`;

/** Puts a customer's document between the business's banner and its footer. */
export function framed(
  { business, title, customer, customerLabel, facts }: Letterhead,
  content: Content,
): Markup {
  const addressee =
    customer &&
    html`<div class="customer">
      <h3>${customerLabel}</h3>
      <p><b>${customer.name}</b></p>
      <div class="quiet">${[customer.phone, customer.address].map(lineOf)}</div>
    </div>`;
  return html`
    <header>
      <h1>${business.name}</h1>
      ${[business.address, business.phone].map(lineOf)}
    </header>
    <main>
      <div class="parties">
        ${addressee}
        <div class="facts">
          <h2>${title}</h2>
          ${facts.map(factOf)}
        </div>
      </div>
      ${content}
    </main>
    ${business.receiptFooter && html`<footer class="quiet">${business.receiptFooter}</footer>`}
  `;
}
