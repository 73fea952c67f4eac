import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  move,
  place,
  scallops,
  spline,
  stretch,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Gorilla',
  tags: ['silverback', 'ape', 'primate', 'jungle', 'africa', 'rainforest', 'zoo'],
  sizeIn: 16,
  draw(piece) {
    piece('far leg', 'black', spline('60,52! 78,54! 73,68 74,80 75,86! 58,86! 59,82 64,80! 60,68'));
    piece('far arm', 'black', spline('18,34! 36,40! 30,56 26,68 25,79 26,85 22,88 12,88 10,84 13,78 10,64 12,48'));
    const body = piece(
      'body',
      'char',
      spline(
        '24,22 38,14 51,17 63,26 77,29 88,34 93,46 91,60 92,72 93,82 94,90! 74,90! 75,86 81,83! 77,74 72,63! 60,68 46,66 28,58 21,44',
      ),
    );
    piece('belly', 'black', spline('20,40! 40,44 58,56 70,50! 72,60 77,76! 20,76!'), body);
    piece(
      'silver back',
      'grey',
      unite(
        spline('46,12! 80,22 98,36 92,50 80,48 70,43 56,44'),
        tufts('58,41 70,41 80,47 89,48', 7, 105, 85, 14, 5.4, -1),
      ),
      body,
    );
    piece(
      'back light',
      'silver',
      unite(stroke('50,17,3 63,27,8 77,31,8 88,37,4'), tufts('58,25 72,31 85,35', 6, 75, 80, 11, 4.4, -1, 4)),
      body,
    );
    const arm = piece(
      'near arm',
      'black',
      unite(
        spline('37,30 46,23 56,28 59,42 57,54 58,66 53,80 53,88 48,92 37,92 35,87 39,81 37,68 39,55 35,43'),
        tufts('55,48 55,60 52,72', 4, 62, 76, 11, 4.4),
      ),
    );
    piece(
      'arm light',
      'char',
      unite(
        spline('39,32 46,26 53,31 54,42 49,52 50,66 46,76! 41,66 42,54 39,44'),
        tufts('46,42 51,40', 2, 85, 70, 13, 4.4),
      ),
      arm,
    );
    piece(
      'knuckles',
      'char',
      unite(
        stretch(scallops('38.6,88 49,88', 4, 2), 1, 1.9, 0, 88),
        stretch(scallops('13,84 22.6,84', 4, 1.85), 1, 1.9, 0, 84),
      ),
    );
    piece('far arm light', 'char', stroke('17,48,0 15,60,5.6 17,70,4 18,77,0'));
    const onHead = (shape: Region): Region => place(shape, { x: 23, y: 27, turn: 4, scale: 1.08 });
    const head = piece(
      'head',
      'black',
      onHead(spline('-13,-5 -9,-14 -2,-21 5,-23 12,-17 16,-6 17,6 12,16 0,21 -10,17 -14,6')),
    );
    piece(
      'crown',
      'char',
      onHead(unite(spline('-8,-13 -2,-20 5,-22 11,-16 4,-15'), tufts('-4,-16 9,-17', 4, 110, 65, 8, 3.8))),
      head,
    );
    const onFace = (half: Region): Region => onHead(move(mirror(half), -1.6, 0));
    piece('face', 'char', onFace(spline('-.1,-7! 5,-8.6 11,-5 10.6,1 9.4,5 10,10 7.6,16 -.1,18.6!')));
    piece('muzzle', 'grey', onFace(spline('-.1,0! 3,1.6 6.6,5 8.6,10 6.4,15 -.1,17!')));
    piece('brow shadow', 'black', onFace(spline('-.1,-3.4! 4.6,-4.8 8.2,-3 7,.6 3.4,.8 1.6,-1.6 -.1,-2!')));
    piece('eye', 'tan', onFace(ellipse(4.7, -1.5, 2.1, 1.6)));
    piece('pupil', 'black', onFace(circle(4.6, -1.9, 1.2)));
    piece('brow ridge', 'grey', onFace(stroke('-.1,-4.4,2.4 4.6,-5.6,2.8 8,-4.4,2.2 9.8,-1.4,0')));
    piece('nostril', 'black', onFace(ellipse(2.7, 6, 2.2, 1.3, -38)));
    piece('mouth', 'black', onFace(stroke('-.1,12.4,1.2 4,12.1,1.1 7,10.8,.5')));
  },
});
