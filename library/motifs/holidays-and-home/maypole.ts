import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  place,
  radial,
  range,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// Two children dance ribbons around a pole crowned with flowers.
export default defineMotif({
  title: 'Maypole',
  tags: ['may day', 'ribbons', 'spring', 'festival', 'dance', 'beltane', 'midsummer', 'garland'],
  sizeIn: 18,
  pack: '2027-05',
  draw(piece) {
    for (const [fabric, guide] of [
      ['yellow', '49,16,2 36,31,3 18,37,3.4 6,47,3.4 0,48,0'],
      ['pink', '51,16,2 64,30,3 82,35,3.4 93,45,3.4 100,46,0'],
      ['blue', '49,16,2 42,42,3 29,63,2.6'],
      ['scarlet', '51,16,2 58,42,3 71,63,2.6'],
      ['pink', '50,16,2 45,50,3 37,72,3.4 39,84,3.2 35,93,0'],
      ['yellow', '50,16,2 55,50,3 62,72,3.4 60,83,3.2 63,92,0'],
    ] as const) {
      piece('ribbon', fabric, stroke(guide));
    }
    const pole = piece('pole', 'parch', stroke('50,6,4 50,100,5.4'));
    piece(
      'woven ribbon',
      'blue',
      unite(
        rectangle(51.4, 14, 3, 88),
        ...range(8).map(index => stroke(`45,${29 + index * 10},4 55,${21 + index * 10}`)),
      ),
      pole,
    );
    piece('finial', 'yellow', circle(50, 4, 3.8));
    piece(
      'garland',
      'moss',
      unite(
        limb('37,13,6 50,17 63,13'),
        mirror(unite(leaf(39, 14, -160, 11, 5), leaf(40, 15, 140, 11, 5), leaf(46, 15, -115, 10, 4.6)), 50),
      ),
    );
    for (const [fabric, x, y] of [
      ['pink', 40.4, 14.6],
      ['pink', 59.6, 14.6],
      ['scarlet', 50, 17],
    ] as const) {
      piece('flower', fabric, move(subtract(radial(circle(0, -2.7, 2.3), 5), circle(0, 0, 1.2)), x, y));
    }
    for (const [skin, dress, hair, pose] of [
      ['dawn', 'scarlet', 'yellow', { x: 17, y: 60, turn: 4 }],
      ['tan', 'blue', 'brown', { x: 83, y: 60, turn: -4, flip: true }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        'dancer',
        skin,
        posed(
          unite(
            ellipse(0.6, -1, 4.6, 5),
            limb('0,2,3 0,24,5'),
            limb('1,8,3 7,8.6,2.5 12,2.6,2.6'),
            limb('-2,8,3 -7,12,2.5 -12,11,2.3'),
            limb('1,24,4 4,31,3 3,38,2.3! 6.4,38.6,2.2'),
            limb('-2,24,4 -4,32,3! -11,33,2.3! -12,36,2.2'),
          ),
        ),
      );
      piece(
        'dress',
        dress,
        posed(spline('-4.6,6! 0,5.6 4,5.6! 4,10 3,14! 8,20 11,26! 4,28 -4,27 -14,24! -8,19 -3,14! -4,10')),
      );
      piece(
        'hair',
        hair,
        posed(unite(spline('5,-3.4! 2,-6.8 -3,-6 -5.2,-1 -3,3.6! -0.4,-2'), leaf(-3.6, -4, 160, 10, 4.4, -1.4))),
      );
    }
  },
});
