import { circle, defineMotif, ellipse, intersect, leaf, limb, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its bright blue back, rusty breast and white belly. It flies with both wings raised.
export default defineMotif({
  title: 'Eastern Bluebird',
  tags: ['bluebird', 'happiness', 'songbird', 'blue', 'flying', 'spring', 'meadow', 'backyard'],
  sizeIn: 12,
  draw(piece) {
    const farWing = piece(
      'far wing',
      'indigo',
      spline('56,48! 53,34 52,24! 55,25! 55,16! 58.6,18! 60,8! 63,11! 67,2! 72,16 73,30 68,46!'),
    );
    piece(
      'far wing lining',
      'slate',
      spline('58,48! 58,32! 61,34! 61,24! 64,27! 65,17! 68,21! 70,12! 76,28 70,48!'),
      farWing,
    );
    const tail = piece(
      'tail',
      'indigo',
      spline('38,61! 22,68 4,72! 6,76 12,77! 10,82 16,82! 15,86 19,88! 29,78 42,71!'),
    );
    piece('tail feathers', 'blue', unite(...[165, 152, 138].map(degrees => leaf(38, 65, degrees, 30, 4.2))), tail);
    piece('feet', 'char', unite(limb('56,71,2 50,76,1.5! 45,76.4,1.2'), limb('50,76,1.4 46.6,79.4,1.2')));
    const body = piece(
      'body',
      'blue',
      spline('88,43! 84,37 77,35 70,38 63,45 48,52 33,64! 26,78! 41,73.6 56,73.6 70,69 80,60 85,52 88,48!'),
    );
    piece('belly', 'white', spline('24,79! 38,68 54,61 72,60! 70,78 40,80'), body);
    piece('belly shadow', 'silver', stroke('27,78,0 41,73.4,3.6 56,73,5 70,69,4'), body);
    const breast = piece(
      'breast',
      'rust',
      spline('90,47! 82,48 74,49 66,55 48,63! 56,64! 53,67! 61,66.6! 59,70! 65,69! 66,74! 86,62'),
      body,
    );
    piece(
      'breast light',
      'orange',
      unite(ellipse(82, 54, 6, 4, -45), tufts('77,53 81,58', 3, 150, 142, 14, 4.4)),
      intersect(breast, body),
    );
    const wing = piece(
      'near wing',
      'indigo',
      spline(
        '66,48! 60,33 48,21 30,11 10,6! 13,12 20,17! 9,16! 13,22 21,25! 12,27! 17,32 25,33! 18,37! 23,40.6 30,40! 25,46! 30,47.6 35,46! 32,53! 37,53 41,51! 40,58! 50,58!',
      ),
    );
    piece(
      'flight feathers',
      'blue',
      unite(
        leaf(50, 27, 207, 40, 4, 2),
        leaf(50, 31, 199, 38, 4),
        leaf(50, 35, 190, 35, 4),
        leaf(50, 39, 182, 29, 3.8),
        leaf(51, 42, 172, 23, 3.6),
        leaf(52, 45, 159, 18, 3.6),
        stroke('48,26,4 51,46'),
      ),
      wing,
    );
    piece(
      'wing coverts',
      'aqua',
      spline('66,48! 58,30 33,16! 39,23! 33,24! 40,30! 35,32! 42,36! 37,40! 44,42! 41,47! 47,47! 45,54! 54,56!'),
      wing,
    );
    piece(
      'shoulder',
      'blue',
      spline('69,46! 61,33.6 49,21.4 40,16! 47,26! 44,26.6! 50,33! 47,35! 52,40! 49,43! 53,46! 49,52! 52,56! 62,54'),
    );
    piece('beak', 'black', spline('87.4,43! 91,44 95,46! 91,47.2 87.4,47.8! 85.8,45.6!'));
    piece('eye ring', 'mist', circle(80.4, 42.8, 2.8));
    piece('eye', 'black', circle(80.6, 42.8, 2.2));
    piece('eye glint', 'white', circle(81.2, 42.2, 0.66));
  },
});
