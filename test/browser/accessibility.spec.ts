import { source as axeSource } from 'axe-core';

import { SCHEMES } from '@/constants/theme';

import { test } from './cloud-fixtures';
import { expect } from './fixtures';
import { TOUR } from '../tour/tour';
import { Visitor } from '../tour/visitor';

// Only colours change in the dark.
const RULES = {
  dark: ['color-contrast'],
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
};

const isPaintedWith = (ground) => {
  const { style } = document.createElement('div');
  style.backgroundColor = ground;
  return !!document.querySelector(`[style*="${style.cssText}"]`);
};

/** Chromium drops the news of a switch if a screen that is just mounting asks for the scheme first. */
async function switchTo(page, colorScheme) {
  async function emulate(scheme) {
    await page.emulateMedia({ colorScheme: scheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  let missed = false;
  await expect(async () => {
    if (missed) await emulate(colorScheme === 'dark' ? 'light' : 'dark');
    missed = true;
    await emulate(colorScheme);
    await page.waitForFunction(isPaintedWith, SCHEMES[colorScheme].page, { timeout: 2000 });
  }).toPass();
}

const violationsOn = (page, runOnly) =>
  page.evaluate(
    async (options) => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
    },
    // A frame here is a page of paper, which runs no scripts.
    { runOnly, iframes: false, selectors: false, resultTypes: ['violations'] },
  );

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [leg, walk] of TOUR) {
  test(`axe finds no WCAG 2.2 AA violation: ${leg}`, async ({ page, server, login }) => {
    await page.addInitScript(axeSource);
    const schemeRules = Object.entries(RULES);
    const visitor = new Visitor(page, 'en', async (stop) => {
      // Each stop starts in the previous stop's scheme, because a switch renders the whole app.
      schemeRules.reverse();
      for (const [colorScheme, rules] of schemeRules) {
        await switchTo(page, colorScheme);
        expect.soft(await violationsOn(page, rules), `${stop}, ${colorScheme}`).toEqual([]);
      }
    });
    await walk(visitor, { server, login });
  });
}
