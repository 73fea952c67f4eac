import { join } from 'node:path';
import type { Point } from '@pressleaf/core';

// What e2e/pictures/firstQuilt.spec.ts records from the app, and the first tutorial plays back.

/** The phone that is recorded, in points. It is a small one, so that its words stay readable in a picture. */
export const SCREEN = { width: 375, height: 640 };

export const RECORDING_DIR = join(__dirname, '../.cache/first-quilt');
export const RECORDING_FILE = join(RECORDING_DIR, 'shots.json');

export type StepName =
  | 'newDesign'
  | 'name'
  | 'addHills'
  | 'moveHills'
  | 'addFox'
  | 'sizeFox'
  | 'addSun'
  | 'sky'
  | 'border'
  | 'undo'
  | 'info'
  | 'pattern';

/** The screen at one moment, and what the finger does while it shows. */
export interface Shot {
  readonly step: StepName;
  readonly file: string;
  /** `press` comes to the point and touches it. `slide` gets there without lifting. */
  readonly finger?: Point & { readonly action: 'press' | 'slide' };
}
