import {
  defineMotif,
  intersect,
  mirror,
  move,
  polygon,
  range,
  rectangle,
  rough,
  seededRandom,
  spline,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Snowy Mountains',
  tags: ['mountain range', 'peaks', 'alpine', 'rockies', 'snow', 'landscape', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    piece(
      'far range',
      'lilac',
      rough('0,46 0,27 8,21 15,25 30,20 52,22 63,12 71,19 88,17 94,22 100,20 100,46', 0.25, 2),
    );
    const peaks = piece(
      'mountains',
      'slate',
      rough(
        '0,48 0,35 9,28 19,15 24,19 28,21 35,10 41,2 46,8 50,10 57,21 63,25 71,17 77,11 83,19 91,26 100,32 100,48',
        0.25,
        4,
      ),
    );
    piece(
      'snowcap',
      'white',
      rough(
        '5,0 95,0 88,25 83,22 82,28 77,23 73,28 72,23 66,26 56,24 52,22 51,28 45,22 41,29 38,21 32,27 32,21 26,26 21,23 17,28 16,23 10,27',
        0.3,
        5,
      ),
      peaks,
    );
    const shade = intersect(
      peaks,
      unite(
        rough('41,1 40,10 44,16 42,23 49,32 47,38 56,48 72,48 63,34 63,24 55,5', 0.35, 6),
        rough('19,14 19,22 23,28 21,34 29,46 37,46 30,32 28,20 24,12', 0.35, 7),
        rough('77,10 76,18 80,24 78,31 86,46 101,48 101,28 88,12', 0.35, 8),
      ),
    );
    piece('shaded slope', 'plum', shade);
    piece(
      'shaded snow',
      'mist',
      rough('5,0 95,0 88,25 83,22 82,28 77,23 66,26 58,27 53,21 52,28 46,21 43,24 30,22 27,27 23,23 19,25', 0.3, 5),
      shade,
    );
    piece('meadow', 'sage', spline('0,52! 0,39! 12,37.6 30,42 52,44 76,39.6 100,41! 100,52!'));
    const random = seededRandom(4);
    const trees = range(39).map(index => {
      const height = 3 + random() * 3 + Math.abs(index - 20) * 0.22;
      const half = polygon(`0,0 0,${-1 - height} 1.3,${-height * 0.48} 0.8,${-height * 0.5} 2,0`);
      return move(mirror(half), 2 + index * 2.52, 50);
    });
    piece('tree line', 'pine', unite(rectangle(0, 47.6, 100, 6.4), ...trees));
  },
});
