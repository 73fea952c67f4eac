import {
  arc,
  circle,
  defineMotif,
  ellipse,
  feathers,
  limb,
  move,
  petal,
  place,
  polygon,
  radial,
  scallops,
  spline,
  stroke,
  unite,
  wedge,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Flamenco Dancer',
  tags: ['spanish', 'spain', 'dance', 'ruffles', 'fan', 'fiesta', 'woman', 'red dress'],
  sizeIn: 20,
  draw(piece) {
    const head = { x: 43, y: 21, turn: -10, scale: 0.56, flip: true };
    piece('fan', 'black', unite(wedge(34, 6, 12, -190, -60), feathers('34,6 34.1,6', 6, -180, -70, 14, 4.6)));
    piece('fan band', 'gold', arc(34, 6, 8, -188, -62, 2.6));
    piece('leg', 'tan', limb('38,78,5.4 37,90,4.4 37,98,2.6'));
    piece('shoe', 'black', spline('35.4,97! 39,96.4! 39.6,103! 38,103! 37.4,101! 34.6,103! 29.6,103! 32,100.4'));
    piece(
      'face and arms',
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          head,
        ),
        weld(
          unite(
            limb('44,25,3.2 45,31,3.4'),
            spline('38,32 45,30 51,30 50,40 38,40'),
            limb('50,31,4 56,19,3! 47,8.6,2.2 39,6,1.9'),
            ellipse(36.4, 6, 3.2, 1.7, 8),
            limb('39,33,3.8 28,41,2.9! 17,42,2'),
            ellipse(14.6, 42.6, 3, 1.8, -20),
          ),
          0.7,
        ),
      ),
    );
    const tiers = [
      ['wine', '13,50 14,72 27,85 46,89 62,98 82,99 99,90', 15, '84,78 62,62 46,52'],
      ['scarlet', '13,48 17,67 29,78 47,82 63,90 80,91 93,84', 14, '78,73 60,60 46,52'],
      ['black', '13,47 20,63 31,72 48,75 63,82 76,83 85,78', 13, '72,69 58,58 46,52'],
      ['coral', '13,46 21,61 32,69 48,72 63,79 75,80 83,76', 13, '72,68 58,57 46,52'],
    ] as const;
    for (const [fabric, hem, count, top] of tiers)
      piece('ruffle', fabric, unite(polygon(`${hem} ${top} 30,54`), scallops(hem, count, 4.6)));
    const dress = piece(
      'dress',
      'red',
      spline(
        '38,31! 40.6,30.6! 44,36! 48.6,30! 51.6,33! 50,40 49.6,46 56,52 64,61 78,71! 68,74 58,71 48,66 34,64 23,57 13,43! 25,49 35,50 40.6,46 38,41 36.4,37',
      ),
    );
    piece(
      'dress fold',
      'wine',
      unite(
        spline('51,34! 47.6,42 48,49 56,59 69,75! 80,72! 60,48'),
        stroke('48,50,2 38,56,3 22,53,0'),
        stroke('48,49,2 47,58,2.6 42,65,0'),
      ),
      dress,
    );
    piece(
      'hair',
      'black',
      place(unite(spline('8.2,-4.6! 5,-10.6 -4,-11 -10,-4 -7,6! -2,3 2,-4'), circle(-11, 4, 5)), head),
    );
    piece('hair rose', 'scarlet', move(radial(circle(1.3, 0, 1.6), 5), 47.6, 17));
    piece('earring', 'gold', petal(44, 23, 90, 4, 2));
    piece('lowered eye', 'black', place(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), head));
    piece('lips', 'red', place(ellipse(7.4, 6.1, 1.4, 0.95), head));
  },
});
