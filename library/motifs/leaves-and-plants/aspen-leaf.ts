import { along, defineMotif, mirror, polar, spline, stroke, turn, unite, weld, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Aspen Leaf',
  tags: ['poplar', 'birch leaf', 'fall', 'autumn', 'yellow', 'gold', 'foliage'],
  sizeIn: 7,
  draw(piece) {
    const margin = along('0,-66 8,-56 24,-44 31,-26 25,-8 12,-1 0,-2', 14);
    const teeth = margin
      .slice(1, -2)
      .flatMap(({ x, y, degrees }) => [
        `${polar(x, y, 0.7, degrees + 90).join()}!`,
        polar(x, y, 2.4, degrees - 25).join(),
      ]);
    const half = spline(`-0.1,-68! ${teeth.join(' ')} 10,-0.6 -0.1,-2!`);
    const posed = (shape: Region): Region => turn(shape, -22);
    piece('leaf', 'yellow', posed(mirror(half)));
    piece('shaded half', 'gold', posed(half));
    const sideVeins = mirror(
      unite(...['0,-5,2.2 12,-10,2 24,-22,0', '0,-19,2.2 11,-27,2 20,-39,0', '0,-34,2 6,-41,1.8 11,-49,0'].map(stroke)),
    );
    piece(
      'stem and veins',
      'rust',
      posed(weld(unite(stroke('-9,30,3.6 -2,15,2.8 0,-4,2.8 0,-36,2.2 0,-61,0'), sideVeins), 0.5)),
    );
  },
});
