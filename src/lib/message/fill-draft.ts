import { LIMITS } from '@/contract/limits';

import type { Currency } from '../currency';
import {
  BLANK_LINE,
  customerPart,
  isBlankLine,
  type Contact,
  type DraftLine,
  type OrderDraft,
} from '../order-draft';
import { sharePhone } from '../phone';
import { searchKey } from '../search-key';
import { amountText, quantityText, readQuantity } from '../typed-number';
import type { MessageReading } from './read-message';
import { mayBeOnePerson } from './same-person';
import { tokensOf } from './vocabulary';
import type { WantedItem } from './wanted-items';

/** A message that has been read, with the saved customer who surely wrote it. */
export type PastedOrder = MessageReading & { message: string; customer: Contact | null };

export type PasteCaution =
  'quantityMissing' | 'unitMissing' | 'otherAddress' | 'keptTyped' | 'tooMany' | 'shortened';

export interface Filling {
  /** Only the fields that the message changes. */
  changes: Partial<OrderDraft>;
  added: WantedItem[];
  cautions: PasteCaution[];
}

const DETAILS = ['name', 'phone', 'address'] as const;

const bareWords = (text: string): string => tokensOf(searchKey(text)).join('').replace(/[,.]/g, '');
const differ = (a: string | null | undefined, b: string | null | undefined): boolean =>
  !!a?.trim() && !!b?.trim() && bareWords(a) !== bareWords(b);

/** Null if the editor already holds somebody else, who must not be given this one's details. */
function customerChanges(draft: OrderDraft, pasted: PastedOrder): Partial<OrderDraft> | null {
  const { customer } = pasted;
  const found = {
    name: customer?.name ?? pasted.name ?? pasted.sender,
    phone: customer?.phone ?? pasted.phone,
    address: customer?.address ?? pasted.address,
  };
  const otherPhone = draft.phone.trim() && found.phone && !sharePhone(draft.phone, found.phone);
  const otherCustomer = draft.picked && customer && draft.picked.id !== customer.id;
  const otherName = draft.name.trim() && found.name && !mayBeOnePerson(draft.name, found.name);
  if (otherPhone || otherCustomer || otherName) return null;

  const changes: Partial<OrderDraft> = {};
  if (customer && !draft.picked) changes.picked = customerPart(customer).picked;
  for (const field of DETAILS) {
    const value = found[field];
    if (value && !draft[field].trim()) changes[field] = value;
  }
  // A short name that was left over a picked customer's would rename them.
  const isFuller = customer || (found.name ?? '').length > draft.name.length;
  if (!draft.picked && found.name && isFuller) changes.name = found.name;

  // Over the saved address, the message's is for this order only.
  const saved = (draft.picked ?? customer)?.address;
  const showsSaved = (changes.address ?? draft.address) === saved;
  if (pasted.address && showsSaved && differ(saved, pasted.address))
    changes.address = pasted.address;
  return changes;
}

function lineFor({ item, qty }: WantedItem, currency: Currency): DraftLine {
  return {
    ...BLANK_LINE,
    itemId: item.id,
    name: item.name,
    unit: item.unit,
    qty: qty === null ? '' : quantityText(qty),
    unitPrice: amountText(item.defaultPrice, currency),
  };
}

/** The owner's own notes are never what is cut. */
function notesWith(notes: string, message: string): { text: string; shortened: boolean } {
  if (notes.includes(message)) return { text: notes, shortened: false };
  const kept = notes.trim() ? `${notes.trimEnd()}\n\n` : '';
  const room = LIMITS.noteLength - kept.length;
  if (message.length <= room) return { text: kept + message, shortened: false };
  const start = message.slice(0, Math.max(0, room - 1)).replace(/[\ud800-\udbff]$/, '');
  return { text: start ? `${kept}${start}…` : notes, shortened: true };
}

/** Fills what is empty and adds lines. Of what was typed, only a short name is ever changed. */
export function fillDraft(draft: OrderDraft, pasted: PastedOrder, currency: Currency): Filling {
  const customer = customerChanges(draft, pasted);
  const changes = { ...customer };

  const kept = draft.lines.filter((line) => !isBlankLine(line));
  const lineOf = ({ item }: WantedItem): DraftLine | undefined =>
    kept.find(({ itemId }) => itemId === item.id);
  const fresh = pasted.wanted.filter((wanted) => !lineOf(wanted));
  const added = fresh.slice(0, Math.max(0, LIMITS.linesPerOrder - kept.length));
  if (added.length) changes.lines = [...kept, ...added.map((wanted) => lineFor(wanted, currency))];
  const otherQuantity = pasted.wanted.some((wanted) => {
    const line = lineOf(wanted);
    return line && (readQuantity(line.qty).value ?? null) !== wanted.qty;
  });

  if (pasted.dueDate && !draft.dueDate) changes.dueDate = pasted.dueDate;
  const notes = notesWith(draft.notes, pasted.message.trim());
  if (notes.text !== draft.notes) changes.notes = notes.text;

  const applies: [PasteCaution, boolean][] = [
    ['quantityMissing', added.some(({ qty, lacksUnit }) => qty === null && !lacksUnit)],
    ['unitMissing', added.some(({ lacksUnit }) => lacksUnit)],
    ['otherAddress', !!customer && differ(changes.address ?? draft.address, pasted.address)],
    ['keptTyped', !customer || otherQuantity || differ(draft.dueDate, pasted.dueDate)],
    ['tooMany', added.length < fresh.length],
    ['shortened', notes.shortened],
  ];
  return {
    changes,
    added,
    cautions: applies.flatMap(([caution, holds]) => (holds ? caution : [])),
  };
}
