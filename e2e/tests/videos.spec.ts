import type { Video } from '@pressleaf/core/api';
import { expect, test } from '../support/fixtures';
import { listed } from '../support/quilts';

test('A guest plays every tutorial in turn, and can skip to its end', async ({ phone, backend }) => {
  const videos = await listed<Video>(backend, '/videos');
  expect(videos.length).toBeGreaterThanOrEqual(5);
  await phone.openTab('Videos');
  await expect(phone.button(`Play ${videos[0]?.title}`)).toBeVisible();
  await phone.expectAccessible();

  const player = phone.page.locator('video');
  for (const [index, { title, durationSec }] of videos.entries()) {
    await phone.tap(index === 0 ? `Play ${title}` : `Next: ${title}`);
    await expect(phone.heading(`Tutorial ${index + 1} of ${videos.length}`)).toBeVisible();
    await expect.poll(() => player.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(0);
    expect(await player.evaluate((video: HTMLVideoElement) => video.duration)).toBeCloseTo(durationSec, 0);
    await player.evaluate((video: HTMLVideoElement) => (video.currentTime = video.duration - 0.2));
    await expect(player).toHaveJSProperty('ended', true);
  }
  await expect(phone.button(/^Next: /)).toBeHidden();
  await phone.tap('Back');
  await expect(player).toHaveCount(0);
});
