import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { chapter, heading, passage, SIDE_MARGIN, type Block } from '../flow';
import { TYPE } from '../theme';
import { finishingSteps } from './finishingSteps';
import { machineCutting } from './machineCutting';
import { cutting, printing, rotaryCutting, tracing } from './preparingSteps';
import type { GuidePages, Step } from './step';
import { topSteps } from './topSteps';

const INDENT = 38;
/** A step up to this tall, in points, is not split between pages. */
const KEPT_WHOLE = 220;

function stepBlocks(booklet: Booklet, { title, paragraphs }: Step, number: number): Block[] {
  const titleBlock = heading(booklet, title, INDENT);
  const body = paragraphs.filter(text => text !== false).flatMap(text => passage(booklet, text, INDENT));
  const height = body.reduce((sum, block) => sum + (block.spaceAbove ?? 0) + block.height, titleBlock.height);
  return [
    {
      ...titleBlock,
      roomNeeded: Math.min(height, KEPT_WHOLE),
      spaceAbove: number === 1 ? 8 : titleBlock.spaceAbove,
      draw(y) {
        booklet.caption(`${number}`, TYPE.numeral, { x: SIDE_MARGIN, y: y - 2, width: INDENT - 11, align: 'right' });
        titleBlock.draw(y);
      },
    },
    ...body,
  ];
}

export function instructionsChapter(booklet: Booklet, plan: Plan, pages: GuidePages): Block[] {
  const steps = [
    printing(plan, pages),
    rotaryCutting(plan),
    ...(plan.pieces.length > 0 ? [tracing(plan), cutting(plan), machineCutting(plan)] : []),
    ...topSteps(plan, pages),
    ...finishingSteps(plan),
  ].filter(step => step !== false);
  return [
    chapter(booklet, 'Making the quilt'),
    ...steps.flatMap((step, index) => stepBlocks(booklet, step, index + 1)),
  ];
}
