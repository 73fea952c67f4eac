import {
  band,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  radial,
  rectangle,
  ring,
  spline,
  stretch,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A bowed farm wagon on spoked wheels, heaped with loose hay and a pitchfork.
export default defineMotif({
  title: 'Hay Wagon',
  tags: ['hayride', 'wagon', 'farm', 'harvest', 'hay', 'cart', 'country', 'autumn'],
  sizeIn: 16,
  pack: '2027-08',
  draw(piece) {
    const wheel = (x: number, y: number, radius: number): Region =>
      stretch(
        unite(ring(x, y, radius - 1.6, 3.2), radial(rectangle(x, y - 0.9, radius - 1, 1.8), 8, x, y)),
        0.92,
        1,
        x,
        y,
      );
    piece('far wheel', 'brown', unite(band(ellipse(38, 67, 12, 13), 2.6), band(ellipse(80, 68, 10, 11), 2.6)));
    piece(
      'undercarriage',
      'brown',
      unite(limb('26,66,4 78,67'), limb('76,66,3 92,68,2.6 106,76,2.4'), limb('103,78,2.2 107,72')),
    );
    piece(
      'pitchfork',
      'brown',
      place(unite(limb('0,-7,2 0,-30'), limb('-5,12,1.3 -5,-5! 0,-7 5,-5! 5,12'), limb('0,-7,1.4 0,12')), {
        x: 72,
        y: 14,
        turn: 44,
      }),
    );
    const hay = piece(
      'hay shade',
      'gold',
      spline(
        '10,50! 1,46! 6,41! 0,38! 8,32! 5,28! 14,23! 13,18! 23,15! 25,9! 33,10! 40,4! 44,8! 53,5! 54,9! 68,15 80,24! 78,26! 88,33! 85,35! 92,44! 86,44! 86,51! 48,56',
      ),
    );
    piece(
      'hay',
      'yellow',
      spline(
        '8,38! 18,22 32,12 46,10 60,14 74,27! 66,24! 70,35! 61,28! 61,39! 53,30! 50,41! 44,31! 37,41! 35,31! 25,41! 26,31! 16,40! 18,32!',
      ),
      hay,
    );
    piece(
      'straw',
      'tan',
      unite(
        leaf(36, 15, 134, 15, 1.8, 1),
        leaf(44, 14, 100, 13, 1.8, 1),
        leaf(52, 15, 52, 13, 1.8, -1),
        leaf(74, 32, 54, 12, 1.8, -1),
      ),
    );
    const bed = piece('wagon bed', 'wine', spline('6,43! 40,48 76,46! 89,42! 85,60! 73,65! 12,63!'));
    piece('plank', 'red', unite(stroke('8,47.6,5.8 40,52 74,50.2'), stroke('11,57,6.6 40,59.8 72.6,59.4')), bed);
    piece('stake', 'tan', unite(limb('8,41,2.6 13,63'), limb('47,45,2.6 47,64'), limb('76,43,2.6 73,64')));
    piece('loose hay', 'yellow', spline('53,44! 62,41 70,44! 71,53! 66,49! 64,57! 60,49! 55,54!'));
    for (const [x, y, radius] of [
      [26, 68, 17],
      [68, 72, 13],
    ] as const) {
      piece('tire', 'brown', band(ellipse(x, y, radius * 0.92 + 1.2, radius + 1.2), 3));
      piece('wheel', 'sand', wheel(x, y, radius));
      piece('hub', 'brown', circle(x, y, 3));
    }
  },
});
