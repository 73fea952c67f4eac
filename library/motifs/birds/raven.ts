import { circle, defineMotif, leaf, limb, move, spline, stroke, unite } from '../../src/kit';

// Known by its heavy bill, shaggy throat and wedge tail, all glossy black. It leans forward to croak.
export default defineMotif({
  title: 'Raven',
  tags: ['crow', 'corvid', 'black bird', 'halloween', 'gothic', 'poe', 'spooky', 'calling', 'northwest'],
  sizeIn: 16,
  scenery: ['dead bough', 'bough light'],
  draw(piece) {
    const bough = piece(
      'dead bough',
      'bark',
      unite(
        stroke('22,90,6 42,81,5.4 62,80,4.6 80,82,3.4! 98,73,0.8'),
        stroke('78,82,2.8 86,88,2! 95,89,0.6'),
        stroke('87,78,2 88,71,1.6! 85,65,0.6'),
      ),
    );
    piece('bough light', 'tan', stroke('21,88,2.4 42,79,2.2 62,78.4,2 80,81,0'), bough);
    const foot = unite(
      limb('-5,-14,2.8 0,0,2'),
      stroke('-5,3,0 -3,0.6,1.7 0,0,2! 4,0.4,1.8 6,4,0'),
      stroke('0,0,2 1.4,2.4,1.8 1,5.4,0'),
    );
    piece('leg', 'char', unite(move(foot, 50, 77.6), move(foot, 63, 78)));
    const tail = piece('tail', 'black', spline('30,52! 38,61! 24,72 12,79! 11,76.6! 4,78! 5,74! 2,72! 14,63'));
    piece('tail sheen', 'steel', unite(leaf(32, 56, 143, 31, 2.6), leaf(32, 57, 135, 24, 2.4)), tail);
    piece('lower bill', 'char', spline('80,17! 88,18.6 97,19.6! 89,22 79,22.4!'));
    piece(
      'body',
      'black',
      spline(
        '82,11! 75,7.6 67,9 61,16 55,24 43,32 33,45 25,58! 30,65! 42,63! 45,69! 51,63! 54,62! 58,68! 63,59 71,50 75,41! 77.6,42! 77,36! 80.4,37! 79,31! 82,31! 80.6,26 82,21! 80,18!',
      ),
    );
    piece(
      'hackles',
      'steel',
      unite(leaf(77, 23, 92, 11, 2.2), leaf(74, 23, 98, 16, 2.4), leaf(70.6, 23, 104, 12, 2.2)),
    );
    piece('crown sheen', 'steel', stroke('77,10.4,0 70,10.6,2.6 64,16,3 59,24,0'));
    const wing = piece('wing', 'indigo', spline('56,26 63,32 62,43 51,54 34,61 13,64! 26,52 35,39 45,30'));
    piece(
      'flight feathers',
      'slate',
      unite(leaf(56, 44, 154, 38, 2.8, -3), leaf(52, 41, 149, 40, 3, -1.4), leaf(46, 37, 140, 29, 2.8)),
      wing,
    );
    piece(
      'wing coverts',
      'steel',
      spline('56,26 63,33 61,44 49,53! 51,48! 42,52! 45,46! 37,48! 41,41! 35,42! 44,31'),
      wing,
    );
    piece('shoulder', 'black', spline('56,24 64,31 63,41 55,46! 56,41! 50,42! 52,37! 45,38! 47,34! 41,34! 48,28'));
    piece('upper bill', 'char', spline('81,10.4! 90,10.6 96,13 99.6,17! 90,16.6 78,18.6! 80,15'));
    piece('bill light', 'grey', stroke('83,12.2,0 90,12.2,1.7 97,15,0'));
    piece('eye ring', 'grey', circle(74.4, 15, 2.2));
    piece('eye', 'black', circle(74.5, 15, 1.6));
    piece('eye glint', 'white', circle(75, 14.5, 0.58));
  },
});
