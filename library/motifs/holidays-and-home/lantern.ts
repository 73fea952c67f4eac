import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  polygon,
  rectangle,
  rim,
  ring,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A hurricane lantern, known by its glowing globe, side tubes and wire bail.
export default defineMotif({
  title: 'Lantern',
  tags: ['hurricane lamp', 'oil lamp', 'kerosene', 'light', 'camping', 'cabin', 'flame', 'cozy', 'red'],
  sizeIn: 14,
  pack: '2027-02',
  draw(piece) {
    piece('bail', 'char', limb('-22,36,1.5 -24,18 -15,2 0,-3 15,2 24,18 22,36'));
    piece('lifting ring', 'char', ring(0, 11, 4, 1.5));
    const tubes = piece('side tube', 'red', mirror(limb('8,27,4.4 18,29 22,37 23,60 22,80 17,88')));
    piece('tube shadow', 'wine', rim(tubes, -1.7, 0), rectangle(-30, 34, 60, 50));
    const globe = piece('globe', 'orange', mirror(spline('-.1,35! 9,35! 13,45 17,58 15,69 9,76! -.1,76!')));
    piece('glow', 'gold', ellipse(0, 58, 14, 20), globe);
    piece('halo', 'yellow', ellipse(0, 60, 9.6, 14));
    piece('flame', 'scarlet', leaf(0, 72, -90, 23, 8.6, -1.2));
    piece('flame heart', 'white', leaf(0, 72, -90, 13, 4, -0.6));
    piece('glass shine', 'white', stroke('-7,41,0 -11,50,2.2 -13,60,0'));
    piece('burner', 'bark', spline('-7,77! -5,71.6 0,70 5,71.6 7,77!'));
    const chimney = piece(
      'chimney',
      'red',
      unite(mirror(spline('-.1,14! 7,15.4 12,20! 8,21! 8,30! 13,34 14,38! -.1,39!'))),
    );
    piece('chimney shadow', 'wine', polygon('4,12 16,12 16,40 7,40 4,30'), chimney);
    piece('vent', 'black', unite(...[-4.4, 0, 4.4].map(x => rectangle(x - 1, 23, 2, 5, 1))));
    const tank = piece('tank', 'red', mirror(spline('-.1,75.4! 12,75! 12,81! 21,84 25,90 25,99! -.1,101!')));
    piece('tank shadow', 'wine', spline('6,74! 28,74! 28,102! 14,102! 14,90 6,82!'), tank);
    piece('tank shine', 'coral', stroke('-8,84.6,0 -17,88,3 -20,96,0'));
    piece(
      'brass trim',
      'gold',
      unite(limb('-26,99,2.8 0,101 26,99'), limb('-12,81,1.6 0,81.8 12,81'), limb('-12,20,1.8 0,20.6 12,20')),
    );
    piece('filler cap', 'gold', circle(4, 91, 3.4));
  },
});
