import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  rim,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Triceratops',
  tags: ['dinosaur', 'dino', 'horns', 'frill', 'prehistoric', 'cretaceous', 'herbivore', 'kids'],
  sizeIn: 18,
  draw(piece) {
    piece('far foreleg', 'indigo', spline('36,44! 48,48! 43,58 40,65 40,70! 29,70! 31,65 33,56'));
    piece('far hind leg', 'indigo', spline('64,48! 78,48! 73,60 74,70! 63,70! 65,64 63,56'));
    const body = piece(
      'body',
      'sea',
      spline('28,28 42,24 56,18 70,18 83,26 93,38 102,43 112,43! 103,50 91,50 80,52 66,58 50,57 36,51 27,42'),
    );
    piece('belly', 'aqua', spline('28,44! 42,48 58,52 78,46 94,47 112,44! 100,62! 30,64!'), body);
    piece(
      'back stripes',
      'navy',
      unite(
        stroke('42,23,6 56,18,7 70,18,7 83,26,7 93,38,5 104,43,2'),
        tufts('53,19 68,18 81,25', 4, 92, 110, 14, 5.4, -1),
        tufts('88,31 93,38 100,42', 3, 125, 110, 7, 3.6),
      ),
      body,
    );
    for (const [name, outline, x] of [
      ['foreleg', '44,42 50,37 56,41 57,52 55,62 56,72! 43,72! 45,66 46,57', 45.4],
      ['hind leg', '69,39 76,32 85,37 87,48 86,55 90,62 90,72! 77,72! 80,66 77,60 71,52', 79.4],
    ] as const) {
      const leg = piece(name, 'teal', spline(outline));
      piece(`${name} shadow`, 'indigo', rim(leg, -2.2, 0));
      piece('toenails', 'parch', scallops(`${x},71.6 ${x + 6},71.6`, 3, 2), leg);
    }
    piece(
      'frill edge',
      'gold',
      unite(
        spline('22,28 24,12 33,6 43,12 46,26 41,39 31,42'),
        ...along('25,13 33,7 42,12 45,26 40,38', 9).map(({ x, y, degrees }) => leaf(x, y, degrees - 90, 5.6, 5)),
      ),
    );
    const frill = piece('frill', 'rust', spline('21,28 24,13 33,7 42,12.6 45,26 40,38 31,42'));
    piece(
      'frill rays',
      'orange',
      unite(circle(28, 30, 5), feathers('27,28 29,29 30,32', 5, -88, 14, [18, 11], 4.6)),
      frill,
    );
    piece('far horn', 'sand', stroke('19,31,4.6 11,23,3.4 2,19,0'));
    piece('nose horn', 'parch', stroke('10,41,5.4 6.6,36,3.6 6,30,0'));
    const head = piece('head', 'sea', spline('5,42 11,36.6 17,29 24,25 31,28 35,36 34,45 27,50 17,52 9,53 4,49'));
    piece('jaw', 'aqua', spline('7,49! 16,47.6 23,44.6 30,44 36,39! 36,56! 6,56!'), head);
    piece('mouth', 'indigo', stroke('7,49,1.4 16,47.8,1.4 23,44,.5'));
    piece('beak', 'gold', spline('6,40.4! 2,45 1.6,53! 5.4,49.6! 5.6,53.4! 11,53.2! 9.6,48.6 9.4,44'));
    piece('near horn', 'parch', limb('24,28.6,5.2 18,19.6,3.8 9,12.6,0'));
    piece('eye', 'parch', circle(22.6, 36, 2.5));
    piece('pupil', 'indigo', circle(22.1, 36, 1.7));
    piece('nostril', 'indigo', ellipse(12.6, 42, 1.4, 0.9, -30));
  },
});
