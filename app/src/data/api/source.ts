import { pageOf, type Page } from '@pressleaf/core/api';
import type { z } from 'zod';
import { api } from './client';

/** Something that a screen can load, with the key that it is cached under. */
export interface Source<Data> {
  readonly queryKey: readonly unknown[];
  readonly queryFn: () => Promise<Data>;
  /** While this holds, a screen that shows the data loads it again every moment. `error` is the last load's. */
  readonly isChanging?: (data: Data, error: unknown) => boolean;
}

export interface PagedSource<Item> {
  readonly queryKey: readonly unknown[];
  readonly loadPage: (cursor: string | undefined) => Promise<Page<Item>>;
  readonly isChanging?: (item: Item) => boolean;
}

export const source = <Data>(url: string, reply: z.ZodType<Data>, params?: object): Source<Data> => ({
  queryKey: [url, params],
  queryFn: () => api.get(url, reply, params),
});

export const pagedSource = <Item>(url: string, item: z.ZodType<Item>, params?: object): PagedSource<Item> => ({
  queryKey: [url, params],
  loadPage: cursor => api.get(url, pageOf(item), { ...params, cursor }),
});
