import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

// The headless shell comes first, since it opens a page in less than half the time.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ON_MACOS = ['Chromium', 'Google Chrome'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`);

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: 'en-US' };

/** A small phone, a phone on its side and a tablet. */
export const OTHER_SCREENS = [
  [320, 568],
  [844, 390],
  [820, 1180],
] as const;

export function chromiumLaunchOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = [...NAMES.flatMap(name => folders.map(folder => path.join(folder, name))), ...ON_MACOS];
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
