import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Up on its toes, with its back arched and its fur bristling.
export default defineMotif({
  title: 'Arched Black Cat',
  tags: ['halloween', 'cat', 'scaredy cat', 'spooky', 'witch', 'kitty', 'october'],
  sizeIn: 15,
  pack: '2027-10',
  draw(piece) {
    piece(
      'far legs',
      'char',
      unite(limb('38,50,11 38,72,6 37,90,4.2 34,93,4.6'), limb('70,48,12 68,66,8 72,78,4.6 69,91,4.2 66,93,4.6')),
    );
    const body = piece(
      'body',
      'black',
      unite(
        weld(
          unite(
            spline('22,50 32,38 41,24 54,18 68,23 79,37 83,54 78,66 69,59 61,47 53,45 46,53 38,64 27,64'),
            limb('31,56,13 27,74,7 23,91,4.8 19,95,5.4'),
            limb('76,52,14 79,68,9 86,79,5 86,92,4.6 83,95.6,5.2'),
            limb('77,42,6 88,34,6 91,21,7.6 84,9,8.6 86,0,7.4 93,-2,4.6'),
          ),
          2,
        ),
        spline(
          '33,38! 34,29 38,22! 39,24! 43,17 49,13! 49,16.6! 55,13.6 62,13! 60.6,16! 67,16.6 73,20! 70.6,21.6! 75,25 79,32! 60,34!',
        ),
      ),
    );
    piece(
      'back sheen',
      'steel',
      spline('39,37! 45,27 56,23 68,28.6 76,43! 69,35.6! 69,39! 62,31! 61,34! 55,29! 52,32.6! 49,30!'),
      body,
    );
    piece('haunch sheen', 'steel', stroke('77,47,0 78,57,3.4 80,70,0'));
    piece('tail sheen', 'steel', stroke('90,22,0 84,10,2.4 87,1,0'));
    const onHead = (shape: Region): Region => place(shape, { x: 21, y: 45, turn: -10, scale: 1.08 });
    const both = (half: Region): Region => onHead(mirror(half));
    piece('collar', 'orange', limb('17,58,3.6 28,58.6 36,49'));
    piece('collar bell', 'gold', circle(25, 62.4, 2.8));
    piece(
      'head',
      'black',
      both(spline('-.1,-10! 5,-9.6! 9,-15 14,-19! 15,-11 13.6,-4! 15,1 18,4! 14.6,5! 16,8! 10,10 5,12.4 -.1,13!')),
    );
    piece('inner ear', 'plum', both(spline('7.6,-9! 12.6,-15.4! 12.2,-6!')));
    piece('eye', 'lime', both(spline('2.4,2! 5,-2.6 11.4,-3! 9.6,1.6 6,2.8')));
    piece('pupil', 'black', both(ellipse(6.7, -0.3, 1.1, 2.7)));
    piece('muzzle', 'steel', both(ellipse(2.3, 7.8, 3.2, 2.4)));
    piece('whiskers', 'silver', both(unite(stroke('5,7.4,1 13,6,1 23,7,.3'), stroke('5,7.4,1 13,9.6,1 20,13.6,.3'))));
    piece('nose', 'pink', both(spline('-.1,4! 2.2,4.4 -.1,7.2!')));
  },
});
