import {
  defineMotif,
  ellipse,
  leaf,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Red Fox',
  tags: ['woodland', 'forest', 'sitting', 'vixen', 'autumn'],
  sizeIn: 16,
  draw(piece) {
    const body = piece('body', 'orange', spline('27,32 50,28 55,42 64,53 73,68 74,84 64,93 38,92 32,72 25,54 24,42'));
    piece(
      'back',
      'rust',
      unite(
        spline('48,30! 62,40 80,66 78,95 46,95 48,80 54,70 64,68! 60,57 52,46'),
        tufts('47,34 52,46 60,56', 6, 100, 78, 12, 4, -1),
      ),
      body,
    );
    piece(
      'haunch',
      'orange',
      unite(spline('52,82 56,72 64,69.6 70,76 66,84'), tufts('55,78 61,78 68,75', 4, 115, 90, 11, 4.4, -1)),
    );
    piece('belly', 'rust', spline('39,58! 45,70 50,92! 35,92! 35,72'));
    for (const [line, x] of [
      ['31,58,9 34,72,6.4 35,84,4.4 34.6,93,4.4', 33.4],
      ['47,56,11 45.4,72,7 44,84,4.6 43.4,94,4.6', 42.4],
    ] as const) {
      const leg = piece('front leg', 'orange', weld(unite(stroke(line), ellipse(x, 94, 3.8, 2.3)), 1));
      piece(
        'stocking',
        'brown',
        unite(polygon('20,82 60,82 60,99 20,99'), tufts(`${x},84 ${x + 2},84 ${x + 4},84`, 3, -97, -82, 10, 2.8)),
        leg,
      );
    }
    piece(
      'ruff',
      'cream',
      unite(
        spline('24,36 46,34 46,48 39,60 30,58 24,48'),
        tufts('26,48 31,57 37,60 43,50', 7, 82, 108, 11, 4.4, 0.6, 7),
      ),
    );
    piece(
      'bib',
      'white',
      unite(spline('25,38 40,40 38,50 30,52'), tufts('26,44 32,51 39,45', 5, 85, 100, 10, 3.8, 0.6, 2)),
    );
    piece('tail shadow', 'copper', stroke('74,70,0 71.6,78,4 68,87,6 56,92,5 48,92,0'), body);
    const tail = piece(
      'tail',
      'rust',
      unite(
        spline('69,76! 80,78 86,88 79,100 60,105 40,103.6 22,94! 38,94.6 52,92.6 65,89 70,83'),
        tufts('82,83 81,93 72,100 58,102', 6, 80, 168, 13, 5, -1.2),
      ),
    );
    piece(
      'tail highlight',
      'orange',
      unite(stroke('73,78,0 77,85,7 71,92,7 58,95,6 44,96,3'), tufts('78,88 70,95 54,96', 6, 110, 170, 11, 3.4, -1, 4)),
      tail,
    );
    piece(
      'tail tip',
      'white',
      unite(polygon('15,85 39,85 38,110 15,110'), tufts('37,94 36,99 36,103', 4, -4, 12, 10, 3.6)),
      tail,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 36, y: 26, turn: -7 });
    const bothSides = (half: Region): Region => onHead(mirror(half));
    piece('ear tip', 'brown', bothSides(spline('4,-9! 9,-18 16,-24! 18,-14 15,-3!')));
    piece('ear', 'orange', bothSides(spline('3,-9! 8.6,-16 13.4,-19.6! 16.4,-13 15,-2!')));
    piece('inner ear', 'cream', bothSides(spline('7.6,-9! 10.6,-14.6 14.4,-18.6! 15.4,-12 13.6,-5!')));
    piece('ear hollow', 'bark', bothSides(leaf(11, -7, -72, 9, 2.8)));
    const head = piece(
      'head',
      'orange',
      bothSides(spline('-.1,-12! 8,-10.6 14,-5 17,2 21,7! 17.4,7.4! 18.6,10.6! 12,12 6,15 3,19 -.1,20!')),
    );
    piece('cheeks', 'white', bothSides(spline('-.1,15! 2.8,13.6 4.6,8.6 9,5.6 15,4.6 23,6! 20,16 -.1,23!')), head);
    piece(
      'head marking',
      'rust',
      bothSides(unite(leaf(0, -12, 90, 11, 3), leaf(3.5, -12, 100, 7.5, 2.8), leaf(14, -5, 62, 12, 4))),
      head,
    );
    piece('eye patch', 'rust', bothSides(stroke('11,-2,0 6.6,.4,4.4 3.8,5,2.4 2.8,12,0')));
    piece('eye', 'black', bothSides(spline('3.8,3.4! 6,0 10.6,-.8! 8.4,2.4')));
    piece('iris', 'gold', bothSides(ellipse(7, 1.1, 1.6, 1.15, -28)));
    piece('pupil', 'black', bothSides(ellipse(6.9, 0.8, 0.85, 1.15)));
    piece('nose', 'black', onHead(spline('-2.7,14.6 0,13.8 2.7,14.6 1.6,17.2 0,17.8 -1.6,17.2')));
  },
});
