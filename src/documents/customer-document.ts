import { CLOSING_CSS } from './closing';
import { FRAME_CSS, framed, type Letterhead } from './frame';
import type { Content } from './markup';
import { A4, type Printable } from './page';
import type { Wording } from './wording';

type CustomerDocument = Omit<Letterhead, 'customerLabel'> &
  Pick<Printable, 'fileName' | 'language' | 'css'> & { content: Content };

/** The A4 layout of receipts and statements. `css` is appended to the shared styles. */
export function buildCustomerDocument(
  { t }: Wording,
  { fileName, language, css, content, ...letterhead }: CustomerDocument,
): Printable {
  return {
    title: letterhead.title,
    fileName,
    language,
    paper: A4,
    css: FRAME_CSS + CLOSING_CSS + css,
    body: framed({ ...letterhead, customerLabel: t('editor.customer') }, content),
  };
}
