import { scriptOf } from '../scripts';
import { romanise } from './romanise';

type Rules = [spelling: RegExp, sound: string][];

/** The sounds that each capital in a reading may stand for. */
export const OPEN_SOUNDS = { K: 'kgh', S: 'scj', T: 'td', P: 'pbf', A: 'aeo' };

const LATIN_SPELLINGS: Rules = [
  [/c(?=[eiy])/g, 's'],
  [/ch(?=r)|c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/zh(?!ar)/g, 'l'], // Yazhini, but not Azhar
  [/z/g, 's'],
  [/^dh|(?<=n)th/g, 'T'], // Dharshini and Tharshini, Kanthiah and Kandiah
  [/ee|ie(?=s?$)|ey$/g, 'i'],
  [/oo/g, 'u'],
  [/o[uw](?=[^aeiou])/g, 'au'],
  [/w/g, 'v'],
  [/^gn/, 'n'],
];

const ANY_SCRIPT: Rules = [
  [/([bcdgjkst])h/g, '$1'],
  [/nh/g, 'ng'], // ජයසිංහ and Jayasinghe
  [/(?<=[^aeiou])y|(?<=.)y(?=[^aeiou])|(?<=[aeiou])yi|iy/g, 'i'],
  [/ei/g, 'ai'],
  [/(?<=[aeiou].+a)h$/, ''], // Nadarajah
  [/(.)\1+/g, '$1'],
  [/(?<=[aeiou][^aeiou]+)(ai$|e(?=[dlnrt]?$))/, 'A'], // Ratnayake, Mohamed, vadai
];

/** Parts of names whose usual spellings differ by more than a rule. */
const CUSTOMARY: Rules = [
  [/^m[ou][hK][ao]m/, 'moham'],
  [/ahm/, 'aham'],
  [/^(pranandu|[fP][ae]rn[ae]n[dT][ou])/, 'fernando'],
  [/jey/, 'jay'],
  [/varden/, 'vardan'],
  [/([kK])i?rus/, '$1ris'],
  [/aTSum/, 'aksm'], // லட்சுமி and Lakshmi
];

// Tamil adds vowels around the consonants that it cannot join, start or end with: பிரசன்னா, இராஜா.
const TAMIL_HELPING_VOWELS = /^[iu](?=[rl][aeiou])|(?<=[KTP])i(?=[rl]|na)|(?<=.{4}[KTPS])u$/g;

/** Sinhala and Tamil write an English word as it is said: කේක්, பட்டர். */
const SAID_IN_ENGLISH: Rules = [
  [/^([^aeiou]*)u(?=[^aeiou]{2}|[^aeiou]$)/, '$1a'],
  [/ce$/, 'se'],
  [/a([^aeiou])e(s?)$/, 'e$1$2'],
  [/i([^aeiou])e(s?)$/, 'ai$1$2'],
  [/([eou][^aeiou])e$/, '$1'],
  [/ea/, 'i'],
];
const UNSTRESSED_VOWELS = /(?<=[aeiou][^aeiou]+)[eo]/g;

const rewrite = (word: string, rules: Rules): string =>
  rules.reduce((text, [spelling, sound]) => text.replace(spelling, sound), word);
const settle = (word: string): string => rewrite(rewrite(word, ANY_SCRIPT), CUSTOMARY);

/** The ways to say a word of a search key, the plainest first. */
export function readingsOf(word: string): string[] {
  const script = scriptOf(word);
  const plain = settle(script === 'latin' ? rewrite(word, LATIN_SPELLINGS) : romanise(word));
  const clipped = script === 'tamil' ? plain.replace(TAMIL_HELPING_VOWELS, '') : plain;
  return [...new Set([plain, clipped])].filter(Boolean);
}

/** Ayesha is also Aisha. Only a search tries the other, so stored keys need no second reading. */
export const withOtherGlide = (reading: string): string[] => [
  ...new Set([
    reading,
    reading.replace(/^(aye|ai)(?=[^aeiou])/, (glide) => (glide === 'ai' ? 'aye' : 'ai')),
  ]),
];

/** How a word is said if it is English, where that differs from how it is spelled. */
export function englishReadingOf(word: string): string | null {
  if (scriptOf(word) !== 'latin') return null;
  // A hard "c" stays hard when the vowel after it changes.
  const spelled = word.replace(/c(?=a)/g, 'k');
  const said = rewrite(spelled, SAID_IN_ENGLISH);
  if (said === spelled && !word.endsWith('on')) return null;
  return settle(rewrite(said, LATIN_SPELLINGS)).replace(UNSTRESSED_VOWELS, 'A');
}
