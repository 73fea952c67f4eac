import {
  band,
  defineMotif,
  ellipse,
  feathers,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  star,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Three bucket-molded towers on a heap of sand, with a pennant, a starfish and a spade.
export default defineMotif({
  title: 'Sandcastle',
  tags: ['sand castle', 'beach', 'summer', 'seaside', 'vacation', 'towers', 'flag', 'children'],
  sizeIn: 14,
  pack: '2027-06',
  draw(piece) {
    piece('flagpole', 'bark', limb('47,24,1.6 46,0'));
    piece('pennant', 'scarlet', spline('46,1! 54,1 60,4.6 68,4! 61,9.6 54,9.4 46.6,12!'));
    piece(
      'spade',
      'sea',
      place(
        unite(
          limb('0,0,3.4 0,-28'),
          band(spline('-6,-38! 6,-38! 4,-29 0,-26 -4,-29'), 2.4),
          rectangle(-6.6, -10, 13, 18, 3),
        ),
        { x: 88, y: 84, turn: 16 },
      ),
    );
    const tower = (x: number, top: number, half: number, bottom: number, lean: number): void => {
      const posed = (shape: Region): Region => place(shape, { x, y: top, turn: lean });
      const height = bottom - top;
      piece('tower top', 'bark', posed(ellipse(0, 4, half - 0.6, 3.6)));
      const notches = mirror(rectangle(half * 0.24, -4, half * 0.3, 11));
      const wall = piece(
        'tower',
        'sand',
        posed(
          soften(
            subtract(
              spline(`${-half},0! 0,2 ${half},0! ${half + 4},${height}! 0,${height + 3} ${-half - 4},${height}!`),
              notches,
            ),
            1,
          ),
        ),
      );
      piece(
        'tower shade',
        'tan',
        posed(
          unite(
            polygon(`${half * 0.5},-2 30,-2 30,70 ${half * 0.8},70`),
            stroke(`${-half - 3},10,1.6 0,13,2.4 ${half + 3},10,2.6`),
          ),
        ),
        wall,
      );
      piece(
        'tower light',
        'cream',
        posed(stroke(`${-half + 2},15,1 ${-half + 1.4},${height * 0.66},3.4 ${-half},${height - 2},0`)),
      );
      piece('window', 'bark', posed(spline('-2.6,26! -2.6,20! 0,17 2.6,20! 2.6,26!')));
    };
    tower(47, 19, 13, 64, 0);
    piece(
      'wall',
      'cream',
      soften(subtract(rectangle(28, 55, 40, 34), rectangle(40, 52, 4, 8), rectangle(50, 52, 4, 8)), 1),
    );
    piece('doorway', 'brown', spline('41,88! 41,74! 47,66 53,74! 53,88!'));
    tower(22, 45, 10.6, 86, -2);
    tower(72, 42, 10.6, 86, 2);
    const heap = piece(
      'sand heap',
      'tan',
      spline('-3,94! 8,85 22,85 36,83 48,85 62,83 76,85 88,83 101,94! 76,99 48,101 20,99'),
    );
    piece('sand light', 'cream', spline('2,89! 20,76 80,76 92,86! 74,91 60,90 48,96 32,92 18,93'), heap);
    piece('starfish', 'coral', place(soften(weld(star(0, 0, 5, 12, 4.2), 2), 0.9), { x: 21, y: 89, turn: -14 }));
    piece(
      'shell',
      'pink',
      place(unite(feathers('-.5,0 .5,0', 5, -140, -40, 11, 4.8), rectangle(-3.4, -2, 6.8, 3.4, 1)), {
        x: 70,
        y: 95,
        turn: 12,
      }),
    );
  },
});
