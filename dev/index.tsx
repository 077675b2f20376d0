import '@expo/metro-runtime';

import { phone } from '@/device';
import { start } from '@/start';
import { Platform } from 'react-native';

import { browserDevice } from './browser/device';
import { inOneTabOnly } from './browser/one-tab';
import { drawAsPhonesDo } from './browser/phone-styles';
import { devBackend } from './purchases/dev-backend';
import { localPurchases } from './purchases/local-purchases';
import { devServerUrl } from './server-address';
import { DeveloperTools } from './tools/developer-tools';
import { useFaults, withFaults } from './tools/faults';
import { hasLaunchFlag } from './tools/launch-flags';

const inBrowser = Platform.OS === 'web';
useFaults.setState({ nextOpeningFails: hasLaunchFlag('no-database') });

function run(): void {
  start({
    device: withFaults(inBrowser ? browserDevice : phone),
    backend: hasLaunchFlag('no-server') ? undefined : devBackend(devServerUrl()),
    purchases: hasLaunchFlag('no-store') ? undefined : localPurchases(phone.network),
    supportContact: 'help@kadebook.test',
    extraScreens: [{ name: 'developer', title: 'Developer tools', Screen: DeveloperTools }],
  });
}

if (inBrowser) {
  drawAsPhonesDo();
  inOneTabOnly(run);
} else {
  run();
}
