import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { writeWhole } from '../src/writeWhole';
import { scratchFolder } from './support/scratch';

test('a write that fails partway leaves the old file, and nothing beside it', async () => {
  const file = path.join(scratchFolder(), 'new', 'motif.json');
  await writeWhole(file, 'old');
  function* cutShort() {
    yield 'half of the n';
    throw new Error('No space left');
  }
  await expect(writeWhole(file, Readable.from(cutShort()))).rejects.toThrow('No space left');
  expect(fs.readFileSync(file, 'utf8')).toBe('old');
  expect(fs.readdirSync(path.dirname(file))).toEqual(['motif.json']);
});
