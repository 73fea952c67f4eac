import {
  circle,
  defineMotif,
  leaf,
  place,
  polar,
  range,
  rectangle,
  seededRandom,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sunflower',
  tags: ['yellow', 'summer', 'fall', 'autumn', 'harvest', 'garden', 'farm', 'kansas', 'helianthus'],
  sizeIn: 16,
  draw(piece) {
    const stem = piece(
      'stem',
      'moss',
      weld(
        unite(
          stroke('46,40,4 43,62,3.6 46,84,3.8 46,108,4.4'),
          stroke('45,84,2 39,74,1.8 33,72,1.6'),
          stroke('46,92,2 52,80,1.8 60,77,1.6'),
        ),
        0.8,
      ),
    );
    piece('stem shadow', 'forest', stroke('43,56,8 42,66,4 44.2,86,2.6 44,109,2.6'), stem);
    const blade = spline(
      '0,0! -3,-7 3,-13 10,-13.6! 11,-12! 18,-11! 18.4,-9.4! 25,-7! 25,-5.6! 36,2! 25,6.6! 24.6,8.4! 18,10! 17,12! 10,12.4! 8,14! 1,12 -3,6',
    );
    const veins = unite(
      stroke('-2,0,1.7 14,0,1.4 31,1.6,0'),
      ...[3, 12].flatMap(x =>
        [1, -1].map(side => stroke(`${x},0,1.2 ${x + 4},${side * 5},1.1 ${x + 10},${side * (11 - x / 3)},0`)),
      ),
    );
    for (const pose of [
      { x: 34, y: 72, flip: true, turn: -28, scale: 0.92 },
      { x: 58, y: 77.4, turn: 22 },
    ]) {
      const shape = piece('leaf', 'forest', place(blade, pose));
      piece('leaf light', 'green', place(rectangle(-5, -15, 45, 15), pose), shape);
      piece('leaf veins', 'lime', place(veins, pose));
    }

    const head = (shape: Region): Region => place(stretch(shape, 1, 0.88), { x: 49, y: 33, turn: 20 });
    const rays = (count: number, start: number, length: number, seed: number): Region => {
      const random = seededRandom(seed);
      return head(
        unite(
          circle(0, 0, 17),
          ...range(count).map(index => {
            const bearing = start + (index * 360) / count + random() * 8;
            return leaf(
              ...polar(0, 0, 14.6, bearing),
              bearing + random() * 16 - 8,
              length + random() * 4,
              9,
              random() * 4 - 2,
            );
          }),
        ),
      );
    };
    piece('back petals', 'orange', rays(9, 0, 22, 2));
    piece('middle petals', 'gold', rays(9, 13, 22, 5));
    piece('front petals', 'yellow', rays(9, 27, 21, 9));
    piece('floret ring', 'rust', head(star(0, 0, 21, 21.6, 18.4)));
    piece('seeds', 'tan', head(circle(0, 0, 17)));
    // Each seed is a hole, a golden angle on from the last.
    const seeds = range(34).map(index =>
      circle(...polar(0, 0, 2.4 * Math.sqrt(index + 7), index * 137.5), 0.8 + index * 0.012),
    );
    piece('seed head', 'brown', head(subtract(circle(0, 0, 18), ...seeds)));
  },
});
