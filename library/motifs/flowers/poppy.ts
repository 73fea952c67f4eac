import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  place,
  radial,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Poppy',
  tags: ['red', 'wildflower', 'garden', 'remembrance', 'summer', 'bud', 'memorial day', 'veterans day'],
  sizeIn: 14,
  draw(piece) {
    piece('bud stem', 'moss', stroke('50,99,1.8 58,78,1.7 72,58,1.6 80,50,1.5 86,53,1.4 86.6,60,1.4'));
    const bud = piece('bud', 'moss', ellipse(86, 65, 4.2, 6.6, 8));
    piece('bud opening', 'red', leaf(85, 72, -82, 9, 2.6));
    piece('bud shadow', 'forest', rim(bud, -1.8, 0));
    piece('stem', 'forest', stroke('42,45,2.4 43,65,2.3 48,84,2.4 49,100,2.6'));
    const lobes = [8, 15, 22, 28].flatMap((x, index) =>
      [1, -1].map(side => leaf(x + side, 0, side * 40, 14 - index * 1.8, 4.2, side)),
    );
    const blade = weld(unite(leaf(0, 0, 0, 40, 5), ...lobes), 0.4);
    for (const [fabric, pose] of [
      ['green', { x: 48, y: 95, turn: -148 }],
      ['forest', { x: 50, y: 97, turn: -32, scale: 0.85 }],
    ] as const) {
      piece('leaf', fabric, place(blade, pose));
      piece('leaf vein', 'lime', place(stroke('0,0,1.5 16,0,1.4 33,0,0'), pose));
    }

    const shadedPetal = (
      name: string,
      outline: string,
      fabric: 'red' | 'scarlet',
      fromDeg: number,
      toDeg: number,
      reach: number,
    ): void => {
      const shape = piece(name, fabric, spline(outline));
      const streaks = tufts('40,36 41,35 42,36', 5, fromDeg, toDeg, reach, reach * 0.2, 1, reach);
      piece(`${name} shading`, fabric === 'red' ? 'wine' : 'red', unite(circle(41, 36, reach * 0.5), streaks), shape);
    };
    piece('flower center', 'wine', ellipse(41, 42, 14, 10));
    shadedPetal('top right petal', '42,38! 38,16 44,5 51,5.6 57,3.6 63,8 70,10 72,17 76,23 68,33', 'red', -80, -22, 28);
    shadedPetal(
      'top left petal',
      '42,38! 18,31 10,21 14,16 15,10 23,8 28,3 35,4.6 42,3.6 47,12 46,24',
      'scarlet',
      -152,
      -88,
      27,
    );
    shadedPetal('left petal', '42,36! 30,53 17,53 12,47 5,44 6,37 3,31 10,27 16,24 28,27', 'red', 140, 198, 27);
    shadedPetal('right petal', '40,37! 54,25 67,22 72,26 79,28 78,35 81,41 74,47 68,53 54,51', 'scarlet', -22, 32, 29);
    piece(
      'stamens',
      'black',
      place(weld(unite(circle(0, 0, 8), radial(unite(stroke('0,0,1.4 10,0,1.4'), circle(10.6, 0, 1.4)), 13)), 0.3), {
        x: 41,
        y: 34,
      }),
    );
    piece('seed pod', 'lime', ellipse(41, 33, 5, 4.4));
    piece(
      'pod star',
      'forest',
      place(unite(circle(0, 0, 1.5), radial(leaf(0, 0, 0, 4.2, 1.6), 7)), { x: 41, y: 32.8 }),
    );
    const front = piece(
      'front petal',
      'orange',
      spline('18,49! 25,44 32,44.6 39,42.4 46,44.4 54,42 65,46! 61,55 52,62 41,63.6 29,61'),
    );
    piece(
      'front petal shading',
      'scarlet',
      unite(ellipse(42, 63, 15, 9), tufts('34,62 42,63 49,62', 7, -138, -44, 19, 7, 0.6, 3)),
      front,
    );
    piece(
      'front petal base',
      'wine',
      unite(ellipse(42, 64, 6, 4), tufts('40,64 42,64 44,64', 5, -150, -30, 12, 3.6, 0.6, 3)),
      front,
    );
  },
});
