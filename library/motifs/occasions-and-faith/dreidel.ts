import { defineMotif, intersect, limb, polygon, soften, spline, stroke, turn, unite } from '../../src/kit';

// In mid-spin, showing nun on the right and gimel on the left.
export default defineMotif({
  title: 'Dreidel',
  tags: ['hanukkah', 'chanukah', 'jewish', 'spinning top', 'sevivon', 'judaica', 'gimel', 'game'],
  sizeIn: 11,
  pack: '2027-12',
  draw(lay) {
    // Drawn upright, and laid at a tilt.
    const piece: typeof lay = (name, fabric, shape, clipTo) => {
      lay(name, fabric, turn(clipTo ? intersect(shape, clipTo) : shape, 16));
      return shape;
    };
    piece('shaded side', 'indigo', soften(spline('20,28! 48,22! 80,28! 80,68! 68,85 50,101! 32,85 20,68!'), 2));
    piece('lit side', 'blue', soften(polygon('20,28 52,34 52,78 20,68'), 1.6));
    piece('lit point', 'blue', soften(spline('21.6,71! 52,80.6! 50,101! 33,86'), 0.8));
    piece('top', 'sky', soften(polygon('18.6,28 48,17 81.4,28 52,39'), 1.4));
    const handle = piece('handle', 'gold', limb('50,26,8 50,12,7 50,1,9'));
    piece('handle shine', 'white', stroke('48.6,-1,0 48.2,5,2.4 48.6,20,0'), handle);
    piece(
      'gimel',
      'white',
      unite(stroke('30,42,4.6 38,44.6,4.6! 40,49,4 40.6,59,3.8 43,69,4'), stroke('40.4,57,3 36,62,4 27.6,62.6,4.6')),
    );
    piece('nun', 'white', stroke('64,45.4,4.6 70,43.4,4.2! 70,64,4.2! 60,67.4,4.6'));
    piece(
      'spin line',
      'gold',
      unite(stroke('28,89,0 26,97,2.8 42,104,3.4 58,104,0'), stroke('64,101,0 76,94,3.2 77,84,0')),
    );
  },
});
