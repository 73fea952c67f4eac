import {
  defineMotif,
  grow,
  intersect,
  mirror,
  place,
  polar,
  polygon,
  range,
  rectangle,
  ring,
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
  title: 'Wedding Rings',
  tags: [
    'wedding',
    'rings',
    'marriage',
    'engagement',
    'anniversary',
    'diamond',
    'bride',
    'love',
    'double wedding ring',
  ],
  sizeIn: 12,
  draw(piece) {
    const wide = (shape: Region): Region => place(stretch(shape, 0.92, 1), { x: 33, y: 63, turn: -16 });
    const slim = (shape: Region): Region => place(stretch(shape, 0.94, 1), { x: 64, y: 55, turn: 16 });
    const deep = (r: number, width: number, depth: number): Region =>
      weld(unite(...range(5).map(step => ring((step * depth) / 4, 0, r, width))), 3);
    const crossing = intersect(grow(wide(deep(25, 4.6, 5)), -0.1), rectangle(36, 64, 34, 26));
    piece('wide band shade', 'rust', wide(deep(25, 4.6, 5)));
    piece('wide band', 'gold', wide(ring(0, 0, 25, 4.6)));
    piece('slim band shade', 'rust', subtract(slim(deep(22, 4, 2.8)), crossing));
    const stone = piece('diamond', 'blue', slim(polygon('-8,-46 8,-46 15,-38 0,-22 -15,-38')));
    piece('pale facet', 'sky', slim(polygon('-8,-46 8,-46 15,-38 5.4,-38 0,-23 -5.4,-38 -15,-38')), stone);
    piece('bright facet', 'white', slim(polygon('-14,-37 -8,-45 -5,-39.4 0,-45.6 5,-39.4 8,-45 14,-37')), stone);
    const prongs = mirror(spline('-.1,-27! 4,-28.6 8,-33! 10,-31.6! 5,-25 6,-22! -.1,-22!'));
    piece('slim band', 'gold', subtract(slim(weld(unite(ring(0, 0, 22, 4), prongs), 1)), crossing));
    piece(
      'band shine',
      'white',
      wide(
        stroke([
          [...polar(0, 0, 25, 165), 0],
          [...polar(0, 0, 25, 210), 2.6],
          [...polar(0, 0, 25, 255), 0],
        ]),
      ),
    );
    piece(
      'band shine',
      'white',
      slim(
        stroke([
          [...polar(0, 0, 22, -35), 0],
          [...polar(0, 0, 22, 5), 2.2],
          [...polar(0, 0, 22, 45), 0],
        ]),
      ),
    );
    piece('sparkle', 'gold', star(51, 19, 4, 8, 2.2));
  },
});
