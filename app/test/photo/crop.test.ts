import { boxContainsBox, boxHeight, boxRing, boxWidth } from '@pressleaf/core';
import fc from 'fast-check';
import { cropDrag, largestCrop } from '../../src/domain/photo/crop';

it('moves a corner, or the whole crop', () => {
  const picture = { width: 400, height: 300 };
  const square = largestCrop(picture, 1);
  expect(square).toEqual({ left: 50, top: 0, right: 350, bottom: 300 });
  expect(cropDrag(square, { x: 55, y: 5 }, 20, picture, 1)({ x: 155, y: 105 })).toEqual({
    ...square,
    left: 150,
    top: 100,
  });
  expect(cropDrag(square, { x: 200, y: 150 }, 20, picture, 1)({ x: 0, y: 0 })).toEqual({
    ...square,
    left: 0,
    right: 300,
  });
});

it('keeps its shape and stays on the picture, in whole pixels, however it is dragged', () => {
  const side = fc.integer({ min: 1, max: 2048 });
  const far = fc.double({ min: -3000, max: 3000, noNaN: true });
  const drags = fc.array(fc.record({ grip: fc.nat(4), x: far, y: far }));
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.constantFrom(undefined, 1, 2 / 3, 20),
      drags,
      (picture, aspect, moves) => {
        const crop = moves.reduce(
          (box, { grip, ...to }) =>
            cropDrag(box, boxRing(box)[grip] ?? { x: box.left + 1, y: box.top + 1 }, 1, picture, aspect)(to),
          largestCrop(picture, aspect),
        );
        expect(boxContainsBox({ left: 0, top: 0, right: picture.width, bottom: picture.height }, crop)).toBe(true);
        expect(Object.values(crop).every(Number.isInteger)).toBe(true);
        if (aspect) expect(Math.abs(boxWidth(crop) - aspect * boxHeight(crop))).toBeLessThanOrEqual(1 + aspect);
      },
    ),
  );
});
