import {
  band,
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  mirror,
  petal,
  polygon,
  range,
  rectangle,
  rim,
  soften,
  spline,
  star,
  stretch,
  stroke,
  unite,
} from '../../src/kit';

// Known by his tall hat, bared teeth and white beard; he stands guard with a staff.
export default defineMotif({
  title: 'Nutcracker',
  tags: ['christmas', 'ballet', 'toy soldier', 'wooden soldier', 'german', 'holiday', 'soldier'],
  sizeIn: 18,
  pack: '2027-12',
  draw(piece) {
    const base = piece(
      'base',
      'forest',
      unite(ellipse(0, 101, 20, 4), rectangle(-20, 97, 40, 4), ellipse(0, 97, 20, 4)),
    );
    piece('base trim', 'gold', stroke('-21,98,1.4 0,101.4 21,98'), base);
    piece('trousers', 'silver', mirror(spline('-.1,62! 10,62! 9.6,72 8.6,82! 1.6,82! 1,71! -.1,71!')));
    piece('boot', 'black', mirror(spline('1,80! 5,78.6 9.4,80! 8.6,91 11.6,95 10.6,98 1.4,98! 1.6,90')));
    piece('hair', 'silver', mirror(spline('-.1,19! 10,19! 13,28 15.6,35 12,39 -.1,38!')));
    piece('staff', 'gold', unite(limb('-24,22,1.8 -17,97'), soften(star(-24.4, 18, 5, 6.4, 3), 0.4)));
    piece('sleeve', 'wine', unite(limb('14,44,7 17,53,6.6 17.6,62,6'), limb('-14,44,7 -15.6,54,6.6! -20,56,6')));
    piece('cuff', 'gold', stroke('14,63,3 21.2,62.6'));
    piece('hand', 'dawn', unite(circle(17.8, 67, 3.3), circle(-21.4, 56, 3.4)));
    const coat = piece('coat', 'red', mirror(spline('-.1,38! 11,39! 12,48 10,60! 13,70! 5,71 -.1,67!')));
    piece('coat shade', 'wine', rim(coat, -2.4, 0));
    piece(
      'braid',
      'gold',
      mirror(
        unite(
          ...[47, 51.6, 56].map(y => unite(limb(`0,${y + 1},1.2 6.4,${y}`), circle(6.6, y, 1.4))),
          stroke('0,46,1.4 0,60'),
        ),
      ),
    );
    piece('belt', 'black', stroke('-10.6,60.6,3.6 0,61.6 10.6,60.6'));
    piece('buckle', 'gold', band(rectangle(-3.2, 58.8, 6.4, 5.4, 1.2), 1.3));
    piece(
      'epaulet',
      'gold',
      mirror(unite(ellipse(14, 40.6, 5.4, 2.4, 14), feathers('10.6,40 17.6,41.6', 4, 92, 70, 5.4, 2.4))),
    );
    piece('face', 'dawn', rectangle(-9.6, 18, 19.2, 22, 4.6));
    piece('cheek', 'red', mirror(circle(6.6, 29, 1.9)));
    piece('beard', 'white', mirror(spline('-.1,37! 4.6,37! 5,42 -.1,50!')));
    piece('mouth', 'black', rectangle(-4.6, 32, 9.2, 6.2, 0.8));
    const teeth = unite(rectangle(-3.8, 32.4, 7.6, 1), ...range(3).map(i => rectangle(-3.8 + i * 2.7, 32.4, 2.2, 2.4)));
    piece('teeth', 'white', unite(teeth, stretch(teeth, 1, -1, 0, 35.15)));
    piece('mustache', 'black', mirror(stroke('-.1,31,1.6 4,31.8,2.2 8,32,1.4 10.6,29.6,0')));
    piece('eye', 'white', mirror(ellipse(4.2, 25, 2.6, 2.1)));
    piece('pupil', 'black', mirror(circle(4, 25, 1.3)));
    piece('nose', 'coral', soften(polygon('0,24 2.3,30.6 -2.3,30.6'), 0.7));
    piece('plume', 'red', petal(0, 5, -86, 13, 6, 1));
    const hat = piece('hat', 'black', mirror(spline('-.1,1.6! 12,3.4! 10,18! 12,21! -.1,22!')));
    piece('hat shine', 'silver', stroke('-9,5,0 -8.2,9,1.4 -7.6,15,0'));
    piece('hatband', 'gold', stroke('-11,17,2.4 0,18.2 11,17'), hat);
    piece('badge', 'gold', star(0, 9.6, 8, 4.8, 2.6));
  },
});
