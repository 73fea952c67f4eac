import { defineMotif, ellipse, limb, rim, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Scooter',
  tags: ['moped', 'motor scooter', 'italian', 'vintage', 'retro', 'ride', 'city', 'vehicle'],
  sizeIn: 14,
  draw(piece) {
    for (const [x, y, r] of [
      [77, 72, 11.6],
      [19, 77, 13],
    ] as const) {
      piece('tire', 'black', ellipse(x - 1, y, r * 0.92, r));
      piece('whitewall', 'white', ellipse(x + 0.4, y, r * 0.58, r * 0.68));
      piece('hub', 'grey', ellipse(x + 0.6, y, r * 0.34, r * 0.42));
    }
    piece('luggage rack', 'grey', unite(limb('80,42,1.8 92,41 95,37 95.6,31'), stroke('90,41,1.6 85,50')));
    piece(
      'inner shield and floor',
      'sea',
      spline('31,28! 39,30 42,42 41,58 45,66 53,65 56,57 53,43! 80,42! 82,68! 60,74 42,77 32,70'),
    );
    const cowl = piece('engine cowl', 'aqua', spline('58,71! 59,58 66,49 78,46.4 89,51 95,60 96,67! 78,70'));
    piece('cowl shade', 'sea', rim(cowl, -2, -3));
    piece('cowl shine', 'white', stroke('63,58,0 69,51.6,2.4 81,50,0'));
    piece('vent', 'black', unite(...[57, 60.4, 63.8].map(y => limb(`75,${y},1.3 85,${y - 0.6}`))));
    const seat = piece('seat', 'bark', spline('49,40 52,35.4 62,36 72,34.6 81,34.6 84,39 81,43 66,44 53,44'));
    piece('seat top', 'tan', rim(seat, 0, 3.4));
    piece('mirror', 'grey', unite(stroke('39,16,1.3 43,6'), ellipse(44, 4, 3, 3.4)));
    piece('grip', 'bark', limb('14,15,3.2 30,16 48,18.6'));
    const shield = piece(
      'leg shield',
      'aqua',
      weld(
        unite(
          spline('15,60! 15,44 18,32 24,28.6 33,29 37,34 36,48 36,62 40,74! 30,70!'),
          stroke('27,32,7 29,17,6'),
          limb('21,15.6,4 29,16,6 39,17.4,4'),
        ),
        2,
      ),
    );
    piece('steering column', 'sea', stroke('30,22,2 28,38,4 24,58,6'), shield);
    piece('shield trim', 'white', limb('34,29.6,1.6 37.4,35 36.4,48 36.6,63 42,75.6 58,73.6'));
    const fender = piece('front fender', 'aqua', spline('3,70! 6,62 14,57 24,57 32,63 35,75! 26,72 14,69'));
    piece('fender shade', 'sea', rim(fender, -1.4, -2.6));
    piece('fender shine', 'white', stroke('8,64,0 13,60.6,2 22,59.6,0'));
    piece('headlight rim', 'grey', ellipse(27, 15.6, 5.4, 5.8));
    piece('headlight', 'yellow', ellipse(26.4, 15.6, 3.8, 4.3));
  },
});
