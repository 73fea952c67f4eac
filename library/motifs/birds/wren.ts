import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  move,
  place,
  scallops,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// Known by its cocked, barred tail, round body and pale eyebrow. It sings with its bill wide open.
export default defineMotif({
  title: 'Wren',
  tags: ['carolina wren', 'house wren', 'jenny wren', 'songbird', 'singing', 'garden', 'backyard', 'brown', 'spring'],
  sizeIn: 10,
  scenery: ['twig', 'leaf'],
  draw(piece) {
    piece('twig', 'bark', unite(limb('18,87,4.4 42,82,3.8 66,82,3.2 84,76,1.8'), limb('68,82,2 76,87,1.6')));
    piece('leaf', 'moss', unite(leaf(83, 76.6, -58, 17, 8, -1), leaf(75, 86.4, 12, 17, 7.6, 1)));
    const foot = unite(
      limb('-4,-14,2.2 0,0,1.7'),
      limb('-3.6,2.4,1.4 0,0,1.8! 3,0.6 4.6,3,1.4'),
      limb('0,0,1.6 0.6,4,1.4'),
    );
    piece('leg', 'char', unite(move(foot, 47, 80), place(foot, { x: 59, y: 80, turn: -8 })));
    const tail = piece('tail', 'rust', spline('28,57! 20,39 12,19! 15,15.6 18,16! 21,13.6 24.6,15! 30,33 40,44!'));
    piece(
      'tail bars',
      'brown',
      unite(
        ...along('19,21 26,38', 4).map(({ x, y }) => place(stroke('-8,1,1.2 0,-0.6,1.8 8,1,1.2'), { x, y, turn: -20 })),
      ),
      tail,
    );
    const body = piece(
      'body',
      'sand',
      spline('77,25! 71,20.6 62,21 55,27 50,36 41,41 30,39! 25.4,51! 31,61.6 41,70 55,72 68,65 75,52 76,40 79,32!'),
    );
    piece('belly shadow', 'tan', spline('22,50! 50,52! 60,58! 54,60! 62,64! 55,65! 60,72! 34,74'), body);
    piece('throat', 'parch', spline('80,28! 62,30 60,40 66,52! 68,47! 71,54! 72,48! 77,52!'), body);
    piece('crown and back', 'rust', spline('79,27! 72,16 54,20 26,38! 22,52! 40,54 56,45 62,36 69,31'), body);
    piece('eyebrow', 'white', stroke('75,25.4,0 68,24.8,2.2 61,27.6,2.4 55,35,0'));
    const wing = piece('wing', 'brown', spline('53,40 59,45 57,54 46,61 26,62! 33,52 42,43'));
    piece(
      'flight feathers',
      'tan',
      unite(leaf(54, 52, 161, 24, 3, -2), leaf(52, 48, 152, 24, 3), leaf(48, 44, 146, 18, 2.8, 1)),
      wing,
    );
    piece('shoulder', 'rust', unite(ellipse(55, 45, 6, 8), feathers('51,41 54,45 57,50', 3, 156, 146, 12, 6)), wing);
    piece('wing spot', 'parch', scallops('44,45 46.6,49.4 49.6,54', 3, 1));
    piece('bill', 'char', spline('77,25.4! 83,23 91,22! 85,24.8 80.4,28.2! 89.6,29.6! 84,30.8 78.6,31.6! 75.6,29!'));
    piece('eye', 'black', circle(68.6, 29, 2.4));
    piece('eye glint', 'white', circle(69.3, 28.3, 0.75));
  },
});
