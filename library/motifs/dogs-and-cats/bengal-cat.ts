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
    piece(
      'far leg',
      'bark',
      unite(limb('36,54,10 40,66,6.4 44,76,4.8 41,78,4.8'), limb('73,50,12 68,62,7.6 72,70,5 67,77,4.6 64,78,4.6')),
    );
    const coat = weld(
      unite(
        spline(
          '16,32! 34,28! 43,33 56,34 70,31 81,33 87,42 88,54 92,62 97,66! 97,74 96,80 89,80.6 88.6,77.6 92,75 91,69 81,63 74,53! 62,56 48,59 35,58! 28,66 21,76 17,80 11,79.6 11,76.6 15,74 20,64 22,56! 17,46',
        ),
        limb('80,37,6 91,34,5.4 98,25,5 97,15,5 92,9,4.6'),
      ),
      1,
    );
    // The spots and stripes are holes in the coat, over one dark piece.
    const rosettes = [
      [46, 40, 20],
      [56, 40.6, -10],
      [66, 38.6, 30],
      [77, 40, 70],
      [41, 49, 60],
      [52, 49.6, 160],
      [63, 47.6, 200],
      [81, 50.6, 110],
    ] as const;
    piece('markings', 'brown', grow(coat, -0.3));
    const rosette = spline('-3.8,0 -2.4,-2.6 0.6,-2.6 3.2,-2 3.8,0.8 1.4,2.8 -2,2.6');
    const stripes = unite(
      stroke('18,65,2.6 26,66,1'),
      stroke('15,71,2.4 22,72,1'),
      stroke('20,58,2.6 30,59,1'),
      stroke('92,58,2.6 83,59,1'),
      stroke('97,65,2.4 88,65,1'),
      stroke('87,30,2.4 90,36,1.6'),
      stroke('92,26,2.6 98,30,1.6'),
      stroke('94,21,2.6 100,21,1.6'),
      stroke('88,6,9 96,14,9'),
    );
    piece(
      'coat',
      'gold',
      subtract(
        coat,
        stripes,
        ellipse(33, 51, 1.4, 2),
        ellipse(36, 42, 1.5, 2),
        ellipse(72, 46.6, 1.4, 1.8),
        ...rosettes.map(([x, y, degrees]) => place(rosette, { x, y, turn: degrees })),
      ),
    );
    piece(
      'rosette center',
      'rust',
      unite(...rosettes.map(([x, y, degrees]) => place(ellipse(0, 0.7, 2.2, 1.8), { x, y, turn: degrees }))),
    );
    piece('bib', 'cream', spline('14,36! 30,38! 29,48 24,56! 14,52!'), coat);
    piece('collar', 'teal', stroke('16.6,41,3 25,43.4,3 33,39.6,3 38,31,3'));

    const onHead = (shape: Region): Region => place(shape, { x: 22, y: 25, turn: -6, scale: 0.98 });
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
