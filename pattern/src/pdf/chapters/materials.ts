import { counted, formatYards, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import { backingSize, CLOTH_WIDTH_IN, layInRows, patchAround, yardsForLength } from '@pressleaf/core/yardage';
import type { FabricLine } from '../../artwork';
import { PAPERS } from '../../layout/paper';
import { spansPages } from '../../layout/tracingGuide';
import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { chapter, heading, keepTogether, paragraph, type Block } from '../flow';
import { table, type Column, type Figure, type Row, type Words } from '../table';
import { COLORS, TYPE } from '../theme';
import { inches, numbered, OWN_FABRIC, size, yards } from '../words';
import { sleeveSize } from './finishingSteps';
import type { GuidePages } from './step';

const SWATCH_SIDE = 32;
const WEB_ROLL_IN = 17;
/** Keeps a row well within a page. */
const MOST_USE_LETTERS = 1200;

const FABRIC_COLUMNS: Column[] = [
  { title: 'Fabric', width: 64 },
  { title: 'Name, SKU and use' },
  { title: 'Yardage', width: 54 },
  { title: 'Buy', width: 54 },
];

const swatchWithCode = (booklet: Booklet, code: string, swatch: Buffer | undefined): Figure => ({
  height: SWATCH_SIDE,
  draw({ x, y, width }) {
    booklet.rect(x, y, SWATCH_SIDE, SWATCH_SIDE).lineWidth(0.8).stroke(COLORS.rule);
    if (swatch) booklet.image(swatch, x, y, { width: SWATCH_SIDE });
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

function fabricRow(booklet: Booklet, line: FabricLine, swatch: Buffer | undefined, pages: readonly number[]): Row {
  const { look, fabric } = line;
  const source = fabric ? `${fabric.manufacturer} ${fabric.sku}` : OWN_FABRIC;
  const note = [pages.length > 0 && `Templates on ${numbered('page', pages)}.`, line.reason].filter(Boolean).join(' ');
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

function supplies({ design, paper, pieces, tracing }: Plan): [string, string][] {
  const patches = pieces.map(piece => patchAround(piece.box));
  const roll = yardsForLength(
    layInRows(patches, { widthIn: WEB_ROLL_IN, directional: false }, SEAM_ALLOWANCE_IN).lengthIn,
  );
  const tiled = tracing.filter(spansPages).length;
  const web: [string, string] = [
    'Fusible web',
    `${counted(tracing.length, 'printable sheet')} (${PAPERS[paper].name}), or ${yards(roll)} of a ` +
      `${inches(WEB_ROLL_IN)} roll to trace onto. Choose a lightweight, paper-backed web that can be sewn through.` +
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
      'Iron, nonstick pressing sheet, small sharp scissors, pencil, paper tape, rotary cutter, ruler and thread.',
    ],
  ];
}

export function materialsChapter(
  booklet: Booklet,
  plan: Plan,
  pages: GuidePages,
  swatches: ReadonlyMap<string, Buffer>,
): Block[] {
  const fabricRows = plan.lines.map(line =>
    fabricRow(booklet, line, swatches.get(line.fabricId), templatePages(line, plan, pages)),
  );
  const supplyRows = supplies(plan).map(([item, amount]): Row => [[[item, TYPE.cellStrong]], [[amount, TYPE.measure]]]);
  return [
    chapter(booklet, 'Materials'),
    paragraph(
      booklet,
      `Shop from the Buy column, which is also what a kit holds. Yardage is the area that the quilt uses, plus waste; Buy is the length of ` +
        `${inches(CLOTH_WIDTH_IN)} wide cloth that the cuts really take, with an inch for squaring up.`,
    ),
    ...table(booklet, FABRIC_COLUMNS, fabricRows),
    heading(booklet, 'You will also need'),
    ...keepTogether(table(booklet, [{ title: 'Supply', width: 100 }, { title: 'Amount' }], supplyRows)),
  ];
}
