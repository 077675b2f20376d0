const SETTLING_MS = 150;
const MOST_SCREENFULS = 5;

/** Photographs the screen in front from its top, a screenful at a time. A long list gets two. */
export async function photograph(page, path) {
  await page.waitForTimeout(SETTLING_MS);
  const scroller = await page.evaluateHandle(() =>
    document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .filter((view) => view.closest('[role=dialog]') === document.querySelector('[role=dialog]'))
      .find((view) => view.matches('div') && getComputedStyle(view).overflowY === 'auto'),
  );
  const { start, step, hidden } = await scroller.evaluate((view) => ({
    start: view?.scrollTop,
    step: view?.clientHeight ?? 1,
    // The last stretch of a screen is padding.
    hidden: view ? Math.max(0, view.scrollHeight - view.clientHeight - 96) : 0,
  }));
  const scrollTo = (top) => scroller.evaluate((view, y) => view && (view.scrollTop = y), top);

  const screenfuls = 1 + Math.ceil(hidden / step);
  const taken = screenfuls > MOST_SCREENFULS * 1.5 ? 2 : Math.min(screenfuls, MOST_SCREENFULS);
  for (let index = 0; index < taken; index += 1) {
    await scrollTo(index * step);
    if (index > 0) await page.waitForTimeout(SETTLING_MS);
    await page.screenshot({ path: `${path}-${index + 1}.png` });
  }
  await scrollTo(start);
}
