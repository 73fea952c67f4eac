import {
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Kitten with Yarn',
  tags: ['cat', 'kitty', 'calico', 'playful', 'ball of wool', 'knitting', 'pet', 'nursery', 'baby'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail', 'orange', limb('22,76,8 11,70,8 7,58,7 11,48,5'));
    piece('tail tip', 'char', polygon('0,42 18,42 16,58 10,61 8,57 5,62 0,58'), tail);
    const body = piece('body', 'white', spline('36,42 58,42 62,56 58,72 50,88 26,89 17,80 19,66 28,54'));
    piece('belly shadow', 'mist', spline('38,68! 64,58! 60,92! 34,92! 39,80'), body);
    piece(
      'back patch',
      'char',
      unite(spline('38,40! 40,52 32,60 18,66! 20,48'), tufts('24,60 31,58 37,52', 3, 60, 50, 8, 4.4)),
      body,
    );
    piece(
      'haunch patch',
      'orange',
      spline('14,70! 24,66.6 33,68 38,76! 35,75! 35,82! 32,80! 29,86! 22,91! 14,84!'),
      body,
    );
    piece('hind paw', 'silver', spline('24,87 29,84 37,84 41,87.6 38,91 27,91'));
    piece('loose yarn', 'teal', stroke('78,88,1.6 90,90,1.6 95,94,1.6 86,97,1.6 72,94.6,1.6 60,97,1.6 50,96,1.6'));
    const ball = piece('ball of yarn', 'deep', circle(75, 79, 13));
    piece(
      'wound yarn',
      'aqua',
      unite(
        band(ball, 1.3),
        ...[
          '62,73 72,78 79,92',
          '61,78 69,82 74,93',
          '62,83 66,86 69,92',
          '66,69 76,75 84,90',
          '75,74 79,69 83,67',
          '78,78 83,73 87,72',
          '81,82 85,78 89,77',
        ].map(line => stroke(line.replace(' ', ',2.4 '))),
      ),
      ball,
    );
    piece(
      'leg shadow',
      'silver',
      unite(limb('45,58,13 46,74,10 47,87,9'), limb('56,56,12 66,61,9.6 73,66,9.6'), ellipse(48, 88.6, 6, 3.8)),
    );
    piece(
      'chest and front legs',
      'white',
      weld(
        unite(
          limb('47,60,10 47.4,74,7.4 48,87,7'),
          ellipse(48.8, 88.2, 5, 3.2),
          limb('55,55,10 66,59.6,7.6 73.4,65,8.2'),
          tufts('50,58 56,58', 2, 84, 92, 12, 5),
        ),
        0.8,
      ),
    );
    piece(
      'toe',
      'grey',
      unite(
        leaf(47.4, 92, -90, 4, 1.1),
        leaf(51, 91.8, -96, 4, 1.1),
        leaf(74, 70, -122, 4, 1.1),
        leaf(77, 68, -140, 4, 1.1),
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 49, y: 32, turn: 12, scale: 1.25 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const skull = paired(
      unite(
        spline('-.1,-14! 8,-13 14.5,-7.6 16.6,0 18.4,4! 16.4,5! 17,8! 11,12 5,13.6 -.1,14!'),
        spline('4,-12! 10,-18.6 16,-21! 17.6,-12 15.6,-2!'),
      ),
    );
    piece('chin shadow', 'mist', intersect(move(skull, 0, 2.4), circle(47, 42, 18)));
    const head = piece('head', 'white', skull);
    piece('ginger patch', 'orange', onHead(spline('0,-16! -1.4,-6 -3.6,3 -10,6.6 -22,9! -22,-25!')), head);
    piece('gray patch', 'grey', onHead(spline('-.6,-16! 1.4,-6 3.6,3 10,6.6 22,9! 22,-25!')), head);
    piece('inner ear', 'pink', paired(spline('8.6,-12.4! 11.4,-16 14.8,-17.8! 15.6,-13 14.4,-8!')));
    const eye = spline('3.4,4! 4,-.6 7.4,-2.8 11.4,-.8 11,3 7.4,4.8');
    piece('eye rim', 'black', paired(eye));
    piece('eye', 'lime', paired(grow(eye, -0.55)));
    piece('pupil', 'black', paired(ellipse(7.3, 0.9, 2.3, 2.7)));
    piece('eye glint', 'white', onHead(unite(circle(-6.5, -0.2, 0.85), circle(8.1, -0.2, 0.85))));
    piece('mouth', 'char', paired(stroke('0,7,0.7 0,9.2,0.7! 1.8,10.4,0.7 3.8,9.4,0.3')));
    piece('nose', 'coral', paired(spline('-.1,5.4! 2,5.6! 1.2,7.1 -.1,8!')));
  },
});
