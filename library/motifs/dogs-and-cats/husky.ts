import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A portrait: known by its white mask, ice-blue eyes and pricked, furry ears.
export default defineMotif({
  title: 'Husky',
  tags: ['siberian husky', 'sled dog', 'dog', 'puppy', 'malamute', 'winter', 'snow', 'alaska', 'gray'],
  sizeIn: 14,
  pack: '2027-01',
  draw(piece) {
    piece(
      'shoulders',
      'char',
      mirror(spline('-.1,0! 25,0! 30,12 35,27! 32,25! 34,35 34,46! 31,42! 28,51 23,57! 21,51! -.1,50!')),
    );
    piece(
      'ruff',
      'grey',
      mirror(spline('-.1,14! 19,16! 24,24 26,36! 23.6,34! 23.6,43 21,51! 19,47! 16,55 11,61! 9,56! -.1,56!')),
    );
    piece(
      'chest shadow',
      'silver',
      mirror(spline('-.1,38! 9,35 17,28! 19,36 17,46! 15,43! 12.6,51 8,58! 6.6,54! 4,60 -.1,65!')),
    );
    piece('chest', 'white', mirror(spline('-.1,41! 7,39 13,35! 13,42 9,51! 7,47! 4.6,54 -.1,60!')));
    const onHead = (shape: Region): Region => turn(shape, 9);
    const bothSides = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'black', bothSides(spline('5,-21! 11,-35 19,-46! 25,-33 25,-12!')));
    piece('ear fur', 'white', bothSides(spline('10,-20! 13.6,-31 18.8,-39.6! 22,-30 21.6,-15!')));
    piece('ear hollow', 'tan', bothSides(leaf(16.6, -18, -84, 16, 4.6)));
    const head = piece(
      'head',
      'char',
      bothSides(spline('-.1,-26! 12,-24 22,-17 27,-6 32,3! 28.6,3! 32,12! 27,11! 27,19! 21,19 12,25 -.1,28!')),
    );
    piece(
      'cheeks',
      'silver',
      bothSides(spline('-.1,0! 14,-6 22,-3 27,7! 24,7! 26,15! 21.6,14.6! 21,21! 12,26 6,31 -.1,32!')),
    );
    piece(
      'mask',
      'white',
      bothSides(spline('-.1,3! 3,-1 4,-10 8,-15 13,-13.6 16,-8 21,-3 22,6 18,14 11,17! 9,25 5,29.6 -.1,30.6!')),
    );
    piece('blaze', 'white', onHead(leaf(0, 5, -90, 28, 2.8)), head);
    piece('eye shading', 'grey', bothSides(stroke('18,-7,0 10.6,-3.6,7 6,2,3 8.6,13,0')));
    piece('eye rim', 'black', bothSides(spline('5.4,-1! 8,-5.8 12,-6.8 16,-6! 13.4,-1.6 9.6,-.4')));
    piece('iris', 'sky', bothSides(ellipse(10.4, -3.6, 2.8, 2.3, -15)));
    piece('pupil', 'black', bothSides(circle(10.3, -3.9, 1.3)));
    piece(
      'mouth',
      'black',
      bothSides(
        unite(limb('0,14,1.2 0,19! 5,20.4 10,18.6 13,14.6,1'), spline('-.1,19! 5,20.4 9.4,19! 6,25.6 -.1,27.6!')),
      ),
    );
    piece('tongue', 'coral', onHead(spline('-4,22.4! 0,21.8 4,22.4! 4.2,28 0,32 -4.2,28')));
    piece('nose', 'black', onHead(spline('-5,10 0,8.6 5,10 4,14 0,16 -4,14')));
    piece('nose shine', 'grey', onHead(ellipse(-0.6, 10.6, 2.4, 0.8)));
  },
});
