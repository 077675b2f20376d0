import '@expo/metro-runtime';

import { phone } from '@/device';
import { start } from '@/start';
import { Platform } from 'react-native';

import { keepCoveredScreensLaidOut } from './browser/covered-screens';
import { browserDevice } from './browser/device';
import { inOneTabOnly } from './browser/one-tab';
import { DeveloperTools } from './tools/developer-tools';
import { withFaults } from './tools/faults';

const inBrowser = Platform.OS === 'web';

function run(): void {
  start({
    device: withFaults(inBrowser ? browserDevice : phone),
    extraScreens: [{ name: 'developer', title: 'Developer tools', Screen: DeveloperTools }],
  });
}

if (inBrowser) {
  keepCoveredScreensLaidOut();
  inOneTabOnly(run);
} else {
  run();
}
