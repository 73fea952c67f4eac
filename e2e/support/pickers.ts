import { expect, type Locator } from '@playwright/test';
import { boxOf } from './EditorDriver';
import { Fingers } from './Fingers';
import type { Phone } from './Phone';

export const motifTile = (phone: Phone, title = '.+') =>
  phone.page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${title}, \\d+ piece`) });

export const swatches = (phone: Phone) => phone.page.getByTestId('tiles').getByRole('button');

/** The tiles' names in reading order, which in a recycling list is not the page's order. */
export const namesInOrder = (tiles: Locator) =>
  tiles.evaluateAll(elements =>
    elements
      .map(element => ({ name: element.getAttribute('aria-label') ?? '', box: element.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ name }) => name),
  );

/** Holds a finger on a tile until its preview opens, and gives that sheet. */
export async function holdForPreview(phone: Phone, tile: Locator, title: string) {
  const preview = phone.page.getByRole('dialog', { name: title, exact: true });
  await tile.tap({ trial: true });
  const { x, y } = await boxOf(tile);
  const fingers = new Fingers(phone.page);
  await fingers.press({ x: x + 20, y: y + 20 });
  await expect(preview).toBeVisible();
  await fingers.cancel();
  return preview;
}

export const expectPicture = (tile: Locator) =>
  expect.poll(() => tile.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
