import {
  blockBox,
  boxesOverlap,
  boxHeight,
  boxOfBoxes,
  boxWidth,
  counted,
  nearestEighth,
  regionArea,
} from '@pressleaf/core';
import { CLOTH_WIDTH_IN, cutName, needsJoining, patchAround, ROUGH_CUT_MARGIN_IN } from '@pressleaf/core/yardage';
import { fitsMat, MAT } from '../../cutFiles/cutFiles';
import { rectanglesOf } from '../../cutFiles/cutShapes';
import { PAPERS, windowOf } from '../../layout/paper';
import { OVERLAP_IN } from '../../layout/tileGrid';
import { spansPages } from '../../layout/tracingGuide';
import type { NumberedPiece } from '../../pieces/patternPieces';
import type { Plan } from '../../plan';
import { inches, numbered, size } from '../words';
import { rotaryCuts } from './cutting';
import type { GuidePages, Step } from './step';

const RECTANGLE_SLACK_SQ_IN = 0.02;

export const piecesByNumber = (pieces: readonly NumberedPiece[]): string =>
  numbered(
    'piece',
    pieces.map(piece => piece.number),
  );

export const HOW_TO_JOIN_PAGES =
  `Trim each page along its top and left frame lines, lap it ${inches(OVERLAP_IN)} over its neighbors ` +
  'so that the round marks match, and tape.';

/** The fusing guide covers the whole quilt, but only the pages that show the block or a piece are needed. */
function pagesToSkip({ design, onQuilt, fusing: { grid, tiles } }: Plan, pages: GuidePages): string | false {
  if (onQuilt.length === 0) return 'This quilt has no appliqué to place, so printing the fusing guide is optional.';
  const needed = boxOfBoxes([blockBox(design), ...onQuilt.map(piece => piece.box)]);
  const isNeeded = tiles.map(tile => tile.drawing.labels.length > 0 || boxesOverlap(grid.shareOf(tile), needed));
  const spare = pages.fusing.filter((_, index) => !isNeeded[index]);
  return spare.length > 0 && `To save paper you can skip ${numbered('page', spare)}, where there is only plain border.`;
}

export const printing = (plan: Plan, pages: GuidePages): Step => ({
  title: 'Print the guides',
  paragraphs: [
    `Print on one side of ${PAPERS[plan.paper].name} paper at 100% or “Actual size,” never “Fit to page.” ` +
      `Measure the test square: it must be exactly ${inches(1)} each way.`,
    (plan.tracing.length > 0 ? `The tracing guide (${numbered('page', pages.tracing)}) is already reversed. ` : '') +
      `The fusing guide (${numbered('page', pages.fusing)}) shows the quilt as it will hang.`,
    pagesToSkip(plan, pages),
  ],
});

/** Before any appliqué: Buy counts on these being cut from the full width of the cloth. */
export const rotaryCutting = ({ design, onQuilt }: Plan): Step => ({
  title: `Cut the background, ${design.borders.length > 0 ? 'borders, ' : ''}backing and binding`,
  paragraphs: [
    'Press each fabric, square up one end, and cut everything in the cutting chart.' +
      (onQuilt.length > 0
        ? ' Do this first, while the cloth has its full width, and keep the rest for the appliqué.'
        : ''),
  ],
});

/** A lake or a sky is often no more than a rectangle, which nobody should tape eight pages together for. */
function rectangleTip({ onQuilt, paper }: Plan): string | false {
  const rectangles = onQuilt.flatMap(({ number, box, outline }) => {
    const [width, height] = [boxWidth(box), boxHeight(box)];
    const isLarge = Math.max(width, height) > windowOf(paper).heightIn;
    if (!isLarge || width * height - regionArea(outline) > RECTANGLE_SLACK_SQ_IN) return [];
    return [`piece ${number} is ${size({ widthIn: nearestEighth(width), heightIn: nearestEighth(height) })}`];
  });
  return (
    rectangles.length > 0 &&
    `A plain rectangle is quicker to rule onto the web. To the nearest ${inches(1 / 8)}, ${rectangles.join('; ')}.`
  );
}

