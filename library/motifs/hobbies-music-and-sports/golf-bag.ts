import {
  circle,
  defineMotif,
  leaf,
  limb,
  place,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A stand bag leaning on its legs, with woods and irons fanned from the top and a ball on its tee.
export default defineMotif({
  title: 'Golf Bag',
  tags: ['sport', 'golf', 'clubs', 'golfer', 'caddy', 'retirement', 'fathers day', 'tee'],
  sizeIn: 16,
  draw(piece) {
    const leaning = (shape: Region): Region => turn(shape, 15, 0, 100);
    piece('stand legs', 'char', unite(limb('22,50,1.8 42,101'), limb('22,50,1.8 31,103')));
    piece(
      'shafts',
      'grey',
      leaning(
        unite(
          limb('-4,44,1.6 -11,16'),
          limb('-3,44,1.6 -4,5'),
          limb('2,44,1.6 4,9'),
          limb('4,44,1.6 10,21'),
          rectangle(-5, 41, 10, 4),
        ),
      ),
    );
    const wood = spline('1,6! -1,3 -8,3 -13,-1 -10,-6 -3,-6 1,-2');
    const iron = soften(spline('-1,4! -1,-2! 9,-8 12.6,-6 12,0 2,1.6! 1,4!'), 0.6);
    for (const pose of [
      { x: -4, y: 4, turn: 4 },
      { x: -10.6, y: 18, turn: -12, scale: 0.9 },
    ]) {
      piece('wood', 'char', leaning(place(wood, pose)));
      piece('wood shine', 'silver', leaning(place(leaf(-11, -2, -8, 9.6, 2.2, -1), pose)));
    }
    for (const pose of [
      { x: 4, y: 9, turn: 6 },
      { x: 10, y: 22, turn: 16 },
    ]) {
      piece('iron', 'grey', leaning(place(iron, pose)));
      piece('iron face', 'white', leaning(place(leaf(11, -5, 154, 10, 3), pose)));
    }
    piece('strap', 'rust', leaning(stroke('-10,41,2.4 -22,46,4.6 -26,58,5 -21,70,2.6 -12,76,2.4')));
    const pocket = piece('side pocket', 'red', leaning(spline('-8,66! -18,70 -21,82 -20,94 -8,97!')));
    piece('zipper', 'white', leaning(stroke('-14,71,1.1 -17,81 -16.4,93')), pocket);
    const bag = piece('bag', 'sea', leaning(spline('-12.6,37! 12.6,37! 11.4,64 12,98! 0,101 -12,98! -11.4,64')));
    piece('bag shade', 'indigo', leaning(spline('7,36! 5.6,64 6.4,102! 14,102! 14,36!')), bag);
    piece('stripe', 'white', leaning(stroke('-14,51,5 0,54 14,51')), bag);
    piece('front pocket', 'red', leaning(rectangle(-7.6, 64, 14, 25, 4)));
    piece('pocket flap', 'white', leaning(soften(spline('-8.2,63! 7,63! 7,69! -.6,73 -8.2,69!'), 1)));
    piece('snap', 'char', leaning(circle(-0.6, 69, 1.3)));
    piece(
      'leather cuff',
      'rust',
      leaning(
        unite(soften(stroke('-13.6,37,7 0,39 13.6,37'), 1.4), soften(stroke('-12.4,96.6,6 0,99 12.4,96.6'), 1.4)),
      ),
    );
    piece('tee', 'red', spline('-35,94! -27,94! -30,98 -31,105! -32,98'));
    const ball = piece('ball', 'grey', circle(-31, 89.6, 5.6));
    piece(
      'ball light',
      'white',
      subtract(circle(-31.5, 89.1, 4.9), circle(-29, 89, 0.7), circle(-30.6, 91.6, 0.7), circle(-31.8, 88.8, 0.7)),
      ball,
    );
  },
});
