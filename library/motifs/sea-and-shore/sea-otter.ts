import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  limb,
  mirror,
  petal,
  place,
  soften,
  spline,
  star,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sea Otter',
  tags: ['otter', 'floating', 'kelp', 'monterey', 'pacific', 'ocean', 'starfish', 'brown'],
  sizeIn: 16,
  draw(piece) {
    piece('far water', 'sea', spline('0,62! 14,54 50,52 90,53 108,60! 88,69 50,72 18,69'));
    piece('tail', 'brown', stroke('78,58,10 92,55,7 101,49,4 105,43,0'));
    piece('far foot', 'brown', unite(limb('72,50,8 76,39,5'), feathers('75,42 76,42', 4, -100, -55, 14, 4)));
    const body = piece('body', 'bark', spline('18,46 30,37 44,38 58,42 72,43 83,50 84,62 60,67 30,66 19,58'));
    piece(
      'belly',
      'tan',
      unite(spline('30,34 56,38 74,42! 60,48 40,48'), tufts('44,46 56,46 66,44', 5, 35, 15, 10, 3.4)),
      body,
    );
    piece(
      'side shadow',
      'brown',
      unite(spline('16,56! 40,60 64,59 86,56! 84,70 20,70'), tufts('48,60 58,60 68,59', 4, -35, -25, 9, 3.6)),
      body,
    );
    const foot = piece(
      'near foot',
      'brown',
      unite(limb('73,56,11 83,47,5.6'), feathers('82,48 83,48', 4, -78, -30, 15, 4.4)),
    );
    piece('foot pad', 'bark', petal(83, 47, -54, 10, 5), foot);
    piece('far arm', 'brown', limb('36,41,8 43,32,6.4 48,31,5.4'));
    const starfish = piece('starfish', 'orange', place(soften(star(0, 0, 5, 13, 5), 1), { x: 53, y: 34, turn: 14 }));
    piece('starfish center', 'yellow', grow(starfish, -2.2));
    const arm = piece('near arm', 'brown', limb('34,53,10 43,50,8 49,42,6'));
    piece('arm highlight', 'tan', stroke('33,53,0 42,49.6,3 48,43,0'), arm);
    const onHead = (half: Region): Region => place(mirror(half), { x: 21, y: 34, turn: -16 });
    piece('ear', 'brown', onHead(ellipse(14, -3.6, 2.2, 2.6, 30)));
    const head = piece('head', 'tan', onHead(spline('-.1,-13! 8,-11.6 13.4,-5 15,3 11,11 -.1,15!')));
    piece(
      'face',
      'cream',
      onHead(
        unite(
          spline('-.1,-8! 6,-8 11,-3 13,4 9,11 -.1,14!'),
          tufts('10,7 6,11 1,12', 4, 55, 88, 7, 3.4),
          tufts('0,-6 6,-6', 3, -90, -60, 5, 2.6),
        ),
      ),
      unite(head, body),
    );
    piece('chin', 'bark', onHead(ellipse(0, 7.4, 3.8, 2.6)));
    piece('whiskers', 'bark', onHead(unite(stroke('4,4,1.1 11,4,.9 18,6,0'), stroke('4,5,1.1 10,7,.9 15,11.6,0'))));
    piece('muzzle', 'white', onHead(ellipse(3.2, 4.6, 4.2, 3.2, -10)));
    piece(
      'nose',
      'black',
      onHead(unite(spline('-.1,-1.4! 2,-.6 3.4,1.8 1.6,3.4 -.1,4.2!'), stroke('0,3,.9 0,7.6,.9'))),
    );
    piece('eye', 'black', onHead(circle(6.4, -3, 1.9)));
    piece('eye glint', 'white', unite(circle(14.5, 32.3, 0.56), circle(26.8, 28.8, 0.56)));
    const water = piece(
      'near water',
      'aqua',
      spline('4,66! 14,63 21,59! 29,62.6 39,60.6! 48,64 59,61! 68,64 79,60! 88,62.6 102,64! 80,71 50,75 22,72'),
    );
    piece('ripple', 'white', stroke('20,66,0 34,68,1.8 48,68,1.8 62,69,1.8 82,66,0'), water);
  },
});
