import { ApiError } from '../../../shared/errors';
import { openPool, WORTH_A_WORKER_BYTES } from '../../../shared/worker-pool';
import { checkSave, type SaveChecker, type SaveResult } from '../domain/checked-save';

// Two keep up with the thread that stores the saves. Each is given several, so that neither idles during a commit.
const CAPACITY = { maxThreads: 2, concurrentTasksPerWorker: 16 };

export function workerSaveChecker(execArgv?: string[]): SaveChecker {
  const filename = require.resolve('../domain/checked-save');
  const pool = openPool<Uint8Array, SaveResult>({ filename, name: 'checkSave', execArgv, ...CAPACITY });
  return {
    check: async body => {
      const result = body.length < WORTH_A_WORKER_BYTES ? checkSave(body) : await pool.run(body);
      if (!('refusal' in result)) return result;
      const { code, message, field } = result.refusal;
      throw new ApiError(code, message, field);
    },
    close: () => pool.destroy(),
  };
}
