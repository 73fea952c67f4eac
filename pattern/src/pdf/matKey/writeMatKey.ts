import { counted, groupBy, type CutPiece } from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { cutName, layInRows, nameOnQuilt, yardsForLength } from '@pressleaf/core/yardage';
import { piecesCutByHand, TEST_SQUARE_FILE, type Matful } from '../../cutFiles/matfuls';
import { isCutOnMat, MAT_MARGIN_IN, MATS } from '../../cutFiles/mats';
import { WEB_ROLL } from '../../fusibleWeb';
import { ofFabric } from '../../pieces/patternPieces';
import type { PiecePlan } from '../../plan';
import { Booklet } from '../Booklet';
import { chapter, introduction, paginate, paragraph, passage, SIDE_MARGIN, textWidth, type Block } from '../flow';
import { figureOf, type Words } from '../table';
import { COLORS, TYPE } from '../theme';
import { inches, size, yards } from '../words';
import { drawTextPage } from '../writePdf';
import { clothFigure, FIGURE_WIDTH, isLong, matFigure } from './matFigures';

const GUTTER = 14;
const PADDING = 8;
const CLOTH_CAPTION = { ...TYPE.cell, leading: 24 };
/** The picture numbers every piece, so a longer list would only make the row outgrow its page. */
const MOST_LISTED = 60;

const ON_ITS_SIDE = 'Drawn on its side: the mat’s top edge is at the left.';

const STEPS = [
  [
    'Test first',
    `Cut ${TEST_SQUARE_FILE} from a fused scrap. It must measure ${inches(1)} each way and lift out cleanly. Use the SVG ` +
      'files in Cricut Design Space, and the DXF files in the free edition of Silhouette Studio.',
  ],
  [
    'Fuse a patch',
    'Cut the patch of fabric that is listed for the mat, and fuse web to its whole wrong side. Press it onto the top ' +
      'left corner of the mat’s grid, with the web side up.',
  ],
  [
    'Check the size',
    'Open the mat’s file and select everything. If its size is not the one in the file’s name, keep the proportions ' +
      'locked and type in the right width. In Design Space, choose Attach, so that the pieces keep their places.',
  ],
  [
    'Cut',
    `Place the pieces together, ${inches(MAT_MARGIN_IN)} from the top and left of the grid. They are already mirrored, so ` +
      'leave Mirror off. Before you lift each one, pencil its number on its paper.',
  ],
] as const;

function opening(booklet: Booklet, { pieces, wholeShapes }: PiecePlan, mat: Mat, matfuls: readonly Matful[]): Block[] {
  const onMats = matfuls.flatMap(matful => matful.sheet.shapes).length;
  const name: Block = {
    height: TYPE.heading.leading,
    draw: y => booklet.designName(TYPE.heading, { x: SIDE_MARGIN, y, width: textWidth(booklet) }),
  };
  const title = [chapter(booklet, `Key for a ${size(MATS[mat])} mat`), name];
  if (onMats === 0) return [...title, paragraph(booklet, 'This quilt has no appliqué that fits this mat.')];
  const summary =
    `Your machine cuts ${onMats} of the ${counted(pieces.length, 'appliqué piece')}, on ${counted(matfuls.length, 'mat')}. ` +
    `The numbers and fabric letters are those of the pattern with ${wholeShapes ? 'whole' : 'trimmed'} shapes.`;
  const steps = STEPS.flatMap(([step, text], index) => [
    { ...paragraph(booklet, `${index + 1}. ${step}`, TYPE.measureStrong), keepWithNext: true },
    { ...paragraph(booklet, text), spaceAbove: 0 },
  ]);
  return [...title, paragraph(booklet, summary), ...steps];
}

function byHandChapter(booklet: Booklet, plan: PiecePlan, mat: Mat): Block[] {
  const tooLarge = piecesCutByHand(plan, mat);
  const pieceName = ({ label, placed }: CutPiece): string => `piece ${label} (${nameOnQuilt(placed)})`;
  const lists = plan.lines.flatMap(({ code, look, fabricId, cuts }) => {
    const rectangles = cuts.filter(cut => cut.kind !== 'applique').map(cut => cutName(cut).toLowerCase());
    const names = [...ofFabric(tooLarge, fabricId).map(pieceName), ...rectangles];
    return names.length > 0 ? passage(booklet, `${code} · ${look.name}: ${names.join(', ')}`, GUTTER) : [];
  });
  const large =
    'The numbered pieces are too large for this mat, so use their templates or measurements in the pattern. ';
  const text = `Cut these first. ${tooLarge.length > 0 ? large : ''}The pattern’s cutting chart has the strips and panels.`;
  return [
    chapter(booklet, 'Cut by hand'),
    introduction(booklet, text),
    ...lists.map(block => ({ ...block, spaceAbove: 1 })),
  ];
}

