import {
  arc,
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  mirror,
  move,
  place,
  puff,
  scallops,
  spline,
  stretch,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Cupid',
  tags: ['valentine', 'cherub', 'love', 'bow and arrow', 'heart', 'romance', 'wings', 'valentines day'],
  sizeIn: 16,
  draw(piece) {
    const head = { x: 52, y: 22, turn: -2, scale: 1.15 };
    piece(
      'far wing',
      'mist',
      unite(spline('44,42 34,30 31,16 39,22'), feathers('39,34 34,20', 3, 206, 244, [12, 17], 6.4)),
    );
    piece(
      'wing feathers',
      'silver',
      unite(spline('42,46 28,40 20,24 34,28'), feathers('36,42 28,34 22,25', 5, 140, 216, [13, 21], 7, -1)),
    );
    piece(
      'wing top',
      'white',
      unite(spline('44,43 36,43 26,33 15,20! 26,24 36,29'), scallops('35,41 27,35 21,27', 4, 3.6)),
    );
    const farLeg = piece(
      'far leg',
      'dawn',
      weld(unite(limb('38,68,12 26,75,8.4! 18,70,7 12,66,4.4'), spline('13,63.8 9,63.6 6,68 4.6,73 7.6,74 12,69')), 1),
    );
    piece('far leg shadow', 'coral', stroke('14,70,0 25,79,3.4! 36,74,7'), farLeg);
    piece('bowstring', 'rust', stroke('78,15,.9 59,43,.9! 78,71,.9'));
    piece('bow arm', 'dawn', unite(limb('52,42,8 68,45,6.4 82,44,4.6')));
    piece(
      'bow',
      'rust',
      move(
        unite(...[1, -1].map(side => stretch(limb('86,0,3 86.6,9,2.8 81,19,2.2 77.6,27,1.7 80,31,1.7'), 1, side))),
        0,
        43,
      ),
    );
    piece('bow hand', 'dawn', ellipse(85, 44.6, 3.8, 3.4));
    piece(
      'body',
      'dawn',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), head),
        weld(
          unite(
            spline('47,30 54,32 56,42 56,53 53,63 44,71 34,68 35,57 40,46 42,38'),
            limb('43,68,13 52,79,9! 44,85,7.4 37,89,4.4'),
            spline('36,87 33,89.6 34.6,94 37.6,98.6 40.4,97.4 39.6,90'),
          ),
          1,
        ),
      ),
    );
    const drape = piece(
      'drape',
      'red',
      unite(spline('35,56! 44,60 55,60! 53,68 46,71 40,77! 32,73 30.6,64'), stroke('35,59,4 25,57,6 16,59,5 6,54,0')),
    );
    piece('drape fold', 'wine', stroke('30,60,0 41,66,3 54,63,0'), drape);
    piece('arrow', 'wine', stroke('56,42.6,1.4 97,42.6,1.4'));
    piece(
      'heart arrowhead',
      'red',
      place(mirror(spline('-.1,-2.6! 2.6,-5 5.4,-2.4 3.6,2 -.1,6!')), { x: 98, y: 42.6, turn: -90 }),
    );
    piece('arm shadow', 'coral', stroke('39.4,50,2 47,49.6,2.8 55.6,46.6,1.4'));
    piece(
      'drawing arm',
      'dawn',
      unite(limb('47,40,7.6 37,47,6.4! 47,46.4,6 57,44,4.4'), ellipse(59, 43.4, 3.4, 2.9, -24)),
    );
    const curls = piece('curls', 'gold', place(puff('7,-7 1,-10 -7,-8 -9.6,0 -7,4 -3,-1 1,-5', 13, 2.6), head));
    piece('curl', 'rust', place(unite(arc(-5, -4, 2.2, 20, 260, 1), arc(2, -8, 2, 20, 250, 1)), head), curls);
    piece('eye', 'wine', place(move(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), 0.6, 0.2), head));
    piece('cheek', 'coral', place(circle(3, 4.6, 1.9), head));
    piece('smile', 'red', place(stroke('5.8,6,.5 7.2,6.7,1 8.5,6.4,.8'), head));
  },
});
