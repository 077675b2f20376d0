import { rmSync } from 'node:fs';

import { LANGUAGES } from '@/contract/records';

import { captureScreen } from './camera';
import { enlargeText } from './large-text';
import { findTextOverflows } from './text-overflows';
import { TOUR } from './tour';
import { Visitor } from './visitor';
import { findYogaDifferences, serveYoga } from './yoga-layout';
import { PHONE_VIEWPORT } from '../../dev/scripts/chromium';
import { test } from '../browser/cloud-fixtures';
import { expect } from '../browser/fixtures';

const SMALL_PHONE = { width: 320, height: 640 };
const SIZES = [
  { size: '320', viewport: SMALL_PHONE },
  { size: 'large-text', viewport: SMALL_PHONE, textScale: 1.3 },
  { size: '390', viewport: PHONE_VIEWPORT },
  { size: 'tablet', viewport: { width: 820, height: 1180 } },
];
const VARIANTS = LANGUAGES.flatMap((language) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    SIZES.map((size) => ({ ...size, language, colorScheme })),
  ),
);

for (const { language, colorScheme, size, viewport, textScale } of VARIANTS) {
  const variant = `${language}-${colorScheme}-${size}`;
  test.describe(variant, () => {
    test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [leg, walk] of TOUR) {
      test(leg, async ({ page, server, login }) => {
        const folder = `screenshots/${variant}/${leg}`;
        rmSync(folder, { recursive: true, force: true });
        if (textScale) await enlargeText(page, textScale);
        await serveYoga(page);
        let stops = 0;
        const visitor = new Visitor(page, language, async (stop) => {
          await captureScreen(page, `${folder}/${String(++stops).padStart(2, '0')}-${stop}`);
          expect.soft(await findTextOverflows(page), stop).toEqual([]);
          expect.soft(await findYogaDifferences(page), stop).toEqual([]);
        });
        await walk(visitor, { server, login });
      });
    }
  });
}
