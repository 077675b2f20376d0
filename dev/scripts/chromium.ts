import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell comes first, because it needs a quarter less CPU for the browser tests.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const executablePath =
  process.env.CHROMIUM_PATH ??
  EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

/** The machine's own Chromium or, failing that, Chrome in its usual place. */
export const chromiumOptions: LaunchOptions = executablePath
  ? { executablePath }
  : { channel: 'chrome' };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions);
}
