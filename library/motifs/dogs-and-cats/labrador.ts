import { circle, defineMotif, ellipse, leaf, mirror, spline, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Labrador Retriever',
  tags: [
    'dog',
    'yellow lab',
    'puppy',
    'pet',
    'portrait',
    'canine',
    'bandana',
    'best friend',
    'black lab',
    'chocolate lab',
  ],
  sizeIn: 18,
  draw(piece) {
    const chest = piece(
      'chest',
      'tan',
      spline(
        '-21,8! 21,8! 26,30 33,50 32,60! 27,58! 22,67! 16,65! 8,72! 3,69! -4,73! -11,67! -18,68! -22,60! -29,61! -30,48 -25,30',
      ),
    );
    piece(
      'chest highlight',
      'cream',
      spline(
        '-21,30! 22,30! 26,42 26,53! 22,50! 20,57 16,62! 14,58! 8,64 1,68! 0,65! -7,66! -10,60! -15,62! -18,52! -23,54! -24,42',
      ),
      chest,
    );
    const bandana = piece('bandana', 'blue', spline('-25,20! 0,26 24,20! 27,29! 16,46 1,59! -15,46 -27,29!'));
    piece(
      'bandana fold',
      'indigo',
      unite(stroke('-26,24,2 -14,35,5 0,39,6 14,35,5 26,24,2'), stroke('20,31,2 10,44,2.4 -6,47,0')),
      bandana,
    );

    const onHead = (shape: Region): Region => turn(shape, 8);
    const paired = (half: Region): Region => onHead(mirror(half));
    const head = piece('head', 'cream', paired(spline('-.1,-27! 11,-26 20,-20 24,-8 24,6 20,18 13,27 -.1,32!')));
    piece('cheek shadow', 'sand', paired(spline('16,-25! 18,-12 19,0 17,9 12,7! 15,18 10,30! 30,24! 30,-20!')), head);
    piece('forehead and brows', 'parch', paired(spline('-.1,-24.6! 9,-23.6 15,-18 16,-12! 10,-14 5,-10 5,0 -.1,4!')));
    piece('forehead furrow', 'sand', onHead(leaf(0, -3, -90, 19, 2.6)));
    piece('eye shadow', 'tan', paired(spline('5,-8 9,-11.4 14,-10 17,-4.6! 12,-2 9,4! 5,3!')));
    piece('chin', 'cream', paired(spline('-.1,16! 13.6,16! 11.6,27 7,34 -.1,36!')));
    piece('mouth', 'brown', paired(spline('-.1,14! 16.4,12.6! 13,21 8.6,29 -.1,33!')));
    piece('tongue', 'coral', paired(spline('-.1,21! 5.4,22! 6.4,30 4.6,36 -.1,38!')));
    piece('tongue crease', 'red', onHead(stroke('0,21,1.6 0,27,1.2 0,33,0')));
    piece('muzzle', 'parch', paired(spline('-.1,-5! 3.8,-3.6 7,2 12,8 14.2,15 12,21.4 6,23 -.1,20.6!')));
    piece(
      'nose',
      'black',
      paired(unite(spline('-.1,5.4! 4.6,5.8 7,8.6 5.4,12.8 -.1,15.8!'), stroke('0,14,1.2 0,21,1.2'))),
    );
    piece('nose shine', 'grey', onHead(ellipse(-0.6, 7.8, 3.4, 1.1)));
    piece('eye rim', 'black', paired(spline('6.4,-4! 7.4,-8 11,-9.4 14,-7.4 15,-4.6! 11,-2.8')));
    piece('iris', 'bark', paired(circle(10.6, -5.9, 2.6)));
    piece('pupil', 'black', paired(circle(10.5, -6.3, 1.9)));
    piece('eye glint', 'white', onHead(unite(circle(-11.3, -7.1, 0.8), circle(9.7, -7.1, 0.8))));
    const ears = piece(
      'ear',
      'tan',
      paired(spline('14,-25.4! 22,-23.6 30,-18 34.6,-8 33,2 28,10 24,5 21.6,-5 20,-17')),
    );
    piece('ear shadow', 'bark', paired(stroke('17,-23,0 20.6,-14,3 22,-3,4.4 25,8,5 30,14,2')), ears);
  },
});
