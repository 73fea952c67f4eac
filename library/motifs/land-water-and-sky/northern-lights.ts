import {
  along,
  defineMotif,
  polygon,
  rectangle,
  rough,
  seededRandom,
  spline,
  star,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

/** Rays of light that rise from a waving hem and taper to points of uneven height. */
function curtain(hem: string, rays: number, height: number, seed: number): Region {
  const random = seededRandom(seed);
  const top = along(hem, rays * 2 + 1).map(({ x, y, t }, index) => {
    const swell = 0.7 + 0.4 * t + 0.2 * Math.sin(t * 15);
    const rise = height * swell * (index % 2 ? 0.85 + random() * 0.4 : 0.42 + random() * 0.16);
    return [x + rise * 0.22, y - rise];
  });
  return polygon([
    ...top,
    ...along(hem, 120)
      .map(({ x, y }) => [x, y])
      .reverse(),
  ]);
}

export default defineMotif({
  title: 'Northern Lights',
  tags: ['aurora borealis', 'night sky', 'alaska', 'arctic', 'winter', 'stars', 'green', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const sky = piece('night sky', 'indigo', rectangle(0, 0, 100, 64));
    const highHem = '-6,19 8,21 20,16 32,14.6 44,8 54,-2';
    piece('high violet glow', 'plum', curtain(highHem, 9, 19, 2), sky);
    piece('high curtain', 'sea', curtain(highHem, 11, 11, 5), sky);
    piece('high hem', 'aqua', stroke('-6,19,3 8,21,2.8 20,16,2.2 32,14.6,2 44,8,1.4 54,-2,1'), sky);
    const hem = '-8,41 10,46 27,43 41,35 55,36 69,40 85,33 104,23';
    piece('violet glow', 'plum', curtain(hem, 19, 28, 3), sky);
    piece('teal rays', 'sea', curtain(hem, 19, 20, 7), sky);
    piece('bright rays', 'aqua', curtain(hem, 22, 13, 9), sky);
    piece('glowing hem', 'lime', curtain(hem, 26, 6.6, 4), sky);
    piece(
      'star',
      'parch',
      unite(star(35, 47, 4, 2, 0.7), star(48, 43, 4, 2.6, 0.8), star(93, 39, 4, 2.2, 0.7), star(61, 47, 4, 1.7, 0.7)),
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
