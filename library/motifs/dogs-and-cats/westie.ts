import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  place,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'West Highland White Terrier',
  tags: ['dog', 'westie', 'terrier', 'white dog', 'scottish', 'pet', 'puppy', 'standing'],
  sizeIn: 16,
  draw(piece) {
    piece('tail', 'silver', spline('76,50! 79,40 80,32 79,24! 86,30 88,37! 90,36! 89,45 87,54!'));
    piece('tail highlight', 'white', spline('78,50! 81,40 81.6,29! 85.6,38 84,52!'));
    piece(
      'far leg',
      'mist',
      unite(
        spline('21,64! 34,66! 33,78 32,88! 19,88! 19.6,84 22.6,81'),
        spline('66,66! 79,66! 79,78 77,87! 66,87! 66,84 69,81'),
      ),
    );
    piece(
      'body',
      'silver',
      spline(
        '18,40! 48,36! 58,45 72,46 84,45 91,53 92,66 96,76! 94,76! 95,90! 82,90! 82,86.6 85,84 79,74! 74,77! 72,74! 66,79! 63,76! 57,80! 55,77! 51,80! 50,92! 35,92! 35.6,88 38.6,85 37,77! 31,79! 29,75! 24,76! 18,66 17,62! 15,63! 15,52',
      ),
    );
    piece(
      'coat',
      'white',
      spline(
        '19,50! 48,42! 58,46.6 72,47.6 83,46.6 89,54 89,66 91,76! 88,73! 90,86! 83,73 79,62! 75,69! 73,64! 67,72! 65,66! 59,73! 56,66! 52,70! 50,63! 48,76 47,89! 44,86! 40,90! 41,80 38,68! 32,74! 30,68! 26,71! 21,62',
      ),
    );
    piece('collar', 'red', stroke('18,48,4.6 28,54,4.6 41,53,4.6 52,43,4.6'));
    piece('tag', 'gold', circle(33, 58.6, 2.8));

    const onHead = (shape: Region): Region => place(shape, { x: 32, y: 29, turn: -9 });
    const paired = (half: Region): Region => onHead(mirror(half));
    piece('ear', 'silver', paired(spline('6,-16! 11,-24 17,-29! 21,-20 20,-7!')));
    piece('inner ear', 'pink', paired(spline('11,-15! 13,-20.6 16.4,-24.6! 18,-18 17,-10!')));
    piece(
      'head ruff',
      'mist',
      paired(
        spline('-.1,-18! 12,-15 20,-8 25,0! 23,0! 26,9! 23,8! 22,16! 19,14.6! 15,21! 12,19.6! 7,23.6! 4,22! -.1,24!'),
      ),
    );
    piece(
      'head',
      'white',
      paired(
        spline(
          '-.1,-21! 3,-18.6! 7,-20! 8,-17! 13,-17! 13,-14.6! 19,-11! 17.6,-9.6! 23,-2! 20,-2.6! 23,6! 20,4.6! 20,12! 16.6,10! 14,17! 9,15 -.1,20!',
        ),
      ),
    );
    piece(
      'eye shadow',
      'silver',
      paired(
        spline(
          '2.6,1! 3.6,-6! 6,-5! 8,-8! 10,-5.6! 14,-5! 12.6,-2.6! 15,2! 10,2! 13,8 14,15! 9,17 5,21! 2.6,19.6! -.1,22! -.1,6!',
        ),
      ),
    );
    piece('mouth', 'black', onHead(ellipse(0, 13, 5.6, 3.4)));
    piece('tongue', 'pink', onHead(ellipse(0, 16, 2.7, 3)));
    piece(
      'moustache',
      'white',
      paired(spline('-.1,-3! 3.6,0.6 8,3 12,9! 10,8.6! 12,15! 8.6,13! 7.6,16.4! 4,13.4 -.1,12!')),
    );
    piece('nose', 'black', paired(unite(spline('-.1,3! 3.2,3.2 4.8,5.6 3.2,8.6 -.1,10!'), stroke('0,9,1 0,12.6,1'))));
    piece('nose shine', 'silver', onHead(ellipse(-0.5, 4.8, 2, 0.7)));
    piece('eye', 'black', paired(spline('4.8,-0.8 5.4,-3.8 8,-4.8 10.6,-3.4 11,-0.8 8,0.8')));
    piece('iris', 'bark', paired(subtract(circle(7.9, -2, 2.2), ellipse(7.9, -2.7, 1.8, 2))));
    piece('eye glint', 'white', onHead(unite(circle(-8.6, -2.9, 0.7), circle(7.2, -2.9, 0.7))));
  },
});
