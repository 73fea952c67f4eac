import { circle, defineMotif, leaf, move, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Curling Wave',
  tags: ['great wave', 'surf', 'breaker', 'ocean', 'sea', 'beach', 'hokusai', 'water', 'blue'],
  sizeIn: 18,
  draw(piece) {
    const wave = piece(
      'wave',
      'indigo',
      spline('0,72! 8,54 17,29 34,10 55,5 73,12 80,26 75,35! 68,27 58,27 52,37 57,51 74,58 90,55 100,48! 98,62 90,72!'),
    );
    piece('outer current', 'blue', stroke('3,74,8 15,52,8 24,30,8 38,16,7 56,12,6 72,20,3'), wave);
    piece('middle current', 'sea', stroke('26,74,12 29,52,9 35,32,7 47,21,5 60,19,4 72,26,1'), wave);
    piece('wave face', 'aqua', stroke('66,24,0 54,25,3 47,38,6 54,55,7 74,62,6 92,57,4 101,47,1'), wave);
    piece('trough', 'sea', stroke('39,44,0 45,60,4 62,68,4 90,67,0'), wave);
    piece('streak', 'sky', unite(stroke('13,68,0 22,47,1.8 30,28,1.8 44,17,0'), stroke('31,68,0 31,50,1.6 39,30,0')));
    const crest = '20,25 34,10 55,5 72,11 80,23';
    const claws = [
      [30, 17, 80, 9],
      [38, 12, 65, 11],
      [47, 9, 55, 12],
      [56, 9, 55, 14],
      [65, 12, 70, 15],
      [73, 17, 85, 19],
      [78, 21, 75, 17],
      [78, 17, 42, 15],
      [73, 11, 14, 15],
    ] as const;
    const foam = weld(
      unite(
        stroke('12,42,0 21,23,3.6 35,10,6 55,6,8 71,12,10 78,23,7'),
        scallops(crest, 15, 3.2, 0.3, 4),
        ...claws.map(([x, y, degrees, length]) => leaf(x, y, degrees, length, 4.4, -2.6)),
      ),
      0.4,
    );
    piece('foam shadow', 'mist', move(foam, 0.8, 1.8));
    piece('foam', 'white', foam);
    piece(
      'backwash foam',
      'white',
      unite(stroke('56,50,0 74,58,2.4 90,55,3 100,48,1'), scallops('78,57.6 90,54 98,49', 7, 2, 0.3, 2)),
    );
    piece('spray', 'aqua', unite(circle(93, 22, 1.5), circle(89, 35, 1.8), circle(80, 44, 1.4), circle(96, 31, 1.1)));
  },
});
