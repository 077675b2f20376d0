import { SCHEMES } from '@/constants/theme';
import type { Paper } from '@/contract/printer';
import type { Language } from '@/contract/records';

import { FONT_STACK, fontRulesFor } from './fonts';
import { html, type Markup } from './markup';

export const A4: Paper = { width: 595, height: 842, margin: 32 };

/** Anything that can be previewed, and shared as a PDF. */
export interface Printable {
  title: string;
  /** Without the extension. */
  fileName: string;
  language: Language;
  paper: Paper;
  css: string;
  body: Markup;
}

/** Rounded down, so that what is sized in pixels never spills off the paper. */
export const cssPixels = (points: number): number => Math.floor((points * 96) / 72);

// WebKit prints fewer pixels to the point than Chromium, but shrinks a wider page to fit. With a
// fixed width, both of them and the preview break lines in the same places.
const sheetCss = ({ width, height, margin }: Paper): string => `
  @page { size: ${width}pt ${height}pt; margin: ${margin}pt }
  @media screen { html { padding: ${cssPixels(margin)}px } }
  * { box-sizing: border-box; margin: 0 }
  html { background: ${SCHEMES.light.card}; -webkit-text-size-adjust: none; text-size-adjust: none }
  body {
    width: ${cssPixels(width - 2 * margin)}px;
    color: ${SCHEMES.light.ink.text};
    font-family: ${FONT_STACK};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }`;

/** The whole page. It runs no script and may load nothing from outside itself. */
export function pageHtml({ title, language, paper, css, body }: Printable): string {
  const styles = {
    source: `<style>${fontRulesFor(body.source)}${sheetCss(paper)}${css}</style>`,
  };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <meta name="viewport" content="width=${String(cssPixels(paper.width))}" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
