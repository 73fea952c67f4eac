import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Box } from '@pressleaf/core';
import { captionLines } from './captionLines';
import { secondsOf, type Lesson, type Scene } from './lesson';
import { COLORS } from './stage/look';
import { during } from './stage/motion';
import { Stage, type Supplies } from './stage/Stage';

/** Upright, as a phone is held. On one 390 points wide, the captions are 19 points. */
export const VIDEO = { width: 720, fps: 24 };
const HEIGHTS = { title: 80, picture: 632, caption: 200 };
const POSTER = { left: 0, top: 0, right: 1280, bottom: 720 };
const GUTTER = 30;
const CAPTION = { font: '35px Inter', leading: 47 };
const DISSOLVE_FRAMES = 7;

const pictureOf = ({ pictureHeight = HEIGHTS.picture }: Lesson): Box => ({
  left: 0,
  top: HEIGHTS.title,
  right: VIDEO.width,
  bottom: HEIGHTS.title + pictureHeight,
});

export const heightOf = (lesson: Lesson): number => pictureOf(lesson).bottom + HEIGHTS.caption;

function drawWords(stage: Stage, lesson: Lesson, scene: Scene): void {
  const { context } = stage;
  const { bottom } = pictureOf(lesson);
  const step = lesson.scenes.indexOf(scene) + 1;
  Object.assign(context, { font: '34px Fraunces', textAlign: 'left', fillStyle: COLORS.text });
  context.fillText(lesson.title, GUTTER, 52);
  Object.assign(context, { font: '26px Inter', textAlign: 'right', fillStyle: COLORS.muted });
  context.fillText(`${step} of ${lesson.scenes.length}`, VIDEO.width - GUTTER, 51);

  const stitches = { width: 4, dash: [13, 11] };
  stage.outline(`M6 ${bottom + 10}H${VIDEO.width}`, { ...stitches, color: COLORS.border });
  stage.outline(`M6 ${bottom + 10}H${(VIDEO.width * step) / lesson.scenes.length}`, {
    ...stitches,
    color: COLORS.accent,
  });

  Object.assign(context, { font: CAPTION.font, textAlign: 'left', fillStyle: COLORS.text });
  const lines = captionLines(scene.caption, VIDEO.width - 2 * GUTTER, line => context.measureText(line).width);
  lines.forEach((line, row) => context.fillText(line, GUTTER, bottom + 68 + row * CAPTION.leading));
}

function contextOf(canvas: Canvas): SKRSContext2D {
  const context = canvas.getContext('2d');
  context.reset();
  context.imageSmoothingQuality = 'medium';
  return context;
}

export const blankFrame = (lesson: Lesson): Canvas => createCanvas(VIDEO.width, heightOf(lesson));

export function drawFrame(canvas: Canvas, supplies: Supplies, lesson: Lesson, scene: Scene, t: number): Canvas {
  const picture = pictureOf(lesson);
  const stage = new Stage(contextOf(canvas), picture, supplies);
  stage.fill({ ...picture, top: 0, bottom: canvas.height }, COLORS.page);
  stage.within(picture, () => scene.draw(stage, t));
  drawWords(stage, lesson, scene);
  return canvas;
}

export function drawPoster(supplies: Supplies, lesson: Lesson): Canvas {
  const canvas = createCanvas(POSTER.right, POSTER.bottom);
  lesson.poster(new Stage(contextOf(canvas), POSTER, supplies));
  return canvas;
}

const dissolve = (from: Uint8Array, to: Uint8Array, share: number): Uint8Array =>
  to.map((value, index) => value * share + (from[index] ?? value) * (1 - share) + 0.5);

/** Every frame of a lesson, as RGBA pixels. */
export function* framesOf(supplies: Supplies, lesson: Lesson): Generator<Uint8Array> {
  const canvas = blankFrame(lesson);
  let pixels = new Uint8Array();
  for (const scene of lesson.scenes) {
    const before = pixels;
    let drawn = -1;
    for (let frame = 0; frame < secondsOf(scene) * VIDEO.fps; frame++) {
      const t = during(frame - DISSOLVE_FRAMES, 0, scene.actionSec * VIDEO.fps);
      if (t !== drawn) pixels = new Uint8Array(drawFrame(canvas, supplies, lesson, scene, t).data());
      drawn = t;
      yield frame < DISSOLVE_FRAMES ? dissolve(before, pixels, frame / DISSOLVE_FRAMES) : pixels;
    }
  }
}
