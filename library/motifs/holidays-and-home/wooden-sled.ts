import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  polygon,
  soften,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

// A runner sled, known by its curled red runners, slatted deck and pull rope.
export default defineMotif({
  title: 'Wooden Sled',
  tags: ['sledding', 'sleigh', 'toboggan', 'winter', 'snow', 'vintage', 'christmas', 'xmas', 'red'],
  sizeIn: 14,
  pack: '2027-01',
  scenery: ['snow shadow', 'snow'],
  draw(piece) {
    const drift = piece(
      'snow shadow',
      'mist',
      weld(
        unite(
          ellipse(50, 58, 48, 12, -8),
          ellipse(16, 62, 20, 10),
          ellipse(86, 50, 23, 9),
          ellipse(42, 73, 28, 8),
          ellipse(78, 64, 20, 7),
        ),
        2,
      ),
    );
    piece('snow', 'white', move(drift, -1, -3), grow(drift, -0.9));
    const runner = unite(
      limb('100,53,2.8 66,60 32,67 17,66 9,59 9,50 15,46 20,49 19,54 15,54,2.2'),
      limb('43,64,2.4 46,48! 52,62.6'),
      limb('80,57,2.4 84,40! 89,55'),
    );
    piece('far runner', 'wine', move(runner, -9, -11));
    piece('near runner', 'red', runner);
    // The deck is a parallelogram: `length` runs front to back, and `across` from the near edge to the far.
    const onDeck = (length: number, across: number): string =>
      `${28 + length * 70 - across * 15},${50 - length * 14 - across * 17}`;
    piece(
      'crossbar',
      'brown',
      unite(...[0.26, 0.8].map(length => limb(`${onDeck(length, -0.08)},4.4 ${onDeck(length, 0.86)}`))),
    );
    for (const across of [0.72, 0.36, 0]) {
      const slat = soften(
        polygon(
          [onDeck(0.02, across), onDeck(1, across), onDeck(1, across + 0.27), onDeck(0.02, across + 0.27)].join(' '),
        ),
        1,
      );
      piece('slat edge', 'bark', unite(slat, move(slat, 0, 1), move(slat, 0, 2)));
      piece('slat', 'tan', slat);
    }
    piece(
      'painted arrow',
      'red',
      unite(
        stroke(`${onDeck(0.22, 0.5)},0 ${onDeck(0.55, 0.5)},2 ${onDeck(0.92, 0.5)},0`),
        polygon([onDeck(0.44, 0.5), onDeck(0.56, 0.37), onDeck(0.68, 0.5), onDeck(0.56, 0.63)].join(' ')),
      ),
    );
    piece('steering bar', 'red', limb(`${onDeck(0.14, -0.16)},3 ${onDeck(0.1, 0.5)},4.6 ${onDeck(0.14, 1.2)},3`));
    piece(
      'pull rope',
      'forest',
      unite(
        limb('39,51,1.5 35,60 32,70 40,75 52,72 60,73'),
        circle(39, 51, 1.8),
        tufts('59,73 59.5,73 60,73', 3, -25, 40, 7, 2.2),
      ),
    );
  },
});
