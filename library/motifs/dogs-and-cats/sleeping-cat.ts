import {
  circle,
  defineMotif,
  intersect,
  limb,
  mirror,
  place,
  polygon,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Sleeping Cat',
  tags: ['kitty', 'ginger cat', 'orange tabby', 'marmalade', 'curled up', 'nap', 'cozy', 'pet', 'feline'],
  sizeIn: 14,
  draw(piece) {
    const stripes = (...lines: string[]): Region => unite(...lines.map(stroke));
    const body = piece('body', 'orange', spline('16,42 28,22 50,12 74,14 91,28 95,48 84,64 54,68 24,64'));
    piece(
      'back stripes',
      'rust',
      stripes(
        '24,26,2 36,16,4 50,12,5 74,14,5 91,28,5 95,48,2',
        '35,16,5 41,23,4 43,33,0',
        '48,11,5 53,20,4.6 53,33,0',
        '63,11,5.4 65,20,4.6 62,31,0',
        '78,15,5.4 77,24,4.4 72,32,0',
        '90,25,5 85,33,4 78,38,0',
        '96,39,5 88,44,4 76,46,0',
      ),
      body,
    );
    piece(
      'haunch shadow',
      'brown',
      spline('76,36! 65,39 59,47 62,56 72,58 80,53 83,45! 86,60 70,68! 22,66! 40,44 53,42! 62,36'),
      body,
    );
    piece('front paw', 'orange', limb('32,63,10 22,69,9 13,70,9'));
    piece('white toes', 'white', circle(13, 70, 4.6));
    piece('toe', 'tan', stripes('8.8,68.6,1.1 13,68.2,0.5', '9,72,1.1 13.6,71.6,0.5'));

    const onHead = (shape: Region): Region => place(shape, { x: 29, y: 46, turn: -16, scale: 1.25 });
    const paired = (half: Region): Region => onHead(mirror(half));
    const skull = paired(
      unite(
        spline('-.1,-13! 8,-12 14.5,-7 17,1 18.6,5! 16.8,6! 17,9! 11,12.6 5,14.4 -.1,15!'),
        spline('4,-11! 11,-17.6 17.6,-20.4! 18.4,-11 15.6,-1!'),
      ),
    );
    piece('head shadow', 'brown', spline('18,32! 28,24 36,21! 44,16! 50,28 55,44! 40,56!'), body);
    const head = piece('head', 'orange', skull);
    piece(
      'cheeks',
      'cream',
      paired(spline('-.1,0! 3,-1 7,-2 12,-1.6 14,2! 17,1.6! 15,4.6! 20,5! 18,16! -.1,16!')),
      head,
    );
    piece('inner ear', 'pink', paired(spline('8.6,-11.4! 12,-15 16,-17.2! 16.2,-12 14.6,-6.6!')));
    piece(
      'forehead stripes',
      'rust',
      paired(stripes('0,-13,2.6 0,-8,2 0,-2,0', '-.1,-13,2.4 4.6,-12.4,2.4', '5,-13,2.6 4.6,-8,2 3.4,-4,0')),
      head,
    );
    piece('whiskers', 'white', paired(stripes('-.1,10,1 12,8,0.9 23,8,0.4', '-.1,10,1 12,10.4,0.9 22,13,0.4')));
    piece('muzzle', 'white', paired(spline('-.1,2! 2,5 5.6,7 7.4,10.4 5.6,13.2 3,15 -.1,15.6!')));
    piece('closed eye', 'brown', paired(stroke('3.6,2.2,0.6 6.4,3.6,1.4 9.6,3,1.4 12.4,.6,0.2')));
    piece('mouth', 'brown', paired(stroke('0,8,0.8 0,10.4,0.8! 2.2,11.6,0.8 4.6,10.6,0.3')));
    piece('nose', 'coral', paired(spline('-.1,6.2! 2.4,6.4! 1.4,8 -.1,9!')));
    const tail = piece('tail', 'orange', limb('89,46,12 86,60,13 72,69,13 54,72,12 38,72.6,9'));
    piece(
      'tail rings',
      'rust',
      unite(
        intersect(rim(tail, 1, 1.8), polygon('40,50 90,50 90,80 40,80')),
        stripes(
          '82,51,4.6 89,54,4 95,54,0',
          '78,58,4.6 84,63,4 87,69,0',
          '69,62,4.6 73,69,4 73,76,0',
          '59,64,4.6 61,71,4 60,78,0',
          '50,65,4.4 51,72,4 49,79,0',
        ),
      ),
      tail,
    );
    piece('tail tip', 'parch', polygon('30,64 42,64 45,69 42,70.6 46,73 42,75 44,80 30,80'), tail);
  },
});
