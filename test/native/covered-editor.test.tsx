import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { onboard, press, type } from '../support/phone-owner';

jest.useFakeTimers();

test('an editor whose draft was saved by a second editor is replaced by the order', async () => {
  await onboard();
  await press('Create order');
  await type('Customer', 'Sample Cakes');
  await type('Item', 'Butter cake');
  await type('Unit price', '1500');

  // A tap on the morning notification pushes this route over the editor.
  await act(async () => router.navigate('/due'));
  await press('Create order');
  await press('Save');
  await screen.findByText('Order #1');
  await press('Back');
  await screen.findByRole('heading', { name: 'Due' });
  await press('Back');

  expect(await screen.findByText('Order #1')).toBeOnTheScreen();
});
