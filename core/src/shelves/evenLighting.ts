import { sumOf } from '../collections';
import type { Pixels } from '../geometry/pixels';
import type { Work } from '../work';

/** Brightness is measured on this many cells each way. */
const CELLS = 16;
/** Every other pixel of every other row is enough for a cell's mean. */
const SAMPLE_STEP = 2;
/** Added before a logarithm is taken, so that the noise in black cloth does not pass for a shadow. */
const BLACK_LEVEL = 8;

const bowl = (at: number): number => at * at - (1 - 1 / CELLS ** 2) / 3;

/**
 * The ways in which light varies over a photo, for x and y from -1 to 1: it slopes, and it falls off toward the edges.
 * They are too smooth to follow a print. They are also orthogonal over the cells, so each can be fitted by itself.
 */
const SHADINGS: readonly ((x: number, y: number) => number)[] = [
  x => x,
  (_, y) => y,
  (x, y) => x * y,
  x => bowl(x),
  (_, y) => bowl(y),
];

const centered = (index: number, count: number): number => (2 * index + 1) / count - 1;

/** How much of each shading is in the logarithm of one channel. */
function shadingAmounts({ data, width, height }: Pixels, channel: number): number[] {
  const cells = Array.from({ length: CELLS ** 2 }, (_, index) => {
    const [column, row] = [index % CELLS, Math.floor(index / CELLS)];
    let [sum, count] = [0, 0];
    for (let y = Math.floor((row * height) / CELLS); y < ((row + 1) * height) / CELLS; y += SAMPLE_STEP) {
      for (let x = Math.floor((column * width) / CELLS); x < ((column + 1) * width) / CELLS; x += SAMPLE_STEP) {
        sum += data[4 * (y * width + x) + channel] ?? 0;
        count++;
      }
    }
    return { x: centered(column, CELLS), y: centered(row, CELLS), level: Math.log(sum / count + BLACK_LEVEL) };
  });
  return SHADINGS.map(
    shading =>
      sumOf(cells, ({ x, y, level }) => level * shading(x, y)) / sumOf(cells, ({ x, y }) => shading(x, y) ** 2),
  );
}

/** The photo as it would be under light that is the same all over. Each channel is evened, since lamps have colors. */
export function* evenlyLit(photo: Pixels): Work<Pixels> {
  const { data, width, height } = photo;
  const even = new Uint8ClampedArray(data);
  for (let channel = 0; channel < 3; channel++) {
    const amounts = shadingAmounts(photo, channel);
    for (let row = 0; row < height; row++) {
      const shadeAt = (x: number): number =>
        sumOf(SHADINGS, (shading, index) => (amounts[index] ?? 0) * shading(x, centered(row, height)));
      // Along a row the shade is a parabola, so three of its points give all the rest.
      const [left, middle, right] = [shadeAt(-1), shadeAt(0), shadeAt(1)];
      const [slope, curve] = [(right - left) / 2, (right + left) / 2 - middle];
      for (let column = 0, at = 4 * row * width + channel; column < width; column++, at += 4) {
        const x = (2 * column + 1) / width - 1;
        even[at] = ((data[at] ?? 0) + BLACK_LEVEL) / Math.exp(middle + x * (slope + x * curve)) - BLACK_LEVEL;
      }
      yield (channel + row / height) / 3;
    }
  }
  return { width, height, data: new Uint8Array(even.buffer) };
}
