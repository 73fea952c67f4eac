import { circle, defineMotif, grow, leaf, place, ring, scallops, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Woman in a Headwrap',
  tags: ['african', 'turban', 'gele', 'head scarf', 'portrait', 'heritage', 'queen', 'lady'],
  sizeIn: 18,
  draw(piece) {
    const head = { x: 50, y: 42, turn: 4, scale: 1.75, flip: true };
    const skin = piece(
      'face and neck',
      'bark',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6,-7.6 7.9,-3 7.8,-.4 9.3,2.4 9.2,3.5 8.2,4.2! 8.6,6 7.7,7.8 7.3,9.6 5,10.3 0,8 -5,5',
          ),
          head,
        ),
        spline('45,54! 47,64 45,72 32,79! 34,95 66,95 74,79! 62,71 59,60 61,46!'),
      ),
    );
    piece('neck shadow', 'brown', spline('44,58.6! 52,56 58,49! 56,60 46,68!'), skin);
    const dress = piece(
      'dress',
      'jewel',
      spline('35,77! 40,87 51,90 63,85 68,74.6! 79,80 85,90 87,101! 54,104 21,101! 23,89 27,81'),
    );
    piece('shoulder drape', 'orange', spline('68,73! 80,80! 72,95 56,106! 36,106! 58,93'), dress);
    piece('drape fold', 'wine', stroke('74,78,0 66,92,3 48,104,0'), dress);
    piece('gold collar', 'gold', stroke('45.4,70,3 53,72.6,3.4 61.6,68.6,3'));
    piece('bead necklace', 'magenta', scallops('42,74.6 46,79.4 54,80.4 61,77.6 64.6,73.4', 9, 2.1));
    const knot = piece(
      'headwrap fan',
      'orange',
      spline('46,20! 34,15 26,5! 35,3 42,6! 42,-4! 51,-2 56,4! 64,-4! 69,3 66,14!'),
    );
    piece(
      'fan pleat',
      'wine',
      unite(leaf(52, 17, -152, 22, 3.6), leaf(52, 17, -108, 19, 3.6), leaf(52, 17, -56, 20, 3.6)),
      knot,
    );
    const wrap = piece(
      'headwrap',
      'magenta',
      spline('35.4,34! 34,25 40,15 53,9 68,7 80,13 84,25 78,38 69,47 61,51! 55,41 46,35.6'),
    );
    piece('wrap fold', 'wine', unite(stroke('40,22,2 58,20,4.4 82,26,0'), stroke('40,22,2 54,13.6,3.6 75,11,0')), wrap);
    piece('wrap sash', 'orange', spline('35,21! 52,23 67,30 77,40! 69,47.6! 57,35 34,28!'), grow(wrap, 0.4));
    piece('brow band', 'gold', stroke('35,32.4,3.4 47,34.6,3.8 56,40.4,3.8 62.4,50,3'));
    piece('hoop earring', 'gold', unite(ring(57, 57, 5.4, 1.9), circle(56.6, 50.6, 1.7)));
    piece('eyelid', 'tan', spline('38.6,41.6! 42,39.8 46,41.6! 42,43.4'));
    piece('lashes', 'black', stroke('38.2,41.6,.6 42,43.4,1.5 47,41.6,.3'));
    piece('lips', 'wine', place(spline('8.3,5! 8.8,5.6 8.4,6.2! 8.5,6.9 7.7,7.6! 5.8,5.9!'), head));
    piece('eyebrow', 'black', stroke('37.4,38,.9 41.6,37.2,1.1 46.6,38.8,.2'));
  },
});
