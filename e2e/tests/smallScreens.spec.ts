import type { Locator } from '@playwright/test';
import { boxOf } from '../support/EditorDriver';
import { expect, test } from '../support/editorFixtures';
import { foxQuilt, openGeneratePattern } from '../support/quilts';
import { objectIn, spotOn } from '../support/scenes';

const SCREENS = { narrow: { width: 320, height: 568 }, sideways: { width: 667, height: 375 } };

const expectWhollyInView = (locator: Locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

for (const [name, viewport] of Object.entries(SCREENS)) {
  test.describe(`On a ${name} phone`, () => {
    test.use({ viewport });

    test('the cost is in view with Generate, and a design’s name with its picture', async ({ phone }) => {
      await openGeneratePattern(phone, { gems: 2 });
      await expectWhollyInView(phone.text(/^1 pattern gem$/));
      await expectWhollyInView(phone.button('Generate'));
      await phone.tap('Back');
      await phone.tap('Back');
      for (const button of ['New Design', 'My Patterns']) await expectWhollyInView(phone.button(button));
      await expectWhollyInView(phone.text('Fox at Dawn'));
    });

    test('the editor’s fields and buttons show without scrolling', async ({ phone, editor }) => {
      const design = foxQuilt();
      await editor.load(design);
      await expect(phone.button('Layers')).toBeInViewport();
      await editor.use('Create', 'Lettering');
      await expectWhollyInView(phone.button('Add lettering'));
      await expect(phone.button('Soft Round')).toBeInViewport();
      for (const button of ['Close', 'Borders', 'Add border']) await phone.tap(button);
      for (const button of ['Border 1 fabric', 'Remove Border 2', 'Add border'])
        await expectWhollyInView(phone.button(button));
      for (const button of ['Add border', 'Add border']) await phone.tap(button);
      await expectWhollyInView(phone.button('Add border'));
      await phone.tap('Done');
      await editor.tapAt(spotOn(design));
      for (const button of ['Deselect', 'Flip horizontally', 'Arrange']) await expectWhollyInView(phone.button(button));
      await editor.use('Arrange', 'Select more');
      await editor.settle();
      const [tag, quilt] = [await boxOf(editor.selection), await boxOf(editor.quilt)];
      expect(tag.y + tag.height < quilt.y || tag.x > quilt.x + quilt.width, 'the tag is off the quilt').toBe(true);
      await editor.use('Shape', 'Size & angle');
      for (const field of ['Width', 'Height', 'Center from left', 'Center from top']) {
        await expectWhollyInView(phone.field(field));
        expect(await phone.field(field).evaluate(input => input.scrollWidth - input.clientWidth)).toBe(0);
      }
    });
  });
}

test('On a narrow phone, no panel crowds the quilt and the selection’s name does not cover it', async ({
  phone,
  editor,
}) => {
  await phone.page.setViewportSize(SCREENS.narrow);
  await editor.start();
  await editor.addMotif('Red Fox');
  expect(objectIn(await editor.saved())).toMatchObject({ x: 10, y: 10 });
  const name = await boxOf(phone.button('Deselect'));
  expect((await boxOf(editor.quilt)).y).toBeGreaterThan(name.y + name.height);
  for (const buttons of [
    ['Fabric'],
    ['Arrange', 'Layers'],
    ['Shape', 'Size & angle'],
    ['Arrange'],
    ['Deselect', 'Borders'],
  ]) {
    await editor.use(...buttons);
    await expect(phone.button('Done')).toBeVisible();
    await editor.settle();
    await expect.poll(async () => (await boxOf(editor.quilt)).width).toBeGreaterThan(0.7 * SCREENS.narrow.width);
    await phone.tap('Done');
  }
  await expectWhollyInView(phone.button('Generate Pattern'));
});

test('On a narrow phone, a new border, and then its refused width, scroll into view', async ({ phone, editor }) => {
  await phone.page.setViewportSize(SCREENS.narrow);
  await editor.start();
  await phone.tap('Borders');
  for (let added = 0; added < 4; added++) await phone.tap('Add border');
  await expectWhollyInView(phone.button('Border 4 fabric'));
  await expect(phone.button('Border 4 fabric')).toHaveText('4');
  await editor.type('Border 4 width', '13');
  await expectWhollyInView(phone.page.getByRole('alert'));
});

test('A mouse wheel reaches the chips that do not fit', async ({ phone, editor }) => {
  await editor.start();
  await phone.tap('Fabric');
  await phone.button('Recent').hover();
  await phone.page.mouse.wheel(0, 5000);
  await expectWhollyInView(phone.page.getByRole('group', { name: 'Color families' }).getByRole('button').last());
});
