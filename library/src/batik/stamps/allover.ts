import { TILE_PX } from '../field';
import {
  around,
  dot,
  from,
  leaflet,
  line,
  oval,
  scraping,
  wrapping,
  type Pen,
  type Spot,
  type WaxPattern,
} from '../pen';
import { between, times, TURN } from '../random';

/** Draws in the middle of each square of a grid. */
function onGrid(pen: Pen, squares: number, draw: (side: number, isOdd: boolean) => void): void {
  const side = TILE_PX / squares;
  for (let row = 0; row < squares; row++) {
    for (let column = 0; column < squares; column++) {
      wrapping(pen, (column + 0.5) * side, (row + 0.5) * side, side, () => draw(side, (row + column) % 2 === 1));
    }
  }
}

/** The Javanese lattice of four palm fruits. */
export const kawung: WaxPattern = pen =>
  onGrid(pen, 6, side => {
    dot(pen, side / 2, 0, 3.6);
    dot(pen, 0, side / 2, 3.6);
    pen.rotate(TURN / 8);
    pen.lineWidth = 3;
    around(pen, 4, () => {
      oval(pen, side * 0.36, 0, side * 0.3, side * 0.16);
      dot(pen, side * 0.28, 0, 3);
      dot(pen, side * 0.44, 0, 4.4);
    });
  });

export const basket: WaxPattern = pen =>
  onGrid(pen, 12, (side, isOdd) => {
    pen.rotate(isOdd ? TURN / 4 : 0);
    pen.lineWidth = 3.2;
    for (const across of [-0.36, -0.12, 0.12, 0.36])
      line(pen, [-side * 0.4, side * across], [side * 0.4, side * across]);
  });

export const scallops: WaxPattern = pen => {
  const radius = TILE_PX / 12;
  // Each row covers the foot of the one above, so the rows run past both edges instead of wrapping.
  for (let row = -2; row <= 26; row++) {
    for (let x = (Math.abs(row) % 2) * radius; x <= TILE_PX + radius; x += radius * 2) {
      from(pen, x, (row * radius) / 2, 0, () => {
        scraping(pen, () => dot(pen, 0, 0, radius));
        for (const share of [1, 0.6, 0.38]) oval(pen, 0, 0, radius * share);
        around(pen, 26, () => dot(pen, radius * 0.8, 0, 2.2));
      });
    }
  }
};

export const bamboo: WaxPattern = (pen, random) => {
  const [canes, joints] = [8, 6];
  const joint = TILE_PX / joints;
  for (let cane = 0; cane < canes; cane++) {
    const x = ((cane + random() * 0.4) / canes) * TILE_PX;
    const [top, width] = [((cane % 2) * 0.35 + random() * 0.2) * joint, cane % 2 ? 6 : 11];
    for (let node = 0; node < joints; node++) {
      const side = node % 2 ? 1 : -1;
      const droops = [0, 0.55, 1.1].map(droop => droop + between(random, -0.3, 0));
      wrapping(pen, x, top + node * joint, joint, () => {
        pen.fillRect(-width / 2, 5, width, joint - 10);
        line(pen, [-width / 2 - 2, 0], [width / 2 + 2, 0]);
        pen.scale(side, 1);
        for (const droop of droops) leaflet(pen, [width / 2 + 4, droop * 5], droop, 32 + droop * 14, 5);
      });
    }
  }
};

export const grasses: WaxPattern = (pen, random) => {
  const [columns, rows] = [7, 8];
  for (let tuft = 0; tuft < columns * rows; tuft++) {
    const row = Math.floor(tuft / columns);
    const x = (((tuft % columns) + (row % 2) * 0.5 + random() * 0.4) / columns) * TILE_PX;
    const y = ((row + random() * 0.6) / rows) * TILE_PX;
    const blades = [-2, -1, 0, 1, 2].map(place => ({
      root: place * 4,
      lean: place * 14 + between(random, -5, 9),
      height: between(random, 72, 100) - Math.abs(place) * 14,
    }));
    wrapping(pen, x, y, 100, () => {
      for (const { root, lean, height } of blades) {
        pen.beginPath();
        pen.moveTo(root, 0);
        pen.quadraticCurveTo(root * 1.4 - 4, -height * 0.7, lean, -height);
        pen.quadraticCurveTo(root * 1.4 + 4, -height * 0.7, root, 0);
        pen.fill();
      }
    });
  }
};

export const ripples: WaxPattern = (pen, random) => {
  const count = 130;
  for (let ripple = 0; ripple < count; ripple++) {
    const [reach, phase, width] = [between(random, 20, 70), random() * TURN, between(random, 0.9, 2)];
    wrapping(pen, random() * TILE_PX, (ripple / count) * TILE_PX, reach + 5, () => {
      for (let x = -reach; x < reach; x += 1.5) {
        dot(pen, x, Math.sin(x / 15 + phase) * 2.2, width * Math.sqrt(1 - (x / reach) ** 2) + 0.1);
      }
    });
  }
};

export const currents: WaxPattern = (pen, random) => {
  const count = 52;
  const [swell, chop] = [random() * TURN, random() * TURN];
  for (let strand = 0; strand < count; strand++) {
    const down = strand / count;
    const spots = times(131, (step): Spot => {
      const across = (step - 1) / 128;
      const long = Math.sin((across * 2 + down) * TURN + swell) * 11;
      return [across * TILE_PX, long + Math.sin((across * 5 - down * 4) * TURN + chop) * 5.5];
    });
    pen.lineWidth = between(random, 1.3, 2.6);
    for (const copy of [-1, 0, 1]) from(pen, 0, (down + copy) * TILE_PX, 0, () => line(pen, ...spots));
  }
};

export const stars: WaxPattern = (pen, random) => {
  pen.lineWidth = 1.4;
  for (let star = 0; star < 420; star++) {
    const radius = 1.25 + random() ** 4 * 1.1;
    wrapping(pen, random() * TILE_PX, random() * TILE_PX, 8, () => {
      dot(pen, 0, 0, radius);
      if (radius > 2.1) around(pen, 4, () => line(pen, [0, 0], [5, 0]));
    });
  }
};
