import {
  designListSchema,
  designVersionSchema,
  storedDesignSchema,
  type DesignBase,
  type DesignList,
  type DesignSave,
  type DesignVersion,
  type StoredDesign,
} from '@pressleaf/core/api';
import { isAccountDeleted } from '../account/deletion';
import { api } from '../api/client';

/** The designs of whoever is signed in at the moment of the call. */
export interface DesignServer {
  list(): Promise<DesignList>;
  get(id: string): Promise<StoredDesign>;
  getVersion(id: string, version: number): Promise<DesignVersion>;
  save(save: DesignSave): Promise<DesignVersion>;
  remove(id: string, base: Required<DesignBase>): Promise<DesignVersion>;
  isAccountDeleted(userId: string): Promise<boolean>;
}

export const designServer: DesignServer = {
  list: () => api.get('/designs', designListSchema),
  get: id => api.get(`/designs/${id}`, storedDesignSchema),
  getVersion: (id, version) => api.get(`/designs/${id}/versions/${version}`, designVersionSchema),
  save: save => api.put(`/designs/${save.design.id}`, designVersionSchema, save),
  remove: (id, { baseVersion, baseLineage }) =>
    api.delete(`/designs/${id}`, designVersionSchema, { baseVersion, baseLineage: baseLineage.join() }),
  isAccountDeleted,
};
