import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  limb,
  move,
  rim,
  scallops,
  spline,
  unite,
  weld,
} from '../../src/kit';

// A white stork in flight, with a sleeping baby slung from her bill.
export default defineMotif({
  title: 'Stork with Bundle',
  tags: [
    'new baby',
    'birth',
    'baby shower',
    'newborn',
    'nursery',
    'bird',
    'delivery',
    'announcement',
    'baby boy',
    'baby girl',
  ],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far flight feathers',
      'char',
      unite(feathers('50,34 47,22 42,13', 6, -20, -92, [12, 17], 5.4), spline('50,36 41,14 46,12 54,30')),
    );
    piece('far wing', 'silver', spline('45,43! 40,30 37,19 40,9! 47,14 54,26 57,40!'));
    piece(
      'far leg',
      'scarlet',
      unite(limb('70,53,2.8 84,58,1.8 86,58.4,2.4 101,58,1.5'), limb('107,55.6,1.2 101,58,1.6! 107,60,1.2')),
    );
    piece(
      'near leg',
      'scarlet',
      unite(limb('66,55,3 79,64,1.9 81,65,2.5 97,68,1.5'), limb('103.6,67,1.2 97,68,1.6! 102,72,1.2')),
    );
    piece('tail', 'char', unite(feathers('74,46 74,51', 3, -10, 14, 16, 5), circle(75, 48.6, 4)));
    const body = piece(
      'body shadow',
      'silver',
      weld(
        unite(
          spline('40,45 50,39 66,41 81,48! 72,55 58,58 46,55'),
          limb('48,49,13 38,46,8.6 33,38,6.6 31,29,6.6 27,25,9'),
          ellipse(26, 25, 7, 5.8, -10),
        ),
        2,
      ),
    );
    piece('body', 'white', move(body, 0.8, -2.2), body);
    piece(
      'flight feathers',
      'char',
      unite(feathers('64,39 68,28 70,18 70,11', 8, 14, -52, [12, 22], 5.6), spline('62,41 66,12 72,11 73,30')),
    );
    piece(
      'wing shadow',
      'silver',
      unite(spline('49,46! 51,31 57,17 73,6! 73,22 69,37 63,46!'), scallops('73,11 73,22 70,33 64,42', 7, 3.4)),
    );
    piece(
      'wing',
      'white',
      unite(spline('48,44 51,31 57,17 71,7.4! 66,22 63,36 56,48'), scallops('67,14 66,23 63,33 59,42', 6, 3)),
    );
    piece('knot', 'sea', unite(leaf(9, 29, -128, 10, 5), leaf(9, 29, -62, 10, 5), circle(9, 29, 2)));
    piece('inside of the sling', 'indigo', spline('9,31! 18,46 22,60 9,66 -4,60 0,46'));
    const face = piece('baby', 'tan', circle(7.6, 54, 7.4));
    piece('cap', 'pink', spline('-2,55! 5,50 14,49.6! 11,45.4 4,45.6 -.6,49'), grow(face, 0.9));
    piece(
      'sleeping eye',
      'char',
      unite(limb('3.2,54.6,.8 4.8,55.4,1 6.2,54.2,.8'), limb('9,53.4,.8 10.6,54.2,1 12,53,.8')),
    );
    const sling = piece(
      'sling',
      'aqua',
      spline('8,30! 10.6,30! 19,43 26,58 24,71 11,77 -2,73 -6,63 -3.4,55! 2,61 10,61 16,55 15,44'),
    );
    piece('sling fold', 'sea', rim(sling, -2, -3));
    piece('bill', 'scarlet', spline('21,22.6! 9,27.6 -6,35! 10,32.4 23,29.4! 22.6,26'));
    piece('loop', 'aqua', limb('8.6,27.6,3.4 9.6,33.4'));
    piece('eye', 'char', circle(25.6, 24, 1.3));
  },
});
