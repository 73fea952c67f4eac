import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  petal,
  place,
  polygon,
  radial,
  spline,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

// A small finch, blue all over and deepest on the head, with a silver cone of a bill. It perches on a wildflower stem.
export default defineMotif({
  title: 'Indigo Bunting',
  tags: ['bunting', 'bird', 'songbird', 'blue', 'summer', 'meadow', 'finch', 'backyard'],
  sizeIn: 13,
  pack: '2027-07',
  scenery: ['stem', 'leaf', 'petals', 'flower center'],
  draw(piece) {
    piece('stem', 'moss', unite(stroke('84,92,2.8 58,76,2.6 34,70,2.4 14,70,2')));
    piece('leaf', 'moss', unite(leaf(56, 76, 128, 24, 7, 2), leaf(72, 84, 150, 21, 6, -2)));
    piece(
      'petals',
      'gold',
      place(stretch(unite(circle(0, 0, 4), radial(petal(0, 0, 0, 16, 6), 10)), 0.86, 1), { x: 14, y: 70, turn: -20 }),
    );
    piece('flower center', 'black', ellipse(13, 69.6, 4.6, 5.4, -20));
    piece(
      'leg',
      'black',
      unite(limb('42,58,2 43,65,1.6 40,69.6,1.6! 39.6,73,1.3'), limb('51,59,2 52,67,1.6 49,72,1.6! 48.6,75.4,1.3')),
    );
    const tail = piece('tail', 'indigo', spline('66,50! 94,69! 89,70.6! 89,76! 60,59!'));
    piece('tail feathers', 'blue', unite(leaf(66, 54, 29, 28, 2.6), leaf(66, 55, 41, 27, 2.6)), tail);
    const body = piece(
      'body',
      'blue',
      spline('22,16! 27,9 36,7 44,11 49,20 60,29 69,43 76,58! 63,59 50,63 36,58 26,46 23,33 22,24!'),
    );
    piece('breast light', 'aqua', spline('27,35! 33,38 38,37! 42,47 52,57! 44,55! 45,58! 36,53 30,45'), body);
    piece('belly shade', 'indigo', stroke('36,60,0 50,63,5 64,59,6 76,58,2'), body);
    piece('face shade', 'indigo', spline('20,12! 27,14 30,20 32,27 35,33! 30,31! 29,35! 26,32! 21,35!'), body);
    piece('crown light', 'aqua', stroke('30,11,0 36,10,2.4 42,13,2 45,18,0'));
    const wing = piece('wing', 'indigo', spline('41,32 48,26 58,30 68,42 78,57! 61,53 48,46 42,39'));
    piece(
      'wing feathers',
      'sea',
      unite(
        leaf(55, 33, 46, 29, 2.6, -1),
        leaf(51, 36, 39, 28, 2.6),
        leaf(48, 40, 35, 21, 2.4),
        stroke('55,33,3 47,40'),
      ),
      wing,
    );
    piece('shoulder', 'blue', spline('41,32 47,25 55,27! 60,35 59,38 55,36.6! 55,41 51,40! 49,43 44,40'));
    const bill = piece('bill', 'silver', spline('22.6,16! 18,17.8 14,21.3! 18,23.2 22.6,24! 24.4,20.5!'));
    piece('upper bill', 'grey', polygon('10,21.4 26,20.4 26,12 12,12'), bill);
    piece('eye ring', 'aqua', circle(32.4, 17.6, 3));
    piece('eye', 'black', circle(32.2, 17.6, 2.3));
    piece('eye glint', 'silver', circle(31.5, 16.8, 0.7));
  },
});
