import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { chapter, heading, passage, SIDE_MARGIN, type Block } from '../flow';
import { TYPE } from '../theme';
import { finishingSteps } from './finishingSteps';
import { cutting, machineCutting, printing, tracing } from './preparingSteps';
import type { GuidePages, Step } from './step';
import { topSteps } from './topSteps';

const INDENT = 38;

function stepBlocks(booklet: Booklet, { title, paragraphs }: Step, number: number): Block[] {
  const titleBlock = heading(booklet, title, INDENT);
  return [
    {
      ...titleBlock,
      roomNeeded: 80,
      spaceAbove: number === 1 ? 8 : titleBlock.spaceAbove,
      draw(y) {
        booklet.caption(`${number}`, TYPE.numeral, { x: SIDE_MARGIN, y: y - 2, width: INDENT - 11, align: 'right' });
        titleBlock.draw(y);
      },
    },
    ...paragraphs.filter(text => text !== false).flatMap(text => passage(booklet, text, INDENT)),
  ];
}

export function instructionsChapter(booklet: Booklet, plan: Plan, pages: GuidePages): Block[] {
  const steps = [
    printing(plan, pages),
    ...(plan.onQuilt.length > 0 ? [tracing(plan), cutting(plan), machineCutting(plan)] : []),
    ...topSteps(plan, pages),
    ...finishingSteps(plan),
  ].filter(step => step !== false);
  return [
    chapter(booklet, 'Making the quilt'),
    ...steps.flatMap((step, index) => stepBlocks(booklet, step, index + 1)),
  ];
}
