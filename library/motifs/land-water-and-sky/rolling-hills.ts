import { circle, defineMotif, leaf, rectangle, scallops, spline, unite } from '../../src/kit';

export default defineMotif({
  title: 'Rolling Hills',
  tags: ['countryside', 'meadow', 'pasture', 'valley', 'summer', 'landscape', 'green', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    piece('far ridge', 'mist', spline('0,26! 0,8! 12,4 30,7 48,4 62,0 80,4 100,3! 100,26!'));
    const far = piece('far hill', 'sage', spline('0,32! 0,13! 18,14 44,9 66,12 84,8 100,10! 100,32!'));
    piece('far hill shade', 'moss', spline('34,19! 52,16.4 70,11! 64,15.6 76,15! 60,28!'), far);
    piece('grove', 'forest', unite(scallops('73,15 80,13 90,14', 6, 2.8, 0.3, 4), circle(80, 10.6, 2.6)));
    const right = piece('right hill', 'moss', spline('30,38! 34,26! 56,20.6 78,14.6 100,16! 100,42!'));
    piece('right hill light', 'lime', spline('50,22! 74,10 101,14! 101,19! 82,17.4 66,19.4'), right);
    piece('right hill shade', 'fern', spline('48,26! 72,26.6 101,22! 101,43! 48,39!'), right);
    piece(
      'poplars',
      'forest',
      unite(
        leaf(13, 18.6, -90, 13, 3.6),
        leaf(17.6, 18.4, -90, 10, 3.2),
        leaf(21.6, 18.6, -90, 7.4, 2.8),
        rectangle(13, 17.4, 9, 1.6),
      ),
    );
    const left = piece('left hill', 'lime', spline('0,48! 0,19! 18,16.6 40,21.4 62,30 80,35! 80,48!'));
    piece('left hill slope', 'moss', spline('-1,27! 18,23.6 36,26! 27,27! 46,29.6 66,31! 66,49! -1,49!'), left);
    piece('left hill shade', 'forest', spline('-1,33! 20,34 48,34! 40,49! -1,49!'), left);
    const middle = piece('middle hill', 'green', spline('16,52! 22,42! 48,34 76,28 100,30! 100,52!'));
    piece('middle hill light', 'lime', spline('40,37! 72,24 101,28! 101,34! 80,31.4 60,33.4'), middle);
    piece('valley shade', 'pine', spline('40,44! 72,44 101,38! 101,53! 40,53!'), middle);
    piece('bushes', 'forest', scallops('42,42 49,43 56,45.6', 5, 3.1, 0.3, 9));
    const near = piece('near hill', 'moss', spline('0,56! 0,38! 18,37.6 44,43 72,50 100,48! 100,56!'));
    piece('near hill light', 'lime', spline('-1,35! 30,36 60,47.6! 38,44.6 18,42 -1,43!'), near);
    piece('near hill shade', 'fern', spline('-1,50! 22,48.6 50,53 80,57! -1,57!'), near);
  },
});
