import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Session } from '@pressleaf/core/api';
import { FILE_CACHE, SETTING_KEYS } from '@pressleaf/dev/browser/settings';
import type { FakeOutcome } from '@pressleaf/dev/standIns/fakePurchases';
import type { Backend, NewUser } from './Backend';

/** One device with the app installed. Its storage lasts for the test. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
    private readonly appUrl = process.env.E2E_APP_URL,
  ) {}

  async install() {
    const setting = [SETTING_KEYS.apiUrl, this.backend.url] as const;
    await this.page.addInitScript(([key, url]) => localStorage.setItem(key, url), setting);
    await this.restart();
    return this;
  }

  /** Kills and relaunches the app. `restart('gallery/ID')` launches it from the link pressleaf://gallery/ID. */
  async restart(link = '') {
    await this.page.goto(`${this.appUrl}/${link}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Text on the screen or sheet in front, and not on those behind it. */
  text(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  tap(buttonName: string | RegExp) {
    return this.button(buttonName).tap();
  }

  openTab(name: 'My Designs' | 'Gallery' | 'Videos' | 'Account') {
    return this.page.getByRole('tab', { name }).tap();
  }

  /** Completes the sign-in screen with the e-mailed code. */
  async enterEmailAndCode(email: string) {
    await this.field('E-mail address').fill(email);
    await this.tap('Send code');
    await expect(this.field('Six-digit code')).toBeVisible();
    await this.field('Six-digit code').fill(await this.backend.latestCode(email));
    await expect(this.field('Six-digit code')).toBeHidden();
  }

  /** From any tab, signs in as a new user or as another device's, and ends on My Designs. */
  async signIn(user: NewUser | Session = {}): Promise<Session> {
    const session = 'token' in user ? user : await this.backend.createUser(user);
    await this.openTab('Account');
    await this.tap('Sign in');
    await this.enterEmailAndCode(session.user.email);
    await this.openTab('My Designs');
    return session;
  }

  /** Airplane mode. A browser cannot load the app meanwhile: to restart without a server, use `setServerReachable`. */
  setOffline(offline: boolean) {
    return this.page.context().setOffline(offline);
  }

  returnToApp() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async setServerReachable(reachable: boolean) {
    const calls = `${this.backend.url}/**`;
    await (reachable ? this.page.unroute(calls) : this.page.route(calls, route => route.abort()));
  }

  setPurchaseOutcome(outcome: FakeOutcome) {
    const setting = [SETTING_KEYS.purchaseOutcome, outcome] as const;
    return this.page.evaluate(([key, value]) => localStorage.setItem(key, value), setting);
  }

  /** What the keychain holds; empty for a guest. */
  token() {
    return this.page.evaluate(key => localStorage.getItem(key) ?? '', SETTING_KEYS.token);
  }

  storedFiles() {
    return this.page.evaluate(
      async name => (await (await caches.open(name)).keys()).map(({ url }) => decodeURIComponent(url)),
      FILE_CACHE,
    );
  }

  /** Taps a button that shares or saves a file, and gives that file. */
  async tapForFile(buttonName: string | RegExp) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(buttonName)]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async expectAccessible() {
    // The app has no frames, so axe need not open a second page to gather their results. Nor need it list what passes.
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))).toEqual([]);
  }
}