function matWords({ number, fileName, line, patch, isTurned, sheet }: Matful): Words {
  const labels = sheet.shapes.map(shape => shape.label);
  const pieces = labels.length > MOST_LISTED ? '' : `: ${labels.join(', ')}`;
  const direction = line.look.directional
    ? `, with the top of the print toward the mat’s ${isTurned ? 'right' : 'top'} edge`
    : '';
  return [
    [`Mat ${number}`, TYPE.figure],
    [`${line.code} · ${line.look.name}`, TYPE.measureStrong],
    [`Fuse a patch ${size(patch)}${direction}.`, TYPE.measure],
    [`${counted(labels.length, 'piece')}${pieces}`, TYPE.cell],
    [fileName, TYPE.note],
  ];
}

/** Words and a picture of the mat. A fabric's first mat also shows its cloth, if it matters where the patch is cut. */
function matBlock(booklet: Booklet, mat: Mat, matful: Matful, ofSameFabric: readonly Matful[]): Block {
  const { line } = matful;
  const width = textWidth(booklet) - FIGURE_WIDTH - GUTTER;
  const isFirst = matful === ofSameFabric[0];
  const sharesCloth = ofSameFabric.length > 1 || line.layout.some(area => !isCutOnMat(area, mat));
  const cloth = isFirst && (sharesCloth || matful.isTurned) ? clothFigure(booklet, mat, line, ofSameFabric) : undefined;
  const where: Words = cloth ? [[`Where to cut from your ${yards(line.buyYards)}:`, CLOTH_CAPTION]] : [];
  const words = figureOf(booklet, [...matWords(matful), ...where], width);
  const picture = matFigure(booklet, matful);
  const wordsHeight = words.height + (cloth?.height ?? 0);
  const pictureAt = isLong(matful) ? { x: 0, y: wordsHeight + PADDING } : { x: width + GUTTER, y: 0 };
  return {
    height: PADDING + Math.max(wordsHeight, pictureAt.y + picture.height),
    spaceAbove: PADDING,
    draw(top) {
      const y = top + PADDING;
      if (matful.number > 1) booklet.rule(SIDE_MARGIN, top, textWidth(booklet), isFirst ? COLORS.ink : COLORS.rule);
      words.draw({ x: SIDE_MARGIN, y, width });
      cloth?.draw({ x: SIDE_MARGIN, y: y + words.height, width });
      const frame = { x: SIDE_MARGIN + pictureAt.x, y: y + pictureAt.y, width: textWidth(booklet) - pictureAt.x };
      picture.draw(frame);
      if (isLong(matful))
        booklet.caption(ON_ITS_SIDE, TYPE.cell, { ...frame, y: frame.y - 2 * PADDING, align: 'right' });
    },
  };
}

function matsChapter(booklet: Booklet, mat: Mat, matfuls: readonly Matful[]): Block[] {
  const webIn = layInRows(
    matfuls.map(matful => matful.patch),
    WEB_ROLL,
    0,
  ).lengthIn;
  const text =
    `These patches take ${yards(yardsForLength(webIn))} of fusible web that is ${inches(WEB_ROLL.widthIn)} wide. The small ` +
    'drawings show your cloth from the wrong side, with its selvages at the left and right and any print upright.';
  const byFabric = [...groupBy(matfuls, matful => matful.line).values()];
  return [
    chapter(booklet, 'The mats'),
    introduction(booklet, text),
    ...byFabric.flatMap(own => own.map(matful => matBlock(booklet, mat, matful, own))),
  ];
}

/** The sheets that lie beside the machine: how to use the files, what to cut by hand, and what is on each mat. */
export function writeMatKey(plan: PiecePlan, mat: Mat, matfuls: readonly Matful[]): Promise<Buffer> {
  const booklet = new Booklet(plan.paper, plan.design.name);
  const blocks = [
    ...opening(booklet, plan, mat, matfuls),
    ...byHandChapter(booklet, plan, mat),
    ...(matfuls.length > 0 ? matsChapter(booklet, mat, matfuls) : []),
  ];
  for (const page of paginate(booklet, blocks)) drawTextPage(booklet, page);
  return booklet.finish();
}
