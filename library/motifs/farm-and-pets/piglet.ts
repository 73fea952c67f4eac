import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  mirror,
  move,
  place,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A pink piglet sits with its head cocked, in a neckerchief.
export default defineMotif({
  title: 'Piglet',
  tags: ['pig', 'baby animal', 'farm', 'pink', 'county fair', 'barnyard', 'nursery', 'piggy'],
  sizeIn: 13,
  pack: '2027-08',
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 38, y: 34, turn: -10 });
    const skin = (name: string, shape: Region): Region => {
      piece(`${name} shade`, 'coral', shape);
      piece(name, 'pink', soften(intersect(grow(shape, -0.6), move(shape, -2, -2.6)), 0.7));
      return shape;
    };
    piece('curly tail', 'coral', limb('80,76,3.4 89,74,3 93,67 89,63 86,67 91,71 98,68,1.8'));
    piece('far foreleg', 'coral', stroke('30,64,13 28,80,9 26,93,7.6'));
    const body = skin(
      'body',
      weld(
        unite(spline('26,50 50,42 68,52 81,68 82,85 70,93 50,89 32,80 23,66'), stroke('44,68,16 44,84,10.6 43,97,8.6')),
        1.4,
      ),
    );
    piece('leg shadow', 'coral', spline('51,68! 53,78 60,82 64,92! 48.6,92! 49,82'), body);
    const trotter = mirror(spline('-.1,-1! 4.2,0! 4,3 1.8,5.4! -.1,2.4!'));
    skin(
      'haunch',
      weld(unite(spline('60,80 65,69 76,68 83,78 80,91 68,94'), stroke('74,90,9 64,92,8.6 54,92,7.4')), 1.4),
    );
    piece(
      'trotter',
      'bark',
      unite(
        place(trotter, { x: 26.2, y: 91, turn: 8 }),
        place(trotter, { x: 43.2, y: 94.6, turn: 4, scale: 1.1 }),
        place(trotter, { x: 56, y: 92, turn: 88 }),
      ),
    );
    piece('neckerchief', 'sea', onHead(spline('-20,13! 22,10! 21,19 10,28 -5,36! -15,26')));
    const ears = onHead(
      unite(
        spline('-6,-18! -16,-28 -26,-29 -33,-24! -27,-14 -19,-7!'),
        spline('8,-19! 18,-29 28,-29 36,-23! 30,-12 21,-6!'),
      ),
    );
    piece('ear', 'pink', ears);
    piece('inner ear', 'coral', grow(ears, -2.6));
    skin('head', onHead(spline('0,-22 15,-18 23,-5 25,8 16,19 -2,23 -18,18 -24,7 -21,-6 -14,-17')));
    piece('smile', 'wine', onHead(spline('-11,13! -2,14 9,10! 4,17 -4,19')));
    piece('snout', 'coral', onHead(spline('-5,-2 4,1 7,8 2,14 -6,15 -14,13 -16.6,7 -13,1')));
    piece('snout tip', 'dawn', onHead(spline('-6,1 1,3 3.6,8 -1,12.6 -11,12.4 -14.8,7.6 -12,3')));
    piece('nostril', 'wine', onHead(unite(ellipse(-9.6, 7.4, 1.6, 2.5, 8), ellipse(-2.4, 7.4, 1.7, 2.6, -8))));
    piece('eye', 'black', onHead(unite(ellipse(-13, -5.4, 2.4, 3.1, 8), ellipse(8.6, -5, 2.8, 3.3, -8))));
    piece('eye glint', 'white', onHead(unite(circle(-13.5, -6.5, 0.9), circle(7.8, -6.2, 1))));
  },
});
