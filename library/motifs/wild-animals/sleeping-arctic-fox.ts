import { defineMotif, grow, leaf, mirror, move, place, spline, stroke, tufts, unite, type Region } from '../../src/kit';

// Curled nose to tail: known by its white coat, short round ears and huge brush.
export default defineMotif({
  title: 'Sleeping Arctic Fox',
  tags: ['white fox', 'snow fox', 'winter', 'arctic', 'curled', 'asleep', 'tundra', 'snow'],
  sizeIn: 14,
  pack: '2027-01',
  draw(piece) {
    const body = piece('body', 'slate', spline('16,46 28,26 50,15 74,17 91,32 96,52 86,70 54,76 24,68'));
    piece('coat shading', 'silver', move(body, -1, -2), grow(body, -0.9));
    piece(
      'back',
      'white',
      unite(
        spline('30,26 50,14 76,16 88,32 74,29 58,27 44,32'),
        tufts('48,24 62,22 76,25 85,31', 7, 20, 76, 15, 6, -1.4),
      ),
      grow(body, -0.9),
    );
    piece(
      'haunch shadow',
      'mist',
      unite(spline('52,38 62,38 72,42 80,54 76,66 48,68'), tufts('62,40 72,45 76,54', 4, 10, 52, 12, 5, -1)),
    );
    piece(
      'haunch',
      'white',
      unite(spline('59,50 64,43 72,43 76,50 68,54'), tufts('61,50 67,49 73,48', 4, 90, 56, 12, 5, -1)),
    );
    const tail = piece(
      'tail',
      'slate',
      unite(
        spline('91,42! 99,54 96,72 80,85 54,89 28,85 12,76 2,61! 18,66 38,67 60,64 78,60 88,53'),
        tufts('94,66 82,80 60,85 36,83', 7, 104, 196, 14, 6, -1.4),
      ),
    );
    piece('tail shading', 'mist', grow(tail, -0.9));
    piece(
      'tail fur',
      'white',
      unite(
        spline('91,44! 96,54 89,66 72,72 50,75 28,78 14,75 3,62! 18,66 38,67 60,64 78,60 88,53'),
        tufts('92,58 80,68 60,72 34,74', 8, 112, 170, 16, 6, -1.4, 4),
      ),
      grow(tail, -0.9),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 33, y: 47, turn: -14, scale: 1.12 });
    const bothSides = (half: Region): Region => onHead(mirror(half));
    const ears = piece('ear edge', 'slate', bothSides(spline('4,-12! 9,-20 15,-24 18.6,-20 19,-12 17,-4!')));
    piece('ear', 'white', grow(ears, -0.9));
    piece('inner ear', 'grey', bothSides(spline('9,-11! 11.4,-17 15,-20.4! 16.4,-15 15,-8!')));
    const head = piece(
      'head',
      'slate',
      bothSides(
        spline('-.1,-15! 9,-13.6 16,-8 20,-1 24,3! 20.6,4! 23,8.6! 18,8.6! 18.6,12! 11,13 6,16.6 3,20.6 -.1,21.4!'),
      ),
    );
    piece('face', 'white', grow(head, -0.9));
    piece('muzzle shading', 'silver', bothSides(unite(stroke('14,-2,0 8,1.6,6 4.4,7,3 3.4,15,0'))));
    piece('brow tuft', 'silver', bothSides(unite(leaf(0, -13, 90, 10, 2.6), leaf(0, -13, 62, 8, 2.4))));
    piece('closed eye', 'black', bothSides(stroke('4,4,0 7.6,4,1.7 12.6,.4,0')));
    piece('nose', 'black', onHead(spline('-2.8,16.4 0,15.6 2.8,16.4 1.7,19 0,19.8 -1.7,19')));
  },
});
