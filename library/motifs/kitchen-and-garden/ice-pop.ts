import {
  circle,
  defineMotif,
  limb,
  mirror,
  move,
  place,
  rectangle,
  soften,
  spline,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A red, white and blue pop with a bite gone and a drip running.
export default defineMotif({
  title: 'Ice Pop',
  tags: ['ice lolly', 'frozen treat', 'summer', 'fourth of july', 'patriotic', 'dessert', 'paleta', 'popsicle'],
  sizeIn: 11,
  pack: '2027-07',
  draw(piece) {
    const tilted = (shape: Region): Region => place(shape, { x: 50, y: 50, turn: 16 });
    piece('stick', 'tan', tilted(limb('0,16,9 0,36,8.6 0,47,10')));
    const bite = unite(circle(9, -49, 7), circle(14, -41, 7), circle(22, -35, 7));
    const pop = piece(
      'middle shade',
      'mist',
      tilted(
        soften(
          subtract(
            weld(
              unite(
                mirror(spline('-.1,-50! 13,-46 19,-33 21,-4 21.6,17 18,22! -.1,22!')),
                limb('14,18,6 15,32,7'),
                limb('-13,18,7 -12.6,25,7'),
              ),
              2,
            ),
            bite,
          ),
          1,
        ),
      ),
      tilted(rectangle(-30, -30, 60, 40)),
    );
    piece('white layer', 'white', tilted(spline('-18,-28! 13,-28! 14.6,-10 15,6! -19.6,6! -19.2,-10')), pop);
    piece(
      'red layer',
      'scarlet',
      tilted(spline('-26,-56! 26,-56! 26,-24! 15,-21 8,-24 2,-18 -4,-23 -14,-20 -26,-24!')),
      pop,
    );
    piece('blue layer', 'blue', tilted(spline('-26,-2! -13,1 0,-3 13,0 26,-3! 26,40! -26,40!')), pop);
    piece('shine', 'white', tilted(unite(spline('-14,-27! -12,-39 -4,-45! -8.6,-37'), limb('-14,7,4 -14,15,3'))));
    piece('drip', 'blue', move(spline('0,-6! 3.6,1 0,5 -3.6,1'), 56, 97));
  },
});
