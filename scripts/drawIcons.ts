import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import mark from '../app/assets/brand/mark.json';
import { APP } from './release/paths';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Pressleaf/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 120;
const { ink, marigold } = mark.colors;

async function save(path: string, content: string | Buffer): Promise<void> {
  await mkdir(dirname(join(APP, path)), { recursive: true });
  await writeFile(join(APP, path), content);
}

/** `share` is how much of the picture's side the mark takes. */
function picture(sidePx: number, share: number, ground = ''): ReturnType<typeof sharp> {
  const margin = (mark.side * (1 - share)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="0 0 ${mark.side} ${mark.side}">
    ${ground}
    <path d="${mark.path}" fill="${marigold}" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${share})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

function vectorDrawable(sideDp: number, markDp: number): string {
  const scale = markDp / mark.side;
  const margin = (sideDp - markDp) / 2;
  return `<!-- Drawn by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sideDp}dp" android:height="${sideDp}dp" android:viewportWidth="${sideDp}" android:viewportHeight="${sideDp}">
  <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${margin}" android:translateY="${margin}">
    <path android:fillColor="${marigold}" android:fillType="evenOdd" android:pathData="${mark.path}" />
  </group>
</vector>
`;
}

async function drawForAndroid(): Promise<void> {
  const colors = Object.entries(mark.colors).map(([name, hex]) => `  <color name="${name}">${hex}</color>\n`);
  await save(`${ANDROID}/values/colors.xml`, `<resources>\n${colors.join('')}</resources>\n`);
  // At 56 the leaf's tip and stem stay inside the 66 dp circle that every launcher's mask keeps.
  await save(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vectorDrawable(108, 56));
  await save(`${ANDROID}/drawable/launch_mark.xml`, vectorDrawable(288, LAUNCH_MARK_POINTS));
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const icon = picture(48 * scale, 0.64, `<circle cx="50%" cy="50%" r="46%" fill="${ink}"/>`);
    await save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, await icon.toBuffer());
  }
}

async function drawForIos(): Promise<void> {
  // The App Store refuses an icon that has an alpha channel.
  const icon = picture(1024, 0.76, `<rect width="100%" height="100%" fill="${ink}"/>`).removeAlpha();
  await save(`${IOS}/AppIcon.appiconset/icon.png`, await icon.toBuffer());
  for (const scale of [1, 2, 3]) {
    await save(
      `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
      await picture(LAUNCH_MARK_POINTS * scale, 1).toBuffer(),
    );
  }
  const [red, green, blue] = [1, 3, 5].map(start => `0x${ink.slice(start, start + 2)}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  const colorSet = { colors: [{ idiom: 'universal', color }], info: { author: 'xcode', version: 1 } };
  await save(`${IOS}/Ink.colorset/Contents.json`, `${JSON.stringify(colorSet, null, 2)}\n`);
}

void Promise.all([drawForAndroid(), drawForIos()]);
