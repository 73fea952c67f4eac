import { expect, type FileChooser } from '@playwright/test';
import { samplePhoto } from '@pressleaf/core/test';
import sharp from 'sharp';
import { boxOf } from './EditorDriver';
import { Fingers } from './Fingers';
import type { Phone } from './Phone';

export async function choosePhoto(phone: Phone, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a photo');
  await (await chooser).setFiles(file);
}

/** With My fabrics open, photographs a cloth of one CSS color, and names it after that color. */
export async function addPlainFabric(phone: Phone, color: string) {
  const cloth = sharp({ create: { width: 900, height: 1200, channels: 3, background: color.toLowerCase() } });
  await phone.tap('Add a fabric');
  await choosePhoto(phone, { name: 'cloth.png', mimeType: 'image/png', buffer: await cloth.png().toBuffer() });
  await phone.tap('Next');
  await phone.field('Name').fill(color);
  await phone.tap('Save');
}

/** Touches a picture or a slider, and drags through any further points. Each is in percent of its width and height. */
export async function touchAt(phone: Phone, label: string, ...percents: [number, number][]) {
  const target = phone.page.getByRole('img', { name: label }).or(phone.page.getByRole('slider', { name: label }));
  const { x, y, width, height } = await boxOf(target);
  const points = percents.map(([across, down]) => ({ x: x + (width * across) / 100, y: y + (height * down) / 100 }));
  const fingers = new Fingers(phone.page);
  await fingers.press(...points.slice(0, 1));
  for (const point of points.slice(1)) await fingers.slide([point]);
  await fingers.lift();
}

/** From My Designs, crops the sample dog and draws a loop around it. */
export async function startDogPortrait(phone: Phone) {
  await phone.tap('New Design');
  await phone.tap('Use a photo');
  await choosePhoto(phone, samplePhoto('dog'));
  await touchAt(phone, 'part to keep', [100, 0], [94, 6]);
  await phone.tap('Next');

  await expect(phone.button('Next')).toBeEnabled();
  await phone.tap('Only the subject');
  await expect(phone.button('Next')).toBeDisabled();
  await touchAt(phone, 'cropped photo', [2, 101], [6, 30], [18, 8], [74, 9], [101, 45], [86, 101]);
}
