import { createServer } from 'node:net';

const isTakenOn = (host: string, port: number): Promise<boolean> =>
  new Promise(resolve => {
    const probe = createServer()
      .once('error', (error: NodeJS.ErrnoException) => resolve(error.code === 'EADDRINUSE'))
      .listen(port, host, () => probe.close(() => resolve(false)));
  });

/** "localhost" can mean either loopback address. */
export const isPortTaken = async (port: number): Promise<boolean> =>
  (await isTakenOn('127.0.0.1', port)) || isTakenOn('::1', port);
