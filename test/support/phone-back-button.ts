import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. Dispatches as BackHandler.android.js does: last listener first. */
export function mockBackButton(): { pressBack(): Promise<void>; exitApp: jest.SpyInstance } {
  const listeners = new Set<() => boolean>();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    exitApp,
    pressBack: () =>
      act(async () => {
        if (![...listeners].reverse().some((listener) => listener())) BackHandler.exitApp();
      }),
  };
}
