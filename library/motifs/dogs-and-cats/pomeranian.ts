import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Pomeranian',
  tags: ['dog', 'pom', 'spitz', 'fluffy', 'toy dog', 'pet', 'puppy', 'canine'],
  sizeIn: 16,
  draw(piece) {
    piece('far leg', 'tan', unite(limb('31,72,8 31,84,5.6 29,87,5.4'), limb('68,70,9 70,82,5.4 67,86,5')));
    piece(
      'near leg',
      'cream',
      unite(limb('46,74,9 46,87,6 43.6,90,5.8'), limb('79,68,10 83,80,6 82,87,5.4 79.6,89,5.4')),
    );
    piece(
      'body',
      'rust',
      spline('50,40! 78,42 89,50 93,62! 90,61! 91,71! 87,69! 85,77! 81,73! 76,78! 73,74! 66,79! 63,76! 56,80! 46,72!'),
    );
    piece(
      'tail',
      'gold',
      spline(
        '84,56! 93,49 97,40! 94,41! 96,31 92,22! 90,25! 85,17 76,14! 77,17! 68,17 61,22! 65,23! 59,30 58,42! 70,52',
      ),
    );
    piece(
      'tail plume',
      'cream',
      spline('85,48! 90,39 89,29 82,22 72,21! 75,24! 68,26 64,33! 69,31! 67,38 69,45! 73,39! 76,47! 79,41!'),
    );
    piece(
      'ruff',
      'orange',
      spline(
        '38,14 52,17 61,25! 58,25.6! 65,33 68,43! 65,41.6! 68,51 66,61! 63,58! 61,68 55,75! 54,71! 48,78 41,82! 39,78! 34,81! 28,75 27,72! 23,74! 17,66 16,61! 12,63! 9,53 11,44! 7,45! 10,35 16,27! 13,26! 23,17',
      ),
    );
    piece(
      'bib',
      'cream',
      spline(
        '18,46! 38,50 57,46! 58,54 56,62! 53,58! 51,66 46,72! 44,68! 38,77! 33,68! 30,71! 25,64 24,58! 20,61! 17.6,54',
      ),
    );

    const onHead = (shape: Region): Region => place(shape, { x: 37, y: 35, turn: -7 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'rust', paired(spline('8,-18! 12,-24 17,-26.6 20,-21 20,-11!')));
    piece('inner ear', 'cream', paired(spline('12,-17! 16,-23! 17.6,-18 17.4,-13!')));
    piece(
      'face shadow',
      'rust',
      paired(spline('-.1,-8! 17,-6! 22,2! 19.6,2! 21,10! 17.6,9! 16,16! 13,14.6! 9,20! 6,18.6! -.1,22!')),
    );
    piece(
      'face',
      'orange',
      paired(
        spline(
          '-.1,-19! 4,-16.6! 8,-18! 10,-14.6! 15,-14! 15,-11! 20,-6! 17.6,-5! 19,3! 16.6,2.6! 16,10! 10,14 -.1,17!',
        ),
      ),
    );
    piece('muzzle', 'cream', paired(spline('-.1,-5! 3,0.6 8,2.6 16,1! 14,4.6! 15,9! 11.6,9.6! 11,14! 7,15 -.1,18!')));
    piece('eyebrow', 'cream', paired(leaf(4, -8.6, 4, 7, 2.2, -0.8)));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-.1,2.6! 2.4,2.8 3.5,4.4 2.4,6.6 -.1,7.8!'),
          stroke('0,7,0.9 0,10,0.9'),
          spline('-.1,9.4! 3.6,10.2 8,7.6! 6,12 3,15 -.1,15.4!'),
        ),
      ),
    );
    piece('tongue', 'coral', onHead(ellipse(0, 14.4, 2.6, 3)));
    piece('eye', 'black', paired(spline('4.6,-0.8! 5.2,-4.4 8,-5.6 10.8,-4.2 11.6,-1.6! 8.4,0.6')));
    piece('iris', 'bark', paired(subtract(circle(8, -2.5, 2.3), ellipse(8, -3.2, 1.8, 2.1))));
    piece('eye glint', 'white', onHead(unite(circle(-8.7, -3.4, 0.8), circle(7.3, -3.4, 0.8))));
  },
});
