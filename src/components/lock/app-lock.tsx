import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAndroidBack } from '@/hooks/use-android-back';
import { useServices } from '@/hooks/use-services';
import { useLockSetting, useLockState } from '@/stores/lock';

import { LockVeil } from './lock-veil';
import { watchVisits } from './visits';

/** Keeps the whole app behind the phone's screen lock, for an owner who has switched that on. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { screenLock } = useServices().device;
  const on = useLockSetting((setting) => setting.on);
  const locked = useLockState() === 'locked';

  useEffect(() => watchVisits(screenLock), [screenLock]);

  useEffect(() => {
    if (!on) return;
    screenLock.hideFromSwitcher(true).catch(console.warn);
    return () => void screenLock.hideFromSwitcher(false).catch(console.warn);
  }, [on, screenLock]);

  // Neither typing nor Android's Back may reach the hidden screen.
  useAndroidBack(locked, BackHandler.exitApp);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return <LockVeil>{children}</LockVeil>;
}
