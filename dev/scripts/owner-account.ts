import type { Credentials } from '@/contract/api';
import type { BrowserContext } from '@playwright/test';

import type { Owner } from './owner';

/** Takes effect at the next page load. */
export async function pointAtServer(context: BrowserContext, url: string): Promise<void> {
  await context.addInitScript(`globalThis.kadebookServerUrl = ${JSON.stringify(url)}`);
}

export async function signIn(owner: Owner, login: Credentials, button = 'Sign in'): Promise<void> {
  await owner.fill({ Email: login.email, Password: login.password });
  await owner.tap(button);
}

export async function signInOnNewPhone(owner: Owner, login: Credentials): Promise<void> {
  await owner.tap('English');
  await owner.tap(/^I already have an account/);
  await signIn(owner, login);
}
