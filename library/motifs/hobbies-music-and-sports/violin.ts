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
  polygon,
  range,
  rectangle,
  soften,
  spiral,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Known by its cornered waist, f-holes and scroll, with the bow crossed behind.
export default defineMotif({
  title: 'Violin',
  tags: ['music', 'instrument', 'fiddle', 'viola', 'strings', 'orchestra', 'classical', 'bow'],
  sizeIn: 18,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, 24, 0, 66);
    const bowed = (shape: Region): Region => place(shape, { x: 2, y: 56, turn: -52 });
    piece('bow hair', 'sand', bowed(stroke('-3.4,-49,1.4 -3.4,45')));
    piece(
      'bow',
      'brown',
      bowed(
        unite(
          limb('0,-49,1.3 -.5,-8,1.5 .6,52,1.8'),
          spline('.6,-48! -4.4,-53! -4.4,-47! 0,-45!'),
          rectangle(-4.4, 41, 5, 6.4, 1),
        ),
      ),
    );
    const outline = mirror(
      spline(
        '-.1,39! 8,40 14,45 15.2,52 14,58 15.4,61.4! 11.4,62.6 10,68 12,74.6 17.4,75.6! 16.8,80 19,88 16.6,96 9,100.4 -.1,101!',
      ),
    );
    piece('ribs', 'wine', tilted(weld(unite(...range(5).map(step => move(outline, step * 0.9, step * 0.2))), 1)));
    piece('edge', 'gold', tilted(outline));
    const belly = piece('belly', 'rust', tilted(grow(outline, -1)));
    piece(
      'varnish',
      'orange',
      tilted(spline('0,42 8,45 10,53 6.6,64 8,76 12,86 8,95 -4,97.6 -14,94 -15.4,85 -11,77 -8,68 -10,59 -12,51 -9,44')),
      belly,
    );
    piece('shine', 'yellow', tilted(unite(leaf(-9, 56, -78, 12, 2.2, -1.6), leaf(-13, 83, 74, 11, 2.2, 1.4))));
    piece(
      'f-hole',
      'black',
      tilted(
        mirror(
          unite(
            stroke('4.2,65,.8 5.8,64.4,.9 6.4,71,1.8 7.6,79,1 10,79.6,.8'),
            circle(4.2, 65.6, 1),
            circle(10, 78.6, 1.2),
          ),
        ),
      ),
    );
    piece(
      'pegs',
      'black',
      tilted(
        unite(
          rectangle(-1, 8, 2, 10),
          ...(
            [
              [1, 8.6],
              [-1, 11],
              [1, 14.4],
              [-1, 16.8],
            ] as const
          ).map(([side, y]) => unite(limb(`0,${y},1.3 ${side * 5},${y}`), ellipse(side * 6, y, 1.9, 2.2))),
        ),
      ),
    );
    piece('scroll', 'rust', tilted(weld(unite(stroke('0,22,4.6 0,12,5 -1,3,4.4'), circle(1, 2, 4.6)), 1)));
    piece('scroll curl', 'gold', tilted(spiral(1, 2, [0.4, 3.4], [560, 110], [1.1, 0.9])));
    piece('fingerboard', 'black', tilted(soften(polygon('-2.3,19 2.3,19 3.8,62 -3.8,62'), 0.7)));
    piece('chin rest', 'brown', tilted(ellipse(-7, 97, 6.4, 3.8, 18)));
    piece('tailpiece', 'black', tilted(mirror(spline('-.1,80! 4,81.4! 3,89 1.6,99 -.1,101!'))));
    piece(
      'strings and bridge',
      'cream',
      tilted(unite(limb('-3.6,73,1.6 0,72.4 3.6,73'), mirror(stroke('.9,20,.72 1.9,72! 1.5,83')))),
    );
  },
});
