import { batchesOf, clamp, counted, wordList, type PlacedPiece } from '@pressleaf/core';
import { nameOnQuilt } from '@pressleaf/core/yardage';
import { lineOf } from '../../fabricLines';
import { rangeOf, type PieceRun } from '../../pieces/pieceRuns';
import type { StackedPiece } from '../../pieces/stack';
import type { Plan } from '../../plan';
import type { Booklet } from '../Booklet';
import { chapter, heading, introduction, paragraph, SIDE_MARGIN, textWidth, type Block } from '../flow';
import { COLORS, TYPE } from '../theme';
import { size } from '../words';
import type { GuidePages } from './step';

const COLUMNS = 3;
/** The list reads down its columns, and breaks across pages only between blocks. */
const PIECES_PER_BLOCK = 15 * COLUMNS;
const GUTTER = 16;
const ROW_HEIGHT = 13;
const NAME_STYLE = { ...TYPE.cell, size: 9 };
/** A long name is set smaller before it is cut short. */
const NAME_SHRINK = { min: 0.78, max: 1 };
const MOST_TITLES_NAMED = 30;

/** By a piece's label: its fabric's letter and the page on which its template starts, or a rectangle's size. */
function whereabouts({ tracing, rectangles, lines }: Plan, pages: GuidePages): Map<string, string> {
  const found = new Map<string, string>();
  for (const [piece, measured] of rectangles)
    found.set(piece.label, `${lineOf(piece, lines).code} · ${size(measured)}`);
  tracing.forEach((page, index) => {
    for (const { line, piece } of page.templates) {
      if (!found.has(piece.label)) found.set(piece.label, `${line.code} · ${pages.tracing[index]}`);
    }
  });
  return found;
}

const runTitle = (booklet: Booklet, title: string, note = ''): Block => ({
  height: 19,
  spaceAbove: 7,
  keepWithNext: true,
  draw(y) {
    const frame = { x: SIDE_MARGIN, y, width: textWidth(booklet) };
    booklet.caption(title, TYPE.cellStrong, {
      ...frame,
      width: frame.width - booklet.widthOfText(note, TYPE.note) - GUTTER,
    });
    if (note) booklet.caption(note, TYPE.note, { ...frame, y: y + 0.8, align: 'right' });
    booklet.rule(SIDE_MARGIN, y + 15, textWidth(booklet));
  },
});

/** Says where each motif's placement sheet is, and for a later copy, how to read the sheet's numbers. */
function placementNotes({ placement }: Plan, pages: GuidePages): Map<PieceRun, string> {
  const notes = new Map<PieceRun, string>();
  const span = ({ pieces }: PieceRun): number => (pieces.at(-1)?.number ?? 0) - pieces[0].number;
  const howToRead = (copy: PieceRun, model: PieceRun): string => {
    const shift = copy.pieces[0].number - model.pieces[0].number;
    if (shift === 0) return '';
    if (span(copy) < span(model)) return `; match these by name to ${rangeOf(model.pieces)}`;
    return shift > 0 ? `; add ${shift} to its numbers` : `; take ${-shift} from its numbers`;
  };
  placement.forEach(({ cards }, index) => {
    for (const { copies } of cards.map(card => card.unit)) {
      for (const copy of copies)
        notes.set(copy, `Placement sheet on page ${pages.placement[index]}${howToRead(copy, copies[0])}`);
    }
  });
  return notes;
}

/** Someone working down the list would otherwise fuse straight past the point where the borders go on. */
const borderReminder = (booklet: Booklet, nextNumber: number): Block => ({
  height: 24,
  spaceAbove: 10,
  keepWithNext: true,
  draw(y) {
    const frame = { x: SIDE_MARGIN, y: y + 5.5, width: textWidth(booklet), align: 'center' } as const;
    booklet.rect(frame.x, y, frame.width, 24).fill(COLORS.tint);
    booklet.caption(`Sew on every border before you fuse piece ${nextNumber}.`, TYPE.cellStrong, frame);
  },
});

