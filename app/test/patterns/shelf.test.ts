import { removeAccountFolder } from '../../src/data/account/accountFolder';
import { api } from '../../src/data/api/client';
import { shelvedPattern } from '../../src/data/patterns/shelf';
import { beginSession, endSession } from '../../src/data/session/sessionState';
import { DownloadError } from '../../src/domain/services';
import { sessionOf } from '../account/sessions';
import { memoryFiles, provideTestServices } from '../support/services';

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
  expect([...names, ...(await storage.keys())]).toEqual([]);
});
