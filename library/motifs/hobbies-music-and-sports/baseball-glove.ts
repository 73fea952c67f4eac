import { along, circle, defineMotif, grow, limb, mirror, place, spline, stroke, subtract, unite } from '../../src/kit';

// Laced leather fingers and a woven web, with a ball in the pocket.
export default defineMotif({
  title: 'Baseball Glove',
  tags: ['sport', 'mitt', 'softball', 'catch', 'little league', 'leather', 'ball', 'summer'],
  sizeIn: 13,
  draw(piece) {
    const fingers = [
      '52,62,16 47,34,17 43,12,16',
      '60,64,16 62,36,16 59,13,15',
      '68,68,15 75,43,15 74,21,14',
      '70,78,16 85,56,14 87,35,12.6',
    ].map(limb);
    const thumb = limb('42,82,24 21,62,19 8,39,15');
    const palm = spline('26,56 44,44 70,48 87,60 81,82 66,96 44,97 28,84');
    const web = piece('web', 'bark', spline('6,36! 14,19 38,7! 48,56! 24,62!'));
    piece(
      'web straps',
      'tan',
      unite(
        stroke('7,34,5 16,19 38,8.6'),
        stroke('14,44,4 25,31 42,24'),
        stroke('15,19,4 32,54'),
        stroke('27,12,4 39,50'),
      ),
      grow(web, 1),
    );
    const glove = piece('glove', 'brown', grow(unite(palm, thumb, ...fingers), 1.2));
    const leather = piece(
      'leather',
      'rust',
      subtract(
        unite(palm, thumb, ...fingers),
        stroke('50.6,6,2.6 54.4,30,2.4 55,50,0'),
        stroke('66.6,10,2.6 69,34,2.4 67,54,0'),
        stroke('81.4,22,2.6 81,44,2.4 76,62,0'),
      ),
    );
    piece(
      'finger light',
      'orange',
      unite(
        stroke('40,9,0 43,22,5.6 47,44,0'),
        stroke('57,10,0 60.4,24,5.4 60.6,46,0'),
        stroke('73,18,0 75,31,5 72.6,50,0'),
        stroke('87,32,0 86.4,45,4.4 81,62,0'),
        stroke('6,37,0 13,52,6 27,72,0'),
      ),
      leather,
    );
    piece('pocket', 'brown', spline('30,54 42,46 58,51 68,64 62,78 47,81 35,71'));
    piece('heel', 'bark', stroke('22,76,6 38,92,12 60,94,12 80,81,8 88,66,0'), glove);
    piece(
      'heel lacing',
      'sand',
      limb('29,82,1.5 31,89! 38,88! 41,95! 48,90.6! 52,96.4! 58,90.6! 64,94! 68,86.6! 75,87! 77,80'),
    );
    const cross = unite(limb('-3.4,-2,1.5 3.4,2'), limb('-3.4,2,1.5 3.4,-2'));
    piece(
      'finger lace',
      'sand',
      unite(
        place(cross, { x: 52.4, y: 17 }),
        place(cross, { x: 68, y: 23, turn: 14 }),
        place(cross, { x: 81.4, y: 36, turn: 26 }),
      ),
    );
    const ball = piece('ball', 'silver', circle(46, 60, 15.6));
    piece('ball light', 'white', circle(43.6, 57.6, 15), ball);
    piece(
      'stitching',
      'red',
      place(
        mirror(
          unite(
            limb('10.6,-11,1.1 5.8,0 10.6,11'),
            ...along('8.6,-8.6 5.8,0 8.6,8.6', 5).map(({ x, y, degrees }) =>
              place(limb('0,-1.7,1.1 0,1.7'), { x, y, turn: degrees }),
            ),
          ),
        ),
        { x: 46, y: 60, turn: -30 },
      ),
      ball,
    );
  },
});
