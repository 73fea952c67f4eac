import fc from 'fast-check';
import sharp from 'sharp';
import {
  boxCenter,
  distance,
  boxRing,
  flattenPath,
  growBox,
  oklchOf,
  outlineProblem,
  clampChroma,
  formatHex,
  regionArea,
  regionBounds,
  regionContains,
  runWhole,
  subtract,
  sumOf,
  transformRegion,
  unite,
  type Layer,
  type Pixels,
} from '../src';
import {
  findSubject,
  finishPhoto,
  layOutPhoto,
  planPhoto,
  studyPhoto,
  toggleArea,
  workingSize,
  type PhotoMarks,
  type PhotoSettings,
  type PhotoStudy,
} from '../src/photo';
import { nextId, samplePhoto } from './support';

const solids = (c: number, h: number) =>
  [0.2, 0.32, 0.44, 0.56, 0.68, 0.8, 0.94].map((l, step) => {
    const id = `solid-${100 * c}-${h}-${step}`;
    return {
      id,
      name: id,
      color: formatHex(clampChroma({ mode: 'oklch', l, c, h }, 'oklch')),
      repeatIn: 8,
      boldness: 0,
    };
  });
const fabrics = [
  ...solids(0, 0),
  ...[25, 55, 80, 110, 145, 200, 260, 330].flatMap(h => [...solids(0.05, h), ...solids(0.11, h)]),
];

