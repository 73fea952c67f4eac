import { intersect, regionArea, regionBounds, regionContains } from '@pressleaf/core';
import { lab65 } from 'culori';
import { circle, rectangle, unite } from '../src/kit';
import { overlapShare, regionOf } from './support/shapes';
import { BAR, catalog, convert, DISC, namesIn, SQUARE, svg } from './support/svgFiles';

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
    expect(overlapShare(unite(roof, wall), rectangle(-5, -5, 10, 10))).toBeGreaterThan(0.99);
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
