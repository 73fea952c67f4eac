import type { Cloth, Step } from './cloth';
import {
  at,
  atPoint,
  blurred,
  blurredAcross,
  fieldOf,
  smoothstep,
  standardized,
  TILE_PX,
  transposed,
  warped,
  type Field,
} from './field';
import { dot, drawnField, line, wrapping, type Spot, type WaxPattern } from './pen';
import { between, times, TURN } from './random';
import { fineCracks, wideCracks } from './textures';

const CRACK_STEP_PX = 9;

const hairlineCracks =
  (count: number): WaxPattern =>
  (pen, random) => {
    for (let crack = 0; crack < count; crack++) {
      let [x, y, heading] = [0, 0, random() * TURN];
      const spots = times(Math.ceil(between(random, 6, 28)), (): Spot => {
        heading += (random() - 0.5) * (random() < 0.2 ? 1.6 : 0.4);
        x += Math.cos(heading) * CRACK_STEP_PX;
        y += Math.sin(heading) * CRACK_STEP_PX;
        return [x, y];
      });
      pen.lineWidth = 0.3 + random() ** 3 * 1.7;
      wrapping(pen, random() * TILE_PX, random() * TILE_PX, spots.length * CRACK_STEP_PX, () => line(pen, ...spots));
    }
  };

/** Hot wax creeps along the threads, so no edge stays as it was stamped. */
const crept = (cloth: Cloth, wax: Field): Field => warped(warped(blurred(wax, 1), cloth.medium, 0.9), cloth.fine, 0.35);

/** Shows the resist's color, itself unevenly dyed, wherever the pattern puts wax. */
export const waxResist =
  (pattern: WaxPattern, strength = 1): Step =>
  cloth => {
    const { broad, medium, drying, dyes, contrast, random } = cloth;
    const wax = crept(cloth, drawnField(pattern, random));
    const cracks = drawnField(hairlineCracks(45), random);
    const pooledDye = blurred(wax, 3);
    const kept = fieldOf(pixel => {
      const edge = 0.42 + at(medium[1], pixel) * 0.07;
      const thickness = 0.52 + 0.42 * smoothstep(-1.3, 1, at(broad[1], pixel) * 0.5 + at(drying, pixel) * 0.7);
      return (
        smoothstep(edge - 0.18, edge + 0.18, at(wax, pixel)) * (1 - at(cracks, pixel) * 0.8) * thickness * strength
      );
    });
    cloth.lighten(pixel => at(pooledDye, pixel) * -0.05 * contrast * strength);
    cloth.dye(dyes.resist, pixel => at(kept, pixel));
    // A second, paler wash enlivens light stamps, but would turn dark ones gray.
    if (dyes.resist.l < dyes.base.l) return;
    cloth.dye(
      { ...dyes.light, l: dyes.resist.l },
      pixel => at(kept, pixel) * 0.45 * smoothstep(-0.6, 1.4, at(broad[0], pixel) + at(medium[0], pixel) * 0.5),
    );
  };

/** Waxed all over, crushed, then dipped, so that dye runs into the cracks. */
export const crackle: Step = cloth => {
  const { medium, drying, dyes, contrast, random } = cloth;
  const [wide, fine] = [wideCracks(random), fineCracks(random)];
  const cracks = drawnField(hairlineCracks(160), random).map((hairline, pixel) =>
    Math.max(
      hairline * 0.45,
      (1 - smoothstep(0.6, 3.4, at(wide, pixel))) * smoothstep(-2, 0.4, at(medium[0], pixel)),
      0.75 * (1 - smoothstep(0.5, 2.6, at(fine, pixel))) * smoothstep(-1.8, 0.3, at(drying, pixel)),
    ),
  );
  const bleed = blurred(cracks, 3);
  const vein = { ...dyes.deep, l: dyes.deep.l - 0.1 - 0.06 * contrast };
  cloth.dye(vein, pixel => {
    const depth = 0.5 + 0.5 * smoothstep(-1.2, 0.8, at(medium[1], pixel));
    return Math.min(1, (at(cracks, pixel) * 0.7 + at(bleed, pixel) * 0.6) * depth);
  });
};

/** Salt on wet cloth drinks the dye and leaves a darker rim. */
export const salt: Step = cloth => {
  const { drying, dyes, contrast } = cloth;
  const grains = drawnField((pen, random) => {
    for (let grain = 0; grain < 1400; grain++) {
      const [x, y, radius] = [random() * TILE_PX, random() * TILE_PX, 1.3 + random() ** 3 * 7];
      if (atPoint(drying, x, y) < between(random, -1.6, 1.4)) continue;
      wrapping(pen, x, y, radius * 3, () => {
        dot(pen, 0, 0, radius);
        dot(pen, radius * 0.7, radius * 0.6, radius * 0.7);
      });
    }
  }, cloth.random);
  const spots = crept(cloth, warped(blurred(grains, 2), cloth.fine, 0.6));
  const halos = blurred(blurred(spots, 2), 2);
  cloth.dye(dyes.resist, pixel => smoothstep(0.04, 0.85, at(spots, pixel)) * 0.7);
  cloth.lighten(pixel => (at(spots, pixel) * 0.04 - Math.max(0, at(halos, pixel) - at(spots, pixel)) * 0.3) * contrast);
};

/** The net of sunlight on the bed of clear water. */
export const sunlitNet: Step = cloth => {
  const net = warped(warped(transposed(fineCracks(cloth.random)), cloth.medium, 2.2), cloth.broad, 6);
  cloth.dye(cloth.dyes.resist, pixel => {
    const glow = 0.5 * (1 - smoothstep(0, 5, at(net, pixel))) + 0.3 * (1 - smoothstep(0, 16, at(net, pixel)));
    return glow * (0.3 + 0.7 * smoothstep(-1.4, 1, at(cloth.drying, pixel)));
  });
};

/** Combed lines that part around knots, for trunks, barns and fences. */
export const woodgrain: Step = cloth => {
  const { broad, medium, dyes } = cloth;
  const drawnDown = (field: Field): Field => standardized(transposed(blurredAcross(blurredAcross(field, 60), 30)));
  const [knots, spacing] = [drawnDown(broad[0]), drawnDown(medium[0])];
  const rings = fieldOf((pixel, x) =>
    Math.sin(((x / TILE_PX) * 38 + at(knots, pixel) * 1.7 + at(spacing, pixel) * 0.22) * TURN),
  );
  cloth.dye(dyes.resist, pixel => smoothstep(0.3, 1, at(rings, pixel) + at(medium[1], pixel) * 0.2) * 0.45);
  cloth.lighten(pixel => smoothstep(0.3, 1, -at(rings, pixel)) * -0.025 * cloth.contrast);
};
