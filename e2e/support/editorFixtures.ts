import type { Point } from '@pressleaf/core';
import { EditorDriver } from './EditorDriver';
import { expect, test as base } from './fixtures';

export const test = base.extend<{ editor: EditorDriver }>({
  editor: ({ phone }, run) => run(new EditorDriver(phone)),
});

export const plus = (point: Point, x: number, y: number): Point => ({ x: point.x + x, y: point.y + y });

/** Matches a point to this many decimals. */
export const near = ({ x, y }: Point, decimals = 1) => ({
  x: expect.closeTo(x, decimals),
  y: expect.closeTo(y, decimals),
});

export { expect };
