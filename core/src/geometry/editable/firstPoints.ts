import { cubicLength, pointOn } from '../cubic';
import { distance, ORIGIN, type Point } from '../point';
import { turnAt } from '../vertices';
import { isStraight, lengthOfCurves, type Loop, markPoint, type PointKind, pointsOn, spansOf } from './outline';

export const FEWEST_POINTS = 3;
const MOST_CORNERS = 12;
const MOST_SMOOTH_POINTS = 8;
const CORNER_TURN = (25 * Math.PI) / 180;
/** In fingers' widths: how far a turn is measured to each side, and the least room between points. */
const FINGERS = { turn: 0.08, betweenCorners: 0.6, betweenSmooth: 1.7 };

/** Finds the place at any distance along some curves. Past their end, it starts over. */
function placesAlong(curves: Loop): (reach: number) => Point {
  let total = 0;
  const measured = curves.map(({ cubic }) => ({ cubic, start: total, end: (total += cubicLength(cubic)) }));
  return reach => {
    const within = ((reach % total) + total) % total;
    const found = measured.find(({ end }) => end > within);
    return found ? pointOn(found.cubic, (within - found.start) / (found.end - found.start)) : ORIGIN;
  };
}

/** Leaves out each place that is too near to an earlier one. */
function spacedOut(places: readonly Point[], gap: number): Point[] {
  const kept: Point[] = [];
  for (const place of places) if (kept.every(other => distance(place, other) >= gap)) kept.push(place);
  return kept;
}

/** The sharpest corners. A turn is measured over a short stretch, so a tip that was rounded for cutting counts too. */
function mainCorners(loop: Loop, fingerIn: number): Point[] {
  const placeAt = placesAlong(loop);
  const stretch = FINGERS.turn * fingerIn;
  let reach = 0;
  const sharpestFirst = loop
    .map(({ cubic }) => {
      const turn = Math.abs(turnAt([placeAt(reach - stretch), cubic[0], placeAt(reach + stretch)], 1));
      reach += cubicLength(cubic);
      return { at: cubic[0], turn };
    })
    .filter(({ turn }) => turn > CORNER_TURN)
    .sort((a, b) => b.turn - a.turn)
    .map(({ at }) => at);
  for (let gap = FINGERS.betweenCorners * fingerIn; ; gap *= 1.5) {
    const corners = spacedOut(sharpestFirst, gap);
    if (corners.length <= MOST_CORNERS) return corners;
  }
}

const marked = (loop: Loop, places: readonly Point[], kind: PointKind): Loop =>
  places.reduce((result, at) => markPoint([result], { at, kind }).flat(), loop);

/** Divides curves into equal parts, and gives the start of each. */
function evenPlaces(curves: Loop, parts: number): Point[] {
  const [placeAt, length] = [placesAlong(curves), lengthOfCurves(curves)];
  return Array.from({ length: parts }, (_, part) => placeAt((part * length) / parts));
}

/** Gives a loop that has too few points some at its corners and along its curves, far enough apart for a finger. */
export function withEnoughPoints(loop: Loop, fingerIn: number): Loop {
  if (pointsOn([loop]).length >= FEWEST_POINTS) return loop;
  const corners = mainCorners(loop, fingerIn);
  const cornered = corners.length > 0 ? marked(loop, corners, 'sharp') : marked(loop, evenPlaces(loop, 4), 'smooth');

  const spacing = Math.max(FINGERS.betweenSmooth * fingerIn, lengthOfCurves(loop) / MOST_SMOOTH_POINTS);
  const isBent = (curves: Loop): boolean =>
    curves.every(({ cubic }) => !isStraight(cubic) || cubicLength(cubic) < 0.9 * lengthOfCurves(curves));
  const taken = pointsOn([cornered]).map(({ at }) => at);
  const between = spansOf(cornered)
    .filter(({ curves }) => isBent(curves))
    .flatMap(({ curves }) => evenPlaces(curves, Math.round(lengthOfCurves(curves) / spacing)).slice(1));
  const roomy = spacedOut([...taken, ...between], FINGERS.betweenCorners * fingerIn).filter(at => !taken.includes(at));

  let result = marked(cornered, roomy, 'smooth');
  for (let count = pointsOn([result]).length; count < FEWEST_POINTS; count++) {
    const [longest = []] = spansOf(result)
      .map(({ curves }) => curves)
      .sort((a, b) => lengthOfCurves(b) - lengthOfCurves(a));
    result = marked(result, evenPlaces(longest, 2).slice(1), 'smooth');
  }
  return result;
}
