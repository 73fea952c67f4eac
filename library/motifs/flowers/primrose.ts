import {
  circle,
  defineMotif,
  mirror,
  petal,
  place,
  polygon,
  radial,
  scallops,
  spline,
  star,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

// Flowers of five heart-shaped petals sit low in a rosette of crinkled leaves.
export default defineMotif({
  title: 'Primrose',
  tags: ['primula', 'yellow', 'flower', 'spring', 'cottage garden', 'woodland', 'polyanthus'],
  sizeIn: 12,
  pack: '2027-04',
  draw(piece) {
    const blade = unite(petal(0, 0, 0, 44, 18), scallops('22,-3 34,-5 42,0 34,5 22,3', 7, 5.4));
    const vein = polygon('0,-1.6 43,0 0,1.6');
    const sideVeins = unite(...[20, 29].map(x => polygon(`${x},0 ${x + 9},-7.4 ${x + 3},0 ${x + 9},7.4`)));
    for (const [degrees, fabric, size, veins] of [
      [-152, 'forest', 1.1, vein],
      [-28, 'forest', 1.1, vein],
      [98, 'forest', 0.66, vein],
      [166, 'moss', 1, unite(vein, sideVeins)],
      [18, 'moss', 1, unite(vein, sideVeins)],
    ] as const) {
      const pose = { x: 50, y: 68, turn: degrees, scale: size };
      piece('leaf', fabric, place(blade, pose));
      piece('leaf vein', 'lime', place(veins, pose));
    }
    piece('bud', 'yellow', petal(53, 16, -78, 14, 8));
    piece(
      'stalks',
      'moss',
      unite(
        stroke('50,66,2.6 42,42 30,28'),
        stroke('50,66,2.6 58,42 72,32'),
        stroke('50,66,2.6 50,36,2 53,18,2'),
        petal(51.4, 25, -80, 13, 6),
      ),
    );
    const heart = mirror(spline('-.1,1! 1,-3! 7,-12.4 4.4,-16.6 -.1,-15!'));
    for (const pose of [
      { x: 73, y: 32, turn: -16, scale: 1.08 },
      { x: 28, y: 29, turn: 26, scale: 1.1 },
      { x: 48, y: 58, turn: -4, scale: 1.2 },
    ]) {
      piece('petal shade', 'rust', place(circle(0, 0, 13.4), pose));
      piece('petals', 'yellow', place(unite(circle(0, 0, 5), radial(stretch(heart, 0.94, 1), 5)), pose));
      piece('flower eye', 'orange', place(star(0, 0, 5, 8.6, 4), pose));
      piece('flower center', 'forest', place(circle(0, 0, 1.7), pose));
    }
  },
});
