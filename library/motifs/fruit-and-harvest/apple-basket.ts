import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type PaletteFabricId,
} from '../../src/kit';

// A slatted bushel basket, heaped high, with one apple rolled out.
export default defineMotif({
  title: 'Apple Basket',
  tags: ['apples', 'bushel', 'orchard', 'apple picking', 'harvest', 'fall', 'autumn', 'fruit'],
  sizeIn: 14,
  pack: '2027-09',
  draw(piece) {
    const outline = spline('0,-8.6! 5,-11 11,-7 12,1 8,9.6 3.6,11.6 0,10.8 -3.6,11.6 -8,9.6 -12,1 -11,-7 -5,-11');
    const apple = (x: number, y: number, degrees: number, skin: PaletteFabricId, shade: PaletteFabricId): void => {
      const pose = { x, y, turn: degrees };
      const whole = piece('apple shade', shade, place(outline, pose));
      piece('apple', skin, circle(x - 3, y - 2.6, 12), whole);
      piece('apple shine', 'parch', leaf(x - 8, y + 2, -68, 9, 2.4, -1.2));
      piece(
        'stem',
        'brown',
        place(unite(stroke('0,-5,1.4 .4,-10,1.5 2.6,-14.6,2.2'), stroke('-4,-6.4,0 0,-4.8,1.8 4,-6.4,0')), pose),
      );
    };
    piece('wire handle', 'brown', mirror(limb('14,50,2.2 5,46 3,53 8,59 17,59'), 48));
    piece('inside of basket', 'brown', unite(ellipse(48, 46, 37, 9), ellipse(48, 36, 22, 14)));
    piece('leaf', 'moss', unite(leaf(66, 26, -34, 24, 10, -2), leaf(30, 26, -152, 22, 10, 2)));
    apple(37, 22, -16, 'scarlet', 'wine');
    apple(59, 23, 14, 'lime', 'moss');
    apple(24, 41, -24, 'lime', 'moss');
    apple(72, 41, 26, 'scarlet', 'wine');
    apple(48, 43, 4, 'red', 'wine');
    const basket = piece('basket', 'bark', spline('12,49! 48,55 84,49! 80,70 73,90! 48,96 23,90! 16,70'));
    const gaps = [-27, -15, 0, 15, 27].map(x => stroke(`${48 + x},58,2.4 ${48 + x * 0.68},98,1.6`));
    piece('slats', 'tan', subtract(basket, ...gaps), move(basket, -3, 0));
    piece('hoop', 'moss', stroke('14,72,5 48,80 82,72'), grow(basket, 0.8));
    piece('rim', 'bark', limb('11.6,48,6 27,53.6,7 48,55.6 69,53.6 84.4,48,6'));
    apple(81, 87, 14, 'red', 'wine');
  },
});
