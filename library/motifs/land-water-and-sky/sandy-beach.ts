import {
  defineMotif,
  feathers,
  polygon,
  rectangle,
  scallops,
  soften,
  spline,
  star,
  stroke,
  tufts,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Sandy Beach',
  tags: ['seashore', 'coast', 'ocean', 'surf', 'tide', 'summer', 'vacation', 'seascape', 'sand', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, 0, 100, 54);
    piece('dry sand', 'cream', rectangle(0, 12, 100, 42));
    piece('wet sand', 'sand', spline('0,10! 0,19! 18,22 32,30 54,35 70,44 100,50! 100,10!'));
    const tide = '0,15 18,17 32,24 52,27.6 70,37 86,39 100,43';
    piece('sea foam', 'white', unite(polygon(`0,6 ${tide} 100,6`), scallops(tide, 27, 2.4, 0.3, 3)), frame);
    piece('shallows', 'aqua', spline('0,4! 0,14! 18,15.6 33,22.6 52,25.6 70,35 86,36.6 100,41! 100,4!'));
    const surf = '26,11.6 46,15 62,18 80,25 100,28';
    piece(
      'breaking surf',
      'white',
      unite(stroke('6,9.6,0 26,11.6,2.4 46,14,3'), polygon(`${surf} 100,10`), scallops(surf, 24, 1.8, 0.4, 6)),
      frame,
    );
    piece('sea', 'sea', spline('0,1! 0,9.4! 24,10.2 46,13.6 62,16.2 80,23 100,25.6! 100,1!'));
    piece('deep water', 'deep', spline('0,0! 100,0! 100,11! 82,9.6 64,6.6! 72,5.6! 36,4.6 0,3.6!'));
    piece('whitecap', 'white', unite(stroke('66,12.4,0 80,14.4,1.3 96,18,0'), stroke('36,7.6,0 46,8,1 58,10,0')));
    piece('dune grass', 'olive', tufts('7,46 17,46', 7, -112, -50, 17, 1.8, -1.4, 3), frame);
    piece(
      'dune grass',
      'moss',
      unite(tufts('9,47 24,48', 8, -125, -40, 11.6, 1.8, -1, 7), stroke('8,47,2 25,48,2')),
      frame,
    );
    piece('dune', 'tan', spline('0,54! 0,44! 14,43.6 32,49 54,54!'));
    piece('starfish', 'coral', turn(soften(star(45, 43, 5, 5.4, 1.9), 0.4), 20, 45, 43));
    piece('shell', 'pink', feathers('60,51 60.4,51', 5, -140, -40, 4.4, 1.9));
  },
});
