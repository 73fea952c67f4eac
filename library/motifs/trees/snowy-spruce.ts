import { defineMotif, move, place, spline, stretch, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Snowy Spruce',
  tags: ['blue spruce', 'evergreen', 'pine', 'conifer', 'snow', 'winter', 'christmas', 'xmas', 'white'],
  sizeIn: 16,
  scenery: ['snow shadow', 'snowdrift'],
  draw(piece) {
    const drift = piece('snow shadow', 'mist', spline('18,100! 32,95 50,94 68,94.6 84,100! 50,102'));
    piece('snowdrift', 'white', move(drift, -4, -2.4), drift);
    piece('trunk', 'brown', spline('47,78! 53,78! 53.4,91 55,97! 50,97.6 45,97! 46.8,91'));
    const needles = spline(
      '0,-8! 9,7 20,15 31,18! 25,20.6! 27,24! 19,22.6! 18,27! 12,23.6! 8,28.6! 3,24.6! -2,29! -6,24.6! -12,28! -14,23.6! -21,26! -22,22! -30,21! -20,14 -9,6',
    );
    const snow = spline(
      '0,-8! 9,5 20,12.6 26,17 21,18.6 14,16 12,20.6 6,20 2,17 -2,22.6 -8,21 -10,16.6 -17,20 -24.6,18.6 -20,12.4 -9,4.6',
    );
    [
      [64, 1.05],
      [50, 0.88],
      [37, 0.73],
      [25, 0.58],
      [15, 0.43],
      [7, 0.27],
    ].forEach(([y = 0, size = 1], tier) => {
      const posed = (shape: Region): Region =>
        place(stretch(shape, size, 0.3 + size * 0.6), { x: 50, y, flip: tier % 2 === 1, turn: (tier % 3) * 2 - 2 });
      piece('bough', tier % 2 ? 'forest' : 'pine', posed(needles));
      const shadow = piece('shaded snow', 'mist', posed(snow));
      piece(
        'sunlit snow',
        'white',
        posed(place(spline('-34,-12! 1,-12! 3,4 9,13 6,24! -34,24!'), { flip: tier % 2 === 1 })),
        shadow,
      );
    });
  },
});
