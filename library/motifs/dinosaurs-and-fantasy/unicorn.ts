import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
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
  title: 'Unicorn',
  tags: ['fantasy', 'horse', 'magic', 'fairy tale', 'rearing', 'mythical', 'rainbow', 'kids', 'granddaughter'],
  sizeIn: 18,
  draw(piece) {
    const hoof = (x: number, y: number, degrees: number): Region =>
      place(soften(polygon('-2,-1 2,-1 2.5,3.4 -3.2,3.4'), 0.4), { x, y, turn: degrees });
    const tail = piece(
      'tail',
      'purple',
      spline(
        '73,60! 79,52 88,51 94,59 94,71 96,78 101,80! 94,82! 93,89 98,96! 88,93 84,86! 82,93! 79,84 82,72 82,62 77,64!',
      ),
    );
    piece('pink tail lock', 'pink', stroke('76,60,1 83,54,3 90,59,4 90,72,3.6 95,81,0'), tail);
    piece('blue tail lock', 'aqua', stroke('82,58,0 86,64,2.6 85,77,3.4 91,92,0'), tail);
    const mane = piece(
      'mane',
      'purple',
      spline('30,16! 37,10 47,11 55,16 62,15! 58,21! 62,26 69,27! 63,32! 66,38 73,40! 66,44! 69,51! 59,49 48,44 40,26'),
    );
    piece(
      'pink mane locks',
      'pink',
      unite(stroke('34,16,3 43,14,3.4 52,19,3 59,19,0'), stroke('38,19,3 46,29,4 55,35,4 61,40,3 69,41,0')),
      mane,
    );
    piece(
      'blue mane locks',
      'aqua',
      unite(stroke('42,20,3 51,23,3.6 58,29,3 65,28.6,0'), stroke('43,20,3 48,37,3 57,44,3.4 66,49,0')),
      mane,
    );
    piece('far foreleg', 'mist', stroke('38,50,9 27,46,5.4 19,43.6,4.2! 14,48,2.8 10.6,52,3.6 10,55,3'));
    piece('far front hoof', 'gold', hoof(10, 55, -4));
    piece('far hind leg', 'mist', stroke('62,68,14 53,78,9 55,86,4.6 57,89,4.4! 52,95,3 49.6,99,3.8 47,102,3.2'));
    piece('far hind hoof', 'gold', hoof(47.2, 101.8, 0));
    piece('far ear', 'mist', leaf(30, 17, -92, 9, 3.6));
    const body = piece(
      'body shade',
      'silver',
      weld(
        unite(
          spline(
            '31,15 25,19 20.6,26 15.6,32 16,36 19.6,37.4 22.6,35 27,33 32,31.6 34.4,29! 34.6,36 32,45 32,54 38,63 48,70 58,73 68,78 77,72 78,63 71,56 60,52 53,44 50,31 44,20 37,15.4',
          ),
          spline(
            '58,66 68,60 77,66 76,76 73,83 76,89! 72,95 70.6,100 68.4,103.6! 64.8,103! 67,98 69.6,90! 63,84 58,76',
          ),
          stroke('40,55,12 29,56,6.4 21,56.6,4.4! 21.6,63,3 23,68,3.8 25.4,70.4,3.2'),
          leaf(34, 18, -68, 11, 4.4),
        ),
        0.6,
      ),
    );
    piece(
      'body',
      'white',
      soften(
        subtract(
          intersect(grow(body, -0.5), move(body, 0.6, -2.6)),
          stroke('33,22,0 34.4,27,1.6 32,32,2'),
          stroke('35,28,2 36.6,36,3.6 35,46,0'),
          stroke('46,48,0 45,57,2.4 38,63,3'),
          stroke('63,61,0 58.6,67,2.2 58,75,3.4'),
        ),
        0.5,
      ),
    );
    piece('front hoof', 'gold', hoof(25.4, 70.4, -48));
    piece('hind hoof', 'gold', hoof(66.6, 103.4, 0));
    piece('muzzle', 'pink', ellipse(17, 35, 5.2, 4.4, 40), body);
    piece('nostril', 'purple', ellipse(18, 33, 1, 0.65, -50));
    piece('inner ear', 'pink', leaf(34.8, 16, -68, 6.4, 1.8));
    const horn = piece('horn', 'gold', polygon('24.6,20.4 12,0 28.6,17.4'));
    piece('horn twist', 'yellow', stroke('23,16.6,1 25,13,1! 19.6,11.6,1! 20.4,8,1! 16,6.4,1'), horn);
    piece('forelock', 'purple', spline('33,15! 28,15 23.6,19.6 19.6,22! 24,23 28,21! 31.6,19'));
    piece('eye', 'indigo', spline('24.4,26.2! 26,24 28.8,24! 27.4,26.2'));
  },
});
