import {
  cuttabilityProblems,
  holesOf,
  intersect,
  type Region,
  regionArea,
  regionBounds,
  regionContains,
} from '@pressleaf/core';
import { lab65 } from 'culori';
import { bundledCatalog, motifSvg } from '../src';
import { convertSvg } from '../src/import/convertSvg';
import { circle, limb, mirror, rectangle, ring, subtract, unite, wedge } from '../src/kit';
import { overlapShare, regionOf, silhouetteOf } from './support/shapes';

const catalog = bundledCatalog();
const NAMESPACES =
  'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:inkscape="urn:i" xmlns:serif="urn:s"';
const svg = (body: string, page = 'viewBox="0 0 100 100"') => `<svg ${NAMESPACES} ${page}>${body}</svg>`;
const convert = (text: string, choices: Record<string, string> = {}) =>
  convertSvg(text, 10, catalog.fabrics, new Map(Object.entries(choices)));
const namesIn = (text: string) => convert(text).geometry.pieces.map(piece => piece.name);

const BAR = '<rect width="100" height="50"/>';
const DISC = '<circle cx="50" cy="50" r="50"/>';
const SQUARE = '<rect width="100" height="100"/>';
const FRAME = 'M0 0h100v100H0zM25 25h50v50H25z';
const bar = rectangle(-5, -2.5, 10, 5);
const square = rectangle(-5, -5, 10, 10);
const frame = subtract(square, rectangle(-2.5, -2.5, 5, 5));
const disc = circle(0, 0, 5);

test.each<[string, string, Region]>([
  [
    'nested transforms',
    svg(
      '<g transform="translate(100)"><g transform="rotate(90)"><rect transform="scale(5 1)" width="10" height="100"/></g></g>',
    ),
    bar,
  ],
  [
    'grouped CSS selectors',
    svg(`<style>.a,.b{fill:none}</style><rect class="b" width="100" height="100"/>${DISC}`),
    disc,
  ],
  [
    'clones',
    svg('<defs><circle id="o" cy="50" r="20"/></defs><use xlink:href="#o" x="20"/><use href="#o" x="80"/>'),
    mirror(circle(3, 0, 2)),
  ],
  ['arcs', svg('<path d="M0 50a50 50 0 01100 0z"/>'), wedge(0, 2.5, 5, 180, 360)],
  [
    'a round-capped stroke',
    svg('<path d="M10 50H90" stroke="red" stroke-width="20" stroke-linecap="round"/>'),
    limb('-4,0,2 4,0'),
  ],
  [
    'a dashed stroke',
    svg('<path d="M0 50H100" stroke="red" stroke-width="20" stroke-dasharray="40 20"/>'),
    mirror(rectangle(1, -1, 4, 2)),
  ],
  [
    'an unfilled outline',
    svg('<circle cx="50" cy="50" r="40" fill="none" stroke="red" stroke-width="20"/>'),
    ring(0, 0, 4, 2),
  ],
  ['the even-odd rule', svg(`<path fill-rule="evenodd" d="${FRAME}"/>`), frame],
  ['the nonzero rule', svg(`<path d="${FRAME}"/>`), square],
  ['a clip', svg(`<clipPath id="c">${DISC}</clipPath><g clip-path="url(#c)">${SQUARE}</g>`), disc],
  [
    'a clip in box units',
    svg(
      `<clipPath id="c" clipPathUnits="objectBoundingBox"><rect width="1" height=".5"/></clipPath><g clip-path="url(#c)">${SQUARE}</g>`,
    ),
    bar,
  ],
  [
    'a mask',
    svg(`<mask id="m"><g fill="#fff">${SQUARE}</g><path d="M25 25h50v50H25z"/></mask><g mask="url(#m)">${SQUARE}</g>`),
    frame,
  ],
  [
    'a mask that goes by shape',
    svg(
      `<mask id="m" style="mask-type:alpha"><g fill="#ddd">${BAR}</g><path d="M0 50h100v50H0z"/></mask><g mask="url(#m)">${DISC}</g>`,
    ),
    disc,
  ],
  [
    'a reference in quotes',
    svg(`<clipPath id="c">${DISC}</clipPath><g style="clip-path: url('#c')">${SQUARE}</g>`),
    disc,
  ],
  ['a stretched page', svg(SQUARE, 'width="200" height="100" viewBox="0 0 100 100" preserveAspectRatio="none"'), bar],
  ['a drawing on a white artboard', svg(`<g fill="white">${SQUARE}</g><circle cx="30" cy="30" r="20"/>`), disc],
  ['a white square and nothing else', svg(`<g fill="white">${SQUARE}</g>`), square],
  [
    'a small line drawing on a large page',
    svg('<circle cx="50" cy="50" r=".6" fill="none" stroke="red" stroke-width=".3"/>'),
    ring(0, 0, 4, 2),
  ],
  ['a shape that runs off the page', svg('<rect x="-80" y="50" width="300" height="300"/>'), bar],
  ['a percentage size', svg(BAR, 'width="100%" height="100%" viewBox="0 0 100 100"'), bar],
  ['a percentage size and no view box', svg('<rect width="600" height="300"/>', 'width="100%"'), bar],
  ['a small drawing in mixed units', svg('<rect width="1in" height="12.7mm"/>', 'width="210mm" height="297mm"'), bar],
  [
    'a DOCTYPE with entities',
    `<?xml version="1.0"?><!DOCTYPE svg PUBLIC "-//W3C//DTD SVG 1.1//EN" "svg11.dtd" [<!ENTITY st0 "fill:none;">]>${svg(`${BAR}<g style="&st0;">${SQUARE}</g>`)}`,
    bar,
  ],
  [
    'hidden layers',
    svg(
      `<style>.h{display:none}</style>${BAR}<g class="h">${DISC}<text>Notes</text></g><g visibility="hidden">${SQUARE}</g><image style="display:none;" href="sketch.png"/><text> </text>`,
    ),
    bar,
  ],
])('reads %s', (_, text, expected) => {
  expect(overlapShare(silhouetteOf(convert(text).geometry.pieces), expected)).toBeGreaterThan(0.985);
});

