import {
  defineMotif,
  mirror,
  mix,
  place,
  polar,
  polygon,
  range,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pine Bough and Cone',
  tags: ['pinecone', 'pine cone', 'evergreen', 'needles', 'branch', 'winter', 'christmas', 'woodland', 'green'],
  sizeIn: 14,
  draw(piece) {
    const spray = (blades: number, length: number, spread: number): Region =>
      polygon([
        [-1, 0],
        ...range(blades * 2 - 1).map(step =>
          polar(
            0,
            0,
            step % 2 ? length * 0.34 : length * (step % 4 ? 0.88 : 1),
            mix(-spread, spread, step / (blades * 2 - 2)),
          ),
        ),
      ]);
    for (const [x, y, degrees] of [
      [20, 27, -58],
      [19, 27, 96],
      [47, 21, -48],
      [62, 35, -34],
      [60, 36, 56],
      [73, 42, 18],
    ] as const) {
      piece('dark needles', 'forest', place(spray(7, 28, 46), { x, y, turn: degrees }));
      piece('light needles', 'moss', place(spray(4, 24, 24), { x, y, turn: degrees }));
    }
    const branch = piece(
      'branch',
      'bark',
      weld(
        unite(
          stroke('0,22,4.6 20,27,4 44,30,3.4 62,35,2.8 75,43,2'),
          stroke('30,28,2.6 41,25,2.2 49,19,1.8'),
          stroke('39,29,2.6 41,35,2.4 41,42,2.6'),
        ),
        0.8,
      ),
    );
    piece('branch highlight', 'tan', stroke('0,21,1.8 20,26,1.6 36,28,0'), branch);
    const pose = { x: 41, y: 39, turn: -4 };
    const rows = [
      [39, 1],
      [33, 2],
      [26.6, 3],
      [20, 4],
      [13.4, 3],
      [7, 2],
    ] as const;
    const plate = spline('-3.2,-1! 0,-2.4 3.2,-1! 2,1.8 0,3.2! -2,1.8');
    const plates = rows.flatMap(([y, count]) =>
      range(count).map(index => {
        const x = (index - (count - 1) / 2) * 7.4;
        return { x, y: y - (x * x) / 60, turn: -x * 2.4 };
      }),
    );
    piece(
      'cone',
      'brown',
      place(
        mirror(
          spline('-0.1,0! 7,1.6 12,8! 11,9! 15,15! 13.4,16! 16,23! 12.6,24! 13.4,30! 9.4,31! 9,37! 5,38! -0.1,45!'),
        ),
        pose,
      ),
    );
    for (const seat of plates) {
      piece('cone scale', seat.x > 3 ? 'rust' : seat.x < -4 ? 'sand' : 'tan', place(place(plate, seat), pose));
    }
  },
});
