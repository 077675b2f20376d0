import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const LOADING_TIME_MS = 15 * 60_000;

/** Uses the preview as an owner would, by what the screens say. Tests and benchmarks share it. */
export class Owner {
  /** Typing, and focusing a field, are not counted. */
  taps = 0;

  constructor(readonly page: Page) {}

  /** Screens under the one in front are hidden from roles. */
  all(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** The topmost match: sheets and dialogs come last in the page. */
  the(role: Role, name?: Name): Locator {
    return this.all(role, name).last();
  }

  field(label: string): Locator {
    return this.the('textbox', label);
  }

  text(text: Name): Locator {
    const showing = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(showing).first();
  }

  async tap(target: Name | Locator, role: Role = 'button'): Promise<void> {
    this.taps += 1;
    await (
      typeof target === 'string' || target instanceof RegExp ? this.the(role, target) : target
    ).click();
  }

  tab(name: string): Promise<void> {
    return this.tap(name, 'tab');
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
  }

  async onboard(): Promise<void> {
    await this.page.goto('/');
    await this.tap('English');
    await this.fill({ 'Business name': 'Test Bakes' });
    await this.tap('Start');
    await this.the('button', 'Create order').waitFor();
  }

  /** Starts on a tab, and ends on the Dashboard. */
  async inDeveloperTools(work: () => Promise<void>): Promise<void> {
    await this.tab('More');
    await this.tap('Developer tools');
    await work();
    await this.tap('Back');
    await this.tab('Dashboard');
  }

  /** From More, in a shop with orders, to the welcome screen. */
  async erasePhone(): Promise<void> {
    await this.tap('Developer tools');
    await this.tap('Erase everything');
    await this.tap('Erase');
    await this.the('button', 'English').waitFor({ timeout: LOADING_TIME_MS });
  }

  /** Fills an empty shop: with the demo's records, unless a size is given. */
  loadShop(size?: { orders: number; seed: number }): Promise<void> {
    return this.inDeveloperTools(async () => {
      if (size) await this.fill({ 'Number of orders': `${size.orders}`, Seed: `${size.seed}` });
      await this.tap(size ? 'Generate a shop' : 'Load the demo shop');
      await this.text(/^Loaded \d+ orders/).waitFor({ timeout: LOADING_TIME_MS });
    });
  }
}
