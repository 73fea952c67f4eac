import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import mark from '../../assets/brand/mark.json';
import { colors } from '../../src/presentation/theme';
import { APP_LINK_PREFIX } from '@pressleaf/core/api';
import { linkedLibraries } from '../../../scripts/release/autolinking';
import { APP, ROOT } from '../../../scripts/release/paths';

const manifest = readFileSync(join(APP, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
const infoPlist = readFileSync(join(APP, 'ios/Pressleaf/Info.plist'), 'utf8');

describe('the native projects', () => {
  it('ask Android only for the network, whatever the linked libraries ask for', () => {
    const libraryManifests = linkedLibraries('android')
      .map(name => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(file => existsSync(file))
      .map(file => readFileSync(file, 'utf8'));
    const tags = [...[manifest, ...libraryManifests].join().matchAll(/<uses-permission\s[^>]*?name="(.+?)"[^>]*>/g)];
    const removed = tags.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
    const kept = tags.map(([, name]) => name).filter(name => !removed.includes(name));

    expect(libraryManifests.join()).toContain('WRITE_EXTERNAL_STORAGE');
    expect(new Set(kept)).toEqual(new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']));
  });

  it('open the links that the app shares', () => {
    const scheme = APP_LINK_PREFIX.replace('://', '');
    expect(manifest).toContain(`android:scheme="${scheme}"`);
    expect(infoPlist).toMatch(new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`));
  });

  it("launch in the theme's colors", () => {
    expect(mark.colors).toEqual({ ink: colors.page, marigold: colors.accent });
  });
});
