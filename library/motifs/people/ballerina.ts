import {
  circle,
  defineMotif,
  leaf,
  limb,
  petal,
  place,
  radial,
  scallops,
  spline,
  stretch,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Ballerina',
  tags: ['ballet', 'dancer', 'tutu', 'arabesque', 'pointe', 'dance', 'recital', 'girl', 'granddaughter'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 65, y: 16, turn: -12, scale: 0.56 };
    piece(
      'raised arm',
      'tan',
      weld(unite(limb('65,28,3.8 76,22,2.8 86,13.6,1.8'), leaf(85.4, 14, -30, 7.4, 2.4, -0.7)), 0.5),
    );
    piece('standing leg', 'pink', limb('54,52,9.6 55,64,7 55,73,4.4 54.4,80,5 55,91,2.5'));
    piece('raised leg', 'pink', limb('50,49,9.6 36,45,7 27,42.6,4.4 20,40,4.9 9,37,2.5'));
    const shoe = unite(spline('-1.5,0! 1.5,0! 2.4,4 1.4,9.6! -.8,9.6! -1,6 -2.4,2.6'));
    piece('pointe shoe', 'magenta', unite(place(shoe, { x: 55, y: 91 }), place(shoe, { x: 9.4, y: 37.2, turn: 104 })));
    piece('ankle ribbon', 'magenta', unite(stroke('53,88,1.1 56.8,89,1.1'), stroke('12.6,36,1.1 11,39.6,1.1')));
    const body = piece(
      'face and arm',
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        weld(
          unite(
            limb('64,20,3.2 63,27,3.4'),
            spline('57,27 62,25.6 67,27.6 67.6,35 57,37'),
            limb('58,28.4,3.8 47,27.6,2.8 36,24,1.8'),
            leaf(36.6, 24.2, 186, 7.4, 2.4, 0.8),
          ),
          0.8,
        ),
      ),
    );
    piece('neck shadow', 'bark', spline('62,19.6! 66.6,21.4! 65,24!'), body);
    piece(
      'lower tutu',
      'plum',
      place(stretch(unite(radial(petal(0, 0, 12, 26, 11), 14), circle(0, 0, 14)), 1, 0.36), {
        x: 53,
        y: 49.8,
        turn: 18,
      }),
    );
    const tutu = { x: 53.6, y: 47.6, turn: 18 };
    piece('tutu', 'pink', place(stretch(unite(radial(petal(0, 0, 0, 24, 10), 14), circle(0, 0, 12)), 1, 0.34), tutu));
    piece(
      'top frill',
      'white',
      place(stretch(unite(radial(leaf(0, 0, 0, 18, 8), 10), circle(0, 0, 8)), 1, 0.34), tutu),
    );
    const bodice = piece(
      'bodice',
      'magenta',
      spline('57,32! 62,33.4! 65,31.4 68,32! 67.6,36 62,42 59.6,47 55,49! 50,45! 54.6,40'),
    );
    piece('bodice shadow', 'plum', spline('57,30! 59,36 54,49! 47,45!'), bodice);
    piece(
      'hair',
      'brown',
      place(unite(spline('8,-5! 5,-10.4 -4,-11 -9.6,-4 -6.6,6! -2,2 2,-4'), circle(-10, -9, 5)), head),
    );
    piece('hair wreath', 'white', place(scallops('-4,-11.4 -7.6,-8 -10,-3', 4, 1.9), head));
    piece('closed eye', 'brown', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
  },
});
