import type { Box } from '../geometry/box';
import type { Size } from '../quilt/frame';
import { roundUp, upToEighth } from './yards';

/** Cloth or fusible web, as it is sold by the yard. */
export interface Bolt {
  readonly widthIn: number;
  /** Its print has an up, which points along the selvage, so nothing may be turned on it. */
  readonly directional: boolean;
}

/** Equal lengths off a bolt that are sewn side by side. */
export interface Panels {
  readonly count: number;
  /** Across the bolt, seams included. */
  readonly widthIn: number;
  readonly lengthIn: number;
}

export const lengthOfPanels = (panels: Panels): number => panels.count * panels.lengthIn;

/** Where they lie on the bolt, one below another. */
export const boxesOfPanels = ({ count, widthIn, lengthIn }: Panels, topIn: number): Box[] =>
  Array.from({ length: count }, (_, index) => ({
    left: 0,
    top: topIn + index * lengthIn,
    right: widthIn,
    bottom: topIn + (index + 1) * lengthIn,
  }));

function panelsAcross(acrossIn: number, lengthIn: number, bolt: Bolt, seamIn: number): Panels {
  const lostPerJoin = 2 * seamIn;
  const count = Math.max(1, roundUp((acrossIn - lostPerJoin) / (bolt.widthIn - lostPerJoin)));
  return { count, widthIn: upToEighth((acrossIn + (count - 1) * lostPerJoin) / count), lengthIn };
}

/** A rectangle laid whichever way takes less off the bolt, even if that adds a seam. */
export function shortestPanels({ widthIn, heightIn }: Size, bolt: Bolt, seamIn: number): Panels {
  const upright = panelsAcross(widthIn, heightIn, bolt, seamIn);
  const sideways = panelsAcross(heightIn, widthIn, bolt, seamIn);
  const saved = lengthOfPanels(upright) - lengthOfPanels(sideways) || upright.count - sideways.count;
  return saved > 0 && !bolt.directional ? sideways : upright;
}

/** For the front of the quilt, where a seam shows: one piece whenever the bolt allows it. */
export function fewestPanels(size: Size, bolt: Bolt, seamIn: number): Panels {
  const short = Math.min(size.widthIn, size.heightIn);
  const long = Math.max(size.widthIn, size.heightIn);
  return !bolt.directional && short <= bolt.widthIn && long > bolt.widthIn
    ? panelsAcross(short, long, bolt, seamIn)
    : shortestPanels(size, bolt, seamIn);
}

export interface Rows<Item> {
  /** Of the rows and the panels together. */
  readonly lengthIn: number;
  /** Row by row from the top. One that is `turned` has its width along the selvage. */
  readonly laid: readonly { readonly item: Item; readonly box: Box; readonly turned: boolean }[];
  /** Those too large for the bolt. Their panels follow the rows. */
  readonly joined: readonly { readonly item: Item; readonly panels: Panels; readonly topIn: number }[];
}

/** Lays rectangles in rows across a bolt: deepest first, each in the first row with room. */
export function layInRows<Item extends Size>(items: readonly Item[], bolt: Bolt, seamIn: number): Rows<Item> {
  const waiting = items.map(item => {
    const { widthIn, heightIn } = item;
    const turned = !bolt.directional && heightIn <= bolt.widthIn && (heightIn > widthIn || widthIn > bolt.widthIn);
    return { item, turned, across: turned ? heightIn : widthIn, along: turned ? widthIn : heightIn };
  });
  waiting.sort((a, b) => b.along - a.along || b.across - a.across);

  let lengthIn = 0;
  const rows: { readonly top: number; roomIn: number }[] = [];
  const laid = waiting
    .filter(({ across }) => across <= bolt.widthIn)
    .map(({ item, turned, across, along }) => {
      let row = rows.find(({ roomIn }) => roomIn >= across);
      if (!row) {
        rows.push((row = { top: lengthIn, roomIn: bolt.widthIn }));
        lengthIn += along;
      }
      const left = bolt.widthIn - row.roomIn;
      row.roomIn -= across;
      return { item, turned, box: { left, top: row.top, right: left + across, bottom: row.top + along } };
    })
    .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left);
  const joined = waiting
    .filter(({ across }) => across > bolt.widthIn)
    .map(({ item }) => {
      const entry = { item, panels: shortestPanels(item, bolt, seamIn), topIn: lengthIn };
      lengthIn += lengthOfPanels(entry.panels);
      return entry;
    });
  return { lengthIn, laid, joined };
}
