import {
  along,
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  move,
  polygon,
  rectangle,
  rim,
  spline,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Pirate Ship',
  tags: ['pirates', 'galleon', 'jolly roger', 'skull and crossbones', 'sailing ship', 'boat', 'adventure', 'kids'],
  sizeIn: 20,
  scenery: ['wave', 'wave crest'],
  draw(piece) {
    piece(
      'masts',
      'brown',
      unite(
        stroke('26,78,2 26,23,1.4'),
        stroke('54,82,2.2 54,0,1.4'),
        stroke('81,70,2 81,27,1.4'),
        stroke('20,74,2.6 -4,60,1.2'),
        stroke('20,74,2 26,78! 54,82! 81,70'),
      ),
    );
    piece('flag', 'red', spline('54,0! 60,1 65,0 73,3! 68,4.6! 72,8.6! 65,7 60,8 54,7!'));
    piece('jib', 'gold', spline('26.4,24.6! 8,41 -2,61.6! 5,58 11,60! 14,43'));
    const aft = piece('aft sail', 'parch', spline('81,31! 95,38! 97,47 102,55! 91,55 81,58!'));
    piece('aft sail stripe', 'red', stroke('88,32,4 89,46,4.6 92,58,5.6'), aft);
    const fore = piece('foresail', 'parch', spline('17,34! 36,32! 33,47 37,65! 26,63 16,67! 12,50'));
    piece(
      'foresail stripe',
      'red',
      unite(stroke('21,32,4 17,50,4.4 21,67'), stroke('30.6,31,4 27,48,4.4 31,66')),
      fore,
    );
    const top = piece('topsail', 'parch', spline('45,12! 64,11! 63,19 67,28! 54,26 42,29! 41.6,20'));
    piece(
      'topsail stripe',
      'red',
      unite(stroke('49.6,10,4 47,20,4.4 48,30'), stroke('58.6,10,4 56.6,19,4.4 59,29')),
      top,
    );
    const main = piece('mainsail', 'black', spline('39,32! 73,30! 70,48 76,69! 57,66 39,71! 33,51'));
    piece('mainsail sheen', 'char', rim(main, 3, 0));
    piece('yard', 'brown', unite(limb('37,32,1.6 75,29.8'), limb('15,34.2,1.4 38,31.8'), limb('43,12,1.4 66,10.8')));
    const bone = unite(rectangle(-11, -1.1, 22, 2.2), mirror(unite(circle(11, -1.2, 1.6), circle(11, 1.2, 1.6))));
    piece('crossbones', 'parch', move(mirror(turn(bone, 22)), 53.4, 57.4));
    piece(
      'skull',
      'parch',
      move(
        subtract(
          unite(ellipse(0, 0, 7.4, 6.8), rectangle(-4.2, 3, 8.4, 7, 1.2)),
          mirror(ellipse(3, 1, 2, 2.2)),
          polygon('0,3.4 1.3,5.8 -1.3,5.8'),
          mirror(rectangle(1, 7.6, 0.9, 4)),
        ),
        53,
        42,
      ),
    );
    const hull = piece(
      'hull',
      'rust',
      spline('10,68! 29,71! 31,76! 48,77 67,74! 68,68! 80,66! 81,61! 100,59! 97,71 92,80 89,94! 28,94! 18,84'),
    );
    piece('lower hull', 'brown', spline('10,80! 32,86 58,87 80,84 100,77! 100,98! 10,98!'), hull);
    piece('gilt rail', 'gold', stroke('9,68,2 29,71! 31,76! 48,77 67,74! 68,68! 80,66! 81,61! 101,59'));
    piece(
      'gun port',
      'black',
      unite(...along('34,81.4 50,82 72,78.4', 4).map(({ x, y }) => rectangle(x - 2, y - 1.8, 4, 3.6, 0.6))),
    );
    piece('cabin window', 'gold', unite(rectangle(84, 67, 3.4, 6, 1.4), rectangle(89.6, 66, 3.4, 6, 1.4)));
    const wave = piece(
      'wave',
      'blue',
      spline(
        '2,96! 11,92 17,85 24,85! 21,89 27,92 36,88 42,88! 40,91 47,93 56,89 62,89! 60,92 67,93 76,88 82,88! 81,91 88,91 94,87 99,88! 97,92 106,96! 80,101 30,101',
      ),
    );
    piece('wave crest', 'aqua', stroke('14,96,0 28,96.6,2.2 40,95,1.6 52,97,2.2 66,96.6,2 78,95,2 96,96,0'), wave);
  },
});
