import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import mark from '../../assets/brand/mark.json';
import { version } from '../../package.json';
import { FABRIC_PICTURES_FOLDER } from '../../src/domain/services';
import { colors } from '../../src/presentation/theme';
import { APP_LINK_PREFIX } from '@pressleaf/core/api';
import { linkedLibraries } from '../../../scripts/release/autolinking';
import { APP, ROOT } from '../../../scripts/release/paths';

const manifest = readFileSync(join(APP, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
const infoPlist = readFileSync(join(APP, 'ios/Pressleaf/Info.plist'), 'utf8');
const gradle = readFileSync(join(APP, 'android/app/build.gradle'), 'utf8');
const xcodeProject = readFileSync(join(APP, 'ios/Pressleaf.xcodeproj/project.pbxproj'), 'utf8');

const androidLibraries = linkedLibraries('android');

const valuesOf = (setting: RegExp) => new Set([...(gradle + xcodeProject).matchAll(setting)].map(([, value]) => value));

describe('the native projects', () => {
  it("have the app's id and version, in every configuration", () => {
    const ids = valuesOf(/(?:namespace "|applicationId "|PRODUCT_BUNDLE_IDENTIFIER = )([^";]+)/g);
    const versions = valuesOf(/(?:versionName "|MARKETING_VERSION = )([^";]+)/g);
    expect([...ids, ...versions]).toEqual(['com.pressleaf.app', version]);
  });

  it("sign a release with the builder's own key or none", () => {
    expect([...valuesOf(/\bsigningConfig\b[ =]*(.+)/g)]).toEqual(["signingConfigs.findByName('release')"]);
  });

  it('give the purpose that the App Store wants for the Photos calls in react-native-share', () => {
    const instagram = readFileSync(join(ROOT, 'node_modules/react-native-share/ios/InstagramShare.m'), 'utf8');
    expect(infoPlist.includes('<key>NSPhotoLibraryUsageDescription</key>')).toBe(instagram.includes('PHPhotoLibrary'));
  });

  it("can ask for iOS's camera, and declare all that the image picker's privacy manifest does", () => {
    const declared = (file: string) => readFileSync(file, 'utf8').match(/<string>.+<\/string>/g) ?? [];
    const pickers = declared(join(ROOT, 'node_modules/react-native-image-picker/ios/PrivacyInfo.xcprivacy'));

    expect(pickers).toContain('<string>3B52.1</string>');
    expect(declared(join(APP, 'ios/Pressleaf/PrivacyInfo.xcprivacy'))).toEqual(expect.arrayContaining(pickers));
    expect(infoPlist).toContain('<key>NSCameraUsageDescription</key>');
    expect(readFileSync(join(APP, 'ios/Podfile'), 'utf8')).toContain("setup_permissions(['Camera'])");
  });

  it('link the loader that the image manipulator needs on Android, which has no JavaScript to give it away', () => {
    expect(androidLibraries).toContain('expo-image-loader');
  });

  it('ask Android only for the network, whatever the linked libraries ask for', () => {
    const libraryManifests = androidLibraries
      .map(name => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(file => existsSync(file))
      .map(file => readFileSync(file, 'utf8'));
    const tags = [...[manifest, ...libraryManifests].join().matchAll(/<uses-permission\s[^>]*?name="(.+?)"[^>]*>/g)];
    const removed = tags.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
    const kept = tags.map(([, name]) => name).filter(name => !removed.includes(name));

    expect(libraryManifests.join()).toContain('WRITE_EXTERNAL_STORAGE');
    expect(new Set(kept)).toEqual(new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']));
  });

  it.each(['fullBackupContent', 'dataExtractionRules'])('back up only designs and fabric pictures, by %s', setting => {
    const name = new RegExp(`android:${setting}="@(xml/\\w+)"`).exec(manifest)[1];
    const rules = readFileSync(join(APP, `android/app/src/main/res/${name}.xml`), 'utf8');
    const included = [...rules.matchAll(/<include domain="(\w+)" path="(.+?)"/g)].map(rule => rule.slice(1).join(' '));
    expect(manifest).toContain('android:allowBackup="true"');
    expect(new Set(included)).toEqual(new Set(['database async-storage', `file ${FABRIC_PICTURES_FOLDER}`]));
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
