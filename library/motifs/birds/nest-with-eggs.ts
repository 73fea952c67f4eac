import { defineMotif, ellipse, leaf, limb, move, place, spline, stroke, tufts, unite } from '../../src/kit';

// Known by its woven bowl of twigs and three sky-blue eggs.
export default defineMotif({
  title: 'Nest with Eggs',
  tags: ['nest', 'bird nest', 'eggs', 'robin eggs', 'spring', 'easter', 'twigs', 'home', 'baby', 'blue'],
  sizeIn: 12,
  scenery: ['branch', 'leaf', 'young leaf'],
  draw(piece) {
    piece('branch', 'bark', unite(limb('2,76,5 28,72,4.6 60,72,4 84,60,2.8 93,46,1.6'), limb('70,69,2.6 86,76,1.6')));
    piece(
      'leaf',
      'forest',
      unite(leaf(92, 48, -100, 18, 8.6, 1), leaf(84, 75, 8, 17, 8, -1), leaf(20, 38, -135, 21, 9.6, 1)),
    );
    piece(
      'young leaf',
      'moss',
      unite(leaf(88, 56, -14, 15, 7, 1), leaf(18, 73, 118, 16, 7.6, 1), leaf(26, 32, -96, 19, 8.6, -1)),
    );
    piece(
      'nest',
      'bark',
      unite(
        spline('14,40 24,27 48,22 72,27 82,40 78,58 65,70 48,73 30,69 18,57'),
        tufts('22,34 18,46 26,60', 4, 215, 165, 15, 2.6, 1),
        tufts('74,33 79,44 72,58', 3, -35, 10, 14, 2.6, -1),
      ),
    );
    piece(
      'far rim straw',
      'sand',
      unite(stroke('15,42,0 26,29,2.6 46,24.6,2.6 66,22,0'), stroke('38,22,0 58,26,2.6 73,31,2.6 82,43,0')),
    );
    piece('hollow', 'brown', ellipse(48, 40.6, 27, 12));
    const egg = spline('0,-11 5.6,-7 8,2 5.4,8.6 0,10.6 -5.4,8.6 -8,2 -5.6,-7');
    for (const pose of [
      { x: 48, y: 33, turn: 6 },
      { x: 36, y: 41, turn: -32 },
      { x: 59, y: 42, turn: 38 },
    ]) {
      piece('egg', 'sea', place(egg, pose));
      piece('egg light', 'aqua', move(place(egg, pose), -1.8, -1.8), place(egg, pose));
      piece('egg glint', 'white', ellipse(pose.x - 2.6, pose.y - 4, 1.1, 2.4, 25));
    }
    piece('near rim', 'bark', spline('15,40! 28,47 48,50.6 68,47 81,40! 76,57 48,66 20,57'));
    piece(
      'nest shadow',
      'brown',
      spline('19,58! 34,62! 30,58! 50,63! 47,60! 64,60! 62,63! 78,57! 66,70 48,73.4 30,69.4'),
    );
    piece(
      'dark twigs',
      'rust',
      unite(stroke('12,46,0 28,57,2.6 50,60,2.6 74,52,0'), stroke('34,68,0 54,67,2.4 70,60,2.4 85,47,0')),
    );
    piece(
      'woven twigs',
      'tan',
      unite(
        stroke('14,38,0 24,50,2.8 44,57,2.8 70,66,0'),
        stroke('24,66,0 46,63,2.6 68,54,2.8 83,39,0'),
        stroke('16,54,0 30,64,2.4 50,70,0'),
      ),
    );
    piece(
      'rim straw',
      'sand',
      unite(stroke('9,37,0 26,46,2.8 48,51,2.8 72,57,0'), stroke('24,57,0 48,54.6,2.6 68,47.6,2.8 87,35,0')),
    );
  },
});
