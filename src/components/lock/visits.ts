import { AppState, type AppStateStatus } from 'react-native';

import type { ScreenLock } from '@/contract/screen-lock';
import { i18n } from '@/i18n';
import { useLockSetting, useVisit } from '@/stores/lock';

import { isOnOuting } from './outings';

// A share sheet leads into other apps, where the phone may be put down.
const LONGEST_OUTING_MS = 5 * 60_000;

/** A phone with no screen lock cannot ask, and nobody is kept from their own records. */
export async function isOwner(screenLock: ScreenLock): Promise<boolean> {
  return !(await screenLock.isSet()) || screenLock.confirm(i18n.t('lock.prompt'));
}

let asking: Promise<void> | undefined;

/** One prompt at a time. A refusal or a failure leaves the lock page, with its button. */
export function askIfLocked(screenLock: ScreenLock): void {
  if (!useLockSetting.getState().on || useVisit.getState().admitted) return;
  asking ??= isOwner(screenLock)
    .then((admitted) => useVisit.setState({ admitted }), console.warn)
    .finally(() => (asking = undefined));
}

/** Ends a visit when the owner leaves, and asks on their return. Returns a function that stops. */
export function watchVisits(screenLock: ScreenLock): () => void {
  let outingSince: number | null = null;
  // Closing the prompt also brings the app to the front, which must not open it again.
  let arriving = true;

  function endVisit(): void {
    useVisit.setState({ admitted: false });
    arriving = true;
  }

  function comeToFront(): void {
    const away = outingSince === null ? 0 : Date.now() - outingSince;
    outingSince = null;
    if (away < 0 || away > LONGEST_OUTING_MS) endVisit();
    if (arriving) askIfLocked(screenLock);
    arriving = false;
  }

  function follow(state: AppStateStatus): void {
    if (state === 'active') comeToFront();
    else if (state === 'background' && isOnOuting()) outingSince ??= Date.now();
    else if (state === 'background') endVisit();
    useVisit.setState({ inFront: state === 'active' });
  }

  if (AppState.currentState === 'active') follow('active');
  const watching = AppState.addEventListener('change', follow);
  return () => {
    watching.remove();
    // Android can close the screen and keep the app's memory, and then nobody is watching.
    endVisit();
  };
}
