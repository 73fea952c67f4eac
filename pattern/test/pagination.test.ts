import fc from 'fast-check';
import { Booklet } from '../src/pdf/Booklet';
import { paginate, textBottom, type Block } from '../src/pdf/flow';

const booklet = new Booklet('letter', 'Test');

it('never ends a page with a heading or the words that introduce a table, and never overruns one', () => {
  const block = (height: number, keepWithNext: boolean): Block => ({
    height,
    keepWithNext,
    spaceAbove: 6,
    draw: () => undefined,
  });
  const anySection = fc
    .tuple(fc.array(fc.integer({ min: 10, max: 50 }), { maxLength: 3 }), fc.integer({ min: 10, max: 400 }))
    .map(([openings, body]) => [...openings.map(height => block(height, true)), block(body, false)]);
  fc.assert(
    fc.property(fc.array(anySection, { minLength: 5 }), sections => {
      for (const last of paginate(booklet, sections.flat()).flatMap(page => page.slice(-1))) {
        expect(last.block.keepWithNext).toBe(false);
        expect(last.y + last.block.height).toBeLessThanOrEqual(textBottom(booklet));
      }
    }),
  );
});
