import { circle, defineMotif, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Schnauzer',
  tags: ['dog', 'miniature schnauzer', 'terrier', 'beard', 'salt and pepper', 'pet', 'canine', 'standing'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'grey',
      unite(
        spline('29,60! 39,62! 37,76 36,91! 25,91! 25,88 28,85'),
        spline('66,56! 78,58! 76,70 79,79! 77,91! 67,91! 67,88 70,85 69,78 64,68'),
      ),
    );
    piece('tail', 'char', stroke('79,46,6 84,38,4.6 85,30,3 83,25,0.6'));
    piece('skirt', 'silver', spline('36,58! 72,54! 68,64! 66,63! 63,69! 60,67! 57,72! 54,69.6! 50,74! 40,72!'));
    const body = piece(
      'body',
      'grey',
      spline(
        '27,24! 41,18! 46,32 53,41 66,42.6 79,42 85,49 86,61 88,71! 79,73! 72,64 69,57! 58,62 48,65! 36,68! 27,59 25,47 28,36',
      ),
    );
    piece(
      'back',
      'char',
      spline('39,16! 60,36 88,40! 87,56! 81,50 73,50 68,53! 66,50! 61,54! 58,50! 53,52! 45,43 40,32'),
      body,
    );
    piece(
      'leg furnishing',
      'silver',
      unite(
        spline('36,66! 39,62! 41,65! 44,61.6! 48,65! 47,78 47.6,93! 34,93! 34,89.6 37,87'),
        spline('74,66! 79,68! 80,64! 84,67! 87,64! 90,72 95,78! 95,93! 84,93! 84,89.6 87,87 86,81 79,75'),
      ),
    );
    piece('chest', 'silver', spline('26,45! 31,48 36,46! 35,55 32,64! 30,61! 28,63! 24.6,55'));
    piece('collar', 'red', stroke('27,38,3.6 36,37.6,3.6 46,33,3.6'));

    const onHead = (shape: Region): Region => place(shape, { x: 30, y: 20, scale: 1.12 });
    piece('far ear', 'black', onHead(spline('2,-10! 2,-16! -3,-16.6 -8,-10.6! -4,-11! -4,-8!')));
    piece('head', 'grey', onHead(spline('9,-8 1,-11.6 -8,-9.6 -12,-4.6! -24,-1! -25,5 -12,10 2,11 10,4')));
    piece(
      'beard shadow',
      'silver',
      onHead(spline('-24,2! -8,2 0,6! 0,13 -3,19! -5,16! -8,22! -11,19! -15,24! -17,20! -22,22! -24,12')),
    );
    piece(
      'moustache',
      'white',
      onHead(
        spline('-24,0! -16,-0.6 -9,2 -4,9! -8,7.6! -8,14! -12,10! -14,17! -17,12! -21,18! -22,13! -26,15! -26.6,7'),
      ),
    );
    piece('nose', 'black', onHead(spline('-27,-1 -23,-2.6 -20.4,-1 -22,2.6 -26,2.6')));
    piece('eye', 'black', onHead(spline('-10,-2! -8.4,-5 -4.6,-5 -2.6,-2.4! -6,0')));
    piece('eye glint', 'white', onHead(circle(-7, -2.7, 0.75)));
    piece('eyebrow', 'white', onHead(spline('-2,-6! -6,-9.6 -12,-8.6 -17,-3! -13,-4.4! -12.6,-2.6! -8,-5.4')));
    piece('near ear', 'char', onHead(spline('10,-5! 10.6,-12 8,-17! 2,-15.6 -1.6,-6! 4.6,-9.6!')));
  },
});
