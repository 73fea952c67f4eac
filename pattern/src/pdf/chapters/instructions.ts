import { sumOf } from '@pressleaf/core';
import type { Plan } from '../../plan';
import type { Booklet, Picture } from '../Booklet';
import { chapter, heading, passage, SIDE_MARGIN, textWidth, type Block } from '../flow';
import { COLORS, TYPE } from '../theme';
import { finishingSteps } from './finishingSteps';
import { machineCutting } from './machineCutting';
import { cutting, printing, rotaryCutting, tracing } from './preparingSteps';
import type { Diagram, GuidePages, Step, StepPart } from './step';
import { topSteps } from './topSteps';

const INDENT = 38;
const LEFT = SIDE_MARGIN + INDENT;
const PADDING = 8;
/** A step up to this tall, in points, is not split between pages. */
const KEPT_WHOLE = 100;

function illustrated(booklet: Booklet, text: string, diagram: Diagram): Block {
  const width = textWidth(booklet) - INDENT - diagram.width - PADDING;
  return {
    height: Math.max(diagram.height, booklet.heightOfText(text, TYPE.body, width)),
    spaceAbove: 6,
    draw(y) {
      booklet.paragraph(text, TYPE.body, { x: LEFT, y, width });
      diagram.draw(booklet, { x: LEFT + width + PADDING, y, width: diagram.width });
    },
  };
}

function tipBox(booklet: Booklet, title: string, text: string): Block {
  const inside = { x: LEFT + PADDING, width: textWidth(booklet) - INDENT - 2 * PADDING };
  const height = 1.5 * PADDING + TYPE.measureStrong.leading + booklet.heightOfText(text, TYPE.measure, inside.width);
  return {
    height,
    spaceAbove: 8,
    draw(y) {
      booklet.rect(LEFT, y, inside.width + 2 * PADDING, height).fill(COLORS.tint);
      const below = booklet.paragraph(title, TYPE.measureStrong, { ...inside, y: y + 0.75 * PADDING });
      booklet.paragraph(text, TYPE.measure, { ...inside, y: below });
    },
  };
}

function partBlocks(booklet: Booklet, part: StepPart): Block[] {
  if (typeof part === 'string') return passage(booklet, part, INDENT);
  return ['tip' in part ? tipBox(booklet, part.tip, part.text) : illustrated(booklet, part.text, part.diagram)];
}

function stepBlocks(booklet: Booklet, { title, paragraphs }: Step, number: number): Block[] {
  const titleBlock = heading(booklet, title, INDENT);
  const body = paragraphs.filter(part => part !== false).flatMap(part => partBlocks(booklet, part));
  const height = titleBlock.height + sumOf(body, block => (block.spaceAbove ?? 0) + block.height);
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

export function instructionsChapter(booklet: Booklet, plan: Plan, pages: GuidePages, picture: Picture): Block[] {
  const hasApplique = plan.pieces.length > 0;
  const steps = [
    hasApplique && printing(plan, pages),
    rotaryCutting(plan),
    ...(hasApplique ? [plan.tracing.length > 0 && tracing(plan), cutting(plan), machineCutting(plan)] : []),
    ...topSteps(plan, pages, picture),
    ...finishingSteps(plan),
  ].filter(step => step !== false);
  return [
    chapter(booklet, 'Making the quilt'),
    ...steps.flatMap((step, index) => stepBlocks(booklet, step, index + 1)),
  ];
}
