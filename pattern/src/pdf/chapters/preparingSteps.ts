import { holesOf, UNDERLAP_IN } from '@pressleaf/core';
import { cutName, ROUGH_CUT_MARGIN_IN } from '@pressleaf/core/yardage';
import { WEB_STRIP_IN } from '../../fusibleWeb';
import { PAPERS } from '../../layout/paper';
import { OVERLAP_IN } from '../../layout/tileGrid';
import { fabricsOn, spansPages } from '../../layout/tracingGuide';
import type { Plan } from '../../plan';
import { panelsDiagram } from '../figures/sewingDiagrams';
import { fabricName, inches, numbered, piecesByNumber, size } from '../words';
import { showThrough, windowing } from './advice';
import { joinedPiecesOf, rotaryCuts } from './cutting';
import type { GuidePages, Step, StepPart } from './step';

export const HOW_TO_JOIN_PAGES =
  `Trim each page along its top and left frame lines, lap it ${inches(OVERLAP_IN)} over its neighbors ` +
  'so that the round marks match, and tape.';

export const printing = (plan: Plan, { tracing, placement, fusing }: GuidePages): Step => ({
  title: 'Print the guides',
  paragraphs: [
    `Print on one side of ${PAPERS[plan.paper].name} paper at 100% or “Actual size,” never “Fit to page.” ` +
      `Print one page first and measure the blue test square in its corner: it must be exactly ${inches(1)} each way.`,
    (tracing.length > 0
      ? `The tracing guide (${numbered('page', tracing)}) holds the templates, already reversed. `
      : '') +
      (placement.length > 0
        ? `The placement ${placement.length === 1 ? 'sheet' : 'sheets'} (${numbered('page', placement)}) ${placement.length === 1 ? 'shows' : 'show'} how each motif is built. `
        : '') +
      `The fusing guide (${numbered('page', fusing)}) shows where everything goes.`,
  ],
});

const panelJoins = ({ lines }: Plan): StepPart[] =>
  rotaryCuts(lines).flatMap(cut => {
    if (!('panels' in cut) || cut.panels.count === 1) return [];
    const text =
      `The ${cutName(cut).toLowerCase()} is wider than the cloth. Trim the selvages from its ${cut.panels.count} panels of ` +
      `${fabricName(cut.line)}, and sew them together along their ${inches(cut.panels.lengthIn)} sides with ` +
      `${inches(cut.seamIn)} seams${cut.line.look.directional ? ' and the print the same way up' : ''}. Press the seams open, and trim to ${size(cut.size)}.`;
    return [{ text, diagram: panelsDiagram(cut.panels, cut.line.look.color) }];
  });

/** Before any appliqué: Buy counts on these being cut from the full width of the cloth. */
export const rotaryCutting = (plan: Plan): Step => ({
  title: `Cut the background, ${plan.design.borders.length > 0 ? 'borders, ' : ''}backing and binding`,
  paragraphs: [
    'Press each fabric, square up one end, and cut everything in the cutting chart.' +
      (plan.pieces.length > 0
        ? ' Do this first, while the cloth has its full width, and keep the rest for the appliqué.'
        : ''),
    ...panelJoins(plan),
  ],
});

function aboutTrimming({ pieces, wholeShapes }: Plan): string | false {
  const divided = pieces.find(piece => piece.label !== `${piece.number}`)?.number;
  const sentences = [
    !wholeShapes &&
      pieces.some(piece => piece.trimmed) &&
      `A piece that is largely covered is cut to what shows, plus ${inches(UNDERLAP_IN)} to tuck under. Its template may look odd, but this keeps the quilt thin and easy to sew.`,
    divided !== undefined &&
      `A piece that shows in separate places is cut in parts, such as ${divided}a and ${divided}b.`,
  ];
  return sentences.filter(Boolean).join(' ') || false;
}

function joiningTemplates({ tracing }: Plan): string[] {
  if (!tracing.some(spansPages)) return [];
  const leavesOut = tracing.some(page => page.sheet.leftOut.length > 0);
  return [
    `Large templates span several pages, labeled by row and column. ${HOW_TO_JOIN_PAGES}` +
      (leavesOut ? ' A page that is gray on the small map would be blank, so it is left out.' : '') +
      ' With printable fusible, use no tape: trim both pages through the centers of the marks, and butt the parts of ' +
      'each template together on its fabric so that their lines meet.',
  ];
}

export const tracing = (plan: Plan): Step => ({
  title: 'Trace or print the templates',
  paragraphs: [
    'Lay fusible web over the tracing guide, paper side up, and trace each template with its number, its fabric letter ' +
      'and any arrow. Fabrics share pages, so go by each label. A dashed edge tucks under another piece or into a seam; ' +
      'it is cut just like a solid one.',
    'To skip tracing, print the tracing guide straight onto printable fusible sheets. Use an inkjet printer only: ' +
      'the heat of a laser printer or copier melts the glue.',
    aboutTrimming(plan),
    ...joiningTemplates(plan),
  ],
});

export function cutting(plan: Plan): Step {
  const { pieces, lines, rectangles } = plan;
  const labels = new Set(lines.flatMap(joinedPiecesOf).map(({ label }) => label));
  const joined = pieces.filter(piece => labels.has(piece.label));
  const holed = pieces.filter(piece => holesOf(piece.outline).length > 0);
  const hasTemplates = plan.tracing.length > 0;
  const hasArrows = plan.tracing.some(page => fabricsOn(page).some(line => line.look.directional));
  return {
    title: 'Cut the appliqué pieces',
    paragraphs: [
      joined.length > 0 &&
        `The cloth is too narrow for ${piecesByNumber(joined)}. First join lengths of it, as the cutting chart says.`,
      hasTemplates &&
        `Cut the templates apart, up to ${inches(ROUGH_CUT_MARGIN_IN)} outside their lines, and sort them by letter. ` +
          'Before you iron, arrange all of one fabric’s templates on its wrong side, as in its cutting layout.' +
          (hasArrows
            ? ' Where a template has an arrow, point it along the selvage, toward the top of the print. Streaks and stripes will then run as they do on the cover.'
            : ''),
      windowing(plan),
      showThrough(plan),
      hasTemplates &&
        'Fuse the templates glue side down, with the heat and time that the maker of your web gives. Let them cool and cut on ' +
          'the lines. Leave the paper on until you need each piece, so that it keeps its number. Where the number is printed ' +
          'beside a small piece, pencil it on or keep the piece in a numbered envelope.' +
          (holed.length > 0
            ? ` Cut out the holes in ${piecesByNumber(holed)} first, while there is more cloth to hold.`
            : ''),
      rectangles.size > 0 &&
        `A plain rectangle needs no template. Take ${piecesByNumber([...rectangles.keys()])}, which you cut from the cutting ` +
          `chart, and fuse ${inches(WEB_STRIP_IN)} strips of web along the edges, on the wrong side.`,
    ],
  };
}
