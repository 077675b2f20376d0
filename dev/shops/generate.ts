import { PROFILE_ID } from '@/contract/record-types';
import type { PaymentMethod, Status, Unstamped } from '@/contract/records';
import { UNCANCELLED, UNDELETED } from '@/db/amend';
import { raiseCounters } from '@/db/repos/counters';
import { BATCH_SIZE } from '@/db/sql';
import type { Tx } from '@/db/transaction';
import { dayOf } from '@/lib/days';
import { percentOf, subtotalOf, totalOf } from '@/lib/totals';

import { seededDice, type Dice } from './dice';
import { GOODS, NAMES, ORDER_NOTES, STREETS, TOWNS } from './vocabulary';

export interface ShopPlan {
  seed: number;
  orders: number;
  customers: number;
  days: number;
  /** The shares of past orders that were never delivered, and delivered but never settled. */
  leftOpen: number;
  leftOwing: number;
}

/** A year in the life of a home bakery that keeps up with its work. */
export const DEMO_SHOP: ShopPlan = {
  seed: 7,
  orders: 640,
  customers: 70,
  days: 365,
  leftOpen: 0,
  leftOwing: 0.008,
};

/** Five years, with a fifth of the orders still open: harder on the app than a real shop. */
export function shopOfSize(orders: number, seed: number): ShopPlan {
  return {
    seed,
    orders,
    customers: Math.ceil(orders / 10),
    days: 1826,
    leftOpen: 0.2,
    leftOwing: 0.03,
  };
}

const DAY_MS = 86_400_000;
const CENTS = 100;
const METHODS: PaymentMethod[] = ['cash', 'bank', 'bank', 'cash', 'cash', 'card', 'other'];

interface Setting {
  tx: Tx;
  plan: ShopPlan;
  dice: Dice;
  customers: Unstamped<'customer'>[];
  items: (Unstamped<'item'> & { quantities: number[] })[];
}

function inventCustomer(tx: Tx, dice: Dice, createdAt: number): Unstamped<'customer'> {
  const { given, family } = dice.pick(NAMES);
  const phone = `07${dice.pick([0, 1, 6, 7])} ${dice.between(100, 999)} ${dice.between(1000, 9999)}`;
  const address = `${dice.between(1, 240)}, ${dice.pick(STREETS)}, ${dice.pick(TOWNS)}`;
  return {
    id: tx.newId(),
    name: `${dice.pick(given)} ${dice.pick(family)}`,
    phone: dice.chance(0.9) ? phone : null,
    address: dice.chance(0.7) ? address : null,
    notes: null,
    saved: true,
    language: null,
    createdAt,
  };
}

function inventLines({ tx, dice, items }: Setting, orderId: string): Unstamped<'orderLine'>[] {
  const basket = new Set<Setting['items'][number]>();
  for (const size = dice.between(2, 3); basket.size < size;) basket.add(dice.favour(items));
  return [...basket].map((item, position) => ({
    id: tx.newId(),
    orderId,
    position,
    itemId: item.id,
    name: item.name,
    qty: dice.pick(item.quantities) * 1000,
    unit: item.unit,
    unitPrice: item.defaultPrice,
  }));
}

function inventOrder(setting: Setting, number: number) {
  const { tx, plan, dice } = setting;
  const id = tx.newId();
  const spacing = Math.floor((plan.days * DAY_MS) / plan.orders);
  const createdAt =
    tx.now - (plan.orders - number) * spacing - dice.between(0, Math.min(spacing, DAY_MS));
  const dueAt = createdAt + dice.between(1, 6) * DAY_MS;
  const daysLate = (tx.now - dueAt) / DAY_MS;

  const lines = inventLines(setting, id);
  const subtotal = subtotalOf(lines);
  const order: Unstamped<'order'> = {
    id,
    number,
    createdAt,
    customerId: dice.favour(setting.customers).id,
    discount: dice.chance(0.12) ? percentOf(subtotal, 10_00) : 0,
    deliveryFee: dice.pick([0, 0, 250, 300, 450]) * CENTS,
    dueDate: dice.chance(0.85) ? dayOf(dueAt) : null,
    notes: dice.chance(0.2) ? dice.pick(ORDER_NOTES) : null,
    deliverTo: null,
    ...UNDELETED,
    ...UNCANCELLED,
  };

  const open = daysLate < 0 || dice.chance(daysLate < 2 ? 0.5 : plan.leftOpen);
  const status: Status = open ? dice.pick(['New', 'Processing']) : 'Delivered';
  const settled = !open && !dice.chance(daysLate < 10 ? 0.25 : plan.leftOwing);
  const total = totalOf(subtotal, order);
  const advance = dice.chance(0.4) ? Math.floor(total / (1000 * CENTS)) * 500 * CENTS : 0;
  const payments = [
    { amount: advance, createdAt },
    { amount: settled ? total - advance : 0, createdAt: dueAt },
  ]
    .filter(({ amount }) => amount > 0)
    .map((payment): Unstamped<'payment'> => ({
      ...payment,
      id: tx.newId(),
      orderId: id,
      method: dice.favour(METHODS),
      paidAt: dayOf(payment.createdAt),
      note: null,
    }));

  return {
    order,
    lines,
    payments,
    status: { id, status, statusChangedAt: open ? createdAt : dueAt },
  };
}

/** Fills an empty book through the app's own write path. A seed always gives the same shop. */
export async function generateShop(
  tx: Tx,
  plan: ShopPlan,
  onProgress?: (orders: number) => void,
): Promise<void> {
  const dice = seededDice(plan.seed);
  const opened = tx.now - plan.days * DAY_MS;
  const customers = Array.from({ length: plan.customers }, () => inventCustomer(tx, dice, opened));
  const items = GOODS.map(([name, price, unit, quantities]) => ({
    id: tx.newId(),
    name,
    unit,
    quantities,
    defaultPrice: price * CENTS,
    active: true,
  }));

  await tx.save('profile', [
    {
      id: PROFILE_ID,
      name: 'Araliya Home Bakes',
      currency: 'LKR',
      phone: '077 000 0000',
      address: '18, Temple Road, Nugegoda',
      receiptFooter: 'Thank you! ස්තුතියි! நன்றி!',
      bankDetails: 'Sample Bank, Nugegoda\nAraliya Home Bakes\n0000 1234 5678',
    },
  ]);
  await tx.save('customer', customers);
  await tx.save('item', items);

  for (let done = 0; done < plan.orders; done += BATCH_SIZE) {
    const batch = Array.from({ length: Math.min(BATCH_SIZE, plan.orders - done) }, (_, index) =>
      inventOrder({ tx, plan, dice, customers, items }, done + index + 1),
    );
    await tx.save(
      'order',
      batch.map(({ order }) => order),
    );
    await tx.save(
      'orderStatus',
      batch.map(({ status }) => status),
    );
    await tx.save(
      'orderLine',
      batch.flatMap(({ lines }) => lines),
    );
    await tx.save(
      'payment',
      batch.flatMap(({ payments }) => payments),
    );
    onProgress?.(done + batch.length);
  }
  await raiseCounters(tx);
}
