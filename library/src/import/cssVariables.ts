import parseValue from 'postcss-value-parser';
import type { Declaration } from './styleSheets';

/** The value of each CSS variable at one place in the drawing. */
export type Variables = (name: string) => string | undefined;

export const NO_VARIABLES: Variables = () => undefined;

/** Variables that each repeat the last can double in length without end. */
const LONGEST_VALUE = 1000;

/** Undefined if it names a variable that has neither a value nor a fallback. */
export function withVariables(css: string, variables: Variables): string | undefined {
  if (!/var\(/i.test(css)) return css;
  const values: (string | undefined)[] = [];
  const text = parseValue.stringify(parseValue(css).nodes, node => {
    if (node.type !== 'function' || node.value.toLowerCase() !== 'var') return undefined;
    const [name, comma, ...fallback] = node.nodes;
    const value = variables(name?.value ?? '') ?? (comma && withVariables(parseValue.stringify(fallback), variables));
    values.push(value);
    return value ?? '';
  });
  return values.includes(undefined) || text.length > LONGEST_VALUE ? undefined : text;
}

/** The variables that an element declares, over those that it inherits. */
export function variablesOf(declarations: readonly Declaration[], inherited: Variables): Variables {
  const own = new Map(declarations.filter(({ prop }) => prop.startsWith('--')).map(({ prop, value }) => [prop, value]));
  if (own.size === 0) return inherited;
  const resolved = new Map<string, string | undefined>();
  const variables: Variables = name => {
    const written = own.get(name);
    if (written === undefined) return inherited(name);
    if (!resolved.has(name)) {
      // A variable that depends on itself finds no value.
      resolved.set(name, undefined);
      resolved.set(name, withVariables(written, variables));
    }
    return resolved.get(name);
  };
  return variables;
}
