import { closeOnSignal, exitWithError } from '@pressleaf/server';
import { startDevServer } from './devServer';
import { TEST_LOGINS } from './testUsers';

async function main(): Promise<void> {
  const server = await startDevServer(process.env);
  closeOnSignal(server);
  console.log(
    [
      `Pressleaf API listening on ${server.url}`,
      `  Inbox, with sign-in codes: ${server.url}/dev/inbox`,
      `  Test logins: ${TEST_LOGINS.map(login => login.email).join(', ')}`,
      `  For npm run admin: DATA_DIR=${server.dataDir}`,
    ].join('\n'),
  );
}

main().catch(exitWithError);
