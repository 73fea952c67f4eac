import { join } from 'node:path';
import { formatSize } from '@pressleaf/core';
import { cellName, cutFileName, MAT } from '@pressleaf/pattern/layout';
import { plan, wing } from './sample';

/** The words that the videos take from the sample's pattern, as it is now. */
export const SHOWN = {
  wingLabel: wing.label.text,
  wingFabric: wing.line.look.name,
  cutFile: cutFileName(wing.line),
  mat: formatSize(MAT),
  fusingPages: plan.fusing.tiles.map(cellName).join(' '),
};

/** The same when they were last made, so that a test can tell when they have fallen behind. */
export const SHOWN_FILE = join(__dirname, '../shown.json');
