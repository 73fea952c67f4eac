import { statSync } from 'node:fs';
import { relative } from 'node:path';
import { assertLinked, linkedLibraries, nativeLibrariesIn } from './autolinking';
import { assertNoDevCode } from './devCode';
import { ROOT } from './paths';
import { bundleFor, compileWithHermes, type Platform } from './phoneBundle';

export function buildPhone(platform: Platform): void {
  console.log(`Bundling for ${platform}`);
  const bundle = bundleFor(platform);

  assertNoDevCode(`The ${platform} bundle`, bundle.sources);
  console.log(`  ${bundle.sources.length} modules, none from dev/`);

  const libraries = nativeLibrariesIn(bundle.sources, platform);
  assertLinked(libraries, linkedLibraries(platform), platform);
  console.log(`  ${libraries.length} native libraries checked against autolinking`);

  const bytecode = compileWithHermes(bundle);
  if (bytecode)
    console.log(`  ${relative(ROOT, bytecode)}, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
  else console.warn(`  Not compiled: Hermes ships no compiler for ${process.platform} on ${process.arch}`);
}
