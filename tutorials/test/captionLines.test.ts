import { captionLines } from '../src/captionLines';

const linesOf = (caption: string) => captionLines(caption, 20, line => line.length);

test('a measure keeps its unit, and the last word gets company', () => {
  expect(linesOf('Sew it on with a ¼ inch seam.')).toEqual(['Sew it on with a', '¼ inch seam.']);
  expect(linesOf('Lay it glue side to cloth.')).toEqual(['Lay it glue side', 'to cloth.']);
});

test('no caption runs to a fourth line', () => {
  expect(linesOf('Straighten selvages; straighten crosswise afterward.')).toHaveLength(3);
  expect(() => linesOf('Press all the seams away from the block and trim off threads now.')).toThrow(
    'Shorten this caption',
  );
});
