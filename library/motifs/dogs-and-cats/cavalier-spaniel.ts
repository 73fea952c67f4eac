import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Cavalier King Charles Spaniel',
  tags: ['dog', 'cavalier', 'spaniel', 'blenheim', 'lap dog', 'pet', 'puppy', 'lying down'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'tail',
      'silver',
      spline('80,62! 88,57 90,48 87,38! 95,42 98,49! 100,46! 101,55 98,62! 101,62! 95,69 84,72!'),
    );
    piece('tail plume', 'white', spline('82,63! 89,58 91.6,49 90.6,43! 95,50 95,55! 97,54! 94,63 84,69!'));
    const body = piece('body', 'white', spline('22,42! 50,40! 60,48 76,50 86,57 89,68 85,77 60,78 28,76 20,62'));
    piece(
      'chestnut patch',
      'rust',
      unite(spline('54,40! 73,46! 72,57 66,64 59,61 54,54'), spline('77,48! 92,54! 92,70! 84,69 77,62')),
      body,
    );
    piece(
      'belly shadow',
      'silver',
      spline('18,44! 54,44! 54,60 58,69! 62,67! 65,71! 70,67! 76,71 90,71! 90,82! 18,82!'),
      body,
    );
    piece('hind paw', 'white', spline('66,78 69,74 77,73 85,75! 83,77! 84,79.6! 70,81'));
    piece(
      'chest and forelegs',
      'white',
      spline(
        '23,52! 35,56 48,52! 52,64 53,75! 51,74! 49,81 43,87 35,86.6 34,82 39,76 39,70! 35,74! 32,69! 28,77 20,84 11,84 10,79 17,74 21,66',
      ),
    );
    piece(
      'toe',
      'silver',
      unite(
        leaf(13, 85, -55, 5.6, 1.3),
        leaf(17, 85.6, -55, 5.6, 1.3),
        leaf(37, 88, -68, 5.6, 1.3),
        leaf(41, 88, -68, 5.6, 1.3),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 35, y: 29, turn: -8 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'rust', paired(spline('-.1,-19! 10,-18 16,-12 18,0 16,11 9,18 -.1,19!')));
    piece('chin', 'silver', paired(spline('-.1,12! 8,14! 5,20 -.1,21.4!')));
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-19! 5.6,-18.8! 4,-11 2.6,-3 4.4,3 9,7 10.6,13 6.6,17.6 -.1,16.6!')),
    );
    piece(
      'nose and mouth',
      'black',
      paired(unite(spline('-.1,5! 3.2,5.2 4.8,7.4 3.4,10.4 -.1,12!'), stroke('0,11,1 0,15,1! 4,16.8,1 8.6,15.4,0.5'))),
    );
    piece('nose shine', 'silver', onHead(ellipse(-0.5, 6.8, 2.2, 0.7)));
    piece('eye', 'black', paired(spline('5.2,0.6 5.8,-3.6 9.4,-5.4 13,-3.4 13.6,0.4 9.6,2.6')));
    piece('iris', 'bark', paired(subtract(circle(9.4, -1.4, 3.1), ellipse(9.4, -2.4, 2.5, 2.8))));
    piece('eye glint', 'white', onHead(unite(circle(-10.3, -2.6, 1), circle(8.5, -2.6, 1))));
    piece(
      'ear',
      'bark',
      paired(
        spline(
          '11,-18.6! 20,-18 26,-10 29,1 32,11 31,21! 29.6,19! 28,27 24,32! 23,28! 19,31! 15,23 15.6,12 16,0 15,-10',
        ),
      ),
    );
    piece(
      'ear wave',
      'rust',
      paired(spline('13,-18! 20,-17.6 25.6,-10 28,1 29.6,12! 26,7! 27,16 25,25! 23,16! 20,23! 20.6,12 19,0 17.6,-10')),
    );
  },
});
