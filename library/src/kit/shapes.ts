import { boxRing, distance, regionArea, unite, type Point, type Region } from '@pressleaf/core';
import { soften, subtract } from './combine';
import { sampleCurve } from './curve';
import { mix, parsePoints, polar, range, type GuidePoint, type Points } from './points';
import { place, stretch } from './transforms';

/** A smooth closed outline through the points. */
export const spline = (points: Points): Region => unite([sampleCurve(points, 'closed')]);

export const polygon = (points: Points): Region => unite([parsePoints(points)]);

function ribbon(line: readonly GuidePoint[]): Region {
  const side = (sign: number): Point[] =>
    line.map((point, index) => {
      const [before, after] = [line[index - 1] ?? point, line[index + 1] ?? point];
      const reach = (sign * point.width) / 2 / (distance(before, after) || 1);
      return { x: point.x + (before.y - after.y) * reach, y: point.y + (after.x - before.x) * reach };
    });
  // The inside of a tight bend folds over itself and leaves small false holes.
  const falseHole = Math.max(...line.map(point => point.width)) ** 2 / 4;
  return unite([[...side(1), ...side(-1).reverse()]]).filter(
    outline => regionArea([outline]) > 0 || regionArea([outline]) < -falseHole,
  );
}

const joints = (points: readonly GuidePoint[]): Region[] => points.map(({ x, y, width }) => circle(x, y, width / 2));

/** A smooth line through x,y,width points, with square ends. A width of 0 ends in a point. */
export function stroke(points: Points): Region {
  const line = sampleCurve(points, 'open');
  if (line.every(point => point.width === 0)) throw new Error(`A stroke needs widths: "${String(points)}"`);
  const bends = range(line.length - 1).filter(index => index > 0 && line[index]?.corner);
  const runs = [0, ...bends].map((start, index) => line.slice(start, (bends[index] ?? line.length) + 1));
  return unite(...runs.map(ribbon), ...joints(line.filter((_, index) => bends.includes(index))));
}

/** A stroke with round ends. */
export function limb(points: Points): Region {
  const guide = parsePoints(points);
  return unite(stroke(points), ...joints([...guide.slice(0, 1), ...guide.slice(-1)]));
}

function arcPoints(x: number, y: number, radius: number, fromDeg: number, toDeg: number): [number, number][] {
  const steps = Math.ceil((Math.abs(toDeg - fromDeg) / 90) * Math.ceil(10 * Math.sqrt(Math.abs(radius) + 1)));
  return range(steps + 1).map(step => polar(x, y, radius, mix(fromDeg, toDeg, step / steps)));
}

export const circle = (x: number, y: number, radius: number): Region => polygon(arcPoints(x, y, radius, 0, 360));

export function ellipse(x: number, y: number, radiusX: number, radiusY = radiusX, degrees = 0): Region {
  const radius = Math.max(radiusX, radiusY);
  return place(stretch(circle(0, 0, radius), radiusX / radius, radiusY / radius), { x, y, turn: degrees });
}

export function rectangle(left: number, top: number, width: number, height: number, cornerRadius = 0): Region {
  const sharp = unite([boxRing({ left, top, right: left + width, bottom: top + height })]);
  return cornerRadius > 0 ? soften(sharp, Math.min(cornerRadius, 0.49 * Math.min(width, height))) : sharp;
}

/** The radius runs to the middle of the band. */
export const ring = (x: number, y: number, radius: number, width: number): Region =>
  subtract(circle(x, y, radius + width / 2), circle(x, y, radius - width / 2));

/** Part of a ring, with square ends. */
export const arc = (x: number, y: number, radius: number, fromDeg: number, toDeg: number, width: number): Region =>
  polygon([
    ...arcPoints(x, y, radius + width / 2, fromDeg, toDeg),
    ...arcPoints(x, y, radius - width / 2, toDeg, fromDeg),
  ]);

/** A slice of pie. */
export const wedge = (x: number, y: number, radius: number, fromDeg: number, toDeg: number): Region =>
  polygon([[x, y], ...arcPoints(x, y, radius, fromDeg, toDeg)]);

/** Its first point is straight up. */
export const star = (x: number, y: number, points: number, outer: number, inner: number): Region =>
  polygon(range(points * 2).map(index => polar(x, y, index % 2 ? inner : outer, (index * 180) / points - 90)));

type FromTo = readonly [from: number, to: number];

/** A stroke that winds around x,y while its radius and width change evenly. */
export function spiral(x: number, y: number, radius: FromTo, degrees: FromTo, width: FromTo): Region {
  const steps = Math.ceil(Math.abs(degrees[1] - degrees[0]) / 2);
  const line = range(steps + 1).map(step => [
    ...polar(x, y, mix(...radius, step / steps), mix(...degrees, step / steps)),
    mix(...width, step / steps),
  ]);
  return ribbon(parsePoints(line));
}
