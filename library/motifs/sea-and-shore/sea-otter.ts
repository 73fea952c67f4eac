import {
  circle,
  defineMotif,
  ellipse,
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
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sea Otter',
  tags: ['otter', 'floating', 'kelp', 'monterey', 'pacific', 'ocean', 'starfish', 'brown'],
  sizeIn: 16,
  scenery: ['far water', 'near water', 'ripple'],
  draw(piece) {
    piece(
      'far water',
      'sea',
      spline('0,60! 14,54 50,52 90,53 108,59! 96,62! 103,65! 80,70 50,72 20,69 5,65! 12,62.6!'),
    );
    piece('tail', 'brown', stroke('78,57,10 91,55,7.6 100,51,5 107,45,0'));
    piece(
      'far foot',
      'brown',
      spline('68,50! 71,42 70.6,35 73,28.6 76,29.6! 78.6,29.4 79.6,31.6! 82,32.6 79.6,38 77,43 78,52!'),
    );
    piece('far paw', 'brown', limb('37,44,8 44,36,6.4 48,33.6,5'));
    const body = piece(
      'body',
      'bark',
      spline(
        '8.6,32 10.4,24 17,19.4 26,19 31.6,23 34.6,29 34,35 37,39 47,40.6 60,42 72,44 79,45.6 83,40 87,33 90.4,34.4! 93,34.6 93.6,37.2! 95.6,39.6 91,45 86,51 84,61 60,67 32,66 20,58 12,45',
      ),
    );
    piece(
      'side shadow',
      'brown',
      unite(spline('8,50! 24,57 44,58 64,57 88,52! 84,70 16,70'), tufts('46,58 58,58 72,56', 5, -30, -35, 10, 3.4)),
      body,
    );
    piece(
      'belly',
      'tan',
      unite(spline('40,36! 60,38 78,45! 62,47 46,47!'), tufts('50,46 58,46 68,45', 4, 28, 14, 10, 3)),
      body,
    );
    piece(
      'webbed toes',
      'brown',
      unite(
        stroke('83,47,1 86,40,1.4 88.6,34,0'),
        stroke('83,47,1 88,41.6,1.4 92.6,36.6,0'),
        stroke('83,47,1 90,43.4,1.2 95,40,0'),
      ),
      body,
    );
    piece(
      'ruff',
      'tan',
      unite(spline('4,30 14,14 32,14 40,38 38,46 22,48 8,45'), tufts('14,44 22,47 35,44', 5, 60, 10, 9, 3.6)),
      body,
    );
    piece(
      'face',
      'cream',
      unite(spline('12,31 14,24 21,20.6 30,21 36,28 34,37 26,41 16,38'), tufts('14,34 20,39 30,38', 6, 115, 45, 7, 3)),
      body,
    );
    piece('ear', 'brown', petal(12.6, 29, -145, 5.6, 3.6));
    const starfish = piece(
      'starfish',
      'scarlet',
      place(soften(weld(star(0, 0, 5, 12, 3.8), 1.6), 0.8), { x: 52, y: 36, turn: 14 }),
    );
    piece('starfish center', 'orange', grow(starfish, -1.4));
    const arm = piece('near arm', 'brown', spline('27,53! 35,49 41,46 45,41 49,39.6 51.4,42.6 48,49 42,55 34,56.6'));
    piece('arm light', 'tan', stroke('29,51.6,0 39,48,2.6 45.6,42.6,2.2 49,41,0'), arm);
    const onHead = (half: Region): Region => place(mirror(half), { x: 26.6, y: 29.6, turn: -12 });
    piece('mouth', 'bark', onHead(ellipse(0, 4.6, 3.4, 1.8)));
    piece('whiskers', 'parch', onHead(unite(stroke('4,2.6,1 9,3.4,.9 14,6.4,0'), stroke('4,3.6,1 8,6,.9 11,11,0'))));
    piece('muzzle', 'white', onHead(ellipse(2.9, 2.8, 3.6, 2.7, 15)));
    piece('nose', 'black', onHead(unite(spline('-.1,-2.6! 1.6,-1.8 3,.4 1.4,1.8 -.1,2.6!'), stroke('0,2,.9 0,5,.9'))));
    piece('eye', 'black', unite(ellipse(19.2, 27, 1.8, 1.45, 10), ellipse(29.6, 24.6, 1.25, 1.4, -30)));
    piece('eye glint', 'white', circle(19.6, 26.6, 0.56));
    const water = piece(
      'near water',
      'aqua',
      spline(
        '6,62! 14,61 21,58.6! 30,62 40,60.6! 49,63.4 60,61! 69,63 80,59.6! 88,61.6 98,61! 84,66 68,67.6! 76,69.6! 50,72.6 26,69! 33,67.4! 18,66',
      ),
    );
    piece('ripple', 'white', stroke('18,62,0 32,64.6,1.5 48,66.4,1.8 64,65.4,1.4 84,63,0'), water);
  },
});
