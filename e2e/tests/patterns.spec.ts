import { fabricCount } from '@pressleaf/core';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';
import { readPdf, readSvgs } from '../support/patternFiles';
import {
  expectPatternOpen,
  foxQuilt,
  gemsOf,
  listed,
  openFromAccount,
  openGeneratePattern,
  readyPattern,
  wallet,
} from '../support/quilts';
import { scene } from '../support/scenes';

test('Acceptance check 5: with no gems and no pass, Generate opens the Store and makes no pattern', async ({
  phone,
  backend,
}) => {
  const session = await openGeneratePattern(phone, { gems: 0 });
  await phone.tap('Generate');
  await expect(phone.heading('Store')).toBeVisible();
  await expect(wallet(phone)).toContainText('0 gems');
  expect(await listed(backend, '/patterns', session)).toEqual([]);

  await phone.restart();
  await openFromAccount(phone, 'Kit orders', 'Open My Patterns', 'Browse the Gallery');
  await expect(phone.heading('Gallery')).toBeVisible();
});

test('Acceptance check 6: a failed pattern leaves the balance at 2 and offers Retry', async ({ phone, backend }) => {
  const session = await openGeneratePattern(phone, { gems: 2 });
  await backend.call('POST /dev/fail-next-pattern', { body: { email: session.user.email } });
  await phone.tap('Generate');
  await expect(phone.text('The pattern could not be made')).toBeVisible();
  await expect(phone.text('You have 2 gems.')).toBeVisible();
  expect(await gemsOf(backend, session)).toBe(2);

  await phone.tap('Retry');
  await expectPatternOpen(phone);
  expect(await gemsOf(backend, session)).toBe(1);
});

test('A pattern that fails after the quilter left says so by itself, and is retried from My Patterns', async ({
  phone,
  backend,
}) => {
  const session = await openGeneratePattern(phone, { gems: 1 });
  // Past a limit on patterns, the way on is My Patterns and not Retry.
  const json = { code: 'forbidden', message: 'Remove some from My Patterns first.' };
  await phone.page.route(`${backend.url}/patterns`, route => route.fulfill({ status: 403, json }), { times: 1 });
  await phone.tap('Generate');
  await expect(phone.text(json.message)).toBeVisible();
  await phone.tap('Open My Patterns');
  await expect(phone.text('No patterns yet')).toBeVisible();
  await phone.tap('Back');

  await backend.call('POST /dev/fail-next-pattern', { body: { email: session.user.email } });
  // The failure comes at once, so it is kept from the app until the quilter has left.
  let status = 'generating';
  await phone.page.route(/\/patterns(\/[\da-f-]{36})?$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('"failed"', `"${status}"`) });
  });
  await phone.tap('Generate');
  await expect(phone.text('Drawing your pattern')).toBeVisible();
  for (const label of ['Back', 'Back', 'My Patterns']) await phone.tap(label);
  await expect(phone.text('Being made')).toBeVisible();
  status = 'failed';
  await expect(phone.text('Retry it in My Patterns')).toBeVisible();
  await phone.tap(/Could not be made/);
  await expect(phone.text(/^1 pattern gem$/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Retry');
  await expectPatternOpen(phone);
  expect(await listed(backend, '/patterns', session)).toMatchObject([{ status: 'ready' }]);
});

test('Acceptance check 7: generating takes one of 2 gems, opens the PDF and exports an SVG per fabric', async ({
  phone,
  backend,
}) => {
  const design = foxQuilt();
  const session = await openGeneratePattern(phone, { gems: 2 }, design);
  await phone.button('Generate').dblclick();
  await expectPatternOpen(phone);
  expect(await gemsOf(backend, session)).toBe(1);
  expect(await listed(backend, '/patterns', session)).toHaveLength(1);
  const svgs = readSvgs((await phone.tapForFile('Export SVG cut files')).bytes);
  expect(svgs).toHaveLength(fabricCount(design));

  await test.step('the same quilt is free again, straight after an undo', async () => {
    await phone.tap('Back');
    await new EditorDriver(phone).addMotif('Cardinal');
    await phone.tap('Generate Pattern');
    await expect(phone.text(/^1 pattern gem$/)).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Undo');
    const firstQuote = phone.page.waitForResponse('**/patterns/quote*');
    await phone.tap('Generate Pattern');
    expect((await (await firstQuote).json()).cost).toBe('owned');
    await expect(phone.text('Free: you already own this pattern')).toBeVisible();
    await phone.tap('Generate');
    await expectPatternOpen(phone);
    expect(await gemsOf(backend, session)).toBe(1);
  });
});

