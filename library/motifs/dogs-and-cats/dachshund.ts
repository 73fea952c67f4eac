import { circle, defineMotif, ellipse, grow, leaf, limb, spline, stroke, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Dachshund',
  tags: ['dog', 'wiener dog', 'sausage dog', 'doxie', 'puppy', 'hound', 'pet', 'canine', 'red'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'brown',
      weld(
        unite(
          limb('32,50,8 27,58,5.6 25,63,5'),
          ellipse(22.6, 64, 4.6, 2.3),
          limb('77,46,10 75,55,6.4 77,59,4.6 75,64,4.2'),
          ellipse(73, 64.6, 4.2, 2.1),
        ),
        0.8,
      ),
    );
    const body = piece(
      'body',
      'rust',
      weld(
        unite(
          spline(
            '1,15! 8,13 14,10.6 18,6 25,4.4 31,8 34,17 39,26 48,30 64,30 78,29.6 87,33 90,42 86,49 75,48 64,51 50,56 36,57 27,53 22,44 22,34 21,25! 14,23.6 6,21.6 2,19',
          ),
          limb('38,46,13 39,56,8 37,63,5.6'),
          ellipse(34.6, 65, 5.2, 2.5),
          limb('83,41,14 84,51,10 90,57,5.2 90,64,4.6'),
          ellipse(88, 65.2, 4.6, 2.3),
          stroke('85,34,6 93,30,4 98,22,2.8 99,13,0.4'),
        ),
        1.2,
      ),
    );
    piece('back shadow', 'brown', stroke('33,13,0 38,25,4 48,30,6 64,30,7 79,29,6 89,30,3 96,22,0'), body);
    piece(
      'side highlight',
      'orange',
      spline('42,35! 54,36 66,35.6 76,34.6! 70,39 64,41! 65,42.6! 57,43! 58,45! 48,41'),
    );
    piece('belly shadow', 'brown', spline('44,46! 46,52! 58,49.6 73,45! 76,40! 77,47 80,53! 43,61! 43.4,54'), body);
    piece(
      'chest',
      'orange',
      unite(spline('18,28! 25,30 29,40 30,50! 24,52 18,44'), tufts('25,37 27,45', 2, 56, 66, 9, 3.6)),
      body,
    );
    piece(
      'paw',
      'orange',
      unite(
        spline('28,62! 34,59 37,60.6! 40,58! 44,69! 28,69!'),
        spline('82,62! 88,58! 89.6,60.6! 94,58! 95,69! 82,69!'),
      ),
      body,
    );
    piece(
      'toe',
      'brown',
      unite(leaf(31.6, 67.4, -70, 3.2, 0.9), leaf(34.4, 67.6, -76, 3.2, 0.9), leaf(86, 67.4, -70, 3, 0.9)),
    );
    piece('thigh highlight', 'orange', leaf(82, 35, 78, 16, 6, -1.4));
    piece('muzzle', 'orange', spline('0,16! 9,15 15,15.4 21,17 23,22 21,27! 0,24!'), body);
    piece('collar', 'aqua', stroke('20,32,3.2 30,30.6,3.2 39,24,3.2'), grow(body, 0.5));
    piece('tag', 'yellow', circle(21.6, 35, 2.2));
    piece('mouth', 'brown', stroke('3,19.4,0.7 10,20.6,0.9 15,20.2,0.9 17.6,18.4,0.4'));
    piece('nose', 'black', spline('-.6,15 2,13.8 4.6,14.4 4,17 1.4,18'));
    piece('eyebrow', 'orange', ellipse(18.6, 8.4, 2.2, 1, -20));
    piece('eye', 'black', spline('15.6,13! 17,10.6 19.6,10.4 21,12.4! 18.6,14'));
    piece('eye glint', 'white', circle(17.8, 11.6, 0.6));
    const ear = piece('ear', 'brown', spline('24,7.6 29,6.4 34,11 37,21 35,30 30,32 25.6,27 23.6,17'));
    piece('ear highlight', 'bark', leaf(27, 9, 80, 20, 5, 0.6), ear);
  },
});
