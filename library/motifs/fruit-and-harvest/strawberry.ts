import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  move,
  petal,
  place,
  radial,
  spline,
  star,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Strawberry',
  tags: ['berry', 'strawberries', 'fruit', 'garden', 'summer', 'jam', 'blossom', 'red'],
  sizeIn: 10,
  draw(piece) {
    piece('stem', 'moss', unite(stroke('47,34,2.8 52,18,2.4 64,8,2.4 76,6,2.8'), stroke('60,11,2 74,20,2 82,38,2')));
    for (const degrees of [150, 250, 200]) {
      const posed = (shape: Region): Region => place(shape, { x: 53, y: 16, turn: degrees + 14 });
      piece(
        'leaf',
        degrees === 200 ? 'moss' : 'forest',
        posed(
          unite(
            petal(0, 0, 0, 28, 16),
            tufts('9,-3 16,-5 22,-2', 4, -48, -10, 8, 4.4),
            tufts('9,3 16,5 22,2', 4, 48, 10, 8, 4.4),
          ),
        ),
      );
      piece('leaf vein', 'lime', posed(leaf(0, 0, 0, 25, 2.6)));
    }
    const hanging = (shape: Region): Region => place(shape, { x: 46, y: 37, turn: 12 });
    const berry = piece(
      'berry',
      'wine',
      hanging(spline('0,0 16,-1 27,9 27,26 17,45 6,58 -4,58 -16,45 -27,26 -27,9 -16,-1')),
    );
    piece('berry cheek', 'scarlet', move(berry, -4, -3.6), berry);
    piece('berry glow', 'coral', hanging(stroke('-17,7,0 -21,19,6 -16,33,4.4 -8,46,0')));
    for (const [guide, count] of [
      ['-19,19 0,22 18,19', 5],
      ['-14,30 0,32 13,30', 4],
      ['-9,40 0,41.6 8,40', 3],
      ['-4,49 3,49.6', 2],
    ] as const)
      for (const { x, y } of along(guide, count)) piece('seed', 'yellow', hanging(ellipse(x, y, 1.1, 1.9, x * 0.8)));
    const cap = piece(
      'cap',
      'forest',
      hanging(
        unite(
          circle(0, 0, 4),
          ...[
            [-8, 24],
            [28, 23],
            [66, 18],
            [110, 18],
            [150, 23],
            [188, 24],
          ].map(([degrees = 0, length = 0]) => leaf(0, 0, degrees, length, 8.4)),
        ),
      ),
    );
    piece(
      'cap light',
      'lime',
      hanging(unite(circle(0, 0, 2), ...[-8, 28, 66, 110, 150, 188].map(degrees => leaf(0, 0, degrees, 14, 3.2)))),
      cap,
    );
    piece(
      'blossom shadow',
      'mist',
      place(unite(circle(0, 0, 6), radial(petal(0, 0, 0, 16.4, 14), 5)), { x: 85, y: 38 }),
    );
    piece('blossom', 'white', place(unite(circle(0, 0, 6), radial(petal(0, 0, 0, 15, 11), 5)), { x: 85, y: 38 }));
    piece('stamens', 'gold', star(85, 38, 10, 7, 4.2));
    piece('blossom center', 'lime', circle(85, 38, 3));
  },
});
