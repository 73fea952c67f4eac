import {
  circle,
  defineMotif,
  feathers,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A crestless scarlet bird with jet wings and tail and a pale, stout bill, leaning out from an oak twig.
export default defineMotif({
  title: 'Scarlet Tanager',
  tags: ['tanager', 'bird', 'songbird', 'red', 'black wings', 'woodland', 'migration', 'spring'],
  sizeIn: 13,
  pack: '2027-05',
  scenery: ['twig', 'oak leaf', 'leaf vein'],
  draw(piece) {
    piece('twig', 'bark', unite(stroke('16,82,4.4 44,73,4 68,69,3 84,70,2'), stroke('48,73,2 58,80,1.6')));
    const oak = mirror(
      spline('-.1,1! 5,-4 6,-8 3,-8.4! 8,-12 8.4,-16 3.6,-16! 6.6,-21 6,-24 2.6,-23.4! 2,-28 -.1,-29.6!'),
    );
    for (const pose of [
      { x: 80, y: 70, turn: 36 },
      { x: 56, y: 79, turn: 108 },
    ]) {
      piece('oak leaf', 'moss', place(oak, pose));
      piece('leaf vein', 'lime', place(stroke('0,0,1.8 0,-12,1.5 0,-26,0'), pose));
    }
    piece(
      'leg',
      'char',
      unite(limb('48,58,2.2 47,65,1.8 51,71,1.7! 52,74.4,1.4'), limb('57,57,2.2 57,63,1.8 61,69,1.7! 62,72.4,1.4')),
    );
    const tail = piece('tail', 'black', spline('30,48! 2,61! 4,65 8,66! 9,70! 36,57!'));
    piece('tail edge', 'char', leaf(30, 53, 152, 25, 3), tail);
    const body = piece(
      'body',
      'scarlet',
      spline('81,19! 76,12 67,10 59,14 53,23 40,32 30,46 21,59! 36,59 50,62 65,57 75,45 78,33 81,26!'),
    );
    piece('belly shade', 'wine', spline('20,59! 34,50 48,49! 43,55! 54,55! 52,58! 66,53 76,42! 72,64 40,68'), body);
    piece('breast light', 'orange', spline('74,30! 74,38 70,46 65,49! 67,43! 63,45! 67,37'));
    piece('crown light', 'orange', stroke('59,19,0 64,14,2.4 70,13,2.2 75,15,0'));
    const wing = piece('wing', 'black', spline('61,33 55,27 45,29 32,41 17,55! 36,53 51,48 59,41'));
    piece(
      'wing feathers',
      'char',
      unite(
        leaf(49, 34, 145, 30, 2.8),
        leaf(51, 38, 153, 30, 2.8),
        leaf(53, 42, 158, 21, 2.6),
        feathers('52,30 57,37', 3, 150, 140, 11, 5),
        limb('52,31,3 56,37'),
      ),
      wing,
    );
    const bill = piece('bill', 'sand', spline('80,18.6! 86,20 91,24! 86,26.4 79.6,27! 78,23.4!'));
    piece('lower bill', 'bark', polygon('77,23.4 92,24 86,29 78,29'), bill);
    piece('eye', 'black', circle(72, 20.4, 2.4));
    piece('eye glint', 'sand', circle(72.7, 19.6, 0.7));
  },
});
