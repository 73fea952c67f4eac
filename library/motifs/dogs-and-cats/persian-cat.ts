import { circle, defineMotif, ellipse, grow, mirror, place, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Persian Cat',
  tags: ['kitty', 'persian', 'longhair', 'fluffy', 'white cat', 'flat face', 'cushion', 'pet', 'feline'],
  sizeIn: 16,
  scenery: ['cushion'],
  draw(piece) {
    piece(
      'cushion',
      'magenta',
      spline('3,66! 14,67 30,64 70,63 88,65 98,63! 97,71 99,81 102,91! 90,90 72,94 32,94 14,91 1,93! 3,83 5,74'),
    );
    piece(
      'body',
      'silver',
      spline(
        '22,38! 54,34! 68,38 79,44! 76,44.6! 84,52 87,62! 85,61! 85,72 78,79 50,81 26,80 17,74! 19,72! 13,64! 16,63! 13,53',
      ),
    );
    piece('coat', 'white', spline('58,37! 68,40 77,47 82,58! 77,54! 78,64! 72,58! 70,67! 65,60! 60,66!'));
    piece(
      'paw',
      'white',
      unite(spline('26,72! 37,72! 37,80 34,84 27,84 24.6,80'), spline('39,72! 50,72! 51,80 48,84.6 41,84.6 38.6,81')),
    );
    piece(
      'tail',
      'mist',
      spline(
        '82,58! 90,62 94,71! 92,70.6! 91,78 86,84! 85,82! 77,86 69,86! 70,84! 61,84 54,79! 58,78! 55,73! 62,73! 62,69! 69,71! 71,67! 77,67',
      ),
    );
    piece(
      'tail plume',
      'white',
      spline('84,61! 89,67 88,76! 86,74! 81,80 73,82! 74,79.6! 66,80.6 60,77! 67,76! 66,73! 74,73.6! 74,70! 81,68'),
    );
    piece(
      'ruff',
      'mist',
      spline(
        '14,32! 62,30! 65,40 64,50! 61,47.6! 60,57 55,65! 53,62! 49,70 43,74! 42,71! 37,77! 32,71! 30,73.6! 24,68 22,62! 19,65! 14,57 14,49! 10.6,51! 10.6,41',
      ),
    );
    piece(
      'bib',
      'white',
      spline(
        '16,44! 38,52 60,42! 59,51 55,58! 53,55! 50,62 45,68! 43,64! 37,72! 32,64! 30,68! 25,61 23.6,55! 20,58! 17,52',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 37, y: 29, turn: -6, scale: 1.1 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'silver', paired(spline('8,-15! 14,-19.6 18.6,-20 20,-15 19,-7!')));
    piece('inner ear', 'pink', paired(spline('12,-14! 17,-17.6! 17.6,-9!')));
    piece(
      'head',
      'white',
      paired(
        spline(
          '-.1,-17! 9,-15.6 16,-11 21,-4 23,3! 21.4,2.6! 22.6,10! 20,9! 18.6,15! 16,13.6! 12,18.6! 10,17! 5,19.6 -.1,20!',
        ),
      ),
    );
    piece(
      'face shadow',
      'silver',
      paired(spline('-.1,-2! 3,-3.6 8,-6.6 13.6,-4.6 14.6,1 10.6,5! 10.6,10 6,14.6 -.1,16!')),
    );
    piece('muzzle', 'white', paired(spline('-.1,2! 4,3.6 7.6,7 7.4,10.6 4,13 -.1,14!')));
    const eye = spline('4,2.6! 4.4,-2 8,-4.4 12.8,-2.6! 12.2,2 8.4,4');
    piece('eye rim', 'black', paired(eye));
    piece('eye', 'orange', paired(grow(eye, -0.7)));
    piece('pupil', 'black', paired(ellipse(8.2, -0.4, 2.3, 2.7)));
    piece('eye glint', 'white', onHead(unite(circle(-9.1, -1.5, 0.9), circle(7.3, -1.5, 0.9))));
    piece('mouth', 'char', paired(stroke('0,4,0.8 0,7,0.8! 2.4,8.8,0.8 5.2,8.8,0.4')));
    piece('nose', 'pink', paired(spline('-.1,1.6! 2.5,1.8! 1.6,3.8 -.1,5!')));
  },
});
