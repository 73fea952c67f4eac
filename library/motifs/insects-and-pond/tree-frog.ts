import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  rim,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Red-Eyed Tree Frog',
  tags: ['frog', 'amphibian', 'rainforest', 'tropical', 'jungle', 'costa rica', 'green', 'branch', 'pond'],
  sizeIn: 14,
  scenery: ['branch', 'branch shadow'],
  draw(piece) {
    const branch = piece('branch', 'bark', stroke('0,78,8 34,72,9 68,70,9 102,62,8'));
    piece('branch shadow', 'brown', rim(branch, 0, -3));
    const foot = (x: number, y: number, degrees: number): Region =>
      place(
        weld(
          unite(...[-42, 0, 42].map(spread => turn(unite(limb('0,0,3.4 10,0,2'), circle(11, 0, 2.4)), spread))),
          0.5,
        ),
        { x, y, turn: degrees },
      );
    piece('far front leg', 'moss', limb('30,42,8 21,54,5.4! 27,68,4.4'));
    const body = piece('body', 'parch', spline('12,28 24,16 44,14 60,22 75,35 83,52 76,64 56,64 38,57 26,45 16,37'));
    piece('belly shadow', 'sand', rim(body, 1.6, -4));
    piece('blue flank', 'blue', spline('46,36! 76,40! 76,60! 60,57 48,49'), body);
    piece('flank bar', 'yellow', unite(leaf(62, 44, 92, 12, 2.2), leaf(66.6, 46, 92, 12, 2.2)));
    const back = piece(
      'head and back',
      'lime',
      weld(
        unite(
          spline('10.6,29! 14,22 24,15 44,13 60,21 76,34 84,52! 70,48 56,41 47,32! 36,35.6 22,34.6'),
          circle(19, 16, 8.6),
          circle(43, 15, 10),
        ),
        1.4,
      ),
    );
    piece('back shadow', 'moss', spline('53,14! 80,28 86,54! 74,46 68,39! 69,37! 62,32 58,26! 60,26!'), back);
    piece('smile', 'forest', stroke('11,29,0.8 22,34.4,1.4 36,35.4,1.4 46,32,1.2 50,28.6,0.4'));
    piece('thigh', 'moss', limb('80,57,13 72,44,9'));
    piece('hind leg', 'lime', unite(limb('72,42,8 82,47,10 91,57,5.6'), limb('91,57,5.6 80,64,4')));
    piece('near front leg', 'lime', limb('51,36,8 55,46,6 57,54,5.4! 53.6,61,5.8 49,68,4.4'));
    piece('foot', 'orange', unite(foot(27, 68, 112), foot(49, 67.6, 96), foot(80, 63.6, 128)));
    piece('eye', 'scarlet', unite(ellipse(17.6, 16, 6, 6.8), circle(43.4, 15.6, 7.8)));
    piece('pupil', 'black', unite(ellipse(17, 16, 2, 5), ellipse(42.6, 15.6, 2.6, 5.8)));
    piece('eye glint', 'white', unite(circle(15.6, 13.4, 1.2), circle(40.8, 12.6, 1.4)));
    piece('nostril', 'forest', unite(circle(17.6, 27, 0.8), circle(24, 27.6, 0.9)));
  },
});
