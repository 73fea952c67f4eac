import { existsSync, readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { Platform } from './phoneBundle';
import { runNode } from './run';

/** Imported on both phones but never called on this one. See app/react-native.config.js. */
const UNLINKED_ON_PURPOSE: Record<Platform, string[]> = { android: ['react-native-mail'], ios: [] };

const filesIn = (folder: string): string[] => (existsSync(folder) ? readdirSync(folder) : []);

const HAS_NATIVE_CODE: Record<Platform, (folder: string) => boolean> = {
  android: folder => filesIn(join(folder, 'android')).some(file => file.startsWith('build.gradle')),
  ios: folder =>
    ['.', 'ios', 'apple'].some(part => filesIn(join(folder, part)).some(file => file.endsWith('.podspec'))),
};

/** The packages among a bundle's sources that bring native code, apart from React Native itself. */
export function nativeLibrariesIn(sources: string[], platform: Platform): string[] {
  const folders = new Map<string, string>();
  for (const source of sources) {
    const [folder, name] = source.replaceAll(sep, '/').match(/^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/) ?? [];
    if (folder && name && name !== 'react-native') folders.set(name, folder);
  }
  return [...folders].filter(([, folder]) => HAS_NATIVE_CODE[platform](folder)).map(([name]) => name);
}

/** Asks the two commands that Gradle and CocoaPods ask. */
export function linkedLibraries(platform: Platform): string[] {
  const ask = (command: string): string => runNode('expo/bin/autolinking', [command, '--json', '--platform', platform]);
  const reactNative: { dependencies: object } = JSON.parse(ask('react-native-config'));
  const expo: { modules: { packageName: string }[] } = JSON.parse(ask('resolve'));
  return [...Object.keys(reactNative.dependencies), ...expo.modules.map(module => module.packageName)];
}

export function assertLinked(needed: string[], linked: string[], platform: Platform): void {
  const unwanted = UNLINKED_ON_PURPOSE[platform];
  const missing = needed.filter(name => !linked.includes(name) && !unwanted.includes(name));
  if (missing.length) throw new Error(`These do not autolink on ${platform}: ${missing.join(', ')}`);
  const extra = unwanted.filter(name => linked.includes(name));
  if (extra.length) throw new Error(`These must stay unlinked on ${platform}: ${extra.join(', ')}`);
}
