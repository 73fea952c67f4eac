import {
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  polygon,
  range,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Canoe',
  tags: ['boat', 'paddle', 'lake', 'camping', 'river', 'north woods', 'summer', 'cabin', 'red'],
  sizeIn: 16,
  scenery: ['lake', 'reeds', 'cattail', 'reflection', 'ripple'],
  draw(piece) {
    piece('lake', 'lake', spline('-2,56! 14,44 50,35 84,32 104,38! 93,44! 101,50! 76,58! 82,62! 44,68 6,66! 14,61!'));
    piece(
      'reeds',
      'forest',
      unite(ellipse(25, 41, 4, 1.4), tufts('22.6,41 27.4,41', 5, -118, -66, 19, 2.4, 1), stroke('26,40,1.1 28,14')),
    );
    piece('cattail', 'brown', limb('27.3,23,2.6 27.8,17'));
    piece('reflection', 'deep', spline('12,58! 50,48 90,40! 86,48! 72,53! 76,55! 54,59! 58,61! 30,63'));
    const inside = piece(
      'inside',
      'tan',
      spline('8,37! 22,38.6 44,33.4 68,28.6 82,26.4 91,21! 84,34 62,45 34,48 18,44'),
    );
    piece(
      'ribs',
      'bark',
      unite(
        stroke('16,47,6 40,46.6,7 64,41.4,7 88,30,4'),
        ...range(8).map(rib => move(stroke('0,-2,1.2 .6,5 4,12'), 26 + rib * 7.2, 37 - rib * 1.5)),
      ),
      inside,
    );
    piece(
      'thwart',
      'cream',
      unite(
        polygon('27,37.6 34,36 42,47 33,47.4'),
        stroke('52,31.6,2 63,43.6'),
        polygon('70,28.2 75,27.6 81,35.4 76,38.4'),
      ),
    );
    const hull = piece(
      'hull',
      'scarlet',
      spline('8,36.6! 19,43.6 36,46.4 60,43.4 81,34 91,20.6! 95,27 93,37 85,44 62,53 34,58.6 15,59 7,54 4.6,45'),
    );
    piece('hull shade', 'wine', rim(hull, -1.6, -4.6), polygon('0,50 60,44 100,20 100,70 0,70'));
    piece(
      'gunwales',
      'sand',
      unite(
        limb('7.6,36.6,1.8 19,43.6,2 36,46.4 60,43.4 81,34 91,20.6,1.5'),
        limb('7.6,36.6,1.6 22,38.4 44,33.4 68,28.6 82,26 91,20.6,1.4'),
      ),
    );
    piece(
      'paddle',
      'gold',
      weld(unite(limb('42,26,1.7 57,53'), limb('40.6,26.4,2 43.4,24.8'), petal(54.6, 48.6, 61, 19, 6.6)), 0.6),
    );
    piece('ripple', 'white', unite(stroke('4,58,0 16,60.6,1.6 40,59,0'), stroke('70,51.6,0 85,45.4,1.6 97,38.6,0')));
  },
});
