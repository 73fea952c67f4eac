// resvg knows the CSS of SVG 1.1, and silently paints black or skips whatever is newer.
import { formatRgb } from 'culori';
import parseValue from 'postcss-value-parser';
import type { XmlElement } from './xml';

const NEWER_COLORS = ['color', 'hwb', 'lab', 'lch', 'oklab', 'oklch'];
const STYLED_ATTRIBUTE = /^(style|fill|stroke|(stop-)?color|clip-path|mask|filter|marker.*)$/;

/** What has no older spelling. */
const IGNORED = {
  'a CSS transform': /(?<![\w-])(transform|translate|rotate|scale)\s*:(?!\s*none)|transform-origin/,
  'a CSS variable': /--[\w-]+\s*:/,
  'a line width that does not scale': /non-scaling-stroke/,
  "an arrowhead's color or direction": /context-(fill|stroke)|auto-start-reverse/,
};

/** Undefined leaves the node as it is written. */
function olderSpelling(node: parseValue.Node): string | undefined {
  if (node.type !== 'function') return undefined;
  const { value: name, nodes } = node;
  if (name === 'url') return nodes[0]?.value.startsWith('#') ? `url(${nodes[0].value})` : undefined;
  // A printer's color follows the screen color that stands for it.
  if (name === 'icc-color') return '';
  if (name === 'var') return parseValue.stringify(nodes.slice(2), olderSpelling);
  return NEWER_COLORS.includes(name) ? formatRgb(parseValue.stringify(node)) : undefined;
}

const plainCss = (css: string): string => parseValue.stringify(parseValue(css).nodes, olderSpelling);

/** The element with its own styles spelled as resvg reads them. Its children are left alone. */
export function withPlainStyles(element: XmlElement, note: (text: string) => void): XmlElement {
  const entries = Object.entries(element.attributes);
  const sheet = element.name === 'style' ? element.text : '';
  const written = [sheet, ...entries.flat()].join(' ');
  for (const [what, sign] of Object.entries(IGNORED)) {
    if (sign.test(written)) note(`ignored ${what}, so compare the preview with the drawing`);
  }
  const attributes = entries.map(([name, value = '']) => [name, STYLED_ATTRIBUTE.test(name) ? plainCss(value) : value]);
  return { ...element, attributes: Object.fromEntries(attributes), text: sheet ? plainCss(sheet) : element.text };
}
