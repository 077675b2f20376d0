import { readMessage } from '@/lib/message/read-message';
import { searchKey } from '@/lib/search-key';

import { LKR, rupees } from './shop';

/** A Thursday. */
export const TODAY = '2027-01-07';

export const onSale = (name, price = 1000, unit = null) => ({
  id: name,
  name,
  nameKey: searchKey(name),
  unit,
  defaultPrice: rupees(price),
});

export const GOODS = [
  onSale('Butter cake', 1800, 'kg'),
  onSale('Chocolate cake', 3200),
  onSale('Cupcake', 180),
  onSale('කිරිබත්', 950),
  onSale('உளுந்து வடை', 70),
  onSale('Brownies', 1650, 'box'),
  onSale('Fish bun', 120),
  onSale('Cashews', 900, '250 g'),
  onSale('Rice & curry', 600),
  onSale('Rocky road', 400),
  onSale('Honey 750ml', 2000),
];

export const read = (message, items = GOODS) =>
  readMessage(message, {
    items,
    today: TODAY,
    currency: LKR,
    shop: { name: 'Test Bakes', phone: '077 000 0000' },
  });

export const basketOf = ({ wanted }) =>
  wanted.map(({ item, qty }) => `${qty === null ? '?' : qty / 1000} ${item.name}`).join(', ');
