import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  rectangle,
  rim,
  spline,
  stroke,
  unite,
  wedge,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Boy Fishing',
  tags: ['child', 'fisherman', 'fishing pole', 'angler', 'lake', 'summer', 'straw hat', 'dock', 'grandson'],
  sizeIn: 18,
  scenery: ['dock', 'dock post'],
  draw(piece) {
    const head = { x: 28, y: 27, turn: 10, scale: 0.8 };
    piece('dock post', 'brown', unite(rectangle(7, 60, 6, 32, 1), rectangle(31, 70, 6, 22, 1)));
    piece('dock', 'bark', rectangle(2, 66.6, 42, 5, 0.8));
    piece(
      'far leg',
      'bark',
      weld(
        unite(
          limb('48,66,5.4 54,74,5 58,80,3.2'),
          spline('56,80! 58.6,78.2! 61.4,78.6 65.6,77.6 66,79.2 61.6,81.4 58,83.2'),
        ),
        0.6,
      ),
    );
    piece('far pant leg', 'indigo', stroke('28,60,10 44,60,9 49,63,8.4 53,71,7.6'));
    piece(
      'near leg',
      'tan',
      weld(
        unite(
          limb('45,68,5.6 45,78,5.2 44.6,86,3.2'),
          spline('43,85! 46.2,85! 48.6,87.6 53,90 52,91.4 47,90.2 42.6,88.8'),
        ),
        0.6,
      ),
    );
    piece(
      'face',
      'tan',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), head),
        limb('26,31,4.6 25,38,5'),
      ),
    );
    const shirt = piece('shirt', 'red', spline('21,35! 25,37 29,36.6! 32,44 32,58! 15,58! 15.6,45'));
    piece('shirt shadow', 'wine', rim(shirt, 3, 0));
    const overalls = piece(
      'overalls',
      'blue',
      unite(
        spline('14.6,53! 24,53 28,44! 32,43.6! 33.6,51 34,56! 44,57.4 49.4,62 49.6,75! 40.6,75! 40,67.6! 22,68 15,64'),
        stroke('30,46,2.4 28,39,2.4 24,36.4,2.4'),
      ),
    );
    piece('overall shadow', 'indigo', spline('13,52! 17,53! 20,61 30,64 43,63! 43,77! 12,72!'), overalls);
    piece('rolled cuff', 'sky', rectangle(39.8, 73, 10.6, 3.6, 1));
    piece('fishing line', 'indigo', stroke('91,13,.8 91,60,.8'));
    piece('fishing pole', 'brown', stroke('33,57,2 54,37,1.8 74,20,1.4 91.6,13,1'));
    piece('arm', 'tan', unite(limb('24,43,5 29.6,51,4.2! 39,50.6,3'), ellipse(40.6, 50, 3, 2.4, -36)));
    piece('sleeve', 'red', spline('19.6,41 23,38.4 27,40.6 30,45.6! 23.6,49.6!'));
    piece('hair', 'brown', place(spline('9,-3! 6,-9 -6,-9 -10.6,-1 -9,5 -6,7.4! -4,2! -1.6,0! .4,2! 2,-3!'), head));
    piece('eye', 'brown', place(ellipse(5.6, 0.6, 0.9, 1.3), head));
    const hat = { x: 27.4, y: 21.6, turn: -8 };
    const straw = piece(
      'straw hat',
      'gold',
      place(spline('-16,2! -9,-2.4! -7,-9 0,-11.4 6.6,-9 8.6,-2.6! 17,-1.6! 10,1.8 -3,2.6'), hat),
    );
    piece('hatband', 'red', place(stroke('-9.4,-3.8,2.6 0,-3,2.6 9,-4,2.6'), hat), straw);
    const fish = piece(
      'fish',
      'blue',
      unite(
        spline('91,57! 95.6,63 95.6,71 91,79! 92,87! 87.6,83! 81.6,83.6! 87.6,77.6! 87,70 86.6,63'),
        leaf(94, 66, 60, 8, 3.4),
      ),
    );
    piece('fish belly', 'sky', spline('89,62! 90.6,69 88.6,78! 83,70'), fish);
    piece('fish eye', 'indigo', circle(92, 62, 0.9));
    piece('bobber', 'sky', circle(91, 44, 2.8));
    piece('bobber cap', 'red', wedge(91, 44.2, 3, 180, 360));
  },
});
