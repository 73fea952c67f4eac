import type { Design, ShelfItem } from '@pressleaf/core';
import {
  designListSchema,
  designVersionSchema,
  pictureListSchema,
  storedDesignSchema,
  storedShelfItemSchema,
} from '@pressleaf/core/api';
import type { DesignBase, DesignList, DesignVersion, PictureList } from '@pressleaf/core/api';
import type { z } from 'zod';
import { isAccountDeleted } from '../account/deletion';
import { api, noReply } from '../api/client';
import type { SyncedDocument } from './SyncedStore';

/** The server's copy of a document. */
export interface Stored<Doc> extends DesignVersion {
  readonly document: Doc;
  /** The ids of this save and of all before it, newest first. */
  readonly lineage: string[];
}

/** One kind of document, of whoever is signed in at the moment of the call. */
export interface DocumentServer<Doc> {
  list(): Promise<DesignList>;
  get(id: string): Promise<Stored<Doc>>;
  getVersion(id: string, version: number): Promise<DesignVersion>;
  save(document: Doc, base: Required<DesignBase>): Promise<DesignVersion>;
  remove(id: string, base: Required<DesignBase>): Promise<DesignVersion>;
  listPictures(): Promise<PictureList>;
  savePicture(id: string, jpegBase64: string): Promise<void>;
  isAccountDeleted(userId: string): Promise<boolean>;
}

const serverAt = <Doc extends SyncedDocument>(
  path: string,
  field: string,
  storedSchema: z.ZodType<Stored<Doc>>,
): DocumentServer<Doc> => ({
  list: () => api.get(path, designListSchema),
  get: id => api.get(`${path}/${id}`, storedSchema),
  getVersion: (id, version) => api.get(`${path}/${id}/versions/${version}`, designVersionSchema),
  save: (document, base) =>
    api.put(`${path}/${document.id}`, designVersionSchema, { ...base, [field]: document, matchEarlier: true }),
  remove: (id, { baseVersion, baseLineage }) =>
    api.delete(`${path}/${id}`, designVersionSchema, { baseVersion, baseLineage: baseLineage.join() }),
  listPictures: () => api.get('/pictures', pictureListSchema),
  savePicture: (id, jpeg) => api.put(`/pictures/${id}`, noReply, { jpeg }),
  isAccountDeleted,
});

export const designServer = serverAt<Design>(
  '/designs',
  'design',
  storedDesignSchema.transform(({ design, ...stored }) => ({ ...stored, document: design })),
);

export const shelfServer = serverAt<ShelfItem>(
  '/shelf-items',
  'item',
  storedShelfItemSchema.transform(({ item, ...stored }) => ({ ...stored, document: item })),
);
