import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  leaf,
  limb,
  move,
  place,
  rectangle,
  rim,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A frog sits out a shower, holding a big leaf by its stalk as an umbrella.
export default defineMotif({
  title: 'Frog Under a Leaf',
  tags: ['frog', 'leaf umbrella', 'rain', 'april showers', 'pond', 'spring', 'green', 'toad'],
  sizeIn: 15,
  pack: '2027-04',
  draw(piece) {
    piece('leaf underside', 'forest', spline('12,27! 40,14 76,20 86,35 70,36 48,31 28,31'));
    piece('stalk', 'forest', limb('72,92,2.6 75,70,2.6 74,48,2.6 66,26,3'));
    const roof = piece(
      'leaf',
      'moss',
      spline('3,32! 13,21 24,8 45,1 68,4 84,16 89,30 85,35! 78,27 66,26! 54,23 42,26 29,24 16,29'),
    );
    piece(
      'leaf veins',
      'lime',
      unite(
        stroke('68,16,2.4 48,11,2.2 28,15,1.6 12,25,0'),
        leaf(67, 16, 32, 20, 2, -2),
        leaf(60, 13.6, 140, 14, 1.8, 1),
        leaf(46, 11, 130, 16, 1.8, 1),
        leaf(64, 15, -130, 14, 1.8, 1),
        leaf(46, 11, -152, 12, 1.6),
      ),
      roof,
    );
    const toes = unite(
      ...[-38, 0, 38].map(degrees => turn(unite(limb('0,0,3 8,0,1.8'), circle(8.4, 0, 1.7)), degrees)),
    );
    piece(
      'hind legs',
      'forest',
      unite(
        ellipse(22, 83, 8, 13, -32),
        ellipse(61, 83, 7.6, 12.6, 30),
        limb('20,94,4 40,91 62,94'),
        place(toes, { x: 20, y: 94, turn: 172 }),
        place(toes, { x: 62, y: 95, turn: 14 }),
      ),
    );
    piece('thigh', 'moss', unite(ellipse(22, 81.4, 6, 10.4, -34), ellipse(61, 81.4, 5.6, 10, 32)));
    const onHead = (shape: Region): Region => place(shape, { x: 43, y: 54, turn: -8 });
    piece(
      'raised arm',
      'moss',
      unite(
        limb('53,68,6.4 64,72,4.6 73,65,3.6'),
        limb('72,62,2.8 77.6,61'),
        limb('72,65,2.8 78.6,64.6'),
        limb('72,67,2.8 77.6,68.2'),
      ),
    );
    const body = piece(
      'body',
      'lime',
      weld(
        unite(
          spline('31,60 54,58 58,74 55,89 42,94 29,90 25,76'),
          onHead(
            unite(spline('0,-10 15,-7 21,2 15,10 0,13 -15,10 -21,2 -15,-7'), circle(-10, -10, 7.4), circle(11, -10, 7)),
          ),
        ),
        1.4,
      ),
    );
    piece('side shade', 'moss', intersect(rim(body, 3, -1), rectangle(0, 54, 40, 40)));
    piece(
      'belly',
      'parch',
      weld(
        unite(
          onHead(spline('-15,3! 1,6 17,2! 12,10 1,13 -10,10')),
          spline('38,64 51,63 55,76 52,88 44,92 36,87 34,76'),
        ),
        2,
      ),
      body,
    );
    piece(
      'near arm',
      'moss',
      weld(unite(limb('29,70,6 29,81,5 37,92,3.4'), place(toes, { x: 37, y: 92, turn: 50, scale: 0.85 })), 0.5),
    );
    piece('smile', 'forest', onHead(stroke('-17,1,.6 -9,5,1.5 1,6.4,1.7 11,4.6,1.5 18,0,.6')));
    piece('eye', 'gold', onHead(unite(circle(-10, -10.4, 5.3), circle(11, -10.4, 5))));
    piece('pupil', 'black', onHead(unite(ellipse(-9.4, -10.8, 3.8, 3.4), ellipse(11.2, -10.8, 3.6, 3.3))));
    piece('eye glint', 'parch', onHead(unite(circle(-8.2, -12.2, 1.1), circle(12.4, -12.2, 1.1))));
    piece('nostril', 'forest', onHead(unite(circle(-1, -1, 0.8), circle(4, -1, 0.8))));
    const drop = spline('0,-5! 2,-1 2.8,2 0,4.6 -2.8,2 -2,-1');
    piece('raindrop', 'blue', unite(move(drop, 3, 41), move(drop, 7, 59), move(drop, 89, 46), move(drop, 87, 72)));
  },
});
