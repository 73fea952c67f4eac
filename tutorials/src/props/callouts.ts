import type { Point } from '@pressleaf/core';
import { COLORS } from '../stage/look';
import { disc } from '../stage/shapes';
import type { Stage } from '../stage/Stage';

/** A ring that closes in on something to look at. */
export function spotlight(stage: Stage, center: Point, radius: number, t: number): void {
  stage.at({ alpha: t }, () =>
    stage.outline(disc(center, radius * (2 - t)), { color: COLORS.highlight, width: radius / 8 }),
  );
}

export const doThis = (stage: Stage, text: string, at: Point, alpha: number): void =>
  stage.tag(`✓ ${text}`, at, alpha, COLORS.success);

export const notThis = (stage: Stage, text: string, at: Point, alpha: number): void =>
  stage.tag(`✗ ${text}`, at, alpha, COLORS.danger);
