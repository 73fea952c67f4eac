import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP, BUILD, ROOT } from './paths';
import { run, runNode } from './run';
import { sourcesOf } from './sourceMaps';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

interface PhoneBundle {
  readonly file: string;
  /** The absolute path of everything in it. */
  readonly sources: string[];
}

const ENTRY = join(APP, 'index.ts');

/** The command that Gradle and Xcode run for a release. */
export function bundleFor(platform: Platform): PhoneBundle {
  const folder = join(BUILD, platform);
  const file = join(folder, 'index.js');
  mkdirSync(folder, { recursive: true });
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': ENTRY,
    '--bundle-output': file,
    '--sourcemap-output': `${file}.map`,
    '--assets-dest': folder,
  };
  runNode('expo/bin/cli', ['export:embed', ...Object.entries(options).flat()]);

  // Metro names sources from the workspace's root. If that changed, every check of them would pass unseen.
  const sources = sourcesOf(`${file}.map`).map(source => join(ROOT, source));
  if (!sources.includes(ENTRY)) throw new Error(`The ${platform} source map does not name app/index.ts`);
  return { file, sources };
}

const HERMES_COMPILERS: Record<string, string> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Returns the bytecode's file, or nothing on a machine for which Hermes ships no compiler. */
export function compileWithHermes({ file }: PhoneBundle): string | undefined {
  const compiler = HERMES_COMPILERS[`${process.platform} ${process.arch}`];
  if (!compiler) return undefined;
  const hermes = dirname(require.resolve('hermes-compiler/package.json', { paths: [APP] }));
  const bytecode = file.replace(/\.js$/, '.hbc');
  run(join(hermes, 'hermesc', compiler), [
    '-w',
    '-O',
    '-emit-binary',
    '-max-diagnostic-width=80',
    '-output-source-map',
    '-out',
    bytecode,
    file,
  ]);
  return bytecode;
}
