import { circle, defineMotif, ellipse, intersect, limb, spline, stroke, subtract, unite, weld } from '../../src/kit';

// A calf blowing a fountain, with his tail flipped up.
export default defineMotif({
  title: 'Little Whale',
  tags: ['baby', 'nursery', 'ocean', 'sea', 'nautical', 'spout', 'animal', 'calf'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'spout',
      'aqua',
      weld(
        unite(
          spline('33,38! 29,26 23,22 17,24 13,20 17,14.6 26,15.6 33,25 36,38!'),
          spline('33,38! 33.6,22 30.6,11 34,4.6 40,6 41,13 37.4,24 36,38!'),
          spline('34,38! 39,25 47,17.6 55,18 57,23 53,26.6 46,25 41,29 37,38!'),
        ),
        0.6,
      ),
    );
    const body = spline(
      '4,62 10,44 26,34.6 45,36 59,47 67,59 75,61 80,55 80,48! 71,45 66,37 66,30! 75,32 82.6,39! 88,31 99,28! 99,37 95,44 88.6,48! 89.6,62 82,78 65,89 40,93 18,88 7,77',
    );
    piece('shadow', 'indigo', unite(body, spline('18,84! 15,92 17,98 25,96 32,88!')));
    piece('body', 'blue', subtract(body, spline('90,47! 86,61 78,73 64,80 50,82! 50,99! 99,99!')));
    const belly = intersect(spline('0,66! 12,70.6 25,72 35,69! 46,77 58,84 66,90! 50,99! 0,99!'), body);
    piece(
      'belly',
      'sky',
      subtract(
        belly,
        stroke('11,75,0 19,83,1.8 32,89,0'),
        stroke('21,76,0 30,83,1.8 44,88.6,0'),
        stroke('31,76,0 39,81.6,1.8 50,86,0'),
      ),
    );
    piece('smile', 'indigo', limb('5.4,68,1.4 14,71,2 25,72,2.4 35,68,1.6'));
    piece('flipper', 'aqua', spline('47,73 53,70 61,75 68,85 63,87.6 52,83'));
    piece('cheek', 'pink', ellipse(40, 65.4, 5, 4));
    piece('eye white', 'sky', ellipse(30, 57.4, 5.4, 6));
    piece('eye', 'indigo', subtract(ellipse(29.2, 57.8, 3.9, 4.5), circle(28.2, 56.2, 1.2)));
  },
});
