import { circle, defineMotif, ellipse, leaf, polygon, rectangle, spline, stroke, unite, weld } from '../../src/kit';

// A chestnut mare arches her neck down to her long-legged foal.
export default defineMotif({
  title: 'Mare and Foal',
  tags: ['horse', 'foal', 'colt', 'mother and baby', 'pony', 'ranch', 'farm', 'spring', 'equestrian'],
  sizeIn: 20,
  pack: '2027-05',
  draw(piece) {
    piece('tail', 'brown', spline('13,27! 6,29 2,39 2,52 -3,64! 2,62! 1,70! 8,60 9,46 12,36!'));
    const farLegs = piece(
      'far leg',
      'brown',
      unite(
        stroke('24,42,12 25,53,7 22,62,4.2! 24,70,2.7 25,76,3.3 26.6,80,3.6'),
        stroke('48,44,9 47,56,5 46.6,64,3.8 46,71,2.6 46,76,3.3 47,80,3.6'),
      ),
    );
    piece('far ear', 'brown', leaf(76, 10, -62, 8, 3));
    const mare = piece(
      'mare',
      'rust',
      weld(
        unite(
          spline(
            '75,8 80,12 83,20 86.6,29 86,33 82,33.6 78.6,28 73,24 70,20! 64,27 61,37 59,45 52,51 40,53 28,50 16,47 10,38 11,29 20,24.6 32,27 42,26 50,20 57,11 66,7',
          ),
          stroke('19,37,17 18,49,11 14,57,5.8 11.6,62,4.6! 11.6,69,2.9 11.6,76,3.5 13,81,3.8'),
          stroke('54,42,11 54.6,54,6 55,62,3.8 55.2,65,4.1 55,70,2.8 55,76,3.5 56.4,81,3.8'),
          leaf(73.6, 10, -88, 9, 3.6),
        ),
        1,
      ),
    );
    piece(
      'mare shade',
      'brown',
      unite(
        spline('27,38! 31,45 40,48 49,45! 50,54! 36,57 22,53! 25.4,46'),
        spline('72,15! 73.6,21 79,26! 76,30! 66,32 60,42! 61,30 66,21'),
      ),
      mare,
    );
    piece(
      'coat light',
      'orange',
      unite(
        spline('13,37! 15,30 22,27.6 31,30! 22,32 17,41! 16.4,36!'),
        spline('62,17! 55,24 51,33 53,42! 56,33 57,26'),
      ),
    );
    piece(
      'mane',
      'brown',
      spline(
        '80,14! 77,8 68,4.6 57,8 49,17 40,26! 47,25! 46,29! 53,22! 53,26! 59,16! 60,20! 65,12! 67,15! 71,10! 75,11',
      ),
    );
    piece('sock', 'parch', polygon('6,72 16,70 16,82 6,82'), mare);
    piece('muzzle', 'brown', circle(85.4, 33, 4.6), mare);
    piece('blaze', 'parch', stroke('80,14,0 82,19,2.4 85.6,28,1.6'), mare);
    piece('foal tail', 'brown', spline('98,49! 103,48 107,53 107,61! 104,58! 102,60! 101,54'));
    const foalFarLegs = piece(
      'foal far leg',
      'bark',
      unite(
        stroke('80,56,5 80.6,64,3 81,69,3 81.4,74,2 81.4,80,2.8'),
        stroke('92,55,7 91,63,4 93,68,3! 91.6,74,2 90.6,80,2.8'),
      ),
    );
    piece('foal mane', 'brown', spline('71,35! 76,36! 76,38! 80,40! 79.6,42! 83,45! 82,46! 85,49! 76,49!'));
    const foal = piece(
      'foal',
      'tan',
      weld(
        unite(
          spline(
            '70,35.6 65,37 61,40.6 57,43 57,46.4 61,46.6 67,45.6 69.6,45! 71.6,51 73,58 79,61 88,59.6 96,58 100,53 96,48 88,48.6 81,48 77,42 74,37.4',
          ),
          stroke('76,55,6.4 75,63,3.5 74,69,3.3 73.2,74,2.1 72.6,78,2.6 71.8,81,3'),
          stroke('95,53,9 96.6,61,5 100,68,3.3! 100.6,74,2.1 101,78,2.6 100.6,81,3'),
          leaf(71, 38, -52, 8, 3.2),
        ),
        0.8,
      ),
    );
    piece('foal light', 'sand', spline('73,44! 78,50 88,50.6 95,50 97,54! 91,53 82,55 76,53'), foal);
    piece('foal muzzle', 'bark', circle(56.6, 45, 3.2), foal);
    piece('foal star', 'parch', leaf(67, 37, 145, 8, 2), foal);
    piece('hoof', 'black', rectangle(0, 78, 120, 5), unite(mare, foal, farLegs, foalFarLegs));
    piece('eye', 'black', unite(ellipse(78, 17.4, 1.5, 1.1, 50), ellipse(66.4, 40.6, 1.3, 1.1, -20)));
  },
});
