import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  move,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A wooden palette with a thumb hole, wet dabs of paint and a loaded brush.
export default defineMotif({
  title: 'Painter’s Palette',
  tags: ['art', 'artist', 'painting', 'paint', 'paintbrush', 'colors', 'studio', 'craft'],
  sizeIn: 14,
  draw(piece) {
    const board = subtract(
      spline('4,48 14,23 40,9 70,9 92,22 97,40 88,50 75,52 72,60 78,70 70,82 46,87 20,80 7,66'),
      ellipse(60, 66, 6, 7.6, 24),
    );
    piece('board edge', 'bark', unite(board, move(board, 1, 1.6), move(board, 2, 3.2)));
    piece('board', 'tan', board);
    piece('worn patch', 'sand', spline('28,50 38,35 58,29 78,34! 62,42 50,54 38,64! 38,56'));
    const dabs = [
      [82, 31, 'plum', 10],
      [63, 20, 'blue', 70],
      [41, 22, 'moss', 150],
      [23, 35, 'yellow', 220],
      [18, 56, 'orange', 290],
      [32, 73, 'red', 30],
    ] as const;
    const dab = spline('-8,-1 -5,-6 0,-5.6 5,-7 8.6,-2 6,2 5,6.6 -1,6 -6,5.6');
    for (const [x, y, fabric, degrees] of dabs) {
      piece('paint dab', fabric, place(dab, { x, y, turn: degrees }));
      piece('wet shine', 'sand', leaf(x - 4.4, y, -34, 7, 2, -1.2));
    }
    const laid = (shape: Region): Region => place(shape, { x: 66, y: 52, turn: 42 });
    const handle = piece('brush handle', 'red', laid(limb('4,0,5 16,0,6.4 54,0,2.6')));
    piece('handle shine', 'orange', laid(stroke('8,-1,0 17,-1.4,1.8 44,-.4,0')), handle);
    const bristles = piece('bristles', 'bark', laid(spline('-4,-2.6! -11,-5 -19,-2.6 -27,3! -18,4.6 -10,4.8 -4,2.6!')));
    piece('paint on the tip', 'blue', laid(polygon('-30,-8 -15,-8 -13,-3 -16,-1 -12,1 -16,2.6 -14,8 -30,8')), bristles);
    piece('ferrule', 'yellow', laid(rectangle(-5, -3, 11, 6, 1)));
  },
});
