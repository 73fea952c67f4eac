import { bearingDeg, distance, intersect, midpoint, unite, vertexAt, type Region, type Ring } from '@pressleaf/core';
import { grow } from './combine';
import { along, sampleCurve } from './curve';
import { mix, parsePoints, range, type Points } from './points';
import { seededRandom } from './random';
import { circle, rectangle, spline, stroke } from './shapes';
import { place } from './transforms';

/** Pointed, and widest near its base at x,y. `bend` bows its middle to the clockwise side. */
export function leaf(x: number, y: number, degrees: number, length: number, width: number, bend = 0): Region {
  const blade = stroke([
    [0, 0, width * 0.25],
    [length * 0.14, bend * 0.45, width * 0.8],
    [length * 0.38, bend, width],
    [length * 0.72, bend * 0.8, width * 0.62],
    [length, 0, 0],
  ]);
  return place(blade, { x, y, turn: degrees });
}

/** Narrow at its base at x,y, and widest near its round tip. */
export function petal(x: number, y: number, degrees: number, length: number, width: number, bend = 0): Region {
  const cap = Math.min(width * 0.75, length * 0.4);
  const edge = (reach: number, across: number): string =>
    `${reach},${across * width + 4 * bend * (reach / length) * (1 - reach / length)}`;
  const side = (sign: number): string[] => [
    `${edge(0, sign * 0.1)}!`,
    edge((length - cap) * 0.5, sign * 0.37),
    edge(length - cap, sign * 0.5),
    edge(length - cap * 0.27, sign * 0.34),
  ];
  return place(spline([...side(1), edge(length, 0), ...side(-1).reverse()].join(' ')), { x, y, turn: degrees });
}

/** A ragged row of leaves rooted along a guide, fanning from one bearing to another: fur, plumes, needles, grass. */
export function tufts(
  guide: Points,
  count: number,
  fromDeg: number,
  toDeg: number,
  length: number,
  width: number,
  bend = 0,
  seed = 1,
): Region {
  const random = seededRandom(seed);
  const blades = along(guide, count).map(({ x, y, t }) =>
    leaf(x, y, mix(fromDeg, toDeg, t) + (random() - 0.5) * 9, length * (0.78 + random() * 0.44), width, bend),
  );
  return unite(...blades);
}

/** An even row of round-tipped petals rooted along a guide: wings, tails, fins. The length may be [first, last]. */
export function feathers(
  guide: Points,
  count: number,
  fromDeg: number,
  toDeg: number,
  length: number | readonly [number, number],
  width: number,
  bend = 0,
): Region {
  const [first, last] = typeof length === 'number' ? [length, length] : length;
  return unite(
    ...along(guide, count).map(({ x, y, t }) => petal(x, y, mix(fromDeg, toDeg, t), mix(first, last, t), width, bend)),
  );
}

/** A row of overlapping discs along a guide. `vary` is how much their sizes differ, from 0 to about 0.5. */
export function scallops(guide: Points, count: number, radius: number, vary = 0, seed = 1): Region {
  const random = seededRandom(seed);
  return unite(...along(guide, count).map(({ x, y }) => circle(x, y, radius * (1 + vary * (2 * random() - 1)))));
}

/** A spline with scallops all around it: clouds, fleece, treetops. */
export function puff(points: Points, count: number, radius: number, vary = 0.25, seed = 1): Region {
  const outline = sampleCurve(points, 'closed').map(({ x, y }) => [x, y]);
  return unite(spline(points), scallops([...outline, ...outline.slice(0, 1)], count + 1, radius, vary, seed));
}

/** A polygon with craggy edges. Upright edges and those longer than 45 stay straight, for a backdrop's sides and base. */
export function rough(points: Points, amount: number, seed = 1, passes = 2): Region {
  const random = seededRandom(seed);
  const roughen = (outline: Ring): Ring =>
    outline.flatMap((from, index) => {
      const to = vertexAt(outline, index + 1);
      const push = (random() - 0.5) * amount;
      if (distance(from, to) < 3 || distance(from, to) > 45 || from.x === to.x) return [from];
      const middle = midpoint(from, to);
      return [from, { x: middle.x + (to.y - from.y) * push, y: middle.y - (to.x - from.x) * push }];
    });
  return unite([range(passes).reduce<Ring>(roughen, parsePoints(points))]);
}

/** Splits a shape into one plate around each seed, with a gap between them: shells, scales, stones. */
export function cells(seeds: Points, within: Region, gap: number, rounding = 0.5): Region[] {
  const centers = parsePoints(seeds);
  const halfPlane = rectangle(-300, -300, 300, 600);
  return centers.map(center => {
    const plate = centers
      .filter(other => other !== center)
      .map(other => place(halfPlane, { ...midpoint(center, other), turn: bearingDeg(center, other) }))
      .reduce((rest, side) => intersect(rest, side), within);
    return grow(grow(plate, -gap / 2 - rounding), rounding);
  });
}
