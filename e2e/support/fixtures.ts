import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Backend } from './Backend';
import { Phone } from './Phone';

interface Devices {
  /** A fresh install, open on My Designs as a guest. */
  phone: Phone;
  /** Another fresh install, on the same server. */
  secondPhone: Phone;
}

/** Chromium's own note on a request that failed. The app is judged by how it handles that, not by the note. */
const NETWORK_NOTE = /^Failed to load resource: (net::|the server responded with a status of (4\d\d|503))/;

async function withPhone(page: Page, backend: Backend, run: (phone: Phone) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) errors.push(message.text());
  });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await muteHotReload(page.context());
  await run(
    await new Phone(page, backend).install().catch((cause: unknown) => {
      throw new Error(`The app did not start:\n${errors.join('\n')}`, { cause });
    }),
  );
  expect(errors, 'console errors').toEqual([]);
}

/** Against a running Metro, saving a file would otherwise reload the app in the middle of a test. */
const muteHotReload = (context: BrowserContext) => context.routeWebSocket(/\/(hot|message)\b/, () => undefined);

export const test = base.extend<Devices, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, run) => {
      const backend = await Backend.start();
      await run(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  phone: ({ page, backend }, run) => withPhone(page, backend, run),
  secondPhone: async ({ browser, backend }, run) => {
    const context = await browser.newContext();
    await withPhone(await context.newPage(), backend, run).finally(() => context.close());
  },
});

export { expect };
