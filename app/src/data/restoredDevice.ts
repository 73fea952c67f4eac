import { reportError, services } from '../domain/services';
import type { DesignStore } from './designs';

/** The name of a row, which a phone's backup holds, and of a file, which it does not. */
const MARKER = 'installed';
const CATALOG_LIST = /^catalog\/(motifs|fabrics)(\/|$)/;

/**
 * A phone's backup holds the stored rows and the quilter's fabric pictures, but no other file. After a restore this
 * forgets those files, so that thumbnails are drawn again and the library's additions are downloaded again.
 */
export async function forgetFilesNotRestored(designs: DesignStore): Promise<void> {
  const { storage, files } = services();
  const [hasRow, hasFile] = await Promise.all([storage.get(MARKER), files.exists(MARKER)]);
  if (hasRow && hasFile) return;
  try {
    if (hasRow) {
      for (const id of Object.keys(designs.state.getState().summaries)) {
        designs.amend(id, { thumbnailPath: null, thumbnailRevision: 0, tracePhoto: undefined });
      }
      await storage.removeMany((await storage.keys()).filter(key => CATALOG_LIST.test(key)));
      if (!(await designs.flush())) return;
    }
    await files.writeBase64(MARKER, 'MQ==');
    await storage.set(MARKER, 'true');
  } catch (error) {
    // A full device must still start. The next launch tries again.
    reportError(error);
  }
}
