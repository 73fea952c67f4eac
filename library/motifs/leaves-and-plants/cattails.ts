import { defineMotif, limb, rectangle, rim, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Cattails',
  tags: ['reeds', 'bulrushes', 'marsh', 'pond', 'wetland', 'lake', 'grass', 'green'],
  sizeIn: 12,
  draw(piece) {
    piece('back blade', 'forest', stroke('49,100,3 43,62,4.6 27,26,0'));
    piece('back blade', 'forest', stroke('53,100,3 61,64,4.6 79,38,0'));
    piece('stalk', 'moss', stroke('50,100,2 48.6,50,1.8 46,16,1.6'));
    piece('stalk', 'moss', stroke('52,100,2 56,55,1.8 60.4,26,1.6'));
    piece(
      'spike',
      'tan',
      unite(stroke('46,14,1.8 45.4,6,1.5 44.8,0,.4'), stroke('60.4,26,1.8 61.6,19,1.5 62.8,13,.4')),
    );
    const tall = piece('tall head', 'brown', limb('46,13,5.4 46.6,21,6 47.3,30,5.6'));
    piece('tall head highlight', 'rust', rim(tall, 2.1, 0.5));
    const short = piece('short head', 'rust', limb('60.4,26,5.2 59.3,33,5.8 58.2,40,5.4'));
    piece('short head shadow', 'brown', rim(short, -2.1, -0.6));
    piece('drooping tip', 'moss', stroke('29,58,2.6 22,60,3.6 16,72,0'));
    piece('bent blade', 'lime', stroke('48.6,100,3 41,76,4.8 33,62,3.8 26,56.8,1'));
    const blade = piece('middle blade', 'green', stroke('52,100,3 53.4,62,4.8 52.6,25,0'));
    piece('middle blade highlight', 'lime', stroke('50.6,92,0 51.6,62,3 52,28,0'), blade);
    const low = piece('low blade', 'moss', stroke('53.6,100,3 62,80,4.8 72,71,3.6 84,70,0'));
    piece('low blade highlight', 'lime', rim(low, 1, 1.6), rectangle(58, 60, 30, 24));
    piece('young shoot', 'green', stroke('50,100,3 42,88,3.6 29,81,0'));
  },
});
