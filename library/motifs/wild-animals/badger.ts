import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  move,
  place,
  spline,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Badger',
  tags: [
    'brock',
    'burrow',
    'striped face',
    'wisconsin',
    'woodland',
    'forest',
    'meadow',
    'night',
    'gray',
    'black and white',
  ],
  sizeIn: 16,
  scenery: ['grassy bank'],
  draw(piece) {
    piece(
      'grassy bank',
      'moss',
      unite(spline('0,71 20,65 70,65 94,71 70,76 24,76'), tufts('3,71 10,70', 3, -122, -96, 15, 3, 1)),
    );
    piece(
      'far leg',
      'char',
      unite(
        spline('28,50 42,52 39,63! 44,65 45,68.6! 32,68.6!'),
        spline('68,48 80,48 80,58 82,65! 87,67 88,70.6! 75,70.6! 71,61'),
      ),
    );
    piece('tail', 'grey', spline('13,35! 4,38 -4,47! -2,47.3 0,47! -0.7,49.2 -2,51! 6,50 14,46!'));
    const body = piece(
      'body',
      'black',
      spline(
        '74,27 60,23 44,19 27,19.6 13,27 7,40 10,53 9,62 11,71! 26,71! 25,67.4 20,65! 23,61.4 27,59! 29,62! 30.8,60.7 33,60! 34.2,61.8 36,63! 38.2,61.1 41,60! 42.2,61.8 44,63! 46.2,60.6 49,59! 53,65 54,73! 69,73! 68,69.4 64,67! 67,58 78,48',
      ),
    );
    piece(
      'flank',
      'char',
      spline(
        '76,18! 66,44 59,62! 57.2,57.2 57,52! 54.7,53.7 53,56! 51.2,51.7 51,47! 46.2,51.3 43,57! 42.1,54.6 42,52! 37.6,53.8 34,57! 32.7,52.1 33,47! 26,54 17,62! 16.7,57.4 18,53! 14.2,53.9 11,56! 0,40 16,8 50,6',
      ),
      body,
    );
    piece(
      'grizzled coat',
      'grey',
      spline(
        '76,18! 64,38 57,51! 55.1,45.7 55,40! 49.6,44.7 46,51! 45.5,48 46,45! 41.1,46.7 37,50! 36.6,44.4 38,39! 31,47 22,54! 21.7,49.4 23,45! 17.4,47.7 13,52! 12.9,48.4 14,45! 9.7,45.8 6,48! 3,30 16,8 50,6',
      ),
      body,
    );
    piece(
      'frosted back',
      'silver',
      spline(
        '64,26! 57.2,30 52,36! 52,32.9 53,30! 45.7,33.4 40,39! 40.3,34.8 42,31! 33,35 25,43! 25.2,37.8 27,33! 12,42! 17,28 28,22 44,21',
      ),
    );
    const claws = unite(...[0, 2.6].map(x => leaf(x, -1.4, 40, 5.6, 1.4, -0.5)));
    piece('claw', 'cream', unite(move(claws, 63.6, 71), move(claws, 82.6, 68.8)));
    const onHead = (shape: Region): Region => place(shape, { x: 78, y: 37, turn: -22, scale: 0.95 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece(
      'neck',
      'black',
      onHead(spline('-12,-11! -16.3,-7.1 -19,-2! -17,-1! -19.7,2.7 -21,7! -17,7! -18.2,10.9 -18,15! -6,20 8,12 10,-8')),
    );
    piece('ear', 'white', paired(ellipse(12.6, -10.6, 4.4, 5, 30)));
    const head = piece(
      'head',
      'white',
      paired(spline('-0.1,-13.6! 8,-12 14,-6 16.4,2! 14.6,2! 14,7 8.6,14 5,21 -0.1,24!')),
    );
    piece('cheek shadow', 'silver', paired(spline('18,-2! 12,6 7,13 3,23! 14,18')), head);
    piece(
      'face stripe',
      'black',
      paired(spline('2.4,17! 2.8,8 3.6,-2 5,-12.8! 9,-11.6! 12,-13.4 15,-11.6 13.4,-6! 12,2 8,9.6 5,15')),
    );
    piece('eye ring', 'grey', paired(ellipse(7, 3, 2.4, 2, -40)));
    piece('eye', 'black', paired(circle(6.9, 2.9, 1.55)));
    piece('eye glint', 'white', onHead(unite(circle(6.6, 2.3, 0.56), circle(-7.2, 2.3, 0.56))));
    piece('nose', 'black', paired(spline('-0.1,18.2! 2.8,18.4 4,20.2 2.4,22.8 -0.1,23.4!')));
  },
});
