import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its ear tufts, glaring yellow eyes in rusty disks, and white bib over a barred breast.
export default defineMotif({
  title: 'Great Horned Owl',
  tags: ['owl', 'hoot owl', 'night', 'forest', 'woodland', 'raptor', 'wise', 'halloween', 'brown'],
  sizeIn: 16,
  scenery: ['branch', 'branch light'],
  draw(piece) {
    piece('tail', 'brown', spline('-9,74! 9,74! 8.6,92 6,97! 3.6,95.6! 0,99! -3.6,95.6! -6,97! -8.6,92'));
    piece('tail bar', 'tan', stroke('-8.6,90,1.6 0,92.4,2.2 8.6,90,1.6'));
    piece(
      'branch',
      'char',
      unite(stroke('-36,88,6 -10,85,5.6 16,85,5 38,79,2.6'), limb('24,83,2.8 32,87,2 38,88,1.4')),
    );
    piece('branch light', 'grey', stroke('-36,86.2,2.4 -10,83.4,2.4 16,83.6,2.2 37.6,78.4,1.2'));
    const body = piece('body', 'tan', mirror(spline('0,24! 16,26 22,42 21,62 14,77 0,82!')));
    piece('breast', 'cream', unite(ellipse(0, 52, 14, 16), tufts('-10,60 0,64 10,60', 5, 86, 94, 16, 7)), body);
    const bar = mirror(stroke('0,1.6,1.7 3.4,0,1.4! 7,1.4,1.7! 12,-1.4,0'));
    piece(
      'breast bar',
      'bark',
      unite(move(bar, 0, 52), move(bar, 0, 57.6), move(bar, 0, 63.2), place(bar, { y: 68.6, scale: 0.8 })),
    );
    const wings = piece('wing', 'brown', mirror(spline('15,32! 23,38 26.6,52 24,68 15,83! 14.6,68 12.4,52')));
    piece(
      'wing feathers',
      'tan',
      mirror(unite(leaf(17, 48, 91, 29, 3), leaf(22, 48, 95, 25, 3, -1.4), ellipse(19.5, 49, 4, 2))),
      wings,
    );
    piece(
      'shoulders',
      'bark',
      mirror(
        unite(
          polygon('0,24 20,24 27,42 25,50 14,50 13,44 0,43'),
          feathers('15,41 23,41', 3, 92, 82, 15, 4.8),
          tufts('2,40 10,39', 3, 90, 90, 10, 4.6),
        ),
      ),
      unite(body, wings),
    );
    piece('bib', 'white', mirror(spline('0,32! 12,32! 10,39! 7.6,38! 5,42! 2.6,40.4! 0,44!')));
    const head = piece(
      'head',
      'bark',
      mirror(spline('0,9! 9,9.6! 15,4 23,0! 21,5! 23,5! 18.6,13! 20.6,22 18,31 10,35.6 0,36.6!')),
    );
    const disks = mirror(spline('0,21! 6,16 14,14.6 18,21 16.4,29.6 9,33.6 0,31!'));
    piece('disk rim and tufts', 'black', unite(grow(disks, 1.2), mirror(stroke('6,16,3 14,10,4 22,1.6,0'))), head);
    piece('face disks', 'rust', disks);
    piece('crown', 'tan', unite(leaf(0, 18, -90, 8.6, 2.8), mirror(leaf(0, 18, -55, 9, 2.6))));
    piece('eye rim', 'black', mirror(circle(8.6, 22, 5)));
    piece('iris', 'yellow', mirror(circle(8.6, 22, 4.1)));
    piece('pupil', 'black', mirror(circle(8.3, 21.9, 2.3)));
    piece('eye glint', 'white', unite(circle(9.2, 21.2, 0.65), circle(-7.4, 21.2, 0.65)));
    piece(
      'brows and whiskers',
      'parch',
      mirror(unite(stroke('0,24,3 3.6,19.4,3 10,16,2.8 17,12,0'), spline('0,22! 3,26 7,31! 0,33!'))),
    );
    piece('beak', 'char', leaf(0, 23.6, 90, 9.4, 4));
    const toes = unite(leaf(6.4, 79, 104, 8.6, 3, -0.4), leaf(8, 79, 90, 9.4, 3), leaf(9.6, 79, 76, 8.6, 3, -0.4));
    piece('foot', 'gold', mirror(unite(toes, ellipse(8, 79.6, 3.6, 2.6))));
  },
});
