import {
  arc,
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Beagle Puppy',
  tags: ['dog', 'pup', 'hound', 'pet', 'canine', 'sitting', 'tricolor', 'floppy ears', 'nursery'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail', 'black', stroke('72,86,7 83,80,6 88,70,4.6 87,58,0.6'));
    piece('tail tip', 'white', polygon('80,54 95,54 95,70 90,72 88,68 85,72 80,68'), tail);
    const body = piece('body', 'tan', spline('27,44 52,42 61,54 72,66 77,82 72,92 58,93 40,91 29,78 24,60'));
    piece('saddle', 'black', spline('50,42! 70,48 82,72 78,82! 70,73 60,73 55,78! 55,64'), body);
    piece('belly shadow', 'grey', spline('34,70! 53,70! 56,82 60,96! 34,96!'), body);
    piece(
      'hind paw',
      'silver',
      unite(spline('56,93 60,89 69,90 74,93 70,96.6 59,97'), spline('18,92 21,88 29,87 32,93 26,95')),
    );
    const front = piece(
      'chest and front legs',
      'white',
      weld(
        unite(
          spline('27,46 50,46 52,62 44,75 36,76 26,64'),
          limb('30,62,11 31,78,9 31,93,8'),
          limb('49,62,12 48,78,9.4 47,94,8.4'),
          ellipse(30, 95.6, 6.2, 3.8),
          ellipse(47, 96.6, 6.4, 3.8),
        ),
        0.8,
      ),
    );
    piece(
      'chest shadow',
      'silver',
      unite(
        spline('26,46! 52,46! 47,57 43,56! 39,62! 35,56! 31,57'),
        stroke('33,66,0 36,75,3 35.6,92,2'),
        stroke('45,66,0 42.6,75,3 42.6,92,2'),
        stroke('35,75,3 43,75,3'),
      ),
      front,
    );
    piece(
      'shoulder',
      'tan',
      unite(spline('22,46! 29,50 30,62 29,73! 22,76!'), spline('50,44! 47,56 47,68 50,77! 58,72! 58,50!')),
      front,
    );
    piece('toe', 'grey', unite(...[28, 32, 45, 49].map(x => leaf(x, x < 40 ? 99.2 : 100.2, -90, 4.4, 1.1))));

    const onHead = (shape: Region): Region => place(shape, { x: 39, y: 28, turn: -11 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('head', 'tan', paired(spline('-.1,-20! 9,-19 16,-13 18.6,-2 17,10 11,18 -.1,21!')));
    piece('eyebrow', 'sand', paired(leaf(4.6, -8.4, 16, 9, 3, -1)));
    piece('chin', 'silver', paired(spline('-.1,16! 8,17! 5,22.6 -.1,24!')));
    piece('tongue', 'coral', onHead(ellipse(0, 20, 3, 3.6)));
    piece(
      'blaze and muzzle',
      'white',
      paired(spline('-.1,-20! 3,-19.8! 1.8,-10 2.6,-1 6,5 10.4,10 11,16 6.6,19.8 -.1,18!')),
    );
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,6.6! 3.4,6.8 5,9 3.6,12 -.1,14!'),
          stroke('0,13,1 0,17.4,1! 4.6,19.2,1.1 8.6,18,1 10.8,14.6,0.3'),
        ),
      ),
    );
    piece('nose shine', 'grey', onHead(ellipse(-0.4, 8.4, 2.3, 0.8)));
    piece('eye', 'black', paired(spline('5,1.4! 5.8,-2.6 9,-4 12,-2 12.6,1! 9,2.6')));
    piece('iris', 'bark', paired(arc(8.7, -0.9, 2.2, 10, 170, 1.1)));
    piece('eye glint', 'white', onHead(unite(circle(-9.6, -1.8, 1), circle(7.8, -1.8, 1))));
    const ears = piece(
      'ear',
      'bark',
      paired(spline('10,-19! 19,-17.6 26,-9 30,5 28,17 22,21 17.6,15 16.6,2 15.6,-10')),
    );
    piece('ear shadow', 'brown', paired(stroke('13,-16,0 16.4,-6,3 17.4,6,4.4 19,17,5 26,21,1')), ears);
  },
});
