import {
  defineMotif,
  intersect,
  polygon,
  puff,
  rectangle,
  soften,
  spline,
  unite,
  type PaletteFabricId,
} from '../../src/kit';

export default defineMotif({
  title: 'Rocky Shore',
  tags: ['bank', 'backdrop', 'coast', 'rocks', 'boulders', 'surf', 'ocean', 'seaside', 'maine', 'landscape'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, -20, 100, 64);
    piece('far sea', 'deep', rectangle(0, 11, 100, 16));
    piece('sea', 'sea', spline('0,18! 50,18 62,19.6 74,17.6 88,19.4 100,18! 100,44! 0,44!'));
    piece('swell', 'deep', spline('74,27! 86,27.6 100,26! 100,31! 88,30.6'));
    piece('whitecap', 'white', spline('68,23.6! 76,22.6 80,20.8! 84,22.8 96,23.6! 82,24.4'));
    piece(
      'surf',
      'white',
      unite(puff('36,20 46,15 51,11 53,17 58,17 57,24 68,29 74,28 78,33 90,36 97,40 70,41 40,36', 44, 1.7, 0.35, 4)),
      frame,
    );
    const boulder = (
      outline: string,
      face: string,
      top: string,
      fabrics: readonly [PaletteFabricId, PaletteFabricId],
    ): void => {
      const rock = intersect(soften(polygon(outline), 1.4), frame);
      piece('boulder', 'char', rock);
      piece('boulder face', fabrics[0], polygon(face), rock);
      piece('boulder top', fabrics[1], polygon(top), rock);
    };
    boulder('20,30 24,13 34,9 43,13 49,24 46,32', '20,10 38,8 40,18 37,29 20,30', '22,8 38,6 42,14 33,17 22,16', [
      'slate',
      'grey',
    ]);
    boulder(
      '-4,5 8,0 20,2 27,11 29,30 -4,34',
      '-4,0 19,0 20,12 22,25 12,26 11,16 8,26 -4,28',
      '-4,6 8,0.8 19,2.6 21,7 10,10 -4,12',
      ['grey', 'silver'],
    );
    boulder('36,40 40,26 50,22 60,25 67,35 64,42', '36,22 55,20 57,30 54,38 36,38', '38,22 52,20 60,26 50,29.6 38,30', [
      'grey',
      'silver',
    ]);
    boulder('-4,27 6,23 17,25 24,34 22,48 -4,48', '-4,22 14,22 16,33 13,42 -4,43', '-4,22 14,21 17,27 7,30 -4,32', [
      'slate',
      'grey',
    ]);
    boulder('17,48 20,32 29,26 40,29 47,39 46,48', '16,26 36,24 38,36 35,43 16,43', '18,30 28,24 40,29 34,34 19,36', [
      'tan',
      'sand',
    ]);
    boulder('62,48 65,36 73,33 81,37 86,48', '60,32 77,32 77,39 75,44 60,44', '63,33 74,31 80,37 72,39 63,39', [
      'tan',
      'sand',
    ]);
    boulder('43,48 46,38 55,35 63,38 69,48', '42,34 59,34 60,40 58,45 42,45', '44,35 56,33 62,38 54,40 44,41', [
      'slate',
      'silver',
    ]);
  },
});
