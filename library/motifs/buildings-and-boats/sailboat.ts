import { defineMotif, limb, polygon, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sailboat',
  tags: ['boat', 'yacht', 'sloop', 'sailing', 'regatta', 'nautical', 'lake', 'ocean', 'summer', 'beach', 'coastal'],
  sizeIn: 14,
  scenery: ['far water', 'near wave', 'bow spray', 'wake'],
  draw(piece) {
    piece('far water', 'blue', spline('4,88! 22,81 56,80 84,81 96,86! 84,90! 89,94! 50,98 10,95! 17,91!'));
    piece('pennant', 'scarlet', spline('43.6,0! 38,1 31,1! 37,4.4 44,5.4!'));
    const main = piece('mainsail', 'white', spline('44,7! 50,68! 32,68.6 13,67! 21,44 31,23'));
    piece('mainsail shade', 'mist', spline('44,6! 33,30 26,50 24,70! 5,70! 20,20!'), main);
    piece('sail stripe', 'blue', unite(stroke('14,50,5 32,50.6 52,47'), stroke('16,43,2.2 32,43.6 52,40')), main);
    const jib = piece('jib', 'scarlet', spline('45,11! 64,26 79,47 85,71! 70,66.6 54,69! 55.6,50 52,29'));
    piece('jib panel', 'orange', spline('45,11! 60,32 66,50 66,72! 90,74! 84,30!'), jib);
    piece('jib light', 'yellow', spline('45,10! 64,30 74,50 76,72! 92,74! 84,28!'), jib);
    piece('mast and boom', 'brown', unite(stroke('43.6,0,1.3 51,78,2.2'), limb('11.6,67.4,1.6 50,69.6,2')));
    piece('deck', 'tan', spline('17,77! 28,73.6 56,73 87,70.6! 62,81 29,82!'));
    piece('cabin', 'cream', polygon('38,80 39.6,72.6 58,72 64,78'));
    piece('porthole', 'indigo', scallops('44,75.6 56,75', 3, 1.1));
    const hull = piece('hull', 'red', spline('28,80! 58,78 88,70! 82,81 72,89! 32,91!'));
    piece('sheer stripe', 'white', stroke('27,83,1.6 58,81 87,73'), hull);
    piece('transom', 'wine', spline('17,76.6! 29,80! 33,91! 22,87'));
    piece('near wave', 'sea', spline('12,88! 24,86 36,88.6 52,86.6 66,87 80,84! 76,91 52,94 28,93'));
    piece(
      'bow spray',
      'white',
      unite(stroke('38,89,0 56,87,2 72,86,3.4 86,83,2'), scallops('72,85 79,82.6 86,82.6', 4, 2.4, 0.25)),
    );
    piece('wake', 'white', stroke('7,88,0 19,86.6,2 33,89.6,0'));
  },
});
