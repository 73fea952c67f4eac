import { circle, defineMotif, leaf, limb, spline, stroke, unite } from '../../src/kit';

// Known by its long probing bill, thin hurrying legs and scaly brown back over a white belly.
export default defineMotif({
  title: 'Sandpiper',
  tags: ['shorebird', 'sanderling', 'beach', 'shore', 'coast', 'surf', 'wading bird', 'summer', 'tan'],
  sizeIn: 12,
  scenery: ['sand', 'sea foam', 'wave'],
  draw(piece) {
    piece('sand', 'sand', spline('8,72! 28,67 62,66.6 98,70! 80,75 40,76'));
    piece('sea foam', 'white', spline('2,76! 12,70.6 22,72 32,71.6 42,74.6 54,75 72,78.6! 40,80'));
    piece('wave', 'aqua', spline('4,77! 16,74 26,75.6 36,75.4 48,78 66,79! 40,81 18,80'));
    piece('lifted leg', 'char', unite(limb('42,44,2.4 31,52,1.7! 33,62,1.4'), limb('30,66,1.2 33,62,1.5! 37,66,1.2')));
    piece(
      'standing leg',
      'char',
      unite(limb('48,44,2.4 47,56,1.8! 54,69,1.4'), limb('62,68.6,1.2 54,69,1.5! 59,72,1.2')),
    );
    const body = piece(
      'body',
      'silver',
      spline('80,25! 79,18 73,13.6 66,14.6 59,19 46,16.6 30,18 8,18! 12,23! 24,33 35,44 49,47 62,42 69,33 77,29!'),
    );
    piece(
      'belly',
      'white',
      spline('78,24! 70,18 50,26 20,27! 34,37! 32,34! 44,42! 42,38.6! 54,42 62,38.6 68,31.4 76,28'),
    );
    piece('hood', 'tan', spline('82,24! 76,10 56,14! 54,30! 60,38! 61,33! 64,36! 65,30! 68,31! 70,27 76,26.6'), body);
    piece('cap', 'bark', stroke('80,21,0 74,14,5 66,14.6,4.4 60,19,0'), body);
    piece('eyebrow', 'white', stroke('79.6,23,0 75,18.6,2 70,18,2 65,20,0'));
    const wing = piece('wing', 'brown', spline('59,25 54,18 44,16 29,17 3,13! 17,23 32,32 45,35.6 55,33'));
    piece(
      'long feathers',
      'sand',
      unite(leaf(40, 20, 185, 27, 3.4), leaf(41, 25, 191, 25, 3.6), leaf(44, 31, 194, 20, 3.6)),
      wing,
    );
    piece('covert edges', 'cream', spline('58,16! 44,15 31,19! 39,22! 30,25.6! 40,28! 35,32.6! 46,36 60,34!'), wing);
    piece('wing coverts', 'bark', spline('58,16! 45,15.6 35,19! 44,22! 34.6,25.4! 45,27.6! 39,32! 47,35 60,34!'), wing);
    piece('shoulder', 'rust', spline('62,24 54,15 43,19! 50,21.6! 43,25! 51,27! 47,32! 57,33'), wing);
    piece('shoulder speck', 'cream', unite(leaf(56, 22, 195, 5, 1.7), leaf(56.6, 27.6, 168, 5, 1.7)));
    piece('bill', 'black', stroke('78,26,3.2 85.6,33,1.8 93,41.6,1'));
    piece('eye', 'black', circle(73.4, 21.6, 1.9));
    piece('eye glint', 'white', circle(73.9, 21.1, 0.68));
  },
});
