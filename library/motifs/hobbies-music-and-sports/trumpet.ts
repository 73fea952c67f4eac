import {
  arc,
  defineMotif,
  ellipse,
  limb,
  move,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Raised to play: known by its three valves, looped tubing and flared bell.
export default defineMotif({
  title: 'Trumpet',
  tags: ['music', 'instrument', 'horn', 'brass', 'jazz', 'marching band', 'cornet', 'bugle'],
  sizeIn: 18,
  draw(piece) {
    const raised = (shape: Region): Region => turn(shape, -26);
    piece(
      'mouthpiece',
      'grey',
      raised(
        weld(
          unite(stroke('0,0,2.4 12,0,2.8'), spline('-2,-3.6! 2,-2.6 4,0 2,2.6 -2,3.6!'), limb('-2,-3.2,1.8 -2,3.2')),
          1,
        ),
      ),
    );
    piece(
      'lead pipe',
      'rust',
      raised(unite(stroke('9,0,3.4 66,0'), arc(66, 9.5, 9.5, -90, 90, 3.4), stroke('66.2,19,3.4 50,19'))),
    );
    piece(
      'slide',
      'gold',
      raised(unite(stroke('52,8,3.2 66,8'), arc(65.8, 13.5, 5.5, -90, 90, 3.2), stroke('66,19,3.2 52,19'))),
    );
    const horn = piece(
      'bell pipe',
      'gold',
      raised(
        unite(
          stroke('40,18,4 23.8,18'),
          arc(24, 9.5, 8.5, 90, 270, 4),
          spline('23.8,-1! 56,-1.4! 76,-3 89,-8 97,-16! 97,18! 89,10 76,5 56,3.4! 23.8,3!'),
        ),
      ),
    );
    piece('bell shade', 'rust', raised(spline('56,3.4! 76,2.8 88,5 98,9! 98,20! 70,8!')), horn);
    piece(
      'shine',
      'yellow',
      raised(unite(stroke('58,.4,0 76,-.8,1.8 87,-3.6,3 93,-8,0'), stroke('32,.6,0 22,1,1.6 16,7,1.6 16.6,14,0'))),
    );
    piece('bell rim', 'yellow', raised(ellipse(98, 1, 7, 18)));
    const mouth = piece('bell', 'rust', raised(ellipse(98.4, 1, 5, 15.4)));
    piece('bell throat', 'brown', raised(ellipse(96, 1, 4.2, 9)), mouth);
    const valves = (shape: Region): Region => raised(unite(...[38, 45, 52].map(x => move(shape, x, 0))));
    piece('valve stem', 'grey', valves(unite(rectangle(-0.9, -11, 1.8, 8), rectangle(-2.8, -13, 5.6, 2.4, 1))));
    piece(
      'valve block',
      'rust',
      unite(
        valves(unite(rectangle(-2.6, -5, 5.2, 28), rectangle(-3, -6.4, 6, 3, 1), rectangle(-3, 21.6, 6, 3, 1))),
        raised(rectangle(38, 16.4, 14, 3.2)),
      ),
    );
    piece('valve', 'yellow', valves(rectangle(-2.4, -3.2, 3.4, 24.6, 0.6)));
  },
});
