import { readFile } from 'node:fs/promises';
import { counted, formatInches, formatMoney, type Fabric } from '@pressleaf/core';
import { userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { FabricsService } from '../../modules/catalog/application/fabrics.service';
import type { AdminContext } from '../context';
import { planImport, type PlannedUpdate } from '../supplier/import-plan';
import { readSheet } from '../supplier/sheet';
import { SwatchFolder } from '../supplier/swatches';

interface ImportOptions {
  readonly swatches?: string;
  readonly apply?: boolean;
}

const detailsOf = (fabric: Fabric): string[] => [
  fabric.manufacturer,
  fabric.name,
  `${formatMoney(fabric.pricePerYardCents)} a yard`,
  `${formatInches(fabric.repeatIn)} in repeat`,
  fabric.discontinued ? 'discontinued' : 'on sale',
];

const describe = (fabric: Fabric): string => `${fabric.sku}  ${detailsOf(fabric).join(', ')}  (${fabric.id})`;

function describeUpdate({ before, fabric, tile }: PlannedUpdate): string {
  if (!before) return `add     ${describe(fabric)}`;
  const old = detailsOf(before);
  const changes = detailsOf(fabric).flatMap((now, index) => (now === old[index] ? [] : [`${old[index]} -> ${now}`]));
  return `change  ${fabric.sku}  ${before.name}: ${[...changes, ...(tile ? ['new swatch'] : [])].join(', ')}`;
}

async function importSheet(admin: AdminContext, file: string, options: ImportOptions): Promise<void> {
  const fabrics = await admin.get(FabricsService);
  const { rows, ignoredColumns } = readSheet(await readFile(file));
  const updates = await planImport(rows, await fabrics.all(), await SwatchFolder.open(options.swatches));
  const added = updates.filter(update => !update.before).length;
  if (ignoredColumns.length > 0) admin.print(`Columns not used: ${ignoredColumns.join(', ')}`);
  admin.print(
    ...updates.map(describeUpdate),
    `${added} new, ${updates.length - added} changed, ${rows.length - updates.length} unchanged.`,
  );
  if (updates.length === 0) return;
  if (options.apply) await fabrics.publish(updates);
  admin.print(options.apply ? 'Imported.' : 'Nothing is changed yet. Run it again with --apply to import.');
}

export function addFabricCommands(program: Command, admin: AdminContext): void {
  const fabrics = program.command('fabrics').description("list fabrics, and import a supplier's list");
  fabrics
    .command('import <file.csv>')
    .description('update fabrics by SKU. Columns: manufacturer, SKU, name, price, repeat, discontinued')
    .option('--swatches <folder>', 'pictures named by SKU; every new fabric needs one', userPath)
    .option('--apply', 'make the changes, rather than only show them')
    .action((file: string, options: ImportOptions) => importSheet(admin, userPath(file), options));
  fabrics.command('list').action(async () => {
    const all = await (await admin.get(FabricsService)).all();
    admin.print(...all.map(describe), counted(all.length, 'fabric'));
  });
}
