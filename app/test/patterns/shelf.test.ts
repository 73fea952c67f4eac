import { removeAccountFolder } from '../../src/data/account/accountFolder';
import { api } from '../../src/data/api/client';
import { downloadPdfAgain, shelvedPattern } from '../../src/data/patterns/shelf';
import { beginSession, endSession } from '../../src/data/session/sessionState';
import { DownloadError, type FileService } from '../../src/domain/services';
import { sessionOf } from '../account/sessions';
import { memoryFiles, provideTestServices } from '../support/services';

const PDF = 'accounts/ada/patterns/heron/pattern.pdf';
const pattern = { id: 'heron', status: 'ready', pdfUrl: '/pdf', svgZipUrl: '/zip', thumbnailUrl: '/jpg' };

it.each(['pdf', 'jpg'])('keeps nothing of a pattern whose account is deleted while its %s downloads', async kind => {
  const names = new Set<string>();
  const { files, storage } = provideTestServices({ config: { apiUrl: '' }, files: memoryFiles(names) });
  jest.spyOn(api, 'get').mockResolvedValue(pattern);
  files.download = async download => {
    if (!download.headers.Authorization) throw new DownloadError(401);
    if (download.kind === kind) await Promise.all([endSession(), removeAccountFolder('ada')]);
    names.add(download.name);
  };
  await beginSession(sessionOf('ada'));
  await Promise.allSettled([shelvedPattern('heron').queryFn()]);
  await new Promise(setImmediate);
  expect([...names, ...(await storage.keys())]).toEqual([]);
});

describe('with a pattern that is ready', () => {
  let files: FileService;
  beforeEach(() => {
    ({ files } = provideTestServices({ config: { apiUrl: '' }, files: memoryFiles() }));
    jest.spyOn(api, 'get').mockResolvedValue(pattern);
    return beginSession(sessionOf('ada'));
  });

  it.each([
    ['fails', () => Promise.reject(new DownloadError(500))],
    ['hangs', () => new Promise<void>(() => {})],
  ])('opens the PDF when the thumbnail %s', async (_, getThumbnail) => {
    const { download } = files;
    files.download = wanted => (wanted.kind === 'jpg' ? getThumbnail() : download(wanted));
    expect(await shelvedPattern('heron').queryFn()).toMatchObject({ localPath: PDF, thumbnailPath: null });
  });

  it('keeps the only copy when a fresh one cannot be had', async () => {
    await shelvedPattern('heron').queryFn();
    files.download = () => Promise.reject(new DownloadError(null));
    await expect(downloadPdfAgain('heron')).rejects.toThrow(DownloadError);
    expect(await files.exists(PDF)).toBe(true);
  });
});
