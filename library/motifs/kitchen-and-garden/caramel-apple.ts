import { defineMotif, ellipse, grow, intersect, limb, mirror, spline, stroke, turn, unite } from '../../src/kit';

// A red apple dipped to its shoulders, with a bow on its stick.
export default defineMotif({
  title: 'Caramel Apple',
  tags: ['candy apple', 'toffee apple', 'halloween', 'fall', 'autumn', 'fair', 'treat', 'sweets'],
  sizeIn: 11,
  pack: '2027-10',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 7));
      return shape;
    };
    const apple = piece(
      'apple',
      'red',
      spline('50,42 63,36.6 78,42 86,59 81,80 66,94 50,96 34,94 19,80 14,59 22,42 37,36.6'),
    );
    const dipped = intersect(grow(apple, 1.2), spline('8,53! 22,55 36,62 52,60 66,61 80,54 92,52! 92,104! 8,104!'));
    piece('puddle', 'gold', spline('16,100 27,93 70,88 85,90 85,95 72,99 58,102.6 40,103 25,104.6'));
    piece('caramel shade', 'rust', dipped);
    piece('caramel', 'gold', ellipse(43, 59, 36, 32), dipped);
    piece('caramel shine', 'parch', stroke('20,60,0 23.6,72,4.4 33,84,0'));
    piece('apple shine', 'parch', stroke('25,49,0 30,43.6,3 39,41.6,0'));
    piece('dimple', 'rust', stroke('39,44,0 50,47.6,4.6 61,44,0'));
    piece('stick', 'tan', limb('50,-2,5.4 50,45,4.6'));
    piece(
      'bow',
      'red',
      mirror(unite(spline('49,20! 58,12 66,11 67,19 60,23'), spline('49,20! 57,23 64,31! 59,30.6! 57,35! 53,27')), 50),
    );
    piece('knot', 'gold', ellipse(50, 20.4, 3.8, 4.4));
  },
});
