import { defineMotif, grow, mirror, move, place, scale, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Rose',
  tags: ['red', 'garden', 'love', 'valentine', 'romance', 'hybrid tea', 'june', 'summer', 'thorn'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stem',
      'forest',
      weld(
        unite(
          stroke('49,60,3 51,82,2.6 47,112,3'),
          spline('51,78! 53,74! 51,72! 57,73!'),
          spline('48,101! 42,103.6! 47.6,106!'),
          stroke('50,94,1.6 40,87,1.4 28,84,1.3'),
          stroke('49,100,1.6 59,91,1.4 70,86,1.3'),
        ),
        0.5,
      ),
    );
    const leaflet = mirror(spline('-.1,0! 5,-2.4 7.6,-8! 6.6,-8.4! 7.4,-13! 6,-13! 5.4,-17.6! 4,-17.4! -.1,-24!'));
    for (const pose of [
      { x: 31, y: 84.4, turn: -80 },
      { x: 40, y: 87, turn: -142, scale: 0.76 },
      { x: 68, y: 86.6, turn: 62 },
      { x: 60, y: 90, turn: 128, scale: 0.76 },
    ]) {
      const shape = piece('leaf', 'forest', place(leaflet, pose));
      piece('leaf light', 'moss', place(spline('0,1! 0.8,-10 0,-25! -10,-25! -10,1!'), pose), shape);
    }

    for (const [name, outline, dx, dy] of [
      ['back left petal', '48,40! 21,36 15,23! 23,13 35,5! 46,6 54,11', 2, 4],
      ['back right petal', '48,40! 49,11 55,5.6 65,5! 74,12 83,22! 79,38', -2, 4],
      ['left petal', '46,54! 25,58 13,49 5,37! 14,29 28,25', 7, 1],
      ['right petal', '52,54! 70,26 83,28 93,39! 85,50 73,58', -7, 1],
      ['lower left petal', '52,50! 51,66 40,71 25,70! 19,60 17,48! 30,44', 5, -7],
      ['lower right petal', '44,50! 68,43 81,49! 77,62 65,73! 52,71 41,64!', -4, -8],
    ] as const) {
      const shape = piece(name, 'coral', spline(outline));
      piece(`${name} face`, 'red', move(scale(shape, 0.96, 49, 42), dx * 0.26, dy * 0.3), grow(shape, -0.5));
      piece(`${name} shadow`, 'wine', move(scale(shape, 0.88, 49, 42), dx * 0.6, dy * 0.8), shape);
    }
    piece('cup', 'scarlet', spline('26,23 33,14 48,11 65,14 73,23 70,42 60,54 48,57 34,51 27,38'));
    piece('cup hollow', 'wine', spline('29,25 36,17 48,15 63,17 70,25 60,42 38,42'));
    piece('inner back petal', 'red', stroke('34,25,0 38,19.6,2.4 50,17.6,2.8 62,20,2 65,25,0'));
    piece(
      'furled heart',
      'coral',
      stroke('51,24.4,0 47,24,1.6 46,22,1.6 51,21,1.8 56,23,2 52,28,2.6 43,27,2.4 39,22,0'),
    );
    piece('inner front petal', 'scarlet', spline('66,23! 57,29 42,31! 50,40 61,33'));
    piece('left wrap', 'scarlet', spline('26,23! 38,32 52,36 62,46 50,57 35,52 28,39'));
    piece('left wrap lip', 'coral', spline('25,22! 38,30.6 54,36! 43,37.6 34,35! 29,29.4'));
    piece('wrap shadow', 'wine', spline('50,37! 38,44 35,52! 44,56!'));
    piece('right wrap', 'red', spline('73,24! 62,34 47,39 37,52! 48,58 62,54 70,42'));
    piece('right wrap lip', 'coral', spline('74,22! 62,32 49,37 41,45! 52,41 64,39! 70,32'));
  },
});
