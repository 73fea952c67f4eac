import {
  boxArea,
  boxContainsBox,
  boxesOverlap,
  formatSize,
  growBox,
  intersect,
  regionArea,
  regionBounds,
  regionPerimeter,
} from '@pressleaf/core';
import type { Design, Region } from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { bundledCatalog } from '@pressleaf/library';
import { unzipSync } from 'fflate';
import { generateMatFiles } from '../src';
import { zipCutFiles } from '../src/cutFiles/cutFiles';
import { dxfOf, svgOf } from '../src/cutFiles/formats';
import { matfulsOf, piecesCutByHand } from '../src/cutFiles/matfuls';
import { planPieces } from '../src/plan';
import { designWith, randomDesigns } from './support/designs';
import { firstReleaseDesigns } from './support/firstReleaseDesigns';
import { readDxf, readSvg } from './support/readCutFiles';
import { readPdf } from './support/readPdf';
import { mapPoints, ringsOfPath } from './support/truth';

const CUTS_DOWN_TO_IN = { '12x12': 11.5, '12x24': 23.5 };
const MATS = ['12x12', '12x24'] as const;

const requestFor = (design: Design, wholeShapes = false) => ({
  design,
  wholeShapes,
  catalog: bundledCatalog(),
  paper: 'letter' as const,
});

const pairsOf = <Item>(items: readonly Item[]) => items.flatMap((a, index) => items.slice(0, index).map(b => [a, b]));

/** The area that only one of them covers, over the length of their edges, is how far apart those lie on average. */
function expectSameShape(a: Region, b: Region) {
  const [areaA, areaB, shared] = [a, b, intersect(a, b)].map(region => Math.abs(regionArea(region)));
  expect((areaA + areaB - 2 * shared) / regionPerimeter(a)).toBeLessThan(0.004);
}

async function filesFor(design: Design, mat: Mat) {
  const files = unzipSync((await generateMatFiles(requestFor(design), mat)).zip);
  const mats = Object.keys(files).filter(name => /^mat.*svg$/.test(name));
  return {
    files,
    mats: mats.map(name => readSvg(files[name])),
    key: (await readPdf(Buffer.from(files['key.pdf']))).text,
  };
}

const squares = (count: number, scale: number) =>
  Array.from({ length: count }, (_, at) => ({
    shape: 'square' as const,
    scale,
    x: 6 + 12 * (at % 8),
    y: 6 + 12 * Math.floor(at / 8),
  }));

describe.each<[string, Design, boolean?]>([
  ...firstReleaseDesigns().map((design): [string, Design, boolean] => [design.name, design, false]),
  ...randomDesigns(3).map((design, at): [string, Design, boolean] => [`random design ${at + 1}`, design, at === 0]),
  [
    'squares that leave no cloth to spare',
    designWith({ blockWidthIn: 100, blockHeightIn: 100, pieces: squares(40, 1.75) }),
    false,
  ],
  [
    'a piece wider than the cloth',
    designWith({
      blockWidthIn: 60,
      blockHeightIn: 60,
      pieces: [{ shape: 'frame', fabricId: 'lake', scale: 10, x: 30, y: 30 }],
    }),
    false,
  ],
])('%s', (_, design, wholeShapes) => {
  let plan: ReturnType<typeof planPieces>;
  beforeAll(() => void (plan = planPieces(requestFor(design, wholeShapes))));

  it('has each fabric’s SVG within the cloth bought', () => {
    const svgs = Object.values(unzipSync(zipCutFiles(plan.lines, plan.pieces))).map(readSvg);
    expect(svgs).toHaveLength(plan.lines.length);
    plan.lines.forEach(({ buyYards }, index) => {
      expect(svgs[index].bounds.right).toBeLessThanOrEqual(40);
      expect(svgs[index].bounds.bottom).toBeLessThan(36 * buyYards);
    });
  });

  it.each(MATS)('fits a %s mat, and its patches fit the cloth bought', mat => {
    const matfuls = matfulsOf(plan, mat);
    const cut = piecesCutByHand(plan, mat).map(piece => `piece-${piece.label}`);
    for (const { fileName, patch, onCloth, sheet } of matfuls) {
      const { shapes, rings, bounds } = readSvg(svgOf(sheet, '#000000'));
      const [widthIn, heightIn] = [bounds.right - bounds.left, bounds.bottom - bounds.top];
      expect(widthIn).toBeLessThanOrEqual(Math.min(11.5, patch.widthIn - 0.36));
      expect(heightIn).toBeLessThanOrEqual(Math.min(CUTS_DOWN_TO_IN[mat], patch.heightIn - 0.36));
      expect(fileName.match(/\d+\.\d+/g).map(Number)).toEqual([
        expect.closeTo(widthIn, 1.5),
        expect.closeTo(heightIn, 1.5),
      ]);
      expect(patch.widthIn * patch.heightIn).toBeCloseTo(boxArea(onCloth));
      const near = pairsOf(shapes).filter(([a, b]) => boxesOverlap(regionBounds(a.rings), regionBounds(b.rings)));
      expect(near.flatMap(([a, b]) => intersect(a.rings, b.rings))).toEqual([]);
      cut.push(...shapes.map(shape => shape.id));

      const dxf = readDxf(dxfOf(sheet));
      expect(dxf).toMatchObject({ isInInches: true, isAllClosed: true, rings: { length: rings.length } });
      expect(regionBounds(dxf.rings).right).toBeCloseTo(bounds.right, 1.7);
      expectSameShape(dxf.rings, rings);
    }
    expect(cut.sort()).toEqual(plan.pieces.map(piece => `piece-${piece.label}`).sort());

    for (const line of plan.lines) {
      const own = matfuls.filter(matful => matful.line === line);
      const onMats = own.flatMap(matful => matful.sheet.shapes.map(shape => shape.label));
      const byHand = line.layout.filter(area => !onMats.includes(area.label)).map(area => area.box);
      const boxes = [...byHand, ...own.map(matful => matful.onCloth)].map(box => growBox(box, -0.001));
      const cloth = { left: 0, top: 0, right: 40, bottom: 36 * line.buyYards - 1 };
      expect(boxes.filter(box => !boxContainsBox(cloth, box))).toEqual([]);
      expect(pairsOf(boxes).filter(([a, b]) => boxesOverlap(a, b))).toEqual([]);
    }
  });
});

