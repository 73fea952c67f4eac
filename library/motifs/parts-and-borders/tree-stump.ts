import { defineMotif, puff, spiral, spline, stretch, stroke, subtract } from '../../src/kit';

export default defineMotif({
  title: 'Tree Stump',
  tags: ['perch', 'stump', 'trunk', 'tree rings', 'wood', 'woodland', 'forest', 'seat'],
  sizeIn: 12,
  scenery: ['moss'],
  draw(piece) {
    const trunk = piece(
      'trunk',
      'brown',
      spline(
        '22,14! 78,14! 79,36 85,53 100,64! 87,66 74,61! 77,72! 64,68 54,63! 45,69 32,73! 32,62! 17,67 0,65! 15,54 21,37',
      ),
    );
    piece(
      'left bark',
      'tan',
      subtract(spline('20,14! 40,16! 38,38 33,54 20,62 2,65! 13,52 19,36'), stroke('30,20,2.4 29,40,2.2 20,57,0')),
      trunk,
    );
    piece(
      'middle bark',
      'bark',
      subtract(
        spline('43,16! 72,16! 72,38 77,53 90,63! 78,59 69,53! 73,68! 63,63 54,56! 46,64 36,69! 41,46'),
        stroke('52,22,2.6 51,40,2.2 46,58,0'),
        stroke('63,22,2.4 62,42,2.2 65,58,0'),
      ),
      trunk,
    );
    piece('bark rim', 'bark', spline('20,14 29,5 50,1.6 71,5 80,14 71,24 50,27.6 29,24'));
    const top = piece('cut top', 'cream', spline('23,14 31,6.4 50,3.4 69,6.4 77,14 69,22 50,25 31,22'));
    piece('growth rings', 'tan', stretch(spiral(50, 14, [1.6, 22], [0, 900], [3, 3.2]), 1, 0.4, 50, 14), top);
    piece('moss', 'moss', puff('77,44 81,45 85,53 94,60 87,60 80,56 76,51', 13, 2, 0.3, 2));
  },
});
