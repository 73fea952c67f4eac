import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { blankFrame, drawFrame, heightOf, VIDEO } from './frames';
import type { Lesson } from './lesson';
import type { Supplies } from './stage/Stage';

const MOMENTS = [0.3, 0.62, 1];
const COLUMNS = 3 * MOMENTS.length;

/** Three stills of every scene on one sheet, for checking a lesson without encoding it. */
export function drawStoryboard(supplies: Supplies, lesson: Lesson): Canvas {
  const size = { width: VIDEO.width / 3, height: heightOf(lesson) / 3 };
  const stills = lesson.scenes.flatMap(scene =>
    MOMENTS.map(t => drawFrame(blankFrame(lesson), supplies, lesson, scene, t)),
  );
  const sheet = createCanvas(COLUMNS * size.width, Math.ceil(stills.length / COLUMNS) * size.height);
  const context = sheet.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  stills.forEach((still, index) =>
    context.drawImage(
      still,
      (index % COLUMNS) * size.width,
      Math.floor(index / COLUMNS) * size.height,
      size.width,
      size.height,
    ),
  );
  return sheet;
}
