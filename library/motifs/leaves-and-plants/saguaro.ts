import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  place,
  polar,
  polygon,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Saguaro',
  tags: ['cactus', 'desert', 'arizona', 'southwest', 'sonoran', 'western', 'green'],
  sizeIn: 16,
  scenery: ['sand', 'sand shadow', 'rock', 'rock highlight'],
  draw(piece) {
    for (const spine of [
      '48,62,9 35,61,9.6 28,52,10 27,30,9.4',
      '52,52,9 65,51,9.4 72,42,9.8 73,20,9',
      '52,74,7 63,74,7.4 69,69,7.6 70,62,7',
      '50,96,13 50,60,14.6 50,30,14 50,11,12',
    ]) {
      const isTrunk = spine.startsWith('50');
      const part = isTrunk ? 'trunk' : 'arm';
      const body = piece(part, 'moss', limb(spine), rectangle(0, 0, 100, 97));
      const rib = (offset: number, width: number): Region =>
        stroke(
          along(spine, 7).map(({ x, y, degrees, t }) => [
            ...(t < 1 ? polar(x, y, offset, degrees + 90) : [x + offset * 0.55, y - 3]),
            t < 1 ? width : 0,
          ]),
        );
      piece(`${part} shadow`, 'forest', rim(body, -2.4, -0.6), rectangle(0, 0, 100, 97));
      piece(`${part} groove`, 'forest', rib(isTrunk ? 1.8 : 0.4, 1.2));
      piece(`${part} highlight`, 'lime', rib(isTrunk ? -4.4 : -2.4, 1.7));
      if (isTrunk) piece('trunk groove', 'forest', rib(-1.6, 1.1));
    }
    for (const [x, y, tilt] of [
      [48, 5.6, -14],
      [74, 16, 12],
      [26, 26, -12],
    ] as const) {
      piece(
        'blossom',
        'cream',
        place(unite(circle(0, 0, 1.6), feathers('-0.4,0 0.4,0', 5, -170, -10, 4.8, 2.6)), { x, y, turn: tilt }),
      );
      piece('blossom center', 'orange', circle(x, y - 0.4, 1.5));
    }
    const sand = piece('sand', 'sand', spline('18,100! 32,95 50,94.6 68,94.6 84,100!'));
    piece('sand shadow', 'tan', ellipse(63, 100, 19, 3), sand);
    const rock = piece('rock', 'rust', polygon('28,98 30,91 36,88 42,91 45,98'));
    piece('rock highlight', 'orange', polygon('27,97 30,88 38,88 36,93'), rock);
  },
});
