import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  range,
  scale,
  seededRandom,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  tufts,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dahlia',
  tags: ['orange', 'coral', 'garden', 'late summer', 'fall', 'autumn', 'dinner plate', 'layered'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('44,60,3 46,86,2.8 43,108,3'),
          stroke('45,98,2 70,86,1.8 84,72,1.8'),
          stroke('45,96,1.8 36,92,1.6'),
        ),
        0.8,
      ),
    );
    const blade = mirror(spline('-.1,0! 6,-3 9,-10! 7.6,-10.6! 8.4,-16! 6.6,-16! 6,-22! 4.4,-21.6! -.1,-30!'));
    for (const pose of [
      { x: 38, y: 93, turn: -80 },
      { x: 56, y: 93, turn: 108, scale: 0.9 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('leaf vein', 'moss', place(stroke('0,1,1.6 0,-12,1.6 0,-26,0'), pose));
    }
    piece('bud', 'scarlet', ellipse(87, 68, 6.6, 5.6, 35));
    piece('bud sepals', 'forest', unite(circle(84, 72, 2.6), tufts('83,71.6 85,73', 4, -130, 20, 8, 3.6)));

    // Each tier sits a little higher than the last, which domes the bloom and tips it to the light.
    const tiers = [
      [12, 41, 'scarlet', 'wine'],
      [12, 33, 'coral', 'wine'],
      [9, 25, 'pink', 'red'],
      [7, 16.6, 'dawn', 'scarlet'],
    ] as const;
    tiers.forEach(([count, reach, fabric, hollow], level) => {
      const random = seededRandom(level + 3);
      const pose = { x: 44 - level * 0.9, y: 40 - level * 1.7, turn: -14 };
      const quill = spline('0,0! 18,-4.6 30,-6.6 36,-4.4 41,0! 36,4.4 30,6.6 18,4.6');
      const poses = range(count).map(index => ({
        turn: ((index + level / 2) * 360) / count + random() * 7,
        scale: (reach / 41) * (0.93 + random() * 0.14),
      }));
      const whorl = (shape: Region): Region =>
        unite(...poses.map(each => place(stretch(shape, 1, 1 + level * 0.2), each)));
      const petals = unite(circle(0, 0, reach * 0.6), whorl(quill));
      const tilt = (shape: Region): Region => place(stretch(shape, 1, 0.92), pose);
      if (level > 0) piece(`tier ${level + 1} hollows`, hollow, tilt(scale(petals, 1 + 1.6 / reach)));
      piece(
        `tier ${level + 1} petals`,
        fabric,
        tilt(level > 0 ? subtract(petals, whorl(spline('24,0! 31,-2.2 36.4,0! 31,2.2'))) : petals),
      );
    });
    piece('heart', 'scarlet', turn(star(40.8, 33.8, 8, 7, 4.6), 10, 40.8, 33.8));
    piece('heart bud', 'wine', circle(40.6, 33.4, 2.8));
  },
});
