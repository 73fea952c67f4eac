import { defineMotif, ellipse, limb, place, puff, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Father and Child',
  tags: ['dad', 'daddy', 'fathers day', 'toddler', 'daughter', 'family', 'play', 'love', 'man'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 36, y: 27, turn: -26, scale: 0.62 };
    const child = { x: 57, y: 8, turn: -22, scale: 0.56, flip: true };
    piece('far arm', 'brown', limb('42,39,4.6 53,32,3.6! 61,23,2.6'));
    piece("child's far leg", 'brown', limb('72,24,4.6 80,26,3.4! 84,20,2.4'));
    piece("child's near leg", 'bark', limb('71,27,4.8 78,32,3.6 86,33,2.4'));
    piece("child's shoe", 'red', unite(limb('84,19.6,3 87.6,17.6,2.6'), limb('86.4,32.6,3 88.4,36,2.6')));
    piece(
      "child's face",
      'bark',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), child),
        limb('58,11,3.2 61,16,3.2'),
      ),
    );
    const dress = piece('dress', 'yellow', spline('58,16.6! 62,13.6! 68,16.6 78,18! 77,26 73,32 68,34.6! 64,26 59,22'));
    piece(
      'dress fold',
      'orange',
      unite(stroke('78,17,3.6 76.6,26,3.6 72.6,32,3.6 67,35,3.6'), stroke('66,21,0 76,26,2.4')),
      dress,
    );
    piece("child's arm", 'bark', unite(limb('60.6,17.6,3 55,20.4,2.6 50,20,2'), ellipse(48.8, 19.6, 2, 1.4, 20)));
    piece(
      "child's hair",
      'black',
      place(
        unite(spline('8,-5.6! 3,-11 -6,-10 -10.6,-2 -7,6! -3,1 0,-4'), puff('-9,-15 -6,-11 -10,-7 -14,-11', 7, 3)),
        child,
      ),
    );
    piece(
      'shoe',
      'brown',
      unite(
        spline('24,97! 30,99! 31,102 36,104 35,106! 28,105.4 22,101.6!'),
        spline('48,100! 54,100! 61,103.4 61,106! 48,106!'),
      ),
    );
    piece('back leg', 'indigo', stroke('41,63,12 38,75,9.6 34.6,84,7.6 26.6,99,6'));
    const jeans = piece('jeans', 'blue', spline('35,61! 48,60! 52,72 55,83 54.6,101! 48,101! 47,85 41,75 35,69'));
    piece('jeans crease', 'indigo', stroke('46,69,0 50.6,83,1.6 51,95,0'), jeans);
    piece(
      'face',
      'bark',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
          ),
          head,
        ),
        limb('36,31,5 38,38,5.6'),
      ),
    );
    const shirt = piece(
      'shirt',
      'red',
      spline('33,36.4! 38,37 41,35! 46,41 47.6,51 49,62! 42,64 34.6,63! 35,55 31,44'),
    );
    piece('shirt fold', 'wine', spline('31,37! 34,45 38,52 46,59! 39,57.6! 39,66! 28,64!'), shirt);
    piece('sleeve shadow', 'wine', stroke('36,44,0 41,46.4,2.4 48,44,2.4'), shirt);
    piece(
      'near arm',
      'bark',
      weld(
        unite(
          limb('40,42,5.4 54,38,4.2! 62,27,2.8'),
          spline('60.4,27 59.4,22.6! 62,24! 64,19.6 66,20.4 66,25 63,28.6'),
        ),
        0.5,
      ),
    );
    piece('sleeve', 'red', spline('35,41 39,37.6 48.6,35.6! 50.6,42.4! 40,45.6'));
    piece(
      'hair and beard',
      'black',
      place(
        spline(
          '7.6,-6.6! 4,-11.4 -5,-10.6 -9.6,-3 -7,5.6! -3.6,1! -1.6,0! -1,8 5,11.8 8.8,10 8.6,7.4! 4.6,7 1.6,3 1.4,-4!',
        ),
        head,
      ),
    );
    piece(
      'eye',
      'black',
      unite(
        place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head),
        place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), child),
      ),
    );
  },
});
