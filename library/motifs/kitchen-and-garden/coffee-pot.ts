import {
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  radial,
  rectangle,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A speckled enamel percolator with a beak spout and a coffee bean on its side, tipped to pour.
export default defineMotif({
  title: 'Coffee Pot',
  tags: ['coffee', 'percolator', 'enamelware', 'kitchen', 'camp', 'breakfast', 'farmhouse', 'drink'],
  sizeIn: 12,
  draw(piece) {
    const tipped = (shape: Region): Region => turn(shape, -8, 51, 90);
    piece('handle', 'brown', tipped(limb('68,33,4.6 84,30,5.6 92,40,7.4 89,60,6.4 75,76,4.4')));
    piece('spout', 'indigo', tipped(spline('36,30! 24,29 13,25! 19,37 23,50 33,60!')));
    const pot = piece(
      'pot',
      'blue',
      tipped(unite(spline('33,25! 69,25! 78,84 75,93! 51,97 27,93! 24,84'), spline('33,26! 40,18 51,15 62,18 69,26!'))),
    );
    piece('pot shade', 'indigo', tipped(spline('55,12! 62,25 66,52 68,80 61,98! 84,98! 80,10!')), pot);
    piece('shine', 'sky', tipped(stroke('38,31,0 33.6,56,3.4 30,84,0')));
    piece('knob', 'brown', tipped(weld(unite(ellipse(51, 9, 5, 4.4), rectangle(48, 11, 6, 6, 1)), 1)));
    piece('lid rim', 'white', tipped(limb('32,25,3.4 51,27.6 70,25')));
    piece('medallion', 'white', tipped(unite(circle(52, 63, 13), radial(circle(52, 50.6, 3.8), 12, 52, 63))));
    piece(
      'coffee bean',
      'brown',
      tipped(
        place(subtract(ellipse(0, 0, 8, 11.4), stroke('1,-9.6,0 -1.4,-4,2 1.2,4,2 -.6,12,1.4')), {
          x: 52,
          y: 63,
          turn: 34,
        }),
      ),
    );
    piece('steam', 'sky', stroke('7,27,0 3,19,4 10,10,4.4 8,-1,0'));
  },
});
