import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call it before the app starts. It returns a function that moves the app through states. */
export function standInForAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (...states) => {
    for (const state of states) {
      AppState.currentState = state;
      await act(async () => [...listeners].forEach((listener) => listener(state)));
    }
  };
}
