import { blockBox, boxesOverlap, boxHeight, boxOfBoxes, boxWidth, nearestEighth, regionArea } from '@pressleaf/core';
import { ROUGH_CUT_MARGIN_IN } from '@pressleaf/core/yardage';
import { PAPERS, windowOf } from '../../layout/paper';
import { OVERLAP_IN } from '../../layout/tileGrid';
import { spansPages } from '../../layout/tracingGuide';
import type { Plan } from '../../plan';
import { inches, numbered, piecesByNumber, size } from '../words';
import { joinedPiecesOf } from './cutting';
import type { GuidePages, Step } from './step';

const RECTANGLE_SLACK_SQ_IN = 0.02;

export const HOW_TO_JOIN_PAGES =
  `Trim each page along its top and left frame lines, lap it ${inches(OVERLAP_IN)} over its neighbors ` +
  'so that the round marks match, and tape.';

/** The fusing guide covers the whole quilt, but only the pages that show the block or a piece are needed. */
function pagesToSkip({ design, pieces, fusing: { grid, tiles } }: Plan, pages: GuidePages): string | false {
  if (pieces.length === 0) return 'This quilt has no appliqué to place, so printing the fusing guide is optional.';
  const needed = boxOfBoxes([blockBox(design), ...pieces.map(piece => piece.box)]);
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
export const rotaryCutting = ({ design, pieces }: Plan): Step => ({
  title: `Cut the background, ${design.borders.length > 0 ? 'borders, ' : ''}backing and binding`,
  paragraphs: [
    'Press each fabric, square up one end, and cut everything in the cutting chart.' +
      (pieces.length > 0
        ? ' Do this first, while the cloth has its full width, and keep the rest for the appliqué.'
        : ''),
  ],
});

/** A lake or a sky is often no more than a rectangle, which nobody should tape eight pages together for. */
function rectangleTip({ pieces, paper }: Plan): string | false {
  const rectangles = pieces.flatMap(({ label, box, outline }) => {
    const [width, height] = [boxWidth(box), boxHeight(box)];
    const isLarge = Math.max(width, height) > windowOf(paper).heightIn;
    if (!isLarge || width * height - regionArea(outline) > RECTANGLE_SLACK_SQ_IN) return [];
    return [`piece ${label} is ${size({ widthIn: nearestEighth(width), heightIn: nearestEighth(height) })}`];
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

export function cutting({ pieces, lines }: Plan): Step {
  const labels = new Set(lines.flatMap(joinedPiecesOf).map(({ label }) => label));
  const joined = pieces.filter(piece => labels.has(piece.label));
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