it('finds a place for a piece that fits the mat with nothing to spare', () => {
  const matsFor = (sideIn: number) =>
    matfulsOf(planPieces(requestFor(designWith({ pieces: [{ shape: 'square', scale: sideIn / 2 }] }))), '12x12');
  expect(matsFor(11.48)).toMatchObject([{ patch: { widthIn: 12, heightIn: 12 } }]);
  expect(matsFor(11.51)).toEqual([]);
});

it('mirrors a piece, and keeps a directional print upright however the piece is turned on the quilt', async () => {
  const design = designWith({ pieces: [{ shape: 'flag', fabricId: 'lake', rotationDeg: 37 }] });
  const { mats, key } = await filesFor(design, '12x12');
  const drawn = ringsOfPath(design.ownMotifs[0].pieces[0].pathData);
  expectSameShape(
    mats[0].rings,
    mapPoints(drawn, ({ x, y }) => ({ x: 1.2 - x, y: y + 1.5 })),
  );
  expect(key).toContain('Fuse a patch 3×3½ in, with the top of the print toward the mat’s top edge.');
});

it('turns a wide patch to lie along the long mat, and leaves it to be cut by hand with the square one', async () => {
  const design = designWith({ pieces: [{ shape: 'frame', fabricId: 'lake', scale: 3.5 }] });
  const { mats, key } = await filesFor(design, '12x24');
  const drawn = ringsOfPath(design.ownMotifs.find(motif => motif.id === 'own-frame').pieces[0].pathData);
  expectSameShape(
    mats[0].rings,
    mapPoints(drawn, ({ x, y }) => ({ x: 3.5 * (1.5 - y), y: 3.5 * (2 - x) })),
  );
  expect(key).toContain('Fuse a patch 11×14½ in, with the top of the print toward the mat’s right edge.');

  const square = await filesFor(design, '12x12');
  expect(square.mats).toEqual([]);
  expect(square.key).toMatch(/no appliqué that fits this mat.*background, backing, binding.*piece 1 \(frame body\)/);
});

it('has a 1 in test square, and a key that gives each mat’s fabric, patch, pieces and file', async () => {
  const [design] = firstReleaseDesigns();
  const { files, key } = await filesFor(design, '12x12');
  const inch = { left: 0, top: 0, right: 1, bottom: 1 };
  expect(readSvg(files['test-square-1x1in.svg']).bounds).toEqual(inch);
  expect(regionBounds(readDxf(files['test-square-1x1in.dxf']).rings)).toEqual(inch);
  const plan = planPieces(requestFor(design));
  for (const { number, line, patch, fileName } of matfulsOf(plan, '12x12')) {
    const { shapes, rings } = readSvg(files[`${fileName}.svg`]);
    expectSameShape(readDxf(files[`${fileName}.dxf`]).rings, rings);
    const labels = shapes.map(shape => shape.id.replace('piece-', ''));
    expect(key).toContain(`Mat ${number} ${line.code} · ${line.look.name} Fuse a patch ${formatSize(patch)}`);
    expect(key).toContain(`: ${labels.join(', ')} ${fileName}`);
  }
  for (const { label } of piecesCutByHand(plan, '12x12')) expect(key).toContain(`piece ${label} (`);
});
