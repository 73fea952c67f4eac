import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  mirror,
  place,
  rectangle,
  soften,
  spline,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A knock-kneed red and white calf with big ears turns to look at us.
export default defineMotif({
  title: 'Calf',
  tags: ['cow', 'baby animal', 'farm', 'dairy', 'county fair', 'barnyard', 'heifer', 'nursery'],
  sizeIn: 15,
  pack: '2027-08',
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 28, y: 22, turn: 9 });
    piece('tail', 'rust', unite(stroke('83,39,3.4 90,44,2.4 92,57,1.8'), leaf(92, 54, 78, 14, 5.4)));
    const farLegs = piece(
      'far leg',
      'sand',
      unite(
        stroke('34,56,10 33,69,6 33,76,6 30,84,4.2 27,94,5.6'),
        stroke('71,54,12 70,67,7.6 73,76,5.4! 70,85,4.2 68,94,5.6'),
      ),
    );
    const body = piece(
      'body',
      'parch',
      weld(
        unite(
          spline('24,30 39,26 50,35 66,37 80,35 87,43 85,57 72,63 58,66 42,66 29,59 24,46'),
          stroke('44,54,13 44,69,7 43,77,6.6 44,86,4.6 45,97,6'),
          stroke('79,50,16 80,64,9.6 86,75,5.8! 86,86,4.6 86,97,6'),
        ),
        1.6,
      ),
    );
    piece('belly shade', 'sand', spline('49,55! 55,61 66,60 72,53! 74,62! 73,70! 48,70!'), body);
    piece(
      'patch',
      'rust',
      unite(
        spline('20,24 50,24 56,40 51,49 46,57 39,54 35,46 22,44'),
        spline('64,32 92,32 92,60 82,64 76,55 71,49 64,50 61,43'),
      ),
      body,
    );
    piece('bell', 'gold', soften(spline('26,47! 30,47! 31,52 33,57! 28,58 22,56.4! 24.6,52'), 0.6));
    piece('collar', 'sea', stroke('44,27,3.6 42,37 35,45 22,47'), grow(body, 0.6));
    piece(
      'hoof',
      'brown',
      unite(rectangle(20, 90, 16, 8), rectangle(39, 92.6, 12, 8), rectangle(62, 90, 13, 8), rectangle(80, 92.6, 12, 8)),
      unite(body, farLegs),
    );
    const head = piece(
      'head',
      'rust',
      onHead(
        weld(
          mirror(
            unite(
              spline('-.1,-17! 9,-15 13.4,-7 13,3 9,13 7,20 -.1,21!'),
              spline('10,-11! 19,-16 29,-13! 24,-5 12,-4!'),
            ),
          ),
          0.8,
        ),
      ),
    );
    piece('inner ear', 'dawn', onHead(mirror(leaf(14, -7.6, -22, 12.6, 5.4))));
    piece(
      'blaze',
      'parch',
      onHead(spline('-6,-15! -5,-19! -2,-17.4! 1,-21! 2.4,-17.4! 6,-18! 6.4,-10 3,-1 6,13! -6,13! -3,-1 -6,-9')),
    );
    piece('chin', 'sand', onHead(ellipse(0, 19, 6.4, 4)), grow(head, 1.6));
    piece('muzzle', 'dawn', onHead(spline('0,9 7,10.4 9.4,15.6 6,20 0,20.6 -6,20 -9.4,15.6 -7,10.4')));
    piece('nostril', 'brown', onHead(mirror(ellipse(4.2, 14.4, 1.3, 2, 28))));
    piece('eye', 'black', onHead(mirror(spline('6,2! 6.4,-2.6 9.6,-4 12.4,-2.6! 10.6,1.6'))));
    piece('eye glint', 'parch', onHead(unite(circle(-9.2, -2, 0.9), circle(8.2, -2, 0.9))));
  },
});
