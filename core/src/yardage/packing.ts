import type { Size } from '../quilt/frame';
import { roundUp, upToEighth } from './yards';

/** Equal lengths off a bolt that are sewn side by side. */
export interface Panels {
  readonly count: number;
  /** Across the bolt, seams included. */
  readonly widthIn: number;
  readonly lengthIn: number;
}

export const lengthOfPanels = (panels: Panels): number => panels.count * panels.lengthIn;

function panelsAcross(acrossIn: number, lengthIn: number, boltIn: number, seamIn: number): Panels {
  const lostPerJoin = 2 * seamIn;
  const count = Math.max(1, roundUp((acrossIn - lostPerJoin) / (boltIn - lostPerJoin)));
  return { count, widthIn: upToEighth((acrossIn + (count - 1) * lostPerJoin) / count), lengthIn };
}

/** A rectangle laid whichever way takes less off the bolt, even if that adds a seam. */
export function shortestPanels({ widthIn, heightIn }: Size, boltIn: number, seamIn: number): Panels {
  const upright = panelsAcross(widthIn, heightIn, boltIn, seamIn);
  const sideways = panelsAcross(heightIn, widthIn, boltIn, seamIn);
  const saved = lengthOfPanels(upright) - lengthOfPanels(sideways) || upright.count - sideways.count;
  return saved > 0 ? sideways : upright;
}

/** For the front of the quilt, where a seam shows: one piece whenever either side fits the bolt. */
export function fewestPanels(size: Size, boltIn: number, seamIn: number): Panels {
  const short = Math.min(size.widthIn, size.heightIn);
  const long = Math.max(size.widthIn, size.heightIn);
  return short <= boltIn && long > boltIn
    ? panelsAcross(short, long, boltIn, seamIn)
    : shortestPanels(size, boltIn, seamIn);
}

export const needsJoining = ({ widthIn, heightIn }: Size, boltIn: number): boolean =>
  widthIn > boltIn && heightIn > boltIn;

/** The length off a bolt that rectangles take in rows across it: deepest first, each in the first row with room. */
export function lengthInRows(sizes: readonly Size[], boltIn: number, seamIn: number): number {
  let length = 0;
  const laid: { across: number; along: number }[] = [];
  for (const size of sizes) {
    const { widthIn, heightIn } = size;
    const long = widthIn > heightIn ? widthIn : heightIn;
    const short = widthIn > heightIn ? heightIn : widthIn;
    if (long <= boltIn) laid.push({ across: long, along: short });
    else if (short <= boltIn) laid.push({ across: short, along: long });
    else length += lengthOfPanels(shortestPanels(size, boltIn, seamIn));
  }
  laid.sort((a, b) => b.along - a.along || b.across - a.across);

  const roomInRow: number[] = [];
  for (const { across, along } of laid) {
    let row = 0;
    while ((roomInRow[row] ?? boltIn) < across) row += 1;
    if (row === roomInRow.length) length += along;
    roomInRow[row] = (roomInRow[row] ?? boltIn) - across;
  }
  return length;
}
