import {
  circle,
  defineMotif,
  ellipse,
  petal,
  polygon,
  rim,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Biplane',
  tags: ['airplane', 'plane', 'aircraft', 'vintage', 'barnstormer', 'pilot', 'flying', 'aviation', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    const bank = (shape: Region): Region => turn(shape, -9, 50, 45);
    piece('far lower wing', 'orange', bank(spline('62,49! 84,44 95,43.6 98,46 94,49 74,56!')));
    piece('far tire', 'black', bank(unite(ellipse(77, 68, 4.6, 5.8), stroke('70,54,1.8 77,68'))));
    piece('far struts', 'bark', bank(unite(stroke('88,15,1.4 87,46'), stroke('94,15,1.4 93,46'))));
    const fin = piece('tail fin', 'scarlet', bank(spline('4,38! 1,28 3,20 9,19 15,25 22,34!')));
    piece('rudder stripe', 'white', bank(stroke('5.4,14,3 8.6,38')), fin);
    piece('pilot', 'bark', bank(unite(circle(41, 32.6, 3.8), ellipse(40, 39, 5, 4))));
    piece('scarf', 'white', bank(stroke('44,36,2 37,35.4,2.4 31,32,2.6 26,31.6,0')));
    const body = piece(
      'fuselage',
      'scarlet',
      bank(spline('4,35! 20,33.6 34,36! 40,39 47,36! 62,35.6 75,37! 77,58! 60,58 36,51 5,40!')),
    );
    piece('belly shade', 'wine', rim(body, 0, -4));
    piece('side stripe', 'white', bank(stroke('12,38,0 40,44,2.6 68,46,4')));
    piece('tailplane', 'yellow', bank(spline('8,37! 21,39.6! 10,46 2,47 -2,44.6')));
    piece('landing gear', 'black', bank(stroke('55,57,1.8 60,73! 65,57')));
    const lower = piece('lower wing', 'yellow', bank(spline('42,51! 61,54.6! 36,66 24,69 15,67.6 14,64 24,59')));
    piece('lower wing edge', 'orange', rim(lower, -1, -1.8));
    piece(
      'near struts',
      'bark',
      bank(unite(stroke('25,24,1.6 24,63'), stroke('34,24,1.6 33,62'), stroke('55,20,1.4 57,37! 64,19! 66,37'))),
    );
    const upper = piece(
      'upper wing',
      'yellow',
      bank(spline('17,23 25,18.6 52,13.6 82,10 95,10.4 99,13.6 93,17 62,21 36,26 23,27')),
    );
    piece('upper wing edge', 'orange', rim(upper, -0.4, -1.8));
    piece(
      'wing band',
      'scarlet',
      bank(unite(polygon('25,15 31,14 46,27 40,28'), polygon('74,8 79,7 91,18 86,19'))),
      upper,
    );
    piece('tire', 'black', bank(ellipse(60, 73, 5.6, 6.6)));
    piece('hub', 'white', bank(ellipse(59.4, 73, 2.4, 3.1)));
    piece('cowling', 'silver', bank(weld(unite(ellipse(73, 47.4, 7.6, 11.4), ellipse(78, 47.6, 8, 11.4)), 12)));
    piece('engine', 'black', bank(ellipse(79.4, 47.6, 5.4, 8.6)));
    piece('propeller', 'tan', bank(unite(petal(82, 48, -106, 23, 5.4), petal(82, 48, 74, 23, 5.4), circle(82, 48, 2))));
    piece('spinner', 'scarlet', bank(spline('80,44.6 85,45.4 88.6,48.6! 84.6,51 80,51.2 78.6,48')));
  },
});