function leftOutNote(booklet: Booklet, { hidden, outside }: Plan): Block[] {
  const sentences = (pieces: readonly PlacedPiece[], why: string): string[] => {
    const titles = [...new Set(pieces.map(({ motif }) => motif.title))];
    const named = [...titles.slice(0, MOST_TITLES_NAMED), ...(titles.length > MOST_TITLES_NAMED ? ['others'] : [])];
    return pieces.length > 0 ? [`${counted(pieces.length, 'piece')} of ${wordList(named)} would ${why}.`] : [];
  };
  const underBorders = outside.some(({ placement }) => placement.underBorders) ? ' or under its borders' : '';
  const reasons = [
    ...sentences(hidden, 'be wholly covered'),
    ...sentences(outside, `lie outside the quilt${underBorders}`),
  ];
  if (reasons.length === 0) return [];
  return [
    heading(booklet, 'Pieces that you need not cut'),
    paragraph(booklet, `${reasons.join(' ')} The cover counts them, but they have no templates and take no fabric.`),
  ];
}

export function fusingOrderChapter(booklet: Booklet, plan: Plan, pages: GuidePages): Block[] {
  if (plan.pieces.length === 0) return leftOutNote(booklet, plan);
  const places = whereabouts(plan, pages);
  const width = (textWidth(booklet) - (COLUMNS - 1) * GUTTER) / COLUMNS;
  const numberWidth = 6.5 * Math.max(...plan.pieces.map(piece => piece.label.length));

  const drawEntry = ({ label, placed }: StackedPiece, x: number, y: number): void => {
    const place = places.get(label) ?? '';
    const nameWidth = width - numberWidth - booklet.widthOfText(place, TYPE.note) - 9;
    const name = nameOnQuilt(placed);
    const shrink = clamp((nameWidth - 1) / booklet.widthOfText(name, NAME_STYLE), NAME_SHRINK);
    booklet.caption(label, TYPE.cellStrong, { x, y, width: numberWidth, align: 'right' });
    booklet.caption(
      name,
      { ...NAME_STYLE, size: NAME_STYLE.size * shrink },
      { x: x + numberWidth + 5, y, width: nameWidth },
    );
    booklet.caption(place, TYPE.note, { x, y: y + 0.7, width, align: 'right' });
  };

  const notes = placementNotes(plan, pages);
  const listOf = (run: PieceRun): Block[] => {
    const { title, pieces } = run;
    const continuation = runTitle(booklet, `${title}, continued`);
    const blocks = batchesOf(pieces, PIECES_PER_BLOCK).map((entries, batch): Block => {
      const rows = Math.ceil(entries.length / COLUMNS);
      return {
        height: rows * ROW_HEIGHT,
        spaceAbove: batch > 0 ? ROW_HEIGHT / 2 : 0,
        continuation: batch > 0 ? continuation : undefined,
        draw: top =>
          entries.forEach((piece, index) =>
            drawEntry(
              piece,
              SIDE_MARGIN + Math.floor(index / rows) * (width + GUTTER),
              top + (index % rows) * ROW_HEIGHT,
            ),
          ),
      };
    });
    return [runTitle(booklet, title, notes.get(run)), ...blocks];
  };

  const tucked = plan.runs.filter(run => run.pieces[0].placed.placement.underBorders);
  const over = plan.runs.slice(tucked.length);
  return [
    chapter(booklet, 'Fusing order'),
    introduction(booklet, 'Back to front. After each piece come its fabric letter and the page of its template.'),
    ...tucked.flatMap(listOf),
    ...(plan.design.borders.length > 0 && over[0] ? [borderReminder(booklet, over[0].pieces[0].number)] : []),
    ...over.flatMap(listOf),
    ...leftOutNote(booklet, plan),
  ];
}
