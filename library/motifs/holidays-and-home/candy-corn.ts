import { defineMotif, grow, intersect, move, place, rectangle, spline, stretch, stroke } from '../../src/kit';

// Two plump kernels lean apart.
export default defineMotif({
  title: 'Candy Corn',
  tags: ['halloween', 'candy', 'sweets', 'trick or treat', 'fall', 'autumn', 'october'],
  sizeIn: 10,
  pack: '2027-10',
  draw(piece) {
    const outline = spline('0,-34 6,-30 15,-6 23,20 20,29 0,33 -20,29 -23,20 -15,-6 -6,-30');
    for (const pose of [
      { x: 80, y: 46, turn: 24, scale: 0.92 },
      { x: 32, y: 54, turn: -16 },
    ]) {
      const kernel = piece('shaded side', 'rust', place(move(stretch(grow(outline, 1.2), 1.08, 1.03), 1.9, 0.9), pose));
      const face = intersect(kernel, place(outline, pose));
      piece('white tip', 'white', place(rectangle(-30, -40, 60, 32), pose), face);
      piece('yellow end', 'yellow', place(rectangle(-30, 8, 60, 30), pose), face);
      piece('orange band', 'orange', place(spline('-26,-19! 0,-12 26,-19! 26,9! 0,15 -26,9!'), pose), face);
      piece('shine', 'white', place(stroke('-8,-8,0 -13,8,4 -16,23,0'), pose));
    }
  },
});
