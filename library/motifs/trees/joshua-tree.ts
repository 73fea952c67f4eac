import {
  defineMotif,
  ellipse,
  mix,
  place,
  polar,
  polygon,
  range,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Joshua Tree',
  tags: ['yucca', 'mojave', 'desert', 'southwest', 'california', 'national park', 'spiky', 'green'],
  sizeIn: 16,
  scenery: ['sand', 'sand shadow'],
  draw(piece) {
    const arms = [
      '50,97,12 49,85,8 50,70,7.4 48,58,7',
      '49,66,6 36,61,5.4 24,58,5 17,47,5',
      '49,62,6 62,57,5.4 75,57,5 83,46,5',
      '48,60,6 42,46,5.4 33,38,5 30,25,5',
      '48,59,6 54,43,5.4 51,30,5 52,14,5',
      '54,43,5 66,37,4.8 72,25,5',
    ];
    const trunk = piece('trunk', 'bark', weld(unite(...arms.map(stroke)), 1.2));
    piece(
      'shaggy bark',
      'brown',
      polygon('58,98 51,98 52,89 49.4,92 51,80 48.6,83 51,71 48.6,73 51,62 62,57.6 74,58 74,64 60,66'),
      trunk,
    );
    piece('bark highlight', 'tan', polygon('43,97 45,84 46,66 48,72 46.8,72 48,83 46.6,82 47.4,97'), trunk);
    const skirt = polygon('-4,0 4,0 6,9 3,7 2.6,12 0,8.6 -2.6,12 -3,7 -6,9');
    for (const [x, y, tilt] of [
      [17, 46, -26],
      [83, 45, 28],
      [30, 24, -10],
      [52, 13, 3],
      [72, 24, 22],
    ] as const) {
      const rosette = (spikes: number, outer: number, inner: number, spread: number): Region =>
        polygon(
          range(spikes * 2 + 1).map(step =>
            polar(
              x,
              y,
              step % 2 ? outer * (step % 4 === 1 ? 1 : 0.88) : inner,
              tilt - 90 + mix(-spread, spread, step / spikes / 2),
            ),
          ),
        );
      piece('dry leaves', 'tan', place(skirt, { x, y, turn: tilt }));
      piece('leaf rosette', 'forest', rosette(9, 12.6, 4.6, 135));
      piece('young leaves', 'lime', rosette(4, 8.4, 2.6, 95));
    }
    const sand = piece('sand', 'sand', spline('20,100! 34,95.6 52,95 68,95.6 82,100!'));
    piece('sand shadow', 'tan', ellipse(62, 100, 18, 2.6), sand);
  },
});
