import {
  circle,
  defineMotif,
  ellipse,
  grow,
  move,
  petal,
  place,
  radial,
  rim,
  ring,
  stretch,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Eight turned spokes and a brass hub, seen a little from one side so that the wood shows its depth.
export default defineMotif({
  title: "Ship's Wheel",
  tags: ['helm', 'nautical', 'captain', 'sailing', 'boat', 'steering wheel', 'maritime', 'pirate'],
  sizeIn: 14,
  pack: '2027-06',
  draw(piece) {
    const turned = (shape: Region): Region => place(stretch(turn(shape, 8), 0.88, 1), { x: 50, y: 50, turn: 6 });
    const spoke = weld(
      unite(stroke('0,0,4.4 0,-14,3 0,-19,5.4 0,-25,2.8 0,-38,3.6'), petal(0, -36, -90, 16, 6.6)),
      0.5,
    );
    const spokes = turned(radial(spoke, 8));
    const felloe = turned(ring(0, 0, 32, 10));
    piece('rim depth', 'brown', unite(move(felloe, 3.4, 1.4), grow(felloe, 0.4)));
    piece('spokes', 'bark', spokes);
    piece('handle shine', 'tan', move(turned(radial(ellipse(0, -46.4, 1.3, 3.6), 8)), -0.7, -0.4));
    piece('rim', 'rust', felloe);
    piece('rim light', 'orange', turned(subtract(circle(0, 0, 36), circle(2.6, 2.6, 35.6))), felloe);
    piece('brass inlay', 'gold', turned(unite(ring(0, 0, 31.6, 1.6), radial(circle(0, -31.6, 2.3), 8))));
    piece('hub depth', 'brown', move(turned(circle(0, 0, 11)), 1.2, 0.8));
    const hub = piece('hub', 'gold', move(turned(circle(0, 0, 10)), -1, -0.4));
    piece('hub shine', 'yellow', rim(grow(hub, -1), 2.4, 2.4));
    piece('nut', 'brown', move(turned(circle(0, 0, 3.8)), -1.4, -0.4));
  },
});
