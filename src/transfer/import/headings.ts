import { searchKey } from '@/lib/search-key';

export const TABLE_KINDS = ['orders', 'customers', 'items', 'payments'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

/**
 * What each field is called in the files that owners bring, the likeliest name first. Names joined
 * by `+` are parts of one value. Case, spaces and punctuation do not matter.
 */
const HEADINGS = {
  customer: `customer name, customer, client name, client, buyer name, buyer, full name, contact name,
    billing name, shipping name, billing first name + billing last name,
    first name billing + last name billing, ordered by, ගනුදෙනුකරු, ගනුදෙනුකරුගේ නම, පාරිභෝගිකයා,
    පාරිභෝගික නම, வாடிக்கையாளர், வாடிக்கையாளர் பெயர், name, නම, பெயர்,
    first name + middle name + last name + surname, given name + additional name + family name`,
  company: `organization name, organization 1 name, company name, company, default address company`,
  phone: `phone + phone 2 + phone number + phone no + mobile + mobile number + mobile no + telephone
    + telephone no + telephone number + tel + tel no + tp + tp no + contact no + contact number
    + whatsapp + whatsapp no + whatsapp number + customer phone + customer contacts + billing phone
    + default address phone + phone 1 + phone 1 value + phone 2 value + phone 3 value, contact,
    shipping phone, දුරකථනය, දුරකථන අංකය, දුරකතනය, දුරකතන අංකය, தொலைபேசி, தொலைபேசி எண்,
    தொலைபேசி இலக்கம், கைபேசி`,
  address: `delivery address, customer address, address 1 formatted,
    shipping address 1 + shipping address 2 + shipping city + shipping address,
    billing address 1 + billing address 2 + billing city + billing address,
    default address address 1 + default address address 2 + default address city,
    address 1 street + address 1 city,
    address + address 1 + address 2 + address 1&2 + address line 1 + address line 2
    + street address 1 + street address 2 + street + city + town, ලිපිනය, முகவரி`,
  item: `item name, item, items, lineitem name, product name, product, products, item description,
    title, cake, service, අයිතමය, අයිතම, භාණ්ඩය, භාණ්ඩ, பொருள், பொருட்கள், name, නම, பெயர்,
    description, particulars, details, order details, විස්තරය, விபரம், விவரம், order, ඇණවුම, ஆர்டர்`,
  variant: `variation name, option 1 value + option 2 value + option 3 value, variant, variation,
    price point name, size + colour + color`,
  handle: `handle`,
  number: `order number, order no, order #, invoice number, invoice no, invoice #, invoice,
    bill number, bill no, bill #, name, receipt number, receipt no, receipt #, order ref, ref no, ref,
    ඇණවුම් අංකය, බිල් අංකය, ஆர்டர் எண், ஆர்டர் இலக்கம், order id, transaction id`,
  date: `order date, date, created at, date created, invoice date, bill date, sale date, ordered on,
    payment date, timestamp, added, දිනය, ඇණවුම් දිනය, திகதி, தேதி, ஆர்டர் திகதி`,
  dueDate: `due date, delivery date, due on, needed by, නියමිත දිනය, භාර දෙන දිනය, உரிய திகதி,
    விநியோகத் திகதி`,
  quantity: `quantity, qty, lineitem quantity, item quantity, nos, pcs, units, ප්‍රමාණය, அளவு,
    எண்ணிக்கை, no of pcs, no of pieces, no of items, no of units, number of pieces, pieces, qnty,
    kg, kgs, weight kg, කිලෝ, கிலோ`,
  price: `unit price, default price, lineitem price, variant price, item price, item cost,
    selling price, price, regular price, price each, each, rate, ඒකක මිල, මිල, அலகு விலை, விலை`,
  unit: `unit, uom, sold by, sold by weight, ඒකකය, அலகு`,
  amount: `line total, item total, amount, gross sales, value, මුදල, වටිනාකම, தொகை`,
  subtotal: `subtotal, order subtotal, order subtotal amount, උප එකතුව, துணைமொத்தம்`,
  discount: `discount, discounts, cart discount amount, discount amount, discount total, වට්ටම,
    தள்ளுபடி`,
  deliveryFee: `delivery fee, delivery charge, delivery charges, delivery cost, shipping,
    shipping fee, shipping total, order shipping amount, courier fee, delivery, transport,
    බෙදාහැරීමේ ගාස්තුව, ප්‍රවාහන ගාස්තුව, விநியோகக் கட்டணம்`,
  tax: `taxes, tax, tax total, order total tax amount, vat, බදු, வரி`,
  total: `grand total, order total, order total amount, total, total amount, total price, net total,
    net sales, මුළු එකතුව, එකතුව, මුළු මුදල, மொத்தம், மொத்தத் தொகை`,
  advance: `advance, advance paid, advance payment, deposit, අත්තිකාරම්, අත්තිකාරම, முற்பணம்,
    முன்பணம்`,
  paid: `paid, amount paid, paid amount, total paid, received, total collected, ගෙවූ මුදල, ගෙවා ඇත,
    செலுத்தியது, செலுத்திய தொகை`,
  balance: `balance, balance due, outstanding balance, outstanding, amount due, ඉතිරි මුදල, ඉතිරිය,
    ශේෂය, மீதி, நிலுவை`,
  refunded: `refunded amount, order refund amount, refunded, refund`,
  paymentStatus: `payment status, financial status, payment, ගෙවීම, கொடுப்பனவு`,
  paidOn: `paid at, paid on, paid date, date paid, payment date`,
  method: `method, payment method title, payment method, payment type, paid by, ගෙවූ ආකාරය,
    செலுத்திய முறை`,
  status: `order status, fulfillment status, delivery status, status, delivered, තත්ත්වය, நிலை`,
  cancelledOn: `cancelled at, cancelled on`,
  active: `active, status, available for sale, available, published`,
  archived: `archived`,
  saved: `saved`,
  notes: `notes + note + customer note + remarks + remark + comments + comment + memo, සටහන්, සටහන,
    குறிப்புகள், குறிப்பு`,
  currency: `currency, order currency`,
  orderId: `order id`,
  customerId: `customer id`,
  paymentId: `payment id`,
};

export type Field = keyof typeof HEADINGS;

/** The field of each column, or null for a column that is left out. */
export type Mapping = readonly (Field | null)[];

/** In the order in which they claim columns: "Name" is an order's number only if nothing else. */
// prettier-ignore
export const FIELDS_OF: Record<TableKind, readonly Field[]> = {
  orders: [
    'date', 'customer', 'phone', 'address', 'item', 'variant', 'quantity', 'unit', 'price', 'amount',
    'number', 'subtotal', 'discount', 'deliveryFee', 'tax', 'total', 'advance', 'paid', 'balance',
    'refunded', 'paymentStatus', 'paidOn', 'method', 'status', 'dueDate', 'cancelledOn', 'notes',
    'currency', 'orderId', 'customerId',
  ],
  customers: ['customer', 'company', 'phone', 'address', 'notes', 'date', 'saved', 'customerId'],
  items: ['item', 'variant', 'price', 'unit', 'active', 'archived', 'currency', 'handle'],
  payments: ['customer', 'number', 'date', 'amount', 'method', 'notes', 'currency', 'paymentId'],
};

/** The fields that can take several columns, and what goes between their parts. */
export const JOINERS: Partial<Record<Field, string>> = {
  customer: ' ',
  phone: ' / ',
  address: ', ',
  variant: ' / ',
  notes: '\n',
};

const LONGEST_HEADING = 80;

/** The form in which headings, and words such as "Paid", are compared. */
export function wordKey(text: string): string {
  return searchKey(text.slice(0, LONGEST_HEADING)).replace(/[^a-z\d#%\u0b80-\u0dff✓✔✅]/g, '');
}

/** As written, and without the "(Rs.)" or "[Main shop]" that may follow. */
function keysOf(heading: string): [whole: string, bare: string] {
  const bare = heading.slice(0, LONGEST_HEADING).replace(/[([].*|%|\b(rs|lkr)\b/gi, '');
  return [wordKey(heading), wordKey(bare)];
}

const NAMES = new Map(
  Object.entries(HEADINGS).map(([field, names]) => [
    field,
    names.split(',').map((name) => name.split('+').map(wordKey)),
  ]),
);
const KNOWN = new Set([...NAMES.values()].flat(2));

export function knownHeadingCount(cells: readonly string[]): number {
  return cells.filter((cell) => keysOf(cell).some((key) => KNOWN.has(key))).length;
}

/** Where a column comes among the parts of its field: a first name is before a last name. */
export function partRank(field: Field, heading = ''): number {
  const keys = keysOf(heading);
  const parts = NAMES.get(field)?.flat() ?? [];
  const ranks = keys.map((key) => parts.indexOf(key));
  return ranks.find((rank) => rank >= 0) ?? parts.length;
}

export function mappingFor(kind: TableKind | null, headings: readonly string[]): Mapping {
  const keys = headings.map(keysOf);
  const mapping: (Field | null)[] = headings.map(() => null);
  const freeColumn = (name: string): number[] =>
    [0, 1]
      .map((form) => keys.findIndex((key, column) => !mapping[column] && key[form] === name))
      .filter((column) => column >= 0)
      .slice(0, 1);

  for (const field of kind ? FIELDS_OF[kind] : []) {
    for (const parts of NAMES.get(field) ?? []) {
      const columns = parts.flatMap(freeColumn);
      columns.forEach((column) => (mapping[column] = field));
      if (columns.length) break;
    }
  }
  return mapping;
}
