import { intersect, mayTouch, regionArea, shows } from '@pressleaf/core';
import type { Mark } from './MarkReader';
import { FAINT, inkOver, WHITE, type Ink } from './svgColors';

/** At this opacity or less, the details under a see-through shape matter more than the shape does. */
const SHEER = 0.5;
const BARE_SHARE = 0.05;

const mostlyCovers = ({ region: cover }: Mark, { region }: Mark): boolean =>
  mayTouch(cover, region) && regionArea(intersect(cover, region)) > regionArea(region) / 2;

const isDetailBehind = (glaze: Mark, lower: Mark): boolean =>
  regionArea(lower.region) < regionArea(glaze.region) / 2 && mostlyCovers(glaze, lower);

/** The shapes of a blended layer mix with the picture beneath it, not with one another. */
function blendedInk(mark: Mark, stack: readonly Mark[]): Ink {
  const ground = stack.findLast(lower => !lower.blendMode && mostlyCovers(lower, mark));
  return ground ? inkOver(mark.ink, ground.ink, mark.blendMode) : inkOver(mark.ink, WHITE);
}

/** Cloth is opaque, so a see-through mark takes the color that it shows, and goes under the details seen through it. */
export function madeOpaque(marks: readonly Mark[], note: (text: string) => void): Mark[] {
  const stack: Mark[] = [];
  for (const mark of marks) {
    const { ink, region, blendMode } = mark;
    if (ink.alpha >= 1 && !blendMode) stack.push(mark);
    else if (ink.alpha >= FAINT) {
      const ground = stack.findLastIndex(lower => mostlyCovers(lower, mark));
      const isSheer = ink.alpha <= SHEER || blendMode !== undefined;
      const detail = isSheer ? stack.findIndex((lower, at) => at > ground && isDetailBehind(mark, lower)) : -1;
      if (detail >= 0) note('moved a see-through shape under what shows through it');
      const shown = blendMode ? blendedInk(mark, stack) : inkOver(ink, stack[ground]?.ink ?? WHITE);
      stack.splice(detail < 0 ? stack.length : detail, 0, { ...mark, ink: shown });
    } else {
      const others = marks.filter(other => other.ink.alpha >= FAINT).map(other => other.region);
      const isOnPage = shows(region, others, BARE_SHARE * regionArea(region));
      if (isOnPage) stack.unshift({ ...mark, ink: inkOver(ink, WHITE) });
      note(`${isOnPage ? 'made a pale bottom piece of' : 'left out'} a nearly transparent shape`);
    }
  }
  return stack;
}
