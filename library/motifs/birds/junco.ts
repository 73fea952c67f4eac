import {
  circle,
  defineMotif,
  feathers,
  intersect,
  leaf,
  limb,
  move,
  place,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Fluffed against the cold: known by its slate hood, white belly and pink bill.
export default defineMotif({
  title: 'Dark-Eyed Junco',
  tags: ['snowbird', 'songbird', 'sparrow', 'winter', 'snow', 'backyard', 'gray', 'pine'],
  sizeIn: 12,
  pack: '2027-01',
  scenery: ['fir sprig', 'branch', 'snow shadow', 'snow'],
  draw(piece) {
    const sprig = unite(
      stroke('0,0,2 20,0,2 28,0,0'),
      ...[2, 8, 14, 19].flatMap(x => [leaf(x, 0, -40, 10, 2.8), leaf(x, 0, 40, 10, 2.8)]),
    );
    piece(
      'fir sprig',
      'forest',
      unite(
        place(sprig, { x: 28, y: 78, turn: 192 }),
        place(sprig, { x: 74, y: 80.4, turn: -8 }),
        place(sprig, { x: 56, y: 82, turn: 32, scale: 0.85 }),
      ),
    );
    piece('branch', 'bark', limb('19,76,2.6 42,80,4 62,81,4 82,80,2.6'));
    const snow = piece(
      'snow shadow',
      'mist',
      spline('24,76 32,73.6 44,75.6 60,75.4 72,75 78,79 70,80.6 64,80 58,82.4 50,80 40,80.4 32,78'),
    );
    piece('snow', 'white', move(snow, 0, -1.6), snow);
    piece(
      'leg',
      'tan',
      unite(
        ...[40, 51].map(x =>
          move(
            unite(limb('3,-12,1.8 0,0,1.5'), limb('-5,1.4,1.2 0,0,1.5! 4,1.2,1.2'), limb('0,0,1.4 -2,2.8,1.2')),
            x,
            74.6,
          ),
        ),
      ),
    );
    const tail = piece('outer tail', 'white', spline('66,39! 96,17! 101,21 102,27! 72,53!'));
    piece('tail', 'char', unite(intersect(tail, polygon('60,36 96,14 102,24.4 68,50')), limb('68,38,2 96,17.4')));
    piece('bill', 'pink', spline('18,23! 12,25 8,28.4! 12.6,30.6 18,31.6!'));
    piece('bill line', 'coral', stroke('9.6,28.4,0 13,28.3,1.2 18,28.4,1.2'));
    const body = piece(
      'body',
      'char',
      spline('16,24! 20,16 30,12 40,15 48,24 61,30 76,37! 77,47! 68,58 56,66 41,67 26,60 18,47 17,37 16,31! 17,28'),
    );
    piece(
      'flank',
      'grey',
      unite(spline('14,52 30,47 48,42 80,40 76,62 46,72 22,66'), tufts('22,52 32,50 42,46', 4, -112, -128, 9, 4.6)),
      body,
    );
    piece('belly', 'silver', spline('20,55! 34,52 48,55 62,54 78,46! 70,66 42,72 24,64'), body);
    piece(
      'belly light',
      'white',
      unite(spline('23,55 34,52.4 44,55 42,62 31,61'), tufts('42,56 40,59 38,62', 3, 4, 14, 15, 4.4)),
      body,
    );
    piece(
      'crown light',
      'grey',
      unite(stroke('19,18,0 29,13.4,3 39,16.6,4 47,25,0'), tufts('32,14 36,15.6 40,18', 3, 44, 62, 10, 3)),
      body,
    );
    const wing = piece('wing', 'black', spline('40,33 50,29 64,33 76,41 85,48! 70,51 54,50 43,43'));
    piece(
      'flight feathers',
      'grey',
      unite(leaf(54, 36, 20, 28, 2.6, -1.4), leaf(52, 40, 16, 25, 2.6), leaf(50, 44, 14, 19, 2.4, 1)),
      wing,
    );
    piece(
      'wing coverts',
      'grey',
      unite(spline('39,34 45,28.6 54,30 53,40 44,42'), feathers('51,32 49,37 45,40', 4, 14, 42, 13, 5)),
    );
    piece(
      'shoulder',
      'char',
      unite(spline('37,33 44,27 51,29 49,37 42,40'), tufts('48,30 46,34 42,37', 4, 14, 42, 10, 4.6)),
    );
    piece('mask', 'black', spline('15,22! 24,21 29,24 24,28 16,33!'), body);
    piece('eye ring', 'grey', circle(26, 23.6, 2.8));
    piece('eye', 'black', circle(26, 23.6, 2.1));
    piece('eye glint', 'white', circle(25.4, 22.9, 0.72));
  },
});
