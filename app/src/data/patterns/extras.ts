import { extraFilesSchema, fileKindsOf, matSchema } from '@pressleaf/core/api';
import type { ExtraFileKind, ExtraFiles, Mat, PatternExtra } from '@pressleaf/core/api';
import { services } from '../../domain/services';
import { accountFolder, signedInUserId } from '../account/accountFolder';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import type { Source } from '../api/source';
import { readJson, writeJson } from '../storedJson';
import { patternUrl } from './making';
import { download, placeOf } from './shelf';

export const extraPath = (patternId: string, extra: PatternExtra, kind: ExtraFileKind): string =>
  `${placeOf(patternId)}/${extra}.${kind}`;

/** Files that are already on the device stay unless fresh ones arrive. */
export async function downloadExtra(patternId: string, extra: PatternExtra): Promise<ExtraFiles['status']> {
  const { status, files } = await api.post(`${patternUrl(patternId)}/extras`, extraFilesSchema, { extra });
  for (const file of files) await download({ ...file, name: extraPath(patternId, extra, file.kind) });
  return status;
}

/** The path of its PDF once all its files are on this device, and null while the server is making them. */
export const shelvedExtra = (patternId: string, extra: PatternExtra): Source<string | null> => ({
  queryKey: ['extra', patternId, extra],
  async queryFn() {
    const finding = fileKindsOf(extra).map(kind => services().files.exists(extraPath(patternId, extra, kind)));
    const isHere = (await Promise.all(finding)).every(Boolean) || (await downloadExtra(patternId, extra)) === 'ready';
    return isHere ? extraPath(patternId, extra, 'pdf') : null;
  },
  // Asking after a failure starts the work again, so only Retry does that.
  isChanging: (path, error) => path === null && !error,
});

const matKey = (): string => `${accountFolder(signedInUserId())}/mat`;

/** Null until the quilter has chosen one on this device. */
export const rememberedMat: Source<Mat | null> = { queryKey: ['mat'], queryFn: () => readJson(matKey(), matSchema) };

export function rememberMat(mat: Mat): Promise<void> {
  queryClient.setQueryData(rememberedMat.queryKey, mat);
  return writeJson(matKey(), mat);
}
