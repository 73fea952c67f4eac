import { cuttabilityProblems, holesOf, type Region } from '@pressleaf/core';
import { motifSvg } from '../src';
import { convertSvg } from '../src/import/convertSvg';
import { circle, limb, mirror, rectangle, ring, subtract, wedge } from '../src/kit';
import { overlapShare, regionOf, silhouetteOf } from './support/shapes';
import { BAR, catalog, convert, DISC, namesIn, SQUARE, svg } from './support/svgFiles';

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
