import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  mirror,
  move,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pumpkin',
  tags: ['squash', 'gourd', 'fall', 'autumn', 'harvest', 'thanksgiving', 'halloween', 'orange'],
  sizeIn: 12,
  draw(piece) {
    piece('far lobes', 'rust', unite(ellipse(37, 40, 17, 13, -10), ellipse(64, 40, 17, 13, 10)));
    for (const [outline, gleam] of [
      ['36,34 19,33 6,44 3,62 10,79 26,88 40,80', '18,38,0 9.6,48,3.4 8,64,0'],
      ['64,34 81,34 94,45 97,63 90,80 74,88 60,80', '80,38,0 89,46,2.6 92,58,0'],
      ['46,37 31,36 20,48 18,67 25,85 39,92 50,82', '33,40,0 25,50,4.4 24,70,0'],
      ['54,37 69,36 80,48 83,67 76,85 62,92 50,82', '66,40,0 74,49,3.4 77,65,0'],
      ['50,37 60,42 66,60 63,82 51,94 38,83 34,61 40,42', '48,42,0 42,54,6 42,66,4 45,79,0'],
    ] as const) {
      const lobe = piece('lobe shadow', 'rust', spline(outline));
      piece('lobe', 'orange', intersect(grow(lobe, -1.6), move(lobe, -1.6, -6)));
      piece('lobe highlight', 'yellow', stroke(gleam));
    }
    piece('tendril', 'moss', limb('54,31,1.8 65,23,1.6 77,24,1.4 85,19,1.4 83,12,1.3 77,14,1.3 79,18,1.2'));
    const stem = piece(
      'stem',
      'brown',
      spline('40,38! 46,31 48,19 57,8! 64,13! 56,21 55,31 61,38! 54,37.6! 50,41! 47,37.6!'),
    );
    piece('stem ridge', 'tan', stroke('46,36,0 49.6,29,2.4 51,20,2.4 59,11,1.4'), stem);
    const onLeaf = (half: Region): Region => place(mirror(half), { x: 44, y: 29, turn: 96 });
    piece('leaf', 'forest', onLeaf(spline('-.1,2! 7,-2 15,3! 10,8! 15,12 16,20! 7,19! 5,26 -.1,31!')));
    piece(
      'leaf veins',
      'lime',
      onLeaf(
        unite(stroke('0,-3,2 0,14,1.8 0,27,0'), stroke('0,4,1.7 7,12,1.6 13,17.6,0'), stroke('0,4,1.7 6,3,1.5 12,3,0')),
      ),
    );
  },
});
