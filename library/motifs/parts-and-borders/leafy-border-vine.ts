import {
  defineMotif,
  move,
  place,
  range,
  rectangle,
  spline,
  stretch,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Leafy Border Vine',
  tags: ['border', 'vine', 'leaves', 'garland', 'trailing', 'repeat', 'greenery', 'edging'],
  sizeIn: 24,
  draw(piece) {
    // Two whole waves, so that one length runs on into the next.
    const height = (x: number): number => -3.8 * Math.sin((x * Math.PI) / 30);
    const blade = spline('0,0! 2,-3.2 6.4,-4.2 11.4,-2.4 16.4,-1.4! 12.6,1.6 7.6,4 2.6,3.2');
    const shoots = [0, 30, 60, 90].flatMap((x, index) => {
      const set = (shape: Region): Region => move(stretch(shape, 1, index % 2 ? -1 : 1), x, 0);
      piece('large leaf', index % 2 ? 'moss' : 'green', set(place(blade, { x: 9.4, y: 1.6, turn: 28 })));
      piece('small leaf', 'lime', set(place(blade, { x: 19.4, y: -6.2, turn: 0, scale: 0.64 })));
      return [
        stroke('1,-0.4,1 5.6,-0.2,1 9.4,1.6,0.9 15,4.6,0.8 21,6.8,0'),
        stroke('10,-3.3,1 15,-5.4,0.9 19.4,-6.2,0.8 23,-6.3,0.7 27,-6.6,0'),
      ].map(set);
    });
    const vine = stroke(range(43).map(step => [step * 3 - 3, height(step * 3 - 3), 1.5]));
    piece('vine', 'forest', weld(unite(vine, ...shoots), 0.25), rectangle(0, -10, 120, 20));
  },
});
