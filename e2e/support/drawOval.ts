import { expect } from '@playwright/test';
import type { Point } from '@pressleaf/core';
import type { EditorDriver } from './EditorDriver';

/** With Draw on, a finger's loop around a point of the quilt, and then Done. */
export async function drawOval(editor: EditorDriver, around: Point) {
  const center = await editor.onScreen(around);
  const loop = Array.from({ length: 20 }, (_, step) => ({
    x: center.x + 54 * Math.cos(step * 0.31),
    y: center.y + 27 * Math.sin(step * 0.31),
  }));
  await editor.fingers.press(...loop.slice(0, 1));
  for (const point of loop.slice(1)) await editor.fingers.slide([point], 1);
  await editor.fingers.lift();
  await editor.use('Done');
  await expect(editor.selection).toHaveText('Drawn Shape');
}
