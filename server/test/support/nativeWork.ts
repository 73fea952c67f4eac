import { pbkdf2Sync } from 'node:crypto';
import { serveOneTask } from '../../src/shared/limited-process';

// Each is one native call, which a worker thread's limits could neither stop nor count.
const TASKS = {
  modest: () => 'done',
  slow: () => pbkdf2Sync('', '', 2 ** 30, 64, 'sha512').length,
  greedy: () => Buffer.alloc(1e9, 1).length,
  faulty: () => JSON.parse(''),
};

serveOneTask((name: keyof typeof TASKS) => ({ result: TASKS[name]() }));
