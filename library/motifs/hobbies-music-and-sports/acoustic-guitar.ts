import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  polygon,
  range,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Leaning to show its side: known by its waisted body, round sound hole and long fretted neck.
export default defineMotif({
  title: 'Acoustic Guitar',
  tags: ['music', 'instrument', 'strings', 'folk', 'country', 'musician', 'band'],
  sizeIn: 20,
  draw(piece) {
    const leaning = (shape: Region): Region => turn(shape, 32);
    const top = weld(mirror(spline('-.1,42! 9,42.6 16,48 16.6,56 14.4,64 17.6,73 22,84 19,95 10,100.4 -.1,101!')), 1);
    const side = piece(
      'side',
      'brown',
      leaning(weld(unite(...range(6).map(step => move(top, step * 1.1, step * 0.2))), 3)),
    );
    piece('side light', 'bark', leaning(unite(ellipse(20, 51, 8, 5), ellipse(24, 81, 8, 7))), side);
    piece('binding', 'cream', leaning(top));
    const face = piece('sunburst', 'rust', leaning(grow(top, -0.9)));
    piece('top', 'orange', leaning(soften(grow(top, -3), 4)));
    piece('glow', 'yellow', leaning(spline('0,50 8,54 7,66 13,80 11,91 -2,95 -14,90 -14,78 -8.6,65 -9,54')));
    piece('pickguard', 'wine', leaning(spline('3,57! 9,61 10.6,68 13,75 8,78 2,74 0,66!')), face);
    piece('rosette', 'sea', leaning(circle(0, 61, 8.4)));
    piece('sound hole', 'black', leaning(circle(0, 61, 6.6)));
    piece(
      'tuning keys',
      'bark',
      leaning(
        unite(
          rectangle(-1, -5, 2, 12),
          ...[-5, -0.5, 4].map(y => mirror(unite(limb(`0,${y},1.2 6,${y}`), ellipse(7, y, 1.5, 1.8)))),
        ),
      ),
    );
    piece(
      'headstock',
      'rust',
      leaning(mirror(spline('-.1,-10! 2.4,-9.4 4.8,-8.6! 4.2,0 4.4,6! 2.8,10 2.8,12! -.1,12!'))),
    );
    piece('inlay', 'yellow', leaning(leaf(0, 4, -90, 10, 3.2)));
    const neck = polygon('-2.9,10 2.9,10 3.9,55 -3.9,55');
    piece('frets', 'cream', leaning(neck));
    piece(
      'fingerboard',
      'brown',
      leaning(subtract(neck, ...[10, 17, 23.6, 29.6, 35, 40, 44.6, 49].map(y => rectangle(-6, y, 12, 0.8)))),
    );
    piece('bridge', 'brown', leaning(mirror(spline('-.1,80! 10,80! 10,83.6! 5,84.2 -.1,85.6!'))));
    piece(
      'strings',
      'cream',
      leaning(
        unite(
          limb('-4,82,1.3 4,82'),
          ...[-1, 0, 1].map(string => stroke(`${string * 1.7},10.4,.66 ${string * 2.8},82`)),
        ),
      ),
    );
  },
});
