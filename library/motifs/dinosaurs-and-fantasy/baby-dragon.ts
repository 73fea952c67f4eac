import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  place,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Baby Dragon',
  tags: ['dragon', 'fantasy', 'little', 'nursery', 'fairy tale', 'cute', 'wings', 'kids'],
  sizeIn: 12,
  draw(piece) {
    piece('wing', 'purple', spline('54,56! 59,42 69,31! 83,34 95,46! 87,46 83,53! 76,51 71,58! 65,57 60,65!'));
    piece(
      'wing bones',
      'gold',
      unite(
        stroke('54,58,4.6 60,42,3.4 69,31,3! 83,34,2.4 96,47,.6'),
        stroke('69,31,2.4 78,41,2 83,53,1'),
        stroke('69,31,2.4 71.6,45,2 71,58,1'),
      ),
    );
    piece(
      'horns',
      'gold',
      unite(stroke('36,16,8 38,6,5 44,-1,0'), stroke('47,18,9 55,10,5.6 58,0,0'), stroke('36,16,4 48,18,4')),
    );
    piece('tail barb', 'purple', place(spline('0,-13! 4,-5 8,2! 0,1! -8,2! -4,-5'), { x: 91, y: 71, turn: 14 }));
    piece('eye and smile', 'indigo', spline('11,29 24,26 36,17 46,24 44,39 26,42 13,38'));
    const body = weld(
      unite(
        spline(
          '8,32 11,25 17,23.6 22,23 28,14 39,10 50,14 56,25 54,37 51,45 57,55 64,68 66,84 60,96 42,98 28,94 23,80 26,64 33,51 31,46 20,44.6 11,40',
        ),
        stroke('58,87,18 75,91,11 87,84,7 91,70,3.6'),
        ellipse(20, 92, 11, 6.4, 32),
        limb('30,59,8 21,63,6.6 16,58,6'),
        leaf(52, 27, -22, 14, 7.6),
      ),
      1,
    );
    piece(
      'body',
      'aqua',
      subtract(
        body,
        ellipse(37, 25.4, 4, 4.8),
        ellipse(15.4, 30, 1.6, 1.2, -30),
        stroke('15,37,1 24,39.4,1.8 34,38.4,1.8 41,34.6,1'),
      ),
    );
    piece('eye glint', 'aqua', circle(35.8, 23.6, 1.5));
    piece(
      'tummy',
      'gold',
      subtract(
        spline('33,49! 41,53 46,66 47,82 41,95 30,93 23.6,80 26,64'),
        stroke('20,66,2 30,69,1.8 39,68,1'),
        stroke('20,76,2 30,79,1.8 39,78,1'),
        stroke('22,85,2 31,88,1.8 38,87,1'),
      ),
      body,
    );
    piece('arm', 'sea', unite(limb('51,57,9 46,66,7.4 38,63,6'), feathers('39,63 39.1,63', 3, 160, 250, 7, 3.6)));
    piece(
      'hind leg',
      'sea',
      unite(
        spline('47,83 53,74 63,75 67,85 63,96 54,100 42,100 40,94 48,92!'),
        feathers('45,96 45.1,96', 3, 165, 230, 10, 4.6),
      ),
    );
  },
});
