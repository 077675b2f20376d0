import { scriptOf } from '../scripts';
import { englishReadingOf, OPEN_SOUNDS, readingsOf, withOtherGlide } from './readings';

// Different names can sound alike, so these only find. They never say that two records are one.

const WORDS = /[a-z\u0b80-\u0bff\u0d80-\u0dff]+/g;
/** What each reading in a key is marked with. */
const [PLAIN, ENGLISH, JOINED] = ['=', '~', '+'];
// Shorter than this, "Kamali" would find "Kamal Indika".
const SHORTEST_COMPOUND = 7;
/** The "de" of de Silva, which is ද in Sinhala and டி in Tamil. */
const PARTICLE = { spelled: /^(?:de|ද|டி|த)$/, said: ['dA', 'di'] };

/** Every reading of every word in a search key, as in ` =kiri =bat +kiribat `. */
export function soundKey(nameKey: string): string {
  const marked: string[] = [];
  let previous: string | undefined;
  for (const word of nameKey.match(WORDS) ?? []) {
    const readings = readingsOf(word);
    const english = englishReadingOf(word);
    marked.push(...readings.map((reading) => PLAIN + reading));
    if (english) marked.push(ENGLISH + english);
    if (previous && readings[0]) marked.push(JOINED + previous + readings[0]);
    previous = readings[0];
  }
  return ` ${marked.join(' ')} `;
}

function anyLetterFor(sound: string): string {
  const others = Object.entries(OPEN_SOUNDS).map(([open, sounds]) => {
    if (open === sound) return sounds;
    return sounds.includes(sound) ? open : '';
  });
  return `[${sound}${others.join('')}]`;
}

const pattern = (marks: string, reading: string, whole: boolean): string =>
  `* [${marks}]${[...reading].map(anyLetterFor).join('')}${whole ? ' ' : ''}*`;

/** GLOB patterns for the sound keys that have a word which is, or starts, like this one. */
export function soundPatterns(word: string, extent: 'whole' | 'start'): string[] {
  if (word.match(WORDS)?.[0] !== word) return [];
  const marks = scriptOf(word) === 'latin' ? PLAIN : PLAIN + ENGLISH;
  const english = englishReadingOf(word);
  return [
    ...readingsOf(word)
      .flatMap(withOtherGlide)
      .map((reading) =>
        pattern(
          reading.length < SHORTEST_COMPOUND ? marks : marks + JOINED,
          reading,
          extent === 'whole',
        ),
      ),
    ...(PARTICLE.spelled.test(word) ? PARTICLE.said.map((said) => pattern(PLAIN, said, true)) : []),
    // Only whole, or "sum" on the way to "Sumudu" would find Saman.
    ...(english ? [pattern(PLAIN + JOINED, english, true)] : []),
  ];
}

/** Between its stars, each GLOB pattern is also a regular expression. */
export const soundAlike = (a: string, b: string): boolean =>
  soundPatterns(a, 'whole').some((glob) => new RegExp(glob.slice(1, -1)).test(soundKey(b)));
