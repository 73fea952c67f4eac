import {
  circle,
  defineMotif,
  leaf,
  limb,
  mirror,
  move,
  place,
  radial,
  range,
  rectangle,
  scallops,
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
      ['yellow', '49,16,2 36,25,3.2 22,24,3.8 10,30,3.6 1,27,0'],
      ['pink', '51,16,2 64,25,3.2 78,24,3.8 90,30,3.6 99,27,0'],
      ['pink', '49,16,2 37,32,3.2 24,36,3.6 14,42,3.2 4,41,0'],
      ['yellow', '51,16,2 63,32,3.2 76,36,3.6 86,42,3.2 96,41,0'],
      ['blue', '49,16,2 44,35,3.4 35.6,50,2.4 39,60,3 42,68,3 39,77,0'],
      ['scarlet', '51,16,2 56,35,3.4 64.4,50,2.4 61,60,3 58,68,3 61,77,0'],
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

    for (const [skin, dress, pose] of [
      ['dawn', 'scarlet', { x: 19, y: 53, turn: -3, scale: 1.12 }],
      ['tan', 'blue', { x: 81, y: 53, turn: 3, scale: 1.12, flip: true }],
    ] as const) {
      const posed = (shape: Region): Region => place(shape, pose);
      piece(
        'dancer',
        skin,
        posed(
          unite(
            spline('-4,-3 0,-6 4.4,-4.4 5.4,-1.4 6.6,.4! 5.4,1.2! 4.8,3.6 2.4,4.8 -2,3'),
            limb('0,2,3.2 0,26,5'),
            limb('1,9,3.6 9,6.4,3 14,-.6,2.3 15,-2,3.2'),
            limb('-1,9,3.6 -9,13,3 -15,12,2.3 -17.4,10.8,2.8'),
            limb('1,25,5 5,32,4 4.4,36,3.4 4,40,2.4'),
            limb('-1,25,5 -4,33.4,4! -9,34,3.4 -13,33,2.4'),
          ),
        ),
      );
      piece('slipper', dress, posed(unite(limb('3.6,40.2,3 8,41.6,2.2'), limb('-13.2,32.6,3 -15.8,36.4,2.2'))));
      piece('petticoat', 'parch', posed(scallops('-14,24.6 -5,28 4,28.6 12,26', 8, 2.3)));
      piece(
        'dress',
        dress,
        posed(
          spline(
            '-2.4,5.8! .4,7.4 2.4,5.6! 5.6,5 7,9.6! 4.4,11! 3.6,16! 9,19.6 13.6,25! 5,28 -5,27.4 -16.6,23! -9,20.4 -3,16! -3.4,12.6! -5.6,13.6! -7,9',
          ),
        ),
      );
      piece(
        'sash',
        'yellow',
        posed(
          unite(
            stroke('-3.4,16,2.4 4,16,2.4'),
            stroke('-2,16,1.6 -8,17.6,2.6 -16,17,0'),
            stroke('-2,16,1.6 -5,21,2.6 -10,24,0'),
          ),
        ),
      );
      piece(
        'hair',
        'brown',
        posed(spline('5.4,-3.6! 2,-7 -3.6,-6.2 -7,-2 -11,-.6 -15,-2! -13,2.4 -10,3.4! -12,5! -6,5.8 -1.4,2.6 .6,-2')),
      );
      piece('eye', 'brown', posed(circle(3.4, -1, 0.7)));
    }
  },
});
