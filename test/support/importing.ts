import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { dayOf } from '@/lib/days';
import { openTables } from '@/transfer/import/files/open-file';
import { previewImport } from '@/transfer/import/preview';
import { writeImport } from '@/transfer/import/write';

import { picked } from './files';
import { ALL_DAYS, LKR } from './shop';

const wording = { walkIn: 'Walk-in', wholeOrder: 'Order', tax: 'Tax', oldNumber: 'Old number' };

export const STILL_OWED = { delivered: 'Delivered', settled: 'owed' };
export const AS_PRO = { withOrders: true, proUnlocked: true };

export const previewTables = (shop, tables, answers = STILL_OWED) =>
  shop.read(
    previewImport,
    { tables, answers },
    { currency: LKR, today: dayOf(shop.clock.time), wording },
  );

/** Of one file's content, or of several that are added in turn. */
export async function previewOf(shop, contents, answers = STILL_OWED) {
  let tables = [];
  for (const content of Array.isArray(contents) ? contents : [contents]) {
    tables = await openTables(picked(content), tables);
  }
  return previewTables(shop, tables, answers);
}

export async function importInto(shop, contents, answers = STILL_OWED, scope = AS_PRO) {
  const preview = await previewOf(shop, contents, answers);
  return { ...preview, outcome: await shop.write(writeImport, preview, scope) };
}

export const figuresOf = async (shop, range = ALL_DAYS) => ({
  ...(await shop.read(readPeriodFigures, range)),
  ...(await shop.read(readStanding)),
});

export const causesOf = (findings) =>
  findings.map(({ line, cause }) => [line, cause.rule ?? cause]);
