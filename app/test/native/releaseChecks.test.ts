import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { assertLinked, nativeLibrariesIn } from '../../../scripts/release/autolinking';
import { assertNoDevCode, compiledSources } from '../../../scripts/release/devCode';
import { ROOT } from '../../../scripts/release/paths';

describe('the check for code from dev/', () => {
  const dist = mkdtempSync(join(tmpdir(), 'pressleaf-dist-'));
  const fromDist = (path: string) => relative(dist, join(ROOT, path));
  afterAll(() => rmSync(dist, { recursive: true }));

  function check(code: string, source = 'server/src/main.ts') {
    writeFileSync(join(dist, 'main.js'), code);
    writeFileSync(join(dist, 'main.js.map'), JSON.stringify({ sources: [fromDist(source)] }));
    return () => assertNoDevCode('The server', compiledSources(dist));
  }

  it('passes names that only look alike', () => {
    expect(check('require("@pressleaf/core"); require("some-library/dev/x");', 'devices/main.ts')).not.toThrow();
  });

  it('names a file that was compiled in', () => {
    expect(check('', 'dev/server/inbox.ts')).toThrow('dev/server/inbox.ts');
  });

  it.each(['require("@pressleaf/dev")', 'import("@pressleaf/dev/server")'])('finds %s', code => {
    expect(check(code)).toThrow('holds code from dev/');
  });

  it('finds a path into it', () => {
    expect(check(`require("./${fromDist('dev/server/inbox')}")`)).toThrow('dev/server/inbox');
  });
});

describe('the autolinking check', () => {
  const packages = ['axios', 'react-native', 'expo-image', 'react-native-mail', '@sentry/react-native'];
  const sources = [join(ROOT, 'app/index.ts'), ...packages.map(name => join(ROOT, 'node_modules', name, 'index.js'))];
  const native = packages.slice(2);

  it.each(['android', 'ios'] as const)('tells which bundled packages have %s code', platform => {
    expect(nativeLibrariesIn(sources, platform)).toEqual(native);
  });

  it('wants mail linked on iOS only, and names any other library that is missing', () => {
    const allButMail = ['expo-image', '@sentry/react-native'];
    expect(() => assertLinked(native, allButMail, 'android')).not.toThrow();
    expect(() => assertLinked(native, allButMail, 'ios')).toThrow('do not autolink on ios: react-native-mail');
    expect(() => assertLinked(native, native, 'android')).toThrow('must stay unlinked');
    expect(() => assertLinked(native, ['expo-image'], 'android')).toThrow('@sentry/react-native');
  });
});
