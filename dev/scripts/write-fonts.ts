import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

// Cuts the app's fonts down to their own scripts. Every document carries them, and the whole files
// would make it ten times the size. The screens' Inter is cut too: most of it is Greek and Cyrillic.

type Range = [first: number, last: number];

const WEIGHTS = { 400: '400Regular', 600: '600SemiBold' };
const LICENCE_NAME_IDS = [0, 13, 14];

// Letters with accents, punctuation, currency signs and the minus.
const LATIN: Range[] = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
  [0x20a0, 0x20bf],
  [0x2212, 0x2212],
];
// The joiners, and the dotted circle that stands under a stray vowel sign.
const SHAPING: Range[] = [
  [0x200c, 0x200d],
  [0x25cc, 0x25cc],
];

const lettersIn = ([first, last]: Range): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

async function cut(
  family: string,
  ranges: Range[],
  noLayoutClosure = false,
): Promise<Record<string, string>> {
  const folder = `node_modules/@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const files: Record<string, string> = {};
  for (const [weight, style] of Object.entries(WEIGHTS)) {
    const whole = readFileSync(`${folder}/${style}/${family.replaceAll(' ', '')}_${style}.ttf`);
    const subset = await subsetFont(whole, ranges.map(lettersIn).join(''), {
      targetFormat: 'woff2',
      preserveNameIds: LICENCE_NAME_IDS,
      noLayoutClosure,
    });
    files[weight] = subset.toString('base64');
  }
  return files;
}

async function cutScreenFace(style: string): Promise<void> {
  const whole = readFileSync(`node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`);
  const subset = await subsetFont(whole, LATIN.map(lettersIn).join(''), {
    targetFormat: 'sfnt',
    preserveNameIds: LICENCE_NAME_IDS,
  });
  writeFileSync(`assets/fonts/Inter_${style}.ttf`, subset);
}

async function main(): Promise<void> {
  for (const style of [...Object.values(WEIGHTS), '700Bold']) await cutScreenFace(style);
  const fonts = {
    // Without Inter's alternate shapes. They have private codes in a PDF, so an account number
    // set in them would be nonsense when copied or read aloud.
    latin: await cut('Inter', LATIN, true),
    sinhala: await cut('Noto Sans Sinhala', [[0xd80, 0xdff], ...SHAPING]),
    tamil: await cut('Noto Sans Tamil', [[0xb80, 0xbff], ...SHAPING]),
  };
  writeFileSync('src/documents/font-files.json', `${JSON.stringify(fonts, null, 2)}\n`);
}

void main();
