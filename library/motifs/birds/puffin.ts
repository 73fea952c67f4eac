import { circle, defineMotif, limb, move, polygon, rim, spline, stroke, unite } from '../../src/kit';

// Known by its tall striped beak, pale face under a black cap, and orange webbed feet.
export default defineMotif({
  title: 'Puffin',
  tags: ['atlantic puffin', 'seabird', 'sea parrot', 'maine', 'iceland', 'coast', 'ocean', 'cliff', 'orange'],
  sizeIn: 12,
  scenery: ['rock', 'rock top'],
  draw(piece) {
    const rock = piece('rock', 'slate', polygon('18,100 23,89 36,84 62,83 76,88 82,100'));
    piece('rock top', 'mist', polygon('20,88 36,82 64,81 78,88 66,93 58,91 44,95 34,91'), rock);
    const foot = unite(limb('-1,-11,3.4 0,-1,2.8'), spline('0,-3.6! 11,0! 8,1.4! 8.4,4! 4,3! 2,5! -2.4,-0.6!'));
    piece('far foot', 'scarlet', move(foot, 56, 85));
    piece('near foot', 'orange', move(foot, 42, 87));
    const body = piece(
      'body',
      'black',
      spline(
        '64,9! 58,3.6 49,2.6 41,7 38,17 38,28 31,42 26,60 17,77! 28,76 42,78 56,76 66,64 69,48 65,35 62,29 64,25!',
      ),
    );
    const breast = piece('breast', 'silver', spline('47,37! 56,36.6 66,34! 74,50 62,82 32,80! 40,60'), body);
    piece(
      'breast light',
      'white',
      spline('48,37.6! 57,37 64.6,35.6! 68.2,48 66,60 60,69! 60,64! 53,71! 53,65! 47,69! 44,54'),
      breast,
    );
    const wing = piece('wing', 'black', spline('42,32 49,38 49,52 41,66 28,76! 28,60 33,42'));
    piece('wing feathers', 'steel', spline('42,35 46.6,40 46,52 38,65! 40,56! 31,70! 35,55! 31,59! 35,44'), wing);
    const face = piece('face', 'white', spline('64,10! 57,8.6 49,9.6 42.6,14! 45,22 53,27.6 64,25!'));
    piece('cheek shadow', 'silver', rim(face, 1, -4));
    const beak = piece('beak', 'scarlet', spline('63.4,7! 72,9.6 78,15.6 80.4,22! 73,26 63,27! 62,18'));
    piece('beak band', 'yellow', spline('60,5! 67,7! 71,17 69,28! 60,29!'), beak);
    piece('beak base', 'steel', spline('64.6,9! 68.6,16 67.6,25! 64.6,25.4! 64,18'));
    piece('beak line', 'wine', stroke('62,19.6,1.3 72,20,1.3 80,21.8,0.6'));
    piece('rosette', 'orange', circle(61.4, 19.8, 2));
    piece('eye mark', 'steel', spline('54,9.8! 56.6,16 54,17.8 45,16.6! 51,14.8!'));
    piece('eye ring', 'scarlet', circle(54, 15, 2.3));
    piece('eye', 'black', circle(54, 15, 1.55));
  },
});
