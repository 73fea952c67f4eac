import { along, circle, defineMotif, leaf, limb, place, polygon, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its very long barred tail, white neck ring and red face on a green head.
export default defineMotif({
  title: 'Ring-Necked Pheasant',
  tags: ['pheasant', 'ringneck', 'game bird', 'field', 'prairie', 'autumn', 'fall', 'hunting', 'copper'],
  sizeIn: 20,
  scenery: ['stubble'],
  draw(piece) {
    piece(
      'stubble',
      'gold',
      unite(
        spline('46,68! 60,65.6 80,65.6 96,68! 70,70'),
        tufts('51,68 55,68', 3, -120, -80, 12, 2.2),
        tufts('87,68 91,68', 3, -96, -58, 12, 2.2),
      ),
    );
    piece(
      'leg',
      'char',
      unite(
        limb('66,50,2.4 62,58,1.5! 64,66.6,1.2'),
        limb('61,67.6,0.8 64,66.6,1.3! 70,67.2,0.8'),
        limb('72,50,2.4 73,58,1.5! 77,66,1.2'),
        limb('74,67.4,0.8 77,66,1.3! 83,66,0.8'),
      ),
    );
    piece('lower tail', 'tan', unite(leaf(55, 41, 193, 46, 5, -2), leaf(55, 43, 184, 32, 4.4, -1)));
    const tail = piece('long tail', 'sand', stroke('56,40,7 36,33,6.4 17,23,4.4 0,9,0'));
    piece(
      'tail bars',
      'brown',
      unite(
        stroke('56,40,0.9 36,33 17,23 8,16.4,0.7'),
        ...along('46,37 30,30.4 12,19.6', 8).map(({ x, y, degrees }) =>
          place(stroke('-2,-4,1.4 0,0! -2,4'), { x, y, turn: degrees }),
        ),
      ),
      tail,
    );
    const body = piece(
      'body',
      'rust',
      spline(
        '93,10! 90.6,6 86,5 80.6,4! 82,8! 81,14 79,23 73,29 62,31 48,36! 50,44! 59,50 70,54 81,51 89,42 91,31 89,21 90,16 93,13!',
      ),
    );
    piece(
      'breast',
      'wine',
      spline('78,21! 94,20! 94,46 74,58 58,52! 72,50! 70,48! 79,45! 77,43! 83,39! 80,37! 84,32! 80,30!'),
      body,
    );
    piece('flank', 'orange', spline('79,27! 82,35 78,43 68,48! 69,46! 60,47! 62,44! 54,43! 66,32'));
    piece('rump', 'sage', spline('62,30! 50,34 44,37! 49,38! 45,41! 51,41! 49,44! 60,41!'));
    const wing = piece('wing', 'brown', spline('77,34 72,29.6 63,31 56,35.6 50,42! 61,43 72,41'));
    piece(
      'wing feathers',
      'sand',
      unite(leaf(70, 32, 164, 15, 2.6), leaf(71, 35, 163, 20, 2.6), leaf(72, 38, 166, 15, 2.6)),
      wing,
    );
    piece('shoulder', 'tan', spline('78,34 72,28 63,31! 67,33! 63,36! 68,36.6! 66,41! 74,41'), wing);
    const head = piece('head', 'forest', polygon('76,0 96,0 96,22 76,21'), body);
    piece('neck sheen', 'sea', spline('85,6.6! 83,12 81.6,19! 83.6,16.6! 85,20! 85.6,16! 84.6,11'), head);
    piece('neck ring', 'white', stroke('78,20,2 84,22,2.6 91,21.6,2.2'), body);
    piece('red face', 'red', spline('92,10 89.6,7.4 86.4,8 85.6,12 87.6,16 90.6,14.6'));
    piece('beak', 'sand', spline('92.4,9.6! 95.6,10.6 97.6,13! 92.4,13! 91.4,11.4!'));
    piece('eye', 'gold', circle(88.8, 10.2, 1.3));
    piece('pupil', 'black', circle(88.9, 10.2, 0.75));
  },
});
