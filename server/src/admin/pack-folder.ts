import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { cuttabilityProblems } from '@pressleaf/core';
import { messageOf, packDetailsSchema, readMotifs, readPack, type Pack } from '@pressleaf/library';
import { OperatorError } from '../shared/errors';
import { checked } from './inputs';

export type PackOptions = Partial<Record<'id' | 'title' | 'date' | 'credit' | 'license', string>>;

function readFolder(folder: string): Partial<Pack> & Pick<Pack, 'motifs'> {
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}.`);
  try {
    return existsSync(join(folder, 'pack.json')) ? readPack(folder) : { motifs: readMotifs(folder) };
  } catch (cause) {
    throw new OperatorError(messageOf(cause), { cause });
  }
}

/**
 * Publishing a folder again must reach the same pack, so this rule never changes. Unlike in other ids, an apostrophe or
 * an accented letter becomes a hyphen: "Mother's Day" gives "mother-s-day".
 */
const packIdOf = (folder: string): string =>
  (
    basename(resolve(folder))
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  )
    .join('-')
    .slice(0, 40);

/** Refuses a folder that holds anything a quilter could not cut. */
export function readPackFolder(folder: string, options: PackOptions): Pack {
  const { motifs, ...saved } = readFolder(folder);
  if (motifs.length === 0)
    throw new OperatorError(`${folder} has no motifs. Make them with npm run library -- import.`);

  const rules = packDetailsSchema.shape;
  const id = checked('--id', rules.id, options.id ?? saved.id ?? packIdOf(folder));
  const title = checked('--title', rules.title, options.title ?? saved.title);
  const releaseDate = checked('--date', rules.releaseDate, options.date?.trim() ?? saved.releaseDate);
  const artistCredit = checked('--credit', rules.artistCredit, options.credit || saved.artistCredit || undefined);
  const license = checked('--license', rules.license, options.license || saved.license || undefined);

  const problems = motifs.flatMap((motif, index) => {
    const isRepeat = motifs.findIndex(other => other.id === motif.id) < index;
    return (isRepeat ? ['two files have this id'] : cuttabilityProblems(motif)).map(text => `${motif.id}: ${text}.`);
  });
  if (problems.length > 0) throw new OperatorError(['Nothing was published.', ...problems].join('\n'));

  const credited = motifs.map(motif => ({ ...motif, artistCredit: motif.artistCredit || artistCredit, license }));
  return { id, title, releaseDate, artistCredit, license, motifs: credited };
}
