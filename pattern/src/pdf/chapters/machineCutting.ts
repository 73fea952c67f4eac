import { cutName } from '@pressleaf/core/yardage';
import { fitsMat, MAT } from '../../cutFiles/cutFiles';
import { rectanglesOf } from '../../cutFiles/cutShapes';
import type { Plan } from '../../plan';
import { piecesByNumber, size } from '../words';
import { rotaryCuts } from './cutting';
import type { Step } from './step';

function tooLargeForMat({ pieces, lines }: Plan): string[] {
  const large = pieces.filter(piece => !fitsMat(piece.box));
  const rectangles = rotaryCuts(lines).filter(cut => rectanglesOf(cut).some(({ box }) => !fitsMat(box)));
  return [...(large.length > 0 ? [piecesByNumber(large)] : []), ...rectangles.map(cut => cutName(cut).toLowerCase())];
}

export function machineCutting(plan: Plan): Step {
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
    ],
  };
}
