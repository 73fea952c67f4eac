import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  petal,
  place,
  polar,
  polygon,
  range,
  rectangle,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A glazed crock running over with honey, with its wooden dipper and a bee.
export default defineMotif({
  title: 'Honey Pot',
  tags: ['honey', 'jar', 'dipper', 'bee', 'rosh hashanah', 'sweet', 'beekeeper', 'crock'],
  sizeIn: 12,
  pack: '2027-09',
  draw(piece) {
    const pot = piece(
      'pot shade',
      'deep',
      spline('25,44! 65,44! 67,51 77,62 78,78 69,92 62,96! 45,98 28,96! 21,92 12,78 13,62 23,51'),
    );
    piece('pot', 'sea', ellipse(38, 66, 31, 28), pot);
    piece('glaze shine', 'aqua', stroke('21,60,0 17.6,71,4 23,86,0'));
    const cell = polygon(range(6).map(i => polar(0, 0, 5.4, 30 + i * 60)));
    const comb = unite(move(cell, 38.6, 76), move(cell, 49.6, 76), move(cell, 44.1, 85.4));
    piece('label', 'parch', grow(comb, 2.2));
    piece('honeycomb', 'gold', comb);
    piece('rim', 'aqua', ellipse(45, 43, 26, 9));
    piece(
      'honey',
      'gold',
      weld(
        unite(
          ellipse(45, 43, 22, 6),
          spline('27,45 62,45 60,54 44,56 30,54'),
          limb('32,50,5 31,62,5.6'),
          limb('44,52,5 44,59,5'),
          limb('57,50,5 59.6,66,6'),
        ),
        2,
      ),
    );
    piece('honey shine', 'yellow', stroke('42,48,0 33,49,2.6 30.6,62,0'));
    const onDipper = (shape: Region): Region => place(shape, { x: 46, y: 20, turn: -22 });
    piece('dipper', 'bark', onDipper(unite(limb('0,0,4 42,0,3.6'), circle(44, 0, 3.6), ellipse(0, 0, 11, 7))));
    for (const [x, reach] of [
      [-8.4, 6.4],
      [-2.8, 9],
      [2.8, 9],
      [8.4, 6.4],
    ] as const)
      piece('dipper ridge', 'tan', onDipper(rectangle(x - 2, -reach, 4, reach * 2, 2)));
    piece(
      'drizzle',
      'yellow',
      spline('36,25! 44,25 55,21! 53,27 48,32 47.4,39 52,43.6! 45,45 39,43.6! 44,39 43,33 38,29.6'),
    );
    const onBee = (shape: Region): Region => place(shape, { x: 15, y: 24, turn: 18 });
    piece('bee wings', 'aqua', onBee(unite(petal(2, -2, -92, 14, 7.4), petal(2, -2, -138, 15, 7.4))));
    const bee = piece(
      'bee',
      'black',
      onBee(unite(spline('-12,1! -6,-5 3,-5 7,0 3,5.4 -6,5.6'), circle(8.4, 0, 3.8), limb('9,-2,1.2 11,-7 14,-8'))),
    );
    piece('bee stripe', 'yellow', onBee(unite(stroke('-5,-7,3 -6,0 -5,7'), stroke('1.4,-7,3.4 .4,0 1.4,7'))), bee);
  },
});
