import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { onboard, press } from '../support/phone-owner';
import { workbookOf } from '../support/workbook';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.useFakeTimers();

test("an owner imports a workbook through the phone's own picker", async () => {
  const Orders = [
    ['Date', 'Name', 'Item', 'Price', 'Paid', 'Status'],
    [new Date('2026-11-03'), 'නිමල් 🎂', 'Cake', 1500, 500, 'Delivered'],
    ['Someday', 'Ann', 'Cake', 1500, 500, 'Delivered'],
  ];
  const copy = new File(Paths.cache, 'orders.xlsx');
  copy.write(new Uint8Array(workbookOf({ Orders })));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'orders.xlsx', uri: copy.uri }] });

  await onboard();
  await press('More', 'tab');
  await press(/^Import/);
  await press('Choose file');
  expect(await screen.findByText('Line 3 · Date: Someday')).toBeOnTheScreen();
  await press(/every column/);
  await press('Done');
  await press('Import');
  await press('Go to Dashboard');
  expect(await screen.findByText(/19 of 20 left/)).toBeOnTheScreen();
});
