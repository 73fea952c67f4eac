import { defineMotif, place, polygon, rectangle, soften, spline, subtract, type Region } from '../../src/kit';

// Three wooden blocks, stacked by a small hand.
export default defineMotif({
  title: 'Alphabet Blocks',
  tags: ['abc', 'toy', 'letters', 'nursery', 'baby', 'building blocks', 'preschool', 'wooden'],
  sizeIn: 12,
  draw(piece) {
    const letterA = subtract(
      polygon('-3,-11 3,-11 9,8 11,8 11,11 2,11 2,8 3.6,8 2.8,5 -4,5 -4.8,8 -3,8 -3,11 -11,11 -11,8 -9,8'),
      polygon('-.6,-6 1.8,1.8 -3,1.8'),
    );
    const letterB = subtract(
      spline('-9,-11! 2,-11! 7.6,-8.6 8,-3.6 4.6,-.6! 9,2.6 8.6,8.6 2,11! -9,11! -9,8! -6.6,8! -6.6,-8! -9,-8!'),
      spline('-1.6,-8! 2,-7.4 3,-5 2,-2.6 -1.6,-2!'),
      spline('-1.6,1! 2.4,1.6 3.8,4.4 2.4,7.4 -1.6,8!'),
    );
    const letterC = spline(
      '9,-11! 9,-3! 6,-3! 4,-7 0,-8 -3.6,-5 -4.4,0 -3.4,5 1,8 5,6.6 7,3.6! 9.6,5.6! 6,10 0,11.4 -7,8.4 -10,0 -7,-8.4 0,-11.4 6,-9.4!',
    );
    const blocks = [
      ['B', letterB, 'blue', 'indigo', 'aqua', { x: 20, y: 76 }],
      ['C', letterC, 'moss', 'forest', 'yellow', { x: 68, y: 79 }],
      ['A', letterA, 'scarlet', 'wine', 'yellow', { x: 44, y: 36.6, turn: 4 }],
    ] as const;
    for (const [name, letter, front, side, top, pose] of blocks) {
      const posed = (shape: Region): Region => place(shape, pose);
      const block = piece(`${name} side`, side, posed(soften(polygon('-18,-18 -7,-27 28,-27 28,8 18,18 -18,18'), 2)));
      piece(`${name} top`, top, posed(polygon('-19,-17 -7,-27 28,-27 17,-17')), block);
      piece(`${name} frame`, front, posed(rectangle(-18, -18, 36, 36, 2)));
      piece(`${name} panel`, 'parch', posed(rectangle(-14.4, -14.4, 28.8, 28.8, 1.6)));
      piece(`${name} side panel`, front, posed(polygon('20.6,-15.4 25.6,-20 25.6,6 20.6,11')));
      piece(`letter ${name}`, side, posed(letter));
    }
  },
});
