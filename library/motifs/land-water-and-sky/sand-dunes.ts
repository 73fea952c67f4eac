import { defineMotif, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sand Dunes',
  tags: ['desert', 'sahara', 'sand', 'windswept', 'dry', 'landscape', 'gold', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const far = piece('far dunes', 'sand', spline('0,30! 0,12! 12,8 22,3! 36,9 50,11 66,6 78,0! 90,7 100,10! 100,30!'));
    piece(
      'far dune shade',
      'tan',
      unite(spline('22,3! 21,8 26,13 22,22! 56,22! 52,0!'), spline('78,0! 76,5 82,11 76,24! 101,24! 101,-1!')),
      far,
    );
    const side = piece('side dune', 'orange', spline('50,38! 56,26! 76,21 90,14! 95,16.4 100,18! 100,42!'));
    piece('side dune shade', 'rust', spline('90,14! 88,19 92,25 86,38! 101,42! 101,10!'), side);
    const great = piece('great dune', 'gold', spline('0,44! 0,24! 22,18 42,7! 56,15 74,27 100,35! 100,48!'));
    piece('sunlit crest', 'yellow', spline('4,24! 22,14 42,5! 52,24! 44,30! 44,23 36,15 22,21'), great);
    piece('slip face', 'rust', spline('42,7! 41,13 49,22 45,30 28,40! 60,50! 101,50! 101,20! 60,4!'), great);
    const near = piece('near dune', 'dawn', spline('0,54! 0,33! 20,36 46,36 68,30! 84,37 100,41! 100,54!'));
    piece('near dune shade', 'tan', spline('68,30! 66,35 74,43 58,55! 101,55! 101,30!'), near);
    piece(
      'wind ripple',
      'tan',
      unite(
        ...[
          '4,39,0 16,41,1 30,40.4,1 44,40.6,.9 58,37,0',
          '12,45,0 24,45.6,1.2 38,44.4,1.2 50,44.6,1 63,41,0',
          '2,49,0 16,50.6,1.4 32,49.4,1.4 46,49.6,1.2 62,46,0',
        ].map(line => stroke(line)),
      ),
    );
  },
});
