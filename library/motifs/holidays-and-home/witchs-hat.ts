import {
  band,
  circle,
  defineMotif,
  leaf,
  polygon,
  rectangle,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
} from '../../src/kit';

// Known by its crooked point, wide brim and buckled band.
export default defineMotif({
  title: "Witch's Hat",
  tags: ['halloween', 'witch', 'wizard', 'october', 'magic', 'costume', 'spooky', 'black', 'purple'],
  sizeIn: 12,
  draw(piece) {
    const brim = piece('brim', 'black', spline('0,82! 14,72 34,66 62,64 84,66 100,62! 94,76 76,87 50,92 28,88 12,83'));
    piece('brim light', 'plum', stroke('7,80,0 26,82,3.4 50,87,4.6 76,81,3.6 95,67,0'), brim);
    const crown = piece(
      'crown',
      'char',
      spline(
        '26,73! 33,54 37,42! 36,38! 43,22 52,7! 66,2! 78,10 88,26! 76,18 66,16! 63,28 66,40! 65,44! 70,56 75,70! 52,78',
      ),
    );
    piece('crown shadow', 'black', spline('66,2! 60,12 56,26 58,36! 44,40! 57,43! 61,58 62,80! 96,80! 96,10!'), crown);
    piece('crown light', 'plum', unite(leaf(40, 37, -62, 31, 3.6), leaf(34, 60, -68, 18, 3.4)), crown);
    const ribbon = piece('hatband', 'orange', spline('30,59! 50,63 71,56! 76,69! 52,77 25,72!'));
    piece('hatband shadow', 'rust', polygon('63,50 80,50 80,80 66,80'), ribbon);
    piece(
      'buckle',
      'yellow',
      turn(unite(band(rectangle(39, 60.6, 18, 18, 3), 3), rectangle(40, 68.4, 10, 2.4, 1)), -2, 48, 69),
    );
    piece('moon', 'yellow', subtract(circle(49, 50, 6), circle(52, 48.4, 5)));
    piece('star', 'gold', unite(star(53, 30, 5, 4.6, 2.1), star(61, 48, 5, 3.6, 1.7), star(62, 11, 5, 3.6, 1.7)));
  },
});
