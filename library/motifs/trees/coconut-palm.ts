import {
  along,
  defineMotif,
  ellipse,
  intersect,
  mix,
  place,
  polar,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Coconut Palm',
  tags: ['palm tree', 'tropical', 'beach', 'island', 'hawaii', 'florida', 'summer', 'green'],
  sizeIn: 18,
  draw(piece) {
    const spine = '26,100,9 29,88,6.2 37,66,4.8 47,45,4 54,28,3.6';
    const trunk = piece('trunk', 'tan', intersect(stroke(spine), rectangle(0, 0, 100, 98.6)));
    const scars = along(spine, 11)
      .slice(1, -1)
      .map(({ x, y, degrees }) => place(stroke('0,4,2.6 -0.6,0,1.6 0,-2.4,0'), { x, y, turn: degrees }));
    piece('trunk rings', 'bark', unite(rim(trunk, -1.5, 0), ...scars), trunk);
    for (const [rib, depth, fabric, ribFabric] of [
      ['54,28 43,33 35,43 33,55', 8, 'pine', 'moss'],
      ['54,28 65,34 71,45 71,58', 8, 'pine', 'moss'],
      ['54,28 51,14 43,5 33,3', 8, 'forest', 'moss'],
      ['54,28 58,13 66,4 77,2', 8, 'moss', 'lime'],
      ['54,28 70,25 84,32 92,46', 10, 'forest', 'moss'],
      ['54,28 38,25 24,31 16,44', 10, 'forest', 'moss'],
      ['54,28 42,16 28,13 15,20', 10, 'moss', 'lime'],
      ['54,28 67,16 82,14 95,22', 10, 'green', 'lime'],
    ] as const) {
      const stations = along(rib, 9);
      const side = stations.some(({ x }) => x > 60) ? 1 : -1;
      const leaflets = stations.slice(1, -1).flatMap(({ x, y, degrees, t }) => {
        const length = depth * (0.6 + 0.75 * Math.sin(Math.PI * t));
        return [
          polar(x, y, 3.6 - t * 2, degrees + side * 100),
          polar(x, y, length, degrees + side * mix(74, 26, t * t)),
        ].map(point => `${point.join()}!`);
      });
      piece('frond', fabric, spline(`${rib}! ${leaflets.reverse().join(' ')}`));
      piece(
        'frond rib',
        ribFabric,
        stroke(stations.map(({ x, y, t }) => [x, y, 1.2 * (1 - t) + 2 * Math.sin(Math.PI * t)])),
      );
    }
    piece('coconut', 'brown', ellipse(50.4, 31, 3, 3.5, 20));
    piece('coconut', 'brown', ellipse(57.4, 31.4, 3, 3.5, -20));
    piece('coconut', 'rust', ellipse(53.8, 33.6, 3, 3.5));
  },
});
