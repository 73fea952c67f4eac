import type { Cloth, Step } from './cloth';
import { at, atPoint, blurred, blurredAcross, fieldOf, smoothstep, standardized, warped, type Field } from './field';
import { billows, dyeBlotches, scrunches } from './textures';

/** Lays the light and the deep dye where their fields run high. Edges go from crisp to misty across the cloth. */
function pourDyes(cloth: Cloth, light: Field, deep: Field, leastSoftness: number): void {
  const { broad, fine, dyes } = cloth;
  cloth.dye(dyes.light, pixel => {
    const level = at(light, pixel) + at(fine[0], pixel) * 0.07;
    const softness = leastSoftness + 1.3 * smoothstep(-1.5, 0.4, at(broad[0], pixel));
    return 0.475 * (smoothstep(0.25 - softness, 0.25 + softness, level) + smoothstep(-1, 2, level));
  });
  cloth.dye(dyes.deep, pixel => {
    const level = at(deep, pixel) + at(fine[1], pixel) * 0.07;
    const softness = leastSoftness + 1.3 * smoothstep(-1.5, 0.4, at(broad[1], pixel));
    return 0.45 * (smoothstep(0.55 - softness, 0.55 + softness, level) + smoothstep(-0.6, 2, level));
  });
}

/** The faint contour lines that dye leaves as it dries. */
function leaveTideLines(cloth: Cloth, strength: number): void {
  const { drying, medium, contrast } = cloth;
  cloth.lighten(pixel => {
    const sinceLine = (at(drying, pixel) * 0.55 + 8) % 1;
    const line = smoothstep(0, 0.1, sinceLine) * (1 - sinceLine) * (1 - sinceLine) * (1 - sinceLine);
    const showing = smoothstep(-1, 0.8, at(medium[0], pixel));
    return strength * contrast * (at(drying, pixel) * 0.011 - (line - 0.2) * 0.05 * showing);
  });
}

/** Scrunched and dipped: the ground of most batiks. */
export const mottle: Step = cloth => {
  const creases = scrunches(cloth.random);
  const light = dyeBlotches(cloth.random).map((level, pixel) => level * 0.85 + at(creases, pixel) * 0.42);
  pourDyes(cloth, light, dyeBlotches(cloth.random), 0.35);
  cloth.lighten(pixel => at(creases, pixel) * 0.008 * cloth.contrast);
  leaveTideLines(cloth, 1);
};

/** Pleated and brushed from selvage to selvage, for skies and water. */
export const streak: Step = cloth => {
  const bands = (): Field => {
    const drawnOut = blurredAcross(blurredAcross(dyeBlotches(cloth.random), 70), 24);
    return warped(warped(standardized(drawnOut), cloth.broad, 4), cloth.fine, 1);
  };
  pourDyes(cloth, bands(), bands(), 0.7);
  leaveTideLines(cloth, 0.45);
};

/** Sponged in soft, wide drifts. */
export const billow: Step = cloth => {
  const drifts = (): Field => {
    const puffs = billows(cloth.random);
    const banks = standardized(blurred(blurredAcross(dyeBlotches(cloth.random), 45), 3));
    return standardized(
      warped(
        fieldOf(pixel => at(puffs, pixel) + at(banks, pixel) * 0.9),
        cloth.medium,
        2,
      ),
    );
  };
  const light = drifts();
  const hollows = drifts();
  // The deep dye gathers just under the light, like the shaded base of a cloud.
  const deep = fieldOf((pixel, x, y) => at(hollows, pixel) * 0.5 + atPoint(light, x, y - 9) * 0.3 - at(light, pixel));
  pourDyes(cloth, light, deep, 1);
  leaveTideLines(cloth, 0.35);
};

export const weave: Step = cloth => {
  const [warp, weft] = cloth.fine;
  cloth.lighten((pixel, x, y) => at(warp, pixel) * 0.003 + (atPoint(weft, x, y * 7) + atPoint(warp, x * 7, y)) * 0.004);
};
