import {
  along,
  defineMotif,
  ellipse,
  intersect,
  limb,
  mix,
  move,
  place,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Alligator',
  tags: ['gator', 'crocodile', 'reptile', 'swamp', 'bayou', 'florida', 'louisiana', 'everglades'],
  sizeIn: 18,
  draw(piece) {
    const foot = (x: number, y: number): Region => tufts(`${x},${y} ${x + 0.1},${y}`, 4, 105, 200, 8, 3);
    piece('far foreleg', 'forest', unite(limb('40,44,7 34,52,5 30,55,4'), foot(30, 55)));
    piece('far hind leg', 'forest', unite(limb('72,44,7 68,52,5 65,55,4'), foot(65, 55)));
    const spine = '37,30,2 50,27 66,27 80,28 89,24 89,16 80,11 66,11';
    piece(
      'back scutes',
      'forest',
      unite(
        stroke(spine),
        ...along('38,29 50,26 66,26 80,27', 9).map(({ x, y, degrees }) =>
          place(polygon('-3,2 .6,-3.6 3,2'), { x, y, turn: degrees }),
        ),
      ),
      rectangle(30, 20, 54, 20),
    );
    piece(
      'tail scutes',
      'forest',
      unite(
        stroke('99,32,3 101,20 95,9 82,5.6 68,8'),
        ...along('100,32 102,20 95,8 82,4.6 68,7.6', 11).map(({ x, y, degrees, t }) =>
          place(polygon('-3.4,-2 1,4.6 3.4,-2'), { x, y, turn: degrees, scale: mix(1.1, 0.8, t) }),
        ),
      ),
    );
    piece('mouth', 'coral', spline('8,29! 30,32! 28,41! 7,42! 14,37'));
    piece(
      'upper teeth',
      'white',
      polygon('0,28 1.4,33 3.6,30.4 5.4,34 7.6,31.6 9.4,35 11.6,32.6 13.4,36 15.6,33.6 17.4,36.4 21,32'),
    );
    piece('lower teeth', 'white', polygon('2,43 3,38.6 5.4,41 7.2,37.8 9.4,40.4 11.4,37.6 13.4,40 15.4,37.6 18,42'));
    const body = piece(
      'body',
      'moss',
      spline(
        '-2,28! -2,24 1,21.6 5,23.6 12,25.4 19,25.6! 22,21 27,20.6 31,24.6 38,28 50,26 66,26 80,27 88,24 88,17 80,12 70,11 58,14! 68,7 82,4 95,8 102,20 99,35 87,46 70,51 52,51 38,48 28,47 16,46.4 4,46.4 .6,44.6 1,41.6! 10,41.4 20,39.6 29,35! 20,34 10,31.4',
      ),
    );
    piece(
      'belly',
      'sand',
      spline('0,44.4! 16,43.6 30,41.6 42,44 56,46 72,45 87,40 96,31 100,20! 108,30! 90,60! 0,54!'),
      body,
    );
    piece('back', 'olive', spline('31,24! 36,33 50,37 68,37 85,35 95,26 95,15 82,7 62,11! 70,20!'), body);
    piece(
      'armor bands',
      'forest',
      unite(
        stroke('36,28,2 50,26,3 66,26 80,27 88,24 88,17 80,12'),
        ...along('40,27.6 50,26 66,26 80,27 88,24 88,17 80,12', 11).map(({ x, y, degrees, t }) =>
          place(spline('-2.4,0! 2.4,0! 2,6 0,13! -.4,6'), { x, y, turn: degrees, scale: mix(1, 0.8, t) }),
        ),
      ),
      body,
    );
    for (const [name, line, x, y] of [
      ['foreleg', '47,42,8 52,51,6.4! 46,58,4.4', 46, 58],
      ['hind leg', '83,40,11 77,49,8! 85,55,5! 82,59,4.4', 82, 59],
    ] as const) {
      const leg = piece(`${name} shadow`, 'forest', weld(unite(limb(line), foot(x, y)), 0.4));
      piece(name, 'olive', soften(intersect(leg, move(leg, -1.2, -0.4)), 0.5));
    }
    piece('eye', 'yellow', ellipse(25, 25, 2.7, 2.3));
    piece('pupil', 'black', ellipse(24.8, 25, 0.9, 2));
    piece('nostril', 'forest', ellipse(1.6, 24.6, 1.3, 0.9));
    piece('smile', 'forest', stroke('27,35.4,1.4 31,34.4,1.4 33,31.6,0'));
  },
});
