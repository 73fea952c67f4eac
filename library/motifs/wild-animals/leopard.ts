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
    const rosette = spline('2.5,-1.2 0,-2.8 -2.8,-.6 -1,2.6 2.2,2 -.8,.2');
    const rosettes = (guide: string, count: number): Region[] =>
      along(guide, count).map(({ x, y }) => place(rosette, { x, y, turn: x * 47 + y * 31 }));
    const spots = (guide: string, count: number, sway: number): Region[] =>
      along(guide, count).map(({ x, y, t, degrees }, index) =>
        ellipse(
          x + (index % 2 ? sway : -sway),
          y,
          mix(1.2, 0.9, t),
          mix(1.9, 1.3, t),
          degrees + (index % 2 ? 20 : -20),
        ),
      );
    const farLegs = weld(
      unite(
        limb('38,38,14 40,50,9.6 45,58,7 45,64,6.6! 40,65,6'),
        stroke('36,38,4 70,36'),
        limb('73,36,16 66,47,11 70,57,6.4! 66,64,6! 61,65,6'),
      ),
      0.6,
    );
    piece('far leg spots', 'black', grow(farLegs, -0.5));
    piece(
      'far legs',
      'tan',
      subtract(farLegs, ...spots('40,51 45,61', 3, 0.8), ...spots('66,48 69,54 68.6,60', 3, 0.6)),
    );
    const body = weld(
      unite(
        spline(
          '16,19 28,18 38,16 49,20 62,20.6 76,18 86,23 90,34 90,44 97,52 97,60 97,67 92,69 86,68.6 86,64.4 90,62.6! 88.6,56.6 79,51 72,42! 62,45 48,48 38,47! 31,53 23,62 20,68 14,69 7,68.4 8,63.6 13,61.4! 17,52 22,43 17,34',
        ),
        limb('83,23,6 95,30,4.8 102,40,4.6 110,39,4.6 112,30,4.6 109,23,4.2'),
      ),
      1,
    );
    piece('spots', 'black', grow(body, -0.5));
    piece(
      'coat',
      'gold',
      subtract(
        body,
        ...rosettes('38,21.4 49,25 62,25.4 79,23.6', 7),
        ...rosettes('35,29 46,32 62,32 84,30.6', 8),
        ...rosettes('32,38 46,39 58,38.4', 4),
        ...rosettes('76,38 84,38.6 84,46', 3),
        ...spots('28,45 23,53 17,62', 5, 1.4),
        ...spots('92,52 93,57 93.6,63', 3, 0.8),
        ...spots('91,27 95,30 102,40 110,39 112,32', 6, 0),
      ),
    );
    piece('belly', 'cream', spline('37,47! 45,43.6 58,42.4 71,39! 73,46! 50,52'), body);
    piece('chest', 'cream', spline('15,30! 29,30! 26,39 20,48! 14,42'), body);
    piece('shoulder shadow', 'rust', stroke('44,42,0 38,46,2.6 31,53,2.6 22,64,0'), body);
    piece('thigh shadow', 'rust', stroke('71,34,0 72.6,42,2.4 79,51,3.4 89,57,0'), body);
    piece('tail tip', 'black', circle(109, 23, 4.6), body);
    const onHead = (half: Region): Region => place(mirror(half), { x: 17, y: 23, turn: 6 });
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
