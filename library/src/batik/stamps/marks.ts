import { around, dot, leaflet, line, oval, toward } from '../pen';
import { between, times, TURN } from '../random';
import type { Stamp } from './scatter';

export const dots: Stamp = {
  radii: [13, 9],
  draw(pen, radius, random) {
    pen.scale(1, between(random, 0.8, 1));
    dot(pen, 0, 0, radius * between(random, 0.3, 0.52));
  },
};

export const rice: Stamp = {
  radii: [10, 8],
  drips: false,
  draw: (pen, radius) => leaflet(pen, [-radius, 0], 0, radius * 1.9, 3.4),
};

export const pebbles: Stamp = {
  radii: [22, 15, 10],
  draw: (pen, radius) => oval(pen, 0, 0, radius * 0.95, radius * 0.75),
};

export const spirals: Stamp = {
  radii: [38, 25, 15],
  draw(pen, radius) {
    const distances = times(125, step => (step / 125) * radius);
    pen.lineWidth = 3.4;
    line(pen, ...distances.map(distance => toward((distance / 9) * TURN, distance)));
  },
};

export const beads: Stamp = {
  radii: [48, 30, 21, 12],
  draw(pen, radius) {
    dot(pen, 0, 0, 3.4);
    for (let ring = 9; ring < radius; ring += 9) {
      const size = ring % 18 ? 2.2 : 3.1;
      around(pen, Math.round((ring * TURN) / (size * 2 + 3.4)), () => dot(pen, ring, 0, size));
    }
  },
};
