import {
  cells,
  defineMotif,
  polygon,
  puff,
  range,
  rectangle,
  rim,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Covered Bridge',
  tags: ['bridge', 'vermont', 'new england', 'country', 'creek', 'river', 'autumn', 'fall', 'rustic', 'red'],
  sizeIn: 18,
  scenery: ['maple', 'sunlit leaves', 'far bank', 'creek', 'reflection', 'ripple', 'far grass', 'near bank', 'road'],
  draw(piece) {
    const maple = piece('maple', 'rust', puff('66,50 62,26 74,14 88,18 95,34 92,52', 12, 5));
    piece('sunlit leaves', 'gold', puff('58,26 70,10 82,12 78,22 68,28', 8, 4), maple);
    piece('far bank', 'forest', spline('36,68! 40,52 70,48 94,50 101,62! 70,66'));
    piece('creek', 'blue', spline('50,61! 66,57 82,56! 88,70 100,78! 86,80! 90,84! 62,86 36,84! 46,72'));
    piece('reflection', 'indigo', spline('50,69! 82,66! 84,68.6! 72,70! 78,71.6! 62,73! 66,75! 48,76!'));
    piece('ripple', 'white', unite(stroke('66,76,0 78,75.6,1.7 90,77,0'), stroke('54,81,0 66,80.6,1.8 80,82,0')));
    piece('far abutment', 'grey', polygon('80,54 91,53 93,66 79,66'));
    piece('far grass', 'moss', spline('77,67! 86,63 94,57 103,67! 92,70'));
    const abutment = piece('abutment', 'char', polygon('38,62 53,60 55,76 38,78'));
    piece('stone', 'grey', unite(...cells('43,66 50,64 46,72 53,71', abutment, 1.1, 0.8)));
    piece('window shadow', 'black', polygon('42,38 88,38 88,50 42,52'));
    piece('side wall', 'wine', subtract(polygon('39,34 91,37 91,57 39,66'), polygon('45,41 87,41.4 87,47 45,50.4')));
    piece(
      'truss',
      'sand',
      stroke('45,50,1.3 50,41! 55,49.4! 59.6,41! 64,48.6! 68,41! 72,48! 76,41! 80,47.4! 83.4,41! 87,47'),
    );
    piece('sill beam', 'brown', stroke('39,65.4,2.4 91.6,56.6,1.7'));
    piece('roof', 'grey', polygon('24,18 80,27.6 94,39.6 42,38.6'));
    const portal = piece('portal', 'red', polygon('8,64 8,36 24,19 41,36 41,66.6'));
    piece(
      'boards',
      'wine',
      unite(rim(portal, 0, 4.6), ...range(5).map(board => rectangle(13 + board * 5.4, 18, 0.9, 26))),
      portal,
    );
    const opening = piece('inside', 'black', polygon('13,65 13,44 18,38.6 31,38.6 36,44 36,67'));
    piece(
      'inner truss',
      'brown',
      unite(
        stroke('13,63,1.4 19,43! 24,60.4! 29,44! 33,58.6'),
        stroke('13,44,1.4 19,61.6! 24,43.6! 29,59.4! 33,44'),
        stroke('13,43,1.4 36,44.4'),
      ),
      opening,
    );
    piece('daylight', 'gold', polygon('28.6,61 28.6,48 31,45.6 36,45.6 36,60'));
    const bank = piece('near bank', 'moss', spline('-6,80! -1,67 8,62! 41,66! 47,74 57,76 50,82 30,86 10,85'));
    piece('road', 'sand', spline('13,63.6! 36,58! 36,66.4! 32,76 24,88! -6,86! 5,73'), unite(bank, opening));
    piece('portal trim', 'white', stroke('12.6,64,1.6 12.6,43.8! 17.8,38.2! 31.2,38.2! 36.4,43.8! 36.4,66.4'));
    piece('gable trim', 'white', stroke('5,38.6,2.2 24,18.6! 43.4,38.6'));
  },
});
