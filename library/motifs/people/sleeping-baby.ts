import { circle, defineMotif, ellipse, mirror, place, puff, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Sleeping Baby',
  tags: [
    'baby',
    'newborn',
    'infant',
    'nap',
    'nursery',
    'baby shower',
    'lullaby',
    'cloud',
    'sweet dreams',
    'baby boy',
    'baby girl',
  ],
  sizeIn: 14,
  scenery: ['cloud'],
  draw(piece) {
    const head = { x: 28, y: 35, turn: -32 };
    piece('cloud', 'pink', puff('9,52 24,46 55,50 88,52 93,60 74,66 46,68 18,64', 15, 7.4, 0.2, 3));
    piece('foot', 'dawn', spline('80,49 86,46.4 89.6,48 91,52 96,55.6 94.6,58.6 87,58 80,56'));
    const sleeper = piece(
      'sleeper',
      'aqua',
      spline('38,28 50,24 62,19 73,18.6 81,26 81.4,37 76,47! 84,48! 83.6,57.6! 66,59 58,56! 42,56'),
    );
    piece(
      'sleeper shadow',
      'sea',
      spline('38,30! 52,30 58,38! 65,32! 62.4,44 65,52 73,54 86,53! 86,62! 38,62!'),
      sleeper,
    );
    piece('hand', 'dawn', spline('35,53 28,51.6 21,53 18,56.4 21,59.4 28,60 35,59.6'));
    piece('sleeve', 'aqua', spline('44,34 51,32 56,38 56,51 51,59 33,61! 32,52! 43,49!'));
    piece(
      'hair and lashes',
      'bark',
      place(
        unite(
          spline('-18,4 -19,-8 -12,-18 0,-21 12,-18 19,-8 18,4 10,15 -10,15'),
          stroke('-2,-19,4 1,-24,3 6,-25,2.2 8,-22,0'),
        ),
        head,
      ),
    );
    const features = unite(
      mirror(stroke('4,3,1 7.6,5.2,1.7 11.6,3,1')),
      stroke('-2.8,12,1 0,13.2,1.4 2.8,12,1'),
      ellipse(0, 8.6, 1.3, 0.7),
    );
    piece(
      'face',
      'dawn',
      place(
        subtract(
          unite(
            spline(
              '-17.6,-1! -14,-8 -9,-13! -3,-9 3,-8.6! 1.6,-12.6! 11,-10.6 17.6,-1! 18,8 13,15.6 0,19 -13,15.6 -18,8',
            ),
            mirror(ellipse(18.4, 4, 3, 4)),
          ),
          features,
        ),
        head,
      ),
    );
    piece('cheek', 'pink', place(mirror(circle(11.4, 10.4, 2.8)), head));
  },
});
