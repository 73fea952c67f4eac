import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  petal,
  radial,
  rectangle,
  scallops,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// Blue-and-white china, known by its swan-neck spout, looped handle and domed lid.
export default defineMotif({
  title: 'Teapot',
  tags: ['tea', 'kitchen', 'china', 'kettle', 'afternoon tea', 'cozy', 'delft', 'blue and white'],
  sizeIn: 12,
  draw(piece) {
    const handle = piece('handle', 'blue', limb('74,38,6 84,29,5 95,32,5 97,45,4.6 89,58,4.4 76,66,5'));
    piece('handle light', 'sky', stroke('80,32,0 87,28.4,1.8 94.6,32,1.8 97,41,0'), handle);
    const spout = piece('spout', 'blue', spline('30,68! 17,62 11,49 8,36 0,28! 9,26! 16,33 20,44 30,46!'));
    piece('spout light', 'sky', stroke('7,29,0 12.6,36,2.2 16,48,3.4 24,54,0'), spout);
    piece('foot', 'steel', spline('38,72! 66,72! 67,78 71,82! 52,84 33,82! 37,78'));
    const pot = piece('pot', 'mist', spline('37,26! 67,26! 78,36 83,52 78,68 66,77 52,79 38,77 26,68 21,52 26,36'));
    piece('glaze', 'white', move(pot, -5, -3), grow(pot, -1.2));
    piece('collar', 'blue', unite(ellipse(52, 25, 28, 8), scallops('28,30 52,34 76,30', 9, 3.6)), pot);
    piece('knob', 'gold', weld(unite(circle(52, 9, 4), rectangle(50, 10, 4, 8)), 1));
    const lid = piece('lid', 'blue', spline('36,27! 41,19 52,15 63,19 68,27!'));
    piece('lid light', 'sky', leaf(41, 24, -32, 13, 2.8, -1.2), lid);
    piece('gilt rim', 'gold', limb('35,26,2.8 52,28 69,26'));
    piece(
      'painted sprig',
      'steel',
      mirror(
        unite(
          limb('52,60,1.4 62,61 73,53'),
          leaf(70, 56, -52, 11, 4.4),
          leaf(64, 60, -78, 12, 4.6),
          leaf(65, 60, 2, 11, 4.4),
          leaf(58, 61, 48, 12, 4.6),
        ),
        51,
      ),
    );
    piece('painted flower', 'blue', move(unite(circle(0, 0, 4), radial(petal(0, 0, -90, 13, 9.4), 6)), 51, 56));
    piece('inner petals', 'sky', move(unite(circle(0, 0, 3), radial(petal(0, 0, -90, 8.6, 4.6), 6)), 51, 56));
    piece('flower center', 'gold', circle(51, 56, 3));
  },
});
