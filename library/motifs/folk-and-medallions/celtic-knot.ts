import { circle, defineMotif, intersect, radial, ring, subtract, turn, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Celtic Knot',
  tags: [
    'trinity knot',
    'triquetra',
    'irish',
    'scottish',
    'interlace',
    'eternity',
    'traditional',
    'green',
    "st patrick's day",
  ],
  sizeIn: 12,
  draw(piece) {
    // Each lobe is the overlap of two of three discs, so the ribbon runs along three arcs.
    const disc = (spread: number): Region => circle(0, 31, 40 + spread);
    const lobe = (spread: number): Region => intersect(turn(disc(spread), 120), turn(disc(spread), 240));
    const ribbon = (width: number): Region => radial(subtract(lobe(width / 2), lobe(-width / 2)), 3);
    const hoop = (width: number): Region => ring(0, 0, 29, width);
    const strand = (width: number): Region => ring(0, 31, 40, width);
    const crossings = (over: Region, x: number, y: number): Region => radial(intersect(over, circle(x, y, 10.4)), 3);
    piece('outline', 'forest', unite(ribbon(9.6), hoop(9.6)));
    // Along an arc the ribbon passes over the ring, under itself, over itself and under the ring.
    piece('ring', 'gold', subtract(hoop(6), crossings(strand(9.6), -28.8, 3.3)));
    piece(
      'ribbon',
      'lime',
      subtract(ribbon(6), crossings(subtract(strand(9.6), strand(6)), 12.3, -7.1), crossings(hoop(9.6), 28.8, 3.3)),
    );
  },
});
