import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { blankFrame, drawFrame, VIDEO } from './frames';
import type { Lesson } from './lesson';
import type { Supplies } from './stage/Stage';

const MOMENTS = [0.3, 0.62, 1];
const COLUMNS = 3 * MOMENTS.length;
const STILL = { width: VIDEO.width / 3, height: VIDEO.height / 3 };

/** Three stills of every scene on one sheet, for checking a lesson without encoding it. */
export function drawStoryboard(supplies: Supplies, lesson: Lesson): Canvas {
  const stills = lesson.scenes.flatMap(scene => MOMENTS.map(t => drawFrame(blankFrame(), supplies, lesson, scene, t)));
  const sheet = createCanvas(COLUMNS * STILL.width, Math.ceil(stills.length / COLUMNS) * STILL.height);
  const context = sheet.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  stills.forEach((still, index) =>
    context.drawImage(
      still,
      (index % COLUMNS) * STILL.width,
      Math.floor(index / COLUMNS) * STILL.height,
      STILL.width,
      STILL.height,
    ),
  );
  return sheet;
}
