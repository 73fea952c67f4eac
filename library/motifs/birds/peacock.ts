import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  petal,
  place,
  range,
  spline,
  subtract,
  turn,
  unite,
  wedge,
  type Region,
} from '../../src/kit';

// Known by its fan of eyed feathers, royal blue neck and little crown.
export default defineMotif({
  title: 'Peacock',
  tags: ['peafowl', 'fan', 'tail feathers', 'plumes', 'india', 'exotic', 'blue', 'teal', 'jewel', 'garden'],
  sizeIn: 20,
  draw(piece) {
    const outer = range(9).map(index => -194 + index * 26);
    const inner = [-190, -156, -122, -58, -24, 10];
    const eyes = [
      ...outer.map(degrees => ({ degrees, reach: 41, size: 1 })),
      ...inner.map(degrees => ({ degrees, reach: 26, size: 0.8 })),
    ];
    const eyeSpots = (shape: Region): Region =>
      unite(...eyes.map(({ degrees, reach, size }) => turn(place(shape, { x: reach, scale: size }), degrees)));
    // The eyes are windows in the train: one gold and one blue sheet show through them all.
    const train = unite(
      wedge(0, 0, 44, -203, 23),
      ...outer.map(degrees => petal(0, 0, degrees, 50, 19)),
      ellipse(0, 6, 26, 8),
    );
    piece('eye centers', 'indigo', wedge(0, 0, 45, -200, 20), grow(train, -1));
    piece('eye rings', 'aqua', subtract(grow(train, -1), eyeSpots(circle(-1, 0, 1.9))));
    piece('eye gold', 'gold', subtract(grow(train, 0.9), eyeSpots(circle(-0.5, 0, 3.3))));
    piece('train', 'forest', subtract(train, eyeSpots(ellipse(0.3, 0, 5.8, 4.6))));
    piece(
      'leg',
      'tan',
      mirror(unite(limb('3,18,2 4,30,1.5'), limb('1.4,32.6,1 4,30,1.5! 9,31.4,1'), limb('4,30,1.4 5.4,33.6,1'))),
    );
    piece('plume', 'moss', unite(...outer.slice(1).map(degrees => turn(leaf(46, 0, 180, 16, 3.8), degrees - 13))));
    piece(
      'inner plumes',
      'lime',
      unite(
        circle(0, 0, 10),
        ...[-207, -173, -139, -105, -75, -41, -7, 27].map(degrees => petal(0, 0, degrees, 21, 9)),
      ),
    );
    piece('wings', 'rust', mirror(spline('0,0! 9,1 13,9 11,20! 0,16!')));
    const body = piece(
      'body',
      'blue',
      spline('-5,-19! -3,-23 1.4,-23.4 4,-19 4,-11 7,-2 10,7 7,18 0,22 -7.6,17 -10,7 -6,-3 -2,-11 -2,-15 -5,-16.6!'),
    );
    piece(
      'breast shadow',
      'indigo',
      spline('3,-18! 2,-9 4,0 3,11! 1,8! -1,14! -3,10.6! -6,14! -10,9! -8,24 12,22 12,-4'),
      body,
    );
    piece(
      'crown',
      'aqua',
      unite(...[-112, -82, -52].map(degrees => petal(0, -22.4, degrees, 9, 2.8)), circle(0, -22.8, 1)),
    );
    piece('beak', 'parch', spline('-4.4,-20! -7,-19 -9.6,-16.6! -4,-16.6!'));
    piece('eye patch', 'white', leaf(-4, -19, -8, 6.2, 3.4));
    piece('eye', 'black', circle(-1.4, -19.4, 1.05));
  },
});
