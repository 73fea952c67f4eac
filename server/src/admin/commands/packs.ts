import { counted } from '@pressleaf/core';
import { userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { PacksService, type PackListing, type Publication } from '../../modules/catalog/application/packs.service';
import type { AdminContext } from '../context';
import { readPackFolder, type PackOptions } from '../pack-folder';

const describe = ({ id, title, motifCount, isReleased, releaseDate }: PackListing): string =>
  `${id}  ${title}: ${counted(motifCount, 'motif')}, ${isReleased ? 'released' : 'scheduled for'} ${releaseDate}`;

function report({ changedCount, withdrawnIds, keptIds }: Publication): string[] {
  const changes = changedCount + withdrawnIds.length;
  const naming = (what: string, ids: string[]): string[] => (ids.length > 0 ? [`${what}: ${ids.join(', ')}.`] : []);
  return [
    changes > 0 ? `Published, with ${counted(changes, 'change')}.` : 'Already published: nothing changed.',
    ...naming('Withdrawn, since the folder no longer has them', withdrawnIds),
    ...naming('Not in the folder, but released, so they stay until you retire them', keptIds),
  ];
}

async function publish(admin: AdminContext, folder: string, options: PackOptions): Promise<void> {
  const packs = await admin.get(PacksService);
  const pack = readPackFolder(folder, options);
  const publication = await packs.publish(pack);
  const { packId } = publication;
  admin.print(
    ...report(publication),
    ...(packId === pack.id ? [] : [`Pressleaf ships a pack ${pack.id} too. Both stand, and yours is ${packId}.`]),
    ...(await packs.list()).filter(({ id }) => id === packId).map(describe),
  );
}

export function addPackCommands(program: Command, admin: AdminContext): void {
  const packs = program.command('packs').description('publish and list motif packs, and retire motifs');
  packs
    .command('publish <folder>')
    .description('publish a folder of imported motifs; the options override its pack.json, if it has one')
    .option('--title <text>', 'shown on the shelf in the picker')
    .option('--date <YYYY-MM-DD>', 'the release date; until then the pack is invisible')
    .option('--credit <text>', 'the artist')
    .option('--license <text>', 'the terms that quilters get')
    .option('--id <id>', "the pack's id (default: the folder's name)")
    .action((folder: string, options: PackOptions) => publish(admin, userPath(folder), options));
  packs.command('list').action(async () => {
    const listings = await (await admin.get(PacksService)).list();
    admin.print(...listings.map(describe), counted(listings.length, 'pack'));
  });
  packs
    .command('retire <motif-id>')
    .description('take a motif out of the picker')
    .action(async (id: string) => {
      await (await admin.get(PacksService)).retire(id);
      admin.print(`${id} is retired. Designs that use it keep it.`);
    });
}
