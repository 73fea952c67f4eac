import {
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  puff,
  rim,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Mid-frolic: known by its long knobby legs, close curls and wide pink ears.
export default defineMotif({
  title: 'Leaping Lamb',
  tags: ['sheep', 'baby', 'spring', 'easter', 'nursery', 'farm', 'jumping', 'wool', 'white'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    const hoof = spline('-2,0! 2,0! 2.5,2.6 1.6,6! .2,4.2! -1,5.6! -2.3,2.6');
    for (const [side, upper, lower, x, y, turn] of [
      ['far', '37,60,14 33,71,7 26,78,5', '26,78,5 24.8,83,3.3 23.4,89,3.9', 23.4, 89.4, 18],
      ['far', '73,46,11 84,46,6 93,47,5', '93,47,5 94.4,52,3.3 94.6,58,3.9', 94.6, 58.4, 16],
      ['near', '28,58,20 21,68,10 13,73,5.4', '13,73,5.4 9.6,78,3.6 5.4,84,4.1', 5.2, 84.4, 42],
      ['near', '66,49,16 76,54,8.6 85,58,5.6', '85,58,5.4 83,63,3.6 78.6,68.6,4.1', 78.4, 68.8, 54],
    ] as const) {
      piece('hoof', 'brown', place(hoof, { x, y, turn }));
      const leg = piece(`${side} leg`, side === 'far' ? 'tan' : 'cream', weld(unite(limb(upper), limb(lower)), 1));
      if (side === 'near') piece('leg shadow', 'tan', rim(leg, -1, -1.4));
    }
    piece('tail', 'cream', puff('21,49 13,48 7,43 6,37 10,38 14,42', 9, 2.3));
    const fleece = piece(
      'fleece shadow',
      'sand',
      puff('19,51 27,42 43,38 56,33 62,26 68,19 77,24 80,36 77,48 68,56 55,58 43,60 33,66 22,62', 25, 3.8),
    );
    piece(
      'fleece',
      'parch',
      puff('16,50 26,38 52,32 61,36 69,41 75,43 68,50 59,48 52,52 41,52 32,59 22,57', 19, 4, 0.25, 3),
      fleece,
    );
    piece(
      'sunlit fleece',
      'white',
      puff('20,47 27,38 52,27 62,19 64,29 61,38 51,43 39,45 29,50', 16, 3.7, 0.25, 5),
      fleece,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 76, y: 18, turn: -12, scale: 1.08 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'tan',
      paired(spline('-.1,-10! 7.6,-7! 15,-7 21,-3.6 24.6,1.6! 17,3 10.4,-1! 9.4,5 6.6,11 4,15 -.1,16.2!')),
    );
    piece('inner ear', 'pink', paired(spline('9,-4! 15.6,-4.4 21.6,.2! 16,.6')));
    piece('face', 'parch', paired(spline('-.1,-10! 6.6,-8 9.2,-2 8.2,4.4 5.4,10 3.4,13.8 -.1,14.8!')));
    piece('blaze', 'white', paired(spline('-.1,-8! 4.6,-6 2.6,1 3.2,6.6 4.6,10.6 3,13.8 -.1,14.8!')));
    piece('topknot', 'cream', onHead(puff('-7,-8 -4,-11.4 3,-11.6 7,-8 0,-6.4', 10, 2.5)));
    piece(
      'nose and mouth',
      'bark',
      paired(unite(spline('-.1,8! 2.6,7.6! 1.6,9.4 -.1,10.6!'), stroke('0,9,.9 0,11.6,.9! 1.6,12.3,.9 3.2,11.6,.4'))),
    );
    piece('eye', 'black', paired(spline('4,2! 4.6,-.3 6.6,-.6 8.2,1! 6.4,2.6')));
    piece('eye glint', 'white', onHead(unite(circle(5.5, 0.4, 0.5), circle(-5.9, 0.4, 0.5))));
  },
});
