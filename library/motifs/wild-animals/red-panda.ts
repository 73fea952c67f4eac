import {
  along,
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
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Red Panda',
  tags: ['lesser panda', 'himalaya', 'bamboo', 'asia', 'zoo', 'ringed tail', 'forest'],
  sizeIn: 16,
  scenery: ['branch', 'bamboo leaves'],
  draw(piece) {
    piece(
      'bamboo leaves',
      'moss',
      unite(leaf(10, 74, 110, 19, 5), leaf(10, 74, 70, 20, 5), leaf(10, 74, 150, 16, 4.6)),
    );
    piece('branch', 'tan', stroke('2,74,3.6 28,73,5.4 60,72,6 106,64,4.4'));
    const tail = piece(
      'tail',
      'orange',
      spline('72,36 84,38 94,52 97,70 92,87 82,98 70,102! 71,93 77,82 80,68 78,56 70,48'),
    );
    piece(
      'tail ring',
      'wine',
      unite(
        ...along('85,50 88.6,66 85,83', 4).map(({ x, y, degrees }) =>
          place(polygon('-3,-13 1,-13 2,-6 4,-4 2.4,-2 4.6,1 2.4,3 3.4,6 1,13 -3,13 -2,4 -.6,1 -2,-3'), {
            x,
            y,
            turn: degrees,
          }),
        ),
      ),
      tail,
    );
    piece('tail tip', 'brown', polygon('70,86 76,91 78,90 80,94 83,93 88,99 66,106'), tail);
    piece(
      'far legs',
      'black',
      unite(limb('28,48,11 25,61,8 23,68,7! 20,68.6,6'), limb('58,50,11 57,61,8 56,67,7! 53,67.4,6')),
    );
    const body = piece('body', 'rust', spline('26,32 44,27 60,24 75,29 82,42 78,56 62,59 46,60 30,56'));
    piece(
      'back light',
      'orange',
      unite(stroke('44,27,6 60,25,9 77,31,6'), tufts('50,28 62,27 74,31', 5, 65, 60, 12, 4.6, -1)),
      body,
    );
    piece(
      'legs and belly',
      'brown',
      unite(
        spline(
          '24,42! 44,44! 50,53 64,52! 78,49! 79,57 77,63 76,70 66,70.6 65,67 68,64! 64,59! 47,61! 44,69 41,72 33,72 32,68 35,65! 32,57 26,53',
        ),
        tufts('66,55 76,53', 3, -110, -85, 9, 4.4),
        tufts('43,51 50,56', 2, -60, -50, 9, 4.4),
      ),
    );
    const onHead = (half: Region): Region => place(mirror(half), { x: 28, y: 31, turn: -8, scale: 1.08 });
    piece('ear', 'white', onHead(spline('7,-12! 12,-19 19.4,-22! 21.6,-14 18,-4!')));
    piece('inner ear', 'brown', onHead(spline('11,-11! 14,-16 17.8,-18! 18.6,-13 16,-6!')));
    const head = piece(
      'head',
      'orange',
      onHead(spline('-.1,-14.6! 9,-13.4 16,-8 19.6,0 23,5! 20,5.6! 21,9.6! 15,12 8,15 -.1,16!')),
    );
    piece('cheek', 'white', onHead(spline('14,-1.6! 18,0 24,5! 22,12! 11,14! 13.4,7')), head);
    piece('tear mark', 'rust', onHead(spline('4,0 8,-2.6 12,0 13.4,7 11,14! 5,15!')), head);
    piece('eyebrow', 'white', onHead(ellipse(6, -5.6, 2, 2.8, 30)));
    piece('muzzle', 'white', onHead(spline('-.1,2.4! 4,3.6 7.4,8.6 6,13.6 -.1,16!')));
    piece('eye', 'black', onHead(ellipse(7.6, 0.8, 2.2, 2.1)));
    piece('eye glint', 'white', onHead(circle(7.2, 0, 0.7)));
    piece(
      'nose and mouth',
      'black',
      onHead(unite(spline('-.1,5.4! 3,6.2 2.2,8.4 -.1,9.6!'), stroke('0,8,.9 0,11! 2,12.2 4.4,11.2,.5'))),
    );
  },
});
