import { unzipSync } from 'fflate';
import { expect, test } from '../support/fixtures';
import { readPdf } from '../support/patternFiles';
import type { Phone } from '../support/Phone';
import {
  expectPatternOpen,
  gemsOf,
  openFromAccount,
  openGeneratePattern,
  publishedQuilt,
  UNTIL_MADE,
} from '../support/quilts';

const SUMMARY = '**/patterns/summary*';

const pagesFact = (phone: Phone) => phone.page.getByRole('group', { name: /^Pages: \d+$/ });

test('One gem buys the pattern that the summary described, and then its mat files, copy shop file and other versions', async ({
  phone,
  backend,
}) => {
  const session = await openGeneratePattern(phone, { gems: 1 });
  await phone.page.getByRole('switch', { name: 'Whole shapes' }).click();
  await expect(pagesFact(phone)).toBeVisible(UNTIL_MADE);
  const pageCount = parseInt(await pagesFact(phone).innerText());
  await phone.expectAccessible();
  await phone.tap('Generate');
  await expect(phone.button(`Page 1 of ${pageCount}`)).toBeVisible(UNTIL_MADE);

  await test.step('the mat is asked for once, and its files stay on the device', async () => {
    for (const label of ['More', /^Files for your cutting mat/, /^12×24 in/]) await phone.tap(label);
    await expect(phone.button('Print key')).toBeVisible(UNTIL_MADE);
    await phone.expectAccessible();
    await phone.setServerReachable(false);
    await phone.restart();
    await openFromAccount(phone, 'My Patterns', 'Fox at Dawn', 'More', 'Files for your cutting mat');
    expect((await readPdf((await phone.tapForFile('Print key')).bytes)).text).toMatch(/12×24.*whole shapes/);
    const names = Object.keys(unzipSync((await phone.tapForFile('Export files')).bytes));
    expect(names.filter(name => name.startsWith('mat-01-')).map(name => name.slice(-3))).toEqual(['svg', 'dxf']);
    await phone.tap('12×12 in');
    await expect(phone.text("You're offline")).toBeVisible();
    await phone.setServerReachable(true);
    await phone.tap('Retry');
    expect((await readPdf((await phone.tapForFile('Print key')).bytes)).text).toContain('12×12');
  });

  for (const label of ['Back', 'More', /^A4 paper/]) await phone.tap(label);
  await expect(phone.text('Free: you already own this pattern')).toBeVisible();
  await phone.tap('Make this version');
  await expect(phone.text('Print at 100% on A4 paper')).toBeVisible(UNTIL_MADE);
  for (const label of ['More', /^File for a copy shop/]) await phone.tap(label);
  expect((await readPdf((await phone.tapForFile('Send or save')).bytes)).sizesInPoints).toEqual(['2384×3370']);
  expect(await gemsOf(backend, session)).toBe(0);
});

test('A refusal takes the place of Generate, and a slow summary does not hold it up', async ({ phone }) => {
  let json: object = { status: 'refused', reason: 'Too many pieces lie on top of one another.' };
  await phone.page.route(SUMMARY, route => route.fulfill({ json }));
  await openGeneratePattern(phone, { gems: 1 });
  await expect(phone.text('Too many pieces lie on top of one another')).toBeVisible();
  await expect(phone.button('Generate')).toBeHidden();

  json = { status: 'working' };
  for (const label of ['Back', 'Generate Pattern']) await phone.tap(label);
  await expect(phone.text('Working it out')).toBeVisible();
  await phone.tap('Generate');
  await expectPatternOpen(phone);
});

test('A guest sees a gallery quilt’s difficulty, fabrics and cost, after one Retry for all that failed', async ({
  phone,
  backend,
}) => {
  const { title } = await publishedQuilt(backend, 'Priced Fox');
  await phone.restart();
  await phone.openTab('Gallery');
  const laterLoads = /\/comments|\/summary/;
  await phone.page.route(laterLoads, route => route.abort());
  await phone.tap(new RegExp(`^${title}`));
  for (const failure of ['The comments did not load', 'cost did not load'])
    await expect(phone.text(failure)).toBeVisible();
  await phone.page.unroute(laterLoads);
  await phone.tap('Retry');
  await expect(phone.page.getByRole('group', { name: 'Difficulty: Easy' })).toBeVisible(UNTIL_MADE);
  await phone.tap(/^Fabric cost: \$\d+\.\d\d/);
  await expect(phone.page.getByRole('dialog')).toContainText(/Jewel Garden.* yd\$\d/);
  await phone.expectAccessible();
});
