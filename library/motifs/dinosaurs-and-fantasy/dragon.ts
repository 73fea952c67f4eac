import {
  along,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  polygon,
  rectangle,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Dragon',
  tags: ['fantasy', 'fire breathing', 'mythical', 'medieval', 'wings', 'fairy tale', 'legend', 'wyvern'],
  sizeIn: 20,
  draw(piece) {
    const membrane = spline(
      '0,2! 2,-16! 0,-33! 20,-43 44,-40! 37,-34 37,-27 41,-21! 32,-20 28,-14 28,-6! 20,-8 13,-4 9,4!',
    );
    const bones = weld(
      unite(
        limb('0,3,6 4,-15,3.8! 0,-33,3.6! 20,-43,2.4 46,-40,0'),
        stroke('0,-33,2.4 22,-32,1.8 42,-20.4,.6'),
        stroke('0,-33,2.4 17,-22,1.8 28.4,-5.4,.6'),
        leaf(0, -32, -125, 8, 3, -0.8),
      ),
      0.6,
    );
    const farPose = { x: 55, y: 62, turn: -14, scale: 1.12 };
    piece('far wing', 'wine', place(membrane, farPose));
    piece('far wing bones', 'indigo', place(bones, farPose));
    const ridge = (guide: string, count: number, side: number): Region =>
      unite(
        stroke(guide),
        ...along(guide, count).map(({ x, y, degrees }) =>
          place(polygon(`-3.2,0 2,${side * 6.4} 3.2,0`), { x, y, turn: degrees }),
        ),
      );
    piece('neck spines', 'orange', ridge('36,22,2 43,29 44,39 41,49 45,56', 6, -1));
    piece('tail spines', 'orange', ridge('60,60,2 70,68 77,78 86,81', 6, -1));
    piece(
      'far foreleg',
      'indigo',
      unite(limb('34,62,8 24,68,5! 17,63,3.8'), tufts('17,63 17.1,63', 3, 130, 225, 7, 2.6, 0.8)),
    );
    piece('far hind leg', 'indigo', unite(limb('56,76,10 50,85,6 54,91,4! 47,92,4'), leaf(48, 92.4, 176, 7, 3)));
    piece('tail barb', 'orange', place(spline('0,-11! 3,-4 6.4,2! 0,0! -6.4,2! -3,-4'), { x: 102, y: 70, turn: 28 }));
    piece('far horn', 'orange', stroke('28,19,3.4 31,12,2.4 37,7,0'));
    const body = piece(
      'body',
      'teal',
      weld(
        unite(
          stroke('31,24,12 38,34,12 34,48,14 35,62,19 48,71,26 64,76,20 77,86,11 91,86,7.6 98,78,4.6 103,68,2.4'),
          spline(
            '12,24! 11,20 14,18.4 17,19.6 22,18 26,15 33,17 37,24 32,31 25,32 17,33 15,30.6! 21,28.6 25,25! 19,25',
          ),
        ),
        0.8,
      ),
    );
    const belly = piece(
      'belly',
      'orange',
      spline('15,32! 26,29.6 32,31 33,38 30,50 33,63 44,74 62,80 77,88 90,88 99,80! 92,98! 30,92! 14,60!'),
      body,
    );
    piece(
      'belly plates',
      'yellow',
      subtract(
        belly,
        ...along('31,39 27,50 28,63 37,75 50,82', 6).map(({ x, y, degrees }) =>
          place(rectangle(-0.6, -9, 1.2, 18), { x, y, turn: degrees }),
        ),
      ),
      body,
    );
    const pose = { x: 52, y: 62, turn: 12, scale: 1.06 };
    piece('near wing', 'sunset', place(membrane, pose));
    piece('wing bones', 'sea', place(bones, pose));
    piece(
      'hind leg',
      'sea',
      unite(
        spline('56,76 62,69 70,72 72,81 69,87! 73,92 71,96! 59,96! 60,92 65,91! 58,85'),
        tufts('60,94.6 61,92.6', 2, 175, 195, 7, 2.8, 0.6),
      ),
    );
    piece(
      'foreleg',
      'sea',
      weld(unite(limb('42,66,9 44,78,6! 38,92,4.2'), tufts('38,93 38.1,93', 3, 140, 200, 8, 2.8, 0.8)), 0.4),
    );
    piece('horn', 'yellow', limb('32,19,3.8 39,15.6,2.8 45,9,0'));
    piece('cheek frill', 'orange', spline('31,22! 39,20! 36.6,23! 40,25.6! 36,26! 37,30! 31,26.6!'));
    piece('eye', 'yellow', spline('22.6,21.6! 25,18.8 29.4,18.8! 27.4,22'));
    piece('pupil', 'indigo', ellipse(25.8, 20.4, 0.9, 1.4));
    piece('nostril', 'indigo', circle(14.2, 21.2, 0.9));
    piece(
      'flame',
      'scarlet',
      spline('21,26.6! 10,25.6 1,27 -7,24! -4,31! -11,35 -15,42! -7,39! -8,46 -5,53! -2,45 3,42! 4,47! 8,37 13,30'),
    );
    piece('flame heart', 'yellow', spline('17,27.2! 7,28.4 -2,31! 0,33! -6,36.6! -1,37! -3,43! 4,37 9,31'));
  },
});
