import { searchKey } from '../search-key';
import type { Catalogue } from './catalogue';
import { phrasesOf, type Phrase } from './phrases';
import {
  COLOURS,
  isEveryday,
  isNumeral,
  MONTH_NUMBERS,
  SIZES,
  STREETS,
  tokensOf,
} from './vocabulary';

export interface BuyerDetails {
  /** The name that stands with the address or phone number. */
  name: string | null;
  /** What the writer says that they are called. */
  introduced: string | null;
  address: string | null;
  phones: string[];
  /** Each line without those, so that a house number is no quantity and no date. */
  rest: string[];
}

const HOUSE = '(?:to )?(?:(?:no|අංක|නො|இல)[.: ]{0,3})?\\d{1,4}[a-z]?(?:[/-][a-z\\d]{1,3}){0,3}';
const HOUSE_ALONE = new RegExp(`^${HOUSE}$`, 'i');
const HOUSE_FIRST = new RegExp(`^${HOUSE}[ ,]`, 'i');
const PROPER_NAME = /^[a-z\u00c0-\u024f\u0b80-\u0bff\u0d80-\u0dff\u200c-\u200d.'’ -]{2,60}$/i;
const POSTAL_NUMBER = /[ -]\d{1,5}\.?$/;
const INTRODUCTION =
  /(?:\b(?:[Mm]y name is|[Tt]his is|I am|I['’]m)((?: [A-Z][A-Za-z]{0,30}(?![\w'’])){1,4})|(?:මගේ නම|(?:என்|எனது) பெயர்)((?: [^ .]{2,30}){1,2})\.?$)/;
const LEADS_TO_PLACE = /(?:\bto|\baddress(?: is| eka)?|ලිපිනය|முகவரி)$/i;
const LONGEST_ADDRESS = 6;

const wordsOf = (text: string): string[] =>
  tokensOf(searchKey(text)).filter((token) => token.length > 1 || isNumeral(token));
const isStreet = (text: string): boolean =>
  wordsOf(text)
    .slice(1)
    .some((w) => STREETS.has(w));
const endsInStreet = (text: string): boolean => STREETS.has(wordsOf(text).at(-1) ?? '');
const tidy = (text: string): string =>
  text.replace(/^to /i, '').replace(/^[ -]{1,3}|[ .!-]{1,3}$/g, '');

/** Whether some words are about nothing that the shop sells, and are not small talk. */
type IsProper = (text: string) => boolean;

function mayBeName(text: string, isProper: IsProper): boolean {
  const words = wordsOf(text);
  const describesGoods = [COLOURS, SIZES].some((kind) => kind.has(words.at(-1) ?? ''));
  return PROPER_NAME.test(text) && words.length <= 5 && !describesGoods && isProper(text);
}

const isCapitalised = (text: string): boolean => !/(^| )(?!de )[a-z]/.test(text);
/** Initials count as a part. */
const isFullName = (text: string): boolean => /[^ .][ .]+[^ .]/.test(text) && isCapitalised(text);

