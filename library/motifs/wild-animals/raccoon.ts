import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  intersect,
  limb,
  mirror,
  move,
  place,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Raccoon',
  tags: ['racoon', 'coon', 'bandit', 'mask', 'ringtail', 'woodland', 'forest', 'backyard', 'night', 'gray'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail', 'sand', limb('62,86,11 76,87,17 88,79,19 92,65,16 89.6,55,10'));
    const tailRing = spline('-2,-12! 3,-12! 4,-6! 6.4,-4! 4.4,-2! 7,0.6! 4.4,2.4! 6,5! 3.6,6.4! 3,12! -2,12! -0.4,0');
    piece(
      'tail ring',
      'black',
      unite(
        ...along('70,88 78,87.4 88,79 92,64 88.6,52.4', 5).map(({ x, y, degrees }) =>
          place(tailRing, { x, y, turn: degrees }),
        ),
      ),
      tail,
    );
    const body = piece('body', 'grey', spline('22,38 46,32 60,41 70,57 73,76 68,90 56,95 30,94 20,86 18,70 19,54'));
    piece(
      'back',
      'slate',
      spline(
        '40,28! 80,40! 80,98! 52,98! 62,88 66,76! 63,78! 64.2,71 63,64! 61.8,65.8 60,67! 60,60.8 58,55! 56.8,56.8 55,58! 53.5,51.6 50,46!',
      ),
      body,
    );
    piece('belly shadow', 'char', spline('14,40! 48,44! 56,66! 51,72 49,82 52,97! 14,97!'), body);
    piece(
      'haunch light',
      'silver',
      spline(
        '52,78! 55,71 60,69.6! 62.4,74.5 63,80! 61.6,78.2 59.6,77! 59.5,81.1 58,85! 57.3,81.8 55.6,79! 54.8,82.2 53,85!',
      ),
    );
    piece('hind paw', 'black', unite(limb('56,93.4,5 65,93,4.4'), feathers('57,92.4 57,94.4', 3, 194, 166, 9, 2.3)));
    for (const [leg, x] of [
      ['26,42,8 25,54,12 26,70,9.6 28.6,84,5.6 28,94,4.6', 28],
      ['46,40,12 47,54,15 44,70,11 40.6,84,6 39.6,94,4.6', 39.6],
    ] as const) {
      const foreleg = piece('foreleg', 'grey', stroke(leg));
      piece(
        'front paw',
        'black',
        unite(
          intersect(move(spline('-6,78! -2,83! -0.6,77! 1.6,83! 6,77! 6,96! -6,96!'), x, 0), foreleg),
          move(feathers('-1.2,92 1.2,92', 4, 132, 52, 6.4, 2.1), x, 0),
        ),
      );
    }
    piece(
      'chest',
      'silver',
      spline(
        '20,42! 48,42! 45.1,49.7 45,58! 42.6,55! 40.2,61.3 40,68! 38.7,66.2 38,64! 35.4,69.2 34.6,75! 31.9,69.8 31,64! 29.7,65.8 29,68! 26.5,62.3 26,56! 24,57.7 22.6,60!',
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 34, y: 29, turn: 8 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece('chin shadow', 'char', paired(spline('-0.1,8! 17,8! 13,17! 11,16! 7,23! 5,21! -0.1,26!')));
    piece('ear', 'white', paired(spline('7,-12 10.6,-19.6 16.6,-23.4 20,-17 18,-6')));
    piece('inner ear', 'char', paired(spline('9,-11 12,-18 16,-20.6 17.8,-15.6 16,-6')));
    const head = piece(
      'head',
      'grey',
      paired(spline('-0.1,-15! 9,-13.6 16,-8.6 21,-1 26,6! 22.4,6.4! 24,10.6! 15,13 7,15.4 -0.1,18!')),
    );
    piece('face', 'white', paired(spline('-0.1,2! 3.4,-5.6 9,-8 15,-4.6 20,2 26,10! 12,18 -0.1,20!')), head);
    piece(
      'mask',
      'black',
      paired(spline('-0.1,2! 3.6,-1 8,-3.2 13.6,-0.6 17,4 20.4,9.4! 16,9.4! 16.6,11.4! 9,11.6 -0.1,10!')),
    );
    piece('muzzle', 'white', paired(spline('-0.1,4! 3,5.4 6.6,10.4 6.4,15 3,18 -0.1,18.8!')));
    piece('nose stripe', 'char', onHead(stroke('0,-13,0 0,-4,4.4 0,4,3.4 0,11,3.2')));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-0.1,9.6! 2.4,9.8 3.2,11.4 2,13.4 -0.1,14.2!'),
          stroke('0,13,0.9 0,15.2,0.9! 2,16,0.9 4.4,15,0.3'),
        ),
      ),
    );
    piece('eye', 'tan', paired(ellipse(7.8, 2, 2.5, 2.1, -10)));
    piece('pupil', 'black', paired(circle(7.6, 1.7, 1.6)));
    piece('eye glint', 'white', onHead(unite(circle(7, 1.1, 0.56), circle(-8.2, 1.1, 0.56))));
  },
});