test.each([
  ['strokes', '<g stroke="#000" stroke-width="12" fill="none"><path d="M65 5 15 70H90"/><path d="M65 0V100"/></g>'],
  ['one stroke', '<path d="M90 70H15L65 8V100" fill="none" stroke="#000" stroke-width="12" fill-rule="evenodd"/>'],
  ['bars wound both ways', '<path d="M58 0h14v100H58z"/><path d="M8 62v14h84V62z"/><path d="M58 0l11 9-50 62-11-9z"/>'],
])('a "4" of %s is one piece with only its true hole', (_, body) => {
  expect(convert(svg(body)).geometry.pieces.map(piece => holesOf(regionOf(piece)).length)).toEqual([1]);
});

test.each([
  ['inkscape:label="Left Wing" id="layer2"', 'left wing'],
  ['id="Left_x20_wing_1_"', 'left wing'],
  ['id="a" data-name="Tête &amp; cou"', 'tête & cou'],
  ['id="Head &amp; neck"', 'head & neck'],
  ['id="Left-wing1" serif:id="Left wing"', 'left wing'],
  ['id="Fish&#226;&#128;&#153;s t&#195;&#170;te"', 'fish’s tête'],
  ['id="Star"', 'star'],
  ['id="Star 1"', 'piece'],
  ['id="text2"', 'piece'],
  ['id="Combined-Shape"', 'piece'],
  [`data-name="${'leaf '.repeat(11)}bud 🌷"`, `${'leaf '.repeat(11)}bud`],
  ['id="uuid-4f2b6c1e-9a3d-4e57-b1c2-0d9e8f7a6b5c"', 'piece'],
  ['id="Layer_x0020_1"', 'piece'],
])('the layer <g %s> names its piece "%s"', (attributes, name) => {
  const { pieces } = convert(svg(`<g ${attributes}><rect id="rect815-3" width="90" height="50"/></g>`)).geometry;
  expect(pieces.map(piece => piece.name)).toEqual([name]);
});

test("the name of a file's only layer is read from the drawing itself", () => {
  expect(namesIn(svg(BAR, 'id="Egg" viewBox="0 0 100 100"'))).toEqual(['egg']);
});

