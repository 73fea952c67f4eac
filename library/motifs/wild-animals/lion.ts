import { defineMotif, ellipse, leaf, mirror, spline, stretch, stroke, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Lion',
  tags: ['big cat', 'mane', 'king', 'leo', 'portrait', 'safari', 'africa', 'savanna', 'zoo', 'gold'],
  sizeIn: 18,
  draw(piece) {
    const tilt = (shape: Region): Region => turn(stretch(shape, 1.13, 1), -4);
    const paired = (shape: Region): Region => tilt(mirror(shape));
    piece(
      'outer mane',
      'brown',
      paired(
        spline(
          '-0.1,-39! 8,-44 20,-42! 18,-39.6! 29,-35 36,-26! 34.1,-26.6 32,-26.6! 40,-16 43,-3! 41.8,-4.8 40,-6! 43,7 42,21! 41.1,18.8 39.6,17! 38,30 32,42! 31.7,39.4 30.6,37! 26,48 17,56! 17.2,53.5 16.6,51! 10,59 -0.1,66!',
        ),
      ),
    );
    piece(
      'middle mane',
      'rust',
      paired(
        spline(
          '-0.1,-33! 7,-39 17,-37! 14,-35! 24,-32 30,-24! 27,-24! 34,-15 37,-3! 35.6,-5.3 33.6,-7! 36,5 35,19! 34.3,15.8 32.6,13! 31,26 25,38! 25.1,34.4 24,31! 20,42 12,50! 12.4,46.5 11.6,43! 7,51 -0.1,57!',
        ),
      ),
    );
    piece(
      'inner mane',
      'orange',
      paired(
        spline(
          '-0.1,-27! 4,-33 12,-34! 10.8,-32 9,-30.6! 16,-30 23,-24! 20,-23! 27,-15 30,-4! 28.6,-6.3 26.6,-8! 29,3 28,15! 27.3,11.8 25.6,9! 24,21 19,31! 19,27.9 18,25! 15,35 9,42! 9,38.9 8,36! 5,42.7 -0.1,48!',
        ),
      ),
    );
    piece('ear', 'tan', paired(ellipse(20.6, -20, 6, 7, 35)));
    piece('inner ear', 'brown', paired(ellipse(20, -19, 3.4, 4.4, 35)));
    piece(
      'beard shadow',
      'brown',
      paired(
        spline(
          '-0.1,-10! 20,-10! 22.6,2 20,17! 18.6,14! 17.6,21.9 14,29! 12,27! 10.4,32.4 7,37! 5,34! 3,37.4 -0.1,40!',
        ),
      ),
    );
    const face = piece('face', 'tan', paired(spline('-0.1,-21! 7,-24 15,-19 20,-9 19.6,2 15,13 12,23 -0.1,28!')));
    piece('brow and cheek', 'sand', paired(spline('2,-19! 8,-20 15,-14 17.6,-6 16.6,2 11,10! 11,2 6,-2 3.6,-9')), face);
    piece('bridge of nose', 'sand', paired(spline('-0.1,-7! 2.2,-3 3.6,4 6,12! -0.1,14!')));
    piece('nose shadow', 'bark', paired(stroke('15,-9.6,0 8,-9.4,3.4 5,-5,2.6 5.6,3,2.2 8.6,12,0')));
    piece('forehead furrow', 'bark', tilt(leaf(0, -21.6, 90, 13, 2.6)));
    piece('light under eye', 'parch', paired(spline('6.6,-3! 11,-6 15.4,-6.6! 13.6,-2.4 10,-1')));
    piece('eye rim', 'black', paired(spline('5.4,-1.6! 6.4,-6.6 10,-8.6 15.6,-7.4! 13,-4.4 9,-3.2')));
    piece('eye', 'gold', paired(ellipse(10.2, -5.8, 2.4, 1.9, -10)));
    piece('pupil', 'black', paired(ellipse(10, -6.2, 1.05, 1.2)));
    piece('chin', 'cream', paired(spline('-0.1,18! 4.6,18.2 9,20! 8.6,27 5,32! 3.6,30.6! 2,32.4 -0.1,33.6!')));
    piece('muzzle', 'parch', paired(spline('-0.1,12! 6,11 10.6,14 12.4,19.6 9.6,24 4,24 -0.1,22!')));
    piece(
      'nose and mouth',
      'black',
      paired(
        unite(
          spline('-0.1,10.6! 4,9.6 7.2,10.6 5.6,14 -0.1,18!'),
          stroke('0,16,1.2 0,21.4,1.4! 4.6,24,1.8 9,24,1.4 12,21,0.2'),
        ),
      ),
    );
    piece('nose leather', 'rust', paired(spline('-0.1,11.4! 5,10.8! 2.4,13.2 -0.1,15.8!')));
  },
});
