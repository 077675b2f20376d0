// Redraws the app's icons from assets/mark.svg.
import { HERO } from '@/constants/theme';
import { readFileSync } from 'node:fs';

import { launchChromium } from './chromium';

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

  await page.setContent(`<body style="margin: 0; overflow: hidden">${mark}</body>`);
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });

  await page.addStyleTag({
    content: `body { background: ${HERO.gradient[0]} } svg { scale: 1.45 }`,
  });
  await page.screenshot({ path: 'assets/icon.png' });

  await page.setViewportSize({ width: 96, height: 96 });
  await page.addStyleTag({ content: 'body { background: none } svg { scale: 2 }' });
  await page.screenshot({ path: 'assets/notification-icon.png', omitBackground: true });
  await browser.close();
}

void drawIcons();
