import { circle, defineMotif, mirror, polygon, radial, soften, spline, star, turn, unite } from '../../src/kit';

// The long-tailed star stands over the domes of the little town.
export default defineMotif({
  title: 'Star of Bethlehem',
  tags: ['christmas star', 'nativity', 'christmas', 'epiphany', 'christian', 'guiding star', 'holy night'],
  sizeIn: 14,
  pack: '2027-12',
  scenery: ['far rooftops', 'town', 'lit doorway'],
  draw(piece) {
    piece('glow', 'sky', soften(turn(star(0, 0, 8, 25, 15), 22.5), 0.6));
    piece('short rays', 'orange', turn(star(0, 0, 4, 30, 8), 45));
    const rays = piece(
      'star',
      'gold',
      mirror(spline('-.1,-40! 3,-21 7.6,-7.6! 20,-3.2 36,0! 20,3.2 7.6,7.6! 3.4,30 -.1,62!')),
    );
    piece('lit facets', 'yellow', unite(radial(polygon('0,0 0,-70 -30,-30'), 4), circle(0, 0, 3)), rays);
    piece('heart of the star', 'orange', star(0, 0, 4, 8, 2.8));
    piece(
      'far rooftops',
      'sky',
      spline('-30,76! -30,52! -19,52! -19,60! -8,60! -8,66! 9,66! 9,56! 13,50 18,48! 23,50 27,56! 27,76!'),
    );
    piece(
      'town',
      'indigo',
      spline(
        '-42,86! -40,66! -34,66! -32,60 -26,56! -20,60 -18,66! -18,73! -14,73! 0,65! 14,73! 19,73! 19,64! 29,64! 29,52! 30.6,48 34,45! 37.4,48 39,52! 39,70! 42,86! 0,88',
      ),
    );
    piece('lit doorway', 'yellow', spline('-5.4,85! -5.4,78 0,72.6 5.4,78 5.4,85!'));
    piece(
      'lit doorway',
      'yellow',
      unite(spline('-29,78! -29,72 -26,69 -23,72 -23,78!'), spline('27,79! 27,73 30,70 33,73 33,79!')),
    );
  },
});
