// resvg knows the CSS of SVG 1.1, and silently paints black or skips whatever is newer.
import parseValue from 'postcss-value-parser';
import { plainColor } from './cssColors';
import { NO_VARIABLES, variablesOf, withVariables, type Variables } from './cssVariables';
import { cascadeOf, type Declaration } from './styleSheets';
import { elementsById, isLink, originalOf, type XmlElement } from './xml';

type Note = (text: string) => void;

const PAINT = /^(fill|stroke|(stop-)?color)$/;
const PAINT_WORDS = ['none', 'inherit', 'currentColor', 'context-fill', 'context-stroke'];
const STYLED_ATTRIBUTE = /^((fill|stroke|stop|marker).*|color|opacity|clip-path|mask|filter|display|visibility)$/;

/** What has no older spelling. */
const IGNORED = {
  'a CSS transform': /(?<![\w-])(transform|translate|rotate|scale)\s*:(?!\s*none)|transform-origin/,
  'a line width that does not scale': /non-scaling-stroke/,
  "an arrowhead's color or direction": /context-(fill|stroke)|auto-start-reverse/,
};

/** resvg takes no quotes around a reference. Undefined for anything else. */
function plainReference(node: parseValue.Node): string | undefined {
  const target = node.type === 'function' && node.value === 'url' ? node.nodes[0]?.value : undefined;
  return target?.startsWith('#') ? `url(${target})` : undefined;
}

function plainPaint(node: parseValue.Node): string | undefined {
  const name = node.value.toLowerCase();
  // A printer's color follows the screen color that stands for it.
  if (['space', 'comment'].includes(node.type) || name === 'icc-color') return ' ';
  if (node.type === 'function' && name === 'light-dark') return node.nodes[0] && plainPaint(node.nodes[0]);
  return (
    plainReference(node) ??
    PAINT_WORDS.find(word => word.toLowerCase() === name) ??
    plainColor(parseValue.stringify(node))
  );
}

/** Undefined for a value that a browser would pass over. */
function plainValue(prop: string, written: string, variables: Variables, note: Note): string | undefined {
  const css = withVariables(written, variables);
  if (css === undefined) note(`found no value for "${written}", so compare the preview with the drawing`);
  if (css === undefined || css === 'unset') return 'inherit';
  const { nodes } = parseValue(css);
  if (!PAINT.test(prop)) return parseValue.stringify(nodes, plainReference);
  const parts = nodes.map(plainPaint);
  if (!parts.includes(undefined)) return parts.join('').trim() || undefined;
  note(`could not read the color "${css}", so compare the preview with the drawing`);
  return undefined;
}

function plainAttributes(
  element: XmlElement,
  declarations: readonly Declaration[],
  variables: Variables,
  note: Note,
): XmlElement['attributes'] {
  const styles = new Map<string, string>();
  for (const { prop, value } of declarations.filter(({ prop: name }) => !name.startsWith('--'))) {
    const plain = plainValue(prop.toLowerCase(), value, variables, note);
    if (plain) styles.set(prop.toLowerCase(), plain);
  }
  // Inkscape saves a hairline as a line that is one pixel wide at any zoom.
  if (styles.get('-inkscape-stroke') === 'hairline') styles.set('stroke-width', '0.001').delete('vector-effect');
  const style = [...styles].map(pair => pair.join(':')).join(';');

  const attributes = Object.entries<string | undefined>({ ...element.attributes, style }).flatMap(
    ([name, value = '']) => {
      const plain = STYLED_ATTRIBUTE.test(name) ? plainValue(name, value, variables, note) : value;
      return plain === undefined ? [] : [[name, plain] as const];
    },
  );
  const written = attributes.flat().join(' ');
  for (const [what, sign] of Object.entries(IGNORED)) {
    if (sign.test(written)) note(`ignored ${what}, so compare the preview with the drawing`);
  }
  return Object.fromEntries(attributes);
}

/** The drawing with no style sheets or variables: each element has its own styles, spelled as resvg reads them. */
export function withPlainStyles(root: XmlElement, note: Note): XmlElement {
  const declarationsOf = cascadeOf(root, note);
  const byId = elementsById(root);
  const copies: XmlElement[] = [];

  const styled = (element: XmlElement, inherited: Variables): XmlElement => {
    const declarations = declarationsOf(element);
    const variables = variablesOf(declarations, inherited);
    const attributes = plainAttributes(element, declarations, variables, note);
    const original = variables === NO_VARIABLES ? undefined : originalOf(element, byId);
    if (original) {
      // A clone takes the variables of the place where it stands, so it needs a copy of its own.
      const copy = styled(original, variables);
      copy.attributes.id = `pressleaf-clone-${copies.push(copy)}`;
      for (const link of Object.keys(attributes).filter(isLink)) attributes[link] = `#${copy.attributes.id}`;
    }
    const children = element.children.filter(({ name }) => name !== 'style').map(child => styled(child, variables));
    return { ...element, attributes, children };
  };

  const plain = styled(root, NO_VARIABLES);
  plain.children.push({ name: 'defs', attributes: {}, children: copies, text: '' });
  return plain;
}
