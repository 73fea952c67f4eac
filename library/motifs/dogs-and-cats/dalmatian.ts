import {
  arc,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dalmatian',
  tags: ['dog', 'spots', 'spotted', 'firehouse', 'fire dog', 'pet', 'puppy', 'sitting'],
  sizeIn: 18,
  draw(piece) {
    // The spots are holes in the white coat, over one black piece.
    const dots = (spots: readonly (readonly [number, number, number])[]): Region =>
      unite(...spots.map(([x, y, r]) => ellipse(x, y, r * 1.15, r * 0.9, x * 37 + y * 11)));
    piece('far foreleg', 'silver', limb('31,58,9 31,76,6 31,92,5 27.6,95,5'));
    piece(
      'far leg spot',
      'black',
      dots([
        [30, 76, 1.4],
        [31, 86, 1.2],
      ]),
    );
    piece('belly', 'grey', spline('36,62! 56,66! 60,93! 45,93 40,80'));
    const coat = weld(
      unite(
        spline(
          '29,28! 47,26! 50,40 58,52 69,65 76,79 75,91 69,97 54,97.6 51,95 54,92 58,91! 52,84 51,76! 46,72! 44.6,84 44.6,96 41,99 35,98.6 35,95.6 38.6,93 38,82 36,70! 28,64 24.6,53 27,41',
        ),
        stroke('72,90,6 84,87,4.6 91,78,3.4 91,66,0.8'),
      ),
      0.8,
    );
    piece('body spots', 'black', grow(coat, -0.5));
    piece(
      'body',
      'white',
      subtract(
        coat,
        dots([
          [31, 51, 1.7],
          [39, 53, 2],
          [47, 48, 2],
          [34, 59, 1.9],
          [44, 60, 1.6],
          [53, 56, 2.3],
          [41, 68, 1.8],
          [51, 65, 1.7],
          [60, 63, 1.9],
          [41.4, 77, 1.4],
          [41.6, 87, 1.3],
          [68, 77, 2.3],
          [60, 80, 2],
          [71, 85, 1.6],
          [64, 87, 1.7],
          [60, 94.4, 1.1],
          [80, 88.6, 1.1],
          [87.6, 83.6, 0.9],
        ]),
      ),
    );
    piece('haunch shadow', 'silver', stroke('70,71,0 62,70.6,2.2 54,75,3.6 53,83,3.4 59,91,2 68,92,0'), coat);
    piece('neck shadow', 'silver', spline('24,26! 48,24! 47,35 40,42 24,44!'), coat);
    piece('collar', 'red', stroke('26.4,42,3.6 37,44,3.6 50,39,3.6'));
    piece('tag', 'gold', circle(35, 47.4, 2.2));

    const onHead = (shape: Region): Region => place(shape, { x: 36, y: 19, turn: 3, scale: 0.66 });
    piece('far ear', 'black', onHead(spline('-5,-21! -15,-20 -23,-12 -24,-3 -20,4! -10,2!')));
    const skull = spline(
      '2,-22.6 -10,-19.6 -15.6,-11 -16.6,-1.6! -24,3 -26,10 -21,17! -19,24 -12,27.6 -2,24 12,18 19,2 16,-17',
    );
    piece('face spots', 'black', onHead(grow(skull, -1)));
    piece(
      'head',
      'white',
      onHead(
        subtract(
          skull,
          dots([
            [-4, -16, 1.7],
            [4, -15.6, 1.4],
            [10, 4, 2],
            [10, 12, 1.5],
            [-3, 6, 1.3],
          ]),
        ),
      ),
    );
    piece(
      'nose and mouth',
      'black',
      onHead(
        unite(
          spline('-26,4.6 -20,2.4 -14,3.6 -13.6,7.6 -19.6,11.8 -25,9'),
          stroke('-19.6,10,1.4 -18.6,17,1.4'),
          spline('-22,15.4! -18,15.6! -9,17 0,14 6,9.6! 1,18 -8,24 -15,24 -19,20'),
        ),
      ),
    );
    piece('tongue', 'coral', onHead(spline('-17,18.6! -11,19.6 -6,19! -7.6,26 -11.6,31 -16.6,30.6 -18,26')));
    piece(
      'eye',
      'black',
      onHead(
        unite(
          spline('-1,-3.6! 0.2,-8 4,-9.4 7.4,-7.4 9,-4! 4,-2'),
          spline('-8.6,-4! -9.2,-8 -12,-9.2 -14.6,-7.4 -15,-4! -12,-2.6'),
        ),
      ),
    );
    piece('iris', 'bark', onHead(unite(arc(3.8, -5.7, 2.2, 0, 170, 1.3), arc(-11.8, -6, 1.7, 10, 170, 1.3))));
    piece('eye glint', 'white', onHead(unite(circle(3, -6.8, 1), circle(-12.4, -6.8, 0.9))));
    piece('near ear', 'black', onHead(spline('9,-21.6! 19,-20 27,-11 28,0 22,11! 16,3 13.6,-10')));
  },
});
