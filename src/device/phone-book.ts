// The newer API's picker gives only an id, and looking that up needs access to every contact on iOS.
import {
  presentContactPickerAsync,
  requestPermissionsAsync,
  type Contact,
} from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { PhoneBookPicker } from '@/contract/phone-book';

import { clearCacheDirectory } from './cache';

/** The iOS picker omits `name`, although the type requires it, and returns only its components. */
function formatName({ name, firstName, middleName, lastName, company }: Contact): string {
  return name || [firstName, middleName, lastName].filter(Boolean).join(' ') || company || '';
}

export const pickFromPhoneBook: PhoneBookPicker = async () => {
  // The iOS picker needs no permission. On Android the module queries the contacts provider.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'refused';

  const contact = await presentContactPickerAsync();
  if (!contact) return null;
  // On iOS the module has written the contact's photo there.
  clearCacheDirectory('Contacts');
  const [address] = contact.addresses ?? [];
  return {
    name: formatName(contact),
    phones: (contact.phoneNumbers ?? []).flatMap(({ number }) => number || []),
    address: [address?.street, address?.city]
      .filter(Boolean)
      .join('\n')
      .replace(/,?\s*\n/g, ', '),
  };
};
