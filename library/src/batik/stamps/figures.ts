import {
  around,
  curve,
  dot,
  from,
  leaflet,
  leafPath,
  line,
  oval,
  scraping,
  SIDES,
  solidOrOutline,
  toward,
} from '../pen';
import { between } from '../random';
import type { Stamp } from './scatter';

export const feathers: Stamp = {
  radii: [50, 36, 24],
  spacing: 0.76,
  draw(pen, radius, random) {
    const sway = between(random, -0.35, 0.35) * radius;
    const shaft = (along: number): number => 2 * sway * along * (1 - along);
    curve(pen, [-radius, 0], [0, sway], [radius, 0]);
    pen.lineWidth = 2;
    for (let along = 0.16; along < 0.93; along += 3.4 / radius) {
      const [x, y] = [radius * (along * 2 - 1), shaft(along)];
      const barb = radius * 0.33 * Math.sin(along * 0.96 * Math.PI) ** 0.7;
      for (const side of SIDES)
        curve(pen, [x, y], [x + barb * 0.3, y + side * barb * 0.7], [x + barb, y + side * barb]);
    }
  },
};

export const dragonflies: Stamp = {
  radii: [42, 29, 19],
  spacing: 0.88,
  draw(pen, radius, random) {
    const isSolid = radius < 20 || random() < 0.5;
    pen.translate(radius * 0.3, 0);
    dot(pen, radius * 0.3, 0, radius * 0.11);
    leaflet(pen, [radius * 0.18, 0], Math.PI, radius * 0.5, radius * 0.12);
    for (let along = 0.35; along < 1.3; along += 0.13) dot(pen, -radius * along, 0, 1 + radius * 0.045);
    pen.lineWidth = 2.1;
    for (const side of SIDES) {
      for (const sweep of [1.28, 1.85]) {
        from(pen, ...toward(side * sweep, radius * 1.02), side * sweep + Math.PI, () => {
          leafPath(pen, radius * 0.92, radius * 0.21);
          solidOrOutline(pen, isSolid, () => radius > 20 && line(pen, [radius * 0.18, 0], [radius * 0.7, 0]));
        });
      }
    }
  },
};

export const butterflies: Stamp = {
  radii: [40, 28, 17],
  spacing: 0.96,
  draw(pen, radius, random) {
    const isSolid = radius < 20 || random() < 0.6;
    pen.scale(radius / 40, radius / 40);
    pen.lineWidth = 90 / radius;
    leaflet(pen, [0, -10], Math.PI / 2, 32, 3.4);
    for (const side of SIDES) {
      from(pen, 0, 0, 0, () => {
        pen.scale(side, 1);
        curve(pen, [0, -9], [2, -22], [8, -28]);
        pen.beginPath();
        pen.moveTo(5, 0);
        pen.bezierCurveTo(10, -20, 30, -32, 37, -25);
        pen.bezierCurveTo(37, -8, 32, 4, 5, 0);
        pen.moveTo(5, 5);
        pen.bezierCurveTo(38, 2, 32, 26, 19, 30);
        pen.bezierCurveTo(10, 30, 6, 18, 5, 5);
        solidOrOutline(pen, isSolid, () => {
          dot(pen, 28, -17, 3.6);
          dot(pen, 20, 19, 3.6);
          if (radius > 20) line(pen, [21, -12], [8, -2], [27, -7]);
        });
      });
    }
  },
};

export const paisley: Stamp = {
  radii: [48, 33, 20],
  spacing: 0.86,
  draw(pen, radius) {
    const teardrop = (size: number): void => {
      pen.beginPath();
      pen.arc(0, 0, size * 0.5, Math.PI / 2, -Math.PI / 2);
      pen.bezierCurveTo(size * 0.5, -size * 0.5, size * 0.85, -size * 0.05, size * 1.1, -size * 0.62);
      pen.bezierCurveTo(size * 1.35, size * 0.1, size * 0.6, size * 0.5, 0, size * 0.5);
    };
    pen.translate(-radius * 0.35, 0);
    teardrop(radius * 1.1);
    pen.stroke();
    if (radius < 25) return dot(pen, 1, 0, 5);
    teardrop(radius * 0.84);
    pen.lineWidth = 4.2;
    pen.setLineDash([0.1, 7.5]);
    pen.stroke();
    pen.setLineDash([]);
    teardrop(radius * 0.56);
    pen.fill();
    scraping(pen, () => around(pen, 6, () => leaflet(pen, [2, 0], 0, radius * 0.19, radius * 0.06)));
  },
};

export const shells: Stamp = {
  radii: [36, 25, 15],
  spacing: 0.98,
  draw(pen, radius, random) {
    if (radius < 20) return around(pen, 5, () => leaflet(pen, [-2, 0], 0, radius + 2, 4.2));
    const isSolid = random() < 0.5;
    pen.translate(-radius * 0.75, 0);
    oval(pen, 0, 0, radius * 0.07, radius * 0.3);
    for (let rib = -3; rib <= 3; rib++) {
      const length = radius * (1.55 - 0.035 * rib ** 2);
      pen.beginPath();
      pen.moveTo(0, 0);
      pen.lineTo(...toward((rib - 0.5) * 0.25, length));
      pen.quadraticCurveTo(...toward(rib * 0.25, length * 1.18), ...toward((rib + 0.5) * 0.25, length));
      pen.closePath();
      pen.lineWidth = 2.2;
      solidOrOutline(pen, isSolid, () => pen.stroke());
    }
  },
};

export const snowflakes: Stamp = {
  radii: [42, 27, 15],
  spacing: 1.04,
  draw(pen, radius, random) {
    const twigs = (radius > 40 ? [0.35, 0.56, 0.76] : radius > 20 ? [0.42, 0.7] : [0.6]).map(along => ({
      x: along * radius,
      length: radius * between(random, 0.16, 0.3),
    }));
    around(pen, 6, () => {
      line(pen, [radius > 20 ? 5 : 0, 0], [radius * 0.95, 0]);
      for (const { x, length } of twigs) {
        line(pen, [x + length * 0.6, -length * 0.8], [x, 0], [x + length * 0.6, length * 0.8]);
      }
    });
  },
};
