import { randomUUID } from 'node:crypto';
import * as core from '@pressleaf/core';
import { PHOTOS_CATEGORY } from '@pressleaf/core/photo';
import { publisherDesigns } from '@pressleaf/library';
import { catalog, publisherQuilt, scene } from '../support/scenes';

const { fabrics } = catalog;
const look = (id: string) => catalog.fabric(id) as core.Fabric;
const lightness = (id: string) => 100 * core.oklchOf(look(id).color).l;
const isBold = (id: string) => (look(id).boldness ?? 1) >= core.BOLD_PRINT;
const fabricsByPiece = (design: core.Design) => {
  const fabricIds = new Map(design.placements.map(({ id, fabricId }) => [id, fabricId]));
  return (piece?: core.PlacedPiece) => fabricIds.get(piece?.placement.id ?? '') ?? design.backgroundFabricId;
};

/** Pieces, or a piece and the background, that meet along three or more lines across the block, by their true outlines. */
function touchingPairs(design: core.Design) {
  const pieces = core.placedPieces(design, catalog);
  const meetings: (core.PlacedPiece | undefined)[][] = [];
  for (let y = 0.2; y < design.blockHeightIn; y += 0.5) {
    const onLine = pieces.filter(({ bounds }) => bounds.top < y && y < bounds.bottom);
    let left = core.pieceAt(onLine, { x: 0, y }, 0);
    for (let x = 0.1; x < design.blockWidthIn; x += 0.1) {
      const right = core.pieceAt(onLine, { x, y }, 0);
      if (right !== left) meetings.push([left, right]);
      left = right;
    }
  }
  const byPair = core.groupBy(meetings, pair => pair.map(piece => piece?.placement.id).join());
  return [...byPair.values()].filter(all => all.length >= 3).map(([pair]) => pair);
}

describe.each(publisherDesigns().slice(0, 12))('$name', design => {
  const was = fabricsByPiece(design);
  const pairs = touchingPairs(design).filter(([a, b]) => was(a) !== was(b));
  const small = core.placedPieces(design, catalog).filter(piece => core.areaOf(piece) < 4);

  it('keeps neighbors distinct and in order of value, skies as skies, and small pieces calm, in every colorway', () => {
    expect(pairs.length).toBeGreaterThan(5);
    for (const colorway of core.COLORWAYS) {
      const now = fabricsByPiece(core.applyColorway(design, catalog, colorway, { fabrics }));
      const swapped = pairs.filter(([a, b]) => {
        const step = lightness(was(a)) - lightness(was(b));
        const bothChanged = now(a) !== was(a) && now(b) !== was(b);
        return bothChanged && Math.abs(step) >= 5 && step * (lightness(now(a)) - lightness(now(b))) < 0;
      });
      expect({
        colorway: colorway.name,
        merged: pairs.filter(([a, b]) => now(a) === now(b)).length,
        swapped: swapped.length,
        bold: small.filter(piece => now(piece) !== was(piece) && isBold(now(piece))).length,
        lostSky: !colorway.isOneColor && look(was()).colorFamily === 'Sky' && look(now()).colorFamily !== 'Sky',
      }).toEqual({ colorway: colorway.name, merged: 0, swapped: 0, bold: 0, lostSky: false });
    }
  });

  it('goes down one fabric at a time, and at 14 keeps nearly every edge and puts no print on a small plain piece', () => {
    for (let count = core.fabricCount(design); count >= 2; count--) {
      expect(core.fabricCount(core.withFewerFabrics(design, catalog, count))).toBe(count);
    }
    const now = fabricsByPiece(core.withFewerFabrics(design, catalog, 14));
    const merged = pairs.filter(([a, b]) => now(a) === now(b));
    expect(merged.filter(pair => pair.includes(undefined)).length).toBe(0);
    expect(merged.length / pairs.length).toBeLessThan(0.1);
    const boldness = (id: string) => look(id).boldness ?? 1;
    expect(small.filter(piece => !isBold(was(piece)) && boldness(now(piece)) > 0.17).length).toBe(0);
  });
});

it('a colorway chooses only from the fabrics that it is given, own ones included, and never a discontinued one', () => {
  const own = { id: 'own-plum', name: 'My plum', color: '#6b3a78', repeatIn: 6, boldness: 0.1 };
  const mine = [own, ...['white', 'gold', 'moss', 'sky', 'black'].map(look)];
  const given = [...mine, { ...look('persimmon'), discontinued: true }];
  for (const colorway of core.COLORWAYS) {
    const design = core.applyColorway(publisherQuilt('Heron Lake'), catalog, colorway, {
      fabrics: given,
      onlyTheseFabrics: true,
    });
    const used = core.fabricIdsOf(design);
    expect(mine.map(({ id }) => id)).toEqual(expect.arrayContaining(used));
    expect(used).toContain(own.id);
  }
});

