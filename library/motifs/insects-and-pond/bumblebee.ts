import {
  circle,
  defineMotif,
  ellipse,
  limb,
  polar,
  polygon,
  range,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Bumblebee',
  tags: ['bee', 'bumble bee', 'fuzzy', 'flying', 'insect', 'pollinator', 'garden', 'spring', 'summer', 'yellow'],
  sizeIn: 12,
  draw(piece) {
    piece('far wing', 'mist', spline('56,34! 54,20 57,6 64,1 68,7 66,21'));
    piece(
      'legs and antennae',
      'black',
      unite(
        ...[
          '68,58,3.4 73,68,2.8! 70,76,1.8 73,79,1.2',
          '58,60,3.6 59,72,3! 53,80,2 54,85,1.2',
          '50,60,4 46,74,4.6! 37,83,3 34,89,1.2',
          '82,44,1.6 86,34,1.4! 95,31,1.4 99,34,1.5',
          '79,43,1.6 80,31,1.4! 87,25,1.4 91,25,1.5',
        ].map(limb),
      ),
    );
    const fuzz = (x: number, y: number, across: number, down: number, count: number): Region =>
      spline(
        range(count * 2)
          .map(index => {
            const [dx, dy] = polar(0, 0, index % 2 === 0 ? 1 : 0.9, ((index + (index % 2) * 0.5) * 180) / count);
            return `${x + dx * across},${y + dy * down}!`;
          })
          .join(' '),
      );
    const abdomen = piece('abdomen', 'black', turn(fuzz(29, 56, 27, 20.6, 24), -24, 29, 56));
    piece(
      'abdomen band',
      'yellow',
      spline(
        '20,30! 34,30! 37,40 37,46! 39,45! 40,54! 42,53! 44,62! 46,60! 50,76! 36,78! 32,72! 34,71! 27,66! 30,64! 24,59! 27,57! 21,52! 25,50! 19,45! 23,43!',
      ),
      abdomen,
    );
    piece(
      'white tail',
      'parch',
      polygon('-4,44 10,46 8,52 13,52 11,58 16,58 14,64 20,64 18,70 24,70 23,80 -4,82'),
      abdomen,
    );
    const thorax = piece('thorax', 'black', fuzz(59, 47, 19, 19, 20));
    piece(
      'collar',
      'yellow',
      polygon('60,24 84,24 84,66 68,68 64,61 67,59 61,55 65,53 59,48 64,46 58,41 63,39 58,34 62,32'),
      thorax,
    );
    piece('pollen basket', 'orange', ellipse(43, 77, 5.4, 3.6, -44));
    piece('head', 'char', spline('75,44 82,41 88,46 90,55 86,63 79,61 74,53'));
    piece('eye', 'black', ellipse(83.6, 50.6, 3.4, 5.4, -14));
    piece('eye glint', 'white', circle(83.8, 48, 1.2));
    piece('hindwing', 'mist', spline('54,37! 42,28 28,25 22,29 27,35 41,38'));
    const wing = piece('near wing', 'sky', spline('56,37! 49,20 37,7 26,3 22,9 28,21 41,32'));
    piece(
      'wing veins',
      'slate',
      unite(
        ...['56,37,2.4 48.6,20,2.2 36,6.6,1.4', '55,36,1.4 41,22,1.3 28,8,0.4', '46,27,1.3 37,24,1.2 29,18,0.4'].map(
          stroke,
        ),
      ),
      wing,
    );
  },
});
