import {
  defineMotif,
  ellipse,
  move,
  place,
  polygon,
  rim,
  spline,
  stroke,
  subtract,
  tufts,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Water Lily',
  tags: ['pond', 'lake', 'lily pad', 'white', 'pink', 'nymphaea', 'monet', 'summer', 'floating'],
  sizeIn: 14,
  scenery: ['ripples'],
  draw(piece) {
    piece(
      'ripples',
      'sea',
      unite(
        ellipse(48, 64, 46, 14),
        stroke('-8,68,0 20,70,4 50,70,0'),
        stroke('50,72,0 80,72,4 104,70,0'),
        stroke('20,80,0 46,78.6,4 78,80,0'),
      ),
    );
    piece('far pad', 'forest', subtract(ellipse(80, 54, 22, 9, -3), polygon('86,54 104,57 100,62')));
    const pad = subtract(
      spline('2,58 14,47 44,43 74,48 86,59 76,70 58,74 40,75 16,70'),
      spline('52,60! 72,76! 54,80!'),
    );
    piece('pad edge', 'forest', unite(pad, move(pad, 0, 2.4)));
    piece('pad', 'green', pad);
    piece('bloom shadow', 'pine', ellipse(46, 56, 26, 6));

    const tier = (petals: readonly (readonly [number, number])[], width: number, y: number): Region =>
      unite(
        ellipse(46, y - 1, 6, 3),
        ...petals.map(([bearing, length]) => {
          const bow = (bearing + 90) * 0.035;
          return place(
            spline(
              `0,0! ${length * 0.3},${bow - width * 0.4} ${length * 0.66},${bow - width / 2} ${length},0! ${length * 0.66},${bow + width / 2} ${length * 0.3},${bow + width * 0.4}`,
            ),
            { x: 46, y, turn: bearing },
          );
        }),
      );
    piece(
      'back petals',
      'magenta',
      tier(
        [
          [-160, 39],
          [-130, 39],
          [-102, 40],
          [-76, 39],
          [-48, 40],
          [-19, 38],
        ],
        11,
        50,
      ),
    );
    piece(
      'middle petals',
      'pink',
      tier(
        [
          [-173, 41],
          [-145, 38],
          [-116, 37],
          [-89, 39],
          [-62, 36],
          [-34, 39],
          [-6, 41],
        ],
        11,
        51,
      ),
    );
    const inner = tier(
      [
        [-157, 31],
        [-129, 30],
        [-102, 30],
        [-76, 31],
        [-50, 30],
        [-22, 31],
      ],
      9,
      51,
    );
    piece('inner petal shadows', 'coral', turn(inner, 4, 46, 51));
    piece('inner petals', 'white', inner);
    piece(
      'outer stamens',
      'orange',
      unite(ellipse(46, 45, 10, 5), tufts('38,44 46,43 54,44', 8, -122, -58, 13, 3.2, 0, 3)),
    );
    piece(
      'inner stamens',
      'yellow',
      unite(ellipse(46, 46, 9, 4), tufts('39,46 46,46 53,46', 7, -112, -68, 11, 3, 0, 5)),
    );
    piece(
      'floating petals',
      'pink',
      unite(
        ellipse(46, 52, 8, 3),
        spline('46,50! 28,51 14,61! 32,61'),
        spline('46,50! 64,51 77,60! 60,61'),
        spline('46,50! 37,58 42,68! 52,60'),
      ),
    );
    for (const outline of [
      '46,54! 30,52 18,40! 34,41',
      '46,54! 58,42 75,40! 63,52',
      '46,56 39,52 41,45 46.6,39! 52,45 54,52',
    ]) {
      const shape = piece('front petal', 'white', spline(outline));
      piece('front petal shadow', 'silver', rim(shape, 0.6, -3));
    }
  },
});
