import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { onboard, press, type } from '../support/phone-owner';

jest.useFakeTimers();

test('an owner confirms an order, calls, reminds and collects, and gets past each failure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockResolvedValue(true);
  async function handedTo(ability, button) {
    ability.mockClear();
    await press(button);
    await waitFor(() => expect(ability).toHaveBeenCalledTimes(1));
    return ability.mock.calls[0][0];
  }

  await onboard();
  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Phone', '077 123 4567');
  await type('Item', 'Butter cake');
  await type('Unit price', '1,500');
  await press('Save');
  expect(await handedTo(Linking.openURL, 'Send confirmation')).toMatch(
    /^https:\/\/wa\.me\/94771234567\?text=Hello%20Sample.*confirmed/,
  );

  await press(/Sample Cakes/);
  expect(await handedTo(Linking.openURL, 'Call')).toBe('tel:+94771234567');
  expect(await handedTo(Linking.openURL, 'WhatsApp')).toBe('https://wa.me/94771234567');
  expect(await handedTo(Linking.openURL, 'Remind')).toContain('friendly%20reminder');
  expect(share).not.toHaveBeenCalled();

  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await press('Call');
  expect(await screen.findByText('The call was not started')).toBeOnTheScreen();
  expect((await handedTo(share, 'Remind')).message).toContain('Balance to pay: Rs\u00a01,500');
  share.mockRejectedValueOnce(new Error('No activity'));
  await press('Remind');
  expect(await screen.findByText(/Couldn't share the message/)).toBeOnTheScreen();

  await press('Collect');
  await type('Amount', '400');
  await press('Save');
  await screen.findByText(/Payment of Rs 400 saved/);
  await press('Statement');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('WebView').props.source.html).toMatch(
      /Closing balance.*Rs\s1,100/s,
    ),
  );
});
