import type { Video } from '@pressleaf/core/api';
import { expect, test } from '../support/fixtures';
import { listed } from '../support/quilts';

test('A guest taps a tutorial and it plays', async ({ phone, backend }) => {
  const [first] = await listed<Video>(backend, '/videos');
  await phone.openTab('Videos');
  await expect(phone.button(`Play ${first?.title}`)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap(`Play ${first?.title}`);
  const player = phone.page.locator('video');
  await expect.poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(0);
  await phone.tap('Back');
  await expect(player).toHaveCount(0);
});
