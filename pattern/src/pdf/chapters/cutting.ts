import { counted, SEAM_ALLOWANCE_IN } from '@pressleaf/core';
import {
  CLOTH_WIDTH_IN,
  cutName,
  downToEighth,
  type AppliqueCut,
  type BorderCut,
  type Cut,
  type FrameCut,
  type PanelCut,
  type Panels,
} from '@pressleaf/core/yardage';
import { lineOf, type FabricLine } from '../../fabricLines';
import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { chapter, introduction, keepTogether, type Block } from '../flow';
import { table, type Column, type Row } from '../table';
import { TYPE } from '../theme';
import { inches, size } from '../words';
import { cuttingLayouts } from './cuttingLayouts';

type CutFrom = FrameCut & { readonly line: FabricLine };

const COLUMNS: Column[] = [{ title: 'For', width: 70 }, { title: 'Fabric', width: 122 }, { title: 'Cut' }];

const MOST_ROWS_KEPT_TOGETHER = 7;
const KIND_ORDER = ['background', 'border', 'backing', 'binding'];

/** In the order in which they are sewn. */
export function rotaryCuts(lines: readonly FabricLine[]): CutFrom[] {
  const borderNumber = (cut: Cut): number => (cut.kind === 'border' ? cut.number : 0);
  return lines
    .flatMap(line => line.cuts.filter(cut => cut.kind !== 'applique').map(cut => ({ ...cut, line })))
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || borderNumber(a) - borderNumber(b));
}

export const joinedPiecesOf = ({ cuts }: FabricLine): AppliqueCut['joined'] =>
  cuts.flatMap(cut => (cut.kind === 'applique' ? cut.joined : []));

const alongSelvage = (lengthIn: number): string => `with the ${inches(lengthIn)} side along the selvage`;

const describeJoining = (panels: Panels, seamIn: number): string =>
  `${panels.count} panels, each ${size({ widthIn: panels.widthIn, heightIn: panels.lengthIn })}, ` +
  `${alongSelvage(panels.lengthIn)}. Join them along that side with ${inches(seamIn)} seams`;

function describePanels({ size: whole, panels, seamIn }: PanelCut): string {
  if (panels.count > 1) return `${describeJoining(panels, seamIn)} and trim to ${size(whole)}.`;
  return `1 piece, ${size(whole)}${whole.widthIn === whole.heightIn ? '' : `, ${alongSelvage(panels.lengthIn)}`}.`;
}

function describeLengths({ sideIn, topIn, strips, stripWidthIn, sidesAlongSelvage }: BorderCut): string {
  const sides = `2 sides ${inches(sideIn)} long`;
  const ends = `a top and a bottom ${inches(topIn)} long`;
  const [shorter, longer] = sideIn < topIn ? [sides, ends] : [ends, sides];
  const joining = `end to end with straight ${inches(SEAM_ALLOWANCE_IN)} seams`;
  if (sidesAlongSelvage) {
    const first =
      topIn > CLOTH_WIDTH_IN ? `Join them ${joining}, then cut` : `From ${strips === 1 ? 'it' : 'them'}, cut`;
    return `${first} ${ends}. So that their print stands upright too, cut ${sides} and ${inches(stripWidthIn)} wide along the selvage.`;
  }
  if (Math.min(sideIn, topIn) > CLOTH_WIDTH_IN) return `Join them ${joining}, then cut ${sides}, and ${ends}.`;
  if (Math.max(sideIn, topIn) > CLOTH_WIDTH_IN) return `Cut ${shorter}. Join the rest ${joining}, then cut ${longer}.`;
  if (strips === 2)
    return `From each, cut one side ${inches(sideIn)} long and one top or bottom ${inches(topIn)} long.`;
  return `From ${strips === 1 ? 'it' : 'them'}, cut ${longer}, then ${shorter}.`;
}

function describe(cut: FrameCut): string {
  if ('panels' in cut) return describePanels(cut);
  const strips = `${counted(cut.strips, 'strip')}, ${inches(cut.stripWidthIn)} wide.`;
  return cut.kind === 'border' ? `${strips} ${describeLengths(cut)}` : strips;
}

const rowOf = (name: string, { code, look }: FabricLine, description: string): Row => [
  [[name, TYPE.cellStrong]],
  [[`${code} · ${look.name}`, TYPE.cell]],
  [[description, TYPE.measure]],
];

/** Cloth that has to be sewn together before a very large template can be fused to it. */
const joinedPieceRows = ({ lines }: Plan): Row[] =>
  lines.flatMap(line =>
    joinedPiecesOf(line).map(({ label, panels }) => {
      // The length has a margin to spare, so it is rounded down to a mark on the ruler, and stays within the cloth bought.
      const toCut = { ...panels, lengthIn: downToEighth(panels.lengthIn) };
      return rowOf(`Piece ${label}`, line, `${describeJoining(toCut, SEAM_ALLOWANCE_IN)}.`);
    }),
  );

const rectangleRows = ({ lines, rectangles }: Plan): Row[] =>
  [...rectangles].map(([piece, measured]) => {
    const line = lineOf(piece, lines);
    const way = line.look.directional ? `, ${alongSelvage(measured.heightIn)}` : '';
    return rowOf(`Piece ${piece.label}`, line, `A plain rectangle, ${size(measured)}${way}. It has no template.`);
  });

export function cuttingChapter(booklet: Booklet, plan: Plan): Block[] {
  const rows = [
    ...rotaryCuts(plan.lines).map(cut => rowOf(cutName(cut), cut.line, describe(cut))),
    ...joinedPieceRows(plan),
    ...rectangleRows(plan),
  ];
  const chart = table(booklet, COLUMNS, rows);
  return [
    chapter(booklet, 'Cutting chart'),
    introduction(
      booklet,
      'Cut these with a rotary cutter, where the layouts that follow show them. Strips run from selvage to selvage. Sizes include seam allowances.',
    ),
    ...(rows.length <= MOST_ROWS_KEPT_TOGETHER ? keepTogether(chart) : chart),
    ...cuttingLayouts(booklet, plan),
  ];
}
