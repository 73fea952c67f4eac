import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bengal Cat',
  tags: ['kitty', 'bengal', 'spotted', 'rosettes', 'house cat', 'pet', 'feline', 'prowling'],
  sizeIn: 18,
  draw(piece) {
    const coat = weld(
      unite(
        spline('25,32! 47,28! 52,41 63,50 73,63 77,79 74,92 66,97! 46,96! 35,82 28,66 23,49'),
        spline('31,58! 47,58! 45,74 42.6,88 42.6,96 38,98.4 31,97.6 31,93.6 34.4,90.6 33.4,78'),
        limb('31,53,13 20,59,9 15,58,7.6 9,51,6.6'),
        ellipse(7, 48.6, 5.2, 4.2, 35),
        limb('70,92,7.4 84,91,6.8 92,81,6.4 91,69,6.2 88,59,6.2 92,50,6'),
      ),
      1.2,
    );
    // The spots and stripes are holes in the coat, over one dark piece.
    const rosettes = [
      [46, 47, 50],
      [55, 52.6, 30],
      [46, 57.6, 80],
      [62.6, 59.6, 50],
      [60, 73, -20],
      [69, 71.6, 60],
      [57.6, 83, 70],
      [68, 83, 130],
    ] as const;
    const rosette = spline('-4.4,0 -2.8,-3 0.4,-2.8 3.6,-2.4 4.4,0.8 1.6,3.2 -2.2,3');
    piece('markings', 'brown', grow(coat, -0.3));
    piece(
      'coat',
      'gold',
      subtract(
        coat,
        stroke('31,73,2.6 36,74.6,2.2 41,73.6,0'),
        stroke('32,80,2.4 36,81.4,2 40.6,80.6,0'),
        stroke('33,86.6,2.2 40,87,0'),
        stroke('21,65,2.6 21,57,0'),
        stroke('12,62,2.6 16,55.6,0'),
        stroke('7,56,2.4 12.6,52,0'),
        stroke('82,97,3.4 80.6,90,1'),
        stroke('92,90,3.4 87,85.6,1'),
        stroke('97,78,3.4 90.6,77.6,1'),
        stroke('95,67,3.4 89,69,1'),
        stroke('93,60,3.2 86.6,60,1'),
        circle(93, 49, 5.6),
        ellipse(38, 66, 2.2, 1.5, 20),
        ellipse(39, 56, 1.4, 2),
        ellipse(53.6, 61.6, 1.5, 2),
        ...rosettes.map(([x, y, degrees]) => place(rosette, { x, y, turn: degrees })),
      ),
    );
    piece(
      'rosette center',
      'rust',
      unite(...rosettes.map(([x, y, degrees]) => place(ellipse(0, 0.8, 2.6, 2), { x, y, turn: degrees }))),
    );
    piece(
      'belly shadow',
      'rust',
      spline('47,63! 48.6,70 50.4,75! 50.6,82 53,89 58,93! 48,97! 42.6,96! 42.6,87 44.6,75'),
      coat,
    );
    piece('hind paw', 'cream', spline('47,97.6! 47.4,93.4 53,91 61,92.4 67,96.8! 58,98'));
    piece('bib', 'cream', spline('23,34! 42,34! 40,45 37,51! 35.6,49! 34,58! 32.4,56! 30.6,65! 27,56 23,49!'), coat);

    const onHead = (shape: Region): Region => place(shape, { x: 35, y: 24, turn: -10, scale: 1.1 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const skull = unite(
      spline('-.1,-13! 8,-12 14,-7 16,1 15,8 9,13 -.1,15.6!'),
      spline('4,-11! 10,-18.6 15.6,-22! 17.6,-14 15,-2!'),
    );
    const eye = spline('3.2,3.6! 4,-.8 7.4,-3.2 12,-2.2! 11.2,2 7.4,4.2');
    piece('face markings', 'brown', grow(paired(skull), -0.3));
    piece(
      'head',
      'gold',
      paired(
        subtract(
          skull,
          eye,
          leaf(0, -11.4, 90, 9, 1.8),
          leaf(4.4, -10.6, 100, 7, 1.7),
          unite(stroke('11,-1,1.4 14.4,1.6,1'), stroke('9,7,0.8 13.6,5.6,1.6')),
          spline('8.4,-11.6! 14.6,-18.6! 14.4,-7.4!'),
        ),
      ),
    );
    piece('eye', 'lime', paired(subtract(grow(eye, -0.6), ellipse(7.3, -0.4, 1.7, 2.8))));
    piece('eye glint', 'white', onHead(unite(circle(-7.9, -0.8, 0.7), circle(6.7, -0.8, 0.7))));
    piece(
      'muzzle and whiskers',
      'cream',
      paired(
        unite(
          spline('-.1,3! 2.4,5.6 6,7.6 7,11 4,14.8 -.1,16!'),
          unite(stroke('-.1,10,1 12,9,0.9 22,9.6,0.4'), stroke('-.1,10,1 12,11.6,0.9 21,15,0.4')),
        ),
      ),
    );
    piece('mouth', 'brown', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.8,0.8 4.6,10.8,0.3')));
    piece('nose', 'rust', paired(spline('-.1,6! 2.4,6.2! 1.4,7.9 -.1,9!')));
  },
});
