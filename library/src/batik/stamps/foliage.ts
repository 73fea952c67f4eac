import { curve, dot, leaflet, leafPath, line, SIDES, solidOrOutline, toward, type Spot } from '../pen';
import { between } from '../random';
import type { Stamp } from './scatter';

export const leaves: Stamp = {
  radii: [38, 26, 17],
  spacing: 0.92,
  draw(pen, radius, random) {
    pen.translate(-radius * 1.1, 0);
    leafPath(pen, radius * 2.3, radius * 0.9);
    solidOrOutline(pen, random() < 0.45, () => {
      line(pen, [-4, 0], [radius * 2, 0]);
      for (let along = 0.25; along < 1.7; along += radius > 20 ? 0.3 : 0.45) {
        const reach = radius * 0.56 * Math.sin(((along + 0.55) / 2.55) * Math.PI);
        const x = radius * along;
        for (const side of SIDES) {
          curve(pen, [x, 0], [x + radius * 0.1, side * radius * 0.25], [x + radius * 0.36, side * reach]);
        }
      }
    });
  },
};

export const fern: Stamp = {
  radii: [56, 40, 27, 18],
  spacing: 0.8,
  draw(pen, radius, random) {
    const bend = between(random, -0.1, 0.1);
    const pairs = radius > 30 ? 11 : 7;
    const step = (radius * 2.1) / pairs;
    pen.translate(-radius * 1.1, 0);
    pen.rotate((-bend * pairs) / 2);
    for (let pair = 0; pair < pairs; pair++) {
      const length = radius * 0.68 * Math.sin((0.2 + (pair / pairs) * 0.76) * Math.PI);
      for (const side of SIDES) leaflet(pen, [0, 0], side, length, step * 0.37);
      pen.fillRect(0, -1, step + 1, 2);
      pen.translate(step, 0);
      pen.rotate(bend);
    }
  },
};

export const needles: Stamp = {
  radii: [36, 24, 16],
  spacing: 0.86,
  draw(pen, radius, random) {
    pen.lineWidth = 2;
    pen.translate(-radius * 0.8, 0);
    for (let angle = -0.85; angle < 0.9; angle += radius > 20 ? 0.19 : 0.28) {
      line(pen, toward(angle, 8), toward(angle, radius * between(random, 1.35, 1.8)));
    }
  },
};

export const ginkgo: Stamp = {
  radii: [42, 30, 20],
  spacing: 0.9,
  draw(pen, radius, random) {
    const edge = (angle: number): number =>
      radius * (1.2 + 0.035 * Math.cos(angle * 15) - 0.36 * Math.exp(-((angle / 0.07) ** 2)) - 0.12 * angle ** 2);
    pen.translate(-radius * 0.3, 0);
    curve(pen, [0, 0], [-radius * 0.45, 0], [-radius * 0.75, radius * between(random, -0.35, 0.35)]);
    pen.beginPath();
    pen.moveTo(-radius * 0.15, 0);
    pen.quadraticCurveTo(radius * 0.35, -radius * 0.1, ...toward(-1.1, edge(1.1)));
    for (let angle = -1.1; angle <= 1.1; angle += 0.025) pen.lineTo(...toward(angle, edge(angle)));
    pen.quadraticCurveTo(radius * 0.35, radius * 0.1, -radius * 0.15, 0);
    solidOrOutline(pen, random() < 0.55, () => {
      pen.lineWidth = 1.8;
      for (let angle = 0.17; angle < 1; angle += 8 / radius) {
        for (const side of SIDES) {
          const tip = toward(side * angle, edge(angle) * 0.92);
          curve(pen, toward(side * angle * 0.5, radius * 0.35), toward(side * angle * 0.7, radius * 0.6), tip);
        }
      }
    });
  },
};

/** One side of a sugar maple leaf, from the stalk to the tip. */
// prettier-ignore
const MAPLE_EDGE: Spot[] = [
  [0, 0], [-0.12, 0.3], [-0.1, 0.66], [0.1, 0.54], [0.3, 0.88], [0.42, 0.76], [0.78, 0.95], [0.68, 0.62], [0.84, 0.52],
  [0.58, 0.24], [1.04, 0.38], [1, 0.19], [1.36, 0],
];
// prettier-ignore
const MAPLE_VEINS: Spot[] = [[1.05, 0], [0.58, 0.68], [-0.02, 0.42]];

export const maple: Stamp = {
  radii: [42, 29, 18],
  spacing: 0.95,
  draw(pen, radius, random) {
    const onSide = (spots: Spot[], side: number): Spot[] => spots.map(([x, y]) => [x * radius, y * radius * side]);
    pen.translate(-radius * 0.38, 0);
    curve(pen, [0, 0], [-radius * 0.3, 0], [-radius * 0.55, radius * between(random, -0.25, 0.25)]);
    pen.beginPath();
    for (const spot of [...onSide(MAPLE_EDGE, 1), ...onSide(MAPLE_EDGE, -1).reverse()]) pen.lineTo(...spot);
    solidOrOutline(pen, radius < 20 || random() < 0.6, () => {
      pen.lineWidth = 2.1;
      if (radius > 20) for (const tip of SIDES.flatMap(side => onSide(MAPLE_VEINS, side))) line(pen, [0, 0], tip);
    });
  },
};

export const sprigs: Stamp = {
  radii: [46, 32, 21],
  spacing: 0.8,
  draw(pen, radius, random) {
    const bend = between(random, -0.16, 0.16);
    const hasBerries = random() < 0.45;
    pen.lineWidth = 2.2;
    pen.translate(-radius, 0);
    pen.rotate(-bend * 3);
    for (let node = 0; node < 7; node++) {
      line(pen, [0, 0], [radius * 0.23, 0]);
      pen.translate(radius * 0.23, 0);
      pen.rotate(bend);
      const angle = node === 6 ? 0 : node % 2 ? 0.85 : -0.85;
      if (!hasBerries) leaflet(pen, [0, 0], angle, radius * 0.6, radius * 0.17);
      else {
        line(pen, [0, 0], toward(angle, radius * 0.4));
        dot(pen, ...toward(angle, radius * 0.45), 1.5 + radius * 0.1);
      }
    }
  },
};
