import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  mix,
  move,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Leopard',
  tags: ['big cat', 'spots', 'spotted', 'panther', 'jaguar', 'safari', 'africa', 'jungle', 'cheetah'],
  sizeIn: 20,
  draw(piece) {
    // The spots are holes in the coat, over one black piece.
    const rosette = unite(limb('-2.4,.2,1.6 -1.2,-2,2 1.3,-2.1,1.6'), limb('2.6,.4,1.5 1.6,2,1.8 -.6,2.4,1.5'));
    const rosettes = (guide: string, count: number): Region[] =>
      along(guide, count).map(({ x, y }) => place(rosette, { x, y, turn: x * 47 + y * 31 }));
    const spots = (guide: string, count: number, sway: number): Region[] =>
      along(guide, count).map(({ x, y, t, degrees }, index) =>
        ellipse(x + (index % 2 ? sway : -sway), y, mix(1.2, 0.9, t), mix(1.7, 1.2, t), degrees),
      );
    piece(
      'far leg',
      'rust',
      unite(
        spline('36,44! 52,44! 50.6,54 51.4,63 53.6,70 52,75 47,75.6 42,75 42.4,71.4 45.6,69.4! 42.6,62 38.6,54'),
        spline(
          '66,40! 85,44! 79,53 77.6,58 79.6,63! 75,70 72.6,75 66,75.6 61.4,75 62,71.4 66.6,69.2! 70,63 65.6,56 63.6,49',
        ),
      ),
    );
    const body = weld(
      unite(
        spline(
          '16,19 28,19 39,16.6 50,20.4 63,21.4 77,18.6 88,22 93,33 93,45 96,53 102,59! 101.8,68 101.8,75 97,77 90.6,76.6 90.6,72.8 95,70.4! 94.4,63 86,57.6 78,50 75,44! 64,47 52,50.6 43,50! 40,53! 32,61 25,69 22,75 16,77 9,76.4 9.4,72 15,69.4! 19.6,59 24,48! 19.6,42 16,33',
        ),
        limb('87,24,6 99,32,5 105,45,4.6 112,50,4.6 118,45,4.6 118,37,4.6'),
      ),
      1,
    );
    piece('spots', 'black', grow(body, -0.5));
    piece(
      'coat',
      'gold',
      subtract(
        body,
        ...rosettes('39,23 50,26.4 63,27.4 82,25.6', 5),
        ...rosettes('36,32.6 52,35.6 68,35.6', 4),
        ...rosettes('79.6,34.4 88.4,35 84.6,45', 3),
        move(rosette, 34, 42.6),
        ...spots('31,51 25,58 19,69', 5, 1.6),
        ...spots('88,52.6 96,59 98.6,69', 4, 0.7),
        ...spots('94,27.6 99,32 105,45 112,50 118,44', 6, 0),
      ),
    );
    piece('belly', 'cream', spline('42,49! 49,45 61,43 73,40! 76,47! 52,55'), body);
    piece('chest', 'cream', spline('15,30! 29,30! 26,41 23,51! 14,44'), body);
    piece('shoulder shadow', 'orange', stroke('42,37,0 43.6,44,2.6 41,51,3.6 32,61,3 23,71,0'), body);
    piece('thigh shadow', 'orange', stroke('74,31,0 74,41,2.8 79,50,3.6 86,57,3 95,63,0'), body);
    piece('tail tip', 'black', circle(118, 36.6, 4.6), body);
    const onHead = (half: Region): Region => place(mirror(half), { x: 16, y: 25, turn: 6, scale: 1.16 });
    const skull = spline('-.1,-10.6! 6.6,-9.8 10.4,-5.4 11.6,2 9.6,6.6 5.6,10 3.4,12.6 -.1,13.6!');
    piece('neck shadow', 'rust', move(onHead(skull), 2, 1.2), body);
    piece('ear', 'black', onHead(ellipse(9, -9, 3.4, 4.2, 30)));
    piece('inner ear', 'tan', onHead(ellipse(8.8, -8.6, 2.3, 3.1, 30)));
    piece('face spots', 'black', grow(onHead(skull), -0.5));
    piece(
      'head',
      'gold',
      onHead(
        subtract(
          skull,
          ellipse(1.7, -6.6, 0.7, 1.4),
          ellipse(5.6, -6.8, 1.2, 0.8, 30),
          ellipse(9.2, 0.6, 0.8, 1.3),
          ellipse(7, 3.8, 1.3, 0.7, -20),
        ),
      ),
    );
    piece('nose bridge', 'tan', onHead(spline('-.1,-3! 1.4,-1 2.8,5! -.1,5!')));
    piece('muzzle', 'white', onHead(spline('-.1,4! 3.6,4.4 5.8,7.4 3.8,11.4 -.1,13.6!')));
    piece('eye line', 'black', onHead(spline('2.2,1.4! 3.4,-2.4 6,-3.4 8.8,-2.6! 6.6,.2')));
    piece('eye', 'lime', onHead(ellipse(5.2, -1.4, 1.8, 1.3, -15)));
    piece('pupil', 'black', onHead(circle(5.1, -1.7, 0.85)));
    piece('mouth', 'black', onHead(stroke('0,6,.8 0,8.2! 2.2,9.4 4.6,9.4,.4')));
    piece('nose', 'rust', onHead(spline('-.1,3.8! 2.7,4.2 1.6,6 -.1,7.2!')));
  },
});
