import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made: string[] = [];

afterAll(() => made.forEach(dir => fs.rmSync(dir, { recursive: true })));

/** A new folder that is removed after the file's tests. */
export function scratchFolder() {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'pressleaf-library-'));
  made.push(dir);
  return dir;
}

export function writeScratch(file: string, content: string | Buffer) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
}
