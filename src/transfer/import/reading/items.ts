import { RECORD_SHAPES, type RecordData } from '@/contract/records';

import type { Place } from './context';
import type { TableRow } from './row';
import { FLAG_WORDS } from './words';
import { visitPaced } from '../pace';

export type FileItem = RecordData<'item'> & Place;

const SHAPE = RECORD_SHAPES.item.shape;
// What Shopify and Square call the only variant of a plain product.
const ONLY_VARIANT = /^(default title|regular)?$/i;
const KILOS = /kgs?\b|කිලෝ|கிலோ/i;

export function unitOf(row: TableRow): string | null {
  if (!row.says('unit')) {
    const { heading, text } = row.cell('quantity');
    return KILOS.test(/[a-z]/i.test(text) ? text : heading) ? 'kg' : null;
  }
  // Loyverse says only whether it is sold by weight.
  const byWeight = row.meaning('unit', FLAG_WORDS);
  if (byWeight) return byWeight === 'yes' ? 'kg' : null;
  return row.checked('unit', SHAPE.unit);
}

export function itemNameOf(row: TableRow, product: string = row.text('item')): string {
  if (row.columns.furtherItems.some((at) => /[^-–—]/.test(row.cells[at] ?? '')))
    row.fail('secondItem');
  const variant = row.text('variant');
  const isPlain = !product || !row.says('variant') || ONLY_VARIANT.test(variant);
  return row.checked('item', SHAPE.name, isPlain ? product : `${product} - ${variant}`);
}

/** Adds a table's items to those read so far, which are kept by their names' search keys. */
export function readItemRows(
  rows: readonly TableRow[],
  items: Map<string, FileItem>,
): Promise<void> {
  let named: TableRow | undefined;
  return visitPaced(rows, (row) => {
    if (row.text('item')) named = row;
    const sameProduct = row.key('handle') === named?.key('handle');
    const isNameless = !row.text('item') && !row.says('variant');
    // Shopify gives each further photo of a product a row.
    if (isNameless && sameProduct && row.says('handle') && !row.says('price')) return;

    row.columns.log.attempt([row], () => {
      const name = itemNameOf(row, sameProduct && !isNameless ? named?.text('item') : '');
      const defaultPrice = row.amount('price') ?? row.fail('blank', 'price');
      const unit = unitOf(row);
      // Shopify says it once, for all of a product's variants.
      const offered = (row.says('active') ? row : named)?.meaning('active', FLAG_WORDS);
      const active = offered !== 'no' && row.meaning('archived', FLAG_WORDS) !== 'yes';

      const key = row.columns.nameKey(name);
      const twin = items.get(key);
      if (twin) row.fail(twin.defaultPrice === defaultPrice ? 'repeated' : 'twoPrices', 'item');
      items.set(key, { name, defaultPrice, unit, active, sheet: row.sheet, line: row.line });
    });
  });
}
