import { circle, defineMotif, limb, mirror, move, petal, place, puff, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Child with Umbrella',
  tags: ['rain', 'raincoat', 'rain boots', 'puddle', 'april showers', 'spring', 'kid', 'splash'],
  sizeIn: 16,
  scenery: ['puddle', 'ripple', 'raindrop'],
  draw(piece) {
    const head = { x: 45, y: 35.6, turn: -6, scale: 0.8 };
    piece(
      'puddle',
      'sky',
      unite(
        spline('18,97 30,93 50,93 72,93.6 80,97 66,101 46,102 28,101'),
        petal(68, 96, -56, 12, 3.4, 1),
        petal(27, 96, -128, 11, 3.4, -1),
      ),
    );
    piece('ripple', 'blue', stroke('30,97,0 46,99,2 68,97,0'));
    const tilt = { x: 52, y: 20, turn: -20 };
    piece('umbrella lining', 'wine', place(spline('-31,0! 0,-8 31,0! 21,4.6! 10,5 0,7! -10,5 -21,4.6!'), tilt));
    piece('umbrella handle', 'black', limb('43.2,-4,1.5 64.8,55,1.5! 66.2,59,1.5 64.8,61.4,1.5 62.4,60.4,1.5'));
    const canopy = piece(
      'umbrella',
      'red',
      place(
        spline(
          '-32,1! -25,-13 -12,-20.6 0,-22 12,-20.6 25,-13 32,1! 26,-2 20,-1! 14,-4 7,-2! 0,-4.6 -7,-2! -14,-4 -20,-1! -26,-2',
        ),
        tilt,
      ),
    );
    piece(
      'umbrella panel',
      'coral',
      place(mirror(spline('-.1,-22.4! 13,-16 20,0! 7,0! 5,-13 -.1,-21!')), tilt),
      canopy,
    );
    piece('legs', 'bark', unite(limb('43,68,6.4 42,80,5 41,88,4'), limb('48,68,6.4 57,76,5.2 63,81,4')));
    piece(
      'boot',
      'red',
      unite(
        spline('37,83! 45.6,83! 44.8,91.6! 50,93.4 51,97! 37,97! 37.6,91'),
        place(spline('-4,-7! 4.4,-7! 3.8,1.6! 9,3.4 10,7! -4,7! -3.4,1'), { x: 65, y: 82.4, turn: -50 }),
      ),
    );
    piece(
      'face',
      'bark',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), head),
        limb('45,40,4.4 45,46,4.4'),
      ),
    );
    piece('curls', 'black', place(puff('5,-8 -2,-10 -8,-6 -9,2 -6,4 -3,-3', 11, 2.7), head));
    piece('eye', 'black', place(move(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), 0.4, 0.4), head));
    piece('cheek', 'coral', place(circle(4, 5, 1.7), head));
    const coat = piece(
      'raincoat',
      'yellow',
      spline('41,44! 49,44! 53,52 56,62 61,70! 50,74.6 37,75 24,69! 32,60 36,50'),
    );
    piece(
      'coat fold',
      'gold',
      unite(spline('40,44! 38,58 32,74! 20,70! 32,48'), spline('43,58! 45,77! 38,77!'), spline('50,60! 56,74! 51,76!')),
      coat,
    );
    piece('hood', 'gold', spline('50,43.4! 47,47 39,50 32,48 30,42! 36,41 42,43.6'));
    piece('hand', 'bark', limb('59,54.6,3.4 64,53,4.4'));
    piece('sleeve', 'gold', spline('41,51 45,49 50,53! 59,50.6! 60.6,56.6! 48,60 43,56'));
    for (const [x, y] of [
      [82, 24],
      [75, 42],
      [86, 56],
      [14, 48],
      [19, 78],
    ] as const)
      piece('raindrop', 'blue', place(spline('0,-4.4! 2.2,1 0,3.2 -2.2,1'), { x, y, turn: 8 }));
  },
});
