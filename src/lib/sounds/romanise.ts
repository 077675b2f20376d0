/** Reads `letters:sound` pairs into the sound of each letter. */
function soundTable(pairs: string): Map<string, string> {
  return new Map(
    pairs.split(/\s+/).flatMap((pair) => {
      const [letters = '', sound = ''] = pair.split(':');
      return [...letters].map((letter) => [letter, sound] as const);
    }),
  );
}

// `c` is the sound of "ch". A capital is a Tamil letter that stands for several sounds.
const CONSONANTS = soundTable(`කඛ:k ගඝ:g ඟ:ng චඡ:c ජඣ:j ඦ:nj ටඨතථ:t ඩඪදධ:d ඬඳ:nd ඞඤඥණන:n පඵ:p
  බභ:b ම:m ඹ:mb ය:y ර:r ලළ:l ව:v ශෂස:s හ:h ෆ:f
  க:K ச:S டத:T ப:P ஙஞணநன:n ம:m ய:y ரற:r லளழ:l வ:v ஜ:j ஶஷஸ:s ஹ:h`);
/** Each takes the place of the "a" that a consonant carries. */
const VOWEL_SIGNS = soundTable(`්: ාැෑ:a ිී:i ුූ:u ෘෲ:ru ෙේ:e ෛ:ai ොෝ:o ෞෟ:au
  ்: ா:a ிீ:i ுூ:u ெே:e ை:ai ொோ:o ௌௗ:au`);
const OTHER_LETTERS = soundTable(`අආඇඈ:a ඉඊ:i උඌ:u ඍඎ:ri එඒ:e ඓ:ai ඔඕ:o ඖ:au ං:n ඃ:h
  அஆ:a இஈ:i உஊ:u எஏ:e ஐ:ai ஒஓ:o ஔ:au ஃ:`);

/** A Sinhala or Tamil word in Latin letters, without the lengths of its vowels. */
export function romanise(word: string): string {
  const letters = [...word.normalize('NFC').replace(/ற்ற/g, 'த்ர')];
  return letters
    .map((letter, index) => {
      const consonant = CONSONANTS.get(letter);
      if (!consonant) return VOWEL_SIGNS.get(letter) ?? OTHER_LETTERS.get(letter) ?? letter;
      return VOWEL_SIGNS.has(letters[index + 1] ?? '') ? consonant : `${consonant}a`;
    })
    .join('');
}
