import { circle, defineMotif, ellipse, mirror, spline, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Bengal Tiger',
  tags: ['big cat', 'stripes', 'portrait', 'jungle', 'india', 'asia', 'zoo', 'mascot', 'orange'],
  sizeIn: 18,
  draw(piece) {
    const tilt = (shape: Region): Region => turn(shape, 4);
    const paired = (shape: Region): Region => tilt(mirror(shape));
    piece('ear', 'black', paired(spline('17,-30 22,-38 30,-40.6 36,-35 35.6,-26 29,-17')));
    piece('inner ear', 'cream', paired(spline('21,-28 24,-35 29.6,-37.4 33,-33 31,-22')));
    piece(
      'ruff',
      'sand',
      paired(
        spline(
          '-0.1,-10! 34,-14! 43,1! 40,0.6! 43.6,6.9 45,14! 43.1,13 41,12.6! 42.1,19.3 41,26! 39.6,24.2 37.6,23! 36.3,29.4 33,35! 32.3,32.8 31,31! 27.4,36.8 22,41! 21,38! 16.7,42.9 11,46! 10,44! 5.4,47.4 -0.1,49!',
        ),
      ),
    );
    piece(
      'cheeks',
      'white',
      paired(spline('-0.1,-10! 33,-14! 39,1 40,16! 37,14! 37,20.2 35,26! 32.6,23! 30.2,28.6 26,33! 24,31! -0.1,38!')),
    );
    const head = piece(
      'head',
      'orange',
      paired(spline('-0.1,-36! 13,-35 25,-29 33,-18 36,-4! 31,3 27,13 19,22 14,26 -0.1,26!')),
    );
    piece('side of nose', 'rust', paired(spline('6,-14! 12,-2 14,6 21,12 18,24! 6,20!')), head);
    piece('eye patch', 'white', paired(spline('7,-7 9,-17! 13,-19.6! 21,-16 25,-8 20,-0.6 13,1 9,-2')));
    piece('chin', 'white', paired(spline('-0.1,26! 6.7,26.4 13,29! 12,37 7,42! 5,40.6! 2.7,42.2 -0.1,43!')));
    piece('muzzle', 'parch', paired(spline('-0.1,18! 8,14.6 15,18 18.6,26 15,33 7,34 -0.1,30!')));
    const stripes = (...lines: string[]): Region => paired(unite(...lines.map(stroke)));
    piece(
      'forehead stripes',
      'black',
      stripes(
        '0,-36,2 0,-24,1.8 0,-13,0',
        '0,-31,2 8,-32.6,2.8 19,-29,0',
        '0,-25,2 8,-27,2.8 17,-24.4,0',
        '0,-19,1.6 4,-21,2.2 10,-21.4,0',
      ),
    );
    piece('brow stripe', 'black', stripes('10,-13,0 13.6,-16.4,2.6 20,-14,0'));
    piece('temple stripe', 'black', stripes('20,-26,0 27,-19,3.2 30,-10,0'));
    piece('outer cheek stripe', 'black', stripes('31.6,-19,0 35.4,-5,3.6 36,7,3.4 32,20,0'));
    piece(
      'eye rim and stripe',
      'black',
      unite(
        paired(spline('8,1! 9.4,-6.6 14,-10.4 22.6,-10! 20,-4.4 13,-2.6')),
        stripes('20,-9.4,2 26,-5,2.8 29.4,4,4 26.6,17,4 18,29,0'),
      ),
    );
    piece('inner cheek stripe', 'black', stripes('13.6,4,0 19,4.6,2.4 24.6,-1,0', '21.6,2.6,1.6 22,9,2.4 18.6,15,0'));
    piece('eye', 'yellow', paired(ellipse(15.2, -6.6, 3.7, 2.7, -12)));
    piece('pupil', 'black', paired(circle(15, -7, 1.8)));
    piece('eye glint', 'white', tilt(unite(circle(14.2, -7.7, 0.55), circle(-15.8, -7.7, 0.55))));
    piece('whisker marks', 'char', stripes('6,23.6,0 11,23.4,1.3 16,21.6,0', '6.6,27.6,0 12,27.6,1.3 17,25.6,0'));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-0.1,15! 5,14 8.8,15.4 6.6,19.6 -0.1,24!'),
          stroke('0,22,1.4 0,29,1.6! 6,33.4,2.4 13,33.6,2 18,29,0.2'),
        ),
      ),
    );
    piece('nose leather', 'coral', paired(spline('-0.1,14.8! 4,13.8 7.6,14.6! 3.6,17.8 -0.1,22!')));
  },
});
