import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

it('names a port that is in use, and how to choose another', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  const { port } = squatter.address() as AddressInfo;
  const starting = promisify(execFile)(process.execPath, ['-r', '@swc-node/register', 'dev/start.ts'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, PORT: String(port) },
  }).finally(() => squatter.close());
  await expect(starting).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(`Port ${port}, for the API, is in use.*PORT=${port + 1} npm run dev`),
  });
});
