import { expect, test } from './fixtures';
import { enlargeText } from '../tour/large-text';
import { largeOrder } from '../tour/legs/large-order';
import { findTextOverflows } from '../tour/text-overflows';
import { Visitor } from '../tour/visitor';
import { findYogaDifferences, serveYoga } from '../tour/yoga-layout';

test.use({ viewport: { width: 320, height: 640 } });

test('nine-digit amounts and long names fit a small phone in Tamil with large text', async ({
  page,
}) => {
  await enlargeText(page, 1.3);
  await serveYoga(page);
  await largeOrder(
    new Visitor(page, 'ta', async (stop) => {
      expect.soft(await findTextOverflows(page), stop).toEqual([]);
      expect.soft(await findYogaDifferences(page), stop).toEqual([]);
    }),
  );
});
