import { randomUUID } from 'node:crypto';
import {
  boxOfBoxes,
  boxOfPoints,
  boxWidth,
  motifPlacements,
  placedPieces,
  type Motif,
  type Placement,
} from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { planPattern } from '../src';
import { designWith } from './support/designs';
import { generateAndRead } from './support/generate';
import { guidePages, isBlack, linesOf, tapeTogether } from './support/sheets';

const catalog = bundledCatalog();
const bird = catalog.motif('bluebird') as Motif;
const count = bird.pieces.length;

const flock = (...poses: Partial<Placement>[]) =>
  designWith({
    blockWidthIn: 40,
    placements: poses
      .flatMap((pose, index) =>
        motifPlacements(bird, { x: 6 + 10 * index, y: 10, scale: 0.55 }, randomUUID).map(each => ({
          ...each,
          ...pose,
        })),
      )
      .map((placement, z) => ({ ...placement, z })),
  });

it('shares a sheet between copies that are only moved, turned or recolored, but not mirrored or resized', () => {
  const copiesOn = (...poses: Partial<Placement>[]) =>
    planPattern({ design: flock({}, ...poses), catalog, paper: 'letter' })
      .placement.flatMap(page => page.cards)
      .map(card => card.unit.copies.length);
  expect(copiesOn({ rotationDeg: 70 }, { fabricId: 'plum' })).toEqual([3]);
  expect(copiesOn({ flipH: true }, { scale: 0.65 }, { stretch: 1.2 })).toEqual([1, 1, 1, 1]);
});

it('draws the whole motif at full size, numbered and built up in stages, and says how each copy reads it', async () => {
  const design = flock({}, { rotationDeg: 70 }, { x: 40 });
  const { pages, text } = await generateAndRead(design);
  const [page, ...others] = guidePages(pages, 'Placement sheet');
  const sheet = tapeTogether(page ? [page] : []);
  expect(others).toEqual([]);
  expect(page?.text).toMatch(new RegExp(`: make 3 Pieces 1–${count} Lay 1–\\d+ (Add \\S+ )+Add \\d+–${count}`));
  expect(new Set(sheet.labels.map(label => Number(label.text)))).toEqual(
    new Set(bird.pieces.map((_, index) => index + 1)),
  );
  const bounds = boxOfBoxes(
    placedPieces(design, catalog)
      .slice(0, count)
      .map(placed => placed.bounds),
  );
  expect(boxWidth(boxOfPoints(linesOf(sheet, isBlack).flat()))).toBeCloseTo(boxWidth(bounds), 2);
  const where = `Placement sheet on page ${pages.findIndex(each => each === page) + 1}`;
  expect(text).toContain(`${where}; add ${count} to its numbers`);
  expect(text).toContain(`${where}; match these by name to 1–${count}`);
});

it('sends a motif that is larger than a page to its pages of the fusing guide', async () => {
  const { pages } = await generateAndRead(flock({ scale: 1.6, x: 20 }));
  const fusing = guidePages(pages, 'Fusing guide').map(page => pages.indexOf(page) + 1);
  expect(guidePages(pages, 'Placement sheet').map(page => page.text)).toEqual([
    expect.stringContaining(`Pieces 1–${count} · fusing guide pages ${fusing[0]}–${fusing.at(-1)} Lay 1–`),
  ]);
});
