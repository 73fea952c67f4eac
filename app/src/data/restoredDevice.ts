import { reportError, services } from '../domain/services';
import { readSummaries, summaryEntries } from './designs/records';

/** The name of a row, which a phone's backup holds, and of a file, which it does not. */
const MARKER = 'installed';
const CATALOG_LIST = /^catalog\/(motifs|fabrics)(\/|$)/;

/**
 * A phone's backup holds the stored rows and the quilter's fabric pictures, but no other file. After a restore this
 * forgets those files, so that thumbnails are drawn again and the library's additions are downloaded again. It
 * works on the stored rows, so it must finish before the designs or the catalog are read.
 */
export async function forgetFilesNotRestored(): Promise<void> {
  const { storage, files } = services();
  const [hasRow, hasFile] = await Promise.all([storage.get(MARKER), files.exists(MARKER)]);
  if (hasRow && hasFile) return;
  try {
    if (hasRow) {
      await storage.removeMany((await storage.keys()).filter(key => CATALOG_LIST.test(key)));
      const withoutFiles = (await readSummaries(storage)).map(summary =>
        summaryEntries({ ...summary, thumbnailPath: null, thumbnailRevision: 0, tracePhoto: undefined }),
      );
      await storage.setMany(Object.assign({}, ...withoutFiles));
    }
    await files.writeBase64(MARKER, 'MQ==');
    await storage.set(MARKER, 'true');
  } catch (error) {
    // A full device must still start. The next launch tries again.
    reportError(error);
  }
}
