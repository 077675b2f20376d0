import { summariseDraftLine } from '@/lib/line-summaries';
import { BLANK_LINE } from '@/lib/order-draft';

import { LKR } from '../support/shop';

const COMPLETE_LINE = { ...BLANK_LINE, name: ' Cake ', unit: 'kg', qty: '1.5', unitPrice: '1,200' };

test('a complete line is summarised with its amount', () => {
  expect(summariseDraftLine(COMPLETE_LINE, LKR)).toEqual({
    name: 'Cake',
    unit: 'kg',
    qty: 1500,
    unitPrice: 1200_00,
    amount: 1800_00,
  });
});

test.each([
  ['no name', { name: ' ' }],
  ['an invalid quantity', { qty: 'two' }],
  ['no price', { unitPrice: '' }],
  ['a changed price', { lastPrice: 1000_00 }],
])('a line with %s has no summary', (_, changes) => {
  expect(summariseDraftLine({ ...COMPLETE_LINE, ...changes }, LKR)).toBeNull();
});
