import {
  circle,
  defineMotif,
  ellipse,
  limb,
  petal,
  polygon,
  radial,
  soften,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Helicopter',
  tags: ['chopper', 'copter', 'aircraft', 'rescue', 'flying', 'pilot', 'vehicle'],
  sizeIn: 14,
  draw(piece) {
    const dip = (shape: Region): Region => turn(shape, -7, 40, 45);
    const shell = weld(
      unite(
        spline('5,53 9,40 20,31 36,28.6 52,31 62,40 60,54 48,63 26,65 11,62'),
        stroke('54,43,17 72,41,8 92,39,4.4'),
        soften(polygon('85,41 93,22 99,22 96,40 98,50 93,50'), 1),
        limb('32,28,9 49,29,8'),
      ),
      3,
    );
    piece(
      'rotor and skids',
      'indigo',
      dip(
        unite(
          petal(38, 15, 182, 45, 5.4),
          petal(38, 15, -3, 47, 5.4),
          limb('38,12.6,4 38,28,3.4'),
          ellipse(38, 15, 6, 2.4),
          limb('10,72.6,2.8 12.6,76 17,77! 60,77'),
          stroke('26,62,2.6 24,77'),
          stroke('44,60,2.6 49,77'),
          limb('2,66,2.4 4.4,69 8,70! 46,70'),
          stroke('17,60,2.2 15,69.6'),
        ),
      ),
    );
    const body = piece('body', 'scarlet', dip(shell));
    piece('belly shade', 'wine', dip(spline('0,56! 22,60 44,57 58,47 72,42.4 92,39.6! 102,40! 102,70! 0,70!')), body);
    piece('stripe', 'white', dip(stroke('8,56,0 26,56,3.6 46,52,4 60,42,3 82,39,0')));
    piece('windshield', 'sky', dip(spline('0,50! 8,28! 28,28! 31,41 27,49 18,52')), body);
    piece('door window', 'indigo', dip(soften(spline('35,34! 44,34.4 51,38! 46,45.6 33.4,49.6! 35.2,42'), 1.6)));
    piece('windshield gleam', 'white', dip(stroke('11,47,0 15.6,40,2.8 24,35,0')));
    piece('tail rotor', 'indigo', dip(unite(radial(petal(93, 35, -60, 11, 4), 3, 93, 35), circle(93, 35, 2.6))));
    piece('rotor hub', 'white', dip(circle(93, 35, 1.6)));
  },
});
