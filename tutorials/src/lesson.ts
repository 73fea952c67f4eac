import { sumOf } from '@pressleaf/core';
import type { Stage } from './stage/Stage';

export interface Scene {
  readonly caption: string;
  readonly actionSec: number;
  /** `t` runs from 0 to 1 over the action. The last picture then holds while the caption is read. */
  readonly draw: (stage: Stage, t: number) => void;
}

export interface Lesson {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  /** In pixels, for a picture that needs more room than the cutting table does. */
  readonly pictureHeight?: number;
  readonly scenes: readonly Scene[];
  readonly poster: (stage: Stage) => void;
}

/** Slower than subtitles, since the viewer is also watching the work. */
const CHARACTERS_PER_SEC = 15;
const SETTLE_SEC = 1.2;

export const secondsOf = ({ caption, actionSec }: Scene): number =>
  Math.ceil(Math.max(actionSec, caption.length / CHARACTERS_PER_SEC) + SETTLE_SEC);

export const lengthOf = (lesson: Lesson): number => sumOf(lesson.scenes, secondsOf);
