import type { Page } from '@playwright/test';

const RENDER_DELAY_MS = 150;
const SCREEN_BOTTOM_PADDING = 96;
const DIALOG_BOTTOM_PADDING = 4;
// The rows of a virtualised list repeat, so its later pages show nothing new.
const MAX_LIST_PAGE_COUNT = 3;

/** Saves the focused screen or dialog as `<pathPrefix>-<page number>.png`, one file per scroll page. */
export async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  const scroller = await page.evaluateHandle(() =>
    [0.6, 0.4]
      .flatMap((fraction) => document.elementsFromPoint(innerWidth / 2, innerHeight * fraction))
      .filter((view) => view.closest('[role=dialog]') === document.querySelector('[role=dialog]'))
      .filter((view) => !view.closest('[aria-hidden=true]'))
      .find((view) => view.matches('div') && getComputedStyle(view).overflowY === 'auto'),
  );
  const { initialOffset, pageHeight, contentHeight, isVirtualised } = await scroller.evaluate(
    (view) => ({
      initialOffset: view?.scrollTop ?? 0,
      pageHeight: view?.clientHeight ?? 1,
      contentHeight: view?.scrollHeight ?? 0,
      // FlashList positions its rows with inline styles.
      isVirtualised: !!view?.querySelector('[style*="position: absolute"][style*="top:"]'),
    }),
  );
  const scrollTo = (offset: number): Promise<unknown> =>
    scroller.evaluate((view, top) => view && (view.scrollTop = top), offset);

  const isDialog = (await page.getByRole('dialog').count()) > 0;
  const bottomPadding = isDialog ? DIALOG_BOTTOM_PADDING : SCREEN_BOTTOM_PADDING;
  const totalPageCount = Math.max(1, Math.ceil((contentHeight - bottomPadding) / pageHeight));
  const pageCount = isVirtualised ? Math.min(totalPageCount, MAX_LIST_PAGE_COUNT) : totalPageCount;
  for (let index = 0; index < pageCount; index += 1) {
    await scrollTo(index * pageHeight);
    if (index > 0 && isVirtualised) await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${index + 1}.png` });
  }
  await scrollTo(initialOffset);
}
