import {
  arc,
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  polygon,
  radial,
  rectangle,
  soften,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Known by its round drum head ringed with brackets, and the fifth peg halfway up the neck.
export default defineMotif({
  title: 'Banjo',
  tags: ['music', 'instrument', 'bluegrass', 'folk', 'country', 'strings', 'appalachian'],
  sizeIn: 20,
  draw(piece) {
    const leaning = (shape: Region): Region => turn(shape, -36);
    const back = piece('resonator', 'brown', leaning(weld(unite(circle(0, 78, 23), circle(-3.6, 79, 23)), 4)));
    piece('resonator rim', 'rust', leaning(circle(0, 78, 23)), back);
    piece('tension hoop', 'grey', leaning(unite(circle(0, 78, 19.4), radial(limb('0,60,2 0,57.2'), 18, 0, 78))));
    const head = piece('head shade', 'sand', leaning(circle(0, 78, 17.4)));
    piece('head', 'white', leaning(circle(2.8, 76.6, 16.6)), head);
    piece('armrest', 'gold', leaning(soften(arc(0, 78, 17.6, 112, 176, 4.4), 1.6)));
    piece(
      'tuning pegs',
      'gold',
      leaning(
        unite(
          rectangle(-1, -6, 2, 8),
          ...[-5.6, 1].map(y => mirror(unite(limb(`0,${y},1.3 7,${y}`), ellipse(7.8, y, 1.6, 2.1)))),
        ),
      ),
    );
    piece('fifth peg', 'gold', leaning(unite(limb('0,27,1.3 -6,27'), ellipse(-6.4, 27, 1.6, 2.1))));
    piece(
      'peghead',
      'rust',
      leaning(mirror(spline('-.1,-13! 2.4,-11 5.4,-9.6 4.8,-5 3.8,-2.4 5.4,2 3.4,6 2.6,9! -.1,9!'))),
    );
    piece('star inlay', 'white', leaning(star(0, -5, 5, 3, 1.4)));
    const neck = polygon('-2.8,7 2.8,7 3.8,60.6 -3.8,60.6');
    piece('frets', 'sand', leaning(neck));
    piece(
      'fingerboard',
      'brown',
      leaning(subtract(neck, ...[7, 15, 22.6, 29.6, 36, 42, 48, 54].map(y => rectangle(-6, y, 12, 0.8)))),
    );
    piece('bridge', 'brown', leaning(limb('-6,84,2 6,84')));
    piece(
      'strings',
      'grey',
      leaning(
        unite(
          limb('-2,92,1.3 2,92'),
          ...[-1, 0, 1].map(string => stroke(`${string * 1.7},7.4,.66 ${string * 2.8},84! ${string * 2},92`)),
        ),
      ),
    );
    piece('tailpiece', 'gold', leaning(soften(polygon('-3.8,89.6 3.8,89.6 2.6,100 -2.6,100'), 1)));
  },
});
