import { circle, defineMotif, ellipse, leaf, limb, polygon, spline, stroke, unite } from '../../src/kit';

// Known by its flaming crest, white neck stripe and chisel bill, braced on a trunk by its tail.
export default defineMotif({
  title: 'Pileated Woodpecker',
  tags: ['woodpecker', 'red crest', 'tree trunk', 'forest', 'woodland', 'woods', 'drumming', 'black'],
  sizeIn: 16,
  scenery: ['trunk', 'bark shadow', 'fresh wood', 'hole'],
  draw(piece) {
    const trunk = piece('trunk', 'tan', spline('69,4! 74,8! 78,0! 82,6! 88,3! 87,50 90,100! 63,100! 67,60'));
    piece(
      'bark shadow',
      'bark',
      unite(
        polygon('83,0 92,0 92,101 78,101 82,76 79,80 83,46 80,50'),
        leaf(71, 108, -87, 44, 3.6),
        leaf(77, 40, 92, 24, 2),
      ),
      trunk,
    );
    piece('fresh wood', 'cream', ellipse(75.6, 26, 5.4, 9));
    piece('hole', 'brown', ellipse(76.2, 26, 3.6, 6.8));
    piece(
      'foot',
      'char',
      unite(
        limb('52,60,3 59,62,2.2! 67,55,1.8'),
        limb('69,49.6,1.1 67,55,1.8! 69,60,1.1'),
        limb('67,55,1.6 72,52.6,1.1'),
      ),
    );
    piece('tail', 'black', spline('43,70! 54,68! 60,81 69,93! 62,91! 65,97! 52,86'));
    const body = piece(
      'body',
      'black',
      spline('54,17! 49,12 40,11 34,16 35,24 37,31 33,42 33,57 41,74 52,77! 57,66 58,52 54,41 48,33 48,27 54,23.6!'),
    );
    piece(
      'face and neck stripe',
      'white',
      spline('55,18! 46,15 36,16! 37,23 39.4,29 41,37 48,45 51,55! 52.6,45 46,36 44,29 48,27.4! 55,24!'),
      body,
    );
    piece('eye stripe', 'black', stroke('52,18,1.6 46,18,4 40,18.6,3.8 34,21,3.6'), body);
    piece('jaw stripe', 'black', stroke('50,23.4,2 45,25.4,2.4 44.6,30,2.8 48,35,2'), body);
    piece('mustache', 'red', leaf(54.6, 22, 160, 9.4, 2.8));
    const crest = piece(
      'crest',
      'red',
      spline('55,17.4! 51,11.4 43,8 35,6.4 26,4.6! 30,9! 27,10! 32,13! 30.6,15! 35,16.6 44,14.6 50,15.6'),
    );
    piece('crest light', 'orange', leaf(50, 12.4, -166, 19, 2.6, 1.8), crest);
    const wing = piece('wing', 'char', spline('39,39 46,45 50,57 49,70 44,84! 36,70 31.6,56 33,44'));
    piece('wing flash', 'white', leaf(47, 54, 88, 13, 3.6, -0.6), wing);
    piece(
      'flight feathers',
      'black',
      unite(leaf(34, 52, 72, 23, 3, 1), leaf(39, 52, 81, 30, 3.2), leaf(44, 52, 85, 22, 3, -1), ellipse(39, 53, 6, 2)),
      wing,
    );
    piece(
      'shoulder sheen',
      'steel',
      spline('39,40 45,45 47.6,55! 44,52! 43,59! 39.6,54! 37,59! 35,53! 32.6,55! 33.6,45'),
    );
    piece('bill', 'grey', spline('53.6,17.2! 62,19.2 70.6,22! 62,23 53.6,23! 52,20.4!'));
    piece('lower bill', 'char', polygon('52,20.4 70.6,22 62,23.2 53.6,23.2'));
    piece('eye', 'yellow', circle(46.6, 18, 1.6));
    piece('pupil', 'black', circle(46.8, 18, 0.9));
  },
});
