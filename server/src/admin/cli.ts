import { environment } from '../shared/config';
import { exitWithError } from '../shared/exit';
import { systemClock } from '../shared/time';
import { runAdmin } from './run-admin';

runAdmin(process.argv.slice(2), { settings: environment(), clock: systemClock, print: console.log }).catch(
  exitWithError,
);
