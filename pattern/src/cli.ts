import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { paperSchema, type Paper } from '@pressleaf/core/api';
import type { MaterialLine } from '@pressleaf/core/yardage';
import { bundledCatalog, catalogWith, failCommand, userPath, type ArtCatalog } from '@pressleaf/library';
import { InvalidArgumentError, program } from 'commander';
import { MissingArtworkError } from './artwork';
import { generatePattern } from './generatePattern';
import { readDesignFile } from './readDesignFile';

function parsePaper(text: string): Paper {
  const { data } = paperSchema.safeParse(text.toLowerCase());
  if (!data) throw new InvalidArgumentError('Choose letter or a4.');
  return data;
}

function catalogFor(dataDir: string | undefined): ArtCatalog {
  if (!dataDir) return bundledCatalog();
  if (!existsSync(userPath(dataDir))) throw new Error(`DATA_DIR is ${userPath(dataDir)}, which does not exist`);
  return catalogWith(join(userPath(dataDir), 'catalog'));
}

const materialsRow = ({ fabric, ...line }: MaterialLine): object => ({
  ...line,
  name: fabric?.name,
  manufacturer: fabric?.manufacturer,
  sku: fabric?.sku,
});

async function writePattern(file: string, { out, paper }: { out: string; paper: Paper }): Promise<void> {
  const design = await readDesignFile(userPath(file));
  const pattern = await generatePattern({ design, paper, catalog: catalogFor(process.env.DATA_DIR) });
  const files = {
    'pattern.pdf': pattern.pdf,
    'cut-files.zip': pattern.cutFiles,
    'materials.json': `${JSON.stringify(pattern.materials.lines.map(materialsRow), null, 2)}\n`,
  };
  await mkdir(userPath(out), { recursive: true });
  for (const [name, content] of Object.entries(files)) await writeFile(join(userPath(out), name), content);
  console.log(`Wrote pattern.pdf (${pattern.pageCount} pages), cut-files.zip and materials.json to ${userPath(out)}`);
}

program
  .name('npm run pattern --')
  .description('Makes the pattern for a design. With DATA_DIR set, it also knows that server’s published artwork.')
  .argument('<design.json>', 'a design document')
  .requiredOption('--out <dir>', 'the folder to write to')
  .option('--paper <paper>', 'letter or a4', parsePaper, 'letter')
  .showHelpAfterError()
  .action(writePattern)
  .parseAsync()
  .catch((error: unknown) => {
    failCommand(error);
    if (error instanceof MissingArtworkError && !process.env.DATA_DIR) {
      console.error('If it was published on a server, set DATA_DIR to that server’s data folder.');
    }
  });
