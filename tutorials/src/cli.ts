import { join } from 'node:path';
import type { Canvas } from '@napi-rs/canvas';
import { failCommand, userPath, writeWhole } from '@pressleaf/library';
import { Argument, program } from 'commander';
import { encode, requireFfmpeg } from './encode';
import { drawPoster, framesOf, heightOf } from './frames';
import { LESSONS } from './lessons';
import { firstQuilt } from './lessons/firstQuilt';
import { listingOf, VIDEOS_DIR } from './shipped';
import { loadShots } from './shots';
import { SHOWN, SHOWN_FILE } from './shown';
import { drawStoryboard } from './storyboard';
import { loadSupplies } from './supplies';

const saveJpeg = async (file: string, canvas: Canvas): Promise<void> =>
  writeWhole(file, await canvas.encode('jpeg', 82));

const saveJson = (file: string, value: unknown): Promise<void> =>
  writeWhole(file, `${JSON.stringify(value, null, 2)}\n`);

async function make(ids: string[], { stills }: { stills?: string }): Promise<void> {
  if (!stills) requireFfmpeg();
  const folder = stills ? userPath(stills) : VIDEOS_DIR;
  const lessons = LESSONS.filter(({ id }) => ids.length === 0 || ids.includes(id));
  const supplies = await loadSupplies(lessons.includes(firstQuilt) ? await loadShots() : []);
  for (const lesson of lessons) {
    const { file, poster, durationSec } = listingOf(lesson);
    if (stills) await saveJpeg(join(folder, `${lesson.id}-scenes.jpg`), drawStoryboard(supplies, lesson));
    else await encode(framesOf(supplies, lesson), heightOf(lesson), join(folder, file));
    await saveJpeg(join(folder, poster), drawPoster(supplies, lesson));
    console.log(`${lesson.title}: ${durationSec} s`);
  }
  if (!stills) await saveJson(join(folder, 'videos.json'), LESSONS.map(listingOf));
  if (!stills && lessons.length === LESSONS.length) await saveJson(SHOWN_FILE, SHOWN);
  console.log(`Wrote to ${folder}`);
}

program
  .name('npm run tutorials --')
  .description('Remakes the tutorial videos that the server ships.')
  .addArgument(new Argument('[ids...]', 'only these').choices(LESSONS.map(lesson => lesson.id)))
  .option('--stills <folder>', 'write stills of every scene there instead, which needs no ffmpeg')
  .action(make)
  .parseAsync()
  .catch(failCommand);
