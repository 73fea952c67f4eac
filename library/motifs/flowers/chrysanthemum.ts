import {
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  place,
  soften,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Chrysanthemum',
  tags: ['mum', 'autumn', 'fall', 'november', 'japanese', 'kiku', 'golden', 'flower'],
  sizeIn: 14,
  draw(piece) {
    piece('stem', 'moss', stroke('44,56,3 46,84,2.8 43,110,3'));
    const lobed = mirror(spline('-.1,0! 3,-6 10,-9 13,-15! 6,-15! 11,-21 11,-26! 5,-24! 4,-30 -.1,-35!'));
    for (const pose of [
      { x: 45, y: 94, turn: -76 },
      { x: 45, y: 99, turn: 66 },
    ]) {
      piece('leaf', 'forest', place(soften(lobed, 0.8), pose));
      piece('leaf vein', 'moss', place(stroke('0,1,1.8 0,-14,1.5 0,-29,0'), pose));
    }
    // Each petal curls in toward the crown of the flower.
    const curls = (...lines: string[]): Region =>
      place(mirror(unite(...lines.map(line => limb(line)))), { x: 44, y: 52, turn: -6 });
    piece('heart', 'rust', ellipse(42.4, 35, 23, 22));
    piece(
      'trailing petals',
      'rust',
      curls('0,2,3 22,5,5.4 35,5,5 42,-1,2', '0,2,3 16,12,5.4 27,17,5 35,15,2', '0,2,3 6,14,5.4 11,22,4.6 17,25,2'),
    );
    piece(
      'crown petals',
      'orange',
      curls('0,-22,3 6,-35,6 3,-45,3', '0,-20,3 14,-32,6 13,-43,3', '0,-16,3 21,-27,6 23,-39,3'),
    );
    piece(
      'outer petals',
      'orange',
      curls(
        '0,3,3 22,-3,5.6 35,-11,5.6 38,-21,2.4',
        '0,2,3 20,-10,5 30,-21,5.6 31,-31,2.4',
        '0,3,3 12,7,5 22,11,4.4 29,10,2',
      ),
    );
    piece('inner curls', 'yellow', curls('0,-16,3 5,-26,5 2.6,-34,2.4', '0,-14,3 13,-23,5 11,-33,2.4'));
    piece(
      'middle petals',
      'gold',
      curls('0,3,3 16,-7,5.6 22,-18,5.6 19,-28,2.4', '0,3,3 17,1,5 27,-6,5.4 30,-15,2.4', '0,0,3 8,-12,5 6,-22,2.4'),
    );
    piece(
      'front shadow',
      'rust',
      grow(curls('0,4,3 0,-6,6.4 0,-15,2.6', '0,4,3 9,-4,6 10,-15,2.4', '0,4,3 14,2,5 20,-8,2.4'), 1.2),
    );
    piece(
      'front petals',
      'yellow',
      curls('0,4,3 0,-6,6.4 0,-15,2.6', '0,4,3 9,-4,6 10,-15,2.4', '0,4,3 14,2,5 20,-8,2.4'),
    );
  },
});
