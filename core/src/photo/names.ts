import { oklchOf } from '../color/colors';
import type { PixelSize } from '../geometry/pixels';
import type { Point } from '../geometry/point';

const PLACES = [
  ['top left', 'top', 'top right'],
  ['left', 'center', 'right'],
  ['bottom left', 'bottom', 'bottom right'],
];

/** Each runs up to an OKLCH hue, and has a word for its dark, medium and light. */
const HUES = [
  { upTo: 35, words: ['dark red', 'red', 'pink'], whenDull: ['dark brown', 'rose', 'pink'] },
  { upTo: 75, words: ['rust', 'orange', 'light orange'], whenDull: ['dark brown', 'brown', 'tan'] },
  { upTo: 100, words: ['bronze', 'gold', 'yellow'], whenDull: ['dark brown', 'khaki', 'cream'] },
  { upTo: 115, words: ['dark olive', 'olive', 'yellow'] },
  { upTo: 170, words: ['dark green', 'green', 'light green'] },
  { upTo: 220, words: ['dark teal', 'teal', 'aqua'] },
  { upTo: 285, words: ['navy', 'blue', 'light blue'] },
  { upTo: 335, words: ['dark purple', 'purple', 'lavender'] },
  { upTo: 360, words: ['plum', 'rose', 'pink'] },
];
const GRAYS = ['dark gray', 'gray', 'light gray'];
const LIGHTNESS = { black: 0.27, dark: 0.45, light: 0.7, white: 0.92 };
const CHROMA = { gray: 0.022, dull: 0.115 };

function colorName(color: string): string | undefined {
  const { l, c, h = 0 } = oklchOf(color);
  const value = l < LIGHTNESS.dark ? 0 : l < LIGHTNESS.light ? 1 : 2;
  if (c < CHROMA.gray) return l < LIGHTNESS.black ? 'black' : l > LIGHTNESS.white ? 'white' : GRAYS[value];
  const hue = HUES.find(({ upTo }) => h <= upTo);
  return ((c < CHROMA.dull && hue?.whenDull) || hue?.words)?.[value];
}

/** Such as "dark brown at top left". Finishing numbers the pieces that share a name. */
export function pieceName(color: string, center: Point, { width, height }: PixelSize): string {
  const place = PLACES[Math.floor((3 * center.y) / height)]?.[Math.floor((3 * center.x) / width)];
  return `${colorName(color)} at ${place}`;
}
