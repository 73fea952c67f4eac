import {
  defineMotif,
  grow,
  limb,
  mirror,
  place,
  polygon,
  range,
  rim,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A spindle-back rocker, turned three-quarters, with a patchwork quilt over its arm.
export default defineMotif({
  title: 'Rocking Chair',
  tags: ['rocker', 'porch', 'furniture', 'nursery', 'grandma', 'quilt', 'cozy', 'home', 'wood'],
  sizeIn: 14,
  pack: '2027-02',
  draw(piece) {
    piece(
      'far rocker',
      'brown',
      unite(
        limb('4,80,2.2 22,89,3.2 46,90,3.2 72,82,2.2'),
        limb('24,64,3.4 21,76,4 20,88,2.6'),
        limb('52,62,3.2 56,87,2.6'),
        limb('21,78,2 44,84'),
      ),
    );
    piece('far arm', 'brown', unite(limb('52,38,2.8 36,41,3 21,41,4'), limb('25,42,2.2 25,52,3.4 25,63,2.2')));
    piece(
      'spindles',
      'tan',
      unite(
        stroke('50,59,3 72,63'),
        ...range(4).map(index =>
          limb(
            `${53.6 + index * 4.6},${59 + index},1.8 ${57 + index * 5.2},36,2.2 ${62 + index * 5.4},${10 + index},1.6`,
          ),
        ),
      ),
    );
    piece('back post', 'bark', unite(limb('49,60,3.2 52,36,3.4 57,8,2.8'), limb('73,65,3.4 78,40,3.6 84,13,3')));
    const crest = piece('crest rail', 'bark', spline('53,7 57,3 63,3 72,1 80,5 87,8 88,14 84,17 70,13.6 56,12'));
    piece(
      'carved heart',
      'cream',
      place(mirror(spline('-.1,-1.4! 1.6,-3.2 3.8,-2.4 3.2,1 -.1,3.8!')), { x: 71, y: 7.4, turn: 10 }),
      crest,
    );
    piece(
      'near rocker',
      'bark',
      unite(
        limb('24,90,2.4 44,99,3.6 70,99,3.6 99,87,2.4'),
        limb('46,70,3.6 44,84,4.4 43,98,2.8'),
        limb('72,66,3.6 76,82,4 79,96,2.8'),
        limb('44,85,2.2 76,82'),
      ),
    );
    piece('seat', 'bark', soften(polygon('18,62 50,56 77,62 76,67 45,74 18,66'), 1.6));
    const cushion = piece('cushion', 'red', spline('22,60 34,56 50,54 64,57 72,61 60,66 45,69 32,65'));
    piece('cushion shadow', 'wine', rim(cushion, 0, -2.6));
    piece('near arm', 'bark', unite(limb('77,44,3 60,47,3.4 43,47,4.6'), limb('47,48,2.4 47,59,3.8 47,70,2.4')));
    const quilt = piece('quilt binding', 'indigo', spline('53,45! 63,43 75,41.4! 76,58 79,76! 67,78 55,82! 54,62'));
    const top = piece('quilt', 'parch', grow(quilt, -1.6));
    for (const [index, fabric] of (['red', 'sea', 'gold', 'red', 'sea', 'gold'] as const).entries()) {
      const [column, row] = [index % 2, Math.floor(index / 2)];
      piece(
        'patch',
        fabric,
        place(polygon('0,-5.4 4.6,0 0,5.4 -4.6,0'), {
          x: 59.6 + column * 9.8 + row * 1.1,
          y: 51 + row * 11.2 - column * 1.8,
          turn: -7,
        }),
        top,
      );
    }
  },
});
