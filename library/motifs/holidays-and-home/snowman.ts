import {
  circle,
  defineMotif,
  grow,
  leaf,
  limb,
  move,
  place,
  rectangle,
  rim,
  scallops,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Known by his stacked snowballs, top hat and carrot nose.
export default defineMotif({
  title: 'Snowman',
  tags: ['winter', 'snow', 'christmas', 'xmas', 'holiday', 'top hat', 'scarf', 'carrot', 'white', 'frosty'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'twig arm',
      'bark',
      unite(
        limb('36,55,2.4 23,49,2 12,36,1.3'),
        limb('19,45,1.6 9,44,1.2'),
        limb('18,43,1.5 19,34,1.2'),
        limb('64,55,2.4 77,59,2 91,55,1.3'),
        limb('82,58,1.5 90,63,1.2'),
        limb('81,58,1.5 85,50,1.2'),
      ),
    );
    for (const [name, outline] of [
      ['base', '50,64 68,70 76,85 71,99 50,103 29,99 24,85 32,70'],
      ['middle', '50,41 64,46 69,58 64,71 50,75 36,71 31,58 36,46'],
      ['head', '48,17 59,21 63,32 59,42 49,46 38,42 34,32 38,21'],
    ] as const) {
      const ball = piece(`${name} shadow`, 'mist', spline(outline));
      piece(name, 'white', move(ball, -3.6, -3), grow(ball, -0.9));
    }
    const tail = piece(
      'scarf end',
      'red',
      spline('53,46! 61,43! 66,56 72,68! 69,67! 69,71! 66,68.6! 65,73! 62.6,69.6! 60.6,73.6! 57,58'),
    );
    piece('scarf stripe', 'cream', unite(stroke('54,58,2.2 68,53'), stroke('55,65,2.2 71,59.6')), tail);
    const scarf = piece('scarf', 'red', limb('37,43,6.6 48,46.4,7 61,41.6,6.6'));
    piece('scarf fold', 'wine', rim(scarf, 0, -2));
    piece('coal button', 'black', unite(circle(47, 56, 2), circle(46.4, 64.6, 2.1), circle(46.6, 82, 2.3)));
    piece('coal eye', 'black', unite(circle(42.4, 29, 1.9), circle(52.6, 27.4, 1.9)));
    piece('coal smile', 'char', scallops('42,37.4 49,40 55.4,35.6', 5, 1.05));
    const carrot = piece('carrot', 'orange', spline('47.6,30.2 50,32.6 48,35.4 38,35 28,33.6! 38,31.6'));
    piece('carrot shadow', 'rust', rim(carrot, 0, -1.4));
    const onHat = (shape: Region): Region => place(shape, { x: 46.6, y: 20, turn: -11 });
    const crown = piece('hat', 'black', onHat(spline('-11,0! -11,-10 -13,-19! 0,-20.6 13,-19! 11,-10 11,0!')));
    piece('hat shine', 'grey', onHat(leaf(-8, -18, 84, 13, 2.8)), crown);
    piece('hatband', 'red', onHat(rectangle(-14, -7, 28, 6)), crown);
    piece('hat brim', 'char', onHat(limb('-19,-1.6,2.6 -10,0,4 10,0,4 19,-1.6,2.6')));
    piece('holly', 'moss', onHat(unite(leaf(6, -5, -100, 9, 4.4), leaf(6, -5, -28, 10, 4.4))));
    piece('holly berry', 'gold', onHat(circle(6, -5, 1.9)));
  },
});
