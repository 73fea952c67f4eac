import {
  circle,
  defineMotif,
  feathers,
  leaf,
  limb,
  mirror,
  place,
  spline,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

// A nestling pair, known by their sunset faces, hooked bills and stubby blue tails.
export default defineMotif({
  title: 'Lovebirds',
  tags: ['parrot', 'pair', 'couple', 'valentine', 'love', 'wedding', 'anniversary', 'tropical', 'green'],
  sizeIn: 14,
  pack: '2027-02',
  scenery: ['leaf', 'branch'],
  draw(piece) {
    piece(
      'leaf',
      'forest',
      unite(leaf(-38, 72, -150, 17, 8, 1), leaf(38, 71, -40, 17, 8, -1), leaf(36, 72, 30, 15, 7, 1)),
    );
    piece('branch', 'bark', limb('-44,73,2.4 -20,71,3.6 12,72,3.8 42,71,2.4'));
    for (const [pose, face, brow] of [
      [{ x: -21.6, y: 70, turn: 1, scale: 1.02 }, 'orange', 'red'],
      [{ x: 16.6, y: 70.6, turn: 3, flip: true, scale: 0.92 }, 'yellow', 'orange'],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece('tail', 'blue', posed(feathers('-9,-12 -7,-11 -5,-10', 3, 116, 108, 36, 6)));
      const body = piece(
        'body',
        'lime',
        posed(spline('4,-62 13,-59 17,-51 15,-42 18,-30 16,-15 7,-4 -4,-2 -13,3! -16,-14 -15,-30 -9,-44 -6,-56')),
      );
      piece(
        'belly shading',
        'moss',
        posed(unite(spline('-20,-20 0,-12 16,-14 10,4 -18,6'), tufts('0,-10 7,-10 13,-13', 3, -70, -76, 10, 4.4))),
        body,
      );
      piece(
        'face',
        face,
        posed(unite(spline('0,-64 20,-62 20,-40 8,-37 -1,-44 -3,-54'), tufts('3,-43 9,-40 16,-41', 4, 96, 80, 11, 5))),
        body,
      );
      piece('forehead', brow, posed(spline('1,-64 20,-62 19,-51 12,-54 6,-57.6')), body);
      const wing = piece('wing', 'forest', posed(spline('-6,-40 2,-36 4,-24 -4,-10 -21,2! -19,-16 -14,-33')));
      piece(
        'flight feathers',
        'sea',
        posed(unite(leaf(-3, -27, 120, 28, 3.4, -1.6), leaf(-9, -29, 109, 25, 3.2))),
        wing,
      );
      piece(
        'shoulder',
        'moss',
        posed(
          unite(spline('-7,-41 1,-37 2,-30 -6,-29 -13,-33'), feathers('-11,-34 -6,-32 0,-33', 3, 112, 102, 12, 5.6)),
        ),
      );
      piece(
        'bill',
        face === 'yellow' ? 'red' : 'wine',
        posed(spline('14.6,-54! 19,-52 20.6,-47.6 18,-42! 16,-46 12.4,-48!')),
      );
      piece('eye ring', 'white', posed(circle(7, -52, 2.9)));
      piece('eye', 'black', posed(circle(7.2, -52, 1.9)));
      piece('foot', 'grey', posed(unite(limb('2,-4,2 0,0,1.6 0,3,1.3'), limb('2,-4,2 4,0,1.6 4,3,1.3'))));
    }
    piece('heart', 'red', place(mirror(spline('-.1,-3! 3,-6.6 7,-5.6 7.6,-1 4,4 -.1,8!')), { x: 5, y: 0, turn: 14 }));
  },
});
