// The newer API's picker gives only an id, and looking that up needs access to every contact on iOS.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

import type { PhoneBookPicker } from '@/contract/phone-book';

export const pickFromPhoneBook: PhoneBookPicker = async () => {
  // iOS hands over the chosen contact unasked. On Android the module looks it up, which needs leave.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'refused';

  const contact = await presentContactPickerAsync();
  if (!contact) return null;
  const [place] = contact.addresses ?? [];
  return {
    name: contact.name || contact.company || '',
    phones: (contact.phoneNumbers ?? []).flatMap(({ number }) => number || []),
    address: [place?.street, place?.city]
      .filter(Boolean)
      .join('\n')
      .replace(/,?\s*\n/g, ', '),
  };
};