it('a colorway adds few fabrics to a quilt that was brought down to 14', () => {
  const design = core.withFewerFabrics(publisherQuilt('Heron Lake'), catalog, 14);
  const counts = core.COLORWAYS.map(colorway =>
    core.fabricCount(core.applyColorway(design, catalog, colorway, { fabrics })),
  );
  expect(Math.max(...counts)).toBeLessThanOrEqual(18);
  expect(core.meanOf(counts, count => count)).toBeLessThan(15);
});

it.each(['Good Dog', 'Sew Happy', 'Glad Tidings'])(
  'the word on %s stays legible, in one calm fabric, in every colorway',
  name => {
    const design = publisherQuilt(name);
    const letters = core.placedPieces(design, catalog).filter(({ motif }) => motif.category === core.LETTERS_CATEGORY);
    for (const colorway of core.COLORWAYS) {
      const now = fabricsByPiece(core.applyColorway(design, catalog, colorway, { fabrics }));
      const looks = [...new Set(letters.map(now))].map(id => ({
        isLegible: Math.abs(lightness(id) - lightness(now())) > 25,
        isBold: isBold(id),
      }));
      expect([colorway.name, looks]).toEqual([colorway.name, [{ isLegible: true, isBold: false }]]);
    }
  },
);

it('no colorway puts a bold print on a piece of a photo, however large', () => {
  const fox = catalog.motif('red-fox') as core.Motif;
  const boldCount = (category: string) => {
    const pieces = fox.pieces.filter(piece => core.shapeOf(piece).area > 1);
    const added = core.addOwnMotif(
      scene(60),
      { ...fox, id: 'own-fox', category, pieces },
      { x: 30, y: 30 },
      randomUUID,
    );
    const design = core.transformObjects(added.design, core.selectedIds(added.selection), {
      pivot: { x: 30, y: 30 },
      factor: 4,
    });
    const options = {
      fabrics: fabrics.filter((fabric, index) => isBold(fabric.id) || index % 8 === 0),
      includeCreatures: true,
    };
    return core.COLORWAYS.flatMap(colorway => core.applyColorway(design, catalog, colorway, options).placements).filter(
      ({ fabricId }) => isBold(fabricId),
    ).length;
  };
  expect(boldCount(fox.category)).toBeGreaterThan(0);
  expect(boldCount(PHOTOS_CATEGORY)).toBe(0);
});

it('a colorway around a fabric puts it on the widest border, or else on the background', () => {
  const around = (design: core.Design) =>
    core.applyColorway(design, catalog, core.colorwayAround(look('cosmos')), { fabrics });
  expect(core.borderRings(around(publisherQuilt('Heron Lake')))[1]?.border.fabricId).toBe('cosmos');
  expect(around(scene(20, ['red-fox', 10, 10]))).toMatchObject({
    backgroundFabricId: 'cosmos',
    backingFabricId: 'cosmos',
  });
});

it('the first fabric to be dropped is a discontinued one', () => {
  const gone = { ...look('moss'), discontinued: true };
  const shop = { motif: catalog.motif, fabric: (id: string) => (id === gone.id ? gone : catalog.fabric(id)) };
  const design = publisherQuilt('Heron Lake');
  expect(core.fabricIdsOf(design)).toContain(gone.id);
  expect(core.fabricIdsOf(core.withFewerFabrics(design, shop, core.fabricCount(design) - 1))).not.toContain(gone.id);
});

it('a small picture has at most a path for each fabric, and they cover it exactly', () => {
  const design = publisherQuilt('Turtle Reef');
  const { width, height, paths } = core.runWhole(core.flatPictureOf(design, catalog));
  const rectangles = paths.flatMap(({ pathData }) => [...pathData.matchAll(/h(\d+)v(\d+)/g)]);
  expect(paths.length).toBeLessThanOrEqual(core.fabricCount(design));
  expect(core.sumOf(rectangles, ([, across, down]) => Number(across) * Number(down))).toBe(width * height);
});

describe('a new motif', () => {
  const tulipFabrics = (design: core.Design) => {
    const added = core.addMotif(design, catalog.motif('simple-tulip') as core.Motif, { x: 10, y: 10 }, randomUUID);
    return new Set(core.reuseFabrics(added, catalog).design.placements.map(({ fabricId }) => fabricId));
  };
  const bordered = (fabricId: string) => core.addBorder(scene(20), { id: randomUUID(), widthIn: 2, fabricId });

  it('takes a close fabric that the quilt has', () => {
    expect(tulipFabrics(bordered('scarlet'))).toEqual(new Set(['scarlet', 'green']));
  });

  it.each([
    ['of another color', bordered('orange')],
    ['a sky', bordered('sailor-red')],
    ['the background', { ...scene(20), backgroundFabricId: 'scarlet' }],
  ])('keeps its own when the quilt’s is %s', (_, design) => {
    expect(tulipFabrics(design)).toEqual(new Set(['red', 'green']));
  });
});
