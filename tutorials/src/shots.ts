import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { loadImage } from '@napi-rs/canvas';
import { RECORDING_DIR, RECORDING_FILE, type Shot } from './recording';
import type { Supplies } from './stage/Stage';

/** The latest recording of the app. It is not committed, so a fresh clone makes one first. */
export async function loadShots(): Promise<Supplies['shots']> {
  if (!existsSync(RECORDING_FILE)) {
    execSync('npm run pictures -- firstQuilt', { cwd: join(__dirname, '../..'), stdio: 'inherit' });
  }
  const shots = JSON.parse(await readFile(RECORDING_FILE, 'utf8')) as Shot[];
  return Promise.all(shots.map(async shot => ({ ...shot, image: await loadImage(join(RECORDING_DIR, shot.file)) })));
}
