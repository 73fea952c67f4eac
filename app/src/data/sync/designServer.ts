import {
  designListSchema,
  designVersionSchema,
  storedDesignSchema,
  type DesignList,
  type DesignSave,
  type DesignVersion,
  type StoredDesign,
} from '@pressleaf/core/api';
import { api } from '../api/client';

/** The designs of whoever is signed in at the moment of the call. */
export interface DesignServer {
  list(): Promise<DesignList>;
  get(id: string): Promise<StoredDesign>;
  save(save: DesignSave): Promise<DesignVersion>;
  remove(id: string, baseVersion: number): Promise<DesignVersion>;
}

export const designServer: DesignServer = {
  list: () => api.get('/designs', designListSchema),
  get: id => api.get(`/designs/${id}`, storedDesignSchema),
  save: save => api.put(`/designs/${save.design.id}`, designVersionSchema, save),
  remove: (id, baseVersion) => api.delete(`/designs/${id}`, designVersionSchema, { baseVersion }),
};
