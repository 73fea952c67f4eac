import { circle, defineMotif, limb, mirror, move, place, rim, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Red Crab',
  tags: ['beach', 'claws', 'shellfish', 'crustacean', 'seaside', 'tide pool', 'summer', 'cancer'],
  sizeIn: 14,
  draw(piece) {
    for (const line of [
      '20,50,5 35,46,4.6! 45,51,3.4! 50,61,0',
      '20,55,5 34,56,4.6! 42,64,3.4! 43,75,0',
      '17,59,5 29,65,4.4! 34,74,3.2! 32,84,0',
      '12,62,5 20,71,4.2! 22,79,3! 17,87,0',
    ])
      piece('leg', 'rust', mirror(stroke(line)));
    piece(
      'leg highlight',
      'orange',
      mirror(
        unite(
          stroke('20,49,2 35,45,2! 45,50.4,0'),
          stroke('20,54,2 34.4,55,2! 42.4,63.4,0'),
          stroke('18,58,2 29.6,64.2,2! 34.6,74,0'),
          stroke('13,61,2 20.8,70.4,1.8! 22.6,79,0'),
          stroke('20,48,3 19,56 13,62'),
        ),
      ),
    );
    for (const pose of [{ turn: 0 }, { flip: true, turn: 7 }]) {
      const posed = (shape: Region): Region => place(move(shape, 0, -44), { ...pose, y: 44 });
      piece('arm', 'red', posed(limb('17,44,6 32,37,7! 35,28,6')));
      piece('pincer', 'wine', posed(spline('30,24! 21,22 14,15! 22,17 30,16!')));
      const claw = piece('claw', 'scarlet', posed(spline('37,31 42,23 39,12 29,5.6 15,8! 23,10 27,14.6 27,22 31,30')));
      piece('claw highlight', 'coral', posed(stroke('38,27,0 37.6,17,4 30,9,2.6 21,7.6,0')), claw);
    }
    piece('eye stalk', 'red', mirror(limb('5,38,2.6 6.4,30,2.4')));
    const shell = piece(
      'shell',
      'scarlet',
      mirror(
        spline(
          '-.1,35! 8,35.6 14,35! 15.6,37.6! 20,37.6! 20.6,40.6! 25,41.6! 24.6,44.4! 30,48! 23,53 17,62 9,66.6 -.1,67.6!',
        ),
      ),
    );
    piece('shell shadow', 'wine', rim(shell, 0, -3.4));
    piece('shell highlight', 'coral', mirror(spline('-.1,38! 10,39 18,42 22,47! 15,45 11,47! 6,44 -.1,46!')));
    piece(
      'shell marking',
      'wine',
      mirror(unite(stroke('12,49,0 7,53,1.8 7,60,0'), stroke('20,49,0 15,52,1.6 13,57,0'))),
    );
    piece('eye', 'black', mirror(circle(6.5, 29.4, 2.4)));
    piece('eye glint', 'white', unite(circle(-5.9, 28.7, 0.7), circle(7.1, 28.7, 0.7)));
  },
});
