import { circle, defineMotif, mirror, place, radial, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Hydrangea',
  tags: ['blue', 'mophead', 'summer', 'garden', 'cottage', 'cape cod', 'shrub', 'cluster', 'purple'],
  sizeIn: 14,
  draw(piece) {
    piece('stem', 'moss', stroke('50,56,3.4 51,82,3.2 48,100,3.6'));
    const blade = mirror(
      spline('-.1,0! 9,-4 14,-13! 12.6,-13.6! 14.4,-21! 12.4,-21! 12,-28! 10,-27.6! 7.6,-34! 5.6,-33.4! -.1,-42!'),
    );
    const veins = mirror(
      unite(stroke('0,5,1.8 0,-18,1.4 0,-37,0'), stroke('0,-9,1.2 10,-19,0.3'), stroke('0,-19,1.2 7,-28,0.3')),
    );
    for (const pose of [
      { x: 46, y: 68, turn: -110 },
      { x: 55, y: 68, turn: 118, scale: 0.96 },
    ]) {
      piece('leaf', 'forest', place(blade, pose));
      piece('leaf veins', 'moss', place(veins, pose));
    }
    piece('shaded florets', 'indigo', spline('50,7 74,15 84,38 74,58 50,64 26,58 16,38 26,15'));
    const sepal = spline('0,0! -4.8,-7 0,-12! 4.8,-7');
    const floret = unite(circle(0, 0, 2.4), radial(sepal, 4));
    const florets = [
      [62, 60, 20, 0.8, 'slate'],
      [38, 61, 50, 0.8, 'slate'],
      [40, 22, 40, 0.8, 'slate'],
      [80, 48, 0, 0.7, 'slate'],
      [19, 27, 10, 0.7, 'slate'],
      [26, 19, 20, 0.9, 'lilac'],
      [61, 11, 50, 0.9, 'lilac'],
      [82, 36, 10, 0.9, 'plum'],
      [72, 55, 40, 0.96, 'blue'],
      [28, 55, 65, 0.96, 'plum'],
      [17, 38, 35, 0.92, 'blue'],
      [42, 11, 5, 0.92, 'sky'],
      [75, 21, 70, 0.9, 'blue'],
      [50, 59, 15, 1, 'blue'],
      [54, 25, 25, 1.02, 'sky'],
      [33, 33, 60, 1.06, 'sky'],
      [66, 39, 75, 1.06, 'lilac'],
      [46, 44, 38, 1.06, 'mist'],
    ] as const;
    for (const [x, y, bearing, size, fabric] of florets) {
      piece('floret', fabric, place(floret, { x, y, turn: bearing, scale: size }));
      if (fabric !== 'slate')
        piece('floret eye', fabric === 'blue' || fabric === 'plum' ? 'white' : 'indigo', circle(x, y, 1.4));
    }
  },
});
