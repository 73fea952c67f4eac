import { readFile } from 'node:fs/promises';
import { counted, formatInches, formatMoney, type Fabric } from '@pressleaf/core';
import { userPath } from '@pressleaf/library';
import type { Command } from 'commander';
import { FabricsService, type FabricUpdate } from '../../modules/catalog/application/fabrics.service';
import type { AdminContext } from '../context';
import { planImport } from '../supplier/import-plan';
import { readSheet } from '../supplier/sheet';
import { SkuIndex } from '../supplier/skus';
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
  `filed under ${fabric.colorFamily}`,
  fabric.directional ? 'directional' : 'not directional',
];

const describe = (fabric: Fabric): string => `${fabric.sku}  ${detailsOf(fabric).join(', ')}  (${fabric.id})`;

function describeUpdate({ before, fabric, tile }: FabricUpdate): string {
  if (!before) return `add     ${describe(fabric)}`;
  const old = detailsOf(before);
  const changes = detailsOf(fabric).flatMap((now, index) => (now === old[index] ? [] : [`${old[index]} -> ${now}`]));
  if (tile) changes.push('new swatch');
  else if (before.boldness !== fabric.boldness) changes.push('print measured');
  return `change  ${fabric.sku}  ${before.name}: ${changes.join(', ')}`;
}

async function importSheet(admin: AdminContext, file: string, options: ImportOptions): Promise<void> {
  const fabrics = await admin.get(FabricsService);
  const skus = new SkuIndex(await fabrics.all());
  const sheet = readSheet(await readFile(file), sku => skus.has(sku));
  const { updates, ...plan } = await planImport(sheet.rows, skus, await SwatchFolder.open(options.swatches));
  const added = updates.filter(update => !update.before).length;
  const passedOver = [...sheet.passedOver, ...plan.passedOver];
  if (sheet.ignoredColumns.size > 0) admin.print(`Columns not used: ${[...sheet.ignoredColumns].join(', ')}`);
  if (passedOver.length > 0) admin.print(`Rows passed over: ${passedOver.join(', ')}`);
  admin.print(
    ...updates.map(describeUpdate),
    `${added} new, ${updates.length - added} changed, ${plan.unchangedCount} unchanged.`,
  );
  if (updates.length === 0) return;
  if (options.apply) await fabrics.publish(updates);
  admin.print(options.apply ? 'Imported.' : 'Nothing is changed yet. Run it again with --apply to import.');
}

export function addFabricCommands(program: Command, admin: AdminContext): void {
  const fabrics = program.command('fabrics').description("list fabrics, and import a supplier's list");
  fabrics
    .command('import <file.csv>')
    .description(
      'update fabrics by SKU. Columns: manufacturer, SKU, name, price, repeat, discontinued, family, directional',
    )
    .option('--swatches <folder>', 'pictures named by SKU; every new fabric needs one', userPath)
    .option('--apply', 'make the changes, rather than only show them')
    .action((file: string, options: ImportOptions) => importSheet(admin, userPath(file), options));
  fabrics.command('list').action(async () => {
    const all = await (await admin.get(FabricsService)).all();
    admin.print(...all.map(describe), counted(all.length, 'fabric'));
  });
}
