import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bigfoot',
  tags: ['sasquatch', 'yeti', 'cryptid', 'legend', 'pacific northwest', 'forest', 'camping', 'ape man'],
  sizeIn: 14,
  draw(piece) {
    const body = unite(
      spline(
        '25,12! 29,4 38,-2! 38.6,0! 42,-1! 48,6 51,15! 59,18 64,27 63,42 64,56 61,66! 59,63.6! 54,72! 52,69.6! 44,76! 41,79 40,88! 38,86! 36,98! 32,95.6! 29,98! 26,95.6! 22,97! 24,87! 22,88! 24,76 29,67! 26.6,67! 35,58! 32,58! 30,49! 28,50! 27,38 28,31! 24,31! 24.6,27! 22,26! 23.6,19',
      ),
      spline(
        '54,17! 65,20 73,28! 70.6,28! 80,38! 77.6,38! 83,50! 81,49.4! 84,60 85,67 81,72 76,71 76.6,66.6! 73,67 73,61! 70,56! 71.6,55.6! 67,48! 68.6,47.6! 58,38!',
      ),
    );
    // The features and fur lines are holes over the dark piece that makes the far limbs.
    piece(
      'back foot',
      'sand',
      unite(
        spline('73,93! 79,84 85,83 87,89 83,99 76,105 65,105! 65,100! 71,98'),
        scallops('67,100 63.6,102.6', 2, 2.5),
      ),
    );
    piece(
      'big foot',
      'sand',
      unite(
        spline('10,94! 21,96 26,92! 35,92! 37.6,101 34,105 21,104.6 7,101!'),
        scallops('11,94.6 7,96 6.4,99.6', 3, 2.6),
      ),
    );
    piece(
      'far arm and leg',
      'brown',
      unite(
        grow(body, -0.6),
        spline(
          '32,28! 24,35 19,44 11,49 5,51 2,57 5,62 9,61 10,58! 14,60! 15,57.6! 21,58! 20.6,55.6! 27,54! 26,52! 36,46!',
        ),
        spline(
          '62,54! 64,66 65,74! 72,76! 70,77.6! 81,83! 78.6,86! 79.6,89.6! 76,90.6! 75,95! 63,91! 64,89.6! 53,85 44,68!',
        ),
      ),
    );
    piece(
      'shaggy coat',
      'rust',
      subtract(
        body,
        stroke('51,26,0 53,34,2 59,40,2.6 65,45,3'),
        stroke('29,31.6,0 37,34,2.4 46,29,0'),
        leaf(62, 25, 50, 9, 1.8),
        leaf(70, 37, 60, 9, 1.8),
        leaf(75, 51, 70, 8, 1.8),
        leaf(56, 48, 90, 9, 1.8),
        leaf(51, 58, 115, 9, 1.8),
        leaf(39, 66, 125, 9, 1.8),
        leaf(32, 79, 100, 9, 1.8),
      ),
    );
    piece(
      'chest fur',
      'tan',
      spline('30,36! 38,37.6 46,35! 50,43 49,53! 46.6,50.6! 43,60! 40.6,55! 37,58! 35,51! 32.6,52! 30.6,44'),
    );
    const onHead = (half: Region): Region => place(mirror(half), { x: 35.4, y: 18, turn: -6 });
    const face = onHead(spline('-.1,-6.4! 4,-8.4 8.4,-6.4 8.8,-1 8,2 9,6 6,11 -.1,12.4!'));
    piece('eyes and smile', 'brown', grow(face, 0.9));
    piece(
      'face',
      'sand',
      subtract(
        face,
        onHead(
          unite(
            ellipse(4, -2.6, 1.5, 1.8),
            spline('-.1,.8! 2.6,1.6 2.4,3.4 -.1,4.2!'),
            limb('0,8,1.6 3,7.4,1.4 5.4,5.6,1'),
          ),
        ),
      ),
    );
  },
});
