import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  puff,
  ring,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Buddha',
  tags: ['buddhist', 'meditation', 'zen', 'lotus', 'peace', 'vesak', 'statue', 'faith'],
  sizeIn: 18,
  draw(piece) {
    piece('halo', 'teal', circle(0, 24, 23));
    piece('inner halo', 'gold', ring(0, 24, 18.6, 1.8));
    const body = piece(
      'body',
      'yellow',
      weld(
        mirror(
          unite(
            spline('-.1,32! 4.6,32! 5,39 15,42.6 16,52 12,66 13,78! -.1,78!'),
            limb('16,47,9 21.6,66,7.4! 8,75,4.6'),
          ),
        ),
        0.8,
      ),
    );
    piece(
      'body shadow',
      'gold',
      unite(spline('-6,34! 6,34! 5,38.6 0,40.6 -5,38.6'), stroke('-13,50,0 -14,60,2.4 -13,69,3')),
      body,
    );
    const legs = piece('crossed legs', 'orange', mirror(spline('-.1,72! 14,71 28,73 35,79 33,86 18,89 -.1,89!')));
    const robe = piece(
      'robe',
      'orange',
      spline('6,39! 16,41 22,48 25,60 26.6,69 20,75 11,78! -12,76! -12.6,66 -13.6,59! -3,52'),
    );
    piece(
      'robe fold',
      'rust',
      unite(stroke('16,46,0 14,58,2.2 16,66,2.6 10,72,1.4'), stroke('13,49,0 4,62,2.2 -10,68,0')),
      robe,
    );
    piece('shoulder sash', 'wine', stroke('8.6,39.4,4.6 0,51,4.2 -13.6,60,3'), grow(robe, 0.5));
    piece(
      'leg fold',
      'rust',
      unite(stroke('-31,78,0 -16,82,2.6 6,88,2'), stroke('31,78,0 16,82,2.6 -6,88,2'), ellipse(0, 75.6, 13, 5)),
      legs,
    );
    piece(
      'hands',
      'yellow',
      subtract(
        mirror(spline('-.1,70! 3,69.8 8,71.4 13,69.4! 15,73.6! 10,76.4 5,78.8 -.1,79.2!')),
        spline('-4.6,74! 0,72 4.6,74! 0,75'),
        stroke('-6,75.6,.4 0,77,.9 5,76.6,.6'),
      ),
    );
    piece('ear', 'gold', mirror(limb('10.2,22,3.4 10,27,2.4 9.8,32.6,2.6')));
    piece('hair', 'indigo', unite(puff('-9,20 -8,13 0,9.6 8,13 9,20 0,22', 15, 2), puff('-3,8 0,4.4 3,8 0,10', 6, 2)));
    piece('face', 'yellow', mirror(spline('-.1,16.4! 5,15.6 8.6,18.6 9.2,25 7.6,32 3.6,35.8 -.1,36.6!')));
    piece(
      'brows and nose',
      'rust',
      unite(mirror(stroke('7.6,22,.3 4.6,20.8,.8 1.6,22.4,.6')), stroke('-1.7,28.6,.6 0,29.3,.9 1.7,28.6,.6')),
    );
    piece('closed eye', 'indigo', mirror(stroke('2,24.6,.5 4.4,25.6,1.1 7.2,24.2,.3')));
    piece('urna', 'wine', circle(0, 19.6, 0.8));
    piece('lips', 'wine', spline('-2.9,31.4! 0,31.5 2.9,31.4! 0,33.2'));
    piece(
      'back lotus petals',
      'magenta',
      mirror(unite(leaf(14, 97, -24, 28, 10, 2), leaf(6, 99, -52, 19, 11), ellipse(0, 96, 22, 6))),
    );
    piece('lotus petal', 'pink', mirror(leaf(10, 101, -38, 22, 10, 2)));
    piece('center petal', 'pink', spline('0,85.6! 6.6,93 5,100 0,102.6 -5,100 -6.6,93'));
  },
});
