import type { Fabric } from '@pressleaf/core';
import { differenceEuclidean } from 'culori';
import { RECIPES } from '../batik/recipes';

/** How far, in OKLab, any dye may be from the cloth's mean color. */
const QUIET_SPREAD = 0.13;

const dyesById = new Map(RECIPES.map(({ id, dyes }) => [id, dyes.split(' ').map(dye => `#${dye}`)]));
const colorDistance = differenceEuclidean('oklab');

/** The fabrics on sale that read as one color. A bold print can match on average and still look nothing alike. */
export const quietFabrics = (fabrics: readonly Fabric[]): Fabric[] =>
  fabrics.filter(
    ({ id, color, discontinued }) =>
      !discontinued && (dyesById.get(id) ?? []).every(dye => colorDistance(dye, color) < QUIET_SPREAD),
  );
