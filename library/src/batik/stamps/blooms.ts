import { around, dot, leaflet, leafPath, line, oval, scraping, SIDES, solidOrOutline } from '../pen';
import { between } from '../random';
import type { Stamp } from './scatter';

export const daisies: Stamp = {
  radii: [44, 27, 16],
  draw(pen, radius, random) {
    const petals = radius > 40 ? 14 : radius > 20 ? 9 : 5;
    const isOutlined = random() < 0.5 && radius > 20;
    dot(pen, 0, 0, radius * 0.13);
    around(pen, petals, () => {
      pen.rotate(random() * 0.1);
      pen.translate(radius * 0.26, 0);
      leafPath(pen, radius * between(random, 0.7, 0.82), (radius * 1.9) / petals);
      if (isOutlined) pen.stroke();
      else pen.fill();
    });
  },
};

export const blossoms: Stamp = {
  radii: [34, 23, 14],
  spacing: 1.02,
  draw(pen, radius, random) {
    const isSolid = radius < 20 || random() < 0.5;
    around(pen, 5, () => {
      pen.beginPath();
      pen.moveTo(radius * 0.18, 0);
      pen.bezierCurveTo(radius * 0.6, -radius * 0.62, radius * 1.15, -radius * 0.34, radius * 0.9, 0);
      pen.bezierCurveTo(radius * 1.15, radius * 0.34, radius * 0.6, radius * 0.62, radius * 0.18, 0);
      solidOrOutline(pen, isSolid, () => {
        if (radius < 20) return;
        pen.lineWidth = 2;
        line(pen, [radius * 0.2, 0], [radius * 0.55, 0]);
        dot(pen, radius * 0.58, 0, radius * 0.08);
      });
    });
  },
};

export const mums: Stamp = {
  radii: [62, 42, 26, 15],
  spacing: 0.98,
  draw(pen, radius) {
    const ringDepth = radius > 50 ? 17 : 12;
    for (let inner = radius - ringDepth * 1.25; inner > -2; inner -= ringDepth) {
      pen.rotate(0.4);
      around(pen, Math.round(((inner + ringDepth * 0.8) * 8) / ringDepth), () => {
        leaflet(pen, [inner + 2, 0], 0, ringDepth * 1.25, ringDepth * 0.46);
        pen.lineWidth = 2.2;
        scraping(pen, () => pen.stroke());
      });
    }
    dot(pen, 0, 0, 3);
  },
};

export const dandelions: Stamp = {
  radii: [50, 34, 21, 12],
  spacing: 0.98,
  draw(pen, radius, random) {
    pen.lineWidth = 1.8;
    dot(pen, 0, 0, 1.5 + radius * 0.05);
    around(pen, 2 * Math.round(2 + radius / 5), index => {
      const length = radius * (index % 2 && radius > 30 ? 0.62 : 0.86) * between(random, 0.94, 1.04);
      line(pen, [4 + radius * 0.12, 0], [length, 0]);
      if (index % 2 || radius < 30) dot(pen, length, 0, radius < 20 ? 1.5 : 2.7);
      else for (const side of SIDES) line(pen, [length - 3, 0], [length + 4, side * 5]);
    });
  },
};

export const sunflowers: Stamp = {
  radii: [58, 40, 24],
  spacing: 0.98,
  draw(pen, radius) {
    const petals = Math.round(8 + radius / 5);
    oval(pen, 0, 0, radius * 0.42);
    around(pen, petals, () => leaflet(pen, [radius * 0.5, 0], 0.12, radius * 0.54, (radius * 2.1) / petals));
    for (let seed = 0; 4 * Math.sqrt(seed) < radius * 0.42 - 4.5; seed++) {
      // The golden angle, by which a sunflower sets its seeds.
      pen.rotate(2.39996);
      dot(pen, 4 * Math.sqrt(seed), 0, 2);
    }
  },
};