function addressIn(phrases: Phrase[], isProper: IsProper): Phrase[] {
  const isTown = (text: string): boolean =>
    PROPER_NAME.test(text.replace(POSTAL_NUMBER, '').replace(/["“”]/g, '')) &&
    wordsOf(text).length <= 3;
  const isPlace = (text: string): boolean => isProper(text.replace(HOUSE_FIRST, ''));

  function continues(last: Phrase, next: Phrase, afterName: boolean): boolean {
    if (next.label === 'town') return true;
    if (next.label || next.line > last.line + 1 || !isPlace(next.text)) return false;
    if (isStreet(next.text)) return true;
    // On a line of its own, a town looks like a name. So the address must still be wanting one.
    const wantsTown = endsInStreet(last.text) || HOUSE_ALONE.test(last.text);
    const isNoName = afterName && !last.text.endsWith('.') && wordsOf(next.text).length === 1;
    return isTown(next.text) && (next.afterComma || wantsTown || isNoName);
  }

  function blockAt(start: number): Phrase[] {
    const block = phrases.slice(start, start + 1);
    const lead = phrases[start - 1]?.text ?? '';
    const afterName = PROPER_NAME.test(lead) && isProper(lead);
    for (const last of block) {
      const next = phrases[start + block.length];
      if (block.length < LONGEST_ADDRESS && next && continues(last, next, afterName))
        block.push(next);
    }
    return block;
  }

  function startsAddress({ text, label }: Phrase, index: number): boolean {
    if (label) return false;
    if (HOUSE_ALONE.test(text)) {
      const block = blockAt(index);
      return block.length > 2 || block.some((phrase) => isStreet(phrase.text));
    }
    if (isStreet(text))
      return isPlace(text) && (HOUSE_FIRST.test(text) || blockAt(index).length > 1);
    const announced = LEADS_TO_PLACE.test(phrases[index - 1]?.text ?? '') && HOUSE_FIRST.test(text);
    const isTime = (word: string): boolean => MONTH_NUMBERS.has(word) || word === 'pm';
    return (
      announced &&
      isTown(text.replace(HOUSE_FIRST, '')) &&
      isPlace(text) &&
      !wordsOf(text).some(isTime)
    );
  }

  /** A village address has no number or street: it is the places between a name and a phone. */
  function villageAddress(): Phrase[] {
    const end = Math.max(
      0,
      phrases.findIndex(({ isPhone }) => isPhone),
    );
    const above = phrases.slice(Math.max(0, end - LONGEST_ADDRESS), end);
    const name = above.findIndex(
      ({ text }, index) =>
        isFullName(text) &&
        mayBeName(text, isProper) &&
        above
          .slice(index + 1)
          .every((next) => !next.label && isTown(next.text) && isPlace(next.text)),
    );
    return name >= 0 && above.length - name > 2 ? above.slice(name + 1) : [];
  }

  const labelled = phrases.findIndex(({ label, isPhone }) => label === 'address' && !isPhone);
  const start = labelled < 0 ? phrases.findIndex(startsAddress) : labelled;
  return start < 0 ? villageAddress() : blockAt(start);
}

/** Without a label, a name is known only by standing just before an address or a phone number. */
function nameIn(phrases: Phrase[], address: Phrase[], isProper: IsProper): Phrase | undefined {
  const labelled = phrases.filter(({ label, text }) => label === 'name' && !/[\d:]/.test(text));
  if (labelled.length) return labelled.length === 1 ? labelled[0] : undefined;

  return phrases.find((phrase, index) => {
    const next = phrases[index + 1];
    if (!next || !(next === address[0] || next.isPhone) || address.includes(phrase)) return false;
    const name = tidy(phrase.text);
    const words = wordsOf(name);
    // One word under an address is as likely its district.
    if (phrases[index - 1] === address.at(-1) && index > 0 && words.length < 2) return false;
    if (!mayBeName(name, isProper)) return false;
    if (address.length > 0 || isFullName(name)) return true;
    // One word may be a town or a flavour, unless it opens the message or the phone's own line.
    const last = phrases[index - 1];
    const opensLine = last && last.line < phrase.line && phrase.line === next.line;
    return isCapitalised(name) && (!last || (!!opensLine && !mayBeName(last.text, isProper)));
  });
}

export function buyerDetails(lines: readonly string[], catalogue: Catalogue): BuyerDetails {
  const isProper: IsProper = (text) => {
    const words = wordsOf(text);
    const isGoods = catalogue.isGoods(words.at(-1) ?? '') && !endsInStreet(text);
    const namesItem = catalogue.mentionsIn(words).some(({ partial }) => !partial);
    return words.length > 0 && !words.some(isEveryday) && !isGoods && !namesItem;
  };
  const phrases = phrasesOf(lines);
  const address = addressIn(phrases, isProper);
  const named = nameIn(phrases, address, isProper);
  const introduced = phrases
    .map(({ text }) => INTRODUCTION.exec(text)?.slice(1).join('').trim())
    .find((name) => name && isProper(name));

  const rest = lines.map((): string[] => []);
  for (const phrase of phrases) {
    const taken = phrase.isPhone || phrase === named || address.includes(phrase);
    if (!taken) rest[phrase.line]?.push(phrase.runsOn ? phrase.text : `, ${phrase.text}`);
  }
  return {
    name: (named && tidy(named.text)) || null,
    introduced: introduced ?? null,
    address: address.map(({ text }) => tidy(text)).join(', ') || null,
    phones: phrases.filter(({ isPhone }) => isPhone).map(({ text }) => text),
    rest: rest.map((texts) => texts.join(' ').replace(/^, /, '')),
  };
}
