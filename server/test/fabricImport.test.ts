import { fabricChangesSchema } from '@pressleaf/core/api';
import { bundledCatalog } from '@pressleaf/library';
import sharp from 'sharp';
import { importFabrics } from './support/artwork';
import { useTestServer } from './support/testServer';

const server = useTestServer();

const HEADER = 'Manufacturer,SKU,Name,Price,Repeat,Discontinued';
const CLEAN = `${HEADER}\nTest Mill,00123,Crème,12.50,8.5,no\nTest Mill,TM-9,"Sea, deep",9.00,12,yes\n`;
const SWATCHES = { '00123.png': '#cc2222', 'tm_9.JPG': '#2244aa' };

const changes = async (since?: string) =>
  fabricChangesSchema.parse((await server.guest.get('/fabrics').query({ since })).body);

test('an import shows what will change, and changes it only with --apply', async () => {
  const preview = await importFabrics(server, CLEAN, SWATCHES, []);
  expect(preview).toContain('add     00123  Test Mill, Crème, $12.50 a yard, 8½ in repeat, on sale');
  expect((await changes()).fabrics).toEqual([]);

  await importFabrics(server, CLEAN, SWATCHES);
  const { fabrics } = await changes();
  expect(fabrics).toMatchObject([
    { sku: '00123', name: 'Crème', pricePerYardCents: 1250, repeatIn: 8.5, discontinued: false, colorFamily: 'Red' },
    { sku: 'TM-9', name: 'Sea, deep', pricePerYardCents: 900, repeatIn: 12, discontinued: true, colorFamily: 'Blue' },
  ]);
  const { body: tile } = await server.guest.get(fabrics[0].swatchUrl).expect(200);
  expect(await sharp(tile).metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test.each([
  ['the same again', CLEAN],
  ['a BOM and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a title and empty rows', `"Spring list, 2028",,,,,\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n\n')}`],
  ['other headings', CLEAN.replace(HEADER, 'BRAND, sku ,Fabric name,Price ($/yd),Repeat (in),Discontinued?')],
  ['dollar signs and fractions', CLEAN.replace('12.50,8.5,no', '$12.50,"8 1/2""",').replace('yes', 'TRUE')],
  ['a SKU kept as text by a formula', CLEAN.replace('00123', '"=""00123"""')],
  [
    'semicolons and decimal commas',
    `${HEADER.replaceAll(',', ';')}\nTest Mill;00123;Crème;12,5;8,5;no\nTest Mill;tm-9;Sea, deep;9;12;x`,
  ],
  ['tabs and fewer columns', 'Price\tSKU\n12.50\t00123\n9\tTM-9'],
])('%s reads as the clean file does', async (_, csv) => {
  expect(await importFabrics(server, csv, SWATCHES)).toBe('0 new, 0 changed, 2 unchanged.');
});

test.each([
  ['Test Mill,TM-9,Sea,twelve,12,no', 'Row 3 (TM-9): the price "twelve"'],
  ['Test Mill,TM-9,Sea,1.250,12,no', 'Row 3 (TM-9): the price "1.250" is ambiguous'],
  ['Test Mill,TM-9,Sea,€9,12,no', 'Row 3 (TM-9): the price "€9" is not dollars'],
  ['Test Mill,TM-9,Sea,9,30 cm,no', 'Row 3 (TM-9): the repeat "30 cm"'],
  ['Test Mill,TM-9,Sea,9,12,maybe', 'Row 3 (TM-9): discontinued is "maybe"'],
  ['Test Mill,TM-9,Sea,9,50,12,no', 'Row 3 has more cells than the header'],
  ['Test Mill,,Sea,9,12,no', 'Row 3: the SKU is empty'],
  ['Test Mill,00123,Twice,9,12,no', 'Row 3 (00123): row 2 has the same SKU'],
  ['Test Mill,123,Crème,9,12,no', 'Row 3 (123): this is 00123 without its zeros'],
  ['Test Mill,NEW-1,Moss,9,12,no', 'Row 3 (NEW-1): Test Mill has no fabric with this SKU yet, so it needs a picture'],
])('the bad row %s is named, and nothing is half imported', async (row, message) => {
  const { since } = await changes();
  await expect(importFabrics(server, `${HEADER}\nTest Mill,00123,Crème,99,8,no\n${row}`)).rejects.toThrow(message);
  expect((await changes(since)).fabrics).toEqual([]);
});

test('a file that is not UTF-8, or has no header, gets a message with the cure', async () => {
  await expect(importFabrics(server, Buffer.from(CLEAN, 'latin1'))).rejects.toThrow('save it as "CSV UTF-8"');
  await expect(importFabrics(server, CLEAN.replace(HEADER, ''))).rejects.toThrow('No header row');
});

test("a bundled fabric's new price reaches devices, which hear of it when they ask for motifs", async () => {
  const { since, fabricsChangedAt } = (await server.guest.get('/motifs')).body;
  const cream = bundledCatalog().fabric('cream');
  expect(await importFabrics(server, `SKU,Price,Notes\n${cream?.sku},31.99,x`)).toMatch(
    /not used: Notes\n.*-> \$31.99/,
  );
  expect((await changes(since)).fabrics).toEqual([{ ...cream, pricePerYardCents: 3199 }]);
  expect((await server.guest.get('/motifs')).body.fabricsChangedAt).not.toBe(fabricsChangedAt);
});
