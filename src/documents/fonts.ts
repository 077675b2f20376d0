import type { Script } from '@/constants/typography';
import { scriptRuns } from '@/lib/scripts';

// Written by `dev/scripts/write-document-fonts.ts`: for each script and weight, WOFF2 as base64.
import files from './font-files.json';

export const FONT_STACK = 'latin, sinhala, tamil, sans-serif';

const rulesOf = (script: Script): string[] =>
  Object.entries(files[script]).map(
    ([weight, file]) =>
      `@font-face { font-family: ${script}; font-weight: ${weight}; src: url("data:font/woff2;base64,${file}") }`,
  );

/** The fonts are most of a page's size, so it carries only those that its text needs. */
export function fontRulesFor(text: string): string {
  const scripts = new Set(scriptRuns(text).map(({ script }) => script));
  return [...scripts].flatMap(rulesOf).join('');
}
