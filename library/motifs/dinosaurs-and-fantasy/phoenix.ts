import { along, circle, defineMotif, leaf, mix, place, spline, stroke, tufts, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Phoenix',
  tags: ['firebird', 'fire', 'flames', 'rising', 'rebirth', 'mythical', 'fantasy', 'bird'],
  sizeIn: 18,
  draw(piece) {
    const plume = spline(
      '-2,0! -4,12 -10,22 -10,32! -6,27! -8,38 -3,47! -2,41! 3,50 13,55! 8,46 8,39! 13,42! 10,33 7,26! 11,28! 6,17 3,0!',
    );
    const glow = stroke('0,0,2 0,14,2.6 -1,28,6.4 2,40,4.4 8,50,0');
    for (const [fabric, heart, pose] of [
      ['wine', 'scarlet', { x: -1, y: 54, turn: 40, scale: 0.8, flip: true }],
      ['wine', 'scarlet', { x: 1, y: 54, turn: -44, scale: 0.85 }],
      ['red', 'orange', { x: -1, y: 55, turn: 14, scale: 0.95, flip: true }],
      ['orange', 'yellow', { x: 0, y: 55, turn: -10, scale: 1.05 }],
    ] as const) {
      piece('tail flame', fabric, place(plume, pose));
      piece('flame heart', heart, place(glow, pose));
    }
    const fan = (reach: number, width: number): Region =>
      unite(
        stroke('0,2,8 12,-2,9 20,-12,8 23,-22,4'),
        ...along('23,-20 20,-10 12,-2 2,2', 8).map(({ x, y, t }) =>
          leaf(x, y, mix(-62, 52, t), reach * mix(1, 0.5, t * t), width, reach * 0.09),
        ),
      );
    for (const pose of [
      { x: -4, y: 38, flip: true, turn: -3 },
      { x: 5, y: 38, turn: -5 },
    ]) {
      piece('flight feathers', 'red', place(fan(36, 8), pose));
      piece('coverts', 'orange', place(fan(23, 6.4), pose));
      piece('wing shoulder', 'yellow', place(fan(12, 4.6), pose));
    }
    piece(
      'crest',
      'orange',
      unite(stroke('-2,13,4 0,5,3.4 -1,-3,0'), stroke('-1,13,4 6,7,3.6 8,-1,0'), stroke('0,14,4 9,12,3.2 14,6,0')),
    );
    piece('beak', 'gold', spline('-6,12.4! -11,12.6 -15,16.4! -10,16.2 -6,18!'));
    const body = piece(
      'body',
      'wine',
      unite(
        spline('-8,14 -4,10 2,10.6 5,16 4,25 8,34 9,45 5,57 0,62 -6,55 -10,43 -8,32 -3.6,24 -4,19.6'),
        tufts('-3,55 4,55', 3, 105, 75, 13, 4.6),
      ),
    );
    piece(
      'breast',
      'sunset',
      unite(spline('-5,20! 0,22 0,30 3,40 0,47 -8,46 -11,36'), tufts('-7,44 1,44', 3, 85, 90, 12, 4.4)),
      body,
    );
    piece('eye patch', 'yellow', spline('-6,15! -3,12.6 2.6,13.6! -2,17'));
    piece('eye', 'black', circle(-2.8, 14.8, 1.15));
  },
});
