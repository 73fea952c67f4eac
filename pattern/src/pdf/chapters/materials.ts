import { counted, formatYards } from '@pressleaf/core';
import { backingSize, CLOTH_WIDTH_IN } from '@pressleaf/core/yardage';
import type { FabricLine } from '../../fabricLines';
import { fusibleSheetsOf, fusibleYardsOf, sheetsForStrips, WEB_ROLL } from '../../fusibleWeb';
import { PAPERS } from '../../layout/paper';
import { spansPages } from '../../layout/tracingGuide';
import type { Plan } from '../../plan';
import type { Booklet, Picture } from '../Booklet';
import { chapter, heading, introduction, keepTogether, type Block } from '../flow';
import { table, type Column, type Figure, type Row, type Words } from '../table';
import { TYPE } from '../theme';
import { inches, keepingUnits, numbered, OWN_FABRIC, size, yards } from '../words';
import { sleeveSize } from './finishingSteps';
import type { GuidePages } from './step';
import { drawSwatch, type Swatches } from './swatchCard';

const SWATCH_SIDE = 32;
/** Keeps a row well within a page. */
const MOST_USE_LETTERS = 1200;

const FABRIC_COLUMNS: Column[] = [
  { title: 'Fabric', width: 64 },
  { title: 'Name, SKU and use' },
  { title: 'Yardage', width: 48 },
  { title: 'Buy', width: 48 },
];

const swatchWithCode = (booklet: Booklet, code: string, swatch: Picture | undefined): Figure => ({
  height: SWATCH_SIDE,
  draw({ x, y, width }) {
    drawSwatch(booklet, swatch, x, y, SWATCH_SIDE);
    const frame = { x: x + SWATCH_SIDE + 4, y: y - 2, width: width - SWATCH_SIDE + 2, align: 'center' } as const;
    booklet.caption(code, TYPE.heading, frame);
  },
});

function usesText(uses: readonly string[]): string {
  const text = uses.join('; ');
  if (text.length <= MOST_USE_LETTERS) return text;
  return `${text.slice(0, MOST_USE_LETTERS).replace(/[;,][^;,]*$/, '')}; and the rest listed under Fusing order`;
}

/** Fabrics share pages, so the templates of one may lie far apart. */
const templatePages = (line: FabricLine, { tracing }: Plan, pages: GuidePages): number[] =>
  pages.tracing.filter((_, index) => tracing[index]?.templates.some(template => template.line === line));

function fabricRow(booklet: Booklet, line: FabricLine, swatch: Picture | undefined, pages: readonly number[]): Row {
  const { look, fabric } = line;
  const source = fabric ? `${fabric.manufacturer} ${fabric.sku}` : OWN_FABRIC;
  const note = [
    pages.length > 0 && `Templates on ${numbered('page', pages)}.`,
    line.reason && keepingUnits(line.reason),
  ]
    .filter(Boolean)
    .join(' ');
  const notes: Words = note ? [[note, TYPE.note]] : [];
  return [
    swatchWithCode(booklet, line.code, swatch),
    [
      [`${look.name} · ${source}${fabric?.discontinued ? ' (no longer sold)' : ''}`, TYPE.cellStrong],
      [usesText(line.uses), TYPE.cell],
      ...notes,
    ],
    [[formatYards(line.yards), TYPE.amount]],
    [[formatYards(line.buyYards), TYPE.amountStrong]],
  ];
}

function supplies(plan: Plan): [string, string][] {
  const { design, paper, pieces, tracing } = plan;
  const blank = sheetsForStrips(plan);
  const tiled = tracing.filter(spansPages).length;
  const web: [string, string] = [
    'Fusible web',
    `${counted(fusibleSheetsOf(plan), 'printable sheet')} (${PAPERS[paper].name}), or ${yards(fusibleYardsOf(plan))} of a ` +
      `${inches(WEB_ROLL.widthIn)} roll to trace onto. Choose a lightweight, paper-backed web that can be sewn through.` +
      (blank > 0 ? ` The sheets include ${blank} to cut into strips for the plain rectangles.` : '') +
      (tiled > 0 ? ` The ${tiled} pages that join up for large templates are easier to trace onto a roll.` : ''),
  ];
  return [
    ...(pieces.length > 0 ? [web] : []),
    ['Batting', `${size(backingSize(design))}. A thin cotton batting hangs flattest.`],
    [
      'Hanging sleeve',
      `${size(sleeveSize(design))} of muslin or any spare cotton, if you want one. It is not in a kit.`,
    ],
    [
      'Tools',
      'Iron, nonstick pressing sheet, small sharp scissors, pencil, paper tape, rotary cutter, ruler, a new sharp machine needle and thread.',
    ],
  ];
}

export function materialsChapter(booklet: Booklet, plan: Plan, pages: GuidePages, swatches: Swatches): Block[] {
  const fabricRows = plan.lines.map(line =>
    fabricRow(booklet, line, swatches.get(line.fabricId), templatePages(line, plan, pages)),
  );
  const supplyRows = supplies(plan).map(([item, amount]): Row => [[[item, TYPE.cellStrong]], [[amount, TYPE.measure]]]);
  return [
    chapter(booklet, 'Materials'),
    introduction(
      booklet,
      `Shop from the Buy column, which is what a kit holds. It is enough ${inches(CLOTH_WIDTH_IN)} wide cloth for all the cuts, ` +
        'with an inch for squaring up. Yardage is only the area of the whole shapes, plus waste.',
    ),
    ...table(booklet, FABRIC_COLUMNS, fabricRows),
    heading(booklet, 'You will also need'),
    ...keepTogether(table(booklet, [{ title: 'Supply', width: 100 }, { title: 'Amount' }], supplyRows)),
  ];
}
