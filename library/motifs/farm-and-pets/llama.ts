import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  puff,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Llama',
  tags: ['alpaca', 'peru', 'andes', 'wool', 'blanket', 'tassels', 'farm', 'boho', 'nursery', 'fiesta'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'tan',
      unite(
        limb('38,70,8 41,84,4.4 42,96,3.6'),
        ellipse(41, 96.6, 3.4, 1.7),
        limb('64,68,11 64,80,6 65,86,4 62,96,3.6'),
        ellipse(61, 96.6, 3.4, 1.7),
      ),
    );
    piece('tail', 'sand', spline('72,50! 77,46 83,46 86,51 85,57! 83,54! 81,58! 79,55 75,58!'));
    const legs = piece(
      'near leg',
      'sand',
      unite(
        limb('30,72,8 30,86,4.6 30,98,3.8'),
        ellipse(29, 98.6, 3.6, 1.8),
        limb('71,70,10 74,82,5.4 76,87,4.4 75,98,3.8'),
        ellipse(74, 98.6, 3.6, 1.8),
      ),
    );
    piece('foot', 'brown', polygon('20,97 85,97 85,103 20,103'), legs);
    const body = piece(
      'body',
      'parch',
      spline(
        '17,20! 31,20! 32,29 34,35! 32.6,35! 35,43 41,48 54,48 68,46.6 76,51 79,62 78,73! 76.6,71! 76,81! 73,78! 70,81! 65,73! 61,76! 59,74! 53,78! 51,75! 45,78! 43,75! 37,77! 34,84! 31,81! 27,84! 24,73! 22,74! 18,63 17,54! 15,55! 16,44 17,38! 15,38! 16.6,29',
      ),
    );
    piece(
      'wool shadow',
      'sand',
      spline(
        '14,56! 22,65! 23,61! 29,70! 31,65! 35,69! 38,60! 62,60! 67,68! 69,64! 73,69! 75,62! 80,62! 82,90! 16,90!',
      ),
      body,
    );
    piece('neck shadow', 'sand', spline('15,20! 34,20! 32,30! 29,29! 27,35! 24,31! 21,35! 19,30! 16,31!'), body);
    piece(
      'blanket fringe',
      'yellow',
      unite(stroke('41,65,2 53,66,2 65,64,2'), feathers('42,65 53,66 64,64', 6, 92, 88, 6.4, 3)),
    );
    const blanket = piece('blanket', 'magenta', spline('41,47! 53,47.4 65,46! 66,65! 53,67 40,66!'));
    piece('blanket band', 'sea', stroke('38,58,7.6 53,59,7.6 68,57,7.6'), blanket);
    piece(
      'zigzag',
      'yellow',
      stroke('39,60,1.5! 43,56.6! 47,60.6! 51,57! 55,60.6! 59,56.6! 63,59.6! 67,55.6!'),
      blanket,
    );
    piece(
      'neck tassels',
      'scarlet',
      unite(stroke('17,42,1.6 24,45,1.6 33,42,1.6'), feathers('18,43 24,45.6 31,43.6', 3, 96, 84, 8, 3.8)),
    );
    piece('collar', 'sea', stroke('15.6,41,2.8 24,44.4,2.8 34.4,41,2.8'));

    const onHead = (shape: Region): Region => place(shape, { x: 23, y: 17, turn: -6 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'sand', paired(leaf(4.6, -5, -76, 17, 5.4, 2)));
    piece('inner ear', 'bark', paired(leaf(5.8, -8, -78, 11.4, 2.2, 1.3)));
    piece('head', 'parch', paired(spline('-.1,-9! 6,-8 9,-3 10.6,3! 9.4,3! 9.4,7! 5,10 -.1,11!')));
    piece('topknot', 'white', onHead(puff('-5,-7 0,-10 5,-7 0,-6', 7, 2.4)));
    piece('muzzle', 'tan', paired(spline('-.1,1! 3,2 4.8,6.6 3.4,10.4 -.1,11.4!')));
    piece(
      'nose and mouth',
      'brown',
      paired(unite(stroke('2.4,3.8,1 0,5.6,1.3'), stroke('0,5,0.8 0,7.6,0.8! 1.6,8.5,0.8 3.2,7.8,0.4'))),
    );
    piece('eye', 'black', paired(spline('3.7,.6! 4,-1.6 5.8,-2.5 7.4,-1.4 8.6,-.4! 6,1.2')));
    piece('eye glint', 'white', onHead(unite(circle(-6, -1.2, 0.5), circle(5.2, -1.2, 0.5))));
  },
});
