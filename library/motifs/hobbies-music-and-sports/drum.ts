import {
  defineMotif,
  ellipse,
  flip,
  limb,
  move,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A rope-tensioned parade drum with its sticks crossed above the head.
export default defineMotif({
  title: 'Drum',
  tags: ['music', 'instrument', 'snare', 'percussion', 'marching band', 'drummer', 'drumsticks', 'toy'],
  sizeIn: 10,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, -10);
    const hoop = (y: number): Region =>
      unite(ellipse(0, y, 42, 16), rectangle(-42, y, 84, 7), ellipse(0, y + 7, 42, 16));
    piece('lower hoop', 'navy', tilted(hoop(40)));
    const shell = piece('shell', 'scarlet', tilted(unite(rectangle(-40, 0, 80, 40), ellipse(0, 40, 40, 15))));
    piece('shell shade', 'wine', tilted(spline('22,10! 23,34 14,58! 44,58! 44,10!')), shell);
    piece('cord', 'white', tilted(stroke('-39,10,2.4 -34,47! -24,18! -12,54! 0,21! 12,54! 24,18! 34,47! 39,10')));
    piece('upper hoop', 'navy', tilted(hoop(0)));
    const head = piece('head shade', 'tan', tilted(ellipse(0, 0, 38.6, 13.4)));
    piece('head', 'white', tilted(ellipse(-1, 2.6, 38, 13)), head);
    const stick = weld(unite(limb('-44,-38,5 -8,-11,3.6 10,2,2.2'), ellipse(12, 3.4, 4.2, 3, 36)), 1);
    piece('left stick', 'tan', tilted(stick));
    piece('right stick', 'tan', tilted(move(turn(flip(stick), 6), 0, 1)));
  },
});
