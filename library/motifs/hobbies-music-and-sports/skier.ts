import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  polygon,
  radial,
  soften,
  spline,
  stroke,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Crouched for speed, with poles tucked back and a scarf flying.
export default defineMotif({
  title: 'Downhill Skier',
  tags: ['sport', 'skiing', 'ski', 'winter', 'snow', 'alpine', 'slope', 'mountain'],
  sizeIn: 16,
  scenery: ['snow spray', 'spray light'],
  draw(piece) {
    const downhill = (shape: Region): Region => turn(shape, 18);
    const spray = unite(
      stroke('36,87,3 20,83,7 6,74,6 2,64,3 8,60,0'),
      stroke('34,86,2 23,78,5 17,68,3.4 20,61,0'),
      stroke('30,88,3 10,87,6 -4,82,5 -11,74,0'),
    );
    piece('snow spray', 'sky', downhill(spray));
    piece('spray light', 'white', downhill(stroke('28,85,0 18,82,3.4 6.6,74.6,3 2.4,66,0')));
    piece('far pole', 'indigo', downhill(unite(limb('84,37,1.3 22,22'), ellipse(27, 23.2, 1, 3.2, 14))));
    piece('far ski', 'red', downhill(limb('14,81,2.6 60,81 88,81 96,79 100,75,1.6')));
    piece('far leg', 'indigo', downhill(limb('40,48,15 61,57,11! 53,73,7.6')));
    const boot = soften(polygon('43,74 52,77 50,81.4 57,83.6 57,87 40,87 40,81'), 1);
    piece('far boot', 'indigo', downhill(move(boot, 8, -6.6)));
    piece('far sleeve', 'red', downhill(limb('62,30,8 71,39,7 81,37,5.4')));
    piece('far mitten', 'indigo', downhill(ellipse(84, 36.6, 4, 3.6)));
    piece('near ski', 'scarlet', downhill(limb('4,88,3 50,88 82,88 90,86 95,81.6,1.8')));
    const leg = piece(
      'near leg',
      'blue',
      downhill(spline('31,40! 44,43 53,53 60,61 59,67 52,79! 42,76! 46,69 48,64.6! 37,60 28,53 27.6,45')),
    );
    piece('leg stripe', 'white', downhill(stroke('33,47,0 44,55,2.2 54,63,2.2 47.6,76,1.4')), leg);
    piece('near boot', 'indigo', downhill(boot));
    piece(
      'scarf tails',
      'gold',
      downhill(unite(stroke('63,23,3.4 53,17,4.6 44,17,5 35,12,5.6'), stroke('63,23,3 56,13,4 49,9,4.4 45,5,4.6'))),
    );
    const jacket = piece(
      'jacket',
      'scarlet',
      downhill(spline('28,43! 35,32 47,24.6 60,22 68,28 66,38 55,44 44,51! 36,45')),
    );
    piece('jacket shade', 'wine', downhill(spline('28,43! 31,39! 42,43 50,35 58,30 68,33! 62,50! 42,54!')), jacket);
    piece('face', 'dawn', downhill(spline('64,14! 77,11! 78,16 80,20! 78,21! 77,25 73,27 66,24')));
    piece('scarf', 'gold', downhill(limb('62,21.6,5 66,26.4 71,28.6,4')));
    piece('pompom', 'gold', downhill(unite(circle(62, 2, 2.6), radial(circle(62, -0.4, 1.6), 7, 62, 2))));
    piece('hat', 'blue', downhill(spline('61.4,18! 61,9 66,3.6 73,4.4 77.6,11!')));
    piece('hat band', 'white', downhill(limb('62,17,3.6 69,12.4 77,10.4')));
    piece('goggles', 'indigo', downhill(unite(limb('64,19,1.8 73,16'), limb('73,16.2,4.6 77.4,15.2'))));
    piece('near pole', 'indigo', downhill(unite(limb('75,50,1.4 8,34'), ellipse(14, 35.4, 1.1, 3.6, 14))));
    piece('near sleeve', 'scarlet', downhill(limb('58,30,10 58,44,8! 70,48.4,6')));
    piece('sleeve stripe', 'white', downhill(stroke('53.4,35,2.6 58,36 62.6,35')));
    piece('near mitten', 'indigo', downhill(unite(ellipse(73.6, 49.6, 4.6, 3.8, 16), limb('72,48,2.6 75,45.4'))));
  },
});
