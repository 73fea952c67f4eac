import { circle, defineMotif, ellipse, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Rottweiler',
  tags: ['dog', 'rottie', 'black and tan', 'guard dog', 'pet', 'portrait', 'canine'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'neck and chest',
      'black',
      spline('-15,10! 21,-4! 27,14 35,31 41,50! 27,60 6,64 -13,60 -24,52! -22,37 -17,25'),
    );
    piece('shoulder sheen', 'char', spline('24,28! 31,31 36,42 37.6,49! 29,54! 29,41'));
    piece(
      'chest mark',
      'rust',
      unite(spline('-19,45! -11,44 -2,49! -8,55 -15,53'), spline('4,49.6! 14,44 23,45! 19,54 11,56')),
    );
    piece('collar', 'red', stroke('-18,28,5 -6,35,5 9,34,5 21,26,5 28,16,5'));
    piece('tag', 'tan', circle(2, 40.6, 3.6));

    const onHead = (shape: Region): Region => place(shape, { turn: 3 });
    piece('far ear', 'black', onHead(spline('-6,-23! -16,-23 -24,-16 -26,-7 -22,2! -12,-4!')));
    piece('head', 'char', onHead(spline('2,-25 -10,-23 -17,-14 -18,-3! -21,6 -18,20 -5,26 10,23 20,14 23,-2 18,-19')));
    piece(
      'forehead furrow',
      'black',
      onHead(
        unite(
          stroke('-3,-23,0 -5,-14,2.4 -6,-6,5'),
          spline('-17.6,-9! -11,-10 -5,-7 3,-10.6 10,-7 13,-2! 4,0 -1,6! -20,6! -18,-3!'),
        ),
      ),
    );
    piece('cheek and chin', 'rust', onHead(spline('-21,13! 4,7! 7,2 13,2 15,8 11,14! 5,22 -6,29.6 -16,29 -20,23')));
    piece('mouth', 'black', onHead(spline('-22,13! 3,5! 8.6,10! 2,19.6 -8,26.6 -15,26.6 -19.6,22')));
    piece('tongue', 'coral', onHead(spline('-17,20.6! -11,21 -5,20! -6.6,27 -10.6,33 -16,32.6 -18.4,27')));
    const muzzle = piece(
      'muzzle',
      'rust',
      onHead(spline('-7,-5 -15,-1.6 -23,2 -26,10 -23,17.6 -17,17.4! -9,19 0,15.4 5,10! 1,4 -2.6,-1')),
    );
    piece('lip', 'tan', onHead(spline('-28,11! -17,12 -8,11 -2,15! -8,22! -28,22!')), muzzle);
    piece('bridge of nose', 'char', onHead(spline('-6,-8! -10,-3.6 -16,-1.6 -23,2! -13,7! -6,4.6 -1.6,1! -3.6,-3')));
    piece(
      'nose',
      'black',
      onHead(unite(spline('-25.6,4 -19,1.4 -11.6,3 -11,7.6 -18.6,12.4 -24.6,9'), stroke('-18.6,10,1.3 -17.6,18,1.3'))),
    );
    piece('nose shine', 'grey', onHead(ellipse(-19, 4, 3.4, 1)));
    piece('eyebrow', 'rust', onHead(unite(ellipse(1.6, -13.4, 3, 2.1, -10), ellipse(-11.4, -13.4, 2.3, 2, 10))));
    piece(
      'eye',
      'tan',
      onHead(
        unite(
          spline('0,-4! 1,-7.4 4,-8.4 6.8,-7 7.8,-4.4! 4,-2.8'),
          spline('-9.8,-4.2! -10.4,-7.4 -12.8,-8.4 -15,-7 -15.6,-4.4! -12.8,-3.2'),
        ),
      ),
    );
    piece('pupil', 'black', onHead(unite(circle(3.7, -6.2, 2.3), circle(-12.6, -6.3, 2))));
    piece('eye glint', 'white', onHead(unite(circle(2.9, -6.8, 0.8), circle(-13.2, -6.9, 0.7))));
    piece('near ear', 'black', onHead(spline('9,-24! 19,-24 28,-17 32,-7 28,2 22,7! 16,-2 13.6,-14')));
    piece('ear sheen', 'char', onHead(spline('16,-20! 25,-16 29,-7 23.6,2! 23,-10')));
  },
});
