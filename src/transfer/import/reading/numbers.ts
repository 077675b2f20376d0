export const NEGATIVE = /^\((.*)\)$|^([^\d/]{0,8})[-−–](.{1,60})$/;

// Not grams: 500 g at a price for the kilo is not 500 of them.
const COUNTING_WORDS = /^[x×] ?| ?(x|×|kgs?|pcs?|nos?|pieces?|ක්)\.?$/i;
const FRACTION = /^(?:(\d+) )?([13])[/⁄]([248])$/;

/** A quantity as the order editor takes it: "1 1/2" and "1½ kg" are "1.5". */
export function bareCount(text: string): string {
  const count = text.replace(COUNTING_WORDS, '');
  const spelledOut = count.replace(/ ?[¼½¾]/, (sign) => ` ${sign.trim().normalize('NFKD')}`).trim();
  const [, whole = 0, over, under] = FRACTION.exec(spelledOut) ?? [];
  const part = Number(over) / Number(under);
  return part < 1 ? String(Number(whole) + part) : count;
}
