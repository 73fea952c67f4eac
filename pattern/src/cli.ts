import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { counted, wordList } from '@pressleaf/core';
import { matSchema, paperSchema, type Mat, type Paper } from '@pressleaf/core/api';
import type { MaterialLine } from '@pressleaf/core/yardage';
import { failCommand, serverCatalog, userPath } from '@pressleaf/library';
import { InvalidArgumentError, program } from 'commander';
import { MissingArtworkError } from './artwork';
import { generateCopyShopFile } from './copyShop';
import { generateMatFiles } from './cutFiles/matFiles';
import { generatePattern } from './generatePattern';
import { readDesignFile, readPicturesBeside } from './readDesignFile';

function parsePaper(text: string): Paper {
  const { data } = paperSchema.safeParse(text.toLowerCase());
  if (!data) throw new InvalidArgumentError('Choose letter or a4.');
  return data;
}

function parseMat(text: string): Mat {
  const { data } = matSchema.safeParse(text.replace(/\s*[x×]\s*/i, 'x'));
  if (!data) throw new InvalidArgumentError('Choose 12x12 or 12x24.');
  return data;
}

const materialsRow = ({ fabric, look, ...line }: MaterialLine): object => ({
  ...line,
  name: look?.name,
  manufacturer: fabric?.manufacturer,
  sku: fabric?.sku,
});

interface Options {
  readonly out: string;
  readonly paper: Paper;
  readonly wholeShapes?: boolean;
  readonly mat?: Mat;
  readonly copyShop?: boolean;
}

async function writePattern(file: string, { out, mat, copyShop, ...choices }: Options): Promise<void> {
  const design = await readDesignFile(userPath(file));
  const pictures = readPicturesBeside(userPath(file), design);
  for (const { name, pictureId } of design.ownFabrics.filter(fabric => !pictures.has(fabric.pictureId))) {
    console.log(`${JSON.stringify(name)} is drawn in flat color, since ${pictureId}.jpg is not beside the design.`);
  }
  const request = { ...choices, design, catalog: { ...serverCatalog(process.env.DATA_DIR), pictures } };
  const pattern = await generatePattern(request);
  const files = {
    'pattern.pdf': pattern.pdf,
    'cut-files.zip': pattern.cutFiles,
    'materials.json': `${JSON.stringify(pattern.materials.lines.map(materialsRow), null, 2)}\n`,
    ...(mat && { 'mat-files.zip': (await generateMatFiles(request, mat)).zip }),
    ...(copyShop && { 'copy-shop.pdf': await generateCopyShopFile(request) }),
  };
  await mkdir(userPath(out), { recursive: true });
  for (const [name, content] of Object.entries(files)) await writeFile(join(userPath(out), name), content);
  console.log(`Wrote ${wordList(Object.keys(files))} to ${userPath(out)}`);
  console.log(
    `The pattern has ${counted(pattern.pageCount, 'page')} and takes ${counted(pattern.fusibleSheets, 'fusible sheet')}.`,
  );
}

program
  .name('npm run pattern --')
  .description('Makes the pattern for a design. With DATA_DIR set, it also knows that server’s published artwork.')
  .argument('<design.json>', 'a design document')
  .requiredOption('--out <dir>', 'the folder to write to')
  .option('--paper <paper>', 'letter or a4', parsePaper, 'letter')
  .option('--whole-shapes', 'leave pieces as drawn, with the cloth that other pieces hide')
  .option('--mat <size>', 'also write an SVG and a DXF for each 12x12 or 12x24 mat, and their key', parseMat)
  .option('--copy-shop', 'also write both guides untiled: 36 in wide, or A0 with --paper a4')
  .showHelpAfterError()
  .action(writePattern)
  .parseAsync()
  .catch((error: unknown) => {
    failCommand(error);
    if (error instanceof MissingArtworkError && !process.env.DATA_DIR) {
      console.error('If it was published on a server, set DATA_DIR to that server’s data folder.');
    }
  });
