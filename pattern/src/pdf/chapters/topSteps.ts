import { BACKDROP_TAG, borderRings, boxHeight, boxWidth, counted, growBox, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import { splitAtBorders } from '../../pieces/patternPieces';
import type { StackedPiece } from '../../pieces/stack';
import type { Plan } from '../../plan';
import type { Picture } from '../Booklet';
import { pageMap } from '../figures/pageMap';
import { borderDiagram } from '../figures/sewingDiagrams';
import { fabricName, inches, numbered, piecesByNumber, size } from '../words';
import { rotaryCuts } from './cutting';
import { HOW_TO_JOIN_PAGES } from './preparingSteps';
import type { GuidePages, Step, StepPart } from './step';

export const JOINING_TITLE = 'Tape the fusing guide together';

const joining = (plan: Plan, picture: Picture): Step => ({
  title: JOINING_TITLE,
  paragraphs: [
    {
      text:
        `The ${plan.fusing.tiles.length} pages lie in ${counted(plan.fusing.grid.rows, 'row')} and ` +
        `${counted(plan.fusing.grid.columns, 'column')}, as this map shows. Each is labeled with its row, then its column. ` +
        (plan.fusing.leftOut.length > 0
          ? 'Pages that are crossed out would show no outline, so they are left out. '
          : '') +
        `${HOW_TO_JOIN_PAGES} Use paper tape: plastic tape melts under an iron.`,
      diagram: pageMap(plan, picture),
    },
  ],
});

function units({ placement }: Plan, pages: GuidePages): Step {
  const all = placement.flatMap(page => page.cards.map(card => card.unit));
  const outlined = placement.flatMap(page => page.outlined);
  const scenery = all.find(({ pieces }) => pieces[0]?.placed.motif.tags.includes(BACKDROP_TAG));
  const sentences = [
    `A motif of many pieces is easiest to build off the quilt. Find its placement sheet (${numbered('page', pages.placement)}).`,
    outlined.length > 0
      ? 'Lay a nonstick pressing sheet over its outline, which may be turned to fit the page.'
      : 'Lay a nonstick pressing sheet over the pages of the fusing guide that it names.',
    outlined.length > 0 &&
      outlined.length < all.length &&
      'For a large motif, use the fusing guide pages that it names.',
    'Peel the pieces and lay them glue side down in number order, as the small pictures show. Tack each with the tip of',
    'the iron, then press. When the motif is cool, peel it off and keep it on parchment until its numbers come up.',
    scenery && `Scenery such as ${scenery.copies[0].title} goes straight onto the background.`,
  ];
  return { title: 'Build the motifs', paragraphs: [sentences.filter(Boolean).join(' ')] };
}

const background = ({ lines }: Plan): Step => ({
  title: 'Lay out the background',
  paragraphs: rotaryCuts(lines).map(
    cut =>
      cut.kind === 'background' &&
      `Fold the ${size(cut.size)} background of ${fabricName(cut.line)} in half both ways and crease it lightly. ` +
        `Lay it right side up on the guide, with ${cut.line.look.directional ? 'its print upright and ' : ''}the creases on the ` +
        'gold center lines. If the outlines do not show through, use a light box, or trace the guide onto clear ' +
        'vinyl and lay that on top (lift it away before you iron).',
  ),
});

const howToFuse = ({ wholeShapes, placement }: Plan): string =>
  'Peel each piece and lay it glue side down on its outline; every number lies on top of the ones before it. ' +
  (placement.length > 0 ? 'A motif that you have built goes on as one piece. ' : '') +
  (wholeShapes
    ? ''
    : 'Pieces overlap only a little, so follow the guide closely. Any bare patch that it shows is covered by a later piece. ') +
  'Check against the cover picture before you fuse for good, and lift the iron rather than sliding it.';

const fuseInOrder = (pieces: readonly StackedPiece[]): string =>
  `Place ${piecesByNumber(pieces)}${pieces[0]?.number === pieces.at(-1)?.number ? '' : ' in number order'}.`;

const HOW_TO_SEW = `Sew right sides together with ${inches(SEAM_ALLOWANCE_IN)} seams, and press each seam away from the center.`;

function borders({ design, lines }: Plan): Step {
  const rings = borderRings(design);
  const each = rotaryCuts(lines).flatMap((cut): StepPart[] => {
    const ring = cut.kind === 'border' && rings[cut.number - 1];
    if (!ring) return [];
    const top = growBox(ring.outer, SEAM_ALLOWANCE_IN);
    const text =
      (cut.number === 1 ? `${HOW_TO_SEW} ` : '') +
      `Border ${cut.number}, ${fabricName(cut.line)}: sew the ${inches(cut.sideIn)} strips to the sides, then the ` +
      `${inches(cut.topIn)} strips to the top and bottom${cut.sidesAlongSelvage ? ', all with the print upright' : ''}. ` +
      `The top now measures ${size({ widthIn: boxWidth(top), heightIn: boxHeight(top) })}.`;
    return [{ text, diagram: borderDiagram(ring, cut.line.look.color) }];
  });
  return {
    title: rings.length > 1 ? 'Sew on the borders' : 'Sew on the border',
    paragraphs: each,
  };
}

/** Tucked pieces are fused before the borders go on, and the others afterwards. */
function fusingSteps(plan: Plan): (Step | false)[] {
  const { design, pieces } = plan;
  if (design.borders.length === 0) {
    return [
      pieces.length > 0 && { title: 'Fuse the pieces', paragraphs: [`${fuseInOrder(pieces)} ${howToFuse(plan)}`] },
    ];
  }
  const { tucked, over } = splitAtBorders(pieces);
  return [
    tucked.length > 0 && {
      title: 'Fuse the pieces that go under the borders',
      paragraphs: [
        `${fuseInOrder(tucked)} Where a piece reaches the edge of the block it runs on into the seam allowance, so ` +
          'that the border seam catches it.',
        howToFuse(plan),
      ],
    },
    borders(plan),
    over.length > 0 && {
      title: tucked.length > 0 ? 'Fuse the remaining pieces' : 'Fuse the pieces',
      paragraphs: [
        `Lay the top back on the guide, matching the center lines and any seams that it shows. ${fuseInOrder(over)} ` +
          `Any that cross a seam lie over the border.${tucked.length > 0 ? ' Fuse them as before.' : ''}`,
        tucked.length === 0 && howToFuse(plan),
      ],
    },
  ];
}

export const topSteps = (plan: Plan, pages: GuidePages, picture: Picture): (Step | false)[] => [
  pages.fusing.length > 1 && joining(plan, picture),
  pages.placement.length > 0 && units(plan, pages),
  plan.pieces.length > 0 && background(plan),
  ...fusingSteps(plan),
];