test('A pass covers a pattern, which is of the very latest edit', async ({ phone }) => {
  await openGeneratePattern(phone, { passDays: 3 });
  await phone.tap('Back');
  const editor = new EditorDriver(phone);
  await editor.addMotif('Cardinal');
  await phone.tap('Generate Pattern');
  await expect(phone.text('Free with your pass')).toBeVisible();
  await phone.tap('Generate');
  await expectPatternOpen(phone);
  expect((await readPdf((await phone.tapForFile('Save to Files')).bytes)).text).toContain('Cardinal');
});

test('A pattern that was shown as free never takes a gem unasked', async ({ phone, backend }) => {
  const QUOTE = '**/patterns/quote*';
  // The price as it stood before a pass ran out.
  await phone.page.route(QUOTE, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), cost: 'pass' } });
  });
  const session = await openGeneratePattern(phone, { gems: 1 });
  await expect(phone.text('Free with your pass')).toBeVisible();
  await phone.page.unroute(QUOTE);
  await phone.tap('Generate');
  await expect(phone.text('This pattern is no longer free')).toBeVisible();
  await expect(phone.text(/^1 pattern gem$/)).toBeVisible();
  expect(await listed(backend, '/patterns', session)).toEqual([]);
});

test('Pieces outside the quilt or too small to cut, or none at all, bring a warning before anything is spent', async ({
  phone,
}) => {
  const design = foxQuilt({ x: 80 });
  await new EditorDriver(phone).load(design);
  await phone.tap('Generate Pattern');
  await expect(phone.text(`${design.placements.length} pieces are outside the quilt`)).toBeVisible();
  await expect(phone.text(/Red Fox/)).toBeVisible();

  for (const [other, warning] of [
    [{ ...scene(20, ['red-fox', 10, 10, 0.1]), name: 'Tiny' }, /^\d+ pieces are too small to cut$/],
    [{ ...scene(20), name: 'Bare' }, 'This quilt has no motifs yet'],
  ] as const) {
    await new EditorDriver(phone).load(other);
    await phone.tap('Generate Pattern');
    await expect(phone.text(warning)).toBeVisible();
  }
});

test('A cut-off or false download is never kept, and a whole one opens without the server', async ({
  phone,
  backend,
}) => {
  const session = await phone.signIn({ gems: 1 });
  const design = foxQuilt();
  await readyPattern(backend, session, design);
  await backend.call(`DELETE /designs/${design.id}?baseVersion=1`, { as: session });

  const spoilers = [(pdf: Buffer) => pdf.subarray(0, 5000), (pdf: Buffer) => pdf.fill('<p>Hotel Wi-Fi</p>')];
  await phone.page.route('**/patterns/*/pdf', async route => {
    const response = await route.fetch();
    const whole = await response.body();
    await route.fulfill({ response, body: spoilers.shift()?.(whole) ?? whole });
  });
  await openFromAccount(phone, 'My Patterns', design.name);
  for (const left of [1, 0]) {
    await expect.poll(() => spoilers.length).toBe(left);
    await expect(phone.text('The download did not finish')).toBeVisible();
    expect(await phone.storedFiles()).not.toContainEqual(expect.stringContaining('.pdf'));
    await phone.tap('Retry');
  }
  await expectPatternOpen(phone);

  await phone.setServerReachable(false);
  await phone.restart();
  await openFromAccount(phone, 'My Patterns', design.name);
  await expectPatternOpen(phone);
  expect(readSvgs((await phone.tapForFile('Export SVG cut files')).bytes)).not.toEqual([]);
});
