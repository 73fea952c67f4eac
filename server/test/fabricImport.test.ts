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
  expect(preview).toContain('add     00123  Test Mill, Crème, $12.50 a yard, 8½ in repeat, on sale, filed under Red');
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
  ['a hint in a heading', CLEAN.replace('Discontinued', 'Discontinued (Y/N)')],
  ['prices by the yard', CLEAN.replace('12.50', '$12.50/yd').replace('9.00', 'USD 9 per yard')],
  ['no price on a discontinued row', CLEAN.replace('9.00,12', 'N/A,-')],
  ['a zero price on a discontinued row', CLEAN.replace('9.00', '$0.00')],
  ['columns for the currency and unit', 'SKU,Price,Currency,Unit\n00123,12.50,USD,yd\nTM-9,9,$,yard'],
  ['tables with their own headers', 'SKU,Price\n00123,12.50\nTM-9,9\n\nDiscontinued,SKU\n1,TM-9'],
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

test.each([
  ['a section', 'Reds,,', '2 (Reds)'],
  ['a section beside the SKU column', ',Spring 2028,', '2 (Spring 2028)'],
  ['units', '-,,$/yd', '2 (units)'],
  ['a total', 'Total,,21.50', '2 (Total)'],
  ['a subtotal', ',Reds subtotal,21.50', '2 (Reds subtotal)'],
])('a row of %s is passed over, and named', async (_, row, named) => {
  expect(await importFabrics(server, `SKU,Name,Price\n${row}\n00123,Crème,12.50`)).toBe(
    `Rows passed over: ${named}\n0 new, 0 changed, 1 unchanged.`,
  );
});

test('a SKU alone in its row is not taken for a section, nor an unknown column for the one above it', async () => {
  expect(await importFabrics(server, 'SKU,Discontinued\nTM-9,', {}, [])).toContain('discontinued -> on sale');
  await expect(importFabrics(server, 'SKU,Discontinued\nTM-99,')).rejects.toThrow('no fabric with this SKU');
  expect(await importFabrics(server, 'SKU,Price\nTM-9,9\nSKU,Stock\n00123,40')).toContain('0 changed');
});

test('a price in euros beside one in dollars is not used', async () => {
  expect(await importFabrics(server, 'SKU,Price (€),Price ($)\n00123,11,12.50')).toBe(
    'Columns not used: Price (€)\n0 new, 0 changed, 1 unchanged.',
  );
});

test('a fabric that was discontinued before the catalog had it needs no price or picture', async () => {
  expect(await importFabrics(server, `${HEADER}\nTest Mill,OLD-1,Moth,N/A,8,yes`)).toContain('OLD-1 is discontinued');
});

test.each([
  ['SKU,Price (£)\nTM-9,7', 'Row 1: "Price (£)" gives the price in £'],
  ['sku,price_eur\nTM-9,7', 'gives the price in eur'],
  ['SKU,Price (CA$)\nTM-9,7', 'gives the price in CA$'],
  ['SKU,Price per metre\nTM-9,7', 'gives the price in metre'],
  ['SKU,Repeat\n,cm\nTM-9,30', 'Row 2: "cm" gives the repeat in cm'],
  ['All prices in EUR\nSKU,Price\nTM-9,7', 'gives prices in EUR'],
  ['SKU,Price,Currency\nTM-9,7,PLN', 'its price is in "PLN"'],
  ['SKU,Price\nTM-9,$7/m', 'is not dollars a yard'],
  ['SKU,Price\n00123,$0.00', 'is not dollars a yard'],
  ['SKU,Price\nDiscontinued lines,\n00123,7', 'Mark those fabrics in a Discontinued column'],
  ['SKU,Family\nTM-9,Mauve', 'the family "Mauve" is not one of Red'],
])('%j is refused, naming the cause', async (csv, message) => {
  await expect(importFabrics(server, csv)).rejects.toThrow(message);
});

async function imported(csv: string, swatches = {}) {
  const { since } = await changes();
  await importFabrics(server, csv, swatches);
  return (await changes(since)).fabrics;
}

test('two makers can share a SKU, and each gets the picture named for it', async () => {
  const csv = `${HEADER}\nEast Mill,77,Rose,9,8,\nWest Mill,77,Lawn,10,8,`;
  await expect(importFabrics(server, csv, { '77.png': 'pink' })).rejects.toThrow('name its picture "West Mill 77.png"');
  expect(await imported(csv, { 'east-mill-77.png': 'pink', 'West Mill 77.png': '#2e8b57' })).toMatchObject([
    { manufacturer: 'East Mill', colorFamily: 'Pink', directional: false, boldness: 0 },
    { manufacturer: 'West Mill', colorFamily: 'Green' },
  ]);
});

test('columns set the family and the direction, which outlast a list without them', async () => {
  expect(await imported('SKU,Color family,Directional\n00123,oranges,one-way\nTM-9,Water,')).toMatchObject([
    { colorFamily: 'Orange', directional: true },
    { colorFamily: 'Water', directional: true },
  ]);
  expect(await imported(CLEAN, SWATCHES)).toEqual([]);
  expect(await imported('SKU,Family,Direction\nTM-9,Water,no')).toMatchObject([{ directional: false }]);
});

test('a file that is not UTF-8, or has no header, gets a message with the cure', async () => {
  await expect(importFabrics(server, Buffer.from(CLEAN, 'latin1'))).rejects.toThrow('save it as "CSV UTF-8"');
  await expect(importFabrics(server, CLEAN.replace(HEADER, ''))).rejects.toThrow('No header row');
});

test("a bundled fabric's new price reaches devices, which hear of it when they ask for motifs", async () => {
  const { since } = await changes();
  const { fabricsChangedAt } = (await server.guest.get('/motifs')).body;
  const cream = bundledCatalog().fabric('cream');
  expect(await importFabrics(server, `SKU,Price,Notes\n${cream?.sku},31.99,x`)).toMatch(
    /not used: Notes\n.*-> \$31.99/,
  );
  expect((await changes(since)).fabrics).toEqual([{ ...cream, pricePerYardCents: 3199 }]);
  expect((await server.guest.get('/motifs')).body.fabricsChangedAt).not.toBe(fabricsChangedAt);
});