describe('colors', () => {
  const halves = svg(
    '<path id="roof" fill="#c81e1e" d="M0 0h100v50H0z"/><path id="wall" fill="#2f7a35" d="M0 50h100v50H0z"/>',
  );
  const fabricsOf = (text: string, choices?: Record<string, string>) =>
    convert(text, choices).geometry.pieces.map(piece => catalog.fabric(piece.defaultFabricId));

  test('go to like fabrics, unless one is chosen by color or by layer', () => {
    expect(fabricsOf(halves).map(fabric => fabric?.colorFamily)).toEqual(['Red', 'Green']);
    expect(fabricsOf(halves, { '#c81e1e': 'navy', wall: 'tan' }).map(fabric => fabric?.id)).toEqual(['navy', 'tan']);
  });

  test('a gradient is its mean, and a see-through shape takes on what is under it', () => {
    const gradient =
      '<linearGradient id="g"><stop stop-color="#f00"/><stop offset="1" stop-color="#00f"/></linearGradient>';
    const { matches } = convert(svg(`${gradient}<g fill="url(#g)">${SQUARE}</g><g opacity=".5">${BAR}</g>`));
    expect([...matches.keys()]).toEqual(['#800080', '#400040']);
  });

  const colorsIn = (body: string) => [...convert(svg(body)).matches.keys()];

  test.each([
    ['fill="#808080" style="fill:#808080;fill:color(display-p3 0.502 0.502 0.502)"', '#808080'],
    ['fill="var(--fill-0, #D92020)"', '#d92020'],
    ['style="fill:#d92020 icc-color(FOGRA39, 0, 0.9, 0.9, 0)"', '#d92020'],
    ['class="red"', '#ff0000'],
  ])('<g %s> is %s', (attributes, color) => {
    expect(colorsIn(`<style>.red{fill:hwb(0 0% 0%)}</style><g ${attributes}>${DISC}</g>`)).toEqual([color]);
  });

  test('a pattern is the mean of what shows of it', () => {
    const tile = '<path fill="#f00" d="M0 0h10v10H0z"/><path d="M0 0h10v1H0z"/><path d="M0 5h10v1H0z"/>';
    const stripes = `<pattern id="p" width="10" height="10" patternUnits="userSpaceOnUse">${tile}</pattern>`;
    expect(colorsIn(`${stripes}<g fill="url(#p)">${DISC}</g>`)).toEqual(['#cc0000']);
  });

  test('each shape of a multiplied layer darkens the picture beneath', () => {
    const shadows = `<g fill="#333">${BAR}</g><circle fill="#ccc" cx="50" cy="25" r="9"/>`;
    const picture = `<g fill="#ff0">${SQUARE}</g><g style="mix-blend-mode:multiply">${shadows}</g>`;
    expect(colorsIn(picture)).toEqual(['#ffff00', '#333300', '#cccc00']);
  });

  test("a screen's pure blue stays blue", () => {
    expect(fabricsOf(svg(`<g fill="#00f">${DISC}</g>`)).map(fabric => fabric?.colorFamily)).toEqual(['Blue']);
  });

  test('a highlight keeps a lighter fabric than the shade around it', () => {
    const body = `<g id="body" fill="#a56b60">${DISC}</g>`;
    const shine = '<circle id="shine" fill="#ae7b73" cx="40" cy="40" r="9"/>';
    const [around, highlight] = fabricsOf(svg(body + shine)).map(fabric => lab65(fabric?.color)?.l ?? NaN);
    expect(highlight).toBeGreaterThan(around ?? NaN);
  });

  test('glass goes under what is seen through it, and a faint tint is left out', () => {
    const fish = '<circle id="fish" fill="orange" cx="50" cy="50" r="20"/>';
    const glass = (opacity: number) => `<g id="glass" fill="blue" opacity="${opacity}">${DISC}</g>`;
    expect(namesIn(svg(fish + glass(0.3)))).toEqual(['glass', 'fish']);
    expect(namesIn(svg(fish + glass(0.1)))).toEqual(['glass', 'fish']);
    expect(namesIn(svg(`<g id="wall">${SQUARE}</g>${glass(0.1)}`))).toEqual(['wall']);
  });

  test.each([
    ['across a hairline gap', 'M0 50.2h100V100H0z'],
    ['beside a deep overlap', 'M0 50h30V30h70v70H0z'],
  ])('a join %s gets an underlap', (_, wall) => {
    const { pieces } = convert(svg(`${BAR}<path fill="red" d="${wall}"/>`)).geometry;
    expect(pieces.map(piece => regionContains(regionOf(piece), { x: -4, y: 1 / 8 }))).toEqual([true, true]);
  });

  test('an outline painted behind its fill leaves the fill whole', () => {
    const sun = '<circle cx="50" cy="50" r="40" fill="gold" stroke="red" stroke-width="20" paint-order="stroke"/>';
    const [, fill = []] = convert(svg(sun)).geometry.pieces.map(regionOf);
    expect(overlapShare(fill, circle(0, 0, 4))).toBeGreaterThan(0.985);
  });

  test('pieces that only abut get an underlap, and the picture stays the same', () => {
    const { geometry, notes } = convert(halves);
    const [roof = [], wall = []] = geometry.pieces.map(regionOf);
    expect(regionArea(intersect(roof, wall))).toBeGreaterThan(10 / 8);
    expect(regionBounds(wall).top).toBeCloseTo(0, 1);
    expect(overlapShare(unite(roof, wall), square)).toBeGreaterThan(0.99);
    expect(notes).toEqual([expect.stringContaining('underlap')]);
  });

  test('an outlined shape becomes two solid pieces', () => {
    const { pieces } = convert(svg('<circle id="sun" cx="50" cy="50" r="45" fill="gold" stroke="red"/>')).geometry;
    expect(pieces.map(piece => [piece.name, regionOf(piece).length])).toEqual([
      ['sun outline', 1],
      ['sun', 1],
    ]);
  });
});

