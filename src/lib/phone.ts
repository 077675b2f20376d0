import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A whole number's international digits, as in `94771234567`; of part of one, the digits that matter. */
export function phoneDigits(typed: string): string {
  const phone = parsePhoneNumberFromString(typed, 'LK');
  return phone?.isPossible() ? phone.number.slice(1) : typed.replace(/\D/g, '').replace(/^0+/, '');
}

/** A phone field often holds two numbers: "077 123 4567 / 011 234 5678". */
const numbersIn = (field: string | null): string[] =>
  (field ?? '').replace(/^(0(?: ?\d){9}) +(?=[0+])/, '$1/').split(/[/,;]/);

export function phoneKeys(field: string | null): string[] {
  return numbersIn(field).map(phoneDigits).filter(Boolean);
}

/** The field's valid numbers, as in `+94771234567`. */
export function diallableNumbers(field: string | null): string[] {
  return numbersIn(field).flatMap((typed) => {
    const phone = parsePhoneNumberFromString(typed, 'LK');
    return phone?.isValid() ? [phone.number] : [];
  });
}

export function sharePhone(a: string | null, b: string | null): boolean {
  const known = phoneKeys(a);
  return phoneKeys(b).some((key) => known.includes(key));
}

/** Whether a search is a phone number, or at least `minDigits` of one, and nothing else. */
export function looksLikePhone(text: string, minDigits: number): boolean {
  return /^[\d\s()+.\u202a-\u202c-]+$/.test(text) && text.replace(/\D/g, '').length >= minDigits;
}

/**
 * What a phone key may hold if these digits are its start, its end or all of it. A space stands for
 * the start. Zeros in front may be a dialling prefix, or the first of the last digits.
 */
export function phoneFragments(typed: string): string[] {
  const digits = typed.replace(/\D/g, '');
  const national = digits.replace(/^(00)?940?|^0/, '');
  const whole = national.length === 9;
  return [digits, ` ${digits.replace(/^00(?=\d)/, '')}`, whole ? national : ` 94${national}`];
}
