// The one quilt that every tutorial follows, as its real pattern lays it out.
import { blockBox, boxCenter, growBox, quiltBox, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { planPattern } from '@pressleaf/pattern';
import { sampleDesign } from './design';
import { required } from './required';

export const catalog = bundledCatalog();
export const design = sampleDesign();
export const plan = planPattern({ design, catalog, paper: 'letter' });

/** Once trimmed, every template fits a page, so joining is taught from the same quilt's pattern of whole shapes. */
export const wholePlan = planPattern({ design, catalog, paper: plan.paper, wholeShapes: true });
export const joinedTemplatePages = wholePlan.tracing
  .filter(({ sheet }) => sheet.grid.columns === 1 && sheet.grid.rows === 2)
  .slice(0, 2);

export const BLOCK = blockBox(design);
export const BACKGROUND = growBox(BLOCK, SEAM_ALLOWANCE_IN);
export const QUILT = quiltBox(design);
export const TOP = growBox(QUILT, SEAM_ALLOWANCE_IN);
export const BACKING = growBox(QUILT, 2);
export const CENTER = boxCenter(BLOCK);

export const hills = plan.pieces.filter(piece => piece.placed.placement.underBorders);
export const bird = plan.pieces.slice(hills.length);

const piece = required(
  bird.find(({ placed }) => placed.piece.name === 'wing coverts'),
  'the bluebird’s wing coverts',
);
const template = required(
  plan.tracing.flatMap(page => page.templates).find(each => each.piece === piece),
  'the wing’s template',
);
const label = required(template.labels[0], 'the wing’s label');

/** The piece that is traced, cut and peeled in close-up. */
export const wing = { piece, line: template.line, template, label };
export const overWing = bird.filter(({ number }) => number > piece.number);
