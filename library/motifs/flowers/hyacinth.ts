import {
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  move,
  place,
  puff,
  radial,
  spline,
  stretch,
  stroke,
  turn,
  unite,
} from '../../src/kit';

// Known by its dense column of starry florets and stiff strap leaves above the bulb.
export default defineMotif({
  title: 'Hyacinth',
  tags: ['spring', 'bulb', 'blue', 'purple', 'fragrant', 'easter', 'garden', 'spike'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    for (const [degrees, length, bend] of [
      [-130, 54, 6],
      [-53, 58, -6],
    ] as const) {
      const blade = piece('leaf', 'forest', leaf(50, 90, degrees, length, 10, bend));
      piece('leaf light', 'moss', leaf(48.4, 89, degrees, length, 4.6, bend), blade);
    }
    piece('stalk', 'lime', stroke('50,50,4 50.6,70,4.4 50,90,5'));
    piece('young leaves', 'moss', unite(leaf(49, 92, -108, 31, 7, 1.6), leaf(51, 92, -71, 29, 7, -1.6)));
    piece('flower spike', 'plum', puff('50,3 60,9 64,26 65,46 58,57 42,57 35,46 36,26 40,9', 17, 3.8, 0.2));
    const floret = unite(circle(0, 0, 2), radial(spline('-1,0! -2.1,-4.6 0,-8.6! 2.1,-4.6 1,0!'), 6));
    for (const [index, [x, y]] of (
      [
        [41, 11],
        [59, 12],
        [37, 24],
        [63, 25],
        [35, 38],
        [65, 39],
        [38, 51],
        [62, 52],
      ] as const
    ).entries()) {
      piece(
        'side floret',
        index % 4 === 0 || index % 4 === 3 ? 'lilac' : 'blue',
        move(stretch(turn(floret, index * 23), 0.86, 1), x, y),
      );
      piece('floret eye', 'white', circle(x, y, 1.5));
    }
    for (const [index, [x, y]] of (
      [
        [50, 4],
        [50, 18],
        [48.6, 31],
        [52, 43],
        [49, 55],
      ] as const
    ).entries()) {
      piece('floret', 'sky', place(floret, { x, y, turn: index * 25, scale: index ? 1.02 : 0.86 }));
      piece('floret center', 'indigo', circle(x, y, 1.6));
    }
    piece(
      'roots',
      'sand',
      unite(
        ...[-9, -3, 3, 9].map(x => limb(`50,103,1.6 ${50 + x * 0.7},107,1.3 ${50 + x},${113 - Math.abs(x) * 0.3},1`)),
      ),
    );
    const bulb = piece('bulb', 'wine', mirror(spline('49.9,87! 55,84! 57,89 62,95 60,102 49.9,105.4!'), 50));
    piece('bulb skin', 'tan', unite(leaf(47, 104, -94, 17, 3, -4), leaf(52, 104, -88, 15, 2.4, 2)), bulb);
  },
});
