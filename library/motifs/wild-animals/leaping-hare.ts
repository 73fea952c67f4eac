import { defineMotif, intersect, leaf, limb, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Leaping Hare',
  tags: ['jackrabbit', 'rabbit', 'bunny', 'running', 'jumping', 'meadow', 'easter', 'spring', 'brown'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'far legs and ear',
      'brown',
      unite(
        spline('26,38 40,38 38,48 30,54 21,57.6 14,64.6 7,68.6 3.6,68! 7,64.6 12,60.6 17,53! 24,48'),
        limb('32,42,6 50,36,6 68,36,8 76,45,4.6 83,49,2.6 87,51.6,3.2 90,53,1.8'),
        stroke('68,36,4 83,18,4'),
        leaf(84, 19, -126, 30, 7, 1.4),
      ),
    );
    piece('tail', 'parch', leaf(25, 36, -148, 15, 8, -1.6));
    const hare = piece(
      'hare',
      'tan',
      weld(
        unite(
          spline(
            '20,38 27,29 40,25 55,25 67,24 75,19 80,14.6 87,14 94,18.6 97.6,23.4 95,26.6 87,28 81,32 76,39 66,43 54,42 43,42 35,47 24,47',
          ),
          limb('32,37,19 24,45,11 11,45,4.8'),
          limb('11,45,4.8 4,50.6,3.2 -1,53.6,3.8 -4.6,55,2'),
          limb('69,35,10 79,38,5.6 89,37.6,2.8 94,38.6,3.4 97.6,40,1.8'),
          leaf(84, 18, -153, 33, 8, 1.6),
        ),
        1,
      ),
    );
    piece(
      'back and ear',
      'rust',
      unite(
        intersect(
          spline(
            '17,42! 20,24 50,18 72,19! 75.7,16.8 80,16! 77,23 68,29 58,33! 59.2,31 61,29.6! 53.6,30.6 47,34! 48.2,31.7 50,30! 37,34 29,43! 28.8,38.9 30,35!',
          ),
          hare,
        ),
        leaf(80, 17, -152, 24, 3.6, 1.4),
      ),
    );
    piece(
      'bib and belly',
      'parch',
      spline('99,25! 90,25 83,27 77,33 68,38.6 56,38.6 47,39.4 40,44! 64,46 72,41.4! 77,35.6 84,32! 92,30'),
      hare,
    );
    piece('eye', 'black', spline('85.6,19! 88.6,18.2 90.4,21! 87.2,21.4'));
  },
});
