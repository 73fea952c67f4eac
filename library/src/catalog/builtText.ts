import fs from 'node:fs';

/** One item a line, so that diffs stay readable. */
export const listText = (items: readonly unknown[]): string =>
  `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]\n`;

export function mapText(map: ReadonlyMap<string, unknown>): string {
  const lines = [...map.keys()].sort().map(key => `${JSON.stringify(key)}:${JSON.stringify(map.get(key))}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Whichever line endings Git checked out. */
export const hasText = (file: string, text: string): boolean =>
  fs.existsSync(file) && fs.readFileSync(file, 'utf8').replaceAll('\r', '') === text;
