import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockBackButton } from '../support/phone-back-button';
import { press, renderApp } from '../support/phone-owner';

jest.useFakeTimers();

const { pressBack, exitApp } = mockBackButton();

beforeEach(async () => {
  renderApp();
  await press('English');
});

test('Back from Restore backup returns to the business form', async () => {
  await press(/Restore backup/);
  await screen.findByRole('button', { name: 'Choose file' });
  await pressBack();
  expect(screen.getByLabelText('Business name')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Back from the business form returns to the language picker', async () => {
    await pressBack();
    expect(screen.getByRole('heading', { name: 'Kadebook' })).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });
}
