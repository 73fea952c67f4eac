import {
  circle,
  defineMotif,
  feathers,
  leaf,
  limb,
  move,
  place,
  rectangle,
  rim,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its blue crest, black necklace and barred, white-tipped wings and tail.
export default defineMotif({
  title: 'Blue Jay',
  tags: ['jay', 'bluejay', 'songbird', 'blue', 'backyard', 'oak', 'autumn', 'fall', 'crest'],
  sizeIn: 14,
  scenery: ['branch', 'gold oak leaf', 'rust oak leaf'],
  draw(piece) {
    piece('branch', 'bark', unite(limb('16,71,1.8 28,71,2.8 46,72,3.4 72,79,4'), limb('56,74,2 52,79,1.5')));
    const oakLeaf = spline(
      '-1,0! 4,-2 6,-4.8 8,-4.4 8.6,-2.4! 12,-6.2 14.4,-5.6 14,-2.4! 18,-4.2 19.4,-3 18.6,-1.6! 23,0 18.6,1.6! 19.4,3 18,4.2 14,2.4! 14.4,5.6 12,6.2 8.6,2.4! 8,4.4 6,4.8 4,2',
    );
    piece('gold oak leaf', 'gold', place(oakLeaf, { x: 17, y: 71, turn: -140 }));
    piece(
      'rust oak leaf',
      'rust',
      unite(place(oakLeaf, { x: 22, y: 71, turn: 145 }), place(oakLeaf, { x: 54, y: 78, turn: 155 })),
    );
    const foot = unite(
      limb('4,-13,1.8 0,0,1.6'),
      limb('3,2,1.2 0,0,1.6! -3,0.6 -4,3,1.2'),
      limb('0,0,1.4 -0.6,3.4,1.2'),
    );
    piece('leg', 'char', unite(move(foot, 31, 69.4), move(foot, 41, 70)));
    const tail = piece('tail', 'blue', spline('60,46! 80,52 98,57 100,61 96,65 78,61 58,56!'));
    piece('tail tip', 'white', rim(tail, -3.6, -1), rectangle(88, 50, 14, 20));
    piece(
      'tail bars',
      'indigo',
      unite(
        stroke('66,53,1.4 96,61,1.2'),
        ...[79, 85, 91].map(x =>
          stroke(`${x},${x * 0.27 + 29},1.7 ${x + 1},${x * 0.27 + 35.6}! ${x - 4},${x * 0.27 + 41}`),
        ),
      ),
      tail,
    );
    const body = piece(
      'body',
      'silver',
      spline(
        '13,21! 17,14 25,9 40,4! 36,9.5! 42,9! 36,15! 37,22 44,29 56,37 67,49! 74,60! 58,58 42,61 28,57 19,46 16.5,35 14,26!',
      ),
    );
    piece(
      'belly',
      'white',
      unite(spline('25,44 36,42 70,54! 58,55.6 44,57 32,54'), tufts('27,48 34,47', 3, -125, -110, 11, 4.5)),
      body,
    );
    piece('crest and back', 'blue', spline('10,20! 22,2 46,0! 70,46! 50,44 32,34! 30,20! 23,16.4 17,18'), body);
    piece('crest light', 'mist', unite(leaf(19, 15, -28, 20, 3, -1), leaf(20, 14.6, -10, 16, 2.6, -1)), body);
    piece('face', 'white', spline('13,21! 19,17 26,17 31,21 31,29 25,35 15,36!'), body);
    piece(
      'necklace',
      'black',
      unite(stroke('34,15,0 32.4,22,3 31,30,3.4 24,36,2.8 15,36,2'), stroke('12,22,5 18,21.6,2 26,21.4,1.3 32,21,1.8')),
      body,
    );
    const wing = piece('wing', 'indigo', spline('32,38 38,32 49,34 62,42 76,55! 60,54 44,51 34,45'));
    piece('wing tips', 'white', feathers('47,37 43,46', 3, 30, 16, [24, 21], 5.2), wing);
    const panel = piece('wing feathers', 'aqua', feathers('47,37 43,46', 3, 30, 16, [20.5, 17.5], 5), wing);
    piece('wing stripe', 'indigo', unite(stroke('56,37,1.3 54.6,45 50,53'), stroke('61,40,1.3 59,47 55,54')), panel);
    piece('wing bar', 'white', scallops('49,36 48,42 44,48', 4, 2.7), wing);
    piece(
      'shoulder',
      'blue',
      unite(spline('30,38 37,30 47,32 45,42 40,50 33,47'), scallops('46.4,35 45.4,41 41.4,47', 4, 2.7)),
      wing,
    );
    piece('beak', 'char', spline('2,24.4! 8,21.6 14,20.6! 16.4,23.6! 14.4,26.4! 8,25.8'));
    piece('eye', 'black', circle(21.6, 21.2, 2.3));
    piece('eye glint', 'white', circle(21, 20.5, 0.66));
  },
});
