import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'British Shorthair',
  tags: ['cat', 'kitty', 'british blue', 'gray cat', 'copper eyes', 'chubby', 'pet', 'feline'],
  sizeIn: 16,
  draw(piece) {
    const haunches = piece(
      'haunches',
      'grey',
      spline('32,44! 66,44! 74,58 80,74 78,88 68,93 50,92 32,93 22,88 21,74 26,58'),
    );
    piece('haunch shadow', 'char', spline('28,44! 70,44! 72,62 68,78 68,95! 32,95! 31,78 27,62'), haunches);
    const front = piece(
      'chest and front legs',
      'grey',
      spline(
        '30,42! 68,42! 69,58 65,74 62,89! 63.6,94 61,97.6 52.6,97.6 50.4,94 51,84 49.4,76! 48,84 48.4,94 46,97.6 38,97.6 35.4,94 37,89! 33,74 29,58',
      ),
    );
    piece('chest highlight', 'silver', spline('37,52! 61,52! 59,62 56,67! 54.6,64! 49.6,72! 44.6,64! 43,67! 39,61'));
    piece('neck shadow', 'char', spline('27,40! 71,40! 66,51 51,57 35,53'), front);
    const tail = piece('tail', 'grey', limb('76,85,9 83,89,9 80,96,9 70,98,8.4'));
    piece('tail shadow', 'char', rim(tail, -1, -2.2));
    piece('toe', 'char', unite(...[40, 44, 55, 59].map(x => leaf(x, 98.4, -90, 5, 1.2))), front);

    const onHead = (shape: Region): Region => place(shape, { x: 49, y: 30, turn: 6, scale: 1.2 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'grey',
      paired(
        unite(
          spline('-.1,-15! 9,-13.6 16,-8 19.6,1 20,9 15,16 7,18.6 -.1,19!'),
          spline('6,-13! 12,-18.6 16.4,-20 18,-15 17,-4!'),
        ),
      ),
    );
    piece('inner ear', 'char', paired(spline('10.4,-13! 15.4,-17.4! 15.6,-9!')));
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('-.1,10,0.9 12,8.8,0.8 25,9.6,0.4'), stroke('-.1,10,0.9 12,11.2,0.8 23,15,0.4'))),
    );
    piece('muzzle', 'silver', paired(spline('-.1,3! 2.6,5.4 6.6,7 7.8,10.6 5,13.6 3,15.6 -.1,16!')));
    const eye = spline('3.8,3.2! 4.2,-1.4 8,-3.8 12.4,-1.8! 11.8,2.4 8,4.4');
    piece('eye rim', 'black', paired(eye));
    piece('eye', 'orange', paired(grow(eye, -0.6)));
    piece('pupil', 'black', paired(ellipse(7.9, 0.2, 2, 2.6)));
    piece('eye glint', 'white', onHead(unite(circle(-8.7, -0.9, 0.8), circle(7.1, -0.9, 0.8))));
    piece(
      'nose and mouth',
      'char',
      paired(
        unite(stroke('0,8,0.8 0,10.4,0.8! 2.4,11.8,0.8 5.2,10.6,0.3'), spline('-.1,5.4! 2.7,5.6! 1.6,7.8 -.1,9!')),
      ),
    );
  },
});
