import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { phone } from '@/device';

import { onboard, press } from '../support/phone-owner';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  presentContactPickerAsync.mockReset().mockResolvedValue(null);
});

test('only Android asks for permission, and opens no picker without it', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect({
    answer: await phone.pickFromPhoneBook(),
    asked: requestPermissionsAsync.mock.calls.length,
    opened: presentContactPickerAsync.mock.calls.length,
  }).toEqual(
    Platform.select({
      android: { answer: 'refused', asked: 1, opened: 0 },
      ios: { answer: null, asked: 0, opened: 1 },
    }),
  );
});

test('a company with no person, number or address is still a contact', async () => {
  presentContactPickerAsync.mockResolvedValue({ company: 'Lake Cafe' });
  expect(await phone.pickFromPhoneBook()).toEqual({ name: 'Lake Cafe', phones: [], address: '' });
});

test.each([
  [{ firstName: 'Nimal' }, 'Nimal'],
  [{ firstName: 'Nimal', middleName: 'K.', lastName: 'Perera' }, 'Nimal K. Perera'],
  [{ lastName: 'Perera', company: 'Lake Cafe' }, 'Perera'],
  [{ name: 'Dr Nimal Perera', firstName: 'Nimal', lastName: 'Perera' }, 'Dr Nimal Perera'],
])('the contact %j is named %j', async (contact, expectedName) => {
  presentContactPickerAsync.mockResolvedValue(contact);
  expect((await phone.pickFromPhoneBook()).name).toBe(expectedName);
});

test("a picked contact's photo is deleted from the cache", async () => {
  const photo = new File(Paths.cache, 'Contacts', '1-imageData.png');
  presentContactPickerAsync.mockImplementation(async () => {
    photo.create({ intermediates: true });
    return { firstName: 'Nimal', rawImage: { uri: photo.uri } };
  });
  await phone.pickFromPhoneBook();
  expect(photo.exists).toBe(false);
});

test('an order is filled in from a contact and from the clipboard', async () => {
  presentContactPickerAsync.mockResolvedValue({
    name: 'Sample Buyer',
    phoneNumbers: [
      { number: '077 123 4567' },
      { number: '+94771234567' },
      { number: '0112345678' },
    ],
    addresses: [{ street: '12\nLake Road', city: 'Kandy' }],
  });
  getStringAsync.mockResolvedValue('For tomorrow please');
  await onboard();
  await press('Create order');
  await press('Choose from contacts');
  await press('Paste message');
  expect(await screen.findByText('Due tomorrow')).toBeOnTheScreen();
  expect(
    ['Customer', 'Phone', 'Address', 'Notes'].map(
      (label) => screen.getByLabelText(label).props.value,
    ),
  ).toEqual([
    'Sample Buyer',
    '077 123 4567 / 0112345678',
    '12, Lake Road, Kandy',
    'For tomorrow please',
  ]);
});
