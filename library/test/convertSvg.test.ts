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
  convertSvg(text, 10, catalog.fabrics, new Map(Object.entries(choices)))[0];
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
    ['fill="hsl(0.5turn 100% 25%)"', '#008080'],
    ['fill="hsl(120deg, 100%, 20%)"', '#006600'],
    ['fill="rgb(203.6,51.2,0)"', '#cc3300'],
    ['fill="RGB(80% 20% 0% / 100%)"', '#cc3300'],
    ['fill="#c30f"', '#cc3300'],
    ['fill="RebeccaPurple"', '#663399'],
    ['fill="color-mix(in srgb, #c00, #006)"', '#660033'],
    ['fill="rgb(from #c30 g r calc(b + 17))"', '#33cc11'],
    ['fill="light-dark(#c30, white)"', '#cc3300'],
    ['color="#c30" fill="currentcolor"', '#cc3300'],
    ['style="FILL: #c30 !important; fill: blue"', '#cc3300'],
    ['style="fill:#c30;fill:no-such-color"', '#cc3300'],
  ])('<g %s> is %s', (attributes, color) => {
    expect(colorsIn(`<style>.red{fill:hwb(0 0% 0%)}</style><g ${attributes}>${DISC}</g>`)).toEqual([color]);
  });

  test.each([
    ['on the root', ':root{--coat:#c30} circle{fill:var(--coat, blue)}'],
    ['by the nearer group', 'svg{--coat:blue} .fox{--coat:#c30} circle{fill:var(--coat)}'],
    ['by the more specific rule', '#fox{--coat:#c30} g.fox{--coat:blue} g > *{fill:var(--coat)}'],
    ['from other variables', 'g{fill:var(--coat);--coat:rgb(var(--rgb));--rgb:204 51 0}'],
    ['for a light screen', 'g{--coat:#c30;fill:var(--coat)} @media (prefers-color-scheme:dark){g{--coat:blue}}'],
  ])('a variable set %s has its value', (_, sheet) => {
    expect(colorsIn(`<style>${sheet}</style><g id="fox" class="fox">${DISC}</g>`)).toEqual(['#cc3300']);
  });

  test('each clone takes its own variables', () => {
    const berry = '<defs><circle id="b" cy="50" r="20" fill="var(--skin)"/></defs>';
    const pair = `${berry}<use id="cherry" href="#b" x="20" style="--skin:#c00"/><use href="#b" x="80" style="--skin:#00c"/>`;
    expect([colorsIn(pair), namesIn(svg(pair))]).toEqual([
      ['#cc0000', '#0000cc'],
      ['cherry', 'piece'],
    ]);
  });

  const RED_THEN_BLUE = '<stop offset=".5" stop-color="#f00"/><stop offset=".5" stop-color="#00f"/>';
  const shaded = `<g fill="url(#g)">${SQUARE}</g>`;
  test.each([
    ['a glint', 'radialGradient', 'gradientUnits="userSpaceOnUse" cx="25" cy="25" r="4"', shaded, '#0000ff'],
    ['a wide glow', 'radialGradient', 'r="2" fx=".4"', shaded, '#ff0000'],
    ['a squeezed one', 'linearGradient', 'gradientTransform="scale(.5)"', shaded, '#4000bf'],
    ['a mirrored one', 'linearGradient', 'x1="1.5" x2="2.5" spreadMethod="reflect"', shaded, '#0000ff'],
    ['a half-covered one', 'linearGradient', 'x2="0" y2="1"', shaded + BAR, '#0000ff'],
    ['one half off the page', 'linearGradient', '', `<g transform="translate(50)">${shaded}</g>`, '#ff0000'],
    [
      'a line',
      'linearGradient',
      'gradientUnits="userSpaceOnUse" x2="400"',
      '<path d="M0 50H100" stroke="url(#g)" stroke-width="9"/>',
      '#ff0000',
    ],
  ])('a gradient counts only what shows of %s', (_, kind, attributes, body, color) => {
    expect(colorsIn(`<${kind} id="g" ${attributes}>${RED_THEN_BLUE}</${kind}>${body}`)[0]).toBe(color);
  });

  test.each(['#ee0', 'yellow', '#ff6', '#dd2'])("a screen's lemon, %s, stays yellow", color => {
    expect(fabricsOf(svg(`<g fill="${color}">${DISC}</g>`)).map(fabric => fabric?.colorFamily)).toEqual(['Yellow']);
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

describe('in a file made for a cutter', () => {
  const cuts = (body: string) => svg(`<g fill="none" stroke="red" stroke-width=".05">${body}</g>`);
  const HOLE = '<rect x="25" y="25" width="50" height="50"/>';
  const small = (body: string) => `<g transform="scale(.5)">${body}</g>`;

  test.each([
    ['a closed hairline', DISC, disc],
    ['a line that ends where it began', '<polyline points="0 0 100 0 100 50 0 50 0 0"/>', bar],
    ['a loop within one path', `<path d="${FRAME}"/>`, frame],
    ['a loop within another path', small(HOLE + SQUARE), frame],
    ['a shape with a score line', `${BAR}<path d="M0 60Q50 99 90 60"/>`, bar],
    ['a shape on a white page', `<g fill="#fff" stroke="none">${SQUARE}</g>${DISC}`, disc],
    ['a shape on an outlined mat', SQUARE + small(DISC), disc],
    [
      "Inkscape's hairline",
      `<g style="stroke-width:1px;vector-effect:non-scaling-stroke;-inkscape-stroke:hairline">${DISC}</g>`,
      disc,
    ],
  ])('%s gives one piece', (_, body, expected) => {
    const { pieces } = convert(cuts(body)).geometry;
    expect(pieces).toHaveLength(1);
    expect(overlapShare(silhouetteOf(pieces), expected)).toBeGreaterThan(0.985);
  });

  test('an inner line with its own name is a piece on top', () => {
    expect(namesIn(cuts(`<g id="pane">${HOLE}</g><g id="porthole">${DISC}</g>`))).toEqual(['porthole', 'pane']);
  });
});

test('each Inkscape page that has a drawing is converted, and a shape on none is mentioned', () => {
  const page = (x: number, label = '') =>
    `<inkscape:page x="${x}" y="0" width="100" height="100" inkscape:label="${label}"/>`;
  const at = (x: number, body: string) => `<g transform="translate(${x})">${body}</g>`;
  const text = svg(page(0) + page(110) + page(220, 'Brick') + DISC + at(220, BAR) + at(400, DISC));
  const pages = convertSvg(text, 10, catalog.fabrics);
  expect(pages).toMatchObject([
    { pageName: '1', geometry: { widthIn: 10, heightIn: 10 } },
    { pageName: 'Brick', geometry: { widthIn: 10, heightIn: 5 } },
  ]);
  expect(pages[0].notes).toContain('left out what lies beside the page');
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
  ['fill="var(--leaf)"', 'found no value for "var(--leaf)"'],
  ['style="--a:var(--b);--b:var(--a);fill:var(--a)"', 'found no value'],
  ['fill="leafy"', 'could not read the color "leafy"'],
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
  const { pieces } = convertSvg(motifSvg(poppy, catalog), poppy.heightIn, catalog.fabrics)[0].geometry;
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
