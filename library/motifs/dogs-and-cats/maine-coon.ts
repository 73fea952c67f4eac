import { circle, defineMotif, ellipse, grow, mirror, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Maine Coon',
  tags: ['cat', 'kitty', 'longhair', 'fluffy', 'brown tabby', 'ear tufts', 'pet', 'feline'],
  sizeIn: 18,
  draw(piece) {
    const body = piece(
      'body',
      'tan',
      spline('24,38! 54,34! 62,46 73,56 80,72 79,88 66,94 48,95 46,98 38,98 36,95! 33,98 26,97.6 24.6,94 27,89 25,72'),
    );
    piece(
      'back stripes',
      'brown',
      unite(
        stroke('54,34,4 62,46,4 73,56,4 80,72,4 80,86,3'),
        stroke('65,47,5 59,54,4 53,58,0'),
        stroke('73,55,5 65,62,4 55,68,0'),
        stroke('80,67,5 69,70,4 60,77,0'),
        stroke('36,70,4 36,84,2.4 36,96,1'),
        stroke('51,64,0 49.6,80,4 49,95,4'),
      ),
      body,
    );
    piece(
      'tail',
      'bark',
      spline(
        '76,72! 82,66! 82,70! 89,68! 88,72! 93,79 93,88! 91,86.6! 88,95 81,101! 80,98.6! 73,103 64,104! 65,101.6! 56,102 47,98! 51,96.6! 46,90! 52,90.6! 51,85! 58,87! 59,83! 65,85! 67,80.6! 71,82!',
      ),
    );
    piece(
      'tail lock',
      'sand',
      spline('85,73! 88,82 83,92! 82,89! 76,96 68,99! 69,96! 61,98 54,95! 62,93.6! 61,90! 71,90! 71,87! 80,83'),
    );
    piece(
      'ruff',
      'bark',
      spline(
        '19,28! 54,26! 60,37 62,48! 58,45! 58,55 55,63! 52,59! 49,68 44,74! 42,70! 37,80! 31,71! 28,74! 23,66 22,60! 18,63! 15,54 16,46! 12,48! 14,37',
      ),
    );
    piece(
      'bib',
      'cream',
      spline(
        '21,36! 52,34! 55,43 54,52! 51,48! 50,56 46,64! 44,59! 42,66 37,74! 32,66 31,60! 28,65! 24,57 23.6,50! 20,54! 19,45',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 36, y: 27, turn: -4, scale: 1.08 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear tuft', 'brown', paired(stroke('14,-20,3 16,-25,2 16,-30,0')));
    const head = piece(
      'head',
      'tan',
      paired(
        unite(
          spline('-.1,-13! 8,-12 14.5,-7 17,0 21,6! 17.6,6! 19,12! 14.6,11! 13,16! 8,15 -.1,18!'),
          spline('3.6,-11! 9,-19 15.6,-24! 17.6,-13 15.6,-2!'),
        ),
      ),
    );
    piece(
      'inner ear',
      'cream',
      paired(spline('6.6,-12! 10,-13.6! 8.6,-15.6! 11.6,-16.6! 14.4,-20.6! 15.4,-13 14,-7!')),
    );
    piece(
      'forehead stripes',
      'brown',
      paired(
        unite(
          stroke('0,-13,2.6 0,-8,2 0,-1,0'),
          stroke('-.1,-13,2.4 4.6,-12,2.4'),
          stroke('4.8,-12,2.4 4.2,-8,2 3,-3.6,0'),
        ),
      ),
      head,
    );
    piece(
      'whiskers',
      'white',
      paired(unite(stroke('-.1,11,1 12,9.6,0.9 25,11,0.4'), stroke('-.1,11,1 12,12,0.9 23,17,0.4'))),
    );
    piece('muzzle', 'white', paired(spline('-.1,5! 3,7 7,9 7.4,13 4.6,15.6 3,17.6 -.1,18!')));
    const eye = spline('3.4,3! 4.4,-.6 7.6,-2.4 12,-2.2! 11,1.6 7.4,3.4');
    piece('eye rim', 'brown', paired(unite(eye, stroke('11,-1.4,1.4 14,0,1.9 18,5,0'))));
    piece('eye', 'lime', paired(grow(eye, -0.6)));
    piece('pupil', 'black', paired(ellipse(7.4, 0.2, 1.6, 2.2)));
    piece('eye glint', 'white', onHead(unite(circle(-8.1, -0.6, 0.65), circle(6.7, -0.6, 0.65))));
    piece('mouth', 'brown', paired(stroke('0,9,0.8 0,12,0.8! 2.4,13.4,0.8 5.2,12.6,0.3')));
    piece('nose', 'rust', paired(spline('-.1,7! 2.7,7.2! 1.6,9.2 -.1,10.4!')));
  },
});
