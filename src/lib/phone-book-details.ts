import type { PhoneBookEntry } from '@/contract/phone-book';

import type { OrderDraft } from './order-draft';
import { looksLikePhone, phoneDigits } from './phone';

export type ContactDetails = Pick<OrderDraft, 'name' | 'phone' | 'address'>;

const MOST_PHONES = 2;
const DIRECTION_MARKS = /[\u202a-\u202e]/g;

/** Chat apps add their own copy of a number to a contact, so each is taken once. */
export function detailsOf({ name, phones, address }: PhoneBookEntry): ContactDetails {
  const numbers = phones.map((phone) => phone.replace(DIRECTION_MARKS, '').trim());
  const keys = numbers.map(phoneDigits);
  const distinct = numbers.filter((phone, index) => keys.indexOf(phoneDigits(phone)) === index);
  return {
    // Android calls a nameless contact by its number.
    name: looksLikePhone(name, 5) ? '' : name.trim(),
    phone: distinct.slice(0, MOST_PHONES).join(' / '),
    address,
  };
}
