import { readFileSync } from 'node:fs';

export function sourcesOf(mapFile: string): string[] {
  const map: { sources: string[] } = JSON.parse(readFileSync(mapFile, 'utf8'));
  return map.sources;
}
