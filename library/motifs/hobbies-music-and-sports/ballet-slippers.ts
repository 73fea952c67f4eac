import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  move,
  petal,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// A pair of satin pointe shoes hung by their ribbons.
export default defineMotif({
  title: 'Ballet Slippers',
  tags: ['dance', 'ballet', 'pointe shoes', 'toe shoes', 'ballerina', 'recital', 'ribbon', 'pink'],
  sizeIn: 14,
  draw(piece) {
    const shoe = spline(
      '0,0 8,3 10.6,13 9.6,27 11.6,42 9.6,55 6,64! 0,65 -6,64! -10,53 -11.4,41 -8.6,26 -10,12 -7.6,3',
    );
    piece(
      'ribbon tail',
      'coral',
      unite(stroke('0,0,2 -12,9,4 -24,11,2.4 -31,20,4.4 -30,30,0'), stroke('0,0,2 13,7,4 23,14,2.4 25,25,4.4 33,32,0')),
    );
    piece('hanging ribbon', 'pink', unite(stroke('0,0,2.4 -5,14,3.6 -10,30,3'), stroke('0,0,2.4 5,18,3.6 9,38,3')));
    for (const pose of [
      { x: -9, y: 26, turn: 13 },
      { x: 8, y: 34, turn: -12, flip: true },
    ]) {
      const hung = (shape: Region): Region => place(shape, pose);
      const satin = piece('shoe shade', 'coral', hung(shoe));
      piece('satin', 'pink', move(satin, -2.8, -1.6), satin);
      const opening = spline('0,3 6,6 7,16 6,28 6,37 0,43 -6,37 -5.4,27 -6.6,15 -5.4,6');
      piece('lining', 'wine', hung(opening));
      piece('insole', 'dawn', hung(spline('0,7 4,11 3.4,24 3.6,35 0,39 -3.4,35 -2.6,24 -3.8,11')));
      piece(
        'crossed ribbon',
        'coral',
        hung(unite(stroke('-10,13,3 0,20 10,30'), stroke('10.6,13,3 0,20 -9,30'))),
        satin,
      );
      piece('toe shine', 'white', move(hung(stroke('0,47,0 0,53,3 0,61,0')), -4, 0));
      piece('drawstring', 'white', hung(unite(circle(0, 43.4, 1.2), mirror(petal(0, 43.4, -12, 5.6, 3.2)))));
    }
    piece('bow', 'pink', mirror(petal(-1, 0.4, -20, 24, 13, -1)));
    piece('bow fold', 'wine', mirror(petal(4, -1.4, -18, 14, 4.6, -0.6)));
    piece('knot', 'coral', ellipse(0, 0, 3.4, 4));
  },
});
