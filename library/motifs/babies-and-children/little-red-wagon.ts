import {
  band,
  circle,
  defineMotif,
  ellipse,
  limb,
  place,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

// A steel pull wagon, seen from the corner, with a ball along for the ride.
export default defineMotif({
  title: 'Little Red Wagon',
  tags: ['toy', 'cart', 'pull', 'child', 'vintage', 'summer', 'play', 'wheels'],
  sizeIn: 14,
  draw(piece) {
    piece('far wheel', 'char', unite(ellipse(22, 63, 8.6, 10), ellipse(68, 60, 8, 9.4)));
    piece('far hub', 'grey', unite(ellipse(22, 63, 4.8, 6), ellipse(68, 60, 4.4, 5.6)));
    piece(
      'undercarriage',
      'black',
      unite(
        polygon('26,52 52,54 44,70 39,70'),
        polygon('74,50 94,48 88,66 84,66'),
        stroke('22,63,2.6 42,70'),
        stroke('68,60,2.6 86,66'),
      ),
    );
    piece('inside', 'wine', soften(polygon('12,31 78,25 102,34 96,48 32,54 18,46'), 2));
    piece('far rim', 'scarlet', limb('14,32,3 77,26! 100,34'));
    const ball = piece('ball', 'blue', circle(70, 26, 13.6));
    piece('ball stripe', 'white', spline('62,12! 72,24 74,41! 63,41! 60,26'), ball);
    piece('ball panel', 'coral', spline('62,12! 77,18 85,30! 88,10!'), ball);
    piece('front', 'red', soften(polygon('13,32 36,41 37,60 32,59.6 16,49'), 1.6));
    const side = piece('side', 'scarlet', soften(polygon('32,41 101,34 97,53 33,60'), 2.6));
    piece('side shadow', 'wine', rim(side, 0, -2.6));
    piece('side stripe', 'white', stroke('41,50,0 52,48.8,3.4 72,46.6,2.6 91,44.4,0'));
    piece('rim', 'coral', limb('14,32,3.4 32,41! 100,34'));
    piece(
      'handle',
      'black',
      unite(
        limb('30,65,2.8 16,60! 10,52 -3,20'),
        place(band(soften(polygon('-9,-14 9,-14 4,1 -4,1'), 3), 2.5), { x: -3, y: 20, turn: -22 }),
      ),
    );
    for (const pose of [
      { x: 44, y: 70 },
      { x: 87, y: 65, scale: 0.94 },
    ]) {
      piece('tire', 'black', place(unite(ellipse(0, 0, 10.6, 12), ellipse(-2, -0.4, 10.6, 12)), pose));
      piece('wheel', 'white', place(ellipse(0.4, 0, 7, 8.2), pose));
      piece('hubcap', 'red', place(ellipse(0.8, 0, 3, 3.5), pose));
    }
  },
});
