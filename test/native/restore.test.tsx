import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { shareAsync } from 'expo-sharing';

import { phone } from '@/device';
import { WiringContext } from '@/hooks/use-services';

import { backupOf, restoreOn } from '../support/files';
import { rowsOf } from '../support/rows';
import { buyer, openShop } from '../support/shop';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.useFakeTimers();

const PATIENTLY = { timeout: 60_000 };

/** Leaves a copy in the cache, as the system's picker does. */
function ownerWillPick(name, bytes) {
  const copy = new File(Paths.cache, `copy-of-${name}`);
  copy.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, PATIENTLY);
  await act(async () => void fireEvent.press(control));
}

test('a picked file is read at any offset, and its copy goes when another is picked', async () => {
  const lastRuns = new File(Paths.cache, 'DocumentPicker', 'backup.zip');
  lastRuns.create({ intermediates: true });
  const copy = ownerWillPick('first.bin', [1, 2, 3, 4, 5]);
  const file = await phone.pickFile();
  expect(lastRuns.exists).toBe(false);
  expect(file).toMatchObject({ name: 'first.bin', size: 5 });
  expect([...(await file.read(3, 10))]).toEqual([4, 5]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await phone.pickFile()).toBeNull();
  expect([...(await file.read(0, 2))]).toEqual([1, 2]);

  ownerWillPick('second.bin', [6]);
  await phone.pickFile();
  expect(copy.exists).toBe(false);
});

test('an owner restores a zip from onboarding, and shares one that holds the same records', async () => {
  const old = await openShop();
  await old.place({ buyer: buyer('නිමල් 🎂'), advance: 500 });
  const app = <ExpoRoot context={getMockContext('src/app')} location="/" />;
  render(<WiringContext value={{ device: phone }}>{app}</WiringContext>);
  await tap('English');
  await tap(/Restore backup/);

  getDocumentAsync.mockRejectedValueOnce(new Error('The drive is offline'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await tap('Choose file');
  expect(await screen.findByText(/^Couldn't open this file/, {}, PATIENTLY)).toBeOnTheScreen();

  ownerWillPick('old.zip', await backupOf(old, 'zip'));
  await tap('Choose file');
  await tap('Restore');
  await tap('Go to Dashboard');
  expect(await screen.findByText(/19 of 20 left/, {}, PATIENTLY)).toBeOnTheScreen();

  await tap('More', 'tab');
  await tap(/^Export/);
  await tap('Share all as one zip');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  const next = await openShop({ profile: null });
  await restoreOn(next, await new File(shareAsync.mock.calls[0][0]).bytes());
  expect(await rowsOf(next)).toEqual(await rowsOf(old));
});
