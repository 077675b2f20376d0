import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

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
  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [locked]);

  return <LockVeil>{children}</LockVeil>;
}
