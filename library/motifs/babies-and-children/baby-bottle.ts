import {
  defineMotif,
  grow,
  intersect,
  limb,
  mirror,
  move,
  range,
  rectangle,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A waisted bottle, tipped so that the milk lies aslant.
export default defineMotif({
  title: 'Baby Bottle',
  tags: ['milk', 'feeding', 'nursery', 'baby shower', 'newborn', 'infant', 'formula'],
  sizeIn: 10,
  draw(piece) {
    const tilted = (shape: Region): Region => turn(shape, 20, 0, 60);
    piece('nipple', 'gold', tilted(mirror(spline('-.1,0! 3.6,1.6 4.6,6 4.2,10 9,14 12.6,19 13,25! -.1,25!'))));
    const bottle = piece(
      'bottle',
      'lake',
      tilted(mirror(spline('-.1,30! 15,30! 16,35 21,41 21.6,50 19.4,66 22,84 21,96 13,101 -.1,102!'))),
    );
    const inside = grow(bottle, -2.6);
    const milk = piece('milk shadow', 'silver', spline('-40,46! -8,48 8,51 24,50 40,50! 40,110! -40,110!'), inside);
    piece('milk', 'white', intersect(milk, move(inside, -4, -4)), inside);
    piece(
      'measure',
      'blue',
      tilted(
        unite(
          ...range(5).map(index =>
            limb(`-21,${49 + index * 9},2.2 -14,${50.4 + index * 9} ${index % 2 ? -11 : -6},${50.8 + index * 9}`),
          ),
          intersect(rim(turn(bottle, -20, 0, 60), 3.2, 0), rectangle(-30, 34, 30, 70)),
        ),
      ),
      bottle,
    );
    piece('collar grooves', 'lake', tilted(rectangle(-16, 23, 32, 11)));
    piece(
      'collar',
      'blue',
      tilted(
        subtract(
          soften(spline('-18,21! 0,22 18,21! 18.6,34! 0,36 -18.6,34!'), 2.4),
          ...[-12, -6, 0, 6, 12].map(x => limb(`${x},26,1.9 ${x},31.4`)),
        ),
      ),
    );
    piece('heart', 'gold', tilted(move(mirror(spline('-.1,-3.4! 2.6,-6.6 6.6,-6 8,-1.8 5,3.4 -.1,7.6!')), 4.6, 78)));
    piece('shine', 'white', tilted(stroke('-3.6,13,0 -7,16,2.2 -9,20,0')));
  },
});
