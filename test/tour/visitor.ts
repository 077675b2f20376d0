import type { Credentials } from '@/contract/api';
import { i18n, LANGUAGE_NAMES } from '@/i18n';

import { Owner } from '../../dev/scripts/owner';

const escaped = (text) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

/** An owner who takes string keys for labels, and so finds the way in any language. */
export class Visitor extends Owner {
  constructor(page, language, onStop) {
    super(page);
    Object.assign(this, { language, onStop });
  }

  /** What is not a key, such as a customer's name, stays as it is. */
  words(key) {
    return (typeof key === 'string' && i18n.getResource(this.language, 'translation', key)) || key;
  }

  /** Matches any label that holds the string, whatever fills its placeholders. */
  holding(key) {
    return new RegExp(escaped(this.words(key)).replace(/{{.*?}}/g, '.+'));
  }

  all(role, name) {
    return super.all(role, this.words(name));
  }

  text(text) {
    return super.text(typeof text === 'string' ? this.holding(text) : text);
  }

  tapRow(key) {
    return this.tap(this.all('button', this.holding(key)).first());
  }

  /** Follows a link without starting the app again. */
  open(path) {
    return this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async chooseLanguage(): Promise<void> {
    await this.page.goto('/');
    await this.tap(LANGUAGE_NAMES[this.language]);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.fill({ 'account.email': email, 'account.password': password });
    await this.tap('account.signIn');
  }

  async onboard(business = 'Test Bakes') {
    await this.chooseLanguage();
    await this.fill({ 'profile.businessName': business });
    await this.tap('profile.start');
    await this.text('orders.empty').waitFor();
  }

  async inDeveloperTools(work) {
    await this.open('/extras/developer');
    await work();
    await this.open('/');
  }

  /** One stop of the tour, once the text that proves it is showing. */
  async see(name, proof) {
    await this.text(proof).waitFor();
    await this.the('progressbar', 'common.loading').waitFor({ state: 'hidden' });
    await this.onStop(name);
  }

  async visit(path, proof) {
    await this.open(path);
    await this.see(path.slice(1).split('?')[0].replaceAll('/', '-') || 'dashboard', proof);
  }

  /** Opens a sheet or a dialog, and closes it with Escape, which stands for Android's Back. */
  async peek(name, button, role) {
    await this.tap(button, role);
    await this.the('dialog').waitFor();
    await this.onStop(name);
    await this.page.keyboard.press('Escape');
    await this.the('dialog').waitFor({ state: 'hidden' });
  }

  /** Opens the screen behind a row or a button, and comes back. */
  async detour(name, row, proof) {
    await this.tapRow(row);
    await this.see(name, proof);
    await this.tap('common.back');
  }
}
