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
  title: 'Mardi Gras Mask',
  tags: ['mask', 'mardi gras', 'carnival', 'masquerade', 'new orleans', 'feathers', 'beads', 'costume', 'party'],
  sizeIn: 14,
  draw(piece) {
    for (const [degrees, length, bend, fabric, vein] of [
      [-152, 44, 4, 'moss', 'lime'],
      [-44, 46, -4, 'moss', 'lime'],
      [-126, 52, 4, 'gold', 'orange'],
      [-69, 54, -4, 'gold', 'orange'],
      [-93, 60, -4, 'plum', 'lilac'],
    ] as const) {
      const notches = [0.5, 0.68].flatMap(at => [
        leaf(length * at + 8, bend + 11, -135, 11, 2.6),
        leaf(length * at + 4, bend - 11, 135, 11, 2.6),
      ]);
      const plume = subtract(
        stroke(
          `0,0,3 ${length * 0.3},${bend * 0.8},11 ${length * 0.6},${bend},15 ${length * 0.84},${bend * 0.3},10 ${length},${-bend * 0.8},0`,
        ),
        ...notches,
      );
      const pose = { x: 45, y: 58, turn: degrees };
      piece('plume', fabric, place(plume, pose));
      piece('quill', vein, place(stroke(`0,0,2 ${length * 0.5},${bend},2 ${length * 0.88},0,0`), pose));
    }
    const wear = (shape: Region): Region => place(shape, { x: 46, y: 66, turn: -7 });
    piece('stick', 'gold', wear(limb('-33,6,2.6 -37,44,2.2')));
    piece('ribbon', 'moss', wear(stroke('37,-4,2 44,6,3.6 40,17,2 45,27,3.6 41,38,0')));
    piece('beads', 'lime', wear(scallops('-30,12 -18,27 0,32 18,27 30,12', 17, 2.7)));
    const mask = mirror(spline('-.1,-8! 12,-13 28,-12.6 44,-19! 41,-2 33,12 20,17 9,13.6 -.1,7!'));
    const eyes = mirror(spline('7.4,3! 14,-3 23,-4 31,-4.6! 26,4 17,6.4'));
    piece('gold braid', 'gold', wear(subtract(mask, eyes)));
    const face = piece('mask', 'purple', wear(subtract(grow(mask, -2), grow(eyes, 1.7))));
    piece('cheek shine', 'lilac', wear(mirror(stroke('11,10,0 22,11.6,2.4 34,3,0'))), face);
    piece(
      'crest',
      'gold',
      wear(unite(leaf(0, -6, -90, 21, 8), mirror(stroke('0,-7,3 5,-16,4.4 10,-18,3 12,-14,0')), ellipse(0, -7, 5, 6))),
    );
    piece('jewel', 'moss', wear(ellipse(0, -7.6, 3, 4)));
  },
});
