import {
  circle,
  defineMotif,
  ellipse,
  limb,
  move,
  petal,
  place,
  polygon,
  radial,
  rim,
  spline,
  stroke,
  unite,
  type Region,
} from '../../src/kit';

// Tipped to pour: known by its long spout, sprinkler rose and two hooped handles.
export default defineMotif({
  title: 'Watering Can',
  tags: ['garden', 'gardening', 'spring', 'water', 'sprinkle', 'potting shed', 'daisy', 'teal'],
  sizeIn: 12,
  pack: '2027-03',
  draw(piece) {
    const tipped = (shape: Region): Region => place(shape, { x: 64, y: 50, turn: -16 });
    piece(
      'handles',
      'steel',
      tipped(unite(limb('18,-16,4 32,-16 38,-3 33,13 21,22'), limb('-16,-20,3.4 -13,-37 1,-44 14,-37 17,-20'))),
    );
    piece('brace', 'steel', tipped(limb('-18,-14,2.2 -42,-12')));
    const spout = piece('spout', 'sea', tipped(stroke('-16,22,11 -35,0,7 -50,-21,4.6')));
    piece('spout shadow', 'steel', rim(spout, 2, -1.8));
    const can = piece('can', 'sea', tipped(spline('-19,-21! 19,-21! 23,28! 0,33 -23,28!')));
    piece('can shadow', 'teal', tipped(polygon('10,-24 26,-24 26,36 12,36')), can);
    piece('shine', 'sky', tipped(stroke('-14,-9,0 -15.4,5,3 -16.6,20,0')));
    piece('hoop', 'gold', tipped(unite(limb('-19.6,-13,2 0,-9.6 19.6,-13'), limb('-22.6,26,2.6 0,30.6 22.6,26'))));
    piece('rim', 'sky', tipped(ellipse(0, -21, 20, 5.6)));
    piece('opening', 'indigo', tipped(ellipse(0, -21, 17, 3.4)));
    const onRose = (shape: Region): Region => tipped(place(shape, { x: -49, y: -20, turn: 18 }));
    piece('rose', 'rust', onRose(spline('3,-2! 3,3! -4,5 -10,10! -10,-10! -4,-5')));
    piece('rose face', 'gold', onRose(ellipse(-10, 0, 5.4, 10.6)));
    piece(
      'sprinkler hole',
      'brown',
      onRose(
        unite(
          circle(-10, -6, 1),
          circle(-12, -2, 1),
          circle(-8, -2, 1),
          circle(-12, 2.4, 1),
          circle(-8, 2.4, 1),
          circle(-10, 6.4, 1),
        ),
      ),
    );
    piece(
      'water drop',
      'blue',
      unite(
        ...(
          [
            [-6, 46, 140],
            [-4, 54, 116],
            [-15, 56, 114],
            [2, 59, 98],
            [-9, 67, 102],
            [-19, 70, 100],
            [-1, 74, 94],
          ] as const
        ).map(([x, y, degrees]) => petal(x, y, degrees, 9, 3.8)),
      ),
    );
    piece('daisy', 'white', tipped(move(unite(circle(0, 0, 3), radial(petal(0, 0, 0, 12, 5), 9)), 0, 10)));
    piece('daisy center', 'gold', tipped(circle(0, 10, 3.6)));
  },
});
