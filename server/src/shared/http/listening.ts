import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { counted } from '@pressleaf/core';
import type { Config } from '../config';
import { codeOf, OperatorError } from '../errors';
import type { RunningHandlers } from './request-tracking';

/** Longer than proxies keep an idle connection, so that one is never closed just as it is reused. */
const KEEP_ALIVE_MS = 75_000;
const SHUTDOWN_GRACE_MS = 5000;
const SHUTDOWN_POLL_MS = 10;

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

/** Gives the requests under way a few seconds to finish, then closes whatever is left, such as video streams. */
export async function stopListening(app: NestExpressApplication, handlers: RunningHandlers): Promise<void> {
  const server = app.getHttpServer();
  const grace = AbortSignal.timeout(SHUTDOWN_GRACE_MS);
  let hasConnections = true;
  server.close(() => (hasConnections = false));
  while ((hasConnections || handlers.count > 0) && !grace.aborted) {
    server.closeIdleConnections();
    await setTimeout(SHUTDOWN_POLL_MS);
  }
  if (handlers.count > 0) Logger.warn(`Stopping cut off ${counted(handlers.count, 'request')}`, 'Server');
  handlers.areCutOff = true;
  server.closeAllConnections();
  await app.close();
}