function joiningTemplates({ tracing }: Plan): string[] {
  if (!tracing.some(spansPages)) return [];
  const leavesOut = tracing.some(page => page.kind === 'tile' && page.sheet.leftOut.length > 0);
  return [
    `Large templates span several pages, labeled by row and column. ${HOW_TO_JOIN_PAGES}` +
      (leavesOut
        ? ' A page that is gray on the small map would be blank, so it is left out; the middle of a large piece needs no web.'
        : ''),
    'With printable fusible, use no tape. Where two pages meet, trim both through the centers of the marks. Cut the ' +
      'parts of each template out roughly, and butt them together on its fabric so that their lines meet.',
  ];
}

export const tracing = (plan: Plan): Step => ({
  title: 'Trace or print the templates',
  paragraphs: [
    'Lay fusible web over the tracing guide, paper side up, and trace each template with its number and fabric letter. ' +
      'A dashed edge tucks under another piece or into a seam; it is cut just like a solid one. To save ' +
      'paper, templates may be turned and fabrics share pages, so go by each one’s label.',
    'To skip tracing, print the tracing guide straight onto printable fusible sheets. Use an inkjet printer only: ' +
      'the heat of a laser printer or copier melts the glue.',
    ...joiningTemplates(plan),
    rectangleTip(plan),
  ],
});

export function cutting({ onQuilt }: Plan): Step {
  const joined = onQuilt.filter(piece => needsJoining(patchAround(piece.box), CLOTH_WIDTH_IN));
  return {
    title: 'Cut the appliqué pieces',
    paragraphs: [
      `Cut the templates apart, up to ${inches(ROUGH_CUT_MARGIN_IN)} outside their lines. Before you iron, lay out all ` +
        'of one fabric’s templates (Materials lists their pages) on its wrong side, in rows, with their long sides running from selvage to selvage ' +
        'where they fit. Start with those that need the deepest row, and fill the gaps with the rest.',
      joined.length > 0 &&
        `The cloth is too narrow for ${piecesByNumber(joined)}. First join lengths of it, as in the cutting chart.`,
      'Fuse them glue side down, with the heat and time that the maker of your web gives. Let them cool and cut on ' +
        'the lines. Leave the paper on until you need each piece, so that it keeps its number. Where the number is printed ' +
        'beside a small piece, pencil it on or keep the piece in a numbered envelope.',
    ],
  };
}

function tooLargeForMat({ onQuilt, lines }: Plan): string[] {
  const pieces = onQuilt.filter(piece => !fitsMat(piece.box));
  const rectangles = rotaryCuts(lines).filter(cut => rectanglesOf(cut).some(({ box }) => !fitsMat(box)));
  return [...(pieces.length > 0 ? [piecesByNumber(pieces)] : []), ...rectangles.map(cut => cutName(cut).toLowerCase())];
}

export function machineCutting(plan: Plan): Step {
  const { offQuilt } = plan;
  const tooLarge = tooLargeForMat(plan);
  return {
    title: 'Or cut by machine',
    paragraphs: [
      'There is one SVG cut file for each fabric, named by its letter and SKU. The pieces are already mirrored: fuse ' +
        'web to the wrong side of the fabric and cut with that side up and Mirror off. Move pieces to suit your cloth, ' +
        'but do not resize them. The file of a fabric with no appliqué holds its rectangles from the cutting chart.',
      tooLarge.length > 0
        ? `Too large for a mat that cuts ${size(MAT)}, so cut by hand: ${tooLarge.join('; ')}.`
        : `Every piece fits a mat that cuts ${size(MAT)}.`,
      offQuilt.length > 0 &&
        `The cut files also hold ${counted(offQuilt.length, 'piece')} lying wholly outside the quilt, named “off-quilt.” ` +
          'The guides and the cloth do not allow for these, so delete them before you cut.',
    ],
  };
}
