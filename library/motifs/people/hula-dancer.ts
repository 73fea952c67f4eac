import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  radial,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Hula Dancer',
  tags: ['hawaii', 'hawaiian', 'aloha', 'lei', 'luau', 'tropical', 'island', 'dance', 'grass skirt'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 47, y: 11, turn: -4, scale: 0.64, flip: true };
    const hair = piece(
      'long hair',
      'black',
      spline('46,4 54,5 58,14 62,23 69,29 73,38! 67,36! 67,44! 59,39 50,30 46,20'),
    );
    piece(
      'far leg',
      'bark',
      weld(unite(limb('58,70,6 57,84,5 58,95,2.7'), spline('56.6,94! 60,95 60,99.6! 50,99.6! 52,97.6')), 0.5),
    );
    piece(
      'near leg',
      'tan',
      weld(
        unite(limb('46,70,6 42,84,5 37.6,92,2.7'), spline('36.4,91! 39.6,93.6 36,96 33,99.6! 28.6,99.6! 32.6,96.6')),
        0.5,
      ),
    );
    piece(
      'far arm',
      'tan',
      weld(unite(limb('43,24,4 32,29,3! 22,24,1.9'), spline('22.6,23 20,20.6 16,20 12.6,21.6! 17,22.6 21.6,25')), 0.5),
    );
    const body = piece(
      'face and body',
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        weld(
          unite(limb('48,15,3.6 49,22,3.8'), spline('41,23 49,21 57,23.6 56,33 55.6,40 61,48 47,51 45.6,41 42,33')),
          0.8,
        ),
      ),
    );
    piece('waist shadow', 'bark', stroke('56,32,2 54.4,40,2.6 60,48,2'), body);
    piece('top', 'red', spline('41,29! 56.6,29! 55.6,38! 44,39! 40.6,34'));
    piece(
      'underskirt',
      'forest',
      unite(spline('46,48! 61,45! 68,56 70,72! 40,74! 42,60'), tufts('43,60 65,58', 6, 108, 62, 25, 7, -2, 2)),
    );
    piece(
      'ti leaf skirt',
      'moss',
      unite(stroke('46,50,3 61,46.6,3'), tufts('46.6,50 61,47', 5, 108, 58, 32, 6, -3, 4)),
    );
    piece('top leaves', 'lime', unite(stroke('46,50,3 61,46.6,3'), tufts('48,50 60,47', 4, 104, 56, 20, 3.8, -2, 7)));
    piece('hip band', 'red', stroke('44.6,49,3.4 53,48.6,3.6 61.6,45,3.4'));
    piece('lei', 'yellow', scallops('44.6,21 43.6,27 47.6,32 52.6,27.6 53,21', 9, 2.2));
    piece(
      'near arm',
      'tan',
      weld(
        unite(
          limb('57,25,4.2 60,35,3.2! 48,36.6,2.7 39,35,2'),
          spline('39.6,34 36.6,32.4 33,32.6 30,34.8! 34.4,35 39,36'),
        ),
        0.5,
      ),
    );
    piece(
      'front hair',
      'black',
      place(spline('8.4,-4.6! 6,-9.6 -1,-11.6 -8,-9 -11,-1 -10,8 -5,11! -2.6,4 0,-2 4,-5'), head),
    );
    piece('hair wave', 'bark', stroke('55,13,0 60,25,1.8 68,33,0'), hair);
    piece('head lei', 'yellow', scallops('42,6.4 47,5.6 53,7.6', 5, 1.8));
    piece('hibiscus', 'pink', move(unite(radial(petal(0, 0, 0, 3.8, 3.2), 5), circle(0, 0, 1.4)), 52.6, 11));
    piece('hibiscus center', 'red', circle(52.6, 11, 1));
    piece('lowered eye', 'black', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
    piece('lips', 'red', place(ellipse(7.2, 6.1, 1.4, 0.85), head));
  },
});
