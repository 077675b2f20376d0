import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { onboard, press, type } from '../support/phone-owner';
import { standInForSharing } from '../support/phone-sharing';

jest.useFakeTimers();

const pageView = () => screen.findByLabelText(/ #1$/);

test('an owner shares a receipt, previews it in Sinhala, and gets past each failure', async () => {
  await onboard();
  const { sheets, print } = standInForSharing();
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  async function sharedBy(...buttons) {
    for (const button of buttons) await press(button);
    await waitFor(() => expect(sheets).toHaveLength(1));
    const { file, close } = sheets.pop();
    await act(async () => close());
    return file;
  }

  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Item', 'Butter cake');
  await type('Unit price', '1,500');
  await press('Save');
  const english = await sharedBy('Share receipt', 'Share receipt');
  expect(print).toHaveBeenCalledTimes(1);
  expect(english.name).toBe('Receipt 1 - Test Bakes.pdf');
  expect(await english.text()).toContain('Rs\u00a01,500');

  Linking.canOpenURL.mockResolvedValue(false);
  await press('Generate receipt');
  for (const event of ['error', 'renderProcessGone', 'contentProcessDidTerminate']) {
    fireEvent(await pageView(), event);
    expect(await screen.findByText("Couldn't create receipt")).toBeOnTheScreen();
    await press('Retry');
  }
  expect(await pageView()).toBeOnTheScreen();
  expect(Linking.canOpenURL).toHaveBeenCalledWith('whatsapp://send');
  expect(screen.queryByText('Share to WhatsApp')).toBeNull();

  await press('Back');
  Linking.canOpenURL.mockResolvedValue(true);
  await press('Generate receipt');
  await press('සිංහල', 'radio');
  const fullDisk = new Error('No space left');
  print.mockRejectedValueOnce(fullDisk);
  await press('Share to WhatsApp');
  expect(await screen.findByText("Couldn't create receipt")).toBeOnTheScreen();
  expect(warned).toHaveBeenCalledWith(fullDisk);

  const sinhala = await sharedBy('Retry');
  expect(sinhala.name).toBe('ලදුපත 1 - Test Bakes.pdf');
  expect(await sinhala.text()).toContain((await pageView()).props.source.html);
  expect(screen.queryByText("Couldn't create receipt")).toBeNull();
});
