import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  move,
  polar,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Hedgehog',
  tags: ['hedgie', 'quills', 'spines', 'prickly', 'woodland', 'garden', 'nursery', 'fall', 'autumn', 'brown'],
  sizeIn: 12,
  scenery: ['grass'],
  draw(piece) {
    piece(
      'grass',
      'moss',
      unite(spline('4,70! 24,64 76,63 100,68! 78,73 26,74'), tufts('88,69 94,68', 3, -84, -50, 13, 3.2, -1)),
    );
    const foot = unite(limb('2,-8,6 0,0,4'), feathers('0,-0.6 0.6,1', 3, 190, 146, 7, 2.6));
    piece('far foot', 'black', unite(move(foot, 29, 66), move(foot, 62, 66)));
    piece('near foot', 'brown', unite(move(foot, 41, 68.6), move(foot, 75, 67.6)));
    piece('belly', 'tan', spline('22,50 50,44 84,50 80,62 62,65 40,65.6 27,61'));
    // Each coat of quills is a ring of points swept toward the tail.
    const quills = (guide: string, count: number, length: number): Region =>
      polygon([
        ...along(guide, count * 2 + 1).map(({ x, y, degrees }, index) =>
          polar(x, y, (index % 2) * length, degrees - 48),
        ),
        [34, 54],
      ]);
    piece('outer quills', 'brown', quills('22,40 28,25 42,15 60,13.6 76,21 87,36 88,52 79,61 58,60', 19, 9));
    piece('pale quills', 'sand', quills('24,40 31,28 43,20.6 58,19.6 72,26 80,38 79,50 68,56 50,56', 16, 8.6));
    piece('middle quills', 'bark', quills('24,41 31,30 43,24 56,23.6 68,29 74,39 72,49 62,53 48,54', 14, 8.6));
    piece('golden quills', 'tan', quills('24,42 32,33 42,29.6 53,31 60,38 59,47 47,53', 9, 8.6));
    piece('inner quills', 'brown', quills('23,41 30,34.6 39,33 47,36 50,44 46,52 40,56', 8, 8));
    const face = piece(
      'face',
      'cream',
      spline(
        '6,50 11,47.6 16,43 20,36 24,31! 24.8,32.9 25,35! 27.7,33 31,32! 30.4,34.5 30.6,37! 34.3,36.4 38,37! 36.6,39.3 36,42! 39.8,42.9 43,45! 40.7,46.2 39,48! 42.5,50.5 45,54! 42.4,54.1 40,55! 42.1,58.2 43,62! 30,62.6 18,60 10,56',
      ),
    );
    piece('snout', 'tan', spline('3,49! 15,43 22,42.6 26,47 23,51.6 15,53 6,56!'), face);
    piece('ear', 'tan', ellipse(33.6, 41, 4, 4.8, 20));
    piece('inner ear', 'brown', ellipse(33.2, 41.6, 1.9, 2.7, 20));
    piece('eye', 'black', circle(20.6, 47, 2.5));
    piece('eye glint', 'white', circle(19.9, 46.2, 0.75));
    piece('nose', 'black', ellipse(6.4, 51.4, 2.8, 2.5));
    piece('mouth', 'brown', stroke('11,55.4,0.4 15.6,56.4,1.3 20,55,0.3'));
  },
});
