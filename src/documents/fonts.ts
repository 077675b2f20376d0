import { FACES, type FaceName, type Script } from '@/constants/typography';
import type { Printer } from '@/contract/printer';
import { scriptRuns } from '@/lib/scripts';

/** For each script, the `@font-face` rules that hold its files. */
export type EmbeddedFonts = Record<Script, string>;

const WEIGHTS = [
  ['regular', 400],
  ['semibold', 600],
] as const;

// Latin comes first, because the Sinhala face's space is nearly twice as wide.
// Inter's alternate and tabular shapes have private codes in a PDF, so an account number or an
// amount set in them would be nonsense when copied or read aloud.
export const FONT_CSS = `font-family: latin, sinhala, tamil, sans-serif; font-feature-settings: 'calt' 0`;

export async function embedFonts({ readFont }: Pick<Printer, 'readFont'>): Promise<EmbeddedFonts> {
  const rule = async (script: Script, face: FaceName, weight: number): Promise<string> =>
    `@font-face { font-family: ${script}; font-weight: ${weight};
      src: url("data:font/ttf;base64,${await readFont(face)}") }`;
  const rules = async (script: Script): Promise<string> =>
    (
      await Promise.all(WEIGHTS.map(([name, weight]) => rule(script, FACES[script][name], weight)))
    ).join('');
  const [latin, sinhala, tamil] = await Promise.all([
    rules('latin'),
    rules('sinhala'),
    rules('tamil'),
  ]);
  return { latin, sinhala, tamil };
}

/** The fonts are most of a page's size, so it carries only those that its text needs. */
export function fontRulesFor(text: string, fonts: EmbeddedFonts): string {
  const scripts = new Set(scriptRuns(text).map(({ script }) => script));
  return [...scripts].map((script) => fonts[script]).join('');
}
