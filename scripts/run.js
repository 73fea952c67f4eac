// node scripts/run.js WORKSPACE ENTRY [ARGS...]
// Runs a staff command from its source in a developer's checkout, and from dist/ on a production install, which has
// no compiler.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '..');
const COMPILER = '@swc-node/register';

const [workspace, entry, ...args] = process.argv.slice(2);
const [option, file] = existsSync(join(ROOT, 'node_modules', COMPILER))
  ? [`--require=${COMPILER}`, join(ROOT, workspace, 'src', `${entry}.ts`)]
  : ['--conditions=built', join(ROOT, workspace, 'dist', `${entry}.js`)];

if (!existsSync(file)) {
  console.error('The server is not built. Run npm ci and npm run build:server first.');
  process.exit(1);
}
process.exit(spawnSync(process.execPath, [option, file, ...args], { stdio: 'inherit' }).status ?? 1);
