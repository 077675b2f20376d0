import { getDocumentProxy } from 'unpdf';

/** Each page's size in points and its text, with every run of white space as one space. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    pages.push({
      size: page.view.slice(2).map(Math.round),
      text: text.replace(/\s+/g, ' ').trim(),
      items,
    });
  }
  return { pdf, pages, text: pages.map((page) => page.text).join(' ') };
}

/** The names of the fonts that a PDF from Chromium carries. */
export function fontsIn(bytes: Buffer) {
  const names = [...bytes.toString('latin1').matchAll(/\/FontName \/(?:[A-Z]{6}\+)?([\w-]+)/g)];
  return [...new Set(names.map(([, name]) => name))].sort();
}
