import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { phone } from '@/device';
import { WiringContext } from '@/hooks/use-services';

configure({ asyncUtilTimeout: 60_000 });

export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(target));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export function renderApp(): void {
  render(
    <WiringContext value={{ device: phone }}>
      <ExpoRoot context={getMockContext('src/app')} location="/" />
    </WiringContext>,
  );
}

/** Starts the whole app on the phone's own device, and ends on an empty Dashboard. */
export async function onboard() {
  renderApp();
  await press('English');
  await type('Business name', 'Test Bakes');
  await press('Start');
}
