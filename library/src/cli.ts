import { PHOTO_DEFAULTS, PHOTO_LIMITS } from '@pressleaf/core/photo';
import { InvalidArgumentError, program } from 'commander';
import { failCommand, userPath } from './commandLine';
import type { ImportOptions } from './commands/importJobs';
import { sheet } from './commands/sheet';
import { reviewSources } from './commands/verdicts';

const wholeNumber =
  (min: number, max: number) =>
  (text: string): number => {
    const value = Number(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

// The heavier commands load when they are run, to keep `sheet` quick.
program.name('npm run library --').description('Tools for the artwork library');

program
  .command('sheet')
  .description('draw contact sheets straight from the sources')
  .argument('[names...]', 'motif ids or category folders')
  .requiredOption('--out <file.png>', 'several pages become file-1.png, file-2.png and so on', userPath)
  .option('--cell <pixels>', 'the side of each picture', wholeNumber(50, 4000), 400)
  .option('--columns <count>', 'pictures in a row', wholeNumber(1, 30), 3)
  .option('--no-scenery', 'leave out the pieces that are marked as scenery')
  .option('--blind', 'shuffle, show only numbers, and write the key to file-key.txt')
  .option('--names', "list each motif's piece names")
  .action(sheet);

program
  .command('check')
  .description('judge the named sources, or with no names, all that was built')
  .argument('[names...]', 'motif ids or category folders')
  .option('--names', "list each motif's piece names")
  .action(async (names: string[], options: { names?: boolean }) => {
    if (names.length === 0) return (await import('./commands/catalog')).checkAll();
    const { verdicts, passed } = await reviewSources(names, options.names);
    console.log(verdicts.join('\n'));
    if (!passed) process.exitCode = 1;
  });

program
  .command('build')
  .description('bring library/catalog and library/packs up to date')
  .option('--force', 'write every motif and thumbnail again')
  .action(async (options: { force?: boolean }) => (await import('./commands/catalog')).build(options));

program
  .command('designs')
  .description("build only the publisher's quilts, from the catalog as it is")
  .action(async () => (await import('./commands/catalog')).designs());

program
  .command('release')
  .description('record the built geometry, which may then never change')
  .action(async () => (await import('./commands/catalog')).release());

program
  .command('swatches')
  .description('draw a sheet of the batiks in each color family')
  .requiredOption('--out <folder>', 'where the sheets go', userPath)
  .action(async ({ out }: { out: string }) =>
    console.log((await (await import('./batik')).fabricSheets(out)).join('\n')),
  );

program
  .command('import')
  .description("turn artists' SVG files, or photos, into motifs, each with a preview")
  .argument('<files...>', 'SVG files, folders of them, or photos')
  .requiredOption('--size <inches>', "each motif's longer side")
  .requiredOption('--out <folder>', 'the folder to publish later as a pack', userPath)
  .option(
    '--pieces <count>',
    `for a photo (default: ${PHOTO_DEFAULTS.pieceCount})`,
    wholeNumber(PHOTO_LIMITS.pieces.min, PHOTO_LIMITS.pieces.max),
  )
  .option(
    '--fabrics <count>',
    `for a photo (default: ${PHOTO_DEFAULTS.fabricCount})`,
    wholeNumber(PHOTO_LIMITS.fabrics.min, PHOTO_LIMITS.fabrics.max),
  )
  .option('--title <text>', "for a single file (default: the file's name)")
  .option('--category <name>', "one of the picker's categories")
  .option('--tags <words>', 'search words, with commas between them')
  .option('--credit <text>', "the artist, if not the pack's")
  .option('--maker <name>', "use only this manufacturer's fabrics; a supplier's need DATA_DIR")
  .option('--fabric <color-or-layer=fabric>', 'use this fabric instead of the nearest; may be repeated', collect)
  .action(async (files: string[], options: ImportOptions) => {
    const { importArtwork } = await import('./commands/import');
    if (!(await importArtwork(files.map(userPath), { ...options, dataDir: process.env.DATA_DIR })))
      process.exitCode = 1;
  });

program.parseAsync().catch(failCommand);
