import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  USUAL_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

/** The machine's own Chromium or, failing that, Chrome in its usual place. */
export const chromiumOptions: LaunchOptions = executablePath
  ? { executablePath }
  : { channel: 'chrome' };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions);
}
