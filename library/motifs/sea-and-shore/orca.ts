import { circle, defineMotif, intersect, rim, spline, stroke, turn, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Orca',
  tags: ['killer whale', 'ocean', 'pacific', 'northwest', 'alaska', 'breaching', 'marine', 'black and white'],
  sizeIn: 16,
  draw(piece) {
    const rising = (shape: Region): Region => turn(shape, -20, 50, 40);
    piece('far flipper', 'char', rising(spline('73,48! 74,58 71,64 67,61 66,49!')));
    const flukes = piece(
      'flukes',
      'black',
      rising(spline('12,47! 4,50 -4,50 -11,57! -3,57.6 3,57.4! 4,63 9,70! 12,61 11,55 15,51!')),
    );
    piece('fluke edge', 'slate', rim(flukes, 1.8, -1));
    const body = piece(
      'body',
      'black',
      rising(
        spline(
          '99,41 97,37.4 93,31.6 82,26 68,23.6 61,22 55,11 46,1! 46.6,12 45,22 39,26 25,33 13,44 6,55! 16,52.6 30,50 46,52 64,53.4 82,51 94,46',
        ),
      ),
    );
    piece('saddle', 'grey', rising(spline('51,27! 43,27.4 32,32! 39,32 45,34 54,33! 48,30.6')));
    piece('back gleam', 'steel', rising(stroke('93,34,0 82,28.2,2 68,26,2 59,24,1.8 53,12.6,1.6 48,6,0')));
    const belly = intersect(
      body,
      rising(
        spline(
          '101,41! 91,41.6 83,42 77,45.6 70,48.6 58,48 48,47! 45,42.6 38,40 29,41.4 26,44.6 33,45 36,47.4! 22,50! 24,60 90,60',
        ),
      ),
    );
    piece('belly', 'white', belly);
    piece('belly shadow', 'mist', rim(body, -0.6, -2), belly);
    piece('eye patch', 'white', rising(spline('85,35.6 81,33 73,32.4 70.6,34.4 74,37 81,37.4')));
    const flipper = piece('near flipper', 'black', rising(spline('75,45 73,55 65,65 58,66 58,58 65,46')));
    piece('flipper gleam', 'steel', rising(stroke('72.6,48,0 69.6,56,2.2 61,64,0')), flipper);
    piece('eyelid', 'grey', rising(circle(87.8, 38.2, 1.6)));
    piece('eye', 'black', rising(circle(87.9, 38.2, 0.9)));
  },
});
