import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Stretching Cat',
  tags: ['kitty', 'kitten', 'ginger', 'orange tabby', 'yoga', 'stretch', 'pet', 'feline'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'far leg',
      'rust',
      unite(
        spline('32,62! 38,72! 22,74 6,74.6 1,73 2,69.6 10,68.6'),
        spline('64,42! 76,44! 74,56 77,65! 75,73 74,78 66,78 65.6,75 69.6,73 69,66 63,56'),
      ),
    );
    const body = piece(
      'body',
      'orange',
      weld(
        unite(
          spline(
            '28,54 40,53 51,46 60,35 71,30 81,34 85,45 84,56 88,65! 87,74 86,80 77,80 76.6,77 81,74.6 80,67 73,59 69,53! 60,62 50,71 42,78 26,80 10,81 6,79 8,75.6 18,74 27,71!',
          ),
          limb('77,35,7 84,25,6 83,14,5.6 76,7,5.2 69,8,4.8 67,13,4'),
        ),
        1.4,
      ),
    );
    piece(
      'back stripes',
      'rust',
      unite(
        stroke('40,52,2 51,45,4 60,34,4 72,29,3'),
        unite(
          stroke('45,49,5 49,56,3.4 49,64,0'),
          stroke('53,42,5 58,49,3.6 58,57,0'),
          stroke('60,34,5 66,41,3.6 66,48,0'),
          stroke('69,29,5 75,37,3.6 76,47,0'),
        ),
      ),
      body,
    );

    const onHead = (shape: Region): Region => place(shape, { x: 27, y: 53, turn: -12, scale: 0.92 });
    const paired = (half: Region): Region => onHead(mirror(half));
    // The closed eyes, nose and inner ears are holes that let the darker pieces show.
    const skull = unite(
      spline('-.1,-12! 8,-11 14,-6 17,2 15,9 8,14 -.1,15.6!'),
      spline('3,-11! 9,-18 16,-22! 18,-12 16,0!'),
    );
    piece('eyes and nose', 'brown', paired(spline('-.1,-4! 13,-3 14,6 7,13 -.1,14!')));
    piece('head shadow', 'rust', subtract(move(paired(skull), 1.4, 1.4), onHead(ellipse(0, 4, 13.6, 9.4))));
    const nose = unite(spline('-.1,5.4! 2.6,5.6! -.1,8.8!'), stroke('0,8,1.2 0,9.6,1.2! 2.4,11,1.2 5,9.8,1.1'));
    piece(
      'head',
      'orange',
      paired(
        subtract(
          skull,
          stroke('3.6,0,1.2 7.4,2,1.7 11.6,-0.6,1.2'),
          ellipse(0, 9, 6.4, 4.4),
          spline('9,-11.6! 14.4,-17.4! 14.6,-7.6!'),
          leaf(0, -9.6, 90, 5.4, 2),
          leaf(4, -9, 100, 5, 1.8),
        ),
      ),
    );
    piece('muzzle', 'cream', paired(subtract(spline('-.1,0.6! 2.6,3.6 7,5.6 9,10 6,14.4 -.1,16!'), nose)));
    piece('front paw', 'cream', spline('2,70! 16,70! 18,77 16,84! 2,84!'), body);
    piece('tail tip', 'cream', spline('60,2! 73,2! 73,9 72,18! 60,18!'), body);
  },
});
