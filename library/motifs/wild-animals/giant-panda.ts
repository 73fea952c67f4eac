import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  mirror,
  place,
  scallops,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Giant Panda',
  tags: ['panda', 'bear', 'bamboo', 'china', 'asia', 'zoo', 'nursery', 'black and white'],
  sizeIn: 16,
  draw(piece) {
    const body = piece('body', 'silver', spline('30,38 54,32 73,42 81,62 80,82 68,93 40,94 25,84 22,62'));
    piece(
      'belly',
      'white',
      spline(
        '32,52! 68,50! 73,64 70,78! 68.8,75.7 67,74! 65.9,79.8 63,85! 61.9,82.2 60,80! 57.8,85 54,89! 53,85.7 51,83! 48.4,86 45,88! 34,76',
      ),
      body,
    );
    piece(
      'shoulders and arms',
      'black',
      spline(
        '28,36 50,34 70,36 80,47 82,60 75,70 62,73 52,71 50,64 56,60.6 65,59 66,54! 52,56 38,54! 35,62 26,66 17,61 17,48',
      ),
    );
    piece('arm sheen', 'char', spline('70,41! 77,49 78,59 72,66 60,69! 63.4,67 66,64! 62,64! 70,59 72,51'));
    piece(
      'hind leg',
      'black',
      unite(
        spline('40,84 33,75 22,73 15,69 7,72 5,83 11,94 24,97 37,94'),
        spline('60,88 66,79 77,77 85,73 93,77 94,87 87,97 74,98 64,96'),
      ),
    );
    const sole = unite(spline('-4,0 0,-1.6 4,0 3.4,6 0,9 -3.4,6'));
    const toes = scallops('-4.4,-4 0,-6.2 4.4,-4', 4, 1.9);
    piece('sole', 'grey', unite(place(sole, { x: 14, y: 82, turn: -18 }), place(sole, { x: 85, y: 86, turn: 20 })));
    piece('toe pads', 'grey', unite(place(toes, { x: 14, y: 82, turn: -18 }), place(toes, { x: 85, y: 86, turn: 20 })));
    const onHead = (shape: Region): Region => place(shape, { x: 49, y: 25, turn: -9 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece('ear', 'black', paired(ellipse(16.4, -16, 6.4, 7.6, 35)));
    const head = piece(
      'head',
      'silver',
      paired(spline('-0.1,-19.6! 10,-18 18,-11 22,0 22.6,9! 21,8.6! 19,15! 17.6,14.4! 10,20 -0.1,22!')),
    );
    piece(
      'face',
      'white',
      paired(spline('-0.1,-18.4! 9.6,-16.6 16.6,-10 20,0 19,9! 17.4,8! 15,13! 8,14 -0.1,14!')),
      head,
    );
    piece('muzzle shadow', 'silver', paired(spline('-0.1,3! 5,5 8.6,10 10,15 6,20 -0.1,21!')));
    piece('muzzle', 'white', paired(spline('-0.1,-2! 3,3.6 6.6,10.6 6.4,15 3.4,18.6 -0.1,19.4!')));
    piece('eye patch', 'black', paired(spline('4.8,-2 7.4,-5.6 12,-4 15,2 13.6,6.6 9.6,6 6.4,2')));
    piece('eye', 'tan', paired(ellipse(9, -0.8, 2.2, 1.9)));
    piece('pupil', 'black', paired(circle(8.8, -1.1, 1.5)));
    piece('eye glint', 'white', onHead(unite(circle(8.3, -1.6, 0.55), circle(-9.3, -1.6, 0.55))));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-0.1,7.6! 3,7.6 4.4,9 2.6,11.4 -0.1,12.4!'),
          stroke('0,11,1 0,14.4,1.1! 3.4,15.6,1.1 6.6,14.2,0.3'),
        ),
      ),
    );
    piece(
      'bamboo',
      'lime',
      unite(
        stroke('33,76,2.8 22,46,2.6 12,20,2'),
        ...along('31.6,72 22,46 15.4,29', 4).map(({ x, y }) => ellipse(x, y, 2.3, 0.9, -20)),
      ),
    );
    piece(
      'lower bamboo leaves',
      'forest',
      unite(circle(18, 36, 1.3), leaf(18, 36, 195, 19, 4.2, 1), leaf(18, 36, 155, 17, 4, 1)),
    );
    piece(
      'upper bamboo leaves',
      'moss',
      unite(
        circle(12.6, 22, 1.4),
        leaf(12.6, 22, -112, 20, 4.4, 1),
        leaf(12.6, 22, -160, 17, 4.2, 1),
        leaf(12.6, 22, -66, 16, 4, -1),
      ),
    );
    const paw = piece('front paw', 'black', spline('18,52 24,49 30,51 31,57 26,61 19,60'));
    piece('paw sheen', 'char', feathers('19,54 20,57', 3, -16, 16, 11, 3), paw);
  },
});
