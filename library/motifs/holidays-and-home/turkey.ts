import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  mix,
  move,
  petal,
  polar,
  range,
  scallops,
  spline,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A strutting tom, known by his banded fan, red wattle and dropped wing.
export default defineMotif({
  title: 'Turkey',
  tags: ['thanksgiving', 'november', 'fall', 'autumn', 'harvest', 'tom', 'gobbler', 'bird', 'brown'],
  sizeIn: 16,
  draw(piece) {
    const fan = (length: number, width: number): Region =>
      unite(...range(13).map(index => petal(56, 56, mix(-196, 22, index / 12), length, width)));
    piece('tail tips', 'cream', fan(50, 15));
    piece('tail band', 'brown', fan(46.6, 14));
    piece('tail', 'rust', fan(41, 12.4));
    piece(
      'tail streaks',
      'gold',
      unite(
        circle(56, 56, 10),
        ...range(13).map(index =>
          leaf(...polar(56, 56, 8, mix(-196, 22, index / 12)), mix(-196, 22, index / 12), 31, 4),
        ),
      ),
    );
    piece('tail coverts', 'wine', fan(28, 9));
    for (const [x, fabric] of [
      [54, 'bark'],
      [42, 'tan'],
    ] as const) {
      piece(
        'leg',
        fabric,
        move(
          unite(limb('1,80,4 2,90,2.4 0,99,2.2'), limb('-9,100,1.2 0,99,2 5,100.6,1.2'), limb('0,99,2 -5,103,1.2')),
          x,
          0,
        ),
      );
    }
    const body = piece('body', 'brown', spline('26,46 42,39 57,38 70,47 74,62 68,78 54,87 36,85 21,75 16,60'));
    piece(
      'breast feathers',
      'rust',
      unite(spline('14,50 44,42 50,60 40,70 16,66'), feathers('21,62 34,67 46,64', 5, 100, 70, 14, 7)),
      body,
    );
    piece(
      'mantle',
      'copper',
      unite(spline('22,48 44,36 62,38 54,50 38,57 22,56'), feathers('24,53 38,54 58,42', 7, 100, 25, 12, 7)),
      body,
    );
    const wing = piece('wing', 'black', spline('47,58 58,52 71,59 79,76 82,94! 68,90 54,79 47,68'));
    piece(
      'wing bars',
      'cream',
      unite(
        leaf(53, 66, 54, 28, 3, 2),
        leaf(58, 65, 52, 34, 3, 1),
        leaf(64, 63, 60, 31, 3),
        leaf(69, 62, 68, 21, 2.6, -1),
      ),
      wing,
    );
    piece('wing coverts', 'tan', unite(ellipse(58, 60, 11, 7, 10), feathers('50,62 58,62 66,58', 4, 76, 52, 14, 7)));
    piece('shoulder', 'bark', unite(ellipse(57, 56.6, 10, 5.4, 5), feathers('50,57 57,57 63,55', 3, 76, 48, 10, 7)));
    piece('beak', 'gold', spline('13,23! 8,24.6 4.6,28.6! 13,28!'));
    piece('neck', 'red', weld(unite(limb('19,26,7 22,35,6 21,44,8 25,51,10'), scallops('18,46 22,55 30,53', 5, 3)), 1));
    piece('head', 'sky', spline('11,23.4! 15,20.6 20.6,20.6 24,25 24,31! 19,30 11.6,28!'));
    piece('wattle', 'scarlet', unite(limb('12,22,2 10,26,1.8 9.6,35,2.6'), limb('15.6,29.6,3 15.6,36,4 16,42,5.4')));
    piece('eye', 'black', circle(16.8, 24.4, 1.5));
    piece('eye glint', 'white', circle(16.5, 24, 0.52));
  },
});
