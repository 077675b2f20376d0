/** Text that runs out of its box, and Sinhala or Tamil words that are broken across lines. */
export function misfitsOn(page) {
  return page.evaluate(() => {
    const misfits = [];
    const range = document.createRange();
    const nodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const node = nodes.currentNode;
      const text = node.parentElement.closest('[dir=auto]');
      if (!text || text.closest('[aria-hidden=true]')) continue;

      const own = text.getBoundingClientRect();
      const box = text.parentElement.getBoundingClientRect();
      if (own.right > box.right + 1 || own.left < box.left - 1) misfits.push(`cut: ${node.data}`);

      for (const { 0: word, index } of node.data.matchAll(/[\p{sc=Sinhala}\p{sc=Tamil}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) misfits.push(`broken: ${word}`);
      }
    }
    return misfits;
  });
}
