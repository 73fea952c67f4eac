import { circle, defineMotif, ellipse, leaf, polygon, rim, spline, stroke, unite } from '../../src/kit';

// Known by its long forked tail, sickle wings and rusty throat.
export default defineMotif({
  title: 'Barn Swallow',
  tags: ['swallow', 'swift', 'forked tail', 'flying', 'swooping', 'farm', 'summer', 'blue', 'songbird'],
  sizeIn: 14,
  draw(piece) {
    const farWing = piece(
      'far wing',
      'indigo',
      spline('28,38! 29,26 35,16 52,6 78,0! 66,7! 68,8! 58,14! 60,15.6! 52,20! 53.6,22.6! 47,26! 48,29! 44,32! 44,44!'),
    );
    piece(
      'far flight feathers',
      'slate',
      unite(leaf(34, 22, -27, 40, 3.2, -3), leaf(34, 25, -25, 24, 3, -1), leaf(34, 28, -17, 16, 3)),
      farWing,
    );
    piece(
      'far shoulder',
      'blue',
      spline('25,40! 27,22 38,11 48,9! 41,17! 44,18! 39,23! 42,25! 38,29! 41,32! 38,42!'),
      farWing,
    );
    const tail = piece('tail', 'indigo', spline('56,49! 74,55 102,56! 84,59.6 73,61! 80,69 94,83! 74,70 54,58!'));
    piece('tail spot', 'white', unite(ellipse(72, 57.4, 2.2, 1, 10), ellipse(69, 62.4, 2.2, 1, 40)), tail);
    const body = piece(
      'body',
      'cream',
      spline('9,35! 13,30 20,29 28,33 42,39 55,47 66,56! 62,60! 48,59 32,56 20,49 13,42 9,38.6!'),
    );
    piece('belly shadow', 'sand', rim(body, 1, -3.4));
    piece('throat', 'rust', spline('6,36! 12,28! 22,38! 23,45 18,50! 8,44'), body);
    piece(
      'cap and back',
      'blue',
      spline('13,28! 28,26 70,50! 66,58! 48,49 32,46 24,47 20,50! 17,48! 21,43 19,38.6 12,36! 14,33'),
      body,
    );
    const wing = piece(
      'near wing',
      'indigo',
      spline(
        '31,43 27,53 27,65 36,80 60,98! 51,87! 53.6,87! 46,78! 49,77.6! 43,70! 46,68.6! 42,63! 46,60! 44,56! 47,50 40,44',
      ),
    );
    piece(
      'flight feathers',
      'slate',
      unite(leaf(30, 60, 55, 41, 3.4, 3.6), leaf(32, 59, 56, 24, 3, 1.4), leaf(34, 56, 55, 15, 3)),
      wing,
    );
    piece(
      'near shoulder',
      'blue',
      spline('30,41 26.6,53 26.8,65 32,75! 32,66! 35.6,68! 35,61! 39,62! 38,56! 43,56! 42,51! 48,50! 42,42'),
    );
    piece('back sheen', 'aqua', stroke('24,34,0 34,39,2.6 52,47.6,0'));
    piece('beak', 'black', polygon('10,34.4 3.6,36.6 10.4,38.8 12,36.8'));
    piece('eye', 'black', unite(circle(16.6, 35.2, 2), polygon('10,36 16,33.6 16,37.2 10,37.4')));
    piece('eye glint', 'white', circle(16.3, 34.6, 0.65));
  },
});
