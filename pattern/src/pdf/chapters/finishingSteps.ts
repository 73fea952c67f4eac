import { finishedSize, SEAM_ALLOWANCE_IN, type Design, type Size } from '@pressleaf/core';
import type { FabricLine } from '../../fabricLines';
import type { Plan } from '../../plan';
import { bindingDiagram } from '../figures/sewingDiagrams';
import { fabricName, inches, size } from '../words';
import { NEEDLE_AND_THREAD } from './advice';
import { rotaryCuts } from './cutting';
import type { Step, StepPart } from './step';

/** Quilt shows ask for a 4 in sleeve, which would swamp a small quilt. */
export function sleeveSize(design: Design): Size {
  const { widthIn, heightIn } = finishedSize(design);
  return { widthIn: Math.floor(widthIn) - 1, heightIn: heightIn < 24 ? 4.5 : 8.5 };
}

const binding = (strips: number, line: FabricLine): (StepPart | false)[] => [
  strips > 1 && {
    text:
      `Join the ${strips} binding strips end to end. For each join, cross two ends with right sides together, sew from ` +
      `corner to corner, trim the seam to ${inches(SEAM_ALLOWANCE_IN)} and press it open.`,
    diagram: bindingDiagram(line.look.color),
  },
  `Press the binding of ${fabricName(line)} in half lengthwise, wrong sides together. Sew it to the front with raw ` +
    `edges even and a ${inches(SEAM_ALLOWANCE_IN)} seam, mitering the corners, and join the ends. Turn the fold to ` +
    'the back and stitch it down by hand.',
];

export function finishingSteps({ design, lines, pieces }: Plan): Step[] {
  const cuts = rotaryCuts(lines);
  return [
    {
      title: 'Layer and quilt',
      paragraphs: [
        ...cuts.map(
          cut =>
            cut.kind === 'backing' &&
            `Lay the ${size(cut.size)} backing of ${fabricName(cut.line)} wrong side up, then the batting, then the top, ` +
              'right side up and centered. Baste.',
        ),
        (pieces.length > 0 ? 'Stitch just inside the raw edge of each piece, to hold it for good. ' : '') +
          `Quilt the open areas as you like, from the center out. Trim all three layers to ${size(finishedSize(design))}.`,
        pieces.length > 0 && NEEDLE_AND_THREAD,
      ],
    },
    {
      title: 'Bind',
      paragraphs: cuts.flatMap(cut => (cut.kind === 'binding' ? binding(cut.strips, cut.line) : [])),
    },
    {
      title: 'Add a hanging sleeve',
      paragraphs: [
        `Hem the ${inches(sleeveSize(design).heightIn)} ends of the ${size(sleeveSize(design))} sleeve. Sew its other ` +
          'edges together, wrong sides facing, to make a tube. With the seam against the back of the quilt, just below ' +
          'the binding, hand stitch its top and bottom, leaving a little slack for the rod. Sign and date your quilt.',
      ],
    },
  ];
}
