import { along, defineMotif, place, spline, stretch, stroke, subtract, unite, type Region } from '../../src/kit';

// Known by its round blue-gray leaves and capped gumnuts.
export default defineMotif({
  title: 'Eucalyptus',
  tags: ['silver dollar', 'gum leaves', 'greenery', 'sprig', 'wedding', 'australia', 'botanical', 'sage'],
  sizeIn: 14,
  draw(piece) {
    const spine = '48,106,2.2 39,80,1.9 38,48,1.5 53,17,1.1';
    const blade = spline('5.6,0! 6.4,-5.6 13,-9.6 21,-7 24.8,.8! 21,6.8 13.4,9.2 7,6');
    const half = spline('3,0! 15,-1.4 27,1.6! 27,-12! 3,-12!');
    // The dark leaf shows along the lower edge of its pale face and through the slit midrib.
    const face = subtract(spline('3,0! 9,5.8 17,6 26,-.6! 28,-12! 3,-12!'), stroke('3,0,1.5 13,-.9,1.2 22,0,0'));
    // Bearing, size and breadth from the bottom up; the narrow ones are turned away and lie behind.
    const leaves = [
      [168, 1.1, 0.7],
      [-16, 1.08, 0.74],
      [203, 1.22, 1],
      [-24, 1.16, 1],
      [222, 1.1, 0.78],
      [-12, 1.02, 0.76],
      [236, 0.92, 1],
      [-10, 0.84, 1],
      [262, 0.74, 0.76],
      [-44, 0.68, 0.96],
    ] as const;
    const nodes = along(spine, leaves.length + 2).slice(2);
    const stalks: Region[] = [];
    for (const behind of [true, false]) {
      nodes.forEach(({ x, y }, index) => {
        const [turn, scale, breadth] = leaves[index] ?? leaves[0];
        if (breadth < 0.9 !== behind) return;
        const posed = (shape: Region): Region =>
          place(stretch(shape, 1, turn > 90 ? -breadth : breadth), { x, y, turn, scale });
        const shape = piece(behind ? 'far leaf' : 'leaf', 'forest', posed(blade));
        piece('leaf face', behind ? 'slate' : 'sage', posed(behind ? half : face), shape);
        stalks.push(posed(stroke('0,0,1.3 5,0,1.3 9,-.5,.6')));
      });
    }
    const gumnuts = [
      { x: 64, y: 86, turn: -16 },
      { x: 64, y: 91, turn: 28 },
      { x: 59, y: 93, turn: 74 },
    ];
    const twigs = gumnuts.map(({ x, y }) => stroke(`56,88,1.1 ${x},${y},1.1`));
    piece('stem', 'bark', unite(stroke(spine), stroke('44,96,1.3 50,90,1.2 57,88,1.2'), ...twigs, ...stalks));
    for (const pose of gumnuts) {
      const nut = piece('gumnut', 'moss', place(spline('-1.6,0! 2,-2.6 6,-2.9 9.6,0! 6,2.9 2,2.6'), pose));
      piece('gumnut cap', 'coral', place(spline('5,-5! 11,-5! 11,5! 5,5! 4.4,0'), pose), nut);
    }
  },
});
