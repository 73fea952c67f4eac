import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Beach Umbrella',
  tags: ['parasol', 'beach ball', 'summer', 'vacation', 'sand', 'seaside', 'sunshade', 'striped'],
  sizeIn: 14,
  scenery: ['sand', 'shade', 'towel', 'towel stripe', 'beach ball', 'ball panel', 'ball cap'],
  draw(piece) {
    const leaning = (shape: Region): Region => place(shape, { x: 42, y: 8, turn: -15 });
    const sand = piece('sand', 'sand', spline('4,92! 22,84 46,82 64,79 84,83 102,91! 78,96 50,98 24,96'));
    piece('shade', 'tan', spline('20,89! 40,84.6 66,84 78,88! 62,89 66,92! 42,93.6'), sand);
    const towel = piece('towel', 'sea', spline('26,83! 40,84 55,83! 48,94! 30,94 14,92.6!'));
    piece('towel stripe', 'white', unite(stroke('32,82,2.6 18,95'), stroke('50.6,82,2.6 42,95')), towel);
    piece('lining', 'wine', leaning(ellipse(0, 27, 42, 8)));
    const pole = piece('pole', 'bark', leaning(limb('0,-4,2.6 0,80,2.6')));
    piece('pole joint', 'gold', leaning(rectangle(-3, 49, 6, 5)), grow(pole, 0.6));
    const canopy = piece(
      'canopy',
      'scarlet',
      leaning(
        mirror(spline('-.1,0! 22,4 38,14 46,29! 40,26.6 34,28.6! 28,26 21,28.6! 14,25.6 7.4,28.4! 3.6,26.2 -.1,25.6!')),
      ),
    );
    const panels = piece('white panel', 'white', leaning(mirror(spline('1,0! 13,10 21,29! 7.4,29! 5.4,13'))), canopy);
    piece('outer panel', 'gold', leaning(mirror(spline('2,0! 24,11 34,29! 50,31! 40,6 20,-2'))), canopy);
    piece('panel shadow', 'mist', rim(panels, -2.6, 0), canopy);
    piece('finial', 'gold', leaning(unite(ellipse(0, 0.6, 4, 1.8), circle(0, -4, 2.2))));
    const ball = piece('beach ball', 'white', circle(82, 80, 10));
    piece('ball panel', 'blue', spline('79,75! 74,78 71,85! 68,76 73,70!'), ball);
    piece('ball panel', 'scarlet', spline('79,75! 77.6,83 80,92! 89,89! 85,80'), ball);
    piece('ball panel', 'yellow', spline('79,75! 87,76 93,82! 92,70 82,68!'), ball);
    piece('ball cap', 'indigo', circle(79, 75, 1.8));
  },
});
