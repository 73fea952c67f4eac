import { Logger } from '@nestjs/common';
import { closeOnSignal, startServer } from './server';
import { productionServices } from './services';
import { environment, readConfig } from './shared/config';
import { exitWithError } from './shared/errors';

async function main(): Promise<void> {
  const server = await startServer(productionServices(readConfig(environment())));
  closeOnSignal(server);
  Logger.log(`Pressleaf API listening on ${server.url}`, 'Server');
}

main().catch(exitWithError);
