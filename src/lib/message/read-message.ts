import { LIMITS } from '@/contract/limits';
import type { Day, Profile } from '@/contract/records';

import type { Currency } from '../currency';
import { looksLikePhone, phoneDigits, phoneKeys, sharePhone } from '../phone';
import { searchKey } from '../search-key';
import { withoutOtherBusiness, withoutThePast } from './asides';
import { buyerDetails } from './buyer-details';
import { catalogueOf, type ItemOnSale } from './catalogue';
import { chatLines } from './chat';
import { agreedDay, takeDayHints } from './due-day';
import { givesRecipient } from './recipient';
import { wantedItems, type WantedItem } from './wanted-items';

export interface MessageSetting {
  items: readonly ItemOnSale[];
  today: Day;
  currency: Currency;
  /** So that the shop's own replies and number are not taken for the customer's. */
  shop: Pick<Profile, 'name' | 'phone'> | null;
}

/** What a message says for sure. Whatever is in doubt is null. */
export interface MessageReading {
  name: string | null;
  /** What the chat calls the one who wrote, which may be a nickname. */
  sender: string | null;
  phone: string | null;
  address: string | null;
  wanted: WantedItem[];
  dueDate: Day | null;
}

// More numbers than this are not all one person's.
const MOST_PHONES = 2;

/** Never in the middle of a word or number, where "x12" would become "x1". */
function readablePart(message: string): string {
  if (message.length <= LIMITS.messageLength) return message;
  const start = message.slice(0, LIMITS.messageLength);
  return start.slice(0, Math.max(0, start.lastIndexOf('\n'), start.lastIndexOf(' ')));
}

export function readMessage(message: string, setting: MessageSetting): MessageReading {
  const { items, today, currency, shop } = setting;
  const isShop = (sender: string): boolean =>
    looksLikePhone(sender, 9)
      ? sharePhone(sender, shop?.phone ?? null)
      : ['you', searchKey(shop?.name ?? '')].includes(searchKey(sender));
  const chat = chatLines(readablePart(message), today);
  const senders = [...new Set(chat.flatMap(({ sender }) => sender || []))];
  const buyers = senders.filter((sender) => !isShop(sender));
  const lines = chat.filter(({ sender }) => !sender || buyers.includes(sender));
  const sender = (buyers.length === 1 && buyers[0]) || null;
  const sendingPhone = sender && looksLikePhone(sender, 9) ? sender : null;

  const catalogue = catalogueOf(items);
  const { name, introduced, address, phones, rest } = buyerDetails(
    lines.map(({ text }) => text),
    catalogue,
  );
  const senderName = sendingPhone ? null : sender;
  const isRecipient = givesRecipient(lines.map(({ text }) => searchKey(text)).join('\n'), {
    named: name,
    writer: introduced ?? senderName,
    hasOwnNumber: !!sendingPhone && !phones.some((phone) => sharePhone(phone, sendingPhone)),
  });
  const ownPhones = [...(sendingPhone ? [sendingPhone] : []), ...(isRecipient ? [] : phones)];
  const numbers = new Map(ownPhones.map((text) => [phoneDigits(text), text]));
  for (const own of phoneKeys(shop?.phone ?? null)) numbers.delete(own);

  const dated = rest.flatMap((text, index) => {
    if (!text) return [];
    const [key, sentOn] = [withoutThePast(searchKey(text)), lines[index]?.sentOn ?? null];
    const line = takeDayHints(key, sentOn);
    const ofOrder = withoutOtherBusiness(key);
    return ofOrder === key ? line : { ...line, hints: takeDayHints(ofOrder, sentOn).hints };
  });
  return {
    name: (isRecipient ? null : name) ?? introduced,
    sender: senderName,
    phone: (numbers.size <= MOST_PHONES && [...numbers.values()].join(' / ')) || null,
    address,
    wanted: wantedItems(
      dated.map((line) => line.rest),
      catalogue,
      currency,
    ),
    dueDate: agreedDay(
      dated.flatMap(({ hints }) => hints),
      today,
    ),
  };
}
