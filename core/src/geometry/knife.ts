import { boxContainsPoint, growBox } from './box';
import { intersect, offset, stripAlong, subtract, unite } from './clipping';
import { along, direction } from './cubic';
import { partsOf } from './cuttable';
import { keptBounds } from './neighbors';
import { midpoint, type Point } from './point';
import { largestFirst, type Region, regionContains } from './region';
import { vertexAt } from './vertices';
import { straightenOutside } from './visible';

/** A cut takes away a strip this wide, which the underlap then fills. */
const BLADE_IN = 0.001;

/** So thin a strip needs none of the slow tidying of `stripAlong`. */
const bladeSide = (line: readonly Point[]): Point[] =>
  line.slice(1).flatMap((end, index) => {
    const start = vertexAt(line, index);
    const { x, y } = direction(start, end);
    return [start, end].map(point => along(point, { x: y, y: -x }, BLADE_IN / 2));
  });

/** Leaves out most points that are far from another region, since clipping slows down with every point. */
function near(other: Region, region: Region): Region {
  const box = growBox(keptBounds(other), BLADE_IN);
  return region.map(ring => straightenOutside(ring, box));
}

/** A part's cut edges run through the middle of the seams that it has. */
function hasSeam(part: Region, seam: Region): boolean {
  const box = keptBounds(seam);
  return part.some(ring =>
    ring.some((point, index) => {
      const middle = midpoint(point, vertexAt(ring, index + 1));
      return boxContainsPoint(box, middle) && regionContains(seam, middle);
    }),
  );
}

/** Divides any number of regions along one line. */
export class Knife {
  private readonly line: readonly Point[];
  private readonly blade: Region;
  /** Reaches an underlap's width to each side of the line. */
  private readonly band: Region;

  constructor(line: readonly Point[], underlapIn: number) {
    this.line = line;
    this.blade = [[...bladeSide(line), ...bladeSide([...line].reverse())]];
    this.band = stripAlong(line, 2 * underlapIn);
  }

  /** The parts that the cloth falls into, largest first. */
  divide(cloth: Region): Region[] {
    const parts = largestFirst(partsOf(subtract(cloth, near(cloth, this.blade))));
    const leavesSlit = parts.length > 1 && [0, -1].some(end => regionContains(cloth, vertexAt(this.line, end)));
    return leavesSlit ? parts.map(part => offset(part, BLADE_IN, BLADE_IN / 2)) : parts;
  }

  /** Runs each part on under the later ones that it was cut from. Scraps stay on a part that they touch. */
  withUnderlaps(cloth: Region, parts: readonly Region[], scraps: readonly Region[]): Region[] {
    const alongCuts = intersect(near(this.band, cloth), near(cloth, this.band));
    let seams = partsOf(scraps.length > 0 ? unite(alongCuts, ...scraps) : alongCuts);
    return parts.map(part => {
      const own = seams.filter(seam => hasSeam(part, seam));
      seams = seams.filter(seam => !own.includes(seam));
      return own.length > 0 ? unite(part, ...own) : part;
    });
  }
}
