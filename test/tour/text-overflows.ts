import type { Page } from '@playwright/test';

import { STRINGS } from '@/i18n/strings';

const INTERFACE_STRINGS: string[] = Object.values(STRINGS)
  .flatMap(Object.values)
  .flatMap(Object.values);

/**
 * Lists text that exceeds its parent's content box, truncated interface strings, and Sinhala or Tamil
 * words that are split across lines. User data, such as a long name, may be truncated.
 */
export function findTextOverflows(page: Page): Promise<string[]> {
  return page.evaluate((interfaceStrings) => {
    const overflows = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement.closest('[dir=auto]');
      if (!element || element.closest('[aria-hidden=true]')) continue;

      const bounds = element.getBoundingClientRect();
      const parentBounds = element.parentElement.getBoundingClientRect();
      const { paddingLeft, paddingRight } = getComputedStyle(element.parentElement);
      const overflowWidth = Math.max(
        parentBounds.left + parseFloat(paddingLeft) - bounds.left,
        bounds.right + parseFloat(paddingRight) - parentBounds.right,
      );
      if (bounds.width > 0 && overflowWidth > 1) overflows.add(`overflow: ${element.textContent}`);

      const isTruncated = element.scrollWidth > element.clientWidth + 1;
      if (isTruncated && interfaceStrings.includes(element.textContent)) {
        overflows.add(`truncated: ${element.textContent}`);
      }

      for (const { 0: word, index } of node.data.matchAll(/[\p{sc=Sinhala}\p{sc=Tamil}]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) overflows.add(`split word: ${word}`);
      }
    }
    return [...overflows];
  }, INTERFACE_STRINGS);
}
