import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  move,
  place,
  polygon,
  puff,
  scallops,
  spline,
  star,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A wooden trug piled with corn, cabbage, carrots, an eggplant and a tomato.
export default defineMotif({
  title: 'Vegetable Basket',
  tags: ['vegetables', 'harvest', 'garden', 'trug', 'farmers market', 'carrot', 'tomato', 'corn', 'county fair'],
  sizeIn: 16,
  pack: '2027-08',
  draw(piece) {
    piece('handle', 'bark', stroke('46,62,4 44,24 52,8 61,22 60,62'));
    piece('inside', 'bark', ellipse(50, 58, 43, 9));
    piece('cabbage leaves', 'forest', puff('40,48 40,34 52,28 65,34 66,48 52,56', 7, 7));
    const cabbage = piece('cabbage', 'lime', circle(52, 40, 13.6));
    piece('cabbage fold', 'moss', spline('37,32! 48,37 54,46! 59,37 68,33! 66,58! 38,58!'), cabbage);
    const onCorn = (shape: Region): Region => place(shape, { x: 32, y: 60, turn: -28 });
    const cob = piece('corn', 'orange', onCorn(limb('0,0,15 0,-24,15 0,-42,9')));
    piece(
      'kernel row',
      'yellow',
      onCorn(
        unite(
          ...[-1, 0, 1].map(side =>
            scallops(`${side * 5.2},-14 ${side * 5},-28 ${side * 4.6},${-44 + Math.abs(side) * 6}`, side ? 9 : 11, 2),
          ),
        ),
      ),
      cob,
    );
    piece('husk', 'moss', onCorn(spline('-8,4! -12,-14 -15,-34! -6,-24 0,-10! 5,-22 12,-30! 11,-12 8,4!')));
    for (const pose of [
      { x: 75, y: 28, turn: 14, scale: 1.05 },
      { x: 88, y: 38, turn: 26, scale: 1.05 },
    ]) {
      piece(
        'carrot top',
        'moss',
        place(
          polygon(
            '-1,2 -4,-7 -10,-11 -7,-12 -10,-19 -4,-15 -2,-9 -4,-19 -2,-19 0,-26 2,-19 4,-19 2,-9 4,-15 10,-19 7,-12 10,-11 4,-7 1,2',
          ),
          pose,
        ),
      );
      const carrot = piece('carrot', 'orange', place(spline('0,-2 5.6,1 5,12 0,32! -5,12 -5.6,1'), pose));
      piece(
        'carrot shade',
        'bark',
        place(polygon('4.6,-2 4.4,5 -1,6 4,7.6 3.4,12 -1,13 3,14.4 0,32 9,32 9,-2'), pose),
        carrot,
      );
    }
    piece('eggplant', 'plum', spline('20,50 27,47 36,50 47,47 55,54 51,65 36,66 24,59'));
    piece(
      'eggplant cap',
      'forest',
      unite(limb('22,52,3.4 14,47,2.6'), spline('18,52 22,47 31,47! 27,51! 31,55! 25,55! 24,62!')),
    );
    piece('tomato', 'scarlet', spline('63,49 71,50 75,58 71,67 57,67 51,58 55,50'));
    piece('tomato cap', 'forest', move(stretch(star(0, 0, 5, 8, 2.6), 1, 0.66), 63.4, 52));
    const trug = piece('trug', 'bark', spline('5,57! 26,65 50,67 74,65 95,57! 88,77 76,89! 50,92 24,89! 12,77'));
    piece(
      'slat',
      'tan',
      unite(stroke('7,67,6 27,74.6 50,76.6 73,74.6 93,67'), stroke('12,77,6 28,83 50,85 72,83 88,77')),
      grow(trug, -1.2),
    );
    piece('rim', 'tan', limb('5,57,5.4 26,65 50,67.4 74,65 95,57'));
    piece('strap', 'bark', mirror(limb('27,63.6,3.6 29,78 33,90'), 50));
  },
});
