import { finishedSize, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import { splitAtBorders } from '../../pieces/patternPieces';
import type { StackedPiece } from '../../pieces/stack';
import type { Plan } from '../../plan';
import { fabricName, inches, piecesByNumber, size } from '../words';
import { rotaryCuts } from './cutting';
import type { GuidePages, Step } from './step';

const HOW_TO_FUSE =
  'Peel each piece and lay it glue side down; every number lies on top of the ones before it. For a motif with many ' +
  'parts, lay a pressing sheet over the guide, tack the parts together on it, and move them as one when cool. Check ' +
  'against the cover picture and fuse a layer at a time, lifting the iron rather than sliding it.';

const background = ({ lines, fusing }: Plan, pages: GuidePages): Step => ({
  title: 'Lay out the background',
  paragraphs: [
    fusing.tiles.length > 1 &&
      `Tape the fusing guide together, following the map on page ${pages.map}. Use paper tape: plastic tape melts under an iron.`,
    ...rotaryCuts(lines).map(
      cut =>
        cut.kind === 'background' &&
        `Fold the ${size(cut.size)} background of ${fabricName(cut.line)} in half both ways and crease it lightly. ` +
          'Lay it right side up on the guide, with the creases on the center marks. If the lines do not show through, ' +
          'use a light box, or trace the guide onto clear vinyl and lay that on top (lift it away before you iron).',
    ),
  ],
});

const fuseInOrder = (pieces: readonly StackedPiece[]): string =>
  `Place ${piecesByNumber(pieces)}${pieces.length > 1 ? ' in number order' : ''}.`;

function borders({ design, lines }: Plan): Step {
  const { widthIn, heightIn } = finishedSize(design);
  const seams = 2 * SEAM_ALLOWANCE_IN;
  return {
    title: design.borders.length > 1 ? 'Sew on the borders' : 'Sew on the border',
    paragraphs: [
      `Sew right sides together with ${inches(SEAM_ALLOWANCE_IN)} seams, and press each seam away from the center.`,
      ...rotaryCuts(lines).map(
        cut =>
          cut.kind === 'border' &&
          `Border ${cut.number}, ${fabricName(cut.line)}: sew the ${inches(cut.sideIn)} strips to the sides, then the ` +
            `${inches(cut.topIn)} strips to the top and bottom.`,
      ),
      `The top now measures ${size({ widthIn: widthIn + seams, heightIn: heightIn + seams })}.`,
    ],
  };
}

/** Tucked pieces are fused before the borders go on, and the others afterwards. */
export function topSteps(plan: Plan, pages: GuidePages): (Step | false)[] {
  const { design, pieces } = plan;
  if (design.borders.length === 0) {
    const fusing = { title: 'Fuse the pieces', paragraphs: [`${fuseInOrder(pieces)} ${HOW_TO_FUSE}`] };
    return [background(plan, pages), pieces.length > 0 && fusing];
  }
  const { tucked, over } = splitAtBorders(pieces);
  return [
    background(plan, pages),
    tucked.length > 0 && {
      title: 'Fuse the pieces that go under the borders',
      paragraphs: [
        `${fuseInOrder(tucked)} Where a piece reaches the edge of the block it runs on into the seam allowance, so ` +
          'that the border seam catches it.',
        HOW_TO_FUSE,
      ],
    },
    borders(plan),
    over.length > 0 && {
      title: tucked.length > 0 ? 'Fuse the remaining pieces' : 'Fuse the pieces',
      paragraphs: [
        `Lay the top back on the guide, matching the border seams. ${fuseInOrder(over)} Any that cross a seam lie ` +
          `over the border.${tucked.length > 0 ? ' Fuse them as before.' : ''}`,
        tucked.length === 0 && HOW_TO_FUSE,
      ],
    },
  ];
}
