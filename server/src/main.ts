import { Logger } from '@nestjs/common';
import { startServer } from './server';
import { productionServices } from './services';
import { environment, readConfig } from './shared/config';
import { closeOnSignal, exitWithError } from './shared/exit';

async function main(): Promise<void> {
  const server = await startServer(productionServices(readConfig(environment())));
  closeOnSignal(server);
  Logger.log(`Pressleaf API listening on ${server.url}`, 'Server');
}

main().catch(exitWithError);
