import {
  along,
  circle,
  defineMotif,
  petal,
  place,
  puff,
  spiral,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Mid-frolic: known by its long knobby legs, close curls and wide pink ears.
export default defineMotif({
  title: 'Leaping Lamb',
  tags: ['sheep', 'baby', 'spring', 'easter', 'nursery', 'farm', 'jumping', 'wool', 'white'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    const hoof = (x: number, y: number, turn: number): Region =>
      place(spline('-2.2,0! 2.2,0! 2.8,4.8! -2,3.8!'), { x, y, turn });
    piece('far hind leg', 'bark', spline('24,54 39,57 35,67 27,73 23.6,81 22.4,87! 18,86! 19.6,78 20.6,70! 24,65'));
    piece(
      'far foreleg',
      'bark',
      spline('68,42 80,45 90,46.6 93,50 93,57 93.4,62! 89,62.4! 88.4,57 87.4,52.6! 78,53 68,53'),
    );
    piece('near hind leg', 'tan', spline('16,52 30,56 24,65 15.6,69.6 9.6,76 6,81.6! 2.4,79! 6.6,72.6 10.4,65! 15,61'));
    piece(
      'near foreleg',
      'tan',
      spline('60,48 71,50 80,57 82.4,61.4 78.6,67 74.6,72.6! 71,70! 74.4,65.6 76,62! 68,60 60,58'),
    );
    piece(
      'hoof',
      'brown',
      unite(hoof(4.6, 79.6, 36), hoof(20.4, 85.6, 12), hoof(73.2, 70.6, 38), hoof(91.2, 61.4, -2)),
    );
    piece('tail', 'cream', puff('17,43 11,41 6,35 9,33.6 14,37', 8, 2.4));
    const fleece = piece(
      'fleece shadow',
      'sand',
      puff('17,46 26,37 42,33 56,28 64,18 73,17 78,28 76,42 68,53 54,55 40,57 29,62 19,58', 30, 3.6),
    );
    piece(
      'fleece',
      'parch',
      puff('15,44 26,33 54,24 62,14 74,18 74,30 73,40 66,47 58,44 50,49 38,48 29,55 20,52', 24, 4, 0.25, 3),
      fleece,
    );
    piece(
      'sunlit fleece',
      'white',
      puff('17,41 26,32 54,23 62,13 68,18 67,31 59,36 47,39 34,41 25,45', 19, 3.6, 0.25, 5),
      fleece,
    );
    piece(
      'curl',
      'sand',
      unite(...along('27,51 48,45 68,39', 3).map(({ x, y }) => spiral(x, y, [1, 3.2], [-160, 170], [1, 1.3]))),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 79, y: 15, turn: 4, scale: 1.1 });
    piece('far ear', 'tan', onHead(petal(3, -6, -8, 14, 6, -1)));
    const head = piece(
      'head',
      'tan',
      onHead(spline('-9,-2 -4,-8.6 4,-8.6 9,-3.6 13,2 16,5.6 15.4,9.6 11.6,12.4 5,12 -3,10 -8,5')),
    );
    piece('face', 'white', onHead(spline('-10,-4 -4,-11 8,-10 19,5 16,11 11,11.4 5,10.6 -2,8.4 -7.6,3')), head);
    piece('near ear', 'tan', onHead(petal(-3, -4, 164, 18, 8, 1)));
    piece('inner ear', 'pink', onHead(petal(-5, -3.2, 164, 14, 4.4, 0.8)));
    piece('topknot', 'parch', onHead(puff('-6,-6 -3,-9.6 3,-9.6 5,-7 0,-6.4', 8, 2.3)));
    piece(
      'nose and mouth',
      'brown',
      onHead(
        unite(spline('12.4,4.6! 15.2,4.4 16.2,5.8 15.2,7.4!'), stroke('15.2,7,0.8 14.4,9,0.8! 11.6,9.4,0.8 9,8.4,0.3')),
      ),
    );
    piece('eye', 'black', onHead(spline('.8,-.6! 3.6,-2 5.8,1.2! 2.8,1.8')));
    piece('eye glint', 'white', onHead(circle(3.8, -0.5, 0.55)));
  },
});
