import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Canada Lynx',
  tags: ['bobcat', 'wildcat', 'wild cat', 'ear tufts', 'north woods', 'canada', 'forest', 'lodge', 'winter', 'tan'],
  sizeIn: 18,
  draw(piece) {
    const tail = piece('bobtail', 'tan', limb('27,92,8 20,91,8 15,87,7'));
    piece('tail tip', 'black', polygon('8,93 14,93 14.6,89.6 18,90 18,86.6 22,85 14,78'), tail);
    const body = piece('body', 'tan', spline('47,34 44,48 34,60 25,74 22,88 28,97 48,97 66,94 72,74 77,56 75,36'));
    piece(
      'back',
      'bark',
      spline('52,34! 50,52! 48,50! 44,55.5 42,62! 41,59! 36.1,63.8 33,70! 32,68! 27,82 29,99! 21.2,98.8 14,96! 24,56'),
      body,
    );
    piece('belly shadow', 'brown', spline('48,62! 70,62! 72,98! 42,98! 47,86 45,77 37,72! 44,71.6 48,74!'), body);
    piece('hind paw', 'sand', spline('30,96 35,93 44,92.6 49,95 49,99! 32,99!'));
    for (const [leg, x] of [
      ['71,58,11 70,76,8.6 68.6,88,7 69,95,7', 70],
      ['54,56,14 55,74,9.6 56.4,88,7.4 56.6,96,7.4', 57],
    ] as const) {
      const foreleg = piece('foreleg', 'tan', weld(unite(stroke(leg), ellipse(x, 96.4, 6, 3.8)), 1));
      piece(
        'front paw',
        'cream',
        move(
          spline('-8,90! -5.8,87.6 -3,86! -1.6,89! -1.7,83.4 0,78! 1.4,81! 1.8,75.3 4,70! 9,70! 9,102! -8,102!'),
          x,
          0,
        ),
        foreleg,
      );
      piece('toe', 'bark', move(unite(leaf(-2, 99.8, -88, 4.2, 1.1), leaf(2, 99.8, -92, 4.2, 1.1)), x, 0));
    }
    piece(
      'spot',
      'brown',
      unite(
        leaf(33, 78, 100, 5, 2.4),
        leaf(39.6, 78, 80, 5, 2.4),
        leaf(36, 85, 92, 5, 2.4),
        leaf(51.4, 65, 20, 5, 2),
        leaf(52, 71, 20, 4.6, 1.9),
      ),
    );
    piece(
      'chest',
      'cream',
      spline(
        '52,38! 74,38! 76,50 74,62! 72,59! 71.4,64.8 69,70! 68.3,67.8 67,66! 66.1,71.3 63.6,76! 63,70.2 60.6,65! 58.6,68! 58.2,62.3 56,57! 54,59!',
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 62, y: 28, turn: 6, scale: 1.08 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece(
      'tufted ear',
      'black',
      paired(unite(spline('4,-10! 9,-18 14.6,-22.6! 16.6,-14 15,-4!'), stroke('13.6,-19,2.4 15,-25,1.5 14.2,-31,0.2'))),
    );
    piece('inner ear', 'cream', paired(spline('6.6,-9! 10,-15.6 13.6,-18.8! 14.8,-13 13.6,-5!')));
    piece('chin shadow', 'bark', paired(spline('-0.1,8! 5.6,8.1 11,10! 9.7,14.3 7,18! 5,17! 2.8,19.4 -0.1,21!')));
    piece(
      'ruff tips',
      'brown',
      paired(
        spline(
          '-0.1,-5! 7.5,-5.8 15,-4! 18.4,0.6 20,6! 18.6,6! 19.9,9.4 20,13! 17.6,12! 17.2,17.7 15,23! 12.9,17.5 9,13! -0.1,13!',
        ),
      ),
    );
    piece(
      'ruff',
      'parch',
      paired(spline('-0.1,-5! 14.6,-5! 18,4 18,10! 16,9! 15.8,13.7 14,18! 12.5,14.7 10,12! -0.1,12!')),
    );
    const head = piece('head', 'tan', paired(spline('-0.1,-12.6! 8,-11.4 14,-6.6 16,0 14,6! 12,5! 9,10 -0.1,12!')));
    piece(
      'forehead marks',
      'brown',
      paired(unite(leaf(0, -13, 90, 9, 1.8), stroke('0,-12.4,1.4 3.4,-10.6,1.6 3.2,-5.6,0'))),
      head,
    );
    piece('eye patch', 'parch', paired(spline('2.6,3 3.4,-2.4 7.6,-4.4 11.6,-2.6 10.6,1.6 6,3.4')));
    piece('muzzle', 'parch', paired(spline('-0.1,6! 4,5.6 7.2,9 6,12.4 3.4,15.4 -0.1,16.4!')));
    piece(
      'eye rim',
      'black',
      paired(unite(spline('3,3.4! 4.2,-1 7,-2.6 11,-2! 9,1.2 6,2'), stroke('10,-1.8,1.1 13,0.4,1.3 14.6,5,0'))),
    );
    piece('eye', 'yellow', paired(ellipse(7, -0.3, 2.2, 1.6, -18)));
    piece('pupil', 'black', paired(ellipse(6.9, -0.6, 0.95, 1.25)));
    piece(
      'nose and mouth',
      'brown',
      paired(
        unite(spline('-0.1,5.8! 2.8,5.8! 1.8,7.8 -0.1,9.2!'), stroke('0,8,0.8 0,10.8,0.9! 2.6,12,0.9 5.4,11,0.2')),
      ),
    );
  },
});
