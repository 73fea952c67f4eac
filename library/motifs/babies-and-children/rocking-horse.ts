import {
  band,
  circle,
  defineMotif,
  ellipse,
  limb,
  scallops,
  spline,
  stroke,
  subtract,
  tufts,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A painted pony on bow rockers, tipping back.
export default defineMotif({
  title: 'Rocking Horse',
  tags: ['toy', 'nursery', 'pony', 'baby', 'wooden', 'christmas', 'child', 'vintage'],
  sizeIn: 14,
  draw(piece) {
    const tipped = (shape: Region): Region => turn(shape, 5, 50, 90);
    piece('far rocker', 'wine', tipped(limb('8,74,3.6 28,85,4 54,88.6 80,84 99,72,3.6')));
    piece(
      'far leg',
      'tan',
      tipped(unite(stroke('40,54,10 37,68,5.6 34,78,4.4 33,85,5.4'), stroke('64,54,11 68,68,5.6 70,76,4.4 71,85,5.4'))),
    );
    const tail = piece(
      'tail',
      'bark',
      tipped(spline('74,44! 81,37 90,39 94,49 94,59 99,65! 92,65 88,60! 89,68! 83,60 82,49 78,48!')),
    );
    piece('tail light', 'gold', tipped(stroke('79,43,0 86,42,2.6 89.6,50,3 92,61,0')), tail);
    piece(
      'mane',
      'bark',
      tipped(unite(spline('27,11 38,10 48,22 52,40 36,36'), tufts('31,12 40,17 44,26 46,36', 6, -8, 42, 13, 7, -1.6))),
    );
    const horse = piece(
      'horse',
      'parch',
      tipped(
        weld(
          unite(
            spline(
              '24,12! 24,7 27,2! 30,7 30.6,11! 39,17 44,30 49,40 60,41.6 71,40 79,46 79,56 70,62 52,64 36,62 28,54 27,43 28,33! 23,34 17,39 11,39 8,34 12,27 18,17',
            ),
            stroke('34,54,12 26,66,6.6 22,73,5 17.6,82,6'),
            stroke('72,53,14 79,65,7 83,71,5 86,82,6'),
          ),
          1.4,
        ),
      ),
    );
    piece(
      'belly shadow',
      'sand',
      tipped(spline('28,31! 32,40 31,50 38,57 54,59 68,56! 76,68 83,84! 60,84! 19,84! 25,69 30,59! 22,50')),
      horse,
    );
    piece('muzzle', 'sand', tipped(circle(9, 36, 8)), horse);
    piece('hoof', 'bark', tipped(unite(stroke('19.4,78,6.2 16.6,84,7.4'), stroke('85,78,6.2 86.6,84,7.4'))));
    piece(
      'rocker',
      'red',
      tipped(unite(limb('3,76,4.6 24,88,5.4 51,93 78,88.6 100,77,4.6'), circle(3, 75, 3.6), circle(100, 76, 3.6))),
    );
    piece('forelock', 'bark', tipped(spline('29,11! 22,10 17,13 14,19! 19,16.6! 20,18! 26,15')));
    piece(
      'blanket trim',
      'gold',
      tipped(
        unite(spline('46,38! 58,41 69,39.4! 68,52 57,56 47,52'), scallops('47,44 48.6,52 57,55.6 66,52 68,44', 8, 2.7)),
      ),
    );
    piece('blanket', 'teal', tipped(spline('47,38! 58,41 68,39.4! 66.6,50 57,54 48.4,50')));
    piece(
      'stirrup',
      'bark',
      tipped(unite(stroke('57,44,2.2 57,63'), band(spline('57,61.6 61,66 61,70! 53,70! 53,66'), 1.4))),
    );
    piece('saddle', 'red', tipped(spline('46,35 50,35 57,39 64,37 68,33.6 69,38 65,45 57,48 50,44')));
    piece(
      'bridle and rein',
      'red',
      tipped(
        unite(
          stroke('12,26.6,1.9 17,30 19.6,37'),
          stroke('17,30,1.7 26,25 31,12'),
          stroke('18,32,1.6 27,42 38,43 47,37'),
        ),
      ),
    );
    piece('rosette', 'gold', tipped(circle(17.6, 30.6, 2)));
    piece('eye', 'brown', tipped(subtract(ellipse(21.4, 22.6, 2, 2.3), circle(21, 21.9, 0.7))));
  },
});
