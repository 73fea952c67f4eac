import {
  along,
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  petal,
  place,
  polygon,
  rectangle,
  rim,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// He skips along in curly shoes, holding a present aloft.
export default defineMotif({
  title: 'Christmas Elf',
  tags: ['elf', 'christmas', 'santas helper', 'north pole', 'present', 'gift', 'holiday'],
  sizeIn: 16,
  pack: '2027-12',
  draw(piece) {
    for (const [guide, shoe] of [
      ['45,70 42,82 41,95', { x: 41, y: 95, turn: 0, flip: true }],
      ['55,70 65,78 73,87', { x: 73, y: 87, turn: -38 }],
    ] as const) {
      const leg = piece('stocking', 'white', limb(guide.replace(' ', ',5.6 ')));
      for (const { x, y, degrees } of along(guide, 6).slice(2, 5))
        piece('stripe', 'red', place(rectangle(-1.4, -4, 2.8, 8), { x, y, turn: degrees }), leg);
      piece(
        'shoe',
        'forest',
        place(spline('-5,-3! 0,-1.4! 5,-3! 4,1.6 10,2 13,-1 12,-4! 16,-2 15,4.6 7,7.6 -4,7! -3.6,2'), shoe),
      );
    }
    piece('sleeve', 'forest', unite(limb('44,48,7 33,52,6 24,47,4.6'), limb('57,48,7 68,52,6 77,49,4.6')));
    piece('gift', 'red', turn(rectangle(8, 27, 18, 16, 1), -10, 18, 36));
    piece(
      'ribbon',
      'gold',
      place(mirror(unite(rectangle(-1.5, -9, 3, 16.6), petal(0, -8.6, -34, 9, 5))), { x: 17, y: 35.6, turn: -10 }),
    );
    piece(
      'hand',
      'dawn',
      unite(
        limb('23,45.6,4.4 16,45,3'),
        limb('78.6,48,3.8 82.6,45.6,4.8 86.6,42.6,2.8'),
        limb('80,46,2.2 80.6,41.8,1.7'),
      ),
    );
    const tunic = piece(
      'tunic',
      'moss',
      spline('43,43! 57,43! 60,54 60,62 67,73! 59,71! 56,77! 50,72! 44,78! 41,72! 34,74! 40,62 40,54'),
    );
    piece('tunic shade', 'forest', stroke('60,52,2 59,62,4 64,74,6'), tunic);
    piece('belt', 'brown', stroke('37,62,4 50,63.6 63,61.6'), grow(tunic, 0.4));
    piece('buckle', 'gold', band(rectangle(46, 60, 8, 7, 1.4), 1.6));
    piece('collar', 'red', polygon('42,41 58,41 64,49 56,48 55,55 50,50 44,55 43,48.6 36,49'));
    const onHead = (shape: Region): Region => place(shape, { x: 50, y: 30, turn: 7 });
    piece(
      'face',
      'dawn',
      onHead(mirror(unite(spline('-.1,-12! 10,-8 11.6,3 7,11 -.1,13.6!'), spline('10,-1! 15,-3 21,-7! 18,2 10,6!')))),
    );
    piece('inner ear', 'coral', onHead(mirror(leaf(12, 3, -42, 8, 2.2))));
    piece('cheek', 'coral', onHead(mirror(circle(7, 5, 2.3))));
    piece('eye', 'brown', onHead(mirror(ellipse(4.4, 0.6, 1.4, 1.9))));
    piece('smile', 'brown', onHead(spline('-4,6.4! 0,7.4 4,6.4! 0,10')));
    piece('hair', 'brown', onHead(spline('-12,-9! 12,-9! 11.6,0! 8,-4.6! 3,-3! 3,-5! -4,-2.6! -7,-4.6! -11.6,0!')));
    const hat = piece('hat', 'moss', onHead(spline('-12,-9! -8,-21 3,-29 16,-28 26,-18! 16,-22 11,-19 12,-9!')));
    piece('hat shade', 'forest', rim(hat, -3, -2));
    piece('hatband', 'red', onHead(limb('-11.6,-7.6,4.4 0,-9.6 11.6,-7.6')));
    piece('hat bell', 'gold', onHead(circle(26.6, -16.6, 3)));
  },
});