async function studyOf(source: string | Buffer, sizeIn = 10) {
  const size = workingSize(await sharp(source).metadata(), sizeIn);
  const data = await sharp(source)
    .resize({ ...size, fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return runWhole(studyPhoto({ ...size, data }));
}

/** 10 in square, at 18 pixels to the inch. */
const drawing = (shapes: string) =>
  studyOf(Buffer.from(`<svg width="180" height="180" viewBox="0 0 10 10">${shapes}</svg>`));
const pixelAt = (x: number, y: number) => ({ x: 18 * x, y: 18 * y });

const layersOf = (study: PhotoStudy, settings: Partial<PhotoSettings> = {}, marks: PhotoMarks = {}) =>
  runWhole(
    layOutPhoto(runWhole(planPhoto(study, marks)), {
      sizeIn: 10,
      pieceCount: 80,
      fabricCount: 12,
      fabrics,
      ...settings,
    }),
  );
const finished = (layers: Layer[]) => runWhole(finishPhoto(layers, 'Photo', new Date(), nextId)).motif;
const coveredArea = (layers: Layer[]) => regionArea(unite(...layers.map(layer => layer.region)));
const layerAt = (layers: Layer[], x: number, y: number) =>
  layers.filter(({ region }) => regionContains(region, { x, y })).pop();
const colorOf = (layer?: Layer) => oklchOf(fabrics.find(({ id }) => id === layer?.fabricId)?.color ?? '');

describe('a photo of a cat', () => {
  let layers: Layer[];
  beforeAll(async () => {
    layers = layersOf(await studyOf(samplePhoto('cat'), 18), { sizeIn: 18 });
  });

  it('becomes cuttable, named pieces that cover it in few layers', () => {
    const { pieces, widthIn } = finished(layers);
    const regions = pieces.map(piece => flattenPath(piece.pathData));
    const picture = [boxRing(growBox(regionBounds(regions.flat()), -0.05))];

    expect(widthIn).toBeCloseTo(18, 1);
    expect(pieces.length).toBeGreaterThan(70);
    expect(pieces.length).toBeLessThanOrEqual(80);
    expect(new Set(pieces.map(piece => piece.defaultFabricId)).size).toBeLessThanOrEqual(12);
    expect(pieces.flatMap(piece => outlineProblem(piece) ?? [])).toEqual([]);
    expect(regionArea(subtract(picture, regions.flat()))).toBe(0);
    expect(sumOf(regions, regionArea) / regionArea(picture)).toBeLessThan(1.6);
    expect(new Set(pieces.map(piece => piece.name)).size).toBe(pieces.length);
    expect(pieces.map(piece => piece.name)).toContainEqual(expect.stringContaining('brown at top'));
  });

  it('keeps a green iris and a dark pupil', () => {
    expect(colorOf(layerAt(layers, 6.4, 5.2)).h).toBeGreaterThan(95);
    expect(colorOf(layerAt(layers, 6.9, 4.7)).l).toBeLessThan(0.3);
  });
});

describe('an animal’s eyes', () => {
  const eyeAt = (x: number, iris: string, glint: string) =>
    `<ellipse cx="${x}" cy="4" rx=".44" ry=".38" fill="${iris}" stroke="#111" stroke-width=".05"/>
     <ellipse cx="${x}" cy="4" rx=".04" ry=".1" fill="#111"/><circle cx="${x + 0.12}" cy="3.85" r=".05" fill="${glint}"/>`;
  const faceOf = (fur: string, iris: string, glint = 'none') =>
    drawing(
      `<path d="M0 0H10V10H0Z" fill="steelblue"/><circle cx="5" cy="5" r="4" fill="${fur}"/>
       ${eyeAt(3.6, iris, glint)}${eyeAt(6.4, iris, glint)}<path d="M4.5 5.6H5.5L5 6.3Z" fill="#422"/>
       <circle cx="5" cy="8" r=".06" fill="${glint}"/>`,
    );
  const partsAt = (layers: Layer[], x: number, y = 4) =>
    layers.filter(({ region }) => region.flat().every(point => distance(point, { x, y }) < 0.65));

  it.each([
    ['pale in white fur, with no glint', 'ivory', 'darkseagreen', 'none', /green/],
    ['dark in dark fur', '#383430', '#2a1608', 'white', /brown|rust/],
  ])('get a rim, an iris, a pupil and a glint when they are %s', async (_, fur, iris, glint, irisName) => {
    const layers = layersOf(await faceOf(fur, iris, glint), { pieceCount: 20 });
    for (const x of [3.6, 6.4]) {
      const parts = partsAt(layers, x).slice(-4);
      expect(parts.map(({ name }) => name)).toEqual(
        [/black/, irisName, /black/, /white/].map(name => expect.stringMatching(name)),
      );
      for (const { region } of parts.slice(2)) expect(subtract(region, parts[1]?.region ?? [])).toEqual([]);
    }
    expect(partsAt(layers, 5, 8)).toEqual([]);
    expect(finished(layers).pieces).toHaveLength(layers.length);
  });

  it('are left out with the part of the photo that they are in', async () => {
    const study = await faceOf('ivory', 'darkseagreen');
    const layers = layersOf(study, {}, { subject: Uint8Array.from(study.cells, ({ x }) => Number(x < 90)) });
    expect([layerAt(layers, 3.6, 4), layerAt(layers, 6.4, 4)]).toEqual([expect.anything(), undefined]);
  });

  it.each([
    ['dog', 1],
    ['sunflower', 0],
    ['coffee', 0],
  ] as const)('are drawn on the %s only where it has one', async (name, count) => {
    const { eyes } = await studyOf(samplePhoto(name), 18);
    expect(eyes.filter(parts => parts.length > 1)).toHaveLength(count);
  });
});

it('keeps a person’s eyes as they are shaped, and pale skin from going gray', async () => {
  const eyes = [3.4, 6.6].map(
    x =>
      `<ellipse cx="${x}" cy="4" rx=".8" ry=".36" fill="#ddd"/><circle cx="${x}" cy="4" r=".34" fill="#321"/>
       <circle cx="${x + 0.1}" cy="3.9" r=".05" fill="white"/>`,
  );
  const layers = layersOf(await drawing(`<path d="M0 0H10V10H0Z" fill="#978a82"/>${eyes.join('')}`));
  expect(layerAt(layers, 5, 5.5)?.name).toMatch(/tan|brown/);
  expect([2.9, 3.3, 3.5].map(x => layerAt(layers, x, 3.92)?.name)).toEqual(
    [/white|light gray/, /black|dark brown/, /white/].map(name => expect.stringMatching(name)),
  );
});

it('keeps a dull red red, and turns a pink’s shadow toward plum', async () => {
  const layers = layersOf(
    await drawing(
      '<path d="M0 0H10V10H0Z" fill="#c23a68"/><path d="M4 0H10V10H4Z" fill="#8a2545"/><path d="M7 0H10V10H7Z" fill="#7c463c"/>',
    ),
  );
  expect(colorOf(layerAt(layers, 5, 5)).h).toBeGreaterThan(320);
  expect(layerAt(layers, 9, 5)?.fabricId).toMatch(/^solid-11-25/);
});

it('closes a pinhole wherever three pieces draw back from one another', () => {
  const angles = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(angles, fc.integer({ min: 5, max: 60 }), (degrees, thousandths) => {
      const layers = [0, 120, 240].map((turn): Layer => {
        const [cos, sin] = [Math.cos, Math.sin].map(part => part(((degrees + turn) * Math.PI) / 180)) as [
          number,
          number,
        ];
        const side = boxRing({ left: thousandths / 1000, top: -2, right: 2, bottom: 2 });
        return {
          name: 'side',
          fabricId: `solid-${turn}`,
          region: transformRegion([side], [cos, sin, -sin, cos, 0, 0]),
        };
      });
      expect(unite(...layers.map(({ region }) => region))).toHaveLength(2);
      expect(unite(...finished(layers).pieces.map(piece => flattenPath(piece.pathData)))).toHaveLength(1);
    }),
    { numRuns: 20 },
  );
});

it('gives a disc a smooth outline and a square its corners', async () => {
  const layers = layersOf(
    await drawing(
      '<path d="M0 0H10V10H0Z" fill="ivory"/><circle cx="3" cy="3" r="2" fill="firebrick"/><path d="M6 6H9V9H6Z" fill="navy"/>',
    ),
  );
  const radii =
    layerAt(layers, 3, 3)
      ?.region.flat()
      .map(({ x, y }) => Math.hypot(x - 3, y - 3)) ?? [];

  expect(layers).toHaveLength(3);
  expect(Math.max(...radii) - Math.min(...radii)).toBeLessThan(0.08);
  expect(layerAt(layers, 8.93, 8.93)?.name).toBe('navy at bottom right');
});

it('leaves out what is transparent, and refuses a picture with nothing else', async () => {
  expect(coveredArea(layersOf(await drawing('<circle cx="5" cy="5" r="3" fill="teal"/>')))).toBeCloseTo(9 * Math.PI, 0);
  const empty = await drawing('');
  expect(() => layersOf(empty)).toThrow('Nothing shows');
});

it('finds a subject inside a loose loop, and a tap adds or drops an area', async () => {
  const study = await studyOf(samplePhoto('dog'));
  const loop = [
    [0.2, 10],
    [0.6, 3.5],
    [1.8, 1.4],
    [7, 1.5],
    [9.6, 5],
    [8, 10],
  ].map(([x = 0, y = 0]) => pixelAt(x, y));
  const subject = runWhole(findSubject(study, loop));
  const layers = layersOf(study, {}, { subject });

  expect([layerAt(layers, 2, 3.5), layerAt(layers, 8.3, 5.5), layerAt(layers, 4, 9.5)]).not.toContain(undefined);
  expect([layerAt(layers, 6.6, 1.7), layerAt(layers, 8.3, 8), layerAt(layers, 9, 1)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);

  const whole = runWhole(planPhoto(study));
  const tapped = layersOf(
    study,
    {},
    { subject: toggleArea(whole, toggleArea(whole, subject, pixelAt(6, 8)), pixelAt(9, 1)) },
  );
  expect([layerAt(tapped, 6, 8), layerAt(tapped, 9, 1)]).toEqual([undefined, expect.anything()]);
});

it('spends more pieces where the quilter brushes', async () => {
  const study = await studyOf(samplePhoto('dog'));
  const onEar = (layers: Layer[]) =>
    layers.filter(({ region }) => distance(boxCenter(regionBounds(region)), { x: 2.3, y: 3.7 }) < 24 / 18).length;
  const detail = [{ ...pixelAt(2.3, 3.7), radius: 24 }];
  expect(onEar(layersOf(study, {}, { detail }))).toBeGreaterThan(onEar(layersOf(study)) + 3);
});

it('takes a calm fabric over a bold print of a truer color', async () => {
  const print = { id: 'paisley', name: 'Paisley', color: '#008080', repeatIn: 8, boldness: 0.25 };
  const [layer] = layersOf(await drawing('<path d="M0 0H10V10H0Z" fill="teal"/>'), { fabrics: [print, ...fabrics] });
  expect(layer?.fabricId).toMatch(/^solid-\d+-200/);
});

it('ranks values in one color, whatever the hues', async () => {
  const study = await drawing(
    '<path d="M0 0H10V10H0Z" fill="yellow"/><path d="M3 0H10V10H3Z" fill="tomato"/><path d="M7 0H10V10H7Z" fill="#030"/>',
  );
  const layers = layersOf(study, { valuesOnly: true, fabrics: solids(0.05, 260) });
  const [light = 0, medium = 0, dark = 0] = [1, 5, 9].map(x => colorOf(layerAt(layers, x, 5)).l);
  expect(Math.min(light - medium, medium - dark)).toBeGreaterThan(0.1);
});

it('makes any picture, however noisy, thin or ragged, into no more pieces than were asked for, with no gap', () => {
  const pictures = fc.tuple(
    fc.integer({ min: 8, max: 108 }),
    fc.integer({ min: 1, max: 12 }),
    fc.uint8Array({ minLength: 997, maxLength: 997 }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(pictures, ([height, grain, noise, isRagged]) => {
      const data = Uint8Array.from({ length: 108 * height * 4 }, (_, byte) => {
        const [x, y] = [(byte >> 2) % 108, (byte >> 2) / 108];
        if (byte % 4 === 3 && (!isRagged || x < 50)) return 255;
        return noise[(4 * (Math.floor(x / grain) + 131 * Math.floor(y / grain)) + (byte % 4)) % 997] ?? 0;
      });
      const pixels: Pixels = { width: 108, height, data };
      const layers = layersOf(runWhole(studyPhoto(pixels)), { sizeIn: 6, pieceCount: 20, fabricCount: 5 });
      const { motif, center } = runWhole(finishPhoto(layers, 'Photo', new Date(), nextId));
      const cloth = transformRegion(
        motif.pieces.flatMap(piece => flattenPath(piece.pathData)),
        [1, 0, 0, 1, center.x, center.y],
      );
      const picture = [boxRing(growBox({ left: 0, top: 0, right: 6, bottom: height / 18 }, -0.05))];
      expect(motif.pieces.length).toBeLessThanOrEqual(20);
      expect(isRagged ? [] : subtract(picture, cloth)).toEqual([]);
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
