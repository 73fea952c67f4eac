import {
  blockBox,
  borderRings,
  boxCenter,
  boxContainsBox,
  boxContainsPoint,
  boxesOverlap,
  boxHeight,
  boxOfBoxes,
  boxOfPoints,
  boxRing,
  boxWidth,
  distanceToEdge,
  growBox,
  intersect,
  offset,
  outlinesOf,
  pointsOf,
  regionArea,
  regionBounds,
  regionContains,
  simplify,
  subtract,
  unite,
  type Box,
  type Region,
} from '@pressleaf/core';
import { randomDesigns } from './support/designs';
import { findTemplate } from './support/findTemplate';
import { generateAndRead, type ReadPattern } from './support/generate';
import { Ink, TOLERANCE_IN } from './support/ink';
import { guidePages, holdsTogether, isBlack, linesOf, tapeTogether, tracingSheets } from './support/sheets';
import { blockGrownBy, mapPoints, mirrorImages, ringsOfPath, truePieces } from './support/truth';

const SEAM = '#707070';
const CENTER = '#d9921a';
const COVERED = '#a8a8a8';
const LEADER = '#96600a';

const cases = randomDesigns(Number(process.env.DESIGNS ?? 10)).map((design, index) => ({
  design,
  paper: index % 2 ? ('a4' as const) : ('letter' as const),
  wholeShapes: index % 3 === 2,
}));

function moveTo(region: Region, left: number, top: number) {
  const box = regionBounds(region);
  return mapPoints(region, ({ x, y }) => ({ x: x - box.left + left, y: y - box.top + top }));
}

/** The outline's mirror image where the ink shows it. */
function findMirrored(outline: Region, ink: Ink) {
  const clusters = ink.clusters();
  for (const image of mirrorImages(outline)) {
    for (const { left } of clusters) {
      for (const { top } of clusters) {
        const moved = moveTo(image, left, top);
        if (moved.every(ring => ring.every(point => ink.passesThrough(point)))) return moved;
      }
    }
  }
  throw new Error(`No true mirror image of the piece at ${JSON.stringify(regionBounds(outline))}`);
}

const crowdedPairs = (boxes: Box[], gapIn: number) =>
  boxes.flatMap((box, index) => boxes.slice(0, index).filter(other => boxesOverlap(growBox(box, gapIn), other)));

/** Where two outlines come within a gap of each other, or one lies within another. */
function crowdedPlaces(outlines: Region[], gapIn: number) {
  const grown = outlines.map(outline => offset(outlinesOf(simplify(unite(outline), 0.001)), gapIn / 2 + 0.005));
  return grown
    .flatMap((one, index) => grown.slice(0, index).flatMap(other => intersect(one, other)))
    .map(ring => ring[0]);
}

const gapBetween = (label: Box, outline: Region) =>
  regionContains(outline, boxCenter(label))
    ? 0
    : Math.min(
        ...boxRing(label).map(corner => distanceToEdge(outline, corner)),
        ...pointsOf(outline)
          .filter(point => boxContainsPoint(label, point, 0.5))
          .map(point => distanceToEdge([boxRing(label)], point)),
      );

function expectSameLines(ink: Ink, outlines: Region) {
  const truth = Ink.ofRegion(outlines);
  expect({ gaps: ink.misses(truth.points), strays: truth.misses(ink.points) }).toEqual({ gaps: [], strays: [] });
}

