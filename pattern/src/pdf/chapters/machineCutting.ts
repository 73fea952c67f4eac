import { piecesCutByHand } from '../../cutFiles/matfuls';
import { MATS } from '../../cutFiles/mats';
import type { Plan } from '../../plan';
import { piecesByNumber, size } from '../words';
import type { Step } from './step';

export function machineCutting(plan: Plan): Step {
  const byHand = piecesCutByHand(plan, '12x24');
  const hasPanels = plan.lines.some(line => line.layout.some(area => area.kind === 'applique' && !area.matrix));
  const [small, large] = [size(MATS['12x12']), size(MATS['12x24'])];
  return {
    title: 'Or cut by machine',
    paragraphs: [
      'For a Cricut or Silhouette, open this pattern in the app, tap More, and choose Files for your cutting mat. ' +
        `You get an SVG and a DXF for each ${small} or ${large} mat, and a key that shows the patch of cloth to fuse ` +
        'for it. Export SVG instead gives one file for each fabric, laid out on the cloth that you buy.' +
        (hasPanels ? ' There, a piece that is wider than the cloth appears as the panels to join for it.' : ''),
      'The files are already mirrored, so cut with the web side up and Mirror off. ' +
        (byHand.length > 0
          ? `Cut ${piecesByNumber(byHand)} by hand, since even a ${large} mat is too small.`
          : `Every appliqué piece fits a ${large} mat.`),
    ],
  };
}
