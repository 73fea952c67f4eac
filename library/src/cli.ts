import { InvalidArgumentError, program } from 'commander';
import { messageOf } from './catalog/files';
import { sheet } from './commands/sheet';
import { reviewSources } from './commands/verdicts';

const wholeNumber =
  (min: number, max: number) =>
  (text: string): number => {
    const value = Number(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };

program.name('npm run library --').description('Tools for the artwork library');

program
  .command('sheet')
  .description('draw contact sheets straight from the sources')
  .argument('[names...]', 'motif ids or category folders')
  .requiredOption('--out <file.png>', 'several pages become file-1.png, file-2.png and so on')
  .option('--cell <pixels>', 'the side of each picture', wholeNumber(50, 4000), 400)
  .option('--columns <count>', 'pictures in a row', wholeNumber(1, 30), 3)
  .option('--blind', 'shuffle, show only numbers, and write the key to file-key.txt')
  .option('--names', "list each motif's piece names")
  .action(sheet);

program
  .command('check')
  .description('hold motifs to the cuttability rules')
  .argument('[names...]', 'motif ids or category folders')
  .option('--names', "list each motif's piece names")
  .action((names: string[], options: { names?: boolean }) => {
    const { verdicts, passed } = reviewSources(names, options.names);
    console.log(verdicts.join('\n'));
    if (!passed) process.exitCode = 1;
  });

program.parseAsync().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
