import {
  defineMotif,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  petal,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
} from '../../src/kit';

// A scrolled red sleigh on golden runners, loaded for the night.
export default defineMotif({
  title: "Santa's Sleigh",
  tags: ['christmas', 'sleigh', 'santa', 'presents', 'gifts', 'toy sack', 'sled', 'winter'],
  sizeIn: 16,
  pack: '2027-12',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, -8));
      return shape;
    };
    piece(
      'far runner',
      'rust',
      unite(limb('16,82,2.4 60,82 88,81 101,73 102,64'), limb('36,70,2.2 34,82'), limb('72,70,2.2 77,81')),
    );
    piece('far side', 'wine', spline('16,28! 30,34 50,47 72,46 84,36 93,36! 84,64! 24,64!'));
    const sack = piece(
      'toy sack',
      'forest',
      spline('20,50 17,33 24,21 31,16! 25,6! 32,7.6 37,4 44,7! 39,16! 49,24 54,40 48,58'),
    );
    piece('sack light', 'moss', unite(stroke('33,17,2 25,27,5 24,40,0'), stroke('35,17,2 41,27,3.6 42,40,0')), sack);
    piece('sack cord', 'gold', unite(limb('30,16.6,2.2 40,16.6'), limb('39,16.6,1.6 46,17 50,22,2.6')));
    for (const [x, y, degrees, size, fabric, ribbon] of [
      [55, 41, -6, 1.1, 'parch', 'red'],
      [70, 50, 14, 0.95, 'sea', 'gold'],
    ] as const) {
      const pose = { x, y, turn: degrees, scale: size };
      piece('gift', fabric, place(rectangle(-8, -10, 16, 28, 1), pose));
      piece(
        'ribbon',
        ribbon,
        place(
          mirror(unite(rectangle(-1.4, -11, 2.8, 29), rectangle(-1, -3, 9, 2.6), petal(0, -10, -36, 9, 5.4))),
          pose,
        ),
      );
    }
    piece(
      'runner',
      'gold',
      weld(
        unite(
          limb('3,85,2.4 10,88,3.2 50,88 80,88 94,81 96,70 90,67,2.6 88,72,2.4'),
          limb('29,73,3 27,81 21,88'),
          limb('29,73,3 31,81 37,88'),
          limb('64,73,3 62,81 56,88'),
          limb('64,73,3 66,81 72,88'),
        ),
        0.8,
      ),
    );
    const body = piece(
      'sleigh',
      'red',
      spline('7,29! 19,29 29,39 37,53 52,58 68,56 77,46 83,37 91,38! 87,49 84,64 72,76 48,77 24,76 13,66 11,46'),
    );
    piece('sleigh shade', 'wine', subtract(body, move(body, -2, -5)));
    piece(
      'gilt edge',
      'gold',
      limb('7,35,2.4 3,33,2.8 5,27.6,3.2 18,28.6 29,39 37,53 52,58 68,56 77,46 83,36.6 92,35 94,41,2.8 90,43,2.4'),
    );
    piece(
      'scrollwork',
      'gold',
      unite(
        limb('23,54,2 25,50 20,47 17,54 24,64 42,67 62,67,1.8 76,61,1'),
        leaf(34, 66, -134, 10, 3.6),
        leaf(52, 67, -24, 10, 3.4),
      ),
    );
  },
});
