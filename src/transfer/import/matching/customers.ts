import type { HeldCustomer } from '@/db/repos/imported';
import type { Contact } from '@/lib/order-draft';
import { phoneKeys } from '@/lib/phone';
import { searchKey } from '@/lib/search-key';

import { distinct, fileUnder, remembering } from '../collections';
import { importedId } from '../ids';
import type { FileCustomer } from '../reading/customers';

const SEVERAL = Symbol('several customers');

/**
 * Gives each customer in a file an id. It recognises them as `recogniseCustomer` does in the order
 * editor, but from an index, since a file may bring thousands of one name.
 */
export class CustomerMatcher {
  /** Those who are not in the book yet, by id. */
  readonly added = new Map<string, FileCustomer>();
  readonly matched = new Set<string>();
  private readonly heldIds: Set<string>;
  private readonly index = new Map<string, string | typeof SEVERAL>();
  private readonly decided = new Map<string, string>();
  private readonly textKey = remembering(searchKey);
  private readonly phoneKeys = remembering(phoneKeys);

  constructor(held: readonly HeldCustomer[], wanted: readonly FileCustomer[]) {
    this.heldIds = new Set(held.map(({ id }) => id));
    const names = new Set(wanted.map(({ name }) => this.textKey(name)));
    for (const customer of held) {
      if (customer.listed && names.has(this.textKey(customer.name))) this.enter(customer);
    }
  }

  /** The ways to find somebody, the surest first: by phones, by address, by name alone. */
  private keysOf({ name, phone, address }: Omit<Contact, 'id'>): string[][] {
    const ways = [phone ? this.phoneKeys(phone) : [], address ? [this.textKey(address)] : [], ['']];
    return ways
      .filter((details) => details.length > 0)
      .map((details) => details.map((detail) => `${this.textKey(name)}\n${detail}`));
  }

  private enter(customer: Contact): void {
    for (const key of distinct(this.keysOf(customer).flat())) {
      this.index.set(key, this.index.has(key) ? SEVERAL : customer.id);
    }
  }

  private decide(customer: FileCustomer): string {
    const { sourceId, name, saved } = customer;
    if (this.heldIds.has(sourceId)) return sourceId;
    const [keys = []] = this.keysOf(customer);
    const id = importedId('customer', ...(sourceId ? [sourceId, this.textKey(name)] : keys));
    if (this.heldIds.has(id) || this.added.has(id)) return id;

    const [match, rival] = distinct(keys.flatMap((key) => this.index.get(key) ?? []));
    if (saved && typeof match === 'string' && !rival) {
      const toldApart = sourceId && this.added.get(match)?.sourceId;
      if (!toldApart) return match;
    }
    this.added.set(id, customer);
    if (saved) this.enter({ ...customer, id });
    return id;
  }

  idOf(customer: FileCustomer): string {
    const details = [customer.sourceId, customer.name, customer.phone, customer.address].join('\0');
    const id = this.decided.get(details) ?? this.decide(customer);
    this.decided.set(details, id);
    if (this.heldIds.has(id)) this.matched.add(id);
    return id;
  }
}

/** Tells a new customer who may be a saved one: by number, or by name where one of them has none. */
export function resemblanceTest(
  held: readonly HeldCustomer[],
): (customer: FileCustomer) => boolean {
  const saved = held.filter(({ listed }) => listed);
  const numbers = new Set(saved.flatMap(({ phone }) => phoneKeys(phone)));
  const byName = new Map<string, HeldCustomer[]>();
  saved.forEach((customer) => fileUnder(byName, searchKey(customer.name), customer));
  return ({ name, phone }) =>
    saved.length > 0 &&
    (phoneKeys(phone).some((number) => numbers.has(number)) ||
      (byName.get(searchKey(name)) ?? []).some((namesake) => !phone || !namesake.phone));
}
