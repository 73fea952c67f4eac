import { defineMotif, limb, polygon, spline, stroke, unite } from '../../src/kit';

// A ridge tent seen from the corner, pegged out, with its flaps tied open.
export default defineMotif({
  title: 'Tent',
  tags: ['camping', 'camp', 'campsite', 'scouts', 'summer', 'backpacking', 'outdoors', 'a-frame'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'poles, ropes and inside',
      'brown',
      unite(
        polygon('36,16 60,72 12,68'),
        stroke('36,20,3 82,18'),
        limb('36,7,2.2 36,20'),
        limb('82,9,2 82,20'),
        stroke('36,11,1.2 19,35 1,56'),
        limb('-1,53,2.4 2.4,62,1.6'),
        stroke('82,12,1.2 97,31 112,48'),
        limb('113.6,45,2.2 110.6,53,1.6'),
      ),
    );
    const roof = piece('roof', 'orange', spline('36,13! 59,17.6 82,14! 91,38 105,60! 84,64 64,74! 49,48'));
    piece('roof shadow', 'rust', spline('82,13! 81,30 84,51! 70,56 56,64! 62,78! 110,62!'), roof);
    piece('hem', 'teal', stroke('60,72,7 82,62 106,57'), roof);
    piece('groundsheet', 'teal', polygon('16,68.4 41,56 52,57 59,72.4'));
    piece(
      'front',
      'yellow',
      spline('36,13! 48,46 65,74.6! 55,73! 52,59! 42,47 36,29! 30,45 20,56! 16,69! 5,68! 23,43'),
    );
    piece(
      'flap',
      'rust',
      unite(spline('35.6,28! 31,46 19.6,58! 15,53.6! 26,43'), spline('36.4,28! 41,48 52,61! 57.6,57! 46,45')),
    );
  },
});
