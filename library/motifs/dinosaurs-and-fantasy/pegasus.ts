import {
  along,
  defineMotif,
  ellipse,
  feathers,
  grow,
  intersect,
  leaf,
  mix,
  move,
  place,
  polygon,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pegasus',
  tags: ['winged horse', 'flying horse', 'fantasy', 'greek myth', 'mythical', 'wings', 'magic'],
  sizeIn: 18,
  draw(piece) {
    const hoof = (x: number, y: number, degrees: number): Region =>
      place(soften(polygon('-2,-1 2,-1 2.5,3.4 -3,3.4'), 0.4), { x, y, turn: degrees });
    const flight = unite(
      spline('-3,6! -4,-12 2,-25 14,-26 17,-10 10,3'),
      ...along('1,-23 3,-13 3,1', 7).map(({ x, y, t }) => leaf(x, y, mix(-46, -4, t), mix(42, 22, t * t), 7.4, 2.4)),
    );
    const coverts = unite(
      spline('-3,5! -4,-12 1,-24 8,-22 8,2'),
      feathers('1,-22 1,-11 1,0', 6, -52, 14, [21, 13], 6, 0.6),
    );
    const farPose = { x: 48, y: 51, turn: -27, scale: 0.92 };
    piece('far wing', 'steel', place(flight, farPose));
    piece('far coverts', 'mist', place(coverts, farPose));
    const tail = piece(
      'tail',
      'navy',
      spline('74,54! 82,48 91,50 98,54 107,51! 103,58 99,59! 107,64! 99,66 94,64! 98,71! 89,66 84,57 78,59!'),
    );
    piece('tail lock', 'blue', stroke('78,55,1 85,52,3 93,58,3.4 103,63.6,0'), tail);
    piece('mane', 'navy', spline('19,25! 24,20 32,20 39,18! 37,24! 45,26! 41,30! 48,35! 44,37! 48,46! 36,44'));
    piece('far foreleg', 'mist', stroke('34,57,9 23,57,5.4 15,56,4.2! 9,60,2.8 5,63,3.6 3.6,65.6,3'));
    piece('far front hoof', 'gold', hoof(3.6, 65.6, 25));
    piece('far hind leg', 'mist', stroke('66,62,13 67,73,8 73,79,4.4 76,80,4.4! 78,86,3 80,90,3.8 82.4,92.6,3'));
    piece('far hind hoof', 'gold', hoof(82.4, 92.6, -42));
    const body = piece(
      'body shade',
      'silver',
      weld(
        unite(
          spline(
            '21,23.6 15,26 9.6,32 4,36.6 3.6,40.4 7,42.4 10.6,40.6 16,39.6 21,39 23.6,37! 26,44 26,53 30,63 40,68 53,69 64,66 73,68 80,61 77,53 68,50 56,50.6 46,47 40,38 34,28 28,24',
          ),
          spline(
            '63,58 72,53 80,59 82,66 87,70 91,70.6! 95,76 100,79.6 102.4,81! 100.4,84! 96,81.6 88,75! 78,73.6 68,69',
          ),
          stroke('37,60,12 28,67,6.4 21,71,4.4! 26,76,3 30,79,3.8 33.6,79.4,3.2'),
          leaf(23, 27, -72, 11, 4.2),
        ),
        0.6,
      ),
    );
    piece(
      'body',
      'white',
      soften(
        subtract(
          intersect(grow(body, -0.5), move(body, 0, -2.4)),
          stroke('22,30,0 23.6,35,1.6 21,40,2'),
          stroke('24,36,2 28,45,3.6 28,55,0'),
          stroke('43,56,0 42,63,2.4 36,68,3'),
          stroke('65,55,0 63.6,61,2.2 66,68,3.4'),
        ),
        0.5,
      ),
    );
    piece('front hoof', 'gold', hoof(33.6, 79.4, -92));
    piece('hind hoof', 'gold', hoof(101.4, 82.4, -56));
    piece('muzzle', 'mist', ellipse(4.6, 40, 5.2, 4.4, 50), body);
    piece('nostril', 'indigo', ellipse(6, 37.8, 1, 0.65, -40));
    piece('forelock', 'navy', spline('22,23! 17,23 13,26 9,27! 13,29 17,28! 21,26.6'));
    piece('eye', 'indigo', spline('13.6,32.6! 15.4,30.4 18.2,30.6! 16.6,32.8'));
    const nearPose = { x: 51, y: 50, turn: 8, scale: 1 };
    piece('flight feathers', 'blue', place(flight, nearPose));
    piece('long coverts', 'sky', place(coverts, nearPose));
    piece(
      'wing shoulder',
      'white',
      place(
        unite(
          spline('-8,7! -5.4,-4 -5,-14 0,-25 9,-32! 3,-20 2,4'),
          feathers('-1,-22 -2,-10 -3,2', 6, -40, 24, [11, 9], 5),
        ),
        nearPose,
      ),
    );
  },
});
