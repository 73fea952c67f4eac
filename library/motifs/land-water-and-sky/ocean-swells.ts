import { defineMotif, intersect, move, range, rectangle, seededRandom, spline, type Region } from '../../src/kit';

/** A band of wind-leaning crests, with its troughs at y. */
function swell(y: number, length: number, start: number): Region {
  const random = seededRandom(y);
  const crests = range(Math.ceil((100 - start) / length) + 1).map(index => {
    const [x, height] = [start + index * length, length * (0.15 + random() * 0.07)];
    return `${x},${y - height}! ${x + length * 0.05},${y - height * 0.35} ${x + length * 0.3},${y} ${x + length * 0.72},${y - height * 0.66}`;
  });
  return spline(`${crests.join(' ')} 190,${y}! 190,${y + 14}! ${start},${y + 14}!`);
}

export default defineMotif({
  title: 'Ocean Swells',
  tags: ['sea', 'waves', 'water', 'whitecaps', 'surf', 'nautical', 'seascape', 'blue', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, 0, 100, 48);
    piece('horizon', 'deep', rectangle(0, 0, 100, 12));
    const rows = [
      [7, 13, -4, 'sea', 'sky'],
      [14, 19, -12, 'blue', 'aqua'],
      [22, 25, -5, 'sea', 'aqua'],
      [31, 31, -20, 'deep', 'sea'],
      [41, 38, -9, 'indigo', 'blue'],
    ] as const;
    for (const [y, length, start, water, light] of rows) {
      const wave = swell(y, length, start);
      const depth = length / 20;
      if (y > 10) piece('whitecaps', 'white', wave, frame);
      piece('lit water', light, intersect(move(wave, depth * 1.2, depth * 0.9), move(wave, -0.6, 0.5)), frame);
      piece('swell', water, intersect(move(wave, depth * 2.4, depth * 2.4), move(wave, -1.6, 1.4)), frame);
    }
  },
});
