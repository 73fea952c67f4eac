import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  place,
  radial,
  scale,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dogwood',
  tags: ['white', 'blossom', 'spring', 'tree', 'branch', 'easter', 'virginia', 'north carolina', 'woodland'],
  sizeIn: 14,
  draw(piece) {
    const branch = piece(
      'branch',
      'bark',
      weld(unite(stroke('4,94,4 26,74,3.4 54,54,3 78,28,2.2 92,14,1.6'), stroke('46,60,2.2 62,66,2 72,68,1.6')), 0.8),
    );
    piece('branch light', 'tan', stroke('2,93,2.6 24,73,2'), branch);
    const blade = spline('0,0! 8,-7.4 20,-7 31,1! 20,7 8,7');
    const veins = unite(
      stroke('-1,0,1.4 14,0,1.2 28,0.6,0'),
      ...[1, -1].map(side => stroke(`3,0,1.1 11,${side * 4},1.1 22,${side * 3.6},0`)),
    );
    for (const [fabric, pose] of [
      ['forest', { x: 70, y: 68, turn: -4 }],
      ['moss', { x: 62, y: 66, turn: 58 }],
      ['forest', { x: 54, y: 26, turn: -152 }],
      ['moss', { x: 86, y: 20, turn: -42, scale: 0.7 }],
    ] as const) {
      piece('leaf', fabric, place(blade, pose));
      piece('leaf veins', fabric === 'moss' ? 'forest' : 'lime', place(veins, pose));
    }
    const bract = spline('0,1! -8,-7 -12.4,-17 -10,-25 -3,-29! 0,-25.6 3,-29.4! 10.6,-24 12,-16 7,-7');
    const ribs = unite(circle(0, 0, 5), leaf(0, 0, -100, 22, 3, -1.8), leaf(0, 0, -80, 20, 3, 1.8));
    const pair = (shape: Region): Region => unite(circle(0, 0, 3), shape, scale(turn(shape, 174), 0.94));
    for (const [name, pose, tilt] of [
      ['far bloom', { x: 71, y: 31, turn: 8, scale: 0.84 }, 0.86],
      ['near bloom', { x: 31, y: 56, turn: -14 }, 1],
    ] as const) {
      const lay = (shape: Region, bearing = 0): Region => place(stretch(turn(shape, bearing), 1, tilt), pose);
      for (const bearing of [90, 0]) {
        piece(`${name} petal shadows`, 'mist', lay(pair(ellipse(2.4, -15, 11.6, 11)), bearing));
        piece(`${name} petals`, 'white', lay(pair(bract), bearing));
        piece(
          `${name} notch`,
          'coral',
          lay(pair(spline('-7.4,-30! -3.4,-24.6 0,-19.6! 3.4,-24.6 7.4,-30!')), bearing),
          lay(pair(bract), bearing),
        );
      }
      piece(`${name} ribs`, 'silver', unite(lay(pair(ribs)), lay(pair(ribs), 90)));
      piece(`${name} center`, 'moss', lay(unite(circle(0, 0, 4), radial(circle(4, 0, 2), 8))));
      piece(`${name} florets`, 'yellow', lay(unite(circle(0, 0, 1.4), radial(circle(2.3, 0, 1.3), 5))));
    }
  },
});
