import {
  band,
  defineMotif,
  ellipse,
  limb,
  polygon,
  range,
  rectangle,
  rim,
  soften,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Adobe House',
  tags: ['pueblo', 'southwest', 'santa fe', 'desert', 'new mexico', 'casita', 'home', 'chile', 'ladder', 'tan'],
  sizeIn: 16,
  scenery: ['desert floor', 'olla', 'olla band', 'cactus', 'agave', 'agave heart'],
  draw(piece) {
    piece('desert floor', 'tan', spline('-5,74! 10,65 50,63 90,63 104,74! 88,77.6! 92,80! 50,81.6 8,80! 13,77!'));
    piece('upper side wall', 'rust', soften(polygon('54,14 75,18.6 75,48 54,48'), 2));
    piece('upper wall', 'sand', soften(polygon('27,17 59,13.6 59,48 27,48'), 2.4));
    piece('lower side wall', 'rust', soften(polygon('62,38 91,41.6 91,68 62,75.6'), 2));
    const wall = piece('lower wall', 'sand', soften(polygon('11,40 68,37.6 69,75 9,71'), 2.4));
    piece('parapet', 'tan', rim(wall, 0, 1.8));
    for (const [x, y] of [
      [17, 45],
      [27, 44.8],
      [37, 44.5],
      [47, 44.2],
      [34, 21.4],
      [43, 20.6],
      [52, 19.8],
    ] as const) {
      piece('viga shadow', 'tan', stroke(`${x},${y},2.2 ${x + 3},${y + 4},1.8`));
      piece('viga', 'brown', limb(`${x},${y},2.4 ${x - 2.2},${y + 0.3},2.7`));
    }
    piece('door frame', 'brown', unite(polygon('31,53 43,53 43,73.2 31,72.4'), rectangle(29, 51, 16, 2.6)));
    piece('door', 'aqua', polygon('32.4,54 41.6,54 41.6,73 32.4,72.5'));
    for (const [x, y] of [
      [15.6, 54],
      [37, 27],
    ] as const) {
      piece('window', 'indigo', rectangle(x + 0.3, y + 0.3, 8.4, 7.8));
      piece(
        'window frame',
        'aqua',
        unite(band(rectangle(x, y, 9, 8.4), 1.2), rectangle(x + 4, y, 1, 8), rectangle(x, y + 3.7, 9, 1)),
      );
    }
    piece(
      'side window',
      'brown',
      unite(polygon('76,50 82,50 82,58 76,59'), polygon('65,25 69.6,25.6 69.6,32.4 65,32')),
    );
    piece(
      'chile ristra',
      'red',
      unite(
        stroke('48.6,50,1 48.6,62,2'),
        ...range(4).map(row => tufts(`48.2,${52 + row * 3} 49,${52 + row * 3}`, 3, 125, 55, 4.8, 1.9, 0, row + 1)),
      ),
    );
    piece(
      'ladder',
      'brown',
      unite(
        limb('54,77,1.6 58.6,30,1.3'),
        limb('62,77.6,1.6 64.6,30,1.3'),
        ...range(7).map(rung =>
          limb(`${53.2 + rung * 0.6},${72 - rung * 6},1.2 ${63.8 + rung * 0.33},${72.3 - rung * 6}`),
        ),
      ),
    );
    const pot = piece(
      'olla',
      'rust',
      spline('20,75.6! 17.6,71.6 20.4,68! 19.8,66.4! 25.2,66.4! 24.6,68! 27.4,71.6 25,75.6!'),
    );
    piece('olla band', 'cream', stroke('17,72,1.1 20,70.6! 22.5,72.6! 25,70.6! 28,72'), pot);
    piece(
      'cactus',
      'forest',
      unite(limb('5,72,4 5,42,3.8'), limb('5,62,2.8 0,60 -.8,51'), limb('5,57,2.8 9.6,55 10.4,48')),
    );
    piece('agave', 'forest', unite(ellipse(84, 73, 4, 1.8), tufts('82,73 86,73', 7, -170, -10, 12, 2.8)));
    piece('agave heart', 'sage', unite(ellipse(84, 73.4, 2.4, 1.4), tufts('83,73.6 85,73.6', 4, -140, -40, 8, 2.4)));
  },
});
