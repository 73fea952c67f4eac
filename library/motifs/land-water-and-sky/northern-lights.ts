import {
  along,
  defineMotif,
  polygon,
  rectangle,
  rough,
  seededRandom,
  soften,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

/** Shafts of light, side by side and of uneven height, that rise from a waving hem. */
function curtain(hem: string, shafts: number, height: number, seed: number): Region {
  const random = seededRandom(seed);
  const feet = along(hem, shafts + 1);
  const top = feet.flatMap((foot, index) => {
    const rise = height * (0.55 + 0.6 * foot.t) * ((index % 2 ? 0.95 : 0.62) + random() * 0.3);
    return [foot, feet[index + 1] ?? foot].map(({ x, y }) => [x + rise * (60 - x) * 0.003, y - rise]);
  });
  return soften(
    polygon([
      ...top,
      ...along(hem, 120)
        .map(({ x, y }) => [x, y])
        .reverse(),
    ]),
    0.7,
  );
}

export default defineMotif({
  title: 'Northern Lights',
  tags: ['backdrop', 'aurora borealis', 'night sky', 'alaska', 'arctic', 'winter', 'stars', 'green'],
  sizeIn: 24,
  draw(piece) {
    const sky = piece('night sky', 'indigo', rectangle(0, 0, 100, 64));
    const highHem = '58,-2 44,8 28,11 14,19 -4,18';
    piece('high violet glow', 'plum', curtain(highHem, 17, 15, 2), sky);
    piece('high curtain', 'sea', curtain(highHem, 19, 8, 5), sky);
    piece('high hem', 'aqua', stroke('58,-2,1 44,8,1.6 28,11,2 14,19,2.6 -4,18,3'), sky);
    const hem = '-4,42 12,46 28,42 41,34 55,35 69,39 85,32 104,22';
    piece('violet glow', 'plum', curtain(hem, 29, 28, 3), sky);
    piece('teal rays', 'sea', curtain(hem, 35, 18, 7), sky);
    piece('bright rays', 'aqua', curtain(hem, 39, 10, 9), sky);
    piece(
      'glowing hem',
      'lime',
      stroke('-4,42,1.4 12,45.6,2 28,41.4,2.6 41,33.4,3 55,34.2,3.4 69,38.2,3.8 85,31,4.2 104,21,4.6'),
      sky,
    );
    piece(
      'star',
      'parch',
      unite(star(8, 25, 4, 2, 0.7), star(48, 43, 4, 2.6, 0.8), star(93, 39, 4, 2.2, 0.7), star(61, 47, 4, 1.7, 0.7)),
    );
    const peaks = piece(
      'snowy peaks',
      'mist',
      rough('0,64 0,58 18,50 32,55 46,53 56,56 76,46 90,55 100,52 100,64', 0.2, 3),
    );
    piece(
      'peak shadow',
      'steel',
      unite(
        polygon('18,48 17,55 26,63 40,63 32,50'),
        polygon('46,50 46,57 52,63 63,63 55,52'),
        polygon('76,44 75,53 82,63 96,63 90,50'),
      ),
      peaks,
    );
    piece('snowfield', 'white', spline('0,64! 0,61! 24,59.6 56,61.4 82,60 100,61! 100,64!'));
  },
});
