import {
  circle,
  defineMotif,
  ellipse,
  grow,
  place,
  polar,
  range,
  spline,
  stretch,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
  type PaletteFabricId,
} from '../../src/kit';

export default defineMotif({
  title: 'Lotus',
  tags: ['pink', 'sacred', 'pond', 'zen', 'yoga', 'asian', 'seed pod', 'water', 'summer'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('46,50,2.8 44,78,2.6 47,106,3'),
          stroke('48,106,2.4 58,92,2.2 68,80,2.2'),
          stroke('46,106,2.2 26,90,2 16,72,2'),
        ),
        0.7,
      ),
    );
    piece('leaf underside', 'sage', spline('46,78! 54,90 66,93 78,95 90,90 99,80! 72,70'));
    const pad = piece(
      'leaf',
      'forest',
      spline('45,77 50,69 59,67 68,62 79,64 88,65 94,72 100,78 93,85 83,86 74,90 64,85 53,85'),
    );
    piece(
      'leaf veins',
      'moss',
      unite(
        ellipse(72, 77, 3.4, 2.2),
        ...['49,76', '57,69', '70,64', '86,67', '96,78', '87,84', '74,88', '58,83'].map(tip =>
          stroke(`72,77,2.2 ${tip},0.5`),
        ),
      ),
      pad,
    );
    const pod = { x: 13, y: 64, turn: -22 };
    piece('seed pod', 'moss', place(spline('-9.6,0! -6,7 -1,12! 1,12! 6,7 9.6,0!'), pod));
    piece('seeds', 'brown', place(ellipse(0, 0, 8.6, 4.2), pod));
    piece(
      'pod face',
      'lime',
      place(
        subtract(
          ellipse(0, 0, 10, 5.2),
          circle(0, 0, 1.2),
          ...range(6).map(index => stretch(circle(...polar(0, 0, 6, index * 60), 1.5), 1, 0.58)),
        ),
        pod,
      ),
    );

    const bloomPetal = (
      name: string,
      outline: string,
      fabric: PaletteFabricId,
      glow: PaletteFabricId,
      bearing: number,
      reach: number,
    ): void => {
      const shape = piece(name, fabric, spline(outline));
      piece(
        `${name} glow`,
        glow,
        unite(
          circle(46, 54, reach * 0.56),
          tufts('45,54 47,54', 3, bearing - 12, bearing + 12, reach, reach / 4, 0, reach),
        ),
        grow(shape, -1.1),
      );
    };
    piece('far petals', 'wine', unite(spline('46,50! 27,28 28,6! 44,20'), spline('45,50! 50,18 66,6! 66,30')));
    bloomPetal('back petal', '46,50! 34,26 38,11 47,0! 56,12 58,28', 'coral', 'pink', -90, 45);
    bloomPetal('back left petal', '46,52! 22,42 13,28 11,14! 28,20 40,33', 'coral', 'pink', -132, 46);
    bloomPetal('back right petal', '46,52! 53,32 66,20 83,16! 80,30 70,43', 'coral', 'pink', -46, 46);
    piece('stamens', 'gold', unite(ellipse(46, 34, 12, 9), tufts('38,32 46,30 54,32', 9, -150, -30, 10, 3.4)));
    piece('young pod', 'lime', ellipse(46, 27, 6.6, 3.6));
    bloomPetal('low left petal', '46,53! 28,58 12,53 0,43! 16,39 32,43', 'coral', 'pink', -172, 41);
    bloomPetal('low right petal', '46,53! 60,42 77,39 93,42! 82,53 64,57', 'coral', 'pink', -9, 41);
    bloomPetal('left petal', '47,55! 30,50 22,38 22,24! 35,30 45,41', 'pink', 'white', -130, 28);
    bloomPetal('right petal', '45,55! 48,40 58,30 71,25! 70,39 62,50', 'pink', 'white', -50, 28);
    bloomPetal('front petal', '46,57 37,52 36,43 42,35 47,30! 51,35 57,43 56,52', 'coral', 'white', -90, 19);
  },
});
