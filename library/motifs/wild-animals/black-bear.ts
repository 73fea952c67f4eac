import { circle, defineMotif, intersect, leaf, petal, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Black Bear',
  tags: ['bear', 'bruin', 'north woods', 'smoky mountains', 'forest', 'lodge', 'cabin', 'walking', 'black'],
  sizeIn: 18,
  draw(piece) {
    piece('far hind leg', 'black', spline('22,50 43,52 42,63 39.6,72.6! 45,74.6 47,79! 32,79! 29,72 24,64'));
    piece(
      'far foreleg',
      'black',
      spline(
        '66,44 80,46 83,58 87,68 89,73.4! 93.6,75 95.6,79! 82,79! 80.7,74.7 78,71! 76,72! 75.1,68.2 73,65! 71,65.6!',
      ),
    );
    piece('light on the far leg', 'char', unite(leaf(78, 52, 70, 21, 4.6, -0.6), leaf(38.6, 58, 96, 16, 4, -0.6)));
    piece(
      'body',
      'black',
      spline(
        '80,27 71,24.6 62,21 51,22 37,18.4 22,20 11,29 7,42 8.6,54 6.6,64 3.6,71 5,78 8,82! 21,82! 20,78 16,75.6! 21,69 29,60! 29.8,61.9 30,64! 32.8,62.9 35,61! 36.4,63.1 37,65.6! 39.8,64.2 42,62! 43.3,63.6 44,65.6! 47.4,63.8 50,61! 51.2,64.9 51,69! 53,68! 55.6,76 57,83! 72,83! 71,79 67,76.4! 68,66 73,56 84,48',
      ),
    );
    piece(
      'shoulder',
      'char',
      spline(
        '53,24! 61,22.6 71,27! 70,38 66,52! 65.9,49.4 65,47! 61,66! 61.3,59.9 59.6,54! 58.6,56.2 57,58! 54.6,46 56,33',
      ),
    );
    piece(
      'hip and flank',
      'char',
      spline(
        '52,24! 50,36 47,49! 45.3,45.2 45,41! 41.7,45.1 40,50! 38.6,40 36,32! 32,44 25,58! 23.6,54.1 23.6,50! 18,58 14,65! 13.4,58.4 15,52! 12.6,54! 11.6,42 14,29 23,22 37,20.2',
      ),
    );
    piece(
      'sheen on the shoulder',
      'steel',
      spline('56,25! 62,24.6 68,28! 67.6,34.8 65,41! 65.1,36.4 63.6,32! 62.8,38.3 60,44! 59.6,32'),
    );
    piece(
      'sheen on the hip',
      'steel',
      spline(
        '49,25! 45.8,28.6 44,33! 42.5,30.2 42,27! 34,26.6 29,31 26,41! 24.2,36.2 24,31! 20,36.5 18,43! 17.6,31 24,24 37,22',
      ),
    );
    piece(
      'claw',
      'sand',
      unite(
        ...[66, 68.8].map(x => leaf(x, 79.6, 42, 5.4, 1.3, -0.5)),
        ...[15, 17.8].map(x => leaf(x, 78.6, 42, 5.4, 1.3, -0.5)),
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 85, y: 37, turn: 6, scale: 0.96 });
    piece('far ear', 'black', onHead(petal(2.6, -6, -76, 10.6, 7.4)));
    const head = piece(
      'head',
      'black',
      onHead(
        spline(
          '-11,-8 -4,-11.6 4,-11 9.4,-6.6 11.6,-1 18.6,4.6 18.6,9 15,12.6 8,13.6 0,15 -7,16! -6,13.6! -9.6,13.4 -13,12! -11,9.6! -13.9,7.7 -16,5! -13.6,3',
        ),
      ),
    );
    piece(
      'face',
      'char',
      onHead(
        spline(
          '-8,-7 -2,-10 4,-9.6 8.6,-5.6 11,1 6,10 -3,12! -1.6,9! -5.3,8.2 -9,8.6! -6.6,5.6! -8.9,3.9 -11.6,3! -9,0',
        ),
      ),
    );
    piece('near ear', 'black', onHead(petal(-5.6, -4.6, -120, 12, 9)));
    piece('inner ear', 'bark', onHead(petal(-6.8, -6.8, -120, 7.6, 4.6)));
    const muzzle = piece(
      'muzzle',
      'tan',
      intersect(onHead(spline('8,-2.6! 12,-2 22,4 20,13 11,13.4 4.6,10.6 3.6,6 6.6,2')), head),
    );
    piece('bridge of nose', 'sand', onHead(leaf(18, 6, -140, 13, 4)), muzzle);
    piece(
      'nose and mouth',
      'black',
      onHead(
        unite(
          spline('13.6,4.4 17,3.2 19.6,4.6 18.8,7.6 16.6,8.2 14.4,6.8'),
          stroke('17,7.6,0.9 16.4,9.8,0.9! 12,10,0.9 8,10.2,0.3'),
        ),
      ),
    );
    piece('eye', 'tan', onHead(spline('0,-2.6! 2.8,-3.8 5,-0.8! 2,-0.4')));
    piece('pupil', 'black', onHead(circle(2.8, -2.2, 1.35)));
    piece('eye glint', 'white', onHead(circle(3.1, -2.6, 0.44)));
  },
});
