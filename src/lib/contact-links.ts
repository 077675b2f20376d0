import { diallableNumbers } from './phone';

const SRI_LANKAN_LANDLINE = /^\+94[^7]/;

/** For the first valid number in a phone field. */
export function callLink(phone: string | null): string | null {
  const [number] = diallableNumbers(phone);
  return number ? `tel:${number}` : null;
}

/** A WhatsApp chat with `draft` typed but not sent. A landline seldom has one, so it gets no link. */
export function chatLink(phone: string | null, draft?: string): string | null {
  const number = diallableNumbers(phone).find((each) => !SRI_LANKAN_LANDLINE.test(each));
  if (!number) return null;
  return `https://wa.me/${number.slice(1)}${draft ? `?text=${encodeURIComponent(draft)}` : ''}`;
}
