import {
  defineMotif,
  ellipse,
  limb,
  place,
  range,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A wooden spool whose loose thread loops through a needle's eye.
export default defineMotif({
  title: 'Spool and Needle',
  tags: ['sewing', 'thread', 'quilting', 'notions', 'stitch', 'cotton reel', 'sewing room', 'red'],
  sizeIn: 10,
  draw(piece) {
    const onSpool = (shape: Region): Region => place(shape, { x: 34, y: 48, turn: -10 });
    piece('lower rim edge', 'bark', onSpool(ellipse(0, 31, 27, 10)));
    piece('lower rim', 'tan', onSpool(ellipse(0, 27.6, 27, 9)));
    const wound = piece('wound thread', 'red', onSpool(spline('-20,-27! 20,-27! 21,0 20,26! 0,32 -20,26! -21,0')));
    const strands = (from: number, middle: number, to: number, drop: number): Region =>
      unite(
        ...range(7).map(row =>
          stroke(
            `${from},${row * 6.4 - 18 + drop},4.4 ${middle},${row * 6.4 - 14.4 + drop},3 ${to},${row * 6.4 - 13.4 + drop},0`,
          ),
        ),
      );
    piece('thread light', 'coral', onSpool(unite(rectangle(-23, -26, 5, 52), strands(-21, -10, 5, 0))), wound);
    piece('thread shadow', 'wine', onSpool(unite(rectangle(16, -26, 8, 56), strands(21, 10, -5, 3.2))), wound);
    piece('upper rim edge', 'bark', onSpool(ellipse(0, -26.6, 27, 10)));
    piece('upper rim', 'tan', onSpool(ellipse(0, -30, 27, 9)));
    piece('label', 'cream', onSpool(ellipse(0, -30, 17, 5.4)));
    piece('spool hole', 'brown', onSpool(ellipse(0, -30, 5.4, 2.3)));
    const onNeedle = (shape: Region): Region => place(shape, { x: 83, y: 18, turn: 14 });
    const needle = piece(
      'needle',
      'grey',
      onNeedle(
        subtract(weld(unite(ellipse(0, 0, 4.2, 10), stroke('0,4,4.6 0,44,3.8 0,72,0')), 3), ellipse(0, -0.6, 1.8, 6.4)),
      ),
    );
    piece('needle shine', 'white', onNeedle(stroke('-.4,10,0 -.4,24,1.7 -.2,52,0')), needle);
    piece(
      'loose thread',
      'red',
      limb('53,44,1.9 62,40 66,26 74,18 84,18 95,26 96,42 87,56 86,70 93,76 97,70 90,66 80,78 72,93 56,96 44,93 34,97'),
    );
  },
});
