import { circle, defineMotif, ellipse, limb, mirror, move, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Yoga Tree Pose',
  tags: ['vrksasana', 'balance', 'meditation', 'namaste', 'fitness', 'wellness', 'woman', 'exercise'],
  sizeIn: 18,
  draw(piece) {
    piece('standing foot', 'tan', spline('48.6,98! 52,98! 52.4,103 57,106 56,107.4! 48,107.4! 48,104'));
    piece(
      'arms and shoulders',
      'tan',
      weld(
        unite(
          move(
            mirror(
              unite(
                limb('6.4,34,4.6 12.6,21,3.5! 7,13,3 1.6,7.6,2.3'),
                spline('-.1,-1.6! 2,3 2.6,8 -.1,9!'),
                spline('-.1,26! 1.9,26! 2.2,31 8,33 7.4,40 5.4,49 7,56! -.1,56!'),
              ),
            ),
            50,
            0,
          ),
        ),
        0.6,
      ),
    );
    piece('hair', 'brown', unite(ellipse(50, 22, 6, 6.4), circle(50, 14.6, 3)));
    piece('face', 'tan', spline('51,19! 54.6,23! 53.6,27.6 50,30 46.4,27.6 45.4,23.4! 48.6,21.8'));
    const leggings = piece(
      'leggings',
      'purple',
      weld(
        unite(
          spline('44,52! 56,52! 59,58 54,66 45,67 41.6,60'),
          stroke('47,60,10.6 48,71,8 49.4,81,5.2 49.6,88,5.6 50.4,100,3.2'),
          stroke('54,58,10 65,64,7.6 74,71,5.2! 66,72,5.2 56,71,3.2'),
        ),
        0.8,
      ),
    );
    piece('leggings light', 'aqua', stroke('43.6,56,0 44.6,66,1.8 48,80,1.4 49,94,0'), leggings);
    piece('raised foot', 'tan', spline('57,69.4! 57,72.8! 55,75 53.4,80 51.8,79 52,72 53,68.6'));
    const top = piece(
      'tank top',
      'aqua',
      spline(
        '44.4,31.6! 46.6,31! 50,36 53.4,31! 55.6,31.6! 56.4,36 58,39.6 56,47 57.4,54! 50,55.4 42.6,54! 44,47 42,39.6 43.6,36',
      ),
    );
    piece('top fold', 'sea', spline('58,38! 53,43 46,43.6! 52.6,46! 50,51 43,54.6! 52,58 60,55!'), top);
  },
});
