import {
  circle,
  defineMotif,
  ellipse,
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
  title: 'Chihuahua',
  tags: ['dog', 'chi', 'toy dog', 'tiny', 'big ears', 'sweater', 'pet', 'puppy', 'canine'],
  sizeIn: 16,
  draw(piece) {
    piece('tail', 'tan', stroke('72,60,5 81,55,4.4 85,46,3.4 82,38,2.2 77,35,0.4'));
    piece(
      'far leg',
      'tan',
      unite(limb('66,66,9 65,77,5 69,85,3.4 68,94,3 65,95,3.6'), limb('35,64,8 26,72,4.6 22,74,4 24,81,3.4 26,83,4')),
    );
    const body = piece(
      'body',
      'sand',
      weld(
        unite(
          spline(
            '30,44! 48,42! 56,54 70,56 77,61 78,72 79,80 84,86! 83.6,93 83,98 77,98 76.6,95.6 79.6,94 79,88 71,81 66,72! 54,75 40,75 31,67 28,55',
          ),
          limb('44,68,9 44,82,4.6 44,95,3.6 41,97.4,4'),
        ),
        1,
      ),
    );
    piece(
      'sock',
      'cream',
      unite(spline('36,89! 44,86 50,89! 50,102! 36,102!'), spline('74,92! 82,89 88,92! 88,102! 74,102!')),
      body,
    );
    const sweater = piece(
      'sweater',
      'teal',
      spline('29,45! 49,42! 56,53 65,54.6! 66,64 63,74! 55,76 49,76! 48,70 43,67.6 39,70 38,75! 30.6,68 27.4,56'),
    );
    piece(
      'sweater band',
      'coral',
      unite(stroke('27,49,5 38,54,5 52,46,5'), stroke('63,53,4 64.4,64,4 61.4,76,4')),
      sweater,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 37, y: 30, turn: -8 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece(
      'head',
      'sand',
      paired(
        weld(
          unite(
            spline('-.1,-18! 9,-16.6 15,-10 17,0 15,9 9,15 5,19 -.1,20!'),
            spline('8,-14! 18,-23 31,-28! 30,-15 24,-4 15,2!'),
          ),
          1,
        ),
      ),
    );
    piece('ear hollow', 'tan', paired(spline('13.6,-12! 20,-19.6 28.6,-24.6! 27.4,-15 23,-6.6 17,-2!')));
    piece('inner ear', 'pink', paired(spline('16,-9.6! 21,-16.6 26.4,-20.6! 24.6,-13 18,-4.6!')));
    piece('eye shadow', 'tan', paired(spline('3,3 4,-3.6 9,-6 14,-3 14.6,3 10,6 6,9')));
    piece('muzzle and blaze', 'cream', paired(spline('-.1,-16! 3,-14 2,-6 3,2 6.6,7 8.6,12 6,17.6 -.1,20!')));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(spline('-.1,7! 2.4,7.2 3.5,8.8 2.4,11 -.1,12.2!'), stroke('0,11,0.9 0,14,0.9! 3.4,15.2,0.9 7,13,0.5')),
      ),
    );
    piece('eye', 'black', paired(ellipse(8.8, 0.2, 4.2, 4.2)));
    piece('iris', 'bark', paired(subtract(circle(8.8, 0.2, 3.3), ellipse(8.8, -0.9, 2.6, 3))));
    piece('eye glint', 'white', onHead(unite(circle(-9.8, -1.1, 1.1), circle(7.8, -1.1, 1.1))));
  },
});
