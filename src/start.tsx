import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { WiringContext, type Wiring } from '@/hooks/use-services';

/** Runs the app on whatever an entry point hands in. */
export function start(wiring: Wiring): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');

  function Kadebook(): ReactNode {
    return (
      <WiringContext value={wiring}>
        <ExpoRoot context={routes} />
      </WiringContext>
    );
  }
  registerRootComponent(Kadebook);
}
