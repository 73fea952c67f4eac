import { circle, defineMotif, ellipse, leaf, limb, move, place, puff, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Girl on a Swing',
  tags: ['child', 'swinging', 'playground', 'summer', 'childhood', 'tree swing', 'daughter', 'play', 'granddaughter'],
  sizeIn: 18,
  scenery: ['branch', 'leaves'],
  draw(piece) {
    const head = { x: 27.6, y: 40.6, turn: -24, scale: 0.72 };
    piece(
      'leaves',
      'green',
      unite(
        stroke('56,5,1.6 70,9,1.6 80,8,1.4'),
        leaf(79, 8, 4, 13, 6),
        leaf(71, 9, 48, 13, 6),
        leaf(62, 7, 70, 12, 5.6),
        leaf(72, 8, -42, 12, 5.6),
        leaf(61, 6, -48, 11, 5),
      ),
    );
    piece('leaves', 'green', unite(leaf(22, 7, 118, 13, 6), leaf(22, 7, 64, 11, 5.4), leaf(22, 7, -60, 11, 5)));
    piece('branch', 'bark', stroke('8,5,5.6 24,7,5 44,4.6,4.2 60,6,3 76,9,1'));
    piece('far rope', 'bark', limb('46,3,1.4 61,67,1.4'));
    piece('far arm', 'dawn', unite(limb('38,51,3.8 48,48.4,3.2 54,42.4,2.4'), ellipse(55, 41.2, 2.4, 2.1)));
    const hair = piece(
      'flying hair',
      'rust',
      spline('28,33 20,33 13,37 3,35! 7,41 13,42! 7,45 0,45! 6,49.6 14,48.6! 9,54! 18,53 26,47'),
    );
    piece(
      'hair shine',
      'yellow',
      unite(stroke('23,37,2 14,40,2.2 7,38.6,0'), stroke('23,37,2 17,45,2.2 7,47.4,0')),
      hair,
    );
    piece('far leg', 'dawn', limb('60,64,7 71,64,5.2 77,68.6,4.8 84,74.6,2.8'));
    piece('near leg', 'dawn', limb('58,62,7.4 72,58,5.2 79,57.6,5 89,56,2.8'));
    piece(
      'shoe',
      'rust',
      unite(
        spline('87,54.4! 90,53 94,49.6 96,50.6 94,55 89.6,58.8 87.6,58!'),
        spline('84,72! 87,73 92,72.6 92.6,75 88,77 83,77.4 81.6,75!'),
      ),
    );
    piece(
      'face',
      'dawn',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), head),
        limb('29,45,4 33,51,4.4'),
      ),
    );
    piece('petticoat', 'white', puff('58,58 64,52 68,59 67,66 60,66', 9, 2.6));
    const dress = piece(
      'dress',
      'sea',
      spline(
        '29,51.6! 33,50 35,47! 41,51 47,56! 54,53 63,49! 66,54 66,60 65,67! 57,70 50,77 39,82! 35,78 29,78 24,73! 35,70 41,63! 34,58',
      ),
    );
    piece(
      'skirt fold',
      'aqua',
      unite(
        stroke('45,59,1.6 54,56.4,3 64,52,3.6'),
        stroke('45,59,1.6 54,63,3 65,62,0'),
        stroke('45,59,1.6 41,70,3 31,78,5'),
      ),
      dress,
    );
    piece(
      'sash',
      'yellow',
      unite(
        stroke('47,55.4,2.8 40.6,63.4,2.8'),
        stroke('41,63,2 33,64,3 26,62,3 19,65,0'),
        stroke('41,63,2 33,67.4,2.6 24,68.6,0'),
      ),
    );
    piece('swing seat', 'rust', limb('47,72.6,3 66,68.4,3'));
    piece('near rope', 'bark', limb('36,3.6,1.4 53,71,1.4'));
    piece('near arm', 'dawn', unite(limb('35,53,4 42.6,52,3.3 45.4,44,2.4'), ellipse(45.7, 42.4, 2.3, 2.4)));
    piece('puff sleeve', 'aqua', spline('30.6,52 34,49.4 38.4,50.4! 38.8,55.6! 34,56.6'));
    piece('bangs', 'rust', place(spline('9.6,-4! 7,-9 0,-11.4 -8,-9 -11,-1 -8,7 -3,7! -1,1 2,-4.6! 5,-3.6'), head));
    piece('closed eye', 'bark', place(move(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), 0.4, 0.4), head));
    piece('cheek', 'coral', place(circle(4, 5, 1.8), head));
  },
});
