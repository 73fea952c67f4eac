import {
  circle,
  defineMotif,
  limb,
  move,
  place,
  polar,
  polygon,
  radial,
  range,
  rectangle,
  ring,
  scallops,
  soften,
  spline,
  star,
  stretch,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// Eight canopied cars swing from a lighted wheel, seen a little from one side.
export default defineMotif({
  title: 'Ferris Wheel',
  tags: ['fair', 'carnival', 'ride', 'amusement park', 'midway', 'summer', 'big wheel', 'boardwalk'],
  sizeIn: 18,
  pack: '2027-08',
  draw(piece) {
    const turned = (shape: Region): Region => move(stretch(shape, 0.92, 1), 50, 42);
    piece('far legs', 'slate', limb('39,96,2.8! 54,41! 73,96!'));
    piece(
      'wheel',
      'indigo',
      turned(unite(ring(0, 0, 39, 5), ring(0, 0, 23, 1.8), turn(radial(rectangle(0, -0.9, 39, 1.8), 8), 22.5))),
    );
    piece('lighted rim', 'gold', turned(ring(0, 0, 39, 2)));
    piece('legs', 'red', unite(limb('50,42,3.6 33,98,5'), limb('50,42,3.6 67,98,5')));
    range(8).forEach(index => {
      const [x, y] = polar(0, 42, 39, 22.5 + index * 45);
      const pose = { x: 50 + x * 0.92, y, turn: (index % 3) * 6 - 6, scale: 0.92 };
      piece(
        'car',
        index % 2 ? 'sea' : 'scarlet',
        place(subtract(spline('-6,1! 6,1! 6,7! 8,7! 6,12 0,14 -6,12 -8,7! -6,7!'), rectangle(-4.8, 0, 9.6, 7)), pose),
      );
      piece(
        'canopy',
        index % 2 ? 'aqua' : 'coral',
        place(spline('0,-4.4! 4,-1.6 8.4,2.6! 5.6,3.6 2.8,2.6! 0,3.6 -2.8,2.6! -5.6,3.6 -8.4,2.6! -4,-1.6'), pose),
      );
    });
    piece('sunburst', 'yellow', turned(star(0, 0, 12, 13, 8)));
    piece('hub', 'sea', turned(circle(0, 0, 6)));
    piece('hub star', 'yellow', turned(star(0, 0, 5, 5, 2.2)));
    const platform = piece('platform', 'indigo', soften(polygon('23,95 79,95 83,103 19,103'), 1.2));
    piece('platform trim', 'yellow', scallops('27,95 75,95', 8, 3.9), platform);
  },
});
