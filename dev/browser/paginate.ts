export interface Size {
  width: number;
  height: number;
}

export interface DrawnPage {
  canvas: HTMLCanvasElement;
  /** Each word, with its box in CSS pixels from the corner of the page's printed area. */
  words: { text: string; box: DOMRect }[];
}

const PIXEL_RATIO = 2;

async function loadOutOfSight(frame: HTMLIFrameElement, html: string): Promise<Document> {
  frame.style.cssText = 'position: fixed; top: 100%; visibility: hidden';
  frame.sandbox.add('allow-same-origin');
  frame.srcdoc = html;
  await new Promise((resolve) =>
    document.body.appendChild(frame).addEventListener('load', resolve),
  );
  return frame.contentDocument!;
}

function wordsOf(page: Document): DrawnPage['words'] {
  const words: DrawnPage['words'] = [];
  const range = page.createRange();
  const texts = page.createTreeWalker(page.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    for (const { 0: text, index } of (node as Text).data.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const [box] = range.getClientRects();
      if (box) words.push({ text, box });
    }
  }
  return words;
}

async function pictureOf(page: Document, { width, height }: Size): Promise<HTMLImageElement> {
  const xhtml = new XMLSerializer().serializeToString(page.documentElement);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`;
  const picture = new Image();
  picture.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await picture.decode();
  return picture;
}

/** Lays the HTML out in columns the size of a page, which break where printed pages would. */
export async function drawPages(html: string, { width, height }: Size): Promise<DrawnPage[]> {
  const frame = document.createElement('iframe');
  const asColumns = `<style>html { padding: 0 }
    body { height: ${height}px; column-width: ${width}px; column-gap: 0; column-fill: auto }</style>`;
  try {
    const page = await loadOutOfSight(frame, html + asColumns);
    await page.fonts.ready;
    const count = Math.round(page.body.scrollWidth / width);
    const words = wordsOf(page);
    const picture = await pictureOf(page, { width: width * count, height });

    return Array.from({ length: count }, (_, index) => {
      const left = index * width;
      const canvas = document.createElement('canvas');
      canvas.width = width * PIXEL_RATIO;
      canvas.height = height * PIXEL_RATIO;
      canvas
        .getContext('2d')!
        .drawImage(picture, left, 0, width, height, 0, 0, canvas.width, canvas.height);
      return {
        canvas,
        words: words
          .filter(({ box }) => Math.floor(box.x / width) === index)
          .map(({ text, box }) => ({
            text,
            box: new DOMRect(box.x - left, box.y, box.width, box.height),
          })),
      };
    });
  } finally {
    frame.remove();
  }
}
