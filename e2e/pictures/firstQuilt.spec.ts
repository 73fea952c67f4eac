import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { plus } from '../support/editorFixtures';
import { motifTile, swatches } from '../support/pickers';
import { expect, test, WEBP } from './camera';
import { Recorder } from './Recorder';

// The captions for these steps are in tutorials/src/lessons/firstQuilt.ts.

const MANUAL_DIR = path.resolve(__dirname, '../../docs/images/first-quilt');
const MANUAL_PICTURES = [
  ['start', 'name', 'lastTouch'],
  ['motif', 'addFox', 'lastTouch'],
  ['place', 'sizeFox', 'result'],
  ['fabric', 'sky', 'lastTouch'],
  ['border', 'border', 'result'],
  ['pattern', 'pattern', 'result'],
] as const;

test('the first quilt tutorial', async ({ phone, editor }) => {
  const recorder = new Recorder(phone.page, editor.fingers);
  const tap = async (...buttons: string[]) => {
    for (const button of buttons) await recorder.tap(phone.button(button));
  };
  const search = async (box: string, words: string) => {
    await recorder.tap(phone.button(box).or(phone.field(box)));
    await phone.field(box).fill(words);
    await phone.field(box).press('Enter');
  };
  const addMotif = async (words: string, title: string) => {
    await tap('Motifs');
    await search('Search motifs', words);
    await recorder.tap(motifTile(phone, title));
    await expect(editor.selection).toHaveText(title);
  };
  const dragHandle = async (kind: 'Move' | 'Resize', across: number, down: number) => {
    const handle = await editor.handle(kind);
    await recorder.drag(handle, plus(handle, across, down));
  };
  const dragFromCenter = async (x: number, y: number) =>
    recorder.drag(await editor.onScreen({ x: 10, y: 10 }), await editor.onScreen({ x, y }));
  await phone.signIn({ gems: 1 });

  await recorder.step('newDesign', () => tap('New Design'));
  await recorder.step('name', async () => {
    await recorder.type(phone.field('Name'), (editor.name = 'My Fox'));
    await tap('Start designing');
    await expect(editor.quilt).toBeVisible();
  });
  await recorder.step('addHills', () => addMotif('hills', 'Rolling Hills'));
  await recorder.step('moveHills', () => dragFromCenter(10, 14.6));
  await recorder.step('addFox', () => addMotif('fox', 'Red Fox'));
  await recorder.step('sizeFox', async () => {
    await dragHandle('Resize', -16, -26);
    await dragFromCenter(7, 12.6);
  });
  await recorder.step('addSun', async () => {
    await addMotif('sun', 'Setting Sun');
    await dragFromCenter(15, 4.6);
  });
  await recorder.step('sky', async () => {
    await recorder.tap(await editor.onScreen({ x: 3, y: 4 }));
    await tap('Fabric');
    await search('Search fabrics', 'sky blue');
    await recorder.tap(swatches(phone).nth(3));
    await recorder.tap(swatches(phone).nth(2));
    await tap('Done');
  });
  await recorder.step('border', () => tap('Borders', 'Add border', 'Done'));
  await recorder.step('undo', () => tap('Undo', 'Redo'));
  await recorder.step('info', () => recorder.tap(editor.infoBox));
  await recorder.step('pattern', async () => {
    await tap('Close', 'Generate Pattern');
    await expect(phone.text(/^(Easy|Intermediate|Advanced)$/)).toBeVisible({ timeout: 90_000 });
  });
  await recorder.save();

  await mkdir(MANUAL_DIR, { recursive: true });
  for (const [name, step, moment] of MANUAL_PICTURES) {
    await sharp(recorder.pictureOf(step, moment))
      .webp(WEBP)
      .toFile(path.join(MANUAL_DIR, `${name}.webp`));
  }
});
