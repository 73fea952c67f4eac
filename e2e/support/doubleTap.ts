import type { Locator } from '@playwright/test';
import { centerOf } from './EditorDriver';

const GAP_MS = 200;

/** Two taps on one spot at a person's pace, which gives the screen time to change between them. */
export async function doubleTap(target: Locator) {
  await target.tap({ trial: true });
  const { x, y } = await centerOf(target);
  const tap = () => target.page().touchscreen.tap(x, y);
  await Promise.all([tap(), target.page().waitForTimeout(GAP_MS)]);
  await tap();
}
