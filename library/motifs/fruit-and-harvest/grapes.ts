import {
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bunch of Grapes',
  tags: ['grape', 'fruit', 'vineyard', 'wine', 'vine', 'harvest', 'tuscany', 'purple'],
  sizeIn: 12,
  draw(piece) {
    piece('tendril', 'moss', limb('62,12,1.6 74,17,1.4 85,15,1.3 90,22,1.3 85,28,1.2 80,24,1.2 83,21,1.1'));
    piece('vine', 'bark', unite(stroke('28,10,3.4 46,12,4 62,10,4 78,3,4.6'), stroke('56,11,3 57,22,2.6 56,34,2.6')));
    const grapes = [
      [41, 39],
      [73, 38],
      [38, 54],
      [74, 53],
      [44, 69],
      [68, 68],
      [57, 93],
      [50, 82],
      [63, 81],
      [57, 33],
      [56, 70],
      [49, 57],
      [63, 57],
      [48, 44],
      [63, 44],
    ] as const;
    piece('bunch shadow', 'indigo', polygon('40,38 57,30 73,38 74,53 57,93 38,54'));
    grapes.forEach(([x, y], index) => {
      const inFront = index > 10;
      const grape = piece('grape', 'indigo', ellipse(x, y, 7.8, 8.4));
      piece('grape cheek', 'plum', ellipse(x - 0.8, y - 0.9, 6.4, 6.9), grape);
      if (inFront) piece('grape bloom', 'lilac', ellipse(x - 2.4, y - 2.8, 2.6, 3.8, 35));
    });
    const onLeaf = (half: Region): Region => place(mirror(half), { x: 39, y: 12, turn: 72 });
    const blade = piece(
      'leaf',
      'moss',
      onLeaf(
        spline(
          '-.1,2! 5,-5 12,-7! 13,-3! 20,-2! 18,2! 21,5! 13,9! 21,11! 20,14! 25,21! 18,21! 16,24! 8,20! 10,27! 6,28! 5,32! -.1,38!',
        ),
      ),
    );
    piece('leaf shadow', 'forest', place(rectangle(0, -10, 30, 50), { x: 39, y: 12, turn: 72 }), blade);
    piece(
      'leaf veins',
      'lime',
      onLeaf(
        unite(stroke('0,0,2 0,18,1.8 0,33,0'), stroke('0,3,1.8 10,13,1.6 20,19,0'), stroke('0,3,1.8 8,2,1.5 16,0,0')),
      ),
    );
  },
});
