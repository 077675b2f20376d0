import type { Script } from '@/constants/typography';

const SINHALA = /[\u0d80-\u0dff]/;
const TAMIL = /[\u0b80-\u0bff]/;
// Joiners stay with their word, or conjuncts such as ශ්‍රී fall apart.
const NATIVE_WORD =
  /([\u0d80-\u0dff][\u0d80-\u0dff\u200c-\u200d]*|[\u0b80-\u0bff][\u0b80-\u0bff\u200c-\u200d]*)/;

/** Any Sinhala or Tamil in a text decides, since their faces also have Latin letters. */
export function scriptOf(text: string): Script {
  if (SINHALA.test(text)) return 'sinhala';
  return TAMIL.test(text) ? 'tamil' : 'latin';
}

/** Splits a text into Sinhala or Tamil words and the Latin, digits and spaces between them. */
export function scriptRuns(text: string): { text: string; script: Script }[] {
  return text
    .split(NATIVE_WORD)
    .filter(Boolean)
    .map((run) => ({ text: run, script: scriptOf(run) }));
}
