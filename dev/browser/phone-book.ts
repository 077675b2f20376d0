import type { PhoneBookPicker } from '@/contract/phone-book';

/** A browser has no contacts, so it asks for the one that a phone would have given. */
export const promptForContact: PhoneBookPicker = async () => {
  const typed = prompt(
    'A contact as "name; phone, phone; address", or "refused"',
    'Sample Contact; 077 000 0001; 5, Temple Road, Kotte',
  );
  if (typed === null || typed === 'refused') return typed;
  const [name = '', phones = '', address = ''] = typed.split(/; */);
  return { name, phones: phones.split(/, */).filter(Boolean), address };
};
