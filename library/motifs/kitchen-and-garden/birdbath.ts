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
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A fluted stone basin on a turned pedestal, with a bluebird on the rim and ivy climbing.
export default defineMotif({
  title: 'Birdbath',
  tags: ['bird bath', 'garden', 'bluebird', 'water', 'stone', 'backyard', 'fountain', 'summer'],
  sizeIn: 15,
  draw(piece) {
    const pedestal = piece(
      'pedestal',
      'silver',
      mirror(spline('-.1,50! 9,50! 5.6,59 8.6,72 6,84 10,91 19,95! 20,100! -.1,103!')),
    );
    piece('pedestal shade', 'grey', spline('-10,48! -7,59! 1,60! 4,72 2,84 5,93 8,104! 24,104! 24,48!'), pedestal);
    piece('molding', 'grey', unite(limb('-7.4,85,3 0,86 7.4,85'), limb('-19,95.4,2 0,98 19,95.4')));
    const basin = piece('basin', 'grey', spline('-37,38! 37,38! 27,50 0,56 -27,50'));
    piece(
      'fluting',
      'silver',
      unite(stroke('-34,40,4 0,44 34,40'), feathers('-31,38 0,42 31,38', 7, 56, 124, 12, 6.6)),
      basin,
    );
    piece('rim shade', 'grey', ellipse(0, 37.6, 39.6, 9.6));
    piece('rim', 'silver', ellipse(0, 36, 39, 9.2));
    const water = piece('water', 'sea', ellipse(0, 36, 34, 6.6));
    piece(
      'ripple',
      'white',
      unite(stroke('-28,35.6,0 -18,38.6,1.6 -2,39.4,0'), stroke('-18,33.6,0 -9,35.4,1.4 2,35,0')),
      water,
    );
    piece('legs', 'char', unite(limb('18,28,1.1 18,42! 15,43'), limb('22,28,1.1 23,41! 20.6,42.4')));
    piece('beak', 'char', polygon('4,11.6 -3,15 4,16'));
    const bird = piece(
      'bluebird',
      'blue',
      spline('3,12 7,6.6 14,7 19,13 29,18 36,20 49,17! 48,23! 34,28 26,34 15,33.6 6.6,26 4,18'),
    );
    piece('belly', 'white', spline('10,28 22,25 36,27 28,38 12,38'), bird);
    piece('breast', 'orange', spline('2,16! 9,16.6 15,21 18,28 13,35! 0,30!'), bird);
    piece('wing', 'indigo', spline('15,19 22,16.6 31,21 40,26! 33,26.6! 34,28.6! 24,28.4 17,25'));
    piece('eye', 'char', circle(8, 12, 1.3));
    const vine = '-14,101,1.3 -10,90 3,80 -1,72 -10,66 -15,58';
    piece('ivy stem', 'forest', limb(vine));
    const ivy = unite(leaf(0, 0, -90, 10, 6), mirror(leaf(0, -1, -22, 7, 4.8)));
    for (const pose of [
      { x: -13, y: 95, turn: -66 },
      { x: 3, y: 79, turn: 76 },
      { x: -5, y: 71, turn: -116 },
      { x: -14, y: 61, turn: -64, scale: 0.8 },
    ])
      piece('ivy leaf', 'forest', place(ivy, pose));
  },
});
