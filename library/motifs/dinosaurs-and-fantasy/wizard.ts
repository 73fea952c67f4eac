import {
  arc,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  rim,
  spline,
  star,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Wizard',
  tags: ['magician', 'sorcerer', 'mage', 'magic', 'fantasy', 'staff', 'spell', 'fairy tale', 'halloween'],
  sizeIn: 18,
  draw(piece) {
    piece('glow', 'gold', star(14, 17, 8, 12, 5.6));
    piece(
      'staff',
      'bark',
      unite(stroke('20,108,2 18,80,2.4 17,56,2.4 15,38,2.6 14,23,3.4'), arc(14, 17, 5, 10, 170, 2)),
    );
    piece('crystal', 'white', circle(14, 17, 4.4));
    piece('cloak', 'plum', spline('42,38! 62,37 70,52 77,74 86,90 96,96! 84,101 72,100 60,104! 36,100!'));
    piece(
      'shoes',
      'bark',
      spline('27,103! 32,104 38,100! 62,100! 68,104 73,103! 69,108 56,108! 55,103! 45,103! 44,108! 31,108'),
    );
    const robe = piece(
      'robe',
      'blue',
      spline('41,39 58,38 63,50 63,68 67,86 74,102! 62,103.6 52,106 41,103.6 29,103! 35,84 37,62'),
    );
    piece(
      'robe folds',
      'navy',
      unite(
        spline('56,40! 58,70 61,90 64,108! 80,108! 70,40!'),
        stroke('51,76,0 52,92,3 55,106,6'),
        stroke('42,80,0 40,94,2.4 39,106,4'),
        stroke('28,103,3 41,103.6 52,106 66,103'),
      ),
      robe,
    );
    piece('raised sleeve', 'navy', spline('42,39! 33,46 22,50! 22,61 26,74! 33,64 41,58!'));
    piece('raised cuff', 'gold', stroke('22.4,49.4,2.6 22.4,61,3 26,74,1'));
    piece('hand on staff', 'dawn', spline('22,51 18,49.4 14,50.6 13.6,55 16,57.4 21.6,56'));
    piece(
      'open hand',
      'dawn',
      weld(unite(spline('76,57! 81,55.6 88,52! 86.6,56.6 82,60 77,61!'), limb('80,57,2.4 81,52.4,1.6')), 0.3),
    );
    piece('sleeve', 'navy', spline('56,38! 63,41 68,52 77,55! 78,66 74,79! 68,68 59,60 56,50'));
    piece('cuff', 'gold', stroke('77,54.4,2.6 77.6,66,3 74,79,1'));
    piece('hair', 'silver', spline('40,25! 59,25! 61,34 65,42! 58,42 38,42 34,41! 38,34'));
    piece('face', 'dawn', spline('41,24! 56,24! 56.4,33 53,40 44,40 41,33'));
    const beard = piece(
      'beard shade',
      'silver',
      spline('40.6,32! 44,36 48,35 53,36 57,31! 59,42 57,54 52,64 51,71 54,77! 46,72 43,63! 41,65! 38,53 38,42'),
    );
    piece(
      'beard',
      'white',
      unite(
        stroke('48,40,8 47.6,54,6 47,65,3.6 51,74,0'),
        stroke('44,39,5 41.6,48,4 42,60,0'),
        stroke('52,39,6 54.6,47,4.4 52,60,0'),
      ),
      beard,
    );
    piece('mouth', 'plum', ellipse(48, 38.6, 2.6, 1.6));
    piece('moustache', 'white', unite(leaf(48.6, 35.6, 152, 12, 3.6, -0.8), leaf(47.4, 35.6, 28, 12, 3.6, 0.8)));
    piece('nose', 'coral', spline('48,31.4! 49.8,34.6 48,35.8 46.2,34.6'));
    piece('eyebrow', 'white', unite(leaf(46.4, 28.4, 172, 6.4, 2, 0.6), leaf(49.8, 28.4, 8, 6.4, 2, -0.6)));
    piece('eye', 'navy', unite(ellipse(44.4, 30.6, 1, 1.2), ellipse(51.8, 30.6, 1, 1.2)));
    const hat = piece('hat', 'blue', spline('39,25! 44,12 50,2 58,-2 65,1 69,8! 63,4.6 58,6 57,14 59,25!'));
    piece('hat shadow', 'navy', rim(hat, -3.4, 0));
    piece('brim', 'navy', spline('28,28! 37,23 49,21.6 61,23 71,29! 60,28.4 49,27 38,28'));
    piece('moon', 'gold', subtract(circle(49.6, 15, 3.8), circle(51.6, 13.8, 3.2)));
    piece(
      'star',
      'gold',
      unite(star(42, 79, 5, 3.6, 1.7), star(57, 85, 5, 4, 1.8), star(46, 96, 5, 3.6, 1.7), star(87, 43, 5, 5, 2.2)),
    );
  },
});
