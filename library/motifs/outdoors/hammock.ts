import {
  circle,
  defineMotif,
  feathers,
  limb,
  mirror,
  place,
  rim,
  soften,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A striped hammock slung between two leaning palms.
export default defineMotif({
  title: 'Hammock',
  tags: ['relax', 'summer', 'vacation', 'nap', 'beach', 'palm trees', 'tropical', 'retirement'],
  sizeIn: 18,
  draw(piece) {
    for (const [line, x, y, lean] of [
      ['14,78,7.4 15,56,5.4 12,34,4.4 7,15,3.6', 7, 15, -8],
      ['91,78,7.4 90,54,5.4 92,30,4.4 97,9,3.6', 97, 9, 10],
    ] as const) {
      const trunk = piece('trunk', 'tan', stroke(line));
      piece('trunk shadow', 'bark', rim(trunk, -2, 0));
      const frond = spline('0,1! 4,-5 12,-7 20,-3 25,5! 19,1.4! 18,3.6! 14,-.4! 12,2.4! 9,-.6! 6,2!');
      const crown = (turns: readonly number[], size: number): Region =>
        place(mirror(unite(circle(0, 0, 2), ...turns.map(degrees => turn(frond, degrees)))), {
          x,
          y,
          turn: lean,
          scale: size,
        });
      piece('back fronds', 'forest', crown([-22, 42], 0.9));
      piece('fronds', 'lime', crown([-54, 8], 0.84));
    }
    piece(
      'ropes',
      'bark',
      unite(
        limb('10,38,2.2 15.6,37'),
        limb('88.4,35,2.2 94,36'),
        ...['29,41', '26,47', '24,53'].map(end => stroke(`14,38,1 ${end}`)),
        ...['75,41', '78,47', '81,53'].map(end => stroke(`90,36,1 ${end}`)),
      ),
    );
    piece(
      'fringe',
      'parch',
      unite(
        stroke('24,53,2 37,64 53,68 69,64 81,53'),
        feathers('26,55 38,64.6 53,68 68,64.6 79,55', 13, 96, 84, 6.4, 3.2),
      ),
    );
    const bed = piece(
      'hammock',
      'scarlet',
      spline('29,41! 40,48 53,50.6 65,48 75,41! 81,53! 69,64.6 53,69 37,64.6 24,53!'),
    );
    piece(
      'stripe',
      'yellow',
      unite(
        stroke('27,43.6,1.8 39,52,2.6 53,55.4,3 66,52,2.6 77.6,43.6,1.8'),
        stroke('24.6,49.6,1.8 38,60.6,2.6 53,64.6,3 68,60.6,2.6 80,49.6,1.8'),
      ),
      bed,
    );
    piece('middle stripe', 'sea', stroke('26,46.6,2 38.6,56.4,3.2 53,60,3.6 67,56.4,3.2 79,46.6,2'), bed);
    piece('spreader bar', 'tan', unite(limb('29.6,39.6,2.2 23.4,54.4'), limb('74.4,39.6,2.2 81.6,54.4')));
    piece(
      'pillow',
      'aqua',
      place(soften(spline('-8,-5.4! 0,-5 8,-5.4! 7.4,0 8,5.4! 0,5.4 -8,5.4! -7.4,0'), 0.8), { x: 37, y: 49, turn: 32 }),
    );
  },
});
