import { circle, defineMotif, ellipse, feathers, leaf, limb, move, rim, spline, stroke, unite } from '../../src/kit';

// Known by its huge orange bill, white bib and blue-ringed eye.
export default defineMotif({
  title: 'Toucan',
  tags: ['toco toucan', 'tropical', 'rainforest', 'jungle', 'big beak', 'exotic', 'orange', 'brazil'],
  sizeIn: 14,
  scenery: ['jungle leaf', 'hanging leaf', 'branch', 'branch light'],
  draw(piece) {
    piece('jungle leaf', 'green', unite(leaf(72, 70, -38, 27, 12, -2), leaf(18, 76, -130, 22, 10, 2)));
    piece('hanging leaf', 'moss', leaf(68, 71, 48, 24, 10, -2));
    const branch = piece('branch', 'bark', limb('10,78,4.8 34,73,4.6 56,72,4 76,70,2.6'));
    piece('branch light', 'tan', rim(branch, 0, 1.8));
    const tail = piece('tail', 'black', spline('25,64! 37,68! 34,84 31,98! 24,98.6 18,96! 21,80'));
    piece('tail sheen', 'steel', leaf(29, 72, 100, 24, 3.4), tail);
    piece('undertail', 'red', spline('28,62! 42,62! 39,72 35,79! 33.6,75! 30,79! 29,74! 26,76!'));
    const foot = unite(limb('-2,-8,2.6 0,0,2.2'), limb('-2,4,1.4 -1.6,1,1.8 0,0 2.4,1 3,4,1.4'));
    piece('foot', 'slate', unite(move(foot, 43, 70.4), move(foot, 51, 70)));
    const body = piece(
      'body',
      'black',
      spline('52,6! 44,3.6 36,7 31,16 29,27 23,40 21,56 24,69! 36,67 48,64 56,53 58,39 55,28 53,21!'),
    );
    piece('bib edge', 'yellow', spline('54,7! 45,7 39.6,13 39,25 42,37 50,43 60,40!'), body);
    piece('bib', 'white', spline('54,7! 45,7 39.6,13 39,24 43,35! 45,32! 48,38! 50.6,34! 54,38! 55,34! 60,35!'), body);
    const wing = piece('wing', 'indigo', spline('31,30 38,36 41,47 35,61 19,74! 19,57 22,41'));
    piece(
      'wing feathers',
      'steel',
      unite(leaf(28, 38, 104, 26, 3.4, 1), leaf(32, 38, 109, 33, 3.6), leaf(36, 40, 110, 26, 3.4, -2)),
      wing,
    );
    piece('shoulder', 'black', unite(ellipse(32, 36, 11, 8), feathers('27,35 37,37', 3, 106, 92, 13, 6)), wing);
    const bill = piece('bill', 'yellow', spline('52,5! 68,3.6 84,8 94,16 98,26! 90,23 72,23 53,22.6! 51,14'));
    piece('lower bill', 'orange', spline('50,15! 72,14.6 88,18.6 98,26! 80,30 50,26!'), bill);
    piece(
      'bill ridge',
      'scarlet',
      unite(stroke('52,5,3 68,3.6,4 84,8,4 92,14,2'), stroke('52,15,1.4 72,14.8,1.4 88,19,1.4 96,25,1')),
      bill,
    );
    piece('bill spot', 'black', spline('84,10 90,9 100,20 98,26.6! 91,20 85,15.6'), bill);
    piece('bill band', 'black', stroke('52.6,4.8,2.4 51.6,14,2.8 53.6,23,2.4'));
    piece('eye patch', 'orange', spline('50,9! 45,8.6 41.6,12 44,16.6 50,17!'));
    piece('eye ring', 'blue', circle(45.8, 12.6, 2.6));
    piece('eye', 'black', circle(45.9, 12.6, 1.6));
  },
});
