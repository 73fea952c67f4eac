import {
  band,
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  polar,
  polygon,
  radial,
  range,
  rectangle,
  rim,
  soften,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Farm Tractor',
  tags: ['tractor', 'farm', 'vintage', 'country', 'harvest', 'farmer', 'green', 'vehicle', 'grandson'],
  sizeIn: 16,
  draw(piece) {
    const lugged = (x: number, y: number, r: number): Region =>
      move(stretch(unite(circle(0, 0, r - 1.3), radial(rectangle(-2.4, -r, 4.8, 4), 16)), 0.76, 1), x, y);
    piece(
      'far tires and axle',
      'black',
      unite(
        ellipse(54, 51, 15, 19.6),
        ellipse(91, 67, 8, 10.4),
        stroke('70,68,3.4 80,63! 91,65'),
        stroke('80,56,5 80,64'),
      ),
    );
    piece('exhaust stack', 'char', unite(stroke('70,32,2 70,9 69,5.6 66,4'), rectangle(67.8, 14, 4.4, 12, 1.6)));
    piece('steering wheel', 'black', unite(band(ellipse(42, 21, 7, 3.2, -42), 1.4), stroke('41,19.6,1.6 50,33')));
    piece('seat', 'scarlet', limb('21,15,3.4 23,22,4.4 28,25,4.4 35,25,3'));
    piece('engine', 'char', soften(polygon('36,38 82,40 82,60 58,60 52,57 36,58'), 2));
    piece(
      'manifold',
      'silver',
      unite(limb('57,47,1.8 73,48'), ...[58, 62.6, 67.2, 71.8].map(x => limb(`${x},47.6,2 ${x},52.6`))),
    );
    piece('frame rail', 'forest', limb('40,54,3.4 80,58.6,3.8'));
    const hood = piece(
      'hood',
      'moss',
      spline('45,43! 45,33 49,29 66,28 84,28 91,31 93.4,40 93,58! 86,61 76,60.4! 75.4,48 72,45!'),
    );
    piece('nose shade', 'forest', spline('79,63! 79,42 81,34 88,31.6 97,33! 97,63!'), hood);
    piece('hood shine', 'lime', stroke('48,32.4,0 62,31.4,2.6 82,31,0'));
    piece('hood stripe', 'cream', stroke('47,38.4,1 77,39.8,2.8'));
    piece(
      'grille',
      'cream',
      subtract(
        spline('81.4,58! 81.4,41 83,36.6 87,35.4 90.4,37 91.4,42 91.2,56.6!'),
        ...[83.8, 86.5, 89.1].map(x => limb(`${x},40,1.2 ${x},54.6`)),
      ),
    );
    piece('lamp', 'char', unite(ellipse(79, 24, 3.8, 3.4), stroke('78.6,25,1.6 78.6,29.4')));
    piece('lamp glass', 'cream', ellipse(80.4, 24, 2, 2.6));
    const fender = piece('fender', 'moss', spline('5,38! 11,28 24,24 37,26 46,35 50,49! 42,51! 24,40'));
    piece('fender shine', 'lime', stroke('12,29.6,0 26,26.6,2 41,32,0'), fender);
    piece('rear tire', 'black', unite(lugged(20, 55, 24.6), ellipse(28, 55, 18.4, 24)));
    const lugs = range(9).map(lug =>
      stroke([
        [...polar(0, 0, 19, lug * 19 - 80), 2.8],
        [...polar(7, 0, 23.4, lug * 19 - 74), 2],
      ]),
    );
    piece('sidewall and tread', 'char', move(stretch(unite(circle(0, 0, 21.4), ...lugs), 0.76, 1), 20, 55));
    piece('rear rim', 'cream', ellipse(19.4, 55, 11.4, 15));
    const disc = piece('rear wheel', 'scarlet', ellipse(19.4, 55, 9.8, 13.2));
    piece('wheel shade', 'wine', rim(disc, 3, 1.6));
    piece('rear hub', 'cream', ellipse(20.4, 55.4, 3.2, 4.2));
    piece('front tire', 'black', weld(unite(ellipse(68, 71, 9, 12), ellipse(72, 71, 9, 12)), 9));
    piece('front sidewall', 'char', ellipse(67.6, 71, 8, 10.8));
    piece('front rim', 'cream', ellipse(67.2, 71, 5.4, 7.4));
    piece('front wheel', 'scarlet', subtract(ellipse(67.2, 71, 4.2, 6), ellipse(67.2, 71, 1.5, 2)));
  },
});
