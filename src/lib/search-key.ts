const ACCENTS_AND_JOINERS = /[\u0300-\u036f]|[\u200b-\u200f\u2060\ufeff]/g;

/**
 * The form in which names are compared. Keyboards spell one Sinhala or Tamil letter with different
 * code points, and with or without joiners. Decomposing also lets half a typed vowel sign match.
 */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_JOINERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}