describe.each(cases)('random design $# on $paper, whole shapes $wholeShapes', ({ design, paper, wholeShapes }) => {
  const onQuilt = truePieces(design, wholeShapes);
  const seam = subtract(blockGrownBy(design, 1), blockGrownBy(design, 0));
  const above = ({ number, tucked }: (typeof onQuilt)[number]) => [
    ...onQuilt.filter(upper => upper.number > number).map(upper => upper.outline),
    ...(tucked ? [seam] : []),
  ];
  let pattern: ReadPattern;
  const codeOf = (fabricId: string) => pattern.materials.lines.find(line => line.fabricId === fabricId)?.code;

  beforeAll(async () => {
    pattern = await generateAndRead(design, { paper, wholeShapes });
  });

  it('has each piece once in the tracing guide: mirrored, true to size, apart, labeled, and dashed where covered', () => {
    const found: string[] = [];
    for (const sheet of tracingSheets(pattern.pages)) {
      const ink = new Ink(linesOf(sheet, isBlack));
      const dashes = new Ink(linesOf(sheet, mark => isBlack(mark) && mark.dashed));
      const solids = new Ink(linesOf(sheet, mark => isBlack(mark) && !mark.dashed));
      const templates = onQuilt.flatMap(piece => {
        const label = sheet.labels.find(({ text }) => text === `${piece.label} ${codeOf(piece.fabricId)}`);
        if (!label) return [];
        found.push(piece.label);
        const template = findTemplate(piece, ink, label.box);
        const [corner = { x: 0, y: 0 }, printed = corner] = [piece.outline[0]?.[0], template[0]?.[0]];
        const covers = above(piece).filter(upper => regionContains(upper, corner));
        if (covers.length === 0) expect(solids.misses([printed])).toEqual([]);
        if (covers.some(upper => distanceToEdge(upper, corner) > 0.05)) expect(dashes.misses([printed])).toEqual([]);
        return [{ text: label.text, template }];
      });
      const outlines = templates.map(({ template }) => template);
      expectSameLines(ink, outlines.flat());
      expect(crowdedPlaces(outlines, 0.25)).toEqual([]);
      for (const { text, box } of sheet.labels) {
        const gaps = outlines.map(outline => gapBetween(box, outline));
        expect(templates[gaps.indexOf(Math.min(...gaps))]?.text).toBe(text);
      }
      expect(holdsTogether(sheet)).toBe(true);
    }
    expect(found.sort()).toEqual(onQuilt.map(piece => piece.label).sort());
  });

  it('has a fusing guide that rejoins into the quilt, the right way round and numbered where each piece shows', () => {
    const sheet = tapeTogether(guidePages(pattern.pages, 'Fusing guide'));
    const cross = boxOfPoints(linesOf(sheet, mark => mark.color === CENTER && !mark.dashed).flat());
    const [left, top] = [boxCenter(cross).x - design.blockWidthIn / 2, boxCenter(cross).y - design.blockHeightIn / 2];
    const onSheet = (region: Region) => mapPoints(region, ({ x, y }) => ({ x: x + left, y: y + top }));
    expect(holdsTogether(sheet)).toBe(true);
    expect([boxWidth(cross), boxHeight(cross)]).toEqual([expect.closeTo(1, 2), expect.closeTo(1, 2)]);
    const seams = Ink.ofRegion(
      onSheet([blockBox(design), ...borderRings(design).map(ring => ring.outer)].map(boxRing)),
    );
    expect(seams.misses(new Ink(linesOf(sheet, mark => mark.color === SEAM)).points)).toEqual([]);
    expectSameLines(
      new Ink(linesOf(sheet, mark => isBlack(mark) || mark.color === COVERED)),
      onSheet(onQuilt.flatMap(piece => piece.outline)),
    );

    const leaders = linesOf(sheet, mark => mark.color === LEADER);
    for (const piece of onQuilt) {
      const showing = onSheet(above(piece).reduce((left, upper) => subtract(left, upper), piece.outline));
      if (offset(showing, -0.03).length === 0) continue;
      const box = boxOfBoxes(sheet.labels.filter(label => label.text === piece.label).map(label => label.box));
      const pointedAt = leaders.filter(leader => leader.some(end => boxContainsPoint(box, end, 0.003))).flat();
      const isRight = [boxCenter(box), ...pointedAt].some(point => regionContains(showing, point));
      expect({ number: piece.number, isRight }).toEqual({ number: piece.number, isRight: true });
    }
  });

  it('keeps labels off each other and off the lines', () => {
    for (const page of pattern.pages) {
      const boxes = page.labels.map(label => growBox(label.box, -0.005));
      const ink = new Ink(page.marks.filter(mark => isBlack(mark) || mark.color === SEAM).map(mark => mark.points));
      expect(crowdedPairs(boxes, 0)).toEqual([]);
      expect(boxes.filter(box => ink.points.some(point => boxContainsPoint(box, point)))).toEqual([]);
    }
  });

  it('has each table on the page that the contents give for it', () => {
    const pageOf = (title: string) =>
      pattern.pages[Number(pattern.pages[0]?.text.match(`${title} page (\\d+)`)?.[1]) - 1]?.text;
    expect(pageOf('Materials')).toMatch(/Materials .* YARDAGE BUY A /);
    expect(pageOf('Swatch card')).toMatch(/Swatch card .* by letter\. A /);
    expect(pageOf('Cutting chart')).toMatch(/Cutting chart .* CUT Background /);
    expect(pageOf('Fusing order')).toMatch(/Fusing order .* 1a? \w+ body /);
  });

  it('keeps everything 0.4 in from the edge of the paper', () => {
    for (const page of pattern.pages) {
      expect(page.box.right).toBeCloseTo(paper === 'a4' ? 8.268 : 8.5, 2);
      expect(page.box.bottom).toBeCloseTo(paper === 'a4' ? 11.693 : 11, 2);
      const boxes = [
        ...page.marks.map(mark => boxOfPoints(mark.points)),
        ...[...page.writings, ...page.pictures].map(each => each.box),
      ];
      expect(boxes.filter(box => !boxContainsBox(growBox(page.box, -0.4), box))).toEqual([]);
    }
  });

  it('has one cut file a fabric, with its pieces mirrored, true to size and apart', () => {
    expect(pattern.svgs).toHaveLength(pattern.materials.lines.length);
    for (const { fabricId, code, buyYards, cuts } of pattern.materials.lines) {
      const { attributes, children = [] } = pattern.svgs.find(({ name }) => name.startsWith(`${code}-`))?.svg ?? {};
      const shapes = children.map(path => ({
        id: path.attributes.id,
        rings: mapPoints(ringsOfPath(path.attributes.d ?? ''), ({ x, y }) => ({ x: x / 72, y: y / 72 })),
      }));
      const boxes = shapes.map(shape => regionBounds(shape.rings));
      const { left, top, right, bottom } = boxOfBoxes(boxes);
      const viewBox = attributes?.viewBox?.split(' ').map(units => Number(units) / 72);
      expect(viewBox).toEqual([left, top, right, bottom].map(inches => expect.closeTo(inches, 2)));
      expect(parseFloat(attributes?.width ?? '')).toBeCloseTo(right, 2);
      expect(parseFloat(attributes?.height ?? '')).toBeCloseTo(bottom, 2);
      expect(right).toBeLessThanOrEqual(40);
      expect(bottom).toBeLessThan(36 * buyYards);
      // Strips and panels are cut with a ruler, so they need only not overlap.
      expect(crowdedPairs(boxes, -TOLERANCE_IN)).toEqual([]);
      const outlines = shapes.filter(shape => /^piece-\w+$/.test(shape.id));
      expect(
        crowdedPairs(
          outlines.map(shape => regionBounds(shape.rings)),
          0.1,
        ),
      ).toEqual([]);

      const joined = cuts.flatMap(cut => (cut.kind === 'applique' ? cut.joined : []));
      const expected = onQuilt
        .filter(piece => piece.fabricId === fabricId && !joined.some(({ label }) => label === piece.label))
        .map(piece => ({ ...piece, id: `piece-${piece.label}` }));
      if (expected.length > 0)
        expect(shapes).toHaveLength(joined.reduce((sum, { panels }) => sum + panels.count, expected.length));
      for (const { id, outline } of expected) {
        const rings = shapes.find(shape => shape.id === id)?.rings ?? [];
        expectSameLines(Ink.ofRegion(rings), findMirrored(outline, Ink.ofRegion(rings)));
        // A hole wound the same way as its outline would add to the area.
        expect(Math.sqrt(Math.abs(regionArea(rings)))).toBeCloseTo(Math.sqrt(Math.abs(regionArea(outline))), 1);
      }
    }
  });

  it('buys enough cloth for the cuts', () => {
    for (const { fabricId, buyYards, cuts } of pattern.materials.lines) {
      const patches = onQuilt
        .filter(piece => piece.fabricId === fabricId)
        .map(piece => growBox(regionBounds(piece.outline), 0.25));
      const leftIn = cuts.reduce((left, cut) => left - (cut.kind === 'applique' ? 0 : cut.clothIn), buyYards * 36);
      expect(leftIn * 40).toBeGreaterThan(patches.reduce((area, box) => area + boxWidth(box) * boxHeight(box), 0));
      for (const box of patches) {
        const sides = [boxWidth(box), boxHeight(box)];
        expect(leftIn).toBeGreaterThan(Math.max(...sides) <= 40 ? Math.min(...sides) : Math.max(...sides));
      }
    }
  });
});
