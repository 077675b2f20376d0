import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const app = expo as ExpoConfig;

const config: ExpoConfig = {
  ...app,
  platforms: ['android', 'ios', 'web'],
  icon: '../assets/icon.png',
  android: { package: app.android?.package },
  // Development talks plain HTTP to this machine.
  ios: { ...app.ios, infoPlist: {} },
  web: { output: 'single', favicon: '../assets/icon.png' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { serverPort: process.env.PORT || 3000 },
  // The routes are the root project's, which generates their types.
  experiments: { ...app.experiments, typedRoutes: false },
};

export default config;
