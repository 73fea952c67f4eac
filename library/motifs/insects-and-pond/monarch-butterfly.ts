import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  polygon,
  soften,
  spline,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Monarch Butterfly',
  tags: ['butterflies', 'insect', 'milkweed', 'pollinator', 'garden', 'summer', 'orange', 'migration', 'wings'],
  sizeIn: 14,
  draw(piece) {
    const posed = (half: Region): Region => turn(mirror(half), -12);
    const forewing = spline('1,-5! 10,-18 26,-29 43,-33 50,-29 47,-18 43,-8 39,2! 20,3 1,2!');
    const hindwing = spline('1,0! 20,0 35,2 38,12 33,24 23,32 12,31 5,20');
    const wings = unite(forewing, hindwing);
    // The colors lie under one black tracery, and show through its windows.
    piece('white underlay', 'white', posed(grow(wings, -0.7)));
    piece('forewings', 'orange', posed(spline('0,-4! 12,-18 27,-27! 32,-21 42,-17! 36,2! 0,2!')));
    piece('forewing glow', 'scarlet', posed(polygon('0,-4 14,-18 19,-19 16,-14 23,-14 18,-9 24,-7 18,-4 23,-1 0,2')));
    piece('hindwings', 'gold', posed(spline('0,1.6! 32,2.6! 32.6,12 28.6,21.4 21,27 12,26.6 5,17')));
    piece('hindwing glow', 'orange', posed(polygon('0,1.6 26,2.6 22,7 27,12 20,13 22,20 16,17 14,23 6,18')));
    const windows = [
      '6,-7! 14,-17 25,-24! 26,-18 22,-14!',
      '27,-17.6! 31,-19.6! 39.6,-16! 38.6,-13.4! 25,-13.6!',
      '17,-10! 23,-12! 38,-11.6! 36.6,-7.8! 26,-8.4',
      '8,-5.6! 14,-8.4! 26,-6.8 36,-6! 35,-3.8! 22,-3.8',
      '6,-3.4! 22,-2.2 34.4,-2.2! 33.6,.2! 20,.6 6,-.4!',
      '12,3! 30,4! 31,8! 22,7',
      '6,3.4! 16,7 20,12 16,14 10,9',
      '21,8.6! 31,10! 30,15! 22,12.6!',
      '21,14.4! 29,16.8! 25.6,21.6! 18.6,15.8!',
      '16.6,16.4! 24,23! 19,25.6! 14.4,15.4!',
      '6,7.6! 12.4,14.4! 17,25.6! 12.4,24.6 8,17',
    ].map(spline);
    const dots = [
      ...along('46.4,-26 43.6,-17.6 38.4,-2', 6),
      ...along('34.8,7 34,15 28.4,24.8 21,29.4 14,28.8', 7),
    ].map(({ x, y }) => circle(x, y, 1));
    const tipSpots = [
      ellipse(32, -26, 2.6, 1.3, -20),
      ellipse(36, -22.4, 2.4, 1.2, 6),
      ellipse(40.6, -29, 2.6, 1.2, -12),
      ellipse(41.6, -24.6, 1.6, 1.1),
    ];
    piece(
      'wing veins',
      'black',
      posed(subtract(wings, ...windows.map(pane => soften(pane, 0.6)), ...dots, ...tipSpots)),
    );
    piece('antennae', 'black', posed(limb('0,-11,1.1 3,-20,1 8,-27,1 9.6,-28.4,2')));
    piece('body', 'char', posed(unite(circle(0, -10.6, 3), ellipse(0, -2, 3.8, 7), limb('0,3,4 0,13,4.4 0,21,2.2'))));
    piece('body spot', 'white', posed(ellipse(1.7, -6, 0.7, 1.1)));
  },
});
