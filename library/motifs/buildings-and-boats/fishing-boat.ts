import {
  band,
  defineMotif,
  ellipse,
  limb,
  mirror,
  polygon,
  radial,
  range,
  rectangle,
  ring,
  scallops,
  spline,
  stroke,
  unite,
  wedge,
} from '../../src/kit';

export default defineMotif({
  title: 'Fishing Boat',
  tags: ['boat', 'trawler', 'lobster boat', 'harbor', 'nautical', 'ocean', 'sea', 'coast', 'maine', 'blue'],
  sizeIn: 16,
  scenery: ['sea', 'near wave', 'bow wave', 'wake'],
  draw(piece) {
    piece('sea', 'sea', spline('-2,74! 14,66 50,64 84,64 102,72! 90,76! 95,80! 52,85 6,82! 13,78!'));
    piece('rigging', 'char', unite(stroke('56,9,.9 91,26! 91,36'), stroke('55,9,.9 14,44')));
    piece(
      'mast and boom',
      'bark',
      unite(stroke('55.4,2,1.4 57,56,2.4'), limb('57,48,2 92,25,1.4'), limb('49.6,14,1.3 62,14')),
    );
    piece('pennant', 'scarlet', spline('56,2! 61,3 67,3! 62,6.4 56,7!'));
    const net = spline('91,33! 96,42 97,50 91,55 85,50 86,42');
    const cords = range(5).map(cord => stroke(`82,${27 + cord * 5.4},.9 100,${41 + cord * 5.4}`));
    piece('net', 'rust', unite(band(net, 1), mirror(unite(...cords), 91)), net);
    piece('deck', 'tan', polygon('9,43 40,46 86,56 84,62 24,58'));
    piece('smokestack', 'black', rectangle(47, 19, 4, 12));
    piece('wheelhouse side', 'mist', polygon('42,30 61,32.6 61,60 42,58'));
    piece('wheelhouse front', 'white', polygon('27,32 43,30 43,58 26,54'));
    piece(
      'window',
      'indigo',
      unite(
        ...[
          '29,35.4 34,34.9 34,42 28.7,42.2',
          '35.6,34.7 41,34.2 41,41.8 35.6,42',
          '45.4,34.4 51,35 51,42.2 45.4,41.8',
        ].map(polygon),
      ),
    );
    piece('door', 'bark', polygon('53.4,35.6 59,36.2 59,58 53.4,58'));
    piece('wheelhouse roof', 'scarlet', polygon('24,30.4 43,27.4 63.4,30.8 63.4,33.6 43,31 24,33.4'));
    const hull = piece('hull', 'blue', spline('7,43! 18,44! 36,52 62,57 88,56! 87,65 83,72! 24,77! 13,62'));
    piece('shaded bow', 'indigo', spline('18,42! 19,60 25,78! 0,78! 0,42!'), hull);
    piece('bottom paint', 'red', stroke('10,67,7 23,72! 56,73 88,70'), hull);
    piece('rail', 'white', limb('7,43,2 18,44,2.6! 36,52 62,57 88,56,2'));
    piece('life ring', 'white', ring(44, 61, 3.6, 2.4));
    piece('life ring band', 'scarlet', radial(wedge(44, 61, 6, 22, 68), 4, 44, 61), ring(44, 61, 3.6, 2.4));
    for (const x of [66, 76]) piece('fender', 'gold', unite(stroke(`${x},57,1 ${x},61`), ellipse(x, 63, 2, 3.2)));
    piece('near wave', 'sea', spline('10,75! 30,74 48,74.6 62,72.6 74,73 90,69! 82,78 46,82'));
    piece(
      'bow wave',
      'white',
      unite(stroke('8,72,0 24,76,3.4 44,75,2.2 62,73,0'), scallops('13,71 22,74.6 31,74', 5, 2.5, 0.25)),
    );
    piece('wake', 'aqua', stroke('54,79,0 74,76,2 96,71.6,0'));
  },
});
