import {
  circle,
  defineMotif,
  grow,
  leaf,
  limb,
  move,
  place,
  polygon,
  radial,
  rim,
  soften,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// An old-fashioned packet, lettered SEEDS, with its flap open and a few seeds spilled.
export default defineMotif({
  title: 'Seed Packet',
  tags: ['seeds', 'garden', 'planting', 'sowing', 'sunflower', 'vintage', 'spring', 'potting shed'],
  sizeIn: 13,
  pack: '2027-05',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 42, y: 52, turn: -9 });
    piece('flap', 'tan', tilted(soften(polygon('-31,-38 -25,-52 25,-52 31,-38 31,0 -31,0'), 2)));
    const packet = piece(
      'packet',
      'red',
      tilted(spline('-32,-42! 0,-40.6 32,-42! 32.6,0 32,44! 0,44.6 -32,44! -32.6,0')),
    );
    piece('label', 'parch', grow(packet, -2.8));
    const picture = piece('picture', 'blue', tilted(spline('-25,37! -25,-5! -15,-14 0,-17 15,-14 25,-5! 25,37!')));
    const letterS = limb('3,-4.6,2.5 0,-6 -3,-3.4 0,0 3,3.2 0,6 -3.2,4.6');
    const letterE = unite(limb('3,-6,2.5! -2.6,-6! -2.6,6! 3,6!'), limb('-2.6,0,2.4 2,0'));
    const letterD = unite(limb('-3,-6,2.5 -3,6'), limb('-3,-6,2.5 1.6,-4.6 3.4,0 1.6,4.6 -3,6'));
    [letterS, letterE, letterE, letterD, letterS].forEach((letter, index) => {
      const step = index - 2;
      piece(
        'letter',
        'forest',
        tilted(place(letter, { x: step * 10.6, y: -27.6 + step * step * 0.8, turn: step * 7 })),
      );
    });
    piece(
      'stalk',
      'lime',
      tilted(unite(stroke('0,10,3 1,26 0,40'), leaf(0, 36, -155, 22, 9, 2), leaf(0, 36, -25, 22, 9, -2))),
      picture,
    );
    const rays = radial(spline('0,0! 11,-3.8 19.6,0! 11,3.8'), 10);
    piece('back petals', 'orange', tilted(place(rays, { y: 6, turn: 18 })));
    piece('petals', 'yellow', tilted(move(rays, 0, 6)));
    const center = piece('flower center', 'brown', tilted(circle(0, 6, 8)));
    piece('center light', 'tan', rim(grow(center, -1.6), 1.8, 1.8));
    for (const pose of [
      { x: 88, y: 68, turn: 20 },
      { x: 91, y: 86, turn: -50 },
      { x: 75, y: 93, turn: 70 },
    ]) {
      piece('seed', 'brown', place(spline('0,-7.6! 4,1 0,6.4 -4,1'), pose));
      piece('seed stripe', 'parch', place(leaf(0, 4.4, -90, 9, 1.8), pose));
    }
  },
});
