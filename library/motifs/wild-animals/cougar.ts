import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  petal,
  place,
  polygon,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Prowling Cougar',
  tags: [
    'mountain lion',
    'puma',
    'panther',
    'catamount',
    'big cat',
    'western',
    'desert',
    'rocky mountains',
    'mascot',
    'tan',
  ],
  sizeIn: 20,
  draw(piece) {
    const ledge = piece('rock ledge', 'brown', polygon('14,63 40,61 70,65 96,68 101,75 92,83 58,81 40,84 12,78 9,70'));
    piece('top of the ledge', 'rust', polygon('5,60 104,60 101,75 82,77 68,73.6 52,74 36,69.6 9,70'), ledge);
    piece(
      'far hind leg',
      'bark',
      weld(unite(limb('35,34,14 42,46,9 38,55,5 42,63,4.4'), ellipse(44.6, 64.4, 5, 2.5)), 1),
    );
    piece(
      'far foreleg',
      'bark',
      weld(unite(limb('69,38,11 64,50,8 63,60,5.4 63.6,66,5'), ellipse(65.6, 67.6, 5, 2.6)), 1),
    );
    const body = piece(
      'body',
      'tan',
      weld(
        unite(
          spline('20,26 28,18.6 40,18 54,22 65,21.6 72,19.6 79,22 90,21 94,34 84,41 76,47 63,48 50,44 39,41 24,40'),
          limb('29,30,19 30,42,16 24,50,8.6 18.6,55,6.4 19,63,5.6'),
          ellipse(21.4, 64.8, 5.4, 2.7),
          limb('74,32,16 75,47,12 81,59,8 85,69,6.6'),
          ellipse(87.6, 70.6, 6, 3),
          limb('25,23,6 14,29,4.6 8,43,4.2 1,53,4.2 -6,52,4.2 -8,46,4'),
        ),
        1.6,
      ),
    );
    piece(
      'sunlit back',
      'sand',
      spline(
        '90,18! 82,29 79,45! 77.2,40.2 77,35! 75.2,36.2 74,38! 72,29 69,26! 65.7,30.1 64,35! 63,32.1 63,29! 59.1,30.9 56,34! 55,31.4 55,28.6! 47,29 40,25! 36,31 33,42! 31.2,37.2 31,32! 28.7,33.7 27,36! 25.7,31.1 26,26! 19,26 13,32 9,40! 6,26 26,12',
      ),
      body,
    );
    piece('belly', 'cream', spline('38,38! 47,39.6 58,43 69,42! 70,50! 38,50!'), body);
    piece(
      'muscle shadow',
      'bark',
      unite(stroke('40,28,0 39.4,38,3 35,48,2.4 24,55,0'), stroke('67,31,0 68,41,2.6 72,51,2.4 80,64,0')),
      body,
    );
    piece('chest', 'cream', spline('82,30! 88.2,30 94,32! 88,44 80.6,50! 81.4,46.5 81,43! 79,44!'), body);
    piece('tail tip', 'brown', polygon('-14,40 -2,42 -4,50 -6,49.6 -5,53 -8,52 -8,56 -14,54'), body);
    piece(
      'toes',
      'brown',
      unite(
        leaf(89, 73.4, -108, 3.4, 1),
        leaf(91.6, 72.8, -116, 3.2, 1),
        leaf(22.6, 67.3, -108, 3.2, 1),
        leaf(25, 66.7, -116, 3, 1),
      ),
    );
    const onHead = (shape: Region): Region => place(shape, { x: 91, y: 25, turn: -5, scale: 0.95 });
    const paired = (shape: Region): Region => onHead(mirror(shape));
    piece(
      'ears and jaw shadow',
      'bark',
      unite(
        paired(spline('4,-8 7,-13 11.6,-14 13.6,-9.6 11,-3')),
        onHead(spline('-10,-6 -13.4,2 -10,11 -2,16 6,11 10,-6')),
      ),
    );
    piece('inner ear', 'cream', paired(petal(8, -6, -62, 7, 4)));
    piece('head', 'tan', paired(spline('-0.1,-10.6! 6,-9.8 10.6,-5.6 12,1 10,7.6 5.6,12 -0.1,13!')));
    piece('bridge of nose', 'bark', onHead(stroke('0,-10,0 0,-6,2 0,-1,1.8 0,6,4.6')));
    piece('eye patch', 'cream', paired(ellipse(5.6, -1.2, 3.6, 2.8, -18)));
    piece('muzzle mark', 'brown', paired(leaf(5.4, 11, -92, 6.6, 2.4, 0.6)));
    piece('eye rim', 'black', paired(spline('2.4,2! 3.4,-2 6,-3 9,-2.6! 7.2,0.2 4.6,0.6')));
    piece('muzzle', 'parch', paired(spline('-0.1,6! 3,5.6 5.6,8.6 4.8,11.6 3,14.2 -0.1,15!')));
    piece('eye', 'yellow', paired(ellipse(5.6, -1.2, 1.8, 1.25, -15)));
    piece('pupil', 'black', paired(circle(5.5, -1.5, 0.85)));
    piece(
      'nose and mouth',
      'brown',
      paired(unite(spline('-0.1,5! 2.8,5! 1.8,7 -0.1,8.4!'), stroke('0,7,0.8 0,10.2,0.8! 2,11,0.8 4,11,0.2'))),
    );
  },
});
