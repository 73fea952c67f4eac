import { circle, defineMotif, grow, rim, spline, stroke, subtract, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Blue Tang',
  tags: ['fish', 'surgeonfish', 'regal tang', 'reef', 'tropical', 'aquarium', 'ocean', 'blue'],
  sizeIn: 12,
  draw(piece) {
    const diving = (shape: Region): Region => turn(shape, 12, 50, 50);
    const fins = piece(
      'fin edge',
      'indigo',
      diving(spline('80,32! 64,20 42,18.6 25,26 19,38! 28,49! 19,61! 26,72 44,78 64,73! 70,50')),
    );
    piece('fin', 'aqua', grow(fins, -2.2));
    const tail = piece('tail edge', 'black', diving(spline('24,45! 12,39 -1,31! 2,49 -1,67! 12,59 24,54!')));
    const body = piece(
      'body',
      'blue',
      diving(
        spline(
          '99,52! 95,46 89,35 76,27 58,24.6 40,28 27,39 17,45! 17,54! 27,59 40,69 60,73 79,69 92,60 98.6,56! 95,54.4!',
        ),
      ),
    );
    piece('belly', 'sea', rim(body, 0, -6));
    piece(
      'palette marking',
      'black',
      diving(
        subtract(
          spline('86,40! 76,32 58,29.6 42,32.6 29,42 15,45! 15,54! 30,54 44,57 58,55! 51,51 58,46 68,40 77,40'),
          spline('62,37 52,36 42,40 40,45 47,46 55,42'),
        ),
      ),
      body,
    );
    piece('tail fin', 'yellow', diving(spline('29,49.4! 13,43.4 0,35! -2,49 0,63! 13,55')), unite(tail, body));
    const fin = piece('side fin', 'indigo', diving(spline('77,56! 68,52 58,55 57,61 63,65 71,62')));
    piece('side fin tip', 'yellow', rim(fin, 6, -1));
    piece('gill', 'indigo', diving(stroke('80,48,0 79,55,1.7 83,63,0')));
    piece('brow gleam', 'sky', diving(stroke('92,43,0 86,35,1.8 77,29.6,0')));
    piece('eye ring', 'yellow', diving(circle(85, 43, 3.8)));
    piece('eye', 'black', diving(circle(85.3, 43, 2.6)));
    piece('eye glint', 'white', diving(circle(86, 42, 0.8)));
  },
});
