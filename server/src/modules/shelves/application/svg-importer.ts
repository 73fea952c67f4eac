import type { ImportedMotifs, MotifImport } from '@pressleaf/core/api';
import type { Config } from '../../../shared/config';
import { ApiError } from '../../../shared/errors';
import { FairQueue } from '../../../shared/fair-queue';
import { DataPaths } from '../../../shared/files';
import { runInLimitedProcess } from '../../../shared/limited-process';
import type { ImportTask } from './import-worker';

const TURNS = { workers: 1, jobsPerAccount: 2 };
const ADVICE = 'Simplify the drawing to the few dozen shapes that you would cut.';

/** The app waits 15 seconds for a reply. */
const LIMITS = {
  seconds: 10,
  memoryMb: 512,
  tooSlow: `It took too long to turn into pieces. ${ADVICE}`,
  tooLarge: `It needs more memory than we can give it. ${ADVICE}`,
};

/** Runs the publisher's SVG importer on a quilter's file. */
export abstract class SvgImporter {
  abstract convert: (accountId: string, upload: MotifImport) => Promise<ImportedMotifs>;
  /** Rejects whatever is under way. */
  abstract close: () => Promise<void>;
}

export function workerSvgImporter(config: Config, execArgv?: string[]): SvgImporter {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const worker = { filename: require.resolve('./import-worker'), execArgv, ...LIMITS };
  const turns = new FairQueue(TURNS);
  const closing = new AbortController();
  return {
    convert: async (accountId, upload) => {
      const task: ImportTask = { catalogDir, upload };
      const result = await turns.run(accountId, signal =>
        runInLimitedProcess<ImportedMotifs>(worker, task, AbortSignal.any([signal, closing.signal])),
      );
      if ('refusal' in result) throw new ApiError('invalid_input', result.refusal, 'svg');
      return result;
    },
    close: async () => closing.abort(),
  };
}
