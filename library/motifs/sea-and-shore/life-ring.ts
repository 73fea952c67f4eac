import {
  circle,
  defineMotif,
  grow,
  leaf,
  limb,
  place,
  radial,
  spline,
  stretch,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A plump cork ring, turned a little, with four red bands and a slack grab rope.
export default defineMotif({
  title: 'Life Ring',
  tags: ['life preserver', 'lifebuoy', 'nautical', 'lifeguard', 'boat', 'sailing', 'beach', 'rescue'],
  sizeIn: 12,
  pack: '2027-06',
  draw(piece) {
    const turned = (shape: Region): Region => place(stretch(shape, 0.9, 1), { x: 50, y: 50, turn: 16 });
    piece('rope', 'tan', turned(radial(limb('-27,-27,3.4 -20,-42 0,-48.6 20,-42 27,-27'), 4)));
    const buoy = piece('ring shade', 'mist', turned(subtract(circle(0, 0, 41), circle(0, 0, 19))));
    piece('ring', 'white', turned(subtract(circle(-2, -1.6, 37.2), circle(-2, -1.6, 22.8))));
    piece('band', 'scarlet', turned(radial(spline('6,12! 12,6! 27,12 42,26! 26,42! 12,27'), 4)), grow(buoy, 1));
    piece('band shine', 'coral', turned(unite(leaf(-28, -17, -45, 16, 4, -1.4), leaf(14, 25, -45, 16, 4, 1.4))));
  },
});
