import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  mirror,
  place,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Koala',
  tags: ['koala bear', 'australia', 'eucalyptus', 'gum tree', 'marsupial', 'zoo', 'nursery', 'gray'],
  sizeIn: 16,
  draw(piece) {
    const trunk = piece(
      'gum tree',
      'sand',
      weld(
        unite(
          stroke('68,104,11 70,70,10 72,36,9 77,0,7.4'),
          stroke('69,97,7 50,91,6 26,91,4.4 12,86,2.6'),
          stroke('74,26,3 83,18,2 89,15,1.4'),
        ),
        1.4,
      ),
    );
    piece(
      'peeling bark',
      'tan',
      spline('79,-2! 75,22 76,34! 73,30! 72,60 73,78! 70.6,73! 68,106! 84,106! 80,30! 84,-2!'),
      trunk,
    );
    piece(
      'upper leaves',
      'sage',
      unite(circle(88, 15.4, 1.4), leaf(88, 15.4, 88, 24, 6, -2), leaf(88, 15.4, -62, 16, 5, 1)),
    );
    piece('dark leaf', 'forest', unite(leaf(88, 15, 46, 20, 5.4, -2), leaf(14, 87, 150, 18, 5.4, 2)));
    piece(
      'lower leaves',
      'sage',
      unite(circle(13.6, 86.6, 1.5), leaf(13.6, 86.6, 104, 19, 5.6, 1.6), leaf(13.6, 86.6, 214, 16, 5, -1.4)),
    );
    const body = piece('body', 'grey', spline('34,40 25,53 21,68 25,82 37,90 52,89 63,81 66,62 63,42'));
    piece(
      'back shadow',
      'slate',
      spline(
        '44,38! 40.1,45.6 39,54! 37.2,52.8 36,51! 33.5,56.7 33,63! 31,60! 28.9,66.3 29,73! 34,82 46,85 62,80! 59.6,87.8 60,96! 14,92! 18,44',
      ),
      body,
    );
    piece('chest', 'white', spline('50,44 66,42 68,64 62,76 48,70'), body);
    piece('limb shadow', 'slate', spline('36,58! 48,62 64,59! 62,64 54,68! 46,68 39,73! 41,66'), body);
    const leg = piece('hind leg', 'grey', spline('35,78 42,69.6 53,67 61,71 69,74! 69,81! 60,82 51,87 40,86'));
    piece(
      'knee light',
      'silver',
      spline('37,74! 46,64 60,68 65,74! 60.6,72.7 56,73! 57,76! 53.7,74.4 50,74! 49.2,75.9 49,78! 46.8,75.6 44,74!'),
      leg,
    );
    const arm = piece('arm', 'grey', spline('37,51 45,48 56,52 69,49! 71,56! 59,62 48,62 40,58'));
    piece(
      'arm light',
      'silver',
      spline('42,49! 56,49 69,47! 69,52! 62.9,55.6 56,57! 57,55! 52.6,56.3 48,56! 49,54!'),
      arm,
    );
    piece(
      'paw',
      'char',
      unite(
        feathers('67,51.6 67.6,54.4', 3, -34, 10, 10, 3),
        ellipse(68.6, 53, 2.4, 3.6),
        feathers('66,76 66,79', 3, -20, 22, 10, 3),
        ellipse(67.4, 77.6, 2.4, 3.6),
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 44, y: 30, turn: -10 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece('ear', 'slate', paired(spline('10,-13 17,-20 26,-20.6 32,-14 33,-6! 31,-7! 30.6,0! 28,-1.6! 25,3.6! 16,2')));
    piece(
      'ear fluff',
      'white',
      paired(spline('15,-9 20,-15 27,-15! 25,-12.6! 30,-9! 26.6,-8! 28.6,-3! 24.6,-4! 24,1.6! 17,0')),
    );
    const head = piece(
      'head',
      'grey',
      paired(spline('-0.1,-16.6! 9,-15 16,-9 19,0 20,8! 18,7.6! 16,13 8,17.6 -0.1,19!')),
    );
    piece(
      'face',
      'silver',
      paired(spline('-0.1,-7! 3,-11! 4.6,-8! 9,-10! 9.6,-6.6! 14,-3 15.6,5 11,12 -0.1,16!')),
      head,
    );
    piece('chin', 'white', paired(spline('-0.1,8! 6,8 8,12.6 5,17 -0.1,18.4!')));
    piece('nose', 'black', paired(spline('-0.1,-3.4! 3,-2 4.8,4 5,9 2.6,11.6 -0.1,12!')));
    piece('nose shine', 'char', onHead(ellipse(-1.4, 2.6, 1.4, 3.8, 8)));
    piece('mouth', 'char', onHead(stroke('-5,13.2,0.3 0,14.6,1.2 5,13.2,0.3')));
    piece('eye', 'black', paired(ellipse(9.4, -0.6, 2.1, 2, -20)));
    piece('eye glint', 'white', onHead(unite(circle(8.9, -1.2, 0.58), circle(-9.9, -1.2, 0.58))));
  },
});