test('says what it left out and repaired', () => {
  const lines =
    '<path d="M0 9H90" stroke="red" stroke-width=".1"/><path id="vein" d="M5 20H90" stroke="red" stroke-width=".7"/>';
  const { notes, geometry } = convert(
    svg(`<g id="leaf">${BAR}</g>${lines}<path id="speck" fill="#fff" d="M9 40h9v.3H9z"/><use href="other.svg#bug"/>`),
  );
  expect(notes).toEqual([
    'left out a shape that is in another file',
    'left out a hairline',
    'widened a thin line to ⅛ in',
    'left out a part of "speck" that is too small to cut',
  ]);
  expect(cuttabilityProblems(geometry)).toEqual([]);
});

test.each([
  ['style="transform:rotate(45deg)"', 'ignored a CSS transform'],
  ['style="--leaf:green"', 'ignored a CSS variable'],
  ['vector-effect="non-scaling-stroke"', 'ignored a line width that does not scale'],
  ['style="fill:context-stroke"', "ignored an arrowhead's color"],
  ['style="mix-blend-mode:hue"', 'ignored the blend mode "hue"'],
  ['data-name="T\uFFFDte"', 'could not read the name'],
])('of <g %s> says that it %s', (attributes, note) => {
  const { notes } = convert(svg(`<g id="leaf" style="text-transform:none"><g ${attributes}>${DISC}</g></g>`));
  expect(notes).toEqual([expect.stringContaining(note)]);
});

test("a library motif's own SVG comes back with the same pieces", () => {
  const poppy = catalog.motif('poppy');
  if (!poppy) throw new Error('The poppy is missing');
  const { pieces } = convertSvg(motifSvg(poppy, catalog), poppy.heightIn, catalog.fabrics).geometry;
  expect(pieces.map(piece => piece.name)).toEqual(poppy.pieces.map(piece => piece.name));
  expect(overlapShare(silhouetteOf(pieces), silhouetteOf(poppy.pieces))).toBeGreaterThan(0.98);
});

const clones = [1, 2, 3, 4, 5, 6].map(level => `<g id="c${level}">${`<use href="#c${level - 1}"/>`.repeat(10)}</g>`);

test.each([
  ['live text', svg(`${BAR}<text y="20"><tspan>Hello</tspan></text>`), /live text.*Create Outlines/],
  ['a text box', svg(`${BAR}<foreignObject width="50" height="9"><p>Hello</p></foreignObject>`), /live text/],
  [
    'a linked photo',
    svg(`${BAR}<image width="9" height="9" xlink:href="photo.png"/>`, 'fill="none" viewBox="0 0 99 99"'),
    /photo.*Trace/,
  ],
  [
    'a photo as a fill',
    svg(
      `<defs><image id="i" width="9" height="9" href="data:image/png;base64,AAAA"/></defs><pattern id="p" width="1" height="1"><use href="#i"/></pattern><g fill="url(#p)">${BAR}</g>`,
    ),
    /photo/,
  ],
  ['no shapes', svg('<g/>'), /no shapes.*visible layer/],
  ['only hairlines', svg('<path d="M0 0 99 99" stroke="red" stroke-width=".1"/>'), /too thin.*bolder/],
  ['a file cut short', svg(BAR).slice(0, -12), /not a readable SVG.*Save it again/],
  ['an empty file', '', /not a readable SVG/],
  ['a web page', '<html><body/></html>', /does not start with <svg>/],
  ['a million clones', svg(`<rect id="c0" width="9" height="9"/>${clones.join('')}`), /over 2,000 shapes.*Simplify/],
  ['a clone of itself', svg(`<g id="g">${BAR}<use href="#g"/></g>`), /over 2,000 shapes/],
  ['groups without end', svg(`${'<g>'.repeat(500)}${BAR}${'</g>'.repeat(500)}`), /nested/],
])('refuses %s, with the cause and the cure', (_, text, message) => {
  expect(() => convert(text)).toThrow(message);
});
