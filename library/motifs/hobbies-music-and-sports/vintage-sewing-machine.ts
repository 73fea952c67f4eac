import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  rectangle,
  spiral,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// Known by its black swan-neck arm, gilt scrolls and hand wheel.
export default defineMotif({
  title: 'Vintage Sewing Machine',
  tags: ['sewing', 'quilting', 'antique', 'treadle', 'featherweight', 'sewing room', 'thread', 'black', 'gold'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'needle bar',
      'grey',
      unite(
        limb('17,14,2.2 17,58'),
        limb('17,56,1.1 17,68'),
        circle(17, 14, 2),
        limb('22,50,1.8 22,66! 14,66.6! 12,65'),
      ),
    );
    piece('spool pin', 'grey', limb('68,6,1.4 68,24'));
    piece(
      'spool',
      'tan',
      unite(rectangle(62.6, 9, 10.8, 2.4, 1), rectangle(65, 10, 6, 12), rectangle(62.6, 20, 10.8, 3.4, 1)),
    );
    piece('thread', 'red', unite(rectangle(63.8, 11.2, 8.4, 9), limb('65,14,1 46,17 27,16 24,22')));
    piece('axle', 'char', rectangle(78, 29, 18, 9, 2));
    const wheel = piece('hand wheel', 'grey', ellipse(89, 33.6, 4.6, 17));
    piece('wheel shine', 'white', stroke('88.6,19,0 87.4,32,2.2 88.4,46,0'), wheel);
    const base = piece('wooden base', 'bark', rectangle(2, 71, 96, 11, 2));
    piece('base molding', 'tan', rectangle(0, 73.6, 100, 2.6), base);
    const arm = spline(
      '11,23 16,19 25,20 32,24 46,24.6 60,22.6 74,22 82,27 83,40 81,54 85,69! 58,69! 63,58 62,46 54,40 40,39 30,41 26,48 24,54! 12,54! 10,40',
    );
    piece('machine', 'black', weld(unite(arm, rectangle(5, 68, 90, 4.6, 1.6)), 1));
    piece(
      'arm shine',
      'slate',
      unite(stroke('30,26,0 46,27.4,1.8 70,25,2.2 79,29,0'), stroke('79.6,38,0 78,53,2 81,66,0')),
    );
    piece('face plate', 'silver', limb('11.6,25,3 10.6,38,3.6 12,51,3'));
    piece('needle plate', 'silver', rectangle(9, 67.8, 20, 2, 0.6));
    piece(
      'gilt vine',
      'gold',
      unite(
        limb('32,33,1 42,32 54,33 68,32'),
        ...[36, 44, 52, 60].flatMap(x => [leaf(x, 32.6, -32, 6.4, 2.2), leaf(x + 3, 32.4, 36, 6.4, 2.2)]),
        spiral(69, 36, [4.2, 1.2], [-105, 270], [1.2, 1.1]),
      ),
    );
    piece('badge', 'gold', ellipse(71, 55, 4.6, 6.4));
    piece('badge center', 'red', ellipse(71, 55, 2.4, 3.8));
    piece('gilt line', 'gold', stroke('34,70.2,1.1 90,70.2'));
    piece('tension dial', 'silver', circle(20, 37, 4.4));
    piece('dial knob', 'gold', circle(20, 37, 2));
  },
});
