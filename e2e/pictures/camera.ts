import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { HelpTopicId } from '@pressleaf/app/src/presentation/strings/help';
import type { Point } from '@pressleaf/core';
import { SCREEN } from '@pressleaf/tutorials/src/recording';
import sharp from 'sharp';
import { boxOf } from '../support/EditorDriver';
import { test as base, expect } from '../support/editorFixtures';

const HELP_DIR = path.resolve(__dirname, '../../app/assets/help');
const PIXEL_RATIO = 1.6;
/** Nothing on the page says when an SVG's cloth has been painted. */
const PAINTING_MS = 500;

export const WEBP = { quality: 72, smartSubsample: true };

/** The screen, once nothing on it is loading. */
export async function stillOf(page: Page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
  await page.waitForFunction(() => [...document.images].every(image => image.complete || image.loading === 'lazy'));
  await page.waitForTimeout(PAINTING_MS);
  return page.screenshot();
}

/** A ring around a control, or around a point of the screen. */
async function ringAround(target: Locator | Point) {
  const { x, y, width, height } = 'x' in target ? { ...target, width: 0, height: 0 } : await boxOf(target);
  const gap = 'x' in target ? 22 : 0;
  const ring = `x="${x - gap}" y="${y - gap}" width="${width + 2 * gap}" height="${height + 2 * gap}" rx="${gap || 12}" fill="none"`;
  return Buffer.from(
    `<svg width="${SCREEN.width * PIXEL_RATIO}" height="${SCREEN.height * PIXEL_RATIO}"
      viewBox="0 0 ${SCREEN.width} ${SCREEN.height}">
      <rect ${ring} stroke="white" stroke-width="6"/><rect ${ring} stroke="#E2542B" stroke-width="3.5"/>
    </svg>`,
  );
}

type TakePicture = (topic: HelpTopicId, ringed?: Locator | Point) => Promise<void>;

export const test = base.extend<{ takePicture: TakePicture }>({
  viewport: SCREEN,
  deviceScaleFactor: PIXEL_RATIO,
  editor: async ({ editor }, run) => {
    await editor.storage.write({ 'editor/hintsSeen': '99' });
    await run(editor);
  },
  takePicture: ({ page }, run) =>
    run(async (topic, ringed) => {
      await sharp(await stillOf(page))
        .composite(ringed ? [{ input: await ringAround(ringed) }] : [])
        .webp(WEBP)
        .toFile(path.join(HELP_DIR, `${topic}.webp`));
    }),
});

export { expect };
