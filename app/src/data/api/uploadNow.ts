import { designVersionSchema } from '@pressleaf/core/api';
import { designStore } from '../designs';
import { api } from './client';

/** Saves a design to the server, and gives the version that it is stored as. */
export async function uploadNow(designId: string): Promise<number> {
  const store = designStore();
  const before = store.summary(designId);
  const save = { baseVersion: before?.version ?? 0, design: await store.read(designId) };
  const { version } = await api.put(`/designs/${designId}`, designVersionSchema, save);
  store.amend(designId, {
    version,
    syncState: store.summary(designId)?.revision === before?.revision ? 'synced' : 'pending',
  });
  return version;
}
