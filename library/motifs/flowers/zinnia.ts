import {
  circle,
  defineMotif,
  grow,
  move,
  petal,
  place,
  polar,
  range,
  seededRandom,
  spline,
  star,
  stretch,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Zinnia',
  tags: ['red', 'orange', 'summer', 'garden', 'cutting garden', 'annual', 'bright', 'butterfly garden'],
  sizeIn: 14,
  draw(piece) {
    piece('stem', 'moss', stroke('48,46,3.6 47,76,3 50,104,3.2'));
    const blade = spline('0,0! 5,-8 18,-9 38,1! 19,8 6,7');
    const veins = unite(
      stroke('0,0,1.5 16,0,1.3 34,0.6,0'),
      ...[1, -1].map(side => stroke(`1,0,1.1 11,${side * 4.4},1.1 25,${side * 3.6},0`)),
    );
    for (const pose of [
      { x: 47.4, y: 87, turn: 18, flip: true },
      { x: 48, y: 87, turn: -14, scale: 0.94 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('leaf veins', 'moss', place(veins, pose));
    }

    const tilt = (shape: Region, level: number): Region =>
      place(move(stretch(shape, 1, 0.76), 0, -level * 2.6), { x: 48, y: 38, turn: 12 });
    const tiers = [
      [15, 40, 'red'],
      [13, 31, 'scarlet'],
      [11, 22, 'coral'],
    ] as const;
    tiers.forEach(([count, reach, fabric], level) => {
      const random = seededRandom(level + 5);
      const petals = unite(
        circle(0, 0, reach * 0.5),
        ...range(count).map(index =>
          petal(
            0,
            0,
            ((index + level / 2) * 360) / count + random() * 3,
            reach + random() * 3,
            (reach * 4.3) / count,
            random() - 0.5,
          ),
        ),
      );
      piece(
        `tier ${level + 1} shadow`,
        'wine',
        level ? tilt(grow(petals, 1.1), level - 0.4) : tilt(circle(0, 0, reach * 0.86), 0),
      );
      piece(`tier ${level + 1} petals`, fabric, tilt(petals, level));
    });
    piece('cone', 'wine', tilt(circle(0, 0, 10.6), 2.4));
    piece('cone tip', 'rust', tilt(star(0, 0, 8, 5.4, 3.4), 2.8));
    for (const index of range(7)) {
      const [x, y] = polar(0, 0, 9.6, index * 51.4);
      piece('star floret', 'yellow', tilt(turn(star(x, y, 5, 3.9, 1.9), index * 20, x, y), 2.5));
    }
  },
});
