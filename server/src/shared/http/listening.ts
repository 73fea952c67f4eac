import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Config } from '../config';
import { codeOf, OperatorError } from '../errors';

/** Longer than proxies keep an idle connection, so that one is never closed just as it is reused. */
const KEEP_ALIVE_MS = 75_000;
const SHUTDOWN_GRACE_MS = 5000;

export async function listen(app: NestExpressApplication, { HOST, PORT }: Config): Promise<string> {
  await app.init();
  const server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    if (codeOf(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`);
  }
  const { address, port } = server.address() as AddressInfo;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

/** Waits for the requests under way, though not for the whole of a video. */
export async function stopListening(app: NestExpressApplication): Promise<void> {
  const server = app.getHttpServer();
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
