import type { Paper } from '@/contract/printer';
import { cssPixels } from '@/documents/page';
import {
  beginText,
  concatTransformationMatrix,
  endText,
  PDFDocument,
  PDFHexString,
  PDFString,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFOperator,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { drawPages, type DrawnPage } from './paginate';

/** A font with no shapes, in which each code is one em wide and stands for that UTF-16 unit. */
function addShapelessFont({ context }: PDFDocument): PDFRef {
  const name = 'Shapeless';
  const glyphs = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(
      context.obj({ Type: 'FontDescriptor', FontName: name, Flags: 4 }),
    ),
  };
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      ToUnicode: 'Identity-H',
      DescendantFonts: [glyphs],
    }),
  );
}

function placeWord({ text, box }: DrawnPage['words'][number], pageHeight: number): PDFOperator[] {
  const units = `${text} `
    .split('')
    .map((unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return [
    setTextMatrix(box.width / text.length, 0, 0, box.height, box.x, pageHeight - box.bottom),
    showText(PDFHexString.of(units.join(''))),
  ];
}

/**
 * A browser cannot print to a file, and PDF libraries misshape Sinhala. So each page is a picture
 * of the HTML with its words laid invisibly on top, to be searched and copied as in a scan.
 */
export async function pictureToPdf(html: string, paper: Paper): Promise<Uint8Array> {
  const { margin } = paper;
  const area = {
    width: cssPixels(paper.width - 2 * margin),
    height: cssPixels(paper.height - 2 * margin),
  };
  const scale = (paper.width - 2 * margin) / area.width;
  const pdf = await PDFDocument.create();
  const font = addShapelessFont(pdf);

  for (const { canvas, words } of await drawPages(html, area)) {
    const page = pdf.addPage([paper.width, paper.height]);
    page.pushOperators(concatTransformationMatrix(scale, 0, 0, scale, margin, margin));
    page.drawImage(await pdf.embedJpg(canvas.toDataURL('image/jpeg')), area);
    page.pushOperators(
      beginText(),
      setFontAndSize(page.node.newFontDictionary('Words', font), 1),
      setTextRenderingMode(TextRenderingMode.Invisible),
      ...words.flatMap((word) => placeWord(word, area.height)),
      endText(),
    );
  }
  return pdf.save();
}
