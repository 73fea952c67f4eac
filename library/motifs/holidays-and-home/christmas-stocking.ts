import {
  along,
  band,
  defineMotif,
  grow,
  limb,
  mirror,
  petal,
  place,
  puff,
  radial,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Known by its fur cuff, patched heel and toe, and the treats peeking out.
export default defineMotif({
  title: 'Christmas Stocking',
  tags: ['xmas', 'sock', 'holiday', 'december', 'candy cane', 'gift', 'mantel', 'red'],
  sizeIn: 12,
  draw(piece) {
    piece('hanging loop', 'gold', band(petal(72, 28, -52, 20, 10), 2));
    const cane = piece('candy cane', 'white', limb('47,30,5 43,12 39,4 32,3 28,8 29,14'));
    piece(
      'candy stripe',
      'red',
      unite(
        ...along('45.4,22 43,12 39,4 32,3 28,8 28.6,12.6', 6).map(({ x, y, degrees }) =>
          place(rectangle(-1.3, -4, 2.6, 8), { x, y, turn: degrees + 25 }),
        ),
      ),
      cane,
    );
    const onGift = (shape: Region): Region => place(shape, { x: 60, y: 21, turn: 12 });
    piece('gift', 'sea', onGift(rectangle(-9, -9, 18, 20)));
    piece('gift ribbon', 'yellow', onGift(unite(rectangle(-1.8, -10, 3.6, 20), mirror(petal(-0.6, -9, -36, 11, 6)))));
    const sock = piece(
      'stocking',
      'red',
      spline('39,34! 72,36! 70,56 72,74 70,87 58,94 42,101 26,104 16,97 18,86 30,79 39,70 40,52'),
    );
    piece('stocking shadow', 'wine', rim(sock, -5, -3));
    piece('stocking light', 'scarlet', stroke('43,44,0 43.6,60,3.4 41,74,4 30,83,0'));
    for (const [name, outline] of [
      ['heel', '62,79 74,72 82,88 62,98'],
      ['toe', '22,83 30,91 32,106 10,106 8,88'],
    ] as const) {
      piece(`${name} trim`, 'gold', puff(outline, 16, 3, 0), sock);
      piece(name, 'forest', spline(outline), sock);
    }
    piece(
      'snowflake',
      'white',
      place(radial(unite(limb('0,0,1.6 0,-10.6'), limb('-2.8,-8.6,1.4 0,-5.6! 2.8,-8.6')), 6), { x: 55.6, y: 63 }),
    );
    const cuff = piece('cuff shadow', 'silver', puff('37,28! 74,29! 73,43! 37,42!', 20, 3.6, 0.15));
    piece('cuff', 'white', puff('38,28! 71,29! 69,38! 38,38!', 16, 3.3, 0.2, 3), grow(cuff, -0.8));
  },
});
