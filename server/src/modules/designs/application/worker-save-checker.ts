import { ApiError } from '../../../shared/errors';
import { openPool, WORTH_A_WORKER_BYTES } from '../../../shared/worker-pool';
import {
  checkSave,
  replyJson,
  type SaveChecker,
  type SaveRequest,
  type SaveResult,
  type StoredReply,
} from '../domain/checked-save';

// Two keep up with the thread that stores the saves. Each is given several, so that neither idles during a commit.
const CAPACITY = { maxThreads: 2, concurrentTasksPerWorker: 16 };

export function workerSaveChecker(execArgv?: string[]): SaveChecker {
  const filename = require.resolve('../domain/checked-save');
  const pool = openPool<SaveRequest, SaveResult>({ filename, name: 'checkSave', execArgv, ...CAPACITY });
  // Downloads have a thread of their own, so that they never hold up a save.
  const replies = openPool<StoredReply, string>({ filename, name: 'replyJson', execArgv, maxThreads: 1 });
  return {
    check: async request => {
      const result = request.body.length < WORTH_A_WORKER_BYTES ? checkSave(request) : await pool.run(request);
      if (!('refusal' in result)) return result;
      const { code, message, field } = result.refusal;
      throw new ApiError(code, message, field);
    },
    reply: async stored => (stored.document.length < WORTH_A_WORKER_BYTES ? replyJson(stored) : replies.run(stored)),
    close: async () => {
      await Promise.all([pool.destroy(), replies.destroy()]);
    },
  };
}
