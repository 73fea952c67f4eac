import type { Route } from '@playwright/test';
import { fabricIdsOf } from '@pressleaf/core';
import fabrics from '@pressleaf/library/catalog/fabrics.json';
import { newEmail } from '../support/Backend';
import { PHONE } from '../support/browser';
import { EditorDriver } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';
import { readPdf, readSvgs } from '../support/patternFiles';
import { expectPatternOpen, pdfPage, wallet } from '../support/quilts';

test('A newcomer designs a quilt, signs in, buys a gem and gets a pattern and its cut files', async ({ phone }) => {
  const editor = new EditorDriver(phone);
  await editor.start({ name: 'Heron Lake', width: '24', height: '24' });
  await editor.addBorder();
  await editor.addMotif('Great Blue Heron');
  const grip = await editor.handle('Move');
  await editor.fingers.drag(grip, { x: grip.x + 30, y: grip.y });
  await expect.poll(async () => (await editor.saved()).placements[0]?.x).toBeGreaterThan(13);
  const design = await editor.saved();

  await phone.tap('Generate Pattern');
  await expect(phone.page.getByRole('group', { name: 'Finished size: 28×28 in' })).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Generate');
  await expect(phone.heading('Sign in to get your pattern')).toBeVisible();
  await phone.expectAccessible();
  await phone.enterEmailAndCode(newEmail());

  await expect(phone.text('You have 0 gems.')).toBeVisible();
  await phone.tap('Generate');
  await expect(wallet(phone)).toContainText('0 gems');
  await phone.expectAccessible();
  const quoting = new Promise<Route>(resolve => void phone.page.route('**/patterns/quote*', resolve, { times: 1 }));
  await phone.tap(/^Buy 1 gem /);
  const quote = await quoting;
  await expect(phone.button('Generate')).toBeVisible();
  await expect(phone.text('You have 0 gems.')).toBeHidden();
  await quote.continue();

  await expect(phone.text('You have 1 gem.')).toBeVisible();
  await phone.tap('Generate');
  await expectPatternOpen(phone);
  await phone.tap('Next page');
  await expect(pdfPage(phone, 2)).toBeVisible();
  await phone.expectAccessible();

  const saved = await phone.tapForFile('Save to Files');
  const pdf = await readPdf(saved.bytes);
  expect(saved.name).toBe('Heron Lake pattern.pdf');
  await phone.tap(`Page 2 of ${pdf.pageCount}`);
  await phone.field('Page number').fill(String(pdf.pageCount + 1));
  await phone.tap('Go');
  await expect(phone.page.getByRole('alert')).toHaveText(`Enter a number from 1 to ${pdf.pageCount}`);
  await phone.field('Page number').fill(String(pdf.pageCount));
  await phone.tap('Go');
  await expect(pdfPage(phone, pdf.pageCount)).toBeVisible();
  expect(pdf.sizesInPoints).toEqual(['612×792']);
  for (const words of [/Heron Lake/, /28 ?× ?28/, /materials/i, /tracing/i, /fusing guide/i])
    expect(pdf.text).toMatch(words);
  for (const id of fabricIdsOf(design)) expect(pdf.text).toContain(fabrics.find(fabric => fabric.id === id)?.sku);

  const svgs = readSvgs((await phone.tapForFile('Export SVG cut files')).bytes);
  for (const { markup } of svgs) expect(markup).toMatch(/<svg[^>]* width="[\d.]+in"/);
  expect(svgs).toHaveLength(fabricIdsOf(design).length);
  expect(svgs.flatMap(({ markup }) => markup.match(/<path /g)).length).toBeGreaterThanOrEqual(design.placements.length);

  await phone.page.setViewportSize({ width: 320, height: 330 });
  await expect(phone.button('Order Kit'), 'in half of a split screen').toBeInViewport({ ratio: 0.99 });

  // The browser has no mail account, so the PDF goes to the share sheet.
  expect((await phone.tapForFile('E-mail')).bytes.equals(saved.bytes)).toBe(true);

  await phone.page.setViewportSize(PHONE.viewport);
  await phone.restart();
  await phone.tap('My Patterns');
  await expect(phone.button(/^Heron Lake.*On this device/)).toBeVisible();
});
