import { circle, defineMotif, intersect, limb, place, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Family Holding Hands',
  tags: ['parents', 'children', 'mom', 'dad', 'together', 'reunion', 'adoption', 'love', 'walking'],
  sizeIn: 18,
  draw(piece) {
    const profile = spline(
      '-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5',
    );
    const father = { x: 22.6, y: 9, turn: 12, scale: 0.72 };
    const child = { x: 58, y: 46.6, turn: -16, scale: 0.62 };
    const mother = { x: 90, y: 14, turn: -14, scale: 0.68, flip: true };
    // The three are one silhouette under their clothes, which keeps the motif easy.
    piece(
      'family silhouette',
      'tan',
      unite(
        place(profile, father),
        limb('21.4,12,5.4 20,24,6'),
        limb('20,24,4 27,28,5 34,41,4.6 43,50,3.2'),
        limb('20,24,4 12,28,4 7,41,4.6 6.6,51,3.2 7,54.6,4'),
        circle(44.4, 51.6, 2.6),
        limb('44.4,51.6,2.6 49,57,3.2 56,58,3.6'),
        place(profile, child),
        limb('57.4,50,3.6 57,76,5'),
        limb('58,58,3.6 65,57.4,3.2 70.6,52,2.6'),
        limb('58,75,5.4 62.4,86,4.2 63.8,91,3.8 65.4,97.6,2.8! 69.6,97,2.6'),
        limb('55,75,5.4 54.6,86,4.2 52.6,90.4,3.8 49.6,95,2.8! 52.6,98.6,2.6'),
        circle(71, 51.4, 2.4),
        limb('71,51.4,2.6 79.6,41,3.6 85.4,28.6,4.6'),
        place(profile, mother),
        limb('91.6,18,4 92,28,4.6'),
        spline('84.6,27 92,24.6 99,27 95,42 96,70 90,70 89,42'),
        limb('98.4,28.4,4.6 102.6,41,3.6 108,49,2.6 110.4,51.6,3.2'),
        limb('94,66,6 100,82,5.4 104.6,96.6,3! 110.4,97,2.6'),
        limb('92,66,6 88,83,5.4 81,94,3! 85.4,98.8,2.6'),
      ),
    );
    piece(
      'trousers',
      'brown',
      unite(
        spline(
          '12.6,49! 27.4,49! 30,60 33.8,72 35.4,83 37.6,94! 31.6,95.6! 27.6,85 25,75 20.6,65! 17.8,77 12,86 7,93.6! 2,90! 6,81 9.8,73 11,60',
        ),
        spline('31.6,94! 37.4,94! 42.6,95.4 43.4,97.6! 32.4,99.6!'),
        spline('2.4,89! 7,92! 8.6,96 12,98 11.6,100! 6,100! 0,93!'),
      ),
    );
    piece(
      'shirt',
      'blue',
      spline(
        '17,17! 21,20 24.4,19! 29,23 35,34! 29.4,37.6! 27.8,35! 27.6,44 28.6,52! 20,53.6 11.4,51.6! 13.2,42 13,35! 12,37.4! 5.4,35! 9.6,23',
      ),
    );
    piece(
      "child's dress",
      'gold',
      spline(
        '51,55! 55,54 58,55.6 60.6,54.2 63.6,55.4! 63.6,60.4! 61.6,61! 61.6,65 65,71 68,76! 61,79.6 53,80 42,76! 48.6,71 53,65 53,61! 50.6,60.4!',
      ),
    );
    const dress = piece(
      "mother's dress",
      'scarlet',
      spline(
        '85,26! 88,25! 91.6,29.6 96,25! 99,26! 98,34 96.4,42 100,53 102.6,66 107,80! 98,83 89,81 80,82 70,75! 78,66 83.6,53 87.4,42 85,34',
      ),
    );
    piece(
      'sash',
      'gold',
      unite(
        stroke('87,42,3 96.8,42,3'),
        intersect(dress, unite(stroke('90,42,1.4 86,62,3.6 77,79,0'), stroke('93,42,1.4 94,58,3.4 91,73,0'))),
      ),
    );
    piece(
      "mother's hair",
      'brown',
      place(spline('8.6,-4.6! 5,-10.8 -4,-11.6 -11,-5 -14,4 -19,10 -24,10! -19,17 -10,17 -3.6,9 -.6,-1'), mother),
    );
    piece(
      "child's hair",
      'brown',
      place(
        unite(
          spline('8.6,-4.6! 5,-11 -4,-11.6 -10,-4 -7,6! -2,2 1,-3'),
          spline('-7,-8! -14,-11 -20,-7 -26,-7! -20,-1 -13,-2 -8,-3!'),
        ),
        child,
      ),
    );
    piece(
      "father's hair",
      'brown',
      place(spline('9.4,-6! 6,-11.6 -4,-11.6 -9.8,-4 -7,6! -3.6,1! -1.6,0! 0,2! 2,-5!'), father),
    );
  },
});
