import fc from 'fast-check';

import { LIMITS } from '@/contract/limits';
import { fillDraft } from '@/lib/message/fill-draft';
import { blankDraft } from '@/lib/order-draft';

import { basketOf, GOODS, onSale, read, TODAY } from '../support/messages';
import { LKR } from '../support/shop';

test('a message past the limit is not cut in the middle of a quantity', () => {
  const order = 'cupcake x12';
  const padding = '\n'.repeat(LIMITS.messageLength - order.length + 1);
  expect(basketOf(read(padding + order))).toBe('? Cupcake');
});

describe('whatever is pasted', () => {
  const PIECES = [
    ...GOODS.map(({ name }) => name),
    ...`1 12 0 99999999999 1.5 1/2 ½ 14/2 31/31/31 x kg g dozen a and or no to Rs. /= Name: Address:
      Tel- road 0771234567 +94 tomorrow next friday feb th ක් හෙට கிலோ ் ා [ ] ( * ~ , . : - / 🎂
      constructor __proto__ \ud83c \u0000 \u200d ﷺ`.split(/\s+/),
    ' ',
    '\n',
    '[07/01, 09:14] ',
  ];
  const piece = fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'binary', maxLength: 4 }));
  const text = fc
    .tuple(fc.array(piece, { maxLength: 40, size: 'max' }), fc.constantFrom('', ' '))
    .map(([pieces, gap]) => pieces.join(gap));

  function expectSoundDraft(message, items = GOODS) {
    const reading = read(message, items);
    const wrong = reading.wanted.filter(
      ({ qty }) => qty !== null && !(Number.isInteger(qty) && qty > 0 && qty <= LIMITS.quantity),
    );
    expect(wrong).toEqual([]);
    expect((reading.dueDate ?? TODAY) >= TODAY).toBe(true);
    const { changes } = fillDraft(blankDraft(), { ...reading, message, customer: null }, LKR);
    expect((changes.notes ?? '').length).toBeLessThanOrEqual(LIMITS.noteLength);
  }

  test('the reader gives a draft within the limits, whatever the items are called', () => {
    const items = fc.array(fc.tuple(piece, piece).map(([name, unit]) => onSale(name, 1, unit)));
    fc.assert(
      fc.property(text, items, (message, odd) => expectSoundDraft(message, [...GOODS, ...odd])),
      { seed: 7, numRuns: 500 },
    );
  });

  // Repetition is what makes a pattern backtrack without end.
  test('the reader finishes a few pieces repeated to beyond its limit', () => {
    const unit = fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(unit, (pieces) =>
        expectSoundDraft(`${''.padEnd(LIMITS.messageLength - 2, pieces.join(''))} and more`),
      ),
      { seed: 7, numRuns: 25 },
    );
  });
});
