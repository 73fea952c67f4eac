import {
  arc,
  circle,
  defineMotif,
  limb,
  mirror,
  place,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A desk globe turned to the Atlantic, in a brass meridian on a turned wooden foot.
export default defineMotif({
  title: 'School Globe',
  tags: ['globe', 'world', 'earth', 'geography', 'map', 'classroom', 'teacher', 'travel'],
  sizeIn: 14,
  pack: '2027-09',
  draw(piece) {
    const foot = piece(
      'foot',
      'bark',
      mirror(spline('49.9,74! 53,74! 53,79 55.6,82 53.4,86 58,91 69,94 73,98 68,102 49.9,104!'), 50),
    );
    piece('foot shadow', 'brown', rim(foot, -3, -3));
    piece('foot shine', 'gold', stroke('48,87,0 43,93,2.6 32,97.6,0'));
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 39, turn: 22 });
    piece(
      'meridian',
      'gold',
      tilted(
        weld(
          unite(arc(0, 0, 37.4, -95, 95, 4.4), limb('0,-42,2.8 0,41'), circle(0, -43, 2.8), circle(0, 42, 2.4)),
          0.6,
        ),
      ),
    );
    piece('meridian shine', 'yellow', tilted(arc(0, 0, 37.4, -80, -14, 1.5)));
    const earth = piece('ocean shade', 'deep', circle(50, 39, 32.6));
    const lit = piece('ocean', 'sea', circle(45, 35, 31.6), earth);
    piece('ocean shine', 'aqua', stroke('21,38,0 23,49,3.6 31,60,0'));
    const americas = spline(
      '22,20! 32,9 43,8! 41,13 44,16! 47,12! 51,18! 45,22 41,27 41.4,32! 38,29 33,30 33,35 37,35! 39,40! 44,38.6 50,42 57,47! 54,55 48,60 44,69! 41,66 41.6,55 37,48 38,42.6! 30,38 25,30',
    );
    const africa = spline(
      '66,11! 84,22 86,46 77,57 72,61! 70,53 69,45 62,43.6 59,38 62,31 68,29 76,30! 73,25.6 67,25 62,27.6! 61,23 65,20 63,16',
    );
    for (const land of [americas, africa]) piece('continent', 'lime', soften(land, 0.5), earth);
    piece('continent shade', 'moss', subtract(africa, lit), earth);
    piece('desert', 'yellow', spline('56,36! 62,28.6 76,29.6! 76,36 71,35.6 66,38'), africa);
    piece('mountains', 'moss', stroke('29,16,0 29,25,4 31,35,0'), americas);
    piece('rain forest', 'moss', spline('40,44 46,42.6 52,47 47,50 44,58! 42,50'));
    piece('island', 'lime', spline('49,4! 62,6! 58,11 54,14 52,10'), earth);
  },
});
