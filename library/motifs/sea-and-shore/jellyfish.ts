import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  scallops,
  spline,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Jellyfish',
  tags: ['jelly', 'sea nettle', 'ocean', 'underwater', 'tentacles', 'drifting', 'aquarium', 'purple'],
  sizeIn: 16,
  draw(piece) {
    const drifting = (shape: Region): Region => turn(shape, 16, 50, 30);
    for (const line of [
      '28,32,1.5 24,48 28,64 23,80,1.1 26,92,.8',
      '34,34,1.5 32,50 35,66,1.3 31,84,.8',
      '66,34,1.5 69,50 68,66,1.3 75,84,.8',
      '72,32,1.5 77,46 76,60 84,73,1.1 84,84,.8',
    ])
      piece('tentacle', 'sea', drifting(limb(line)));
    piece('bell lining', 'purple', drifting(ellipse(50, 32, 25, 7)));
    for (const [line, fabric] of [
      ['43,33,6 40,46,7 44,58,6 40,71,5.4 43,84,4 39,97,0', 'plum'],
      ['57,33,6 61,45,7 58,57,6 63,70,5.4 62,81,4 69,94,0', 'plum'],
      ['50,33,7 49,46,8 53,59,7 50,73,6 55,87,4.6 53,104,0', 'coral'],
    ] as const) {
      const arm = piece(
        'frilled arm',
        fabric,
        drifting(
          weld(
            unite(
              stroke(line),
              ...along(line, 15)
                .slice(1, 13)
                .map(({ x, y, t }, index) => circle(x + (index % 2 ? 1 : -1) * (2.8 - t * 1.6), y, 3 - t * 1.5)),
            ),
            0.6,
          ),
        ),
      );
      piece('frill highlight', fabric === 'coral' ? 'pink' : 'lilac', drifting(grow(stroke(line), -1.8)), arm);
    }
    const bell = piece(
      'bell',
      'lilac',
      drifting(
        unite(spline('23,29! 26,15 37,4.6 50,2 63,4.6 74,15 77,29! 50,29'), scallops('25.6,29 50,30 74.4,29', 9, 3.5)),
      ),
    );
    piece('bell hem', 'magenta', drifting(unite(scallops('25.6,30 50,31 74.4,30', 9, 3.6))), bell);
    piece(
      'bell stripe',
      'plum',
      drifting(
        mirror(
          unite(stroke('50,3,1.4 60,9,2.6 68,19,3.4 71,27,0'), stroke('50,3,1.4 54,11,2.8 57,20,3.6 57.6,27,0')),
          50,
        ),
      ),
      bell,
    );
    piece('bell gleam', 'white', drifting(stroke('27.6,22,0 31,13,2.4 41,5.6,0')));
  },
});
