import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  mirror,
  place,
  rectangle,
  rim,
  rough,
  scallops,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Harbor Seal',
  tags: ['seal', 'pup', 'sea lion', 'coast', 'rock', 'ocean', 'spotted', 'gray'],
  sizeIn: 16,
  draw(piece) {
    const rock = piece('rock', 'brown', rough('8,82 14,69 30,64 60,64 82,67 93,82 50,84', 0.2, 3));
    piece('rock top', 'tan', rough('8,72 20,60 84,60 88,73 70,77 56,74 40,79 24,74', 0.25, 5), rock);
    piece('far hind flipper', 'char', feathers('87,50 88,50', 3, -98, -76, 21, 5));
    piece('near hind flipper', 'slate', feathers('85,49 85,51', 3, -42, -22, 22, 5.4));
    const body = piece(
      'body',
      'grey',
      spline(
        '11,26 14,16 24,11.6 34,15 38.6,25 42,34 54,39 68,43 80,46 91,43! 90,51 83,62 70,69 48,72 28,70 16,61 12,47 13,36',
      ),
    );
    piece(
      'back',
      'slate',
      unite(
        spline('30,10! 35,22 37,34 46,43 62,48 78,51 92,46! 80,30 50,10'),
        scallops('43,39 54,44.6 74,49', 7, 2.6, 0.25),
      ),
      body,
    );
    piece('chest', 'silver', spline('10,32! 22,41 31,36! 29,48 34,58 50,63 70,62 88,56! 76,76 20,78 6,56'), body);
    piece('belly shadow', 'mist', rim(body, 1.6, -2.6), rectangle(0, 38, 100, 40));
    for (const [x, y, r] of [
      [35, 44, 1.5],
      [46, 50, 1.9],
      [54, 55, 1.4],
      [60, 52, 1.5],
      [67, 56, 1.9],
      [76, 55, 1.3],
    ] as const)
      piece('spot', 'char', ellipse(x, y, r * 1.35, r * 0.9, 20));
    const flipper = piece(
      'front flipper',
      'slate',
      weld(unite(limb('36,56,8 41,65,8.6'), feathers('38,59 38,60', 3, 42, 74, 19, 5.4)), 0.4),
    );
    piece('flipper shadow', 'char', stroke('32,55,0 36,66,4 43,78,3'), flipper);
    const onHead = (half: Region): Region => place(mirror(half), { x: 22.6, y: 26, turn: -8 });
    piece('face', 'silver', onHead(spline('-.1,-4! 3,-7 8,-6 10,0 8,7 -.1,11!')), body);
    piece('chin', 'grey', onHead(ellipse(0, 8.6, 4, 2.6)));
    piece(
      'whiskers',
      'char',
      onHead(unite(stroke('4,5,1.1 10,4.4,.9 16,5.6,0'), stroke('4,6,1.1 10,7.4,.9 14.6,10.6,0'))),
    );
    piece('muzzle', 'white', onHead(ellipse(3, 5.6, 3.9, 3.2, -10)));
    piece(
      'nose',
      'black',
      onHead(unite(spline('-.1,1.8! 2.4,2.2 1.6,4.2 -.1,5.4!'), stroke('0,4,.9 0,7.2,.9! 2,8.6,.9 4.4,8.6,0'))),
    );
    piece('eye', 'black', onHead(ellipse(5.4, -2, 2.5, 2.3, 30)));
    piece('eye glint', 'white', unite(circle(17.6, 24, 0.7), circle(28.2, 22.5, 0.7)));
  },
});
